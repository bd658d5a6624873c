// Converts a commit's changes to the contents of ops: `{ entityType, entityId, fields }`.

import {
  isLive, isSingletonType, listFieldGroups, pickFields, SYNCHRONIZED_FIELDS
} from '@riffatlas/functions/shared/syncProtocol.js'

import { getEntity } from '#src/project/projectState.js'

import { getRemoteKey } from './mediaKeys.js'

export function toSynchronizedValue (entityType, entity) {
  const value = pickFields(entity, SYNCHRONIZED_FIELDS[entityType])
  return entityType === 'clip' ? { ...value, remoteKey: getRemoteKey(entity.filePath) } : value
}

// A creation or restoration is sent whole, because the server may never have had the entity.
function listChangedFields ({ entityType, previousValue, nextValue }) {
  const allFields = SYNCHRONIZED_FIELDS[entityType]
  if (previousValue === null || nextValue.deletedAt === null) return allFields
  // Emptying Recently Deleted changes a deletion time, which concerns only this device.
  if (previousValue.deletedAt) return []
  const changedFields = allFields.filter((field) => (field === 'remoteKey' ? 'filePath' : field) in nextValue)
  return listFieldGroups(entityType, changedFields).flatMap((group) => group.fields)
}

// A clip exists before anything refers to it, and a removal frees a clip before something else claims it.
function getSendOrder ({ entityType, fields }) {
  if (entityType === 'clip') return isLive(fields) ? 0 : 3
  return isLive(fields) ? 2 : 1
}

export function createOpContents ({ changes, nextState }) {
  return changes
    .filter(({ entityType }) => entityType in SYNCHRONIZED_FIELDS)
    .map((change) => {
      const { entityType, entityId } = change
      const value = toSynchronizedValue(entityType, getEntity(nextState, entityType, entityId))
      return { entityType, entityId: isSingletonType(entityType) ? null : entityId, fields: pickFields(value, listChangedFields(change)) }
    })
    .filter(({ fields }) => Object.keys(fields).length > 0)
    .sort((left, right) => getSendOrder(left) - getSendOrder(right))
}
