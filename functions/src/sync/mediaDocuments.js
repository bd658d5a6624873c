// The catalogue of a project's audio objects. A media document reserves its bytes in the owner's
// quota from the moment that its upload is signed until the document is deleted.

import { FieldValue } from 'firebase-admin/firestore'
import { getAudioByteCount } from '../../shared/syncProtocol.js'
import { getUsageReference } from './projectDocuments.js'

const DELETION_BATCH_SIZE = 200
// An object is uploaded before the op that refers to it, so a recent one is never reclaimed.
const RECLAIM_DELAY_MS = 60 * 60 * 1000

export const getMediaReference = (projectReference, key) => projectReference.collection('media').doc(key)

// Resolves with a predicate over clip values: whether the audio is stored, at its declared length.
export async function readStoredAudio ({ transaction, projectReference, keys }) {
  const snapshots = keys.length > 0 ? await transaction.getAll(...keys.map((key) => getMediaReference(projectReference, key))) : []
  const byteCounts = new Map(snapshots.filter((snapshot) => snapshot.get('isConfirmed')).map((snapshot) => [snapshot.id, snapshot.get('byteCount')]))
  return (clip) => byteCounts.get(clip.remoteKey) === getAudioByteCount(clip)
}

export function deleteMediaDocuments ({ firestore, transaction, ownerUserId, snapshots }) {
  const byteCount = snapshots.reduce((sum, snapshot) => sum + snapshot.get('byteCount'), 0)
  for (const snapshot of snapshots) transaction.delete(snapshot.ref)
  transaction.set(getUsageReference(firestore, ownerUserId), { byteCount: FieldValue.increment(-byteCount) }, { merge: true })
}

export const removeObjects = (objectStorage, snapshots) =>
  Promise.all(snapshots.map((snapshot) => objectStorage.removeObject(snapshot.get('objectName'))))

// Objects go first, so that an interrupted call can be repeated without leaving any behind.
export async function removeAllMedia ({ firestore, objectStorage }, { projectReference, ownerUserId }) {
  const query = projectReference.collection('media').limit(DELETION_BATCH_SIZE)
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    await removeObjects(objectStorage, page.docs)
    await firestore.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(...page.docs.map((snapshot) => snapshot.ref))
      deleteMediaDocuments({ firestore, transaction, ownerUserId, snapshots: snapshots.filter((snapshot) => snapshot.exists) })
    })
  }
}

// Removes the audio that no live clip of the owner's projects uses. Documents go first, so that
// no op is accepted for an object that is being removed.
export async function reclaimUnusedMedia ({ firestore, objectStorage, now }, ownerUserId) {
  const projects = await firestore.collection('projects').where('ownerUserId', '==', ownerUserId).select().get()
  for (const { ref: projectReference } of projects.docs) {
    const unusedSnapshots = await firestore.runTransaction(async (transaction) => {
      const clips = await transaction.get(projectReference.collection('entities').where('mediaKey', '>', '').select('mediaKey'))
      const media = await transaction.get(projectReference.collection('media').where('usedAt', '<', now() - RECLAIM_DELAY_MS))
      const usedKeys = new Set(clips.docs.map((snapshot) => snapshot.get('mediaKey')))
      const snapshots = media.docs.filter((snapshot) => !usedKeys.has(snapshot.id))
      deleteMediaDocuments({ firestore, transaction, ownerUserId, snapshots })
      return snapshots
    })
    await removeObjects(objectStorage, unusedSnapshots)
  }
}
