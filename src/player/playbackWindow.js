// Chooses the next window of a playback: a range of the unrolled timeline and the chunks inside it.

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { sliceLoopedRegions } from '#src/audio/loop.js'
import { getRenderedFrameCount, sliceRegions } from '#src/audio/timeline.js'

// The first window is short, so that sound starts at once. Each later one doubles, up to the maximum.
const FIRST_WINDOW_FRAME_COUNT = SAMPLE_RATE / 4
const MAX_WINDOW_FRAME_COUNT = SAMPLE_RATE
const MIN_WINDOW_FRAME_COUNT = SAMPLE_RATE / 32
const MAX_CHUNK_COUNT = 48

export function getPlaybackWindow ({ timeline, isLooping, startFrame, windowIndex }) {
  const limitFrame = isLooping ? Infinity : Math.max(startFrame, getRenderedFrameCount(timeline))
  let frameCount = Math.min(MAX_WINDOW_FRAME_COUNT, FIRST_WINDOW_FRAME_COUNT * 2 ** windowIndex)
  while (true) {
    const range = { startFrame, endFrame: Math.min(startFrame + frameCount, limitFrame) }
    const chunks = isLooping ? sliceLoopedRegions(timeline, range) : sliceRegions(timeline.regions, range)
    if (chunks.length <= MAX_CHUNK_COUNT || frameCount <= MIN_WINDOW_FRAME_COUNT) {
      return { ...range, chunks, isLast: range.endFrame === limitFrame }
    }
    frameCount /= 2
  }
}
