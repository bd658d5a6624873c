// Unrolls a looping timeline onto an unbounded frame axis. Iteration n is the timeline shifted by n periods,
// and consecutive iterations overlap by an equal-power crossfade.

import { msToFrames } from './constants.js'
import { createFadeIn, createFadeOut } from './ramps.js'
import { getRegionEndFrame, shiftRegion, sliceRegions } from './timeline.js'

// Shorter loops are padded with silence, which bounds the number of sources per second.
const MIN_PERIOD_FRAME_COUNT = msToFrames(20)

export const getLoopPeriod = ({ loop }) =>
  Math.max(MIN_PERIOD_FRAME_COUNT, loop.endFrame - loop.startFrame - loop.crossfadeFrameCount)

export function wrapLoopFrame (timeline, unrolledFrame) {
  const { startFrame } = timeline.loop
  return unrolledFrame < startFrame ? unrolledFrame : startFrame + (unrolledFrame - startFrame) % getLoopPeriod(timeline)
}

// A region that continues past the loop point, such as a long layer, overlaps the next iteration and fades at its own end.
function addLoopFades ({ region, loop, isFirstIteration }) {
  const frameCount = loop.crossfadeFrameCount
  const endFrame = getRegionEndFrame(region)
  const createFade = (create, frame) =>
    create({ startFrame: region.sourceStartFrame + frame - region.startFrame, frameCount, curve: 'equalPower' })

  const ramps = [...region.ramps]
  if (!isFirstIteration && region.startFrame >= loop.startFrame && region.startFrame < loop.startFrame + frameCount) {
    ramps.push(createFade(createFadeIn, loop.startFrame))
  }
  if (endFrame > loop.endFrame - frameCount) ramps.push(createFade(createFadeOut, Math.max(endFrame, loop.endFrame) - frameCount))
  return { ...region, ramps }
}

// Returns the parts of all iterations' regions inside the unrolled range [startFrame, endFrame).
export function sliceLoopedRegions (timeline, { startFrame, endFrame }) {
  const period = getLoopPeriod(timeline)
  const firstIteration = Math.max(0, Math.floor((startFrame - timeline.frameCount) / period) + 1)
  const slices = []
  for (let iteration = firstIteration; iteration * period < endFrame; iteration++) {
    const shift = iteration * period
    const regions = timeline.regions
      .filter((region) => region.startFrame + shift < endFrame && getRegionEndFrame(region) + shift > startFrame)
      .map((region) => shiftRegion(addLoopFades({ region, loop: timeline.loop, isFirstIteration: iteration === 0 }), shift))
    slices.push(...sliceRegions(regions, { startFrame, endFrame }))
  }
  return slices
}
