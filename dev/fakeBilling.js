// Billing without an app store or a server. The simulated phone's `billingResult` ('owned', 'pending' or
// 'cancelled') decides the next purchase and settles a pending one. Restore finds its `restorableProductIds`.

import { AppError } from '#src/errors.js'
import { PRODUCT_IDS } from '#src/project/entitlements.js'

import { subscribeToValue } from './fakes/deviceState.js'

const PRICES = {
  en: { effects: '$3.99', chain_export: '$4.99', unlimited_layers: '$2.99' },
  ja: { effects: '¥600', chain_export: '¥800', unlimited_layers: '¥480' }
}

const getReceiptRef = (productId) => `fake-receipt-${productId}`

const createPurchase = (productId, status) =>
  ({ productId, status, receiptRef: getReceiptRef(productId), pendingReason: status === 'pending' ? 'payment' : null })

export function createFakeBilling ({ deviceState }) {
  function requireConnection () {
    if (!deviceState.get().isOnline) throw new AppError('store.unreachable', 'The device is offline')
  }

  async function refresh (storedPurchases) {
    const { billingResult, isOnline } = deviceState.get()
    if (!isOnline || billingResult === 'pending') return []
    return Object.values(storedPurchases)
      .filter(({ productId, status, receiptRef }) => status === 'pending' && receiptRef === getReceiptRef(productId))
      .map(({ productId }) => createPurchase(productId, billingResult === 'owned' ? 'owned' : 'none'))
  }

  return {
    async list () {
      requireConnection()
      const prices = deviceState.get().locale.startsWith('ja') ? PRICES.ja : PRICES.en
      return PRODUCT_IDS.map((productId) => ({ productId, displayPrice: prices[productId] }))
    },
    async buy (productId) {
      requireConnection()
      return createPurchase(productId, deviceState.get().billingResult)
    },
    async restore () {
      requireConnection()
      return deviceState.get().restorableProductIds.map((productId) => createPurchase(productId, 'owned'))
    },
    refresh,
    async finish ({ productId, status }) {
      const { restorableProductIds } = deviceState.get()
      if (status === 'owned') deviceState.set({ restorableProductIds: [...new Set([...restorableProductIds, productId])] })
    },
    subscribe: (listener) => subscribeToValue({ deviceState, key: 'billingResult', listener })
  }
}
