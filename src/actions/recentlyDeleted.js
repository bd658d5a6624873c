// Playing and restoring deleted and replaced audio, and removing it for good.

import { createClipTimeline } from '#src/audio/projectTimelines.js'
import { expireRecords, restoreRecord } from '#src/project/deletedAudio.js'
import { decorateName } from '#src/project/names.js'
import { historyCleared } from '#src/store/history.js'
import { playTimeline } from './playback.js'

/** Loads every project that holds deleted records. */
export async function loadRecentlyDeleted ({ library }) {
  for (const { id, nextExpiryAt } of await library.loadSummaries()) {
    if (nextExpiryAt !== null) await library.loadProject(id)
  }
}

export function playDeletedAudio (services, { entity }) {
  const timeline = createClipTimeline({ clip: { gainDb: 0, effects: null, ...entity } })
  return playTimeline(services, { owner: 'recentlyDeleted', timeline })
}

/** Resolves with the id of the restored clip. A repeated call restores nothing more. */
export async function restoreDeletedAudio ({ library, i18n }, { entity }) {
  const { projectId, filePath } = entity
  const name = decorateName(entity.name, (name) => i18n.t('project.earlierVersionName', { name }))
  await library.commitChanges({ projectId, command: restoreRecord, parameters: { entity, name } })
  const { clips } = await library.loadProject(projectId)
  return Object.values(clips).find((clip) => clip.filePath === filePath)?.id
}

/** Removes the audio whose time is up. It waits while a take is open, so that it never competes with recording. */
export async function removeExpiredAudio ({ library, store, clock }) {
  for (const { id, nextExpiryAt } of await library.loadSummaries()) {
    if (nextExpiryAt !== null && nextExpiryAt <= clock.now() && !store.getState().recorder.take) await library.removeExpiredRecords(id)
  }
}

/** Removes the audio of `entities` now. Their projects' undo history may name it, so that is cleared. */
export async function removeDeletedAudio (services, { entities }) {
  // The player retains the file that it plays.
  services.player.stop()
  for (const projectId of new Set(entities.map((entity) => entity.projectId))) {
    const parameters = { filePaths: entities.map((entity) => entity.filePath) }
    await services.library.commitChanges({ projectId, command: expireRecords, parameters, isUndoable: false, isSynchronized: false })
    services.store.dispatch(historyCleared({ projectId }))
  }
  await removeExpiredAudio(services)
}
