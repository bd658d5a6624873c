// The only place where conflicts are resolved. It is pure, and idempotent: an op that has an
// outcome already is answered with that outcome. A refused op changes nothing and does not stop
// the ops after it.

import { findStructureRepairs } from '../../../shared/structureRules.js'
import { MAX_ENTITY_COUNTS } from '../../../shared/syncLimits.js'
import { getAudioByteCount, getEntityKey, isLive, listReferencedClipIds } from '../../../shared/syncProtocol.js'
import { Refusal } from '../../refusal.js'
import { createDraft } from './createDraft.js'
import { supersedesVersion } from './fieldVersions.js'
import { mergeClipOp } from './mergeClipOp.js'
import { parseOpFields } from './parseOpFields.js'

function applyFields (draft, { op, now }) {
  const { entityType, entityId } = op
  const { fields: parsedFields, isComplete, message } = parseOpFields(op)
  if (message) throw new Refusal('sync.invalidOp', message)
  const fields = isLive(parsedFields) ? parsedFields : { ...parsedFields, deletedAt: now }

  const entity = draft.getEntity(entityType, entityId)
  if (!entity && !isComplete) throw new Refusal('sync.unknownEntity', `${getEntityKey(op)} does not exist`)
  if (entity && entityType === 'clip') mergeClipOp(draft, { clip: entity, op, fields })
  else draft.mergeFields({ entity: entity ?? { entityType, entityId, value: {}, versions: {} }, op, fields })
}

// The op's entity yields to those with a later concurrent change, and takes precedence over the rest.
function repairStructure (draft, { op, now }) {
  const target = draft.getEntity(op.entityType, op.entityId)
  const otherEntities = draft.listEntities().filter((entity) => entity !== target && entity.entityType !== 'clip')
  const isSuperseded = (entity) => supersedesVersion(op, entity.versions.structure)
  const referencedClipIds = listReferencedClipIds(target.value)
  // `entities` may be a part of the project, but it has every existing clip that the op refers to.
  const isClipLive = (clipId) => {
    const clip = draft.getEntity('clip', clipId)
    return clip ? isLive(clip.value) : !referencedClipIds.includes(clipId)
  }
  const entities = [...otherEntities.filter((entity) => !isSuperseded(entity)), target, ...otherEntities.filter(isSuperseded)]
  for (const { entity, fields } of findStructureRepairs({ entities, isClipLive, now })) {
    draft.writeEntity({ ...entity, value: { ...entity.value, ...fields } })
  }
}

const getLiveByteCount = (entityType, value) => entityType === 'clip' && isLive(value) ? getAudioByteCount(value) : 0

function computeTotals ({ totals, seq, changes }) {
  const entityCounts = { ...totals.entityCounts }
  let { liveByteCount } = totals
  for (const { entityType, previousValue, value } of changes) {
    if (entityType in entityCounts) entityCounts[entityType] += Number(isLive(value)) - Number(isLive(previousValue))
    liveByteCount += getLiveByteCount(entityType, value) - getLiveByteCount(entityType, previousValue)
  }
  for (const [entityType, maxCount] of Object.entries(MAX_ENTITY_COUNTS)) {
    if (entityCounts[entityType] > maxCount) {
      throw new Refusal('sync.projectFull', `The project would exceed ${maxCount} entities of type ${entityType}`, { maxCount: MAX_ENTITY_COUNTS.clip })
    }
  }
  return { seq, entityCounts, liveByteCount }
}

// Audio that a live clip used before the op is known to be stored.
function assertAudioStored ({ changes, isAudioStored }) {
  const clipChanges = changes.filter(({ entityType }) => entityType === 'clip')
  const wasInUse = (value) => clipChanges.some(({ previousValue }) =>
    isLive(previousValue) && previousValue.remoteKey === value.remoteKey && getAudioByteCount(previousValue) === getAudioByteCount(value))
  for (const { value } of clipChanges) {
    if (isLive(value) && !wasInUse(value) && !isAudioStored(value)) {
      throw new Refusal('sync.mediaMissing', `Key ${value.remoteKey} is not stored with ${getAudioByteCount(value)} bytes`)
    }
  }
}

function mergeOp ({ entities, totals, op, role, isAudioStored, now }) {
  if (op.entityType === 'project' && role !== 'owner') throw new Refusal('sync.ownerOnly', 'Only the owner can change the project')
  const draft = createDraft({ entities, seq: totals.seq })
  applyFields(draft, { op, now })
  if (op.entityType !== 'clip' || 'deletedAt' in op.fields) repairStructure(draft, { op, now })

  const changes = [...draft.writes].map(([key, { entityType, value }]) => ({ entityType, value, previousValue: entities.get(key)?.value }))
  assertAudioStored({ changes, isAudioStored })
  return { writes: draft.writes, totals: computeTotals({ totals, seq: draft.getSeq(), changes }) }
}

/**
 * `entities` maps entity keys to `{ entityType, entityId, value, versions, seq }`, `totals` is the
 * project's `{ seq, entityCounts, liveByteCount }`, and `outcomes` maps the ids of earlier ops to
 * their refusal or null. Returns the written entities, the new totals and the new ops' outcomes.
 */
export function mergeOps ({ entities, totals, outcomes, ops, author: { clientId, role, recoveredLabel }, isAudioStored, now }) {
  const currentEntities = new Map(entities)
  const result = { writes: new Map(), totals, outcomes: new Map() }
  for (const sentOp of ops) {
    if (outcomes.has(sentOp.id) || result.outcomes.has(sentOp.id)) continue
    const op = { ...sentOp, clientId, recoveredLabel, clientTimestamp: sentOp.timestamp, timestamp: Math.min(sentOp.timestamp, now) }
    try {
      const merged = mergeOp({ entities: currentEntities, totals: result.totals, op, role, isAudioStored, now })
      for (const [key, entity] of merged.writes) {
        currentEntities.set(key, entity)
        result.writes.set(key, entity)
      }
      result.totals = merged.totals
      result.outcomes.set(op.id, null)
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      result.outcomes.set(op.id, { code: error.code, message: error.message, details: error.details })
    }
  }
  return result
}
