// An ID token stays valid for up to an hour after its account is deleted. A marker, written before
// anything is removed, identifies such a caller.

import { HOUR_MS } from '../enforceRateLimit.js'
import { Refusal } from '../refusal.js'

// Longer than the deletion plus the lifetime of a token. An abandoned deletion blocks nothing after it.
const MARKER_LIFETIME_MS = 2 * HOUR_MS

const getMarkerReference = (firestore, uid) => firestore.collection('deletedAccounts').doc(uid)

export const markAccountDeleted = ({ firestore, uid, now }) =>
  getMarkerReference(firestore, uid).set({ deleteAt: new Date(now() + MARKER_LIFETIME_MS) })

export async function requireExistingAccount ({ firestore, uid, now }, transaction) {
  const reference = getMarkerReference(firestore, uid)
  const marker = await (transaction ? transaction.get(reference) : reference.get())
  if (marker.exists && marker.get('deleteAt').toMillis() > now()) {
    throw new Refusal('account.deleted', `The account of user ${uid} is deleted`)
  }
}
