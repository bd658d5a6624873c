// Turns a command into one atomic write, and only then into store state, undo
// history and queued ops. The library calls these functions one at a time.

import { AppError } from '#src/errors.js'
import { revertChanges } from '#src/project/commands/revert.js'
import { recordReplacedAudio } from '#src/project/deletedAudio.js'
import { applyChanges, getEntity } from '#src/project/projectState.js'
import { createSummary } from '#src/project/summary.js'
import { editCommitted, editReverted, selectHistory } from '#src/store/history.js'
import { projectChanged, selectProjectState } from '#src/store/projects.js'
import { toDatabaseRecords } from './projectRecords.js'
import { getSummaryKey } from './recordKeys.js'

const isContentChange = ({ entityType, nextValue }) => entityType !== 'project' || 'name' in nextValue

export function createCommits ({ store, database, opQueue, clock, generateId, notifyListeners }) {
  let editOpCount = 0

  /** A caller removes the new audio of a failed commit, so a subscriber's error must not reject a stored one. */
  function publishStoredChange (action) {
    try {
      store.dispatch(action)
    } catch (error) {
      console.error('store subscriber failed', error)
    }
  }

  function getProjectState (projectId) {
    const projectState = selectProjectState(store.getState(), projectId)
    if (!projectState) throw new AppError('project.notFound', `project ${projectId} does not exist`)
    return projectState
  }

  async function writeRecords (records) {
    try {
      await database.setRecords(records)
    } catch (error) {
      throw new AppError('project.writeFailed', `database write failed: ${error.message}`)
    }
  }

  /** Stores `projectState` with its summary. `records` must hold whatever changed in it. */
  async function storeProject ({ projectState, records }) {
    const summary = createSummary(projectState)
    await writeRecords({ ...records, [getSummaryKey(summary.id)]: summary })
    publishStoredChange(projectChanged({ projectState, summary }))
  }

  function createEditOp (projectId, changes) {
    const [{ entityType, previousValue, nextValue }] = changes
    const operation = previousValue === null ? 'create' : nextValue.deletedAt ? 'delete' : 'update'
    return {
      id: generateId(),
      projectId,
      clipId: changes.find((change) => change.entityType === 'clip')?.entityId ?? null,
      type: `${entityType}.${operation}`,
      payload: { changes },
      seq: ++editOpCount
    }
  }

  async function commit ({ projectId, command, parameters, records, isUndoable = true, isSynchronized = true }) {
    const previousState = getProjectState(projectId)
    const context = { now: clock.now(), generateId, purchases: store.getState().purchases.byProductId }
    const changes = await command(previousState, { ...parameters, ...context })
    const storedChanges = [...changes, ...recordReplacedAudio(previousState, { changes, ...context })]
    const changedState = applyChanges(previousState, storedChanges)
    const nextState = changes.some(isContentChange) ? { ...changedState, project: { ...changedState.project, updatedAt: context.now } } : changedState
    const extraRecords = typeof records === 'function' ? records({ changes, nextState }) : records

    if (changes.length === 0) {
      if (extraRecords) await writeRecords(extraRecords)
      return changes
    }

    const entityRecords = toDatabaseRecords(projectId, storedChanges.map(({ entityType, entityId }) =>
      ({ entityType, entity: getEntity(nextState, entityType, entityId) })))
    const queuedOp = isSynchronized ? await opQueue.prepareCommit({ projectId, changes, previousState, nextState }) : null
    await storeProject({ projectState: nextState, records: { ...extraRecords, ...queuedOp?.records, ...entityRecords } })

    queuedOp?.onCommitted?.()
    if (isUndoable) publishStoredChange(editCommitted(createEditOp(projectId, changes)))
    notifyListeners({ projectId, changes, isSynchronized, isProjectDeleted: false })
    return changes
  }

  /** Reverts the top step of `sourceStack`, and records the reversal on `targetStack`. */
  async function revertStep ({ projectId, sourceStack, targetStack }) {
    const editOp = selectHistory(store.getState(), projectId)[sourceStack].at(-1)
    if (!editOp) return
    const changes = await commit({ projectId, command: revertChanges, parameters: editOp.payload, isUndoable: false })
    store.dispatch(editReverted({ projectId, sourceStack, targetStack, inverseOp: changes.length > 0 ? createEditOp(projectId, changes) : null }))
  }

  return { getProjectState, storeProject, commit, revertStep }
}
