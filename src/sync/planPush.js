// Decides which pending ops can be sent now. An op waits for the upload of its audio, and holds
// back only the ops that depend on it, so one slow or refused upload does not block the queue.

import { getEntityKey, isLive, listFieldGroups, listReferencedClipIds, pickFields } from '@riffatlas/functions/shared/syncProtocol.js'

const [{ fields: AUDIO_FIELDS }] = listFieldGroups('clip', ['remoteKey'])

/** Maps each clip's id to its last pending op that sets its audio or deletes it. */
export function indexLastAudioOps (ops) {
  const audioOps = ops.filter(({ entityType, fields }) => entityType === 'clip' && (fields.remoteKey || !isLive(fields)))
  return new Map(audioOps.map((op) => [op.entityId, op]))
}

/**
 * Returns `{ readyOps, discardedOps }`. When audio was refused and the user has since replaced it,
 * its op is sent with the newer audio; when the user has deleted the clip, the op is discarded.
 */
export function planPush ({ ops, isStored, isRefused }) {
  const lastAudioOps = indexLastAudioOps(ops)
  const heldKeys = new Set()
  const plan = { readyOps: [], discardedOps: [] }
  for (const pendingOp of ops) {
    let op = pendingOp
    if (op.fields.remoteKey && isRefused(op.fields.remoteKey)) {
      const lastFields = lastAudioOps.get(op.entityId).fields
      if (!isLive(lastFields)) {
        plan.discardedOps.push(op)
        continue
      }
      op = { ...op, fields: { ...op.fields, ...pickFields(lastFields, AUDIO_FIELDS) } }
    }
    const key = getEntityKey(op)
    const requiredKeys = [key, ...listReferencedClipIds(op.fields).map((entityId) => getEntityKey({ entityType: 'clip', entityId }))]
    const isHeld = (op.fields.remoteKey && !isStored(op.fields.remoteKey)) || requiredKeys.some((requiredKey) => heldKeys.has(requiredKey))
    if (isHeld) heldKeys.add(key)
    else plan.readyOps.push(op)
  }
  return plan
}
