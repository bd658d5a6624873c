// The layout of the peaks file beside each WAV file, all little-endian:
//
//   uint32  indexedFrameCount   frames that the stored fine bins cover for good
//   uint32  finishedFrameCount  the WAV's length when all levels were written, else 0
//   Int16 pairs at 256, then 4,096, then 65,536 frames per bin
//
// The fine level comes first so that it can grow while audio is appended.

import { getPeaksPath } from './audioPaths.js'
import { FRAMES_PER_BIN_BY_LEVEL } from './peaks.js'
import { viewAsInt16 } from './samples.js'

const HEADER_BYTE_COUNT = 8
const BIN_BYTE_COUNT = 4

const getBinCount = ({ frameCount, level }) => Math.ceil(frameCount / FRAMES_PER_BIN_BY_LEVEL[level])

function getBinPosition ({ frameCount, level, binIndex }) {
  let precedingBinCount = binIndex
  for (let finerLevel = 0; finerLevel < level; finerLevel++) precedingBinCount += getBinCount({ frameCount, level: finerLevel })
  return HEADER_BYTE_COUNT + precedingBinCount * BIN_BYTE_COUNT
}

export function openPeaksFile ({ files, filePath }) {
  const path = getPeaksPath(filePath)

  // A missing or truncated file claims only the bins that it holds.
  async function readHeader () {
    const byteCount = await files.getByteCount(path)
    if (byteCount === null || byteCount < HEADER_BYTE_COUNT) return { indexedFrameCount: 0, finishedFrameCount: 0 }
    const bytes = await files.readBytes({ path, position: 0, byteCount: HEADER_BYTE_COUNT })
    const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTE_COUNT)
    const storedFrameCount = Math.floor((byteCount - HEADER_BYTE_COUNT) / BIN_BYTE_COUNT) * FRAMES_PER_BIN_BY_LEVEL[0]
    const frameCount = view.getUint32(4, true)
    const hasAllLevels = byteCount >= getBinPosition({ frameCount, level: FRAMES_PER_BIN_BY_LEVEL.length, binIndex: 0 })
    return {
      indexedFrameCount: Math.min(view.getUint32(0, true), storedFrameCount),
      finishedFrameCount: hasAllLevels ? frameCount : 0
    }
  }

  const writeHeader = ({ indexedFrameCount, finishedFrameCount }) => (
    files.writeBytes({ path, position: 0, bytes: Uint32Array.of(indexedFrameCount, finishedFrameCount) })
  )

  // `frameCount` is the length of the finished file; level 0 does not depend on it.
  const readBins = async ({ frameCount, level, binIndex, binCount }) => viewAsInt16(await files.readBytes({
    path,
    position: getBinPosition({ frameCount, level, binIndex }),
    byteCount: binCount * BIN_BYTE_COUNT
  }))

  const writeBins = ({ binIndex, peaks }) => (
    files.writeBytes({ path, position: getBinPosition({ level: 0, binIndex }), bytes: peaks })
  )

  return { readHeader, writeHeader, readBins, writeBins }
}
