// Fixed-window rate limiting. The counter is incremented before it is read, so parallel
// calls need no transaction and can never exceed maxCount.

import { FieldValue } from 'firebase-admin/firestore'
import { hashValue } from './hashValue.js'
import { Refusal } from './refusal.js'

export const HOUR_MS = 3_600_000
export const DAY_MS = 24 * HOUR_MS

export async function enforceRateLimit ({ firestore, config, now }, { key, maxCount, windowMs }) {
  const nowMs = now()
  const windowEndMs = (Math.floor(nowMs / windowMs) + 1) * windowMs
  const reference = firestore.collection('rateLimits').doc(hashValue(config, `${key}/${windowMs}/${windowEndMs}`))
  await reference.set({ callCount: FieldValue.increment(1), deleteAt: new Date(windowEndMs) }, { merge: true })
  const callCount = (await reference.get()).get('callCount')
  if (callCount > maxCount) {
    throw new Refusal('account.rateLimited', `callCount ${callCount} exceeds maxCount ${maxCount} per ${windowMs} ms`, {
      retryAfterMinutes: Math.ceil((windowEndMs - nowMs) / 60_000)
    })
  }
}
