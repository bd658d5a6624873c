// The waveform of an edit list: its sources' peaks, scaled by its gains.

import { MAX_SAMPLE_VALUE } from './constants.js'
import { getSegmentGain, positionSegments, sliceSegments } from './editList.js'

// Resolves with `binCount` pairs [minimum, maximum] from -1 to 1 that always
// include 0. `startFrame` must not be negative; bins past the end are silent.
export async function readEditListPeaks ({ audioFiles, segments, startFrame, framesPerBin, binCount }) {
  const peaks = new Array(2 * binCount).fill(0)

  async function addSegment (segment) {
    const { audio, sourceStartFrame, frameCount } = segment
    const firstBinIndex = Math.floor(segment.startFrame / framesPerBin)
    const segmentBinCount = Math.min(binCount, Math.ceil((segment.startFrame + frameCount) / framesPerBin)) - firstBinIndex
    const sourcePeaks = await audioFiles.readPeaks({ audio, startFrame: sourceStartFrame, frameCount, binCount: segmentBinCount })
    for (let index = 0; index < segmentBinCount; index++) {
      const sourceFrame = sourceStartFrame + Math.floor((index + 0.5) * frameCount / segmentBinCount)
      const scale = getSegmentGain(segment, sourceFrame) / MAX_SAMPLE_VALUE
      const peakIndex = 2 * (firstBinIndex + index)
      peaks[peakIndex] = Math.max(-1, Math.min(peaks[peakIndex], sourcePeaks[2 * index] * scale))
      peaks[peakIndex + 1] = Math.min(1, Math.max(peaks[peakIndex + 1], sourcePeaks[2 * index + 1] * scale))
    }
  }

  const visibleSegments = sliceSegments(segments, { startFrame, endFrame: startFrame + Math.ceil(binCount * framesPerBin) })
  await Promise.all(positionSegments(visibleSegments).map(addSegment))
  return peaks
}
