// Imports one picked file as a clip. Its audio enters the project's directory only when it is complete.

import { throwIfAborted } from '#src/audio/abort.js'
import { requireFreeSpace } from '#src/audio/freeSpace.js'
import { AppError } from '#src/errors.js'
import { addClip } from '#src/project/commands/clips.js'
import { getClipName } from './clipName.js'
import { decodeFile } from './decodeFile.js'
import { createEmptyError } from './importErrors.js'

// Android's copy fails for an empty file, whose size a provider need not report.
const EMPTY_COPY_PATTERN = /No data was copied/

async function copyPickedFile (platform, pickedFile) {
  if (pickedFile.byteCount === 0) throw createEmptyError('The file has 0 bytes')
  // iOS has made its copy by now.
  if (platform.os === 'android') await requireFreeSpace(platform, pickedFile.byteCount ?? 0)
  try {
    return await platform.picker.copyFile(pickedFile)
  } catch (error) {
    if (EMPTY_COPY_PATTERN.test(error.message)) throw createEmptyError(error.message)
    throw error.message.includes('ENOSPC') ? error : new AppError('transfer.unreadable', error.message)
  }
}

async function storeClip ({ audioFiles, library, generateId }, { projectId, name, audio, format, signal }) {
  const clipId = generateId()
  const filePath = audioFiles.createProjectFilePath(projectId)
  try {
    throwIfAborted(signal)
    await library.loadProject(projectId)
    const projectAudio = await audioFiles.moveIntoProject({ audio, projectId, filePath })
    await library.commitChanges({ projectId, command: addClip, parameters: { clipId, name, audio: projectAudio, fields: { format } } })
    return clipId
  } catch (error) {
    await Promise.allSettled([audio.filePath, filePath].map(audioFiles.removeAudio))
    throw error
  }
}

/** Resolves with the new clip's id. */
export async function importFile (services, { projectId, pickedFile, onProgress, signal }) {
  const { platform, i18n } = services
  try {
    const path = await copyPickedFile(platform, pickedFile)
    const { audio, format } = await decodeFile(services, { path, onProgress, signal })
    const name = getClipName({ fileName: pickedFile.name, fallbackName: i18n.t('transfer.import.defaultClipName') })
    return await storeClip(services, { projectId, name, audio, format, signal })
  } finally {
    // A copy that cannot be removed now is removed by the next import or launch.
    await platform.picker.removeCopies().catch(() => {})
  }
}
