// Verifies a Google Play purchase token with the Play Developer API, and acknowledges a paid
// purchase, which Google would otherwise refund after three days.

import { createInvalidPurchaseError, fetchFromStore } from './storeRequests.js'

export const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'

const BASE_URL = 'https://androidpublisher.googleapis.com'
const STATUS_BY_PURCHASE_STATE = ['owned', 'revoked', 'pending']
const INVALID_TOKEN_STATUSES = [400, 404, 410]
const TEST_PURCHASE_TYPE = 0

export function createGoogleVerifier ({ packageName, getAccessToken, baseUrl = BASE_URL }) {
  return async function verifyGoogleReceipt ({ productId, receipt }) {
    const url = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases/products/${productId}/tokens/${encodeURIComponent(receipt)}`
    const accessToken = await getAccessToken()
    const response = await fetchFromStore(url, { accessToken })
    if (INVALID_TOKEN_STATUSES.includes(response.status)) {
      throw createInvalidPurchaseError(`Google Play answered with status ${response.status} for this receipt and productId ${productId}`)
    }
    if (!response.ok) throw new Error(`The Play Developer API answered with status ${response.status}`)

    const purchase = await response.json()
    // The response does not always name the product.
    if ((purchase.productId ?? productId) !== productId) {
      throw createInvalidPurchaseError(`productId must be ${productId}, but is ${purchase.productId}`)
    }
    const status = STATUS_BY_PURCHASE_STATE[purchase.purchaseState]
    if (!status) throw new Error(`purchaseState ${purchase.purchaseState} is unknown`)

    if (status === 'owned' && purchase.acknowledgementState === 0) {
      // The app acknowledges too, so a failure here must not withhold a paid add-on.
      await fetchFromStore(`${url}:acknowledge`, { method: 'POST', accessToken }).catch(() => {})
    }
    return { purchaseId: receipt, status, isTest: purchase.purchaseType === TEST_PURCHASE_TYPE }
  }
}
