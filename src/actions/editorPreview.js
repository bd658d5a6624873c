// The Editor's playhead, selection and preview. While the preview plays, the
// player owns the position; otherwise it is the session's `cursorFrame`.

import { msToFrames } from '#src/audio/constants.js'
import { clampFrame, clampSelection, createPreviewTimeline, findAdjacentStop, getPreviewRange } from '#src/editor/editSession.js'
import { selectEditSession, selectIsPreviewPlaying, sessionUpdated } from '#src/store/editor.js'
import { selectProjectState } from '#src/store/projects.js'

import { playTimeline, stopPlayback, updateTimeline } from './playback.js'

// Going back during playback skips a stop that was passed this recently.
const RECENT_STOP_FRAME_COUNT = msToFrames(500)

export const getSession = ({ store }) => selectEditSession(store.getState())

// The stored clip that the session edits. Undefined for a take, and for a clip that has been deleted.
export function getEditedClip (services) {
  const { projectId, clipId } = getSession(services)?.source ?? {}
  return selectProjectState(services.store.getState(), projectId)?.clips[clipId]
}

const isPlaying = ({ store }) => selectIsPreviewPlaying(store.getState())

// Stores the sounding position as the cursor, so that a tool acts where the playhead is drawn.
export function captureCursor (services) {
  const session = getSession(services)
  if (!isPlaying(services)) return session
  const cursorFrame = clampFrame(session, session.previewRange.startFrame + services.player.getPositionFrame())
  services.store.dispatch(sessionUpdated({ cursorFrame }))
  return getSession(services)
}

export async function playPreview (services) {
  const session = getSession(services)
  const { range, fromFrame } = getPreviewRange(session)
  services.store.dispatch(sessionUpdated({ previewRange: range, cursorFrame: fromFrame }))
  await playTimeline(services, {
    timeline: createPreviewTimeline({ session, range, clip: getEditedClip(services) }),
    owner: 'editor',
    startFrame: fromFrame - range.startFrame,
    isLooping: session.isLooping
  })
}

export async function pausePreview (services) {
  captureCursor(services)
  await stopPlayback(services)
}

// Makes a sounding preview follow the session: without a gap if it covers the same range.
export async function refreshPreview (services) {
  if (!isPlaying(services)) return
  const session = getSession(services)
  const { range } = getPreviewRange(session)
  if (range.startFrame !== session.previewRange.startFrame || range.endFrame !== session.previewRange.endFrame) return playPreview(services)
  await updateTimeline(services, { timeline: createPreviewTimeline({ session, range, clip: getEditedClip(services) }), isLooping: session.isLooping })
}

async function updateSession (services, fields) {
  captureCursor(services)
  services.store.dispatch(sessionUpdated(fields))
  await refreshPreview(services)
}

export const setPreviewLoop = (services, { isLooping }) => updateSession(services, { isLooping })

// `gainDb` is heard and drawn on the selection until it is applied; null ends the adjustment.
export const setPendingGain = (services, { gainDb }) => updateSession(services, { pendingGainDb: gainDb })

export function setSnapping ({ store }, { isSnapEnabled }) {
  store.dispatch(sessionUpdated({ isSnapEnabled }))
}

export async function selectRange (services, range) {
  const session = captureCursor(services)
  const selection = clampSelection(session, range)
  const keepsCursor = isPlaying(services) && session.cursorFrame >= selection.startFrame && session.cursorFrame < selection.endFrame
  services.store.dispatch(sessionUpdated({ selection, cursorFrame: keepsCursor ? session.cursorFrame : selection.startFrame }))
  await refreshPreview(services)
  return selection
}

// `edge` is 'startFrame' or 'endFrame'. Resolves with the frame at which the edge ends up.
export async function moveSelectionEdge (services, { edge, frame }) {
  const selection = await selectRange(services, { ...getSession(services).selection, [edge]: frame, movedEdge: edge })
  return selection[edge]
}

export function nudgeSelectionEdge (services, { edge, frameCount }) {
  return moveSelectionEdge(services, { edge, frame: getSession(services).selection[edge] + frameCount })
}

export async function moveCursor (services, { frame }) {
  const cursorFrame = clampFrame(getSession(services), frame)
  services.store.dispatch(sessionUpdated({ cursorFrame }))
  if (isPlaying(services)) await playPreview(services)
  return cursorFrame
}

export const nudgeCursor = (services, { frameCount }) => moveCursor(services, { frame: captureCursor(services).cursorFrame + frameCount })

export function jumpToAdjacentStop (services, { direction }) {
  const session = captureCursor(services)
  const fromFrame = session.cursorFrame - (direction < 0 && isPlaying(services) ? RECENT_STOP_FRAME_COUNT : 0)
  return moveCursor(services, { frame: findAdjacentStop(session, { fromFrame, direction }) })
}
