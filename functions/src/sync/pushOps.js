// Merges a member's ops in one transaction, and records each under the member's uid with its
// outcome, so that a repeated call changes nothing and gets the same answer.

import { isLive } from '../../shared/syncProtocol.js'
import { createEntityDocument, getEntityCollection, readAffectedEntities } from './entityDocuments.js'
import { mergeOps } from './merge/mergeOps.js'
import { parseOpFields } from './merge/parseOpFields.js'
import { readMembership } from './projectDocuments.js'

// The audio that the ops could bring into use: their own, and that of deleted clips.
function listMediaKeys ({ ops, entities }) {
  const deletedValues = [...entities.values()].map((entity) => entity.value).filter((value) => !isLive(value))
  return [...new Set([...ops.map((op) => op.fields), ...deletedValues].map((value) => value.remoteKey).filter(Boolean))]
}

export function pushOps ({ firestore, readStoredAudio, uid, now }, { projectId, clientId, recoveredLabel, ops }) {
  return firestore.runTransaction(async (transaction) => {
    const { project, role, projectReference } = await readMembership({ firestore, transaction, projectId, uid })
    const getOpReference = (op) => projectReference.collection('ops').doc(op.id)
    const opSnapshots = await transaction.getAll(...ops.map(getOpReference))
    const outcomes = new Map(opSnapshots.filter((snapshot) => snapshot.exists).map((snapshot) => [snapshot.id, snapshot.get('refusal')]))

    // Only validated ids and keys become document paths.
    const validOps = ops.filter((op) => !outcomes.has(op.id) && parseOpFields(op).fields)
    const entities = await readAffectedEntities({ transaction, projectReference, ops: validOps })
    const isAudioStored = await readStoredAudio({ transaction, projectReference, keys: listMediaKeys({ ops: validOps, entities }) })

    const { seq, entityCounts, liveByteCount } = project
    const author = { clientId: `${uid}/${clientId}`, role, recoveredLabel }
    const merged = mergeOps({ entities, totals: { seq, entityCounts, liveByteCount }, outcomes, ops, author, isAudioStored, now: now() })

    for (const [key, entity] of merged.writes) transaction.set(getEntityCollection(projectReference).doc(key), createEntityDocument(entity))
    for (const [opId, refusal] of merged.outcomes) {
      const op = ops.find(({ id }) => id === opId)
      transaction.create(getOpReference(op), { ...op, fields: refusal ? {} : parseOpFields(op).fields, userId: uid, receivedAt: now(), refusal })
    }
    if (merged.writes.size > 0) {
      transaction.update(projectReference, { ...merged.totals, name: merged.writes.get('project')?.value.name ?? project.name })
    }
    const refusals = [...outcomes, ...merged.outcomes].filter(([, refusal]) => refusal).map(([opId, refusal]) => ({ opId, ...refusal }))
    return { refusals }
  })
}
