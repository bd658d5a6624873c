// Sample format conversion. The loop makes no `Math` call, because each one
// costs several times the rest of the iteration without a JIT.

import { MAX_SAMPLE_VALUE } from './constants.js'

export function convertToInt16 (floatSamples, scale = MAX_SAMPLE_VALUE) {
  const sampleCount = floatSamples.length
  const samples = new Int16Array(sampleCount)
  for (let index = 0; index < sampleCount; index++) {
    const value = floatSamples[index] * scale
    if (value >= 0) samples[index] = value < 32767 ? value + 0.5 : 32767
    else samples[index] = value < -32768 ? -32768 : value - 0.5
  }
  return samples
}

export function viewAsInt16 (bytes) {
  return new Int16Array(bytes.buffer, bytes.byteOffset, bytes.byteLength >> 1)
}
