// verifyPurchase: asks the App Store or Google Play about a receipt, and is the only writer of purchase
// records. An add-on belongs to the store account, so the call needs no sign-in and records no user.

import { createHash } from 'node:crypto'
import { z } from 'zod'
import { PRODUCT_IDS } from '../../shared/products.js'
import { HOUR_MS } from '../enforceRateLimit.js'

const MAX_RECEIPT_LENGTH = 16_384

async function verifyPurchase ({ firestore, now, receiptVerifiers }, { os, productId, receipt }) {
  const { purchaseId, status, isTest } = await receiptVerifiers[os]({ productId, receipt })
  const recordId = createHash('sha256').update(`${os}/${purchaseId}`).digest('hex')
  await firestore.collection('purchases').doc(recordId).set({ os, productId, status, isTest, verifiedAt: now() })
  return { status }
}

export const purchaseHandlers = {
  verifyPurchase: {
    schema: z.strictObject({
      os: z.enum(['ios', 'android']),
      productId: z.enum(PRODUCT_IDS),
      // A Play token becomes a URL path segment, where "." and ".." would change the path.
      receipt: z.string().max(MAX_RECEIPT_LENGTH).regex(/^[^.]/)
    }),
    requiresSignIn: false,
    rateLimit: { maxCount: 300, windowMs: HOUR_MS },
    handle: verifyPurchase
  }
}
