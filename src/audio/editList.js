// An edit list describes edited audio without touching a sample. It is an
// array of consecutive segments:
//
//   { audio, sourceStartFrame, frameCount, gain, ramps }
//
// Ramps are positioned in source frames, so slicing a segment leaves them valid.
// A range is `{ startFrame, endFrame }` on the edited audio, end exclusive.

import { createFadeIn, createFadeOut, getRampGain } from './ramps.js'

export function createEditList ({ filePath, frameCount, channels, peakAmplitude }) {
  return [{ audio: { filePath, frameCount, channels, peakAmplitude }, sourceStartFrame: 0, frameCount, gain: 1, ramps: [] }]
}

export const getFrameCount = (segments) => segments.reduce((frameCount, segment) => frameCount + segment.frameCount, 0)

export const getChannelCount = (segments) => segments.some(({ audio }) => audio.channels === 2) ? 2 : 1

export function getSegmentGain ({ gain, ramps }, sourceFrame) {
  return ramps.reduce((product, ramp) => product * getRampGain(ramp, sourceFrame), gain)
}

// Adds each segment's `startFrame` on the edited audio.
export function positionSegments (segments) {
  let endFrame = 0
  return segments.map((segment) => {
    endFrame += segment.frameCount
    return { ...segment, startFrame: endFrame - segment.frameCount }
  })
}

export function sliceSegments (segments, { startFrame = 0, endFrame = Infinity }) {
  return positionSegments(segments).flatMap(({ startFrame: segmentStartFrame, ...segment }) => {
    const skippedFrameCount = Math.max(0, startFrame - segmentStartFrame)
    const frameCount = Math.min(segment.frameCount, endFrame - segmentStartFrame) - skippedFrameCount
    if (frameCount <= 0) return []
    const sourceStartFrame = segment.sourceStartFrame + skippedFrameCount
    const ramps = segment.ramps.filter((ramp) => (
      ramp.startFrame < sourceStartFrame + frameCount && ramp.startFrame + ramp.frameCount > sourceStartFrame
    ))
    return [{ ...segment, sourceStartFrame, frameCount, ramps }]
  })
}

export function replaceSegments (segments, { startFrame, endFrame }, insertedSegments) {
  return [...sliceSegments(segments, { endFrame: startFrame }), ...insertedSegments, ...sliceSegments(segments, { startFrame: endFrame })]
}

export const scaleSegments = (segments, gain) => segments.map((segment) => ({ ...segment, gain: segment.gain * gain }))

export function applyGain (segments, { range, gain }) {
  return replaceSegments(segments, range, scaleSegments(sliceSegments(segments, range), gain))
}

// One linear fade across the range; `direction` is 'in' or 'out'.
export function applyFade (segments, { range, direction }) {
  const createFade = direction === 'in' ? createFadeIn : createFadeOut
  const frameCount = range.endFrame - range.startFrame
  const fadedSegments = positionSegments(sliceSegments(segments, range)).map(({ startFrame, ...segment }) => ({
    ...segment,
    ramps: [...segment.ramps, createFade({ startFrame: segment.sourceStartFrame - startFrame, frameCount })]
  }))
  return replaceSegments(segments, range, fadedSegments)
}
