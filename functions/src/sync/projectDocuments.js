// The project document and its membership. Members are fields of that document, so one read both
// authorises a call and tells whether the project has changed.

import { FieldValue } from 'firebase-admin/firestore'
import { MAX_MEMBER_COUNT } from '../../shared/syncLimits.js'
import { Refusal } from '../refusal.js'

export const getProjectReference = (firestore, projectId) => firestore.collection('projects').doc(projectId)

export const getUsageReference = (firestore, ownerUserId) => firestore.collection('storageUsage').doc(ownerUserId)

export async function readProject ({ firestore, transaction, projectId }) {
  const reference = getProjectReference(firestore, projectId)
  const snapshot = await (transaction ? transaction.get(reference) : reference.get())
  if (!snapshot.exists || snapshot.get('isDeleted')) {
    throw new Refusal('sync.projectDeleted', `Project ${projectId} does not exist`, { deletionReason: snapshot.get('deletionReason') ?? null })
  }
  return snapshot.data()
}

export async function readMembership ({ firestore, transaction, projectId, uid, isOwnerRequired = false }) {
  const project = await readProject({ firestore, transaction, projectId })
  if (!project.memberIds.includes(uid)) {
    throw new Refusal('sync.notMember', `User ${uid} is not a member of project ${projectId}`)
  }
  const { role } = project.members[uid]
  if (isOwnerRequired && role !== 'owner') {
    throw new Refusal('sync.ownerOnly', `User ${uid} is not the owner of project ${projectId}`)
  }
  return { project, role, projectReference: getProjectReference(firestore, projectId) }
}

export function createMemberAddition ({ project, uid, now }) {
  if (project.memberIds.length >= MAX_MEMBER_COUNT) {
    throw new Refusal('sync.tooManyMembers', `The project already has ${MAX_MEMBER_COUNT} members`, { maxCount: MAX_MEMBER_COUNT })
  }
  return { memberIds: FieldValue.arrayUnion(uid), [`members.${uid}`]: { role: 'editor', joinedAt: now } }
}

export const createMemberRemoval = (uid) => ({
  memberIds: FieldValue.arrayRemove(uid),
  [`members.${uid}`]: FieldValue.delete()
})

export const describeProject = (project) => ({
  name: project.name,
  clipCount: project.entityCounts.clip,
  byteCount: project.liveByteCount,
  memberCount: project.memberIds.length,
  ownerUserId: project.ownerUserId
})

// A project whose deletion was interrupted is listed with `isDeleted`, so that its owner can finish it.
export async function listUserProjects ({ firestore, uid }) {
  const snapshot = await firestore.collection('projects').where('memberIds', 'array-contains', uid).get()
  return snapshot.docs.map((document) => ({
    projectId: document.id,
    role: document.get('members')[uid].role,
    isDeleted: document.get('isDeleted')
  }))
}
