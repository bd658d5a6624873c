// Converts rendered floating-point channels to interleaved 16-bit samples.
// The loop makes no Math call, because each one costs several times the rest of the iteration without a JIT.

// Values out of range are clamped. overloadPeak is the largest such magnitude, or 0 when all values fit.
export function interleaveToInt16 ({ channelData, scale }) {
  const channelCount = channelData.length
  const frameCount = channelData[0].length
  const samples = new Int16Array(frameCount * channelCount)
  let overloadPeak = 0
  for (let channel = 0; channel < channelCount; channel++) {
    const floatSamples = channelData[channel]
    for (let frame = 0, index = channel; frame < frameCount; frame++, index += channelCount) {
      const value = floatSamples[frame] * scale
      if (value >= 0) {
        if (value < 32767.5) {
          samples[index] = value + 0.5
        } else {
          samples[index] = 32767
          if (value > overloadPeak) overloadPeak = value
        }
      } else if (value > -32768.5) {
        samples[index] = value - 0.5
      } else {
        samples[index] = -32768
        if (-value > overloadPeak) overloadPeak = -value
      }
    }
  }
  return { samples, overloadPeak }
}
