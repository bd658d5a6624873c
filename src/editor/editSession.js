// Rules over an edit session (see store/editor.js): what each tool would act
// on, whether it can, and what the preview plays.

import { MAX_MARKER_COUNT } from '@riffatlas/functions/shared/entities.js'

import { dbToGain, msToFrames } from '#src/audio/constants.js'
import { applyGain, getChannelCount, getFrameCount } from '#src/audio/editList.js'
import { createEditListTimeline } from '#src/audio/editListTimeline.js'
import { createClipTimeline } from '#src/audio/projectTimelines.js'
import { createTrack, sliceTimeline } from '#src/audio/timeline.js'

import { findWholeBars } from './barGrid.js'
import { clamp } from './viewport.js'

export const MIN_SELECTION_FRAME_COUNT = msToFrames(1)
export const MIN_GAIN_DB = -24
export const MAX_GAIN_DB = 12

export const getSessionFrameCount = (session) => getFrameCount(session.editDocument.segments)

export const isSessionEdited = (session) => session.editDocument !== session.savedDocument

export const clampFrame = (session, frame) => clamp(Math.round(frame), 0, getSessionFrameCount(session))

// A selection is never empty. `movedEdge` is the one that yields when the two would cross.
export function clampSelection (session, { startFrame, endFrame, movedEdge = 'endFrame' }) {
  const frameCount = getSessionFrameCount(session)
  const minFrameCount = Math.min(MIN_SELECTION_FRAME_COUNT, frameCount)
  const maxStartFrame = (movedEdge === 'startFrame' ? Math.min(endFrame, frameCount) : frameCount) - minFrameCount
  const clampedStartFrame = clamp(Math.round(startFrame), 0, maxStartFrame)
  return { startFrame: clampedStartFrame, endFrame: clamp(Math.round(endFrame), clampedStartFrame + minFrameCount, frameCount) }
}

// Why a typed frame cannot be an edge of the selection, or null. The displayed length is rounded, so it is accepted as the end.
export function findEdgeError (session, { edge, frame }) {
  const { startFrame, endFrame } = session.selection
  const frameCount = getSessionFrameCount(session)
  if (frame > frameCount + msToFrames(5)) return { name: 'pastClipEnd', limitFrame: frameCount }
  if (edge === 'startFrame' && frame >= endFrame) return { name: 'startAfterEnd', limitFrame: endFrame }
  if (edge === 'endFrame' && frame <= startFrame) return { name: 'endBeforeStart', limitFrame: startFrame }
  return null
}

// Split acts at the playhead, or at the selection's edge while the playhead is at an end. Null if it cannot.
export function findSplitFrame (session) {
  const { cursorFrame, selection, editDocument } = session
  const frameCount = getSessionFrameCount(session)
  const splitFrame = [cursorFrame, selection.startFrame, selection.endFrame].find((frame) => frame > 0 && frame < frameCount)
  if (splitFrame === undefined) return null
  const isPartTooShort = [0, ...editDocument.splitFrames, frameCount].some((frame) => Math.abs(frame - splitFrame) < MIN_SELECTION_FRAME_COUNT)
  return isPartTooShort ? null : splitFrame
}

export function canApplyTool ({ session, clipboardSegments, toolId }) {
  const { source, selection, editDocument: { segments, tempo } } = session
  const unselectedFrameCount = getSessionFrameCount(session) - (selection.endFrame - selection.startFrame)
  switch (toolId) {
    case 'trim': return unselectedFrameCount > 0
    case 'cut': return unselectedFrameCount >= MIN_SELECTION_FRAME_COUNT
    case 'split': return source.type === 'clip' && findSplitFrame(session) !== null
    case 'paste': return clipboardSegments !== null
    case 'normalize':
    case 'trimSilence': return segments.some(({ audio }) => audio.peakAmplitude > 0)
    case 'trimToBars': return tempo !== null && findWholeBars(tempo, selection) !== null
    case 'effects': return source.type === 'clip'
    default: return true
  }
}

export function canToggleMarker ({ editDocument: { markerFrames }, cursorFrame }) {
  return markerFrames.includes(cursorFrame) || markerFrames.length < MAX_MARKER_COUNT
}

// The nearest marker, split point, selection edge or end of the audio; `direction` is 1 or -1.
export function findAdjacentStop (session, { fromFrame, direction }) {
  const { selection, editDocument: { markerFrames, splitFrames } } = session
  const frameCount = getSessionFrameCount(session)
  const stopFrames = [...markerFrames, ...splitFrames, selection.startFrame, selection.endFrame]
  return direction > 0
    ? Math.min(frameCount, ...stopFrames.filter((frame) => frame > fromFrame))
    : Math.max(0, ...stopFrames.filter((frame) => frame < fromFrame))
}

// What is drawn and heard: the document, with the gain that is being adjusted.
export function getPreviewSegments ({ editDocument: { segments }, selection, pendingGainDb }) {
  return pendingGainDb ? applyGain(segments, { range: selection, gain: dbToGain(pendingGainDb) }) : segments
}

// A take stays mono, so that recording can continue. A clip becomes stereo when stereo audio is pasted.
export function getOutputChannelCount ({ source, audio }, segments) {
  return source.type === 'take' ? audio.channels : Math.max(audio.channels, getChannelCount(segments))
}

// Save renders this without a `track`, because volume and effects are never written into the audio.
export function createSessionTimeline (session, track) {
  const segments = getPreviewSegments(session)
  return createEditListTimeline({ segments, track, channels: getOutputChannelCount(session, segments) })
}

// The preview sounds as the clip does on the map. It keeps the clip's master gain, so that a change of gain is heard in full.
export function createPreviewTimeline ({ session, range, clip }) {
  const timeline = sliceTimeline(createSessionTimeline(session, clip && createTrack(clip)), range)
  return clip ? { ...timeline, masterGain: createClipTimeline({ clip }).masterGain } : timeline
}

// Play covers the selection. A playhead outside it plays on to the end, unless the selection loops.
export function getPreviewRange (session) {
  const { selection, cursorFrame, isLooping } = session
  const frameCount = getSessionFrameCount(session)
  if (cursorFrame >= selection.startFrame && cursorFrame < selection.endFrame) return { range: selection, fromFrame: cursorFrame }
  if (isLooping || cursorFrame === frameCount) return { range: selection, fromFrame: selection.startFrame }
  return { range: { startFrame: 0, endFrame: frameCount }, fromFrame: cursorFrame }
}
