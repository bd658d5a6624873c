// The visible part of the waveform, `{ startFrame, frameCount }` in fractional
// frames, and its mapping to points. Gestures call these on the UI thread.

import { msToFrames } from '#src/audio/constants.js'

// Keeps both selection handles on screen, and clear of the system's edge gestures.
export const WAVEFORM_MARGIN = 32
export const MIN_VISIBLE_FRAME_COUNT = msToFrames(5)

const SNAP_DISTANCE = 12
const MIN_GRID_SPACING = 12
const NUDGE_FRAME_COUNTS = [1, 10, 100, 1000, 10000].map(msToFrames)
const RULER_FRAME_COUNTS = [1, 2, 5, 10, 20, 50, 100, 200, 500]
  .concat([1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200].map((seconds) => seconds * 1000))
  .map(msToFrames)

export function clamp (value, minimum, maximum) {
  'worklet'
  return Math.max(minimum, Math.min(maximum, value))
}

export function clampViewport (viewport, totalFrameCount) {
  'worklet'
  const frameCount = clamp(viewport.frameCount, Math.min(MIN_VISIBLE_FRAME_COUNT, totalFrameCount), totalFrameCount)
  return { startFrame: clamp(viewport.startFrame, 0, totalFrameCount - frameCount), frameCount }
}

export function getFramesPerPoint (viewport, width) {
  'worklet'
  return viewport.frameCount / (width - 2 * WAVEFORM_MARGIN)
}

export function getXForFrame (viewport, width, frame) {
  'worklet'
  return WAVEFORM_MARGIN + (frame - viewport.startFrame) / getFramesPerPoint(viewport, width)
}

export function getFrameForX (viewport, width, x) {
  'worklet'
  return viewport.startFrame + (x - WAVEFORM_MARGIN) * getFramesPerPoint(viewport, width)
}

export function isFrameVisible (viewport, frame) {
  'worklet'
  return frame >= viewport.startFrame && frame <= viewport.startFrame + viewport.frameCount
}

// `anchorFrame` stays where it is on screen.
export function zoomViewport (viewport, { factor, anchorFrame, totalFrameCount }) {
  'worklet'
  const { frameCount } = clampViewport({ startFrame: 0, frameCount: viewport.frameCount / factor }, totalFrameCount)
  const startFrame = anchorFrame - (anchorFrame - viewport.startFrame) * frameCount / viewport.frameCount
  return clampViewport({ startFrame, frameCount }, totalFrameCount)
}

export function moveViewport (viewport, startFrame, totalFrameCount) {
  'worklet'
  return clampViewport({ startFrame, frameCount: viewport.frameCount }, totalFrameCount)
}

// `grid` is `{ downbeatFrame, beatFrameCount, beatsPerBar }`. Returns the beats between
// two drawn lines: one, or as many whole bars as keep the lines apart.
export function getBeatsPerGridLine (grid, framesPerPoint) {
  'worklet'
  const minBeatCount = MIN_GRID_SPACING * framesPerPoint / grid.beatFrameCount
  if (minBeatCount <= 1) return 1
  return grid.beatsPerBar * 2 ** Math.max(0, Math.ceil(Math.log2(minBeatCount / grid.beatsPerBar)))
}

export function snapToGrid (frame, { grid, framesPerPoint }) {
  'worklet'
  if (!grid) return frame
  const spacing = getBeatsPerGridLine(grid, framesPerPoint) * grid.beatFrameCount
  const lineFrame = grid.downbeatFrame + Math.round((frame - grid.downbeatFrame) / spacing) * spacing
  return Math.abs(lineFrame - frame) <= SNAP_DISTANCE * framesPerPoint ? lineFrame : frame
}

// The largest round step under a hundredth of the visible audio.
export function getNudgeFrameCount (viewport) {
  'worklet'
  return NUDGE_FRAME_COUNTS.filter((frameCount) => frameCount * 100 <= viewport.frameCount).pop() ?? NUDGE_FRAME_COUNTS[0]
}

export function getRulerFrameCount (minFrameCount) {
  'worklet'
  return RULER_FRAME_COUNTS.find((frameCount) => frameCount >= minFrameCount) ?? RULER_FRAME_COUNTS[RULER_FRAME_COUNTS.length - 1]
}
