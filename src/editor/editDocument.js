// An edit document is an edit list together with the positions that must
// follow its edits: markers, split points, the downbeat, and how far the start
// has moved. Every function returns a new document.

import { createEditList, getFrameCount, replaceSegments, scaleSegments, sliceSegments } from '#src/audio/editList.js'

import { findWholeBars, getNextBarFrame } from './barGrid.js'

export function createEditDocument ({ audio, tempo, markerFrames }) {
  return { segments: createEditList(audio), tempo, markerFrames, splitFrames: [], startShiftFrameCount: 0 }
}

export const insertFrame = (frames, frame) => [...new Set([...frames, frame])].sort((first, second) => first - second)

// The grid stays with the audio at the downbeat, or with what follows if that audio is removed.
function moveTempo (tempo, { startFrame, endFrame, shiftFrameCount }) {
  if (!tempo || startFrame > tempo.downbeatFrame) return tempo
  const downbeatFrame = tempo.downbeatFrame >= endFrame ? tempo.downbeatFrame : getNextBarFrame(tempo, endFrame)
  return { ...tempo, downbeatFrame: downbeatFrame + shiftFrameCount }
}

export function replaceRange (editDocument, range, insertedSegments = []) {
  const { startFrame, endFrame } = range
  const segments = replaceSegments(editDocument.segments, range, insertedSegments)
  const frameCount = getFrameCount(segments)
  const shiftFrameCount = getFrameCount(insertedSegments) - (endFrame - startFrame)
  const isAudioShifted = endFrame < getFrameCount(editDocument.segments)
  const moveFrames = (frames) => frames
    .filter((frame) => frame < startFrame || frame >= endFrame)
    .map((frame) => frame < startFrame ? frame : frame + shiftFrameCount)

  return {
    segments,
    tempo: isAudioShifted ? moveTempo(editDocument.tempo, { ...range, shiftFrameCount }) : editDocument.tempo,
    markerFrames: moveFrames(editDocument.markerFrames),
    splitFrames: moveFrames(editDocument.splitFrames).filter((frame) => frame > 0 && frame < frameCount),
    startShiftFrameCount: editDocument.startShiftFrameCount - (startFrame === 0 && isAudioShifted ? shiftFrameCount : 0)
  }
}

export function trimToRange (editDocument, { startFrame, endFrame }) {
  const withoutTail = replaceRange(editDocument, { startFrame: endFrame, endFrame: getFrameCount(editDocument.segments) })
  return replaceRange(withoutTail, { startFrame: 0, endFrame: startFrame })
}

// A chain starts the next clip one crossfade before this one ends, so the whole
// bars are followed by that much more audio, or by silence where there is none.
export function trimToWholeBars (editDocument, { range, crossfadeFrameCount }) {
  const bars = findWholeBars(editDocument.tempo, range)
  // A crossfade is limited to half of a clip.
  const frameCount = bars.frameCount + Math.min(crossfadeFrameCount, bars.frameCount)
  const endFrame = Math.min(bars.startFrame + frameCount, getFrameCount(editDocument.segments))
  const trimmed = trimToRange(editDocument, { startFrame: bars.startFrame, endFrame })
  const silence = scaleSegments(sliceSegments(trimmed.segments, { endFrame: bars.startFrame + frameCount - endFrame }), 0)
  return { ...trimmed, segments: [...trimmed.segments, ...silence], tempo: { ...trimmed.tempo, downbeatFrame: 0 } }
}

// One entry for each clip that Save creates, with that clip's own tempo and markers.
export function listParts (editDocument) {
  const boundaryFrames = [0, ...editDocument.splitFrames, getFrameCount(editDocument.segments)]
  return boundaryFrames.slice(1).map((endFrame, index) => {
    const range = { startFrame: boundaryFrames[index], endFrame }
    const { tempo, markerFrames } = trimToRange(editDocument, range)
    return { range, tempo: tempo && { ...tempo, downbeatFrame: Math.max(0, Math.round(tempo.downbeatFrame)) }, markerFrames }
  })
}
