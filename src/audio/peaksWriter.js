// Builds a peaks file while its audio is written. Fine bins go to disk in
// blocks; only their reduction stays in memory (170 KB for an hour).
// Its methods must not run concurrently.

import {
  concatenateInt16, FINE_FRAMES_PER_BIN, FRAMES_PER_BIN_BY_LEVEL, LEVEL_RATIO, reduceLevel, reducePeaks, resamplePeaks, selectPeakLevel
} from './peaks.js'
import { openPeaksFile } from './peaksFile.js'
import { THUMBNAIL_BIN_COUNT } from './thumbnail.js'

// About 11 seconds: the most that has to be rescanned after the process is killed.
const FLUSH_BIN_COUNT = 2048
const RESTORE_BIN_COUNT = 65536

export function createPeaksWriter ({ files, filePath, channels }) {
  const peaksFile = openPeaksFile({ files, filePath })
  const samplesPerBin = FINE_FRAMES_PER_BIN * channels
  const mediumBlocks = []
  let storedBinCount = 0
  let pendingBlocks = []
  let pendingBinCount = 0
  let partialBinSamples = new Int16Array(0)
  let isHeaderUnfinished = false

  function addBins (peaks) {
    pendingBlocks.push(peaks)
    pendingBinCount += peaks.length / 2
  }

  function addSamples (newSamples) {
    const samples = partialBinSamples.length === 0 ? newSamples : concatenateInt16([partialBinSamples, newSamples])
    const wholeLength = samples.length - samples.length % samplesPerBin
    addBins(reducePeaks(samples.subarray(0, wholeLength), samplesPerBin))
    partialBinSamples = samples.slice(wholeLength)
  }

  const writeHeader = (finishedFrameCount) => (
    peaksFile.writeHeader({ indexedFrameCount: storedBinCount * FINE_FRAMES_PER_BIN, finishedFrameCount })
  )

  // New fine bins overwrite the coarse levels, so the header must first stop vouching for those.
  async function writePendingBins (peaks) {
    if (!isHeaderUnfinished) await writeHeader(0)
    isHeaderUnfinished = true
    await peaksFile.writeBins({ binIndex: storedBinCount, peaks })
  }

  async function flushIfDue () {
    if (pendingBinCount < FLUSH_BIN_COUNT) return
    const pendingPeaks = concatenateInt16(pendingBlocks)
    const binCount = pendingBinCount - pendingBinCount % LEVEL_RATIO
    const peaks = pendingPeaks.subarray(0, 2 * binCount)
    await writePendingBins(peaks)
    mediumBlocks.push(reduceLevel(peaks))
    storedBinCount += binCount
    pendingBlocks = [pendingPeaks.slice(2 * binCount)]
    pendingBinCount -= binCount
    await writeHeader(0)
  }

  // Takes over the bins already on disk, and returns the number of frames that they cover.
  async function restore (frameCount) {
    const { indexedFrameCount } = await peaksFile.readHeader()
    const usableBinCount = Math.floor(Math.min(indexedFrameCount, frameCount) / FRAMES_PER_BIN_BY_LEVEL[1]) * LEVEL_RATIO
    while (storedBinCount < usableBinCount) {
      const binCount = Math.min(RESTORE_BIN_COUNT, usableBinCount - storedBinCount)
      mediumBlocks.push(reduceLevel(await peaksFile.readBins({ level: 0, binIndex: storedBinCount, binCount })))
      storedBinCount += binCount
    }
    return storedBinCount * FINE_FRAMES_PER_BIN
  }

  // Writes all levels, and returns the pairs for the thumbnail. More audio can follow.
  async function finish (frameCount) {
    const finePeaks = concatenateInt16([...pendingBlocks, reducePeaks(partialBinSamples, samplesPerBin)])
    const mediumPeaks = concatenateInt16([...mediumBlocks, reduceLevel(finePeaks)])
    const coarsePeaks = reduceLevel(mediumPeaks)
    await writePendingBins(concatenateInt16([finePeaks, mediumPeaks, coarsePeaks]))
    isHeaderUnfinished = false
    await writeHeader(frameCount)

    const level = Math.max(selectPeakLevel(frameCount / THUMBNAIL_BIN_COUNT), storedBinCount === 0 ? 0 : 1)
    return resamplePeaks({
      values: [finePeaks, mediumPeaks, coarsePeaks][level],
      valuesPerElement: 2,
      framesPerElement: FRAMES_PER_BIN_BY_LEVEL[level],
      startFrame: 0,
      frameCount,
      binCount: THUMBNAIL_BIN_COUNT
    })
  }

  return { addBins, addSamples, flushIfDue, restore, finish }
}
