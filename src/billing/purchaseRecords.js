// The stored form of a purchase, and the rule for replacing one.

import { z } from 'zod'

import { PRODUCT_IDS } from '#src/project/entitlements.js'

const purchaseSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  status: z.enum(['none', 'pending', 'owned']),
  receiptRef: z.string().nullable(),
  pendingReason: z.enum(['payment', 'confirmation']).nullable(),
  updatedAt: z.number()
})

export const getPurchaseKey = (productId) => `purchase/${productId}`

/** Resolves with the purchases by product id. A damaged record is skipped; the next refresh recovers it from the app store. */
export async function readPurchases (database) {
  const records = await database.getRecords(PRODUCT_IDS.map(getPurchaseKey))
  const purchases = Object.values(records).flatMap((record) => purchaseSchema.safeParse(record).data ?? [])
  return Object.fromEntries(purchases.map((purchase) => [purchase.productId, purchase]))
}

/** An owned add-on changes only when its own receipt is revoked, so a late or unrelated result cannot lock it. */
export function shouldReplacePurchase (storedPurchase, purchase) {
  const { status, receiptRef, pendingReason } = storedPurchase ?? { status: 'none' }
  if (status === 'owned') return purchase.status === 'none' && purchase.receiptRef === receiptRef
  if (status === 'none') return purchase.status !== 'none'
  return purchase.status !== 'pending' || purchase.receiptRef !== receiptRef || purchase.pendingReason !== pendingReason
}
