// Chooses the next window of a playback: a range of the unrolled timeline and the chunks inside it.

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { getLoopPeriod, sliceLoopedRegions, wrapLoopFrame } from '#src/audio/loop.js'
import { getRegionEndFrame, getRenderedFrameCount, sliceRegions } from '#src/audio/timeline.js'

// The first window is short, so that sound starts at once. Each later one doubles, up to the maximum.
const FIRST_WINDOW_FRAME_COUNT = SAMPLE_RATE / 4
const MAX_WINDOW_FRAME_COUNT = SAMPLE_RATE
const MIN_WINDOW_FRAME_COUNT = SAMPLE_RATE / 32
const MAX_CHUNK_COUNT = 48

// Returns the frames inside the range at which the sounding clips change or the position wraps.
function listBoundaryFrames ({ timeline, isLooping, chunks, startFrame, endFrame }) {
  const frames = chunks.flatMap((chunk) => [chunk.startFrame, getRegionEndFrame(chunk)])
  if (isLooping) frames.push(startFrame + timeline.loop.startFrame + getLoopPeriod(timeline) - wrapLoopFrame(timeline, startFrame))
  return [...new Set(frames)].filter((frame) => frame > startFrame && frame < endFrame)
}

export function getPlaybackWindow ({ timeline, isLooping, startFrame, windowIndex }) {
  const limitFrame = isLooping ? Infinity : Math.max(startFrame, getRenderedFrameCount(timeline))
  let frameCount = Math.min(MAX_WINDOW_FRAME_COUNT, FIRST_WINDOW_FRAME_COUNT * 2 ** windowIndex)
  while (true) {
    const range = { startFrame, endFrame: Math.min(startFrame + frameCount, limitFrame) }
    const chunks = isLooping ? sliceLoopedRegions(timeline, range) : sliceRegions(timeline.regions, range)
    if (chunks.length <= MAX_CHUNK_COUNT || frameCount <= MIN_WINDOW_FRAME_COUNT) {
      const boundaryFrames = listBoundaryFrames({ timeline, isLooping, chunks, ...range })
      return { ...range, chunks, boundaryFrames, isLast: range.endFrame === limitFrame }
    }
    frameCount /= 2
  }
}
