// The Editor's tools. Each turns the session into an edit, `{ editDocument,
// selection?, cursorFrame?, isInPlace? }`, which is one undo step. None writes a file.

import { dbToGain, msToFrames, SAMPLE_RATE } from '#src/audio/constants.js'
import { applyFade, applyGain, getFrameCount, sliceSegments } from '#src/audio/editList.js'
import { findAudibleRange, measurePeakAmplitude } from '#src/audio/editListAnalysis.js'
import { insertFrame, replaceRange, trimToRange, trimToWholeBars } from '#src/editor/editDocument.js'
import {
  canApplyTool, canToggleMarker, findSplitFrame, getOutputChannelCount, getPreviewSegments, getSessionFrameCount
} from '#src/editor/editSession.js'
import { AppError } from '#src/errors.js'
import { editApplied, editRedone, editUndone, segmentsCopied, selectClipboardSegments, sessionUpdated } from '#src/store/editor.js'
import { showNotice } from '#src/store/notices.js'

import { captureCursor, getSession, pausePreview, refreshPreview } from './editorPreview.js'

const NORMALIZED_PEAK_DB = -1

// Android cannot read past 2 GiB of a file, which is a little over 3 hours of stereo.
const MAX_HOUR_COUNT_BY_CHANNELS = { 1: 4, 2: 3 }

const getSelectedSegments = ({ editDocument, selection }) => sliceSegments(editDocument.segments, selection)

// An edit that moves no audio keeps the selection and the playhead.
const editInPlace = ({ editDocument }, fields) => ({ editDocument: { ...editDocument, ...fields }, isInPlace: true })

function fadeSelection (session, direction) {
  return editInPlace(session, { segments: applyFade(session.editDocument.segments, { range: session.selection, direction }) })
}

function cutSelection ({ store }, session) {
  store.dispatch(segmentsCopied(getSelectedSegments(session)))
  return { editDocument: replaceRange(session.editDocument, session.selection), cursorFrame: session.selection.startFrame }
}

function copySelection ({ store }, session) {
  store.dispatch(segmentsCopied(getSelectedSegments(session)))
  store.dispatch(showNotice({ messageKey: 'editor.notices.copied' }))
  return null
}

function splitClip ({ store }, session) {
  const splitFrames = insertFrame(session.editDocument.splitFrames, findSplitFrame(session))
  store.dispatch(showNotice({ messageKey: 'editor.notices.split', values: { count: splitFrames.length + 1 } }))
  return editInPlace(session, { splitFrames })
}

async function pasteAtCursor ({ store, audioFiles }, session) {
  const segments = selectClipboardSegments(store.getState())
  const startFrame = session.cursorFrame
  const editDocument = replaceRange(session.editDocument, { startFrame, endFrame: startFrame }, segments)
  const hourCount = MAX_HOUR_COUNT_BY_CHANNELS[getOutputChannelCount(session, editDocument.segments)]
  if (getFrameCount(editDocument.segments) > hourCount * 3600 * SAMPLE_RATE) {
    throw new AppError('editor.tooLong', `The edited audio would exceed ${hourCount} hours`, { hourCount })
  }

  const audioByFilePath = new Map(segments.map(({ audio }) => [audio.filePath, audio]))
  const statuses = await Promise.all([...audioByFilePath.values()].map(audioFiles.checkAudio))
  if (statuses.some((status) => status !== 'ok')) {
    store.dispatch(segmentsCopied(null))
    throw new AppError('editor.clipboardUnavailable', 'A file on the audio clipboard is missing or damaged')
  }
  return { editDocument, selection: { startFrame, endFrame: startFrame + getFrameCount(segments) } }
}

async function normalizeSelection ({ audioFiles }, session) {
  const peakAmplitude = await measurePeakAmplitude({ audioFiles, segments: getSelectedSegments(session) })
  if (peakAmplitude === 0) throw new AppError('editor.selectionSilent', 'Every sample of the selection is 0')
  const gain = dbToGain(NORMALIZED_PEAK_DB) / peakAmplitude
  return editInPlace(session, { segments: applyGain(session.editDocument.segments, { range: session.selection, gain }) })
}

async function trimSilence ({ store, audioFiles }, session) {
  const range = await findAudibleRange({ audioFiles, segments: session.editDocument.segments })
  if (!range) throw new AppError('editor.clipSilent', 'Every sample of the edited audio is 0')
  if (range.endFrame - range.startFrame < getSessionFrameCount(session)) return { editDocument: trimToRange(session.editDocument, range) }
  store.dispatch(showNotice({ messageKey: 'editor.notices.noSilence' }))
  return null
}

function trimToBars ({ store }, { editDocument, selection }) {
  const crossfadeFrameCount = msToFrames(store.getState().settings.crossfadeMs)
  return { editDocument: trimToWholeBars(editDocument, { range: selection, crossfadeFrameCount }) }
}

// A tool that returns null changes nothing.
const TOOLS = {
  trim: (services, { editDocument, selection }) => ({ editDocument: trimToRange(editDocument, selection) }),
  cut: cutSelection,
  split: splitClip,
  copy: copySelection,
  paste: pasteAtCursor,
  gain: (services, session) => session.pendingGainDb ? editInPlace(session, { segments: getPreviewSegments(session) }) : null,
  fadeIn: (services, session) => fadeSelection(session, 'in'),
  fadeOut: (services, session) => fadeSelection(session, 'out'),
  normalize: normalizeSelection,
  trimSilence,
  trimToBars
}

// The preview plays on through a change that keeps the length, and stops at one that does not.
async function changeDocument (services, { action, editDocument }) {
  const { store } = services
  const keepsLength = getFrameCount(editDocument.segments) === getSessionFrameCount(getSession(services))
  const pausing = keepsLength ? null : pausePreview(services)
  store.dispatch(action)
  await (pausing ?? refreshPreview(services))
}

export async function applyTool (services, { toolId }) {
  const { store } = services
  const session = captureCursor(services)
  if (session.isSaving || !canApplyTool({ session, clipboardSegments: selectClipboardSegments(store.getState()), toolId })) return

  const edit = await TOOLS[toolId](services, session)
  // Another edit, or Save, can have started while this tool was reading.
  const currentSession = getSession(services)
  if (currentSession?.editDocument !== session.editDocument || currentSession.isSaving) return
  if (edit) await changeDocument(services, { action: editApplied(edit), editDocument: edit.editDocument })
  else store.dispatch(sessionUpdated({ pendingGainDb: null }))
}

export function toggleMarker (services) {
  const session = captureCursor(services)
  if (session.isSaving || !canToggleMarker(session)) return
  const { cursorFrame, pendingGainDb, editDocument: { markerFrames } } = session
  const edit = editInPlace(session, {
    markerFrames: markerFrames.includes(cursorFrame) ? markerFrames.filter((frame) => frame !== cursorFrame) : insertFrame(markerFrames, cursorFrame)
  })
  services.store.dispatch(editApplied({ ...edit, pendingGainDb }))
}

async function restoreStep (services, { steps, action }) {
  if (steps.length > 0 && !getSession(services).isSaving) await changeDocument(services, { action, editDocument: steps.at(-1).editDocument })
}

export const undoEdit = (services) => restoreStep(services, { steps: getSession(services).undoSteps, action: editUndone() })

export const redoEdit = (services) => restoreStep(services, { steps: getSession(services).redoSteps, action: editRedone() })

// The selection's peak before any pending gain, so that the gain control can warn of clipping.
export const measureSelectionPeak = (services) => (
  measurePeakAmplitude({ audioFiles: services.audioFiles, segments: getSelectedSegments(getSession(services)) })
)
