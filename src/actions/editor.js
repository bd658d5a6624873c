// Opens, saves and closes an edit session. Save writes new files and then
// switches to them in one commit, so a failure leaves the earlier version intact.

import { throwIfAborted } from '#src/audio/abort.js'
import { pickAudio } from '#src/audio/audioDescriptor.js'
import { getMissingByteCount } from '#src/audio/freeSpace.js'
import { sliceTimeline } from '#src/audio/timeline.js'
import { getWavByteCount } from '#src/audio/wav.js'
import { listParts } from '#src/editor/editDocument.js'
import { createSessionTimeline, isSessionEdited } from '#src/editor/editSession.js'
import { isClipAtVersion, saveEditedParts } from '#src/editor/saveEditedParts.js'
import { AppError } from '#src/errors.js'
import { getErrorNotice } from '#src/i18n/errorMessages.js'
import { renderTimeline } from '#src/player/renderTimeline.js'
import { updateClip } from '#src/project/commands/clips.js'
import { decorateName } from '#src/project/names.js'
import { selectEditorFilePaths, sessionClosed, sessionOpened, sessionUpdated } from '#src/store/editor.js'
import { showNotice } from '#src/store/notices.js'

import { getEditedClip, getSession, pausePreview } from './editorPreview.js'
import { applyTool } from './editorTools.js'

const librariesRetainingFiles = new WeakSet()

function openSession ({ store, library }, parameters) {
  if (!librariesRetainingFiles.has(library)) library.retainFiles(() => selectEditorFilePaths(store.getState()))
  librariesRetainingFiles.add(library)
  store.dispatch(sessionOpened(parameters))
}

const getSavedVersion = ({ audio, savedDocument }) => ({ filePath: audio.filePath, markerFrames: savedDocument.markerFrames })

const isSessionCurrent = (session, clip) => isClipAtVersion(clip, getSavedVersion(session)) && session.name === clip.name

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
  const missingByteCount = await getMissingByteCount(platform, getWavByteCount(timeline))
  if (missingByteCount > 0) {
    throw new AppError('editor.storageFull', `Save needs ${missingByteCount} more bytes than are free`, { megabyteCount: Math.ceil(missingByteCount / 1e6) })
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
  const { session, filePaths } = options
  const { source: { projectId, clipId }, name, editDocument, savedDocument } = session
  const savedVersion = getSavedVersion(session)

  const hasSameAudio = editDocument.segments === savedDocument.segments && editDocument.splitFrames.length === 0
  if (hasSameAudio && isClipAtVersion(getEditedClip(services), savedVersion)) {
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
  const parameters = { clipId, parts, savedVersion, startShiftFrameCount: editDocument.startShiftFrameCount }
  await library.commitChanges({ projectId, command: saveEditedParts, parameters })

  const clip = getEditedClip(services)
  if (clip?.filePath !== parts[0].audio.filePath) {
    store.dispatch(showNotice({ messageKey: clip ? 'editor.notices.changedMeanwhile' : 'editor.notices.deletedMeanwhile', values: { name } }))
  }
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
    if (getErrorNotice(error).messageKey !== 'common.errors.unexpected') throw error
    throw new AppError('editor.saveFailed', `Saving the edited audio failed: ${error.message}`)
  }
  store.dispatch(sessionClosed())
}
