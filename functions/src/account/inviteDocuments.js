// Invite documents, keyed by code. A project has at most one that is not revoked.

import { Refusal } from '../refusal.js'

export const getInviteReference = (firestore, code) => firestore.collection('invites').doc(code)

export const getUnrevokedInvitesQuery = (firestore, projectId) =>
  firestore.collection('invites').where('projectId', '==', projectId).where('isRevoked', '==', false)

// Reads and then writes, so it must follow the transaction's other reads.
export async function revokeInvites ({ firestore, transaction, projectId }) {
  const snapshot = await transaction.get(getUnrevokedInvitesQuery(firestore, projectId))
  for (const invite of snapshot.docs) transaction.update(invite.ref, { isRevoked: true })
}

export async function readInvite ({ firestore, transaction, code }) {
  const reference = getInviteReference(firestore, code)
  const snapshot = await (transaction ? transaction.get(reference) : reference.get())
  if (!snapshot.exists) throw new Refusal('account.inviteNotFound', `No invite has code ${code}`)
  return snapshot.data()
}

export function requireUsableInvite ({ isRevoked, expiresAt }, nowMs) {
  if (expiresAt <= nowMs) throw new Refusal('account.inviteExpired', `The invite expired at ${expiresAt}`)
  if (isRevoked) throw new Refusal('account.inviteRevoked', 'The invite was revoked')
}
