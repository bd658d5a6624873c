// The rate limit of every callable function. It counts in the instance's memory, so it adds no
// Firestore operation to a poll, and a caller's total is bounded by the number of instances.

import { Refusal } from './refusal.js'

const WINDOW_MS = 60_000
const MAX_CALL_COUNT = 600

const callCounts = new Map()
let currentWindowIndex = null

export function enforceInstanceRateLimit ({ now }, key) {
  const windowIndex = Math.floor(now() / WINDOW_MS)
  if (windowIndex !== currentWindowIndex) callCounts.clear()
  currentWindowIndex = windowIndex

  const callCount = (callCounts.get(key) ?? 0) + 1
  callCounts.set(key, callCount)
  if (callCount > MAX_CALL_COUNT) {
    throw new Refusal('account.rateLimited', `callCount ${callCount} exceeds ${MAX_CALL_COUNT} per ${WINDOW_MS} ms`, { retryAfterMinutes: 1 })
  }
}
