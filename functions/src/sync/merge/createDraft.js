// The writes of one op, kept apart from the entities until the op is accepted. Every write takes
// the project's next sequence number, which is what a pull pages by.

import { getEntityKey } from '../../../shared/syncProtocol.js'
import { mergeFields } from './fieldVersions.js'

export function createDraft ({ entities, seq }) {
  const writes = new Map()
  let lastSeq = seq

  function writeEntity (entity) {
    lastSeq += 1
    writes.set(getEntityKey(entity), { ...entity, seq: lastSeq })
  }

  return {
    writes,
    writeEntity,
    getSeq: () => lastSeq,
    getEntity (entityType, entityId) {
      const key = getEntityKey({ entityType, entityId })
      return writes.get(key) ?? entities.get(key)
    },
    listEntities: () => [...new Map([...entities, ...writes]).values()],
    // Writes the entity even when every field loses, so that the author pulls the winning values.
    mergeFields: ({ entity, op, fields }) => writeEntity(mergeFields({ entity, op, fields, seq: lastSeq + 1 }))
  }
}
