// The ways in which a membership ends. Each can be repeated after a lost response.

import { z } from 'zod'
import { idSchema } from '../../shared/entities.js'
import { Refusal } from '../refusal.js'
import { removeProjectData } from '../sync/deleteProject.js'
import {
  createMemberRemoval, getProjectReference, getUsageReference, listUserProjects, readMembership
} from '../sync/projectDocuments.js'
import { markAccountDeleted } from './deletedAccounts.js'
import { revokeInvites } from './inviteDocuments.js'

// A uid becomes part of a field path, so it must not contain a separator.
const userIdSchema = z.string().regex(/^[\w-]{1,128}$/)

async function removeMember ({ firestore, uid }, { projectId, userId }) {
  await firestore.runTransaction(async (transaction) => {
    const { project, projectReference } = await readMembership({ firestore, transaction, projectId, uid, isOwnerRequired: true })
    if (userId === uid) throw new Refusal('account.ownerCannotLeave', `The owner cannot be removed from project ${projectId}`)
    if (!project.memberIds.includes(userId)) return
    // The removed member may know the current code.
    await revokeInvites({ firestore, transaction, projectId })
    transaction.update(projectReference, createMemberRemoval(userId))
  })
  return {}
}

async function leaveProject ({ firestore, uid }, { projectId }) {
  await firestore.runTransaction(async (transaction) => {
    const project = await transaction.get(getProjectReference(firestore, projectId))
    if (!project.get('memberIds')?.includes(uid)) return
    if (project.get('ownerUserId') === uid) throw new Refusal('account.ownerCannotLeave', `The owner cannot leave project ${projectId}`)
    transaction.update(project.ref, createMemberRemoval(uid))
  })
  return {}
}

// The Auth user goes last, so that an interrupted deletion can be repeated.
async function deleteAccount (context) {
  const { firestore, auth, uid } = context
  await markAccountDeleted(context)
  for (const { projectId, role } of await listUserProjects({ firestore, uid })) {
    if (role === 'owner') await removeProjectData(context, { projectId, deletionReason: 'accountDeleted' })
    else await leaveProject(context, { projectId })
  }
  await getUsageReference(firestore, uid).delete()
  await firestore.collection('users').doc(uid).delete()
  try {
    await auth.deleteUser(uid)
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error
  }
  return {}
}

export const memberHandlers = {
  removeMember: { schema: z.strictObject({ projectId: idSchema, userId: userIdSchema }), handle: removeMember },
  leaveProject: { schema: z.strictObject({ projectId: idSchema }), handle: leaveProject },
  deleteAccount: { schema: z.strictObject({}), runtimeOptions: { timeoutSeconds: 540 }, handle: deleteAccount }
}
