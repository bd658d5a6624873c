// A float recorder keeps samples above full scale, which FFmpeg's conversion to 16 bits would clip.
// This lowers the app's own copy of such a file, in place, until its peak fits.

import { splitProgress } from '#src/audio/progress.js'

const CHUNK_BYTE_COUNT = 384 * 1024
// Leaves room for the overshoot of resampling.
const LOWERED_PEAK = 0.95
// Some editors write floats on the 16-bit scale. Anything larger is a corrupt sample, which must not silence the rest.
const MAX_VALID_MAGNITUDE = 32768

// These loops run on every sample without a JIT, so they make no call.
function measurePeak (samples) {
  const sampleCount = samples.length
  let peak = 0
  for (let index = 0; index < sampleCount; index++) {
    const magnitude = samples[index] < 0 ? -samples[index] : samples[index]
    if (magnitude > peak && magnitude <= MAX_VALID_MAGNITUDE) peak = magnitude
  }
  return peak
}

function scaleSamples (samples, gain) {
  const sampleCount = samples.length
  for (let index = 0; index < sampleCount; index++) samples[index] *= gain
  return samples
}

async function forEachChunk ({ source, floatRange: { position, byteCount, bitsPerSample }, onProgress }, processChunk) {
  const SampleArray = bitsPerSample > 32 ? Float64Array : Float32Array
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const bytes = await source.read(position + offset, Math.min(CHUNK_BYTE_COUNT, byteCount - offset))
    await processChunk({ position: position + offset, samples: new SampleArray(bytes.buffer, bytes.byteOffset, bytes.length / SampleArray.BYTES_PER_ELEMENT) })
    onProgress((offset + bytes.length) / byteCount)
  }
}

/** `floatRange` is that of `probeWav`. A file that Android cannot read to its end is left as it is. */
export async function limitFloatPeak ({ files }, { path, source, floatRange, onProgress }) {
  if (floatRange.position + floatRange.byteCount > source.maxReadPosition) return
  const [onMeasureProgress, onScaleProgress] = splitProgress(onProgress, [1, 1])
  let peak = 0
  await forEachChunk({ source, floatRange, onProgress: onMeasureProgress }, ({ samples }) => { peak = Math.max(peak, measurePeak(samples)) })
  if (peak <= 1) return
  await forEachChunk({ source, floatRange, onProgress: onScaleProgress }, ({ position, samples }) => (
    files.writeBytes({ path, position, bytes: scaleSamples(samples, LOWERED_PEAK / peak) })
  ))
}
