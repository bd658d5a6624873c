// Downloads the audio of a loaded project's clips that have no file yet. A file enters the
// project's directory only once it is verified and has its peaks.

import { getAudioByteCount } from '@riffatlas/functions/shared/syncProtocol.js'
import isEqual from 'fast-deep-equal'

import { AppError } from '#src/errors.js'
import { markAudioAvailable } from '#src/store/playback.js'
import { selectProjectState } from '#src/store/projects.js'
import { selectDownloadingClipIds, setDownloadingClipIds } from '#src/store/sync.js'

import { getMediaKey, getRemoteKey } from './mediaKeys.js'
import { createRetryingTask } from './retryingTask.js'
import { createTransferTask } from './transferTask.js'

// Recording stops at 200 MB, so a download must not be what takes the device below that.
const RESERVED_BYTE_COUNT = 250 * 1000 * 1000
const UNOBTAINABLE_CODES = ['sync.mediaMissing', 'sync.mediaDamaged']

export function createDownloads ({ mediaStore, audioFiles, platform, store, clock }, { projectId, queue, isActive, canRun, onChange, onRefused }) {
  const missingFilePaths = new Set()
  let downloadedFilePaths = new Set()

  const listClips = () => Object.values(selectProjectState(store.getState(), projectId)?.clips ?? {})
  const listMissingClips = () => missingFilePaths.size > 0 ? listClips().filter((clip) => missingFilePaths.has(clip.filePath)) : []
  // Such a clip is shown as having no audio, not as downloading.
  const isUnobtainable = (clip) => UNOBTAINABLE_CODES.includes(transferTask.getRefusal(getRemoteKey(clip.filePath))?.code)

  function publishMissingClips () {
    const clipIds = listMissingClips().filter((clip) => !isUnobtainable(clip)).map((clip) => clip.id)
    if (isActive() && !isEqual(clipIds, Object.keys(selectDownloadingClipIds(store.getState(), projectId)))) {
      store.dispatch(setDownloadingClipIds({ projectId, clipIds }))
    }
    onChange()
  }

  async function fetchAudio ({ clip, remoteKey, temporaryPath, options }) {
    const { remoteId, userId } = queue.link
    await mediaStore.download(getMediaKey({ remoteId, remoteKey }), temporaryPath, { ...options, userId })
    if (await audioFiles.checkAudio({ ...clip, filePath: temporaryPath }) !== 'ok') {
      throw new AppError('sync.mediaDamaged', `Key ${remoteKey} is not a WAV file of ${clip.frameCount} frames`)
    }
    const audio = await audioFiles.describeAudio(temporaryPath)
    // Without a record that names it, the file would be taken for an orphan.
    if (!listMissingClips().some(({ filePath }) => filePath === clip.filePath)) return
    await audioFiles.moveIntoProject({ audio, projectId, filePath: clip.filePath })
    missingFilePaths.delete(clip.filePath)
    downloadedFilePaths.add(clip.filePath)
    store.dispatch(markAudioAvailable({ filePaths: [clip.filePath] }))
  }

  async function downloadItem ({ clip, remoteKey }, options) {
    if (await platform.device.getFreeByteCount() - getAudioByteCount(clip) < RESERVED_BYTE_COUNT) {
      throw new AppError('sync.deviceFull', `No room for ${getAudioByteCount(clip)} bytes of key ${remoteKey}`)
    }
    const temporaryPath = await audioFiles.createTemporaryPath()
    try {
      await fetchAudio({ clip, remoteKey, temporaryPath, options })
    } finally {
      publishMissingClips()
      await audioFiles.removeAudio(temporaryPath)
    }
  }

  const transferTask = createTransferTask({
    clock,
    canRun,
    listItems: () => listMissingClips().map((clip) => ({ clip, remoteKey: getRemoteKey(clip.filePath), name: clip.name })),
    transferItem: downloadItem,
    onChange,
    onRefused () {
      publishMissingClips()
      onRefused()
    }
  })

  // The clips are read before the directory, so a file that is added meanwhile is never thought missing.
  async function findMissingFiles () {
    const clips = listClips()
    if (clips.length === 0) return
    downloadedFilePaths = new Set()
    const files = await audioFiles.listProjectAudio(projectId)
    const presentFilePaths = new Set([...files.map((file) => file.filePath), ...downloadedFilePaths])
    for (const { filePath } of clips) {
      if (presentFilePaths.has(filePath)) missingFilePaths.delete(filePath)
      else missingFilePaths.add(filePath)
    }
    transferTask.request()
  }

  // Runs offline too, so that the map always knows which clips cannot play yet.
  const scanTask = createRetryingTask({ clock, canRun: isActive, run: findMissingFiles, onSettled: publishMissingClips })

  return { scanTask, transferTask, getMissingCount: () => listMissingClips().length }
}
