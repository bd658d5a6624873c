// Sends the ops that are ready, in batches. An op leaves the queue only after its answer has been
// acted on, so a kill at any point repeats a call that the server treats as already done.

import { MAX_OP_COUNT } from '@riffatlas/functions/shared/syncLimits.js'
import { getEntityKey } from '@riffatlas/functions/shared/syncProtocol.js'

import { showNotice } from '#src/store/notices.js'

import { copyClipsToInbox } from './copyClipsToInbox.js'
import { indexLastAudioOps, planPush } from './planPush.js'

const PUSH_TIMEOUT_MS = 30_000

// A cursor of 0 makes the next pull restore the server's value, or remove an entity that it lacks.
function markRejected (opQueue, { projectId, queue, ops }) {
  return opQueue.updateLink(projectId, { baseSeqs: { ...queue.link.baseSeqs, ...Object.fromEntries(ops.map((op) => [getEntityKey(op), 0])) } })
}

// A clip whose audio no later op will deliver or delete is kept in the Inbox.
async function handleRefusedOps (services, { projectId, queue, refusedOps }) {
  const lastAudioOps = indexLastAudioOps(queue.ops)
  const clipIds = refusedOps
    .filter((op) => op.entityType === 'clip' && op.timestamp >= (lastAudioOps.get(op.entityId)?.timestamp ?? 0))
    .filter((op) => !op.fields.deletedAt)
    .map((op) => op.entityId)
  const count = await copyClipsToInbox(services, { projectId, clipIds })
  await markRejected(services.opQueue, { projectId, queue, ops: refusedOps })
  return count
}

export async function pushChanges (services, { projectId, queue, uploads, onAnswered }) {
  const { backend, opQueue, store, i18n } = services
  const { remoteId, clientId, userId } = queue.link
  for (;;) {
    const { readyOps, discardedOps } = planPush({ ops: queue.ops, isStored: uploads.isStored, isRefused: uploads.isRefused })
    if (discardedOps.length > 0) {
      await markRejected(opQueue, { projectId, queue, ops: discardedOps })
      await opQueue.removeOps(projectId, discardedOps)
      onAnswered()
    }
    const ops = readyOps.slice(0, MAX_OP_COUNT)
    if (ops.length === 0) return

    const input = { projectId: remoteId, clientId, recoveredLabel: i18n.t('project.recovered'), ops }
    const { refusals } = await backend.call('pushOps', input, { userId, timeoutMs: PUSH_TIMEOUT_MS })
    if (refusals.length > 0) {
      const refusedOps = ops.filter((op) => refusals.some(({ opId }) => opId === op.id))
      const count = await handleRefusedOps(services, { projectId, queue, refusedOps })
      const fullRefusal = refusals.find(({ code }) => code === 'sync.projectFull')
      if (count > 0) store.dispatch(showNotice({ messageKey: fullRefusal ? 'sync.clipsOverLimit' : 'sync.clipsRefused', values: { count, ...fullRefusal?.details } }))
      else if (refusals.some(({ code }) => code !== 'sync.unknownEntity')) store.dispatch(showNotice({ messageKey: 'sync.changeRefused' }))
    }
    await opQueue.removeOps(projectId, ops)
    onAnswered()
  }
}
