// Opens, saves and closes an edit session. Save writes new files and then
// switches to them in one commit, so a failure leaves the earlier version intact.

import { throwIfAborted } from '#src/audio/abort.js'
import { pickAudio } from '#src/audio/audioDescriptor.js'
import { sliceTimeline } from '#src/audio/timeline.js'
import { getWavByteCount } from '#src/audio/wav.js'
import { listParts } from '#src/editor/editDocument.js'
import { createSessionTimeline, isSessionEdited } from '#src/editor/editSession.js'
import { saveEditedParts } from '#src/editor/saveEditedParts.js'
import { AppError } from '#src/errors.js'
import { renderTimeline } from '#src/player/renderTimeline.js'
import { updateClip } from '#src/project/commands/clips.js'
import { decorateName } from '#src/project/names.js'
import { selectEditorFilePaths, sessionClosed, sessionOpened, sessionUpdated } from '#src/store/editor.js'
import { selectProjectState } from '#src/store/projects.js'

import { getSession, pausePreview } from './editorPreview.js'
import { applyTool } from './editorTools.js'

// Room for the peaks files and the database write.
const FREE_SPACE_MARGIN_BYTE_COUNT = 20e6

const librariesRetainingFiles = new WeakSet()

function openSession ({ store, library }, parameters) {
  if (!librariesRetainingFiles.has(library)) library.retainFiles(() => selectEditorFilePaths(store.getState()))
  librariesRetainingFiles.add(library)
  store.dispatch(sessionOpened(parameters))
}

const isSessionCurrent = ({ name, audio, savedDocument }, clip) => (
  name === clip?.name && audio.filePath === clip.filePath && savedDocument.markerFrames === clip.markerFrames
)

// Unsaved edits of the same clip are resumed: the user has only been to another page.
export async function openClipEditor (services, { projectId, clipId }) {
  const session = getSession(services)
  const clip = (await services.library.loadProject(projectId)).clips[clipId]
  const isSameClip = session?.source.projectId === projectId && session.source.clipId === clipId
  if (isSameClip && (isSessionEdited(session) || isSessionCurrent(session, clip))) return
  if (!clip) throw new AppError('editor.clipNotFound', `Clip ${clipId} does not exist in project ${projectId}`)

  services.sync.assertAudioAvailable({ projectId, clipIds: [clipId] })
  await services.audioFiles.assertAudioIsIntact(clip)
  const { name, tempo, markerFrames } = clip
  openSession(services, { source: { type: 'clip', projectId, clipId }, name, audio: pickAudio(clip), tempo, markerFrames })
}

export function openTakeEditor (services) {
  const take = services.recorder.getEditableTake()
  if (!take) throw new AppError('editor.takeNotFound', 'The recorder has no paused take')
  const { audio, tempo, markerFrames } = take
  openSession(services, { source: { type: 'take' }, name: services.store.getState().recorder.take.name, audio, tempo, markerFrames })
}

export async function closeEditor (services) {
  const pausing = pausePreview(services)
  services.store.dispatch(sessionClosed())
  await pausing
}

async function assertFreeSpace ({ platform }, timeline) {
  const byteCount = getWavByteCount(timeline) + FREE_SPACE_MARGIN_BYTE_COUNT
  const freeByteCount = await platform.device.getFreeByteCount()
  if (freeByteCount < byteCount) {
    throw new AppError('editor.storageFull', `Save needs ${byteCount} bytes, but ${freeByteCount} are free`, {
      megabyteCount: Math.ceil((byteCount - freeByteCount) / 1e6)
    })
  }
}

// Each new file's path is added to `filePaths` before anything else can fail.
async function renderParts (services, { session, filePaths, onProgress, signal }) {
  const timeline = createSessionTimeline(session)
  await assertFreeSpace(services, timeline)
  const parts = []
  for (const { range, tempo, markerFrames } of listParts(session.editDocument)) {
    const { audio } = await renderTimeline(services, {
      timeline: sliceTimeline(timeline, range),
      preventsClipping: false,
      onProgress: (progress) => onProgress?.((range.startFrame + progress * (range.endFrame - range.startFrame)) / timeline.frameCount),
      signal
    })
    filePaths.push(audio.filePath)
    parts.push({ audio, fields: { tempo, markerFrames } })
  }
  throwIfAborted(signal)
  return parts
}

async function saveTake (services, options) {
  const [{ audio, fields }] = await renderParts(services, options)
  await services.recorder.replaceTakeAudio({ audio, ...fields, trimmedStartFrameCount: options.session.editDocument.startShiftFrameCount })
}

async function saveClip (services, options) {
  const { store, library, audioFiles, i18n } = services
  const { session: { source: { projectId, clipId }, name, audio, editDocument, savedDocument }, filePaths } = options

  const hasSameAudio = editDocument.segments === savedDocument.segments && editDocument.splitFrames.length === 0 &&
    selectProjectState(store.getState(), projectId).clips[clipId]?.filePath === audio.filePath
  if (hasSameAudio) {
    await library.commitChanges({ projectId, command: updateClip, parameters: { clipId, fields: { markerFrames: editDocument.markerFrames } } })
    return
  }

  const parts = []
  for (const [index, part] of (await renderParts(services, options)).entries()) {
    const filePath = audioFiles.createProjectFilePath(projectId)
    filePaths.push(filePath)
    parts.push({
      name: index === 0 ? name : decorateName(name, (text) => i18n.t('editor.partName', { name: text, number: index + 1 })),
      audio: await audioFiles.moveIntoProject({ audio: part.audio, projectId, filePath }),
      fields: part.fields
    })
  }
  await library.commitChanges({ projectId, command: saveEditedParts, parameters: { clipId, parts, startShiftFrameCount: editDocument.startShiftFrameCount } })
}

// Closes the session on success, and keeps it on failure so that Save can be tried again.
export async function saveEdits (services, { onProgress, signal } = {}) {
  const { store, audioFiles } = services
  if (getSession(services).pendingGainDb) await applyTool(services, { toolId: 'gain' })
  const session = getSession(services)
  if (session.isSaving) throw new AppError('editor.saveInProgress', 'The session is already being saved')
  if (!isSessionEdited(session)) return closeEditor(services)

  store.dispatch(sessionUpdated({ isSaving: true }))
  const filePaths = []
  try {
    await pausePreview(services)
    await (session.source.type === 'take' ? saveTake : saveClip)(services, { session, filePaths, onProgress, signal })
  } catch (error) {
    await Promise.allSettled(filePaths.map(audioFiles.removeAudio))
    store.dispatch(sessionUpdated({ isSaving: false }))
    throwIfAborted(signal)
    if (error instanceof AppError) throw error
    throw new AppError('editor.saveFailed', `Saving the edited audio failed: ${error.message}`)
  }
  store.dispatch(sessionClosed())
}
