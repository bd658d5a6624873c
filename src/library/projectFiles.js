// Decides the fate of the files in a project's directory. A file is deleted only
// when an expired record names it and nothing else needs it. A file that no
// record names is never deleted: it is reported for recovery.

import { listExpiringRecords } from '#src/project/deletedAudio.js'
import { createStateEditor, listEntities, listTombstones } from '#src/project/projectState.js'
import { selectHistory } from '#src/store/history.js'
import { getRecordKey } from './recordKeys.js'

const getFilePaths = (records) => records.map(({ entity }) => entity.filePath)

export function createProjectFiles ({ store, database, audioFiles, opQueue, clock }) {
  const retainers = new Set()

  function retainFiles (getRetainedFilePaths) {
    retainers.add(getRetainedFilePaths)
    return () => retainers.delete(getRetainedFilePaths)
  }

  const listRetainedFilePaths = () => [...retainers].flatMap((getRetainedFilePaths) => [...getRetainedFilePaths()])

  /** Describes the playable audio that no record names. */
  async function listOrphanedAudio (projectState) {
    const knownFilePaths = new Set([...getFilePaths([...listEntities(projectState), ...listTombstones(projectState)]), ...listRetainedFilePaths()])
    const orphanedFiles = (await audioFiles.listProjectAudio(projectState.project.id)).filter(({ filePath }) => !knownFilePaths.has(filePath))
    const results = await Promise.allSettled(orphanedFiles.map(({ filePath }) => audioFiles.describeAudio(filePath)))
    return results.map((result) => result.value).filter((audio) => audio?.frameCount > 0)
  }

  function listRemovableRecords (projectState) {
    const { undoOps, redoOps } = selectHistory(store.getState(), projectState.project.id)
    const historyChanges = [...undoOps, ...redoOps].flatMap((editOp) => editOp.payload.changes)
    const neededEntityIds = new Set(historyChanges.map((change) => change.entityId))
    const neededFilePaths = new Set([
      ...historyChanges.map((change) => change.previousValue?.filePath),
      store.getState().clipboard.clip?.filePath,
      ...listRetainedFilePaths()
    ].filter(Boolean))
    return listExpiringRecords(projectState).filter(({ entity, expiresAt }) =>
      expiresAt <= clock.now() && !neededEntityIds.has(entity.id) && !neededFilePaths.has(entity.filePath))
  }

  /**
   * Removes the expired records and their audio, and returns the remaining state.
   * Files go first, so a kill leaves records that the next run removes, not orphans.
   */
  async function removeExpiredRecords (projectState) {
    const projectId = projectState.project.id
    const records = listRemovableRecords(projectState)
    if (records.length === 0 || await opQueue.hasPendingOps(projectId)) return projectState

    const editor = createStateEditor(projectState)
    for (const { entityType, entity } of records) editor.removeEntity(entityType, entity.id)
    const nextState = editor.getState()

    const remainingFilePaths = new Set(getFilePaths([...listEntities(nextState), ...listTombstones(nextState)]))
    for (const filePath of new Set(getFilePaths(records))) {
      if (filePath && !remainingFilePaths.has(filePath)) await audioFiles.removeAudio(filePath)
    }
    await database.removeRecords(records.map(({ entityType, entity }) => getRecordKey({ projectId, entityType, entityId: entity.id })))
    return nextState
  }

  return { retainFiles, listOrphanedAudio, removeExpiredRecords }
}
