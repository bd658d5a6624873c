// Creates an empty shared project that the caller owns. Its content follows as ops.

import { MAX_OWNED_PROJECT_COUNT } from '../../shared/syncLimits.js'
import { requireExistingAccount } from '../account/deletedAccounts.js'
import { Refusal } from '../refusal.js'
import { getProjectReference, readMembership } from './projectDocuments.js'

export async function createProject ({ firestore, uid, now }, { projectId, name }) {
  const projectReference = getProjectReference(firestore, projectId)
  await firestore.runTransaction(async (transaction) => {
    await requireExistingAccount({ firestore, uid, now }, transaction)
    if ((await transaction.get(projectReference)).exists) {
      await readMembership({ firestore, transaction, projectId, uid, isOwnerRequired: true })
      return
    }
    const ownedProjects = await transaction.get(firestore.collection('projects').where('ownerUserId', '==', uid).count())
    if (ownedProjects.data().count >= MAX_OWNED_PROJECT_COUNT) {
      throw new Refusal('sync.tooManyProjects', `User ${uid} already owns ${MAX_OWNED_PROJECT_COUNT} projects`, { maxCount: MAX_OWNED_PROJECT_COUNT })
    }
    transaction.create(projectReference, {
      ownerUserId: uid,
      name,
      seq: 0,
      entityCounts: { clip: 0, edge: 0, layerGroup: 0 },
      liveByteCount: 0,
      createdAt: now(),
      isDeleted: false,
      memberIds: [uid],
      members: { [uid]: { role: 'owner', joinedAt: now() } }
    })
  })
  return {}
}
