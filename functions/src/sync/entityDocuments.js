// Entity documents, and the part of a project that a merge needs. A push reads the entities that
// its ops name and their neighbours, never the whole project.

import { getEntityKey, isLive, listReferencedClipIds } from '../../shared/syncProtocol.js'

// Firestore's limit on the values of an array-contains-any filter.
const MAX_DISJUNCTION_COUNT = 30

export const getEntityCollection = (projectReference) => projectReference.collection('entities')

/** Adds the two indexed fields: the clips whose ops can affect this entity, and the audio that it uses. */
export function createEntityDocument (entity) {
  const { entityType, value, sourceClipId } = entity
  const referencedClipIds = isLive(value) ? listReferencedClipIds(value) : []
  return {
    ...entity,
    linkedClipIds: sourceClipId ? [sourceClipId] : referencedClipIds,
    mediaKey: entityType === 'clip' && isLive(value) ? value.remoteKey : null
  }
}

export async function readAffectedEntities ({ transaction, projectReference, ops }) {
  const collection = getEntityCollection(projectReference)
  const entities = new Map()

  async function readKeys (keys) {
    const references = [...new Set(keys)].filter((key) => !entities.has(key)).map((key) => collection.doc(key))
    const snapshots = references.length > 0 ? await transaction.getAll(...references) : []
    for (const snapshot of snapshots) {
      if (snapshot.exists) entities.set(snapshot.id, snapshot.data())
    }
  }

  // Continues with the recovered copies that it finds, because an op can be redirected to one.
  async function readLinkedEntities (clipIds) {
    const recoveredClipIds = []
    for (let index = 0; index < clipIds.length; index += MAX_DISJUNCTION_COUNT) {
      const query = collection.where('linkedClipIds', 'array-contains-any', clipIds.slice(index, index + MAX_DISJUNCTION_COUNT))
      for (const snapshot of (await transaction.get(query)).docs) {
        if (!entities.has(snapshot.id) && snapshot.get('entityType') === 'clip') recoveredClipIds.push(snapshot.get('entityId'))
        entities.set(snapshot.id, snapshot.data())
      }
    }
    if (recoveredClipIds.length > 0) await readLinkedEntities(recoveredClipIds)
  }

  await readKeys(ops.map(getEntityKey))
  const values = [...ops.map((op) => op.fields), ...[...entities.values()].map((entity) => entity.value)]
  await readKeys(values.flatMap(listReferencedClipIds).map((entityId) => getEntityKey({ entityType: 'clip', entityId })))
  await readLinkedEntities([...entities.values()].filter((entity) => entity.entityType === 'clip').map((entity) => entity.entityId))
  return entities
}
