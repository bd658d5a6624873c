// Buying and restoring add-ons.

import { PRODUCT_IDS } from '#src/project/entitlements.js'

function assertProductId (productId) {
  if (!PRODUCT_IDS.includes(productId)) throw new RangeError(`productId must be one of ${PRODUCT_IDS.join(', ')}, but is ${productId}`)
}

/** Resolves with the app store's localised price of each product that it offers, by product id. */
export async function loadPrices ({ billing }) {
  const products = await billing.list()
  return Object.fromEntries(products.map(({ productId, displayPrice }) => [productId, displayPrice]))
}

/** Resolves with 'owned', 'pending' or 'cancelled'. */
export async function buyProduct ({ purchases }, { productId }) {
  assertProductId(productId)
  return purchases.buy(productId)
}

/** Resolves with 'owned', 'pending', 'none' or 'cancelled'. */
export async function restoreProduct ({ purchases }, { productId }) {
  assertProductId(productId)
  return purchases.restore(productId)
}
