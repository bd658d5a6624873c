// What each add-on unlocks. `purchases` maps a product id to its Purchase.

import { MAX_LAYER_COUNT } from '@riffatlas/functions/shared/entities.js'

import { AppError } from '#src/errors.js'

export { PRODUCT_IDS } from '@riffatlas/functions/shared/products.js'

export const FREE_LAYER_COUNT = 3

export const hasEntitlement = (purchases, productId) => purchases[productId]?.status === 'owned'

export function requireEntitlement (purchases, productId) {
  if (!hasEntitlement(purchases, productId)) {
    throw new AppError('project.entitlementRequired', `product ${productId} is not owned`, { productId })
  }
}

export const getLayerLimit = (purchases) => hasEntitlement(purchases, 'unlimited_layers') ? MAX_LAYER_COUNT : FREE_LAYER_COUNT
