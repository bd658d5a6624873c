// What the two stores' verifiers share. A Refusal means that the receipt is not valid; any other error is retryable.

import { Refusal } from '../refusal.js'

// Two requests must fit in the app's 15 s timeout.
const REQUEST_TIMEOUT_MS = 6000

export const createInvalidPurchaseError = (message) => new Refusal('store.invalidPurchase', message)

export const fetchFromStore = (url, { method = 'GET', accessToken }) =>
  fetch(url, { method, headers: { authorization: `Bearer ${accessToken}` }, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
