// Creating, revoking and using invites. Only a project's owner sees or changes its invite.

import { randomInt } from 'node:crypto'
import { z } from 'zod'
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, INVITE_LIFETIME_MS, inviteCodeSchema } from '../../shared/account.js'
import { idSchema } from '../../shared/entities.js'
import { DAY_MS, HOUR_MS } from '../enforceRateLimit.js'
import { createMemberAddition, describeProject, getProjectReference, readMembership, readProject } from '../sync/projectDocuments.js'
import { requireExistingAccount } from './deletedAccounts.js'
import { getInviteReference, getUnrevokedInvitesQuery, readInvite, requireUsableInvite, revokeInvites } from './inviteDocuments.js'

// An expired invite is kept for a while, so that its code is reported as expired and not as unknown.
const EXPIRED_INVITE_RETENTION_MS = 30 * DAY_MS
const RATE_LIMIT = { maxCount: 30, windowMs: HOUR_MS }

const projectInputSchema = z.strictObject({ projectId: idSchema })
const codeInputSchema = z.strictObject({ code: inviteCodeSchema })

const generateInviteCode = () =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)]).join('')

const describeInvite = (config, { code, expiresAt }) => ({ code, expiresAt, url: `${config.inviteBaseUrl}/${code}` })

async function createInvite ({ firestore, config, now, uid }, { projectId }) {
  const code = generateInviteCode()
  const expiresAt = now() + INVITE_LIFETIME_MS
  await firestore.runTransaction(async (transaction) => {
    await readMembership({ firestore, transaction, projectId, uid, isOwnerRequired: true })
    await revokeInvites({ firestore, transaction, projectId })
    transaction.create(getInviteReference(firestore, code), {
      code, projectId, expiresAt, isRevoked: false, deleteAt: new Date(expiresAt + EXPIRED_INVITE_RETENTION_MS)
    })
  })
  return { invite: describeInvite(config, { code, expiresAt }) }
}

async function getInvite ({ firestore, config, now, uid }, { projectId }) {
  await readMembership({ firestore, projectId, uid, isOwnerRequired: true })
  const snapshot = await getUnrevokedInvitesQuery(firestore, projectId).get()
  const invite = snapshot.docs.find((document) => document.get('expiresAt') > now())
  return { invite: invite ? describeInvite(config, invite.data()) : null }
}

async function revokeInvite ({ firestore, uid }, { projectId }) {
  await firestore.runTransaction(async (transaction) => {
    await readMembership({ firestore, transaction, projectId, uid, isOwnerRequired: true })
    await revokeInvites({ firestore, transaction, projectId })
  })
  return { invite: null }
}

// A member needs no valid invite, so a link that was already used still leads to its project.
async function readInvitedProject ({ firestore, now, uid }, { transaction, code }) {
  const invite = await readInvite({ firestore, transaction, code })
  const project = await readProject({ firestore, transaction, projectId: invite.projectId })
  const isMember = project.memberIds.includes(uid)
  if (!isMember) requireUsableInvite(invite, now())
  return { projectId: invite.projectId, project, isMember }
}

async function previewInvite (context, { code }) {
  const { project, isMember } = await readInvitedProject(context, { code })
  const { ownerUserId, ...description } = describeProject(project)
  const ownerProfile = await context.firestore.collection('users').doc(ownerUserId).get()
  return { ...description, ownerName: ownerProfile.get('displayName') ?? null, isMember }
}

function joinProject (context, { code }) {
  const { firestore, now, uid } = context
  return firestore.runTransaction(async (transaction) => {
    await requireExistingAccount(context, transaction)
    const { projectId, project, isMember } = await readInvitedProject(context, { transaction, code })
    if (!isMember) transaction.update(getProjectReference(firestore, projectId), createMemberAddition({ project, uid, now: now() }))
    return { projectId }
  })
}

export const inviteHandlers = {
  createInvite: { schema: projectInputSchema, rateLimit: RATE_LIMIT, handle: createInvite },
  getInvite: { schema: projectInputSchema, handle: getInvite },
  revokeInvite: { schema: projectInputSchema, handle: revokeInvite },
  previewInvite: { schema: codeInputSchema, rateLimit: RATE_LIMIT, handle: previewInvite },
  joinProject: { schema: codeInputSchema, rateLimit: RATE_LIMIT, handle: joinProject }
}
