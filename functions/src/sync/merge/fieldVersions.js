// Latest change wins, per field group. An entity keeps, for each group, the version of the op that
// last wrote it: `{ opId, entityId, clientId, clientTimestamp, timestamp, seq }`. `timestamp` is
// bounded by the server's clock; `clientTimestamp` is not, and orders the ops of one client.

import { listFieldGroups, pickFields } from '../../../shared/syncProtocol.js'

/**
 * Whether the op's author knew the version when making the op, so that the two do not conflict.
 * An author does not know what their own op did to a recovered clip that it was redirected to.
 */
export const hasSeenVersion = (op, version) =>
  version === undefined || version.seq <= op.baseSeq || (version.clientId === op.clientId && version.entityId === op.entityId)

/** Timestamps decide only between concurrent changes, so a slow clock can still overwrite what it has seen. */
export function supersedesVersion (op, version) {
  if (version?.clientId === op.clientId) return op.clientTimestamp >= version.clientTimestamp
  if (hasSeenVersion(op, version)) return true
  return op.timestamp === version.timestamp ? op.id > version.opId : op.timestamp > version.timestamp
}

/** Returns the entity with the groups of `fields` that supersede its own. */
export function mergeFields ({ entity, op, fields, seq }) {
  const value = { ...entity.value }
  const versions = { ...entity.versions }
  for (const group of listFieldGroups(entity.entityType, Object.keys(fields))) {
    const version = versions[group.name]
    if (!supersedesVersion(op, version)) continue
    Object.assign(value, pickFields(fields, group.fields))
    const timestamp = Math.max(op.timestamp, version?.timestamp ?? 0)
    versions[group.name] = { opId: op.id, entityId: op.entityId, clientId: op.clientId, clientTimestamp: op.clientTimestamp, timestamp, seq }
  }
  return { ...entity, value, versions }
}
