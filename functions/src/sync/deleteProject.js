// Deletes a project for every member. The project is marked first, which refuses all other calls,
// and loses its members last, so an interrupted deletion can be repeated. What remains of its
// document holds no user data, and keeps the id from being used again.

import { Refusal } from '../refusal.js'
import { removeAllMedia } from './mediaDocuments.js'
import { getProjectReference } from './projectDocuments.js'

/** `deletionReason` is 'projectDeleted' or 'accountDeleted'. The owner's other devices keep their copy unless it is the first. */
export async function removeProjectData (dependencies, { projectId, deletionReason }) {
  const { firestore, uid } = dependencies
  const projectReference = getProjectReference(firestore, projectId)
  await projectReference.update({ isDeleted: true, deletionReason })
  await removeAllMedia(dependencies, { projectReference, ownerUserId: uid })
  await firestore.recursiveDelete(projectReference.collection('entities'))
  await firestore.recursiveDelete(projectReference.collection('ops'))
  await projectReference.set({ isDeleted: true, deletionReason })
}

export async function deleteProject (context, { projectId }) {
  const { ownerUserId, memberIds } = (await getProjectReference(context.firestore, projectId).get()).data() ?? {}
  if (ownerUserId === undefined) return {}
  if (ownerUserId !== context.uid) {
    const code = memberIds.includes(context.uid) ? 'sync.ownerOnly' : 'sync.notMember'
    throw new Refusal(code, `User ${context.uid} is not the owner of project ${projectId}`)
  }
  await removeProjectData(context, { projectId, deletionReason: 'projectDeleted' })
  return {}
}
