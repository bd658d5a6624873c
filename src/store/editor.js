// The Editor's session and its audio clipboard. The session outlives the page,
// so that a visit to the Store or the Effects page loses no edit.

import { createSlice } from '@reduxjs/toolkit'

import { getFrameCount } from '#src/audio/editList.js'
import { createEditDocument } from '#src/editor/editDocument.js'

import { projectRemoved } from './projects.js'

const MAX_UNDO_STEP_COUNT = 50

const takeSnapshot = ({ editDocument, selection, cursorFrame }) => ({ editDocument, selection, cursorFrame })

// `source` is `{ type: 'clip', projectId, clipId }` or `{ type: 'take' }`.
function createSession ({ source, name, audio, tempo, markerFrames }) {
  const editDocument = createEditDocument({ audio, tempo, markerFrames })
  return {
    source,
    name,
    audio,
    savedDocument: editDocument,
    editDocument,
    selection: { startFrame: 0, endFrame: audio.frameCount },
    cursorFrame: 0,
    undoSteps: [],
    redoSteps: [],
    pendingGainDb: null,
    previewRange: null,
    isLooping: false,
    isSnapEnabled: true,
    isSaving: false
  }
}

// An edit that moves audio selects all of it, unless it names a selection.
function applyEdit (session, edit) {
  const { editDocument, isInPlace, cursorFrame, pendingGainDb = null } = edit
  const selection = edit.selection ?? { startFrame: 0, endFrame: getFrameCount(editDocument.segments) }
  return {
    editDocument,
    ...isInPlace ? {} : { selection, cursorFrame: cursorFrame ?? selection.startFrame },
    undoSteps: [...session.undoSteps, takeSnapshot(session)].slice(-MAX_UNDO_STEP_COUNT),
    redoSteps: [],
    pendingGainDb
  }
}

function restoreStep (session, { from, to }) {
  if (session[from].length === 0) return {}
  return { ...session[from].at(-1), [from]: session[from].slice(0, -1), [to]: [...session[to], takeSnapshot(session)], pendingGainDb: null }
}

const updateSession = (getFields) => (state, { payload }) => {
  if (state.session) Object.assign(state.session, getFields(state.session, payload))
}

const slice = createSlice({
  name: 'editor',
  initialState: { session: null, clipboardSegments: null },
  reducers: {
    sessionOpened: (state, { payload }) => { state.session = createSession(payload) },
    sessionClosed: (state) => { state.session = null },
    sessionUpdated: updateSession((session, fields) => fields),
    editApplied: updateSession(applyEdit),
    editUndone: updateSession((session) => restoreStep(session, { from: 'undoSteps', to: 'redoSteps' })),
    editRedone: updateSession((session) => restoreStep(session, { from: 'redoSteps', to: 'undoSteps' })),
    segmentsCopied: (state, { payload: segments }) => { state.clipboardSegments = segments }
  },
  extraReducers: (builder) => builder.addCase(projectRemoved, (state, { payload: { projectId } }) => {
    if (state.session?.source.projectId === projectId) state.session = null
    if (state.clipboardSegments?.some(({ audio }) => audio.filePath.includes(projectId))) state.clipboardSegments = null
  })
})

export const { sessionOpened, sessionClosed, sessionUpdated, editApplied, editUndone, editRedone, segmentsCopied } = slice.actions
export const editorReducer = slice.reducer

export const selectEditSession = (state) => state.editor.session

export const selectClipboardSegments = (state) => state.editor.clipboardSegments

// The files that the clipboard, the session or one of its undo steps refers to.
export function selectEditorFilePaths ({ editor: { session, clipboardSegments } }) {
  const snapshots = session ? [session, ...session.undoSteps, ...session.redoSteps] : []
  const segments = [...clipboardSegments ?? [], ...snapshots.flatMap(({ editDocument }) => editDocument.segments)]
  return [...new Set(segments.map(({ audio }) => audio.filePath))]
}

export const selectIsPreviewPlaying = ({ playback }) => playback.status === 'playing' && playback.source?.owner === 'editor'
