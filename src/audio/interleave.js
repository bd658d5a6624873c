// Converts rendered floating-point channels to interleaved 16-bit samples.
// Without a JIT, a Math call or a branch per sample costs as much as the conversion, so the loops avoid both.

// Adding this and truncating rounds a value to an unsigned sample, which is in range if it has no bit above the 16th.
const ROUNDING_OFFSET = 32768.5
// Turns both unsigned halves of an Int32 into signed samples.
const SIGN_BITS = 0x80008000 | 0

// Stores a frame as one Int32, which halves the iterations. Returns null if any value is out of range.
function interleaveStereoInRange ({ channelData: [left, right], scale }) {
  const frameCount = left.length
  const frames = new Int32Array(frameCount)
  let usedBits = 0
  for (let frame = 0; frame < frameCount; frame++) {
    const leftSample = left[frame] * scale + ROUNDING_OFFSET | 0
    const rightSample = right[frame] * scale + ROUNDING_OFFSET | 0
    usedBits |= leftSample | rightSample
    frames[frame] = (leftSample | rightSample << 16) ^ SIGN_BITS
  }
  return usedBits >>> 16 === 0 ? { samples: new Int16Array(frames.buffer), overloadPeak: 0 } : null
}

function interleaveWithClamping ({ channelData, scale }) {
  const channelCount = channelData.length
  const frameCount = channelData[0].length
  const samples = new Int16Array(frameCount * channelCount)
  let overloadPeak = 0
  for (let channel = 0; channel < channelCount; channel++) {
    const floatSamples = channelData[channel]
    for (let frame = 0, index = channel; frame < frameCount; frame++, index += channelCount) {
      const value = floatSamples[frame] * scale
      const sample = value + ROUNDING_OFFSET | 0
      if (sample >>> 16 === 0) {
        samples[index] = sample - 32768
      } else {
        samples[index] = value > 0 ? 32767 : -32768
        overloadPeak = Math.max(overloadPeak, Math.abs(value))
      }
    }
  }
  return { samples, overloadPeak }
}

// Values out of range are clamped. overloadPeak is the largest such magnitude, or 0 when all values fit.
export function interleaveToInt16 (options) {
  const stereoResult = options.channelData.length === 2 ? interleaveStereoInRange(options) : null
  return stereoResult ?? interleaveWithClamping(options)
}
