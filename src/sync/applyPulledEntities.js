// The command that applies a pull. A field with a pending op keeps its local value, and a pending
// edge or group keeps its clips. An entity left different from the server's is "stale": its entry
// in `baseSeqs` makes a later pull fetch it again, and marks new ops on it as concurrent.

import { findStructureRepairs } from '@riffatlas/functions/shared/structureRules.js'
import { getEntityKey, isLive, isSingletonType } from '@riffatlas/functions/shared/syncProtocol.js'
import isEqual from 'fast-deep-equal'

import { defineCommand } from '#src/project/defineCommand.js'
import { listEntities } from '#src/project/projectState.js'

import { toSynchronizedValue } from './createOpContents.js'
import { getFilePath } from './mediaKeys.js'

function indexPendingFields (ops) {
  const fieldsByKey = new Map()
  for (const op of ops) {
    const key = getEntityKey(op)
    fieldsByKey.set(key, new Set([...fieldsByKey.get(key) ?? [], ...Object.keys(op.fields)]))
  }
  return fieldsByKey
}

/** Returns whether a pending field hides a different pulled value. */
function applyEntity (draft, { entityType, entityId, value: pulledValue, pendingFields }) {
  const { projectId } = draft
  const entity = draft.find(entityType, entityId)
  // A clip that was deleted or moved away before this device had it must not enter its Recently Deleted.
  if (entity === undefined && !isLive(pulledValue)) return false
  // Recently Deleted counts from when this device learned of a deletion.
  const value = isLive(pulledValue) ? pulledValue : { ...pulledValue, deletedAt: entity.deletedAt ?? draft.now }
  const isPending = ([field]) => entity !== undefined && pendingFields?.has(field)
  const fields = Object.fromEntries(Object.entries(value).filter((entry) => !isPending(entry)))
  if (fields.remoteKey) fields.filePath = getFilePath({ projectId, remoteKey: fields.remoteKey })
  draft.put(entityType, { ...(entity ?? { id: entityId, projectId }), ...fields })

  const pendingEntries = Object.entries(value).filter(isPending)
  return pendingEntries.some(([field, fieldValue]) => !isEqual(fieldValue, toSynchronizedValue(entityType, entity)[field]))
}

const listKeyedEntities = (projectState) => listEntities(projectState).map(({ entityType, entity }) =>
  ({ entityType, value: entity, key: getEntityKey({ entityType, entityId: entity.id }) }))

// A creation that the server refused leaves an entity that only this device has.
function removeRefusedEntities (draft, isRefused) {
  for (const { entityType, value, key } of listKeyedEntities(draft.state)) {
    if (!isSingletonType(entityType) && isRefused(key)) draft.remove(entityType, value.id)
  }
}

function repairStructure (draft, pendingFieldsByKey) {
  const { state, now } = draft
  const entities = listKeyedEntities(state).sort((left, right) => pendingFieldsByKey.has(right.key) - pendingFieldsByKey.has(left.key))
  const repairs = findStructureRepairs({ entities, isClipLive: (clipId) => clipId in state.clips, now })
  for (const { entity, fields } of repairs) draft.update(entity.entityType, entity.value.id, fields)
  return repairs.map(({ entity }) => entity.key)
}

/** `entities` is everything written after `since`. Returns `{ changes, baseSeqs }`. */
export function applyPulledEntities (projectState, { entities, since, link, pendingOps, now }) {
  const pendingFieldsByKey = indexPendingFields(pendingOps)
  const pulledKeys = new Set(entities.map(getEntityKey))
  const baseSeqs = Object.fromEntries(Object.entries(link.baseSeqs).filter(([key, baseSeq]) =>
    !pulledKeys.has(key) && (baseSeq < since || pendingFieldsByKey.has(key))))
  const markStale = (key, baseSeq) => { baseSeqs[key] = Math.min(link.baseSeqs[key] ?? baseSeq, baseSeq) }

  const applyPull = defineCommand((draft) => {
    for (const entity of entities) {
      const key = getEntityKey(entity)
      if (applyEntity(draft, { ...entity, pendingFields: pendingFieldsByKey.get(key) })) markStale(key, link.seq)
    }
    if (since === 0) removeRefusedEntities(draft, (key) => key in link.baseSeqs && !pulledKeys.has(key) && !pendingFieldsByKey.has(key))
    for (const key of repairStructure(draft, pendingFieldsByKey)) {
      markStale(key, pulledKeys.has(key) || pendingFieldsByKey.has(key) ? since : 0)
    }
    draft.update('project', draft.projectId, { syncState: pendingOps.length > 0 ? 'syncing' : 'synced' })
  })
  return { changes: applyPull(projectState, { now }), baseSeqs }
}
