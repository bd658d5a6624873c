// Peaks are Int16 pairs, [minimum, maximum] of each bin over all channels.
// These loops run on every sample or bin without a JIT, so they use local
// variables and comparisons only.

import { MAX_SAMPLE_VALUE } from './constants.js'

export const FRAMES_PER_BIN_BY_LEVEL = [256, 4096, 65536]
export const FINE_FRAMES_PER_BIN = FRAMES_PER_BIN_BY_LEVEL[0]
export const LEVEL_RATIO = 16

// Reduces each `groupLength` samples to one pair; the last group may be shorter.
export function reducePeaks (values, groupLength) {
  const valueCount = values.length
  const peaks = new Int16Array(2 * Math.ceil(valueCount / groupLength))
  let peakIndex = 0
  let index = 0
  while (index < valueCount) {
    const endIndex = index + groupLength < valueCount ? index + groupLength : valueCount
    let minimum = values[index]
    let maximum = minimum
    for (; index < endIndex; index++) {
      const value = values[index]
      if (value < minimum) minimum = value
      else if (value > maximum) maximum = value
    }
    peaks[peakIndex++] = minimum
    peaks[peakIndex++] = maximum
  }
  return peaks
}

// One Int32 for each pair, which halves the array accesses: the minimum is its low half and the maximum its high half.
const viewAsPairs = (peaks) => new Int32Array(peaks.buffer, peaks.byteOffset, peaks.length / 2)

// Reduces the pairs of one level to those of the next.
export function reduceLevel (peaks) {
  const pairs = viewAsPairs(peaks)
  const pairCount = pairs.length
  const reducedPairs = new Int32Array(Math.ceil(pairCount / LEVEL_RATIO))
  let reducedIndex = 0
  let index = 0
  while (index < pairCount) {
    const endIndex = index + LEVEL_RATIO < pairCount ? index + LEVEL_RATIO : pairCount
    // Both keep their value in the high half, which decides an Int32 comparison.
    let highest = pairs[index]
    let lowest = highest << 16
    for (index++; index < endIndex; index++) {
      const pair = pairs[index]
      if (pair > highest) highest = pair
      if (pair << 16 < lowest) lowest = pair << 16
    }
    reducedPairs[reducedIndex++] = highest >> 16 << 16 | lowest >>> 16
  }
  return new Int16Array(reducedPairs.buffer)
}

// The union of each bin with the next: the bounds of bins that straddle two source bins.
export function mergeAdjacentPeaks (peaks) {
  const pairs = viewAsPairs(peaks)
  const mergedCount = pairs.length - 1
  const mergedPairs = new Int32Array(mergedCount)
  let pair = pairs[0]
  for (let index = 0; index < mergedCount; index++) {
    const nextPair = pairs[index + 1]
    const highest = pair > nextPair ? pair : nextPair
    const lowest = pair << 16 < nextPair << 16 ? pair : nextPair
    mergedPairs[index] = highest >> 16 << 16 | lowest & 0xFFFF
    pair = nextPair
  }
  return new Int16Array(mergedPairs.buffer)
}

// Maps `frameCount` frames, starting `startFrame` frames into `values`, onto
// `binCount` pairs. One element of `values` covers `framesPerElement` frames
// and has `valuesPerElement` values: a pair of peaks, or a frame of samples.
export function resamplePeaks ({ values, valuesPerElement, framesPerElement, startFrame, frameCount, binCount }) {
  const peaks = new Int16Array(2 * binCount)
  const elementCount = values.length / valuesPerElement
  if (elementCount === 0) return peaks

  const getElementIndex = (binIndex) => Math.floor((startFrame + binIndex * frameCount / binCount) / framesPerElement)
  let nextElementIndex = getElementIndex(0)
  for (let binIndex = 0; binIndex < binCount; binIndex++) {
    const startIndex = Math.min(nextElementIndex, elementCount - 1) * valuesPerElement
    nextElementIndex = binIndex === binCount - 1 ? elementCount : getElementIndex(binIndex + 1)
    const endIndex = Math.max(nextElementIndex * valuesPerElement, startIndex + valuesPerElement)
    let minimum = values[startIndex]
    let maximum = minimum
    for (let index = startIndex; index < endIndex; index++) {
      const value = values[index]
      if (value < minimum) minimum = value
      else if (value > maximum) maximum = value
    }
    peaks[2 * binIndex] = minimum
    peaks[2 * binIndex + 1] = maximum
  }
  return peaks
}

// The coarsest level with at least one bin per `framesPerBin`, or -1 if only samples are fine enough.
export function selectPeakLevel (framesPerBin) {
  return FRAMES_PER_BIN_BY_LEVEL.filter((levelFramesPerBin) => levelFramesPerBin <= framesPerBin).length - 1
}

// The largest magnitude of each pair, from 0 to 1.
export function getAmplitudes (peaks) {
  const amplitudes = new Array(peaks.length / 2)
  for (let index = 0; index < amplitudes.length; index++) {
    amplitudes[index] = Math.min(1, Math.max(-peaks[2 * index], peaks[2 * index + 1], 0) / MAX_SAMPLE_VALUE)
  }
  return amplitudes
}

export function concatenateInt16 (arrays) {
  const result = new Int16Array(arrays.reduce((length, array) => length + array.length, 0))
  let offset = 0
  for (const array of arrays) {
    result.set(array, offset)
    offset += array.length
  }
  return result
}
