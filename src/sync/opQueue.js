// The durable queue of each shared project. Ops are stored in the same atomic write as the commit
// that they describe, and stay until the server has answered for them. Timestamps strictly
// increase, so they are also the queue's order.

import { getEntityKey } from '@riffatlas/functions/shared/syncProtocol.js'

import { AppError } from '#src/errors.js'
import { listEntities } from '#src/project/projectState.js'

import { createOpContents } from './createOpContents.js'
import { createLink, getLinkKey, getOpKey, getTimestampKey, readSyncRecords } from './syncRecords.js'

const NO_PREPARATION = { records: {}, onCommitted () {} }

export function createOpQueue ({ database, clock, generateId }) {
  const queuePromises = new Map()

  /** Resolves with the project's one `{ link, ops, lastTimestamp }` object, which only this module changes. */
  function loadQueue (projectId) {
    if (!queuePromises.has(projectId)) {
      queuePromises.set(projectId, readSyncRecords(database, projectId).catch((error) => {
        queuePromises.delete(projectId)
        throw error
      }))
    }
    return queuePromises.get(projectId)
  }

  function prepareOps ({ projectId, queue, link, contents }) {
    const firstTimestamp = Math.max(clock.now(), queue.lastTimestamp + 1)
    const ops = contents.map((content, index) => ({
      id: generateId(),
      ...content,
      timestamp: firstTimestamp + index,
      baseSeq: link.baseSeqs[getEntityKey(content)] ?? link.seq
    }))
    const lastTimestamp = ops.at(-1).timestamp
    return {
      records: { ...Object.fromEntries(ops.map((op) => [getOpKey(projectId, op), op])), [getTimestampKey(projectId)]: lastTimestamp },
      onCommitted: () => Object.assign(queue, { ops: [...queue.ops, ...ops], lastTimestamp })
    }
  }

  function prepareSharing ({ queue, nextState }) {
    const { id: projectId, remoteId, ownerUserId } = nextState.project
    const members = [{ userId: ownerUserId, displayName: '', role: 'owner', joinedAt: clock.now() }]
    const link = createLink({ remoteId, userId: ownerUserId, role: 'owner', clientId: generateId(), isCreated: false, members })
    const changes = listEntities(nextState).map(({ entityType, entity }) => ({ entityType, entityId: entity.id, previousValue: null }))
    const { records, onCommitted } = prepareOps({ projectId, queue, link, contents: createOpContents({ changes, nextState }) })
    return { records: { ...records, [getLinkKey(projectId)]: link }, onCommitted: () => Object.assign(onCommitted(), { link }) }
  }

  function prepareDetachment ({ projectId, queue }) {
    const keys = [getLinkKey(projectId), ...queue.ops.map((op) => getOpKey(projectId, op))]
    return { records: Object.fromEntries(keys.map((key) => [key, null])), onCommitted: () => Object.assign(queue, { link: null, ops: [] }) }
  }

  /** A commit that sets `remoteId` queues the whole project, and one that clears it discards the queue. */
  async function prepareCommit ({ previousState, nextState, changes }) {
    const { id: projectId, remoteId } = nextState.project
    const wasShared = previousState.project.remoteId !== null
    if (!wasShared && remoteId === null) return NO_PREPARATION
    const queue = await loadQueue(projectId)
    if (!wasShared) return prepareSharing({ queue, nextState })
    if (remoteId === null) return prepareDetachment({ projectId, queue })

    const contents = createOpContents({ changes, nextState })
    if (queue.link === null || contents.length === 0) return NO_PREPARATION
    if (queue.link.role !== 'owner' && contents.some(({ entityType }) => entityType === 'project')) {
      throw new AppError('sync.ownerOnly', `Only the owner can rename project ${projectId}`)
    }
    return prepareOps({ projectId, queue, link: queue.link, contents })
  }

  function prepareLinkUpdate ({ projectId, queue, fields }) {
    return {
      records: { [getLinkKey(projectId)]: { ...queue.link, ...fields } },
      onCommitted () { queue.link = { ...queue.link, ...fields } }
    }
  }

  async function updateLink (projectId, fields) {
    const { records, onCommitted } = prepareLinkUpdate({ projectId, queue: await loadQueue(projectId), fields })
    await database.setRecords(records)
    onCommitted()
  }

  async function removeOps (projectId, ops) {
    const queue = await loadQueue(projectId)
    const opIds = new Set(ops.map((op) => op.id))
    await database.removeRecords(ops.map((op) => getOpKey(projectId, op)))
    queue.ops = queue.ops.filter((op) => !opIds.has(op.id))
  }

  return {
    prepareCommit,
    loadQueue,
    prepareLinkUpdate,
    updateLink,
    removeOps,
    hasPendingOps: async (projectId) => (await loadQueue(projectId)).ops.length > 0
  }
}
