// The subset of react-native-iap that the app uses, with its quirks: requestPurchase reports only through
// the listeners, a transaction is delivered once in a process, and iOS reports Ask to Buy as an error.
// The store account outlives the process in the simulated phone's `iapPurchases`, and any change to
// one is delivered. `iapErrorCode` fails the next purchase or restore with that code.

import mitt from 'mitt'

import { subscribeToValue } from './deviceState.js'

const PRICES = { effects: '¥600', chain_export: '¥800', unlimited_layers: '¥480' }

const createError = (code, productId) => Object.assign(new Error(`Fake store error ${code}`), { code, productId })

/** `host.issueReceipt({ os, productId, transactionId, purchaseState })` lets a mock store server sign the receipt. */
export function createFakeIap ({ deviceState, host }) {
  const { os } = deviceState.get()
  const { issueReceipt = ({ transactionId }) => `receipt-${transactionId}` } = host ?? {}
  const events = mitt()
  const deliveredKeys = new Set()
  let isConnected = false

  const getPurchases = () => deviceState.get().iapPurchases
  // StoreKit has no transaction for a deferred payment, and Play drops a refunded purchase without an event.
  const isVisible = ({ purchaseState, revocationDateIOS }) => os === 'ios' ? purchaseState === 'purchased' : !revocationDateIOS
  const isActive = (purchase) => isVisible(purchase) && !purchase.revocationDateIOS
  const convertPurchase = ({ isFinished, ...purchase }) => os === 'ios' ? purchase : { ...purchase, isAcknowledgedAndroid: isFinished }
  const getDeliveryKey = ({ id, purchaseState, revocationDateIOS }) => `${id}/${purchaseState}/${revocationDateIOS}`

  function deliverPurchases () {
    for (const purchase of getPurchases()) {
      if (purchase.isFinished || !isVisible(purchase) || deliveredKeys.has(getDeliveryKey(purchase))) continue
      deliveredKeys.add(getDeliveryKey(purchase))
      events.emit('purchase', convertPurchase(purchase))
    }
  }

  function addListener (type, listener) {
    events.on(type, listener)
    return { remove: () => events.off(type, listener) }
  }

  function requireConnection () {
    if (!isConnected) throw createError('not-prepared')
  }

  function takeErrorCode () {
    const { iapErrorCode, isOnline } = deviceState.get()
    deviceState.set({ iapErrorCode: null })
    return isOnline ? iapErrorCode : 'network-error'
  }

  async function runPurchaseFlow (productId) {
    // Play Billing does not say which product an error concerns.
    const emitError = (code) => events.emit('error', createError(code, os === 'ios' ? productId : undefined))
    const { billingResult } = deviceState.get()
    const errorCode = isConnected ? takeErrorCode() : 'not-prepared'
    if (errorCode) return emitError(errorCode)
    if (billingResult === 'cancelled') return emitError('user-cancelled')
    if (getPurchases().some((purchase) => purchase.productId === productId && isActive(purchase))) {
      return os === 'android' && emitError('already-owned')
    }

    const transactionId = String(1000 + getPurchases().length)
    const purchaseState = billingResult === 'pending' ? 'pending' : 'purchased'
    const purchaseToken = await issueReceipt({ os, productId, transactionId, purchaseState })
    deviceState.set({ iapPurchases: [...getPurchases(), { id: transactionId, productId, purchaseToken, purchaseState, isFinished: false }] })
    if (os === 'ios' && purchaseState === 'pending') emitError('deferred-payment')
  }

  return {
    purchaseUpdatedListener: (listener) => addListener('purchase', listener),
    purchaseErrorListener: (listener) => addListener('error', listener),

    async initConnection () {
      if (isConnected) return true
      isConnected = true
      // StoreKit delivers unfinished transactions at launch; Play has to be asked for them.
      if (os === 'android') for (const purchase of getPurchases()) deliveredKeys.add(getDeliveryKey(purchase))
      subscribeToValue({ deviceState, key: 'iapPurchases', listener: deliverPurchases })
      deliverPurchases()
      return true
    },

    async fetchProducts ({ skus, type }) {
      requireConnection()
      if (!deviceState.get().isOnline) throw createError('network-error')
      return skus.filter((id) => type === 'in-app' && id in PRICES).map((id) => ({ id, type, displayPrice: PRICES[id] }))
    },

    async getAvailablePurchases () {
      requireConnection()
      return getPurchases().filter(isActive).map(convertPurchase)
    },

    async requestPurchase ({ request }) {
      const productId = os === 'ios' ? request.apple?.sku : request.google?.skus?.[0]
      if (!productId) throw createError('empty-sku-list')
      runPurchaseFlow(productId)
      return []
    },

    async restorePurchases () {
      requireConnection()
      const errorCode = takeErrorCode()
      if (errorCode) throw createError(errorCode)
    },

    async finishTransaction ({ purchase: { id, purchaseToken }, isConsumable }) {
      requireConnection()
      const target = getPurchases().find((purchase) => os === 'ios' ? purchase.id === id : purchase.purchaseToken === purchaseToken)
      if (isConsumable || target?.purchaseState !== 'purchased') throw createError('developer-error')
      deviceState.set({ iapPurchases: getPurchases().map((purchase) => purchase === target ? { ...purchase, isFinished: true } : purchase) })
    }
  }
}
