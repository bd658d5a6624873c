// Keeps clips that will never reach a shared project. A copy's file has the same name as its
// original, so repeating an interrupted call makes no second copy.

import { ensureInbox } from '#src/library/ensureInbox.js'
import { pickFields } from '@riffatlas/functions/shared/syncProtocol.js'
import { addClip } from '#src/project/commands/clips.js'
import { toValidName } from '#src/project/names.js'
import { getEntity } from '#src/project/projectState.js'

import { getFilePath, getRemoteKey } from './mediaKeys.js'

const COPIED_FIELDS = ['format', 'tempo', 'markerFrames', 'color', 'gainDb', 'effects', 'lyricsText', 'isFavorite', 'repeatCount']

async function copyClip (services, clip) {
  const { library, audioFiles, i18n } = services
  const projectId = await ensureInbox(services)
  const filePath = getFilePath({ projectId, remoteKey: getRemoteKey(clip.filePath) })
  const inbox = await library.loadProject(projectId)
  if (Object.values(inbox.clips).some((inboxClip) => inboxClip.filePath === filePath)) return

  const audio = await audioFiles.copyIntoProject({ audio: clip, projectId, filePath })
  const name = toValidName(`${i18n.t('project.recovered')}: ${clip.name}`)
  await library.commitChanges({ projectId, command: addClip, parameters: { name, audio, fields: pickFields(clip, COPIED_FIELDS) }, isUndoable: false })
}

/** Resolves with the number of clips that are now in the Inbox. A clip without audio on this device is skipped. */
export async function copyClipsToInbox (services, { projectId, clipIds }) {
  let clipCount = 0
  for (const clipId of new Set(clipIds)) {
    const clip = getEntity(await services.library.loadProject(projectId), 'clip', clipId)
    if (clip && await services.audioFiles.checkAudio(clip) === 'ok') {
      await copyClip(services, clip)
      clipCount += 1
    }
  }
  return clipCount
}
