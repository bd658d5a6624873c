// One-off products in the App Store and Google Play, over react-native-iap. A transaction is
// `{ productId, transactionId, receipt, state: 'purchased' | 'pending' | 'revoked', isAcknowledged }`.

import mitt from 'mitt'

import { AppError } from '#src/errors.js'

const UNREACHABLE_CODES = ['network-error', 'service-error', 'service-timeout', 'service-disconnected', 'connection-closed', 'remote-error']
const UNAVAILABLE_CODES = [
  'billing-unavailable', 'iap-not-available', 'init-connection', 'feature-not-supported', 'item-unavailable', 'sku-not-found'
]
const OUTCOME_BY_ERROR_CODE = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'deferred',
  pending: 'deferred',
  'already-owned': 'alreadyOwned',
  'duplicate-purchase': 'alreadyOwned'
}

function convertError ({ code, message }, defaultCode) {
  const description = `react-native-iap failed with code ${code}: ${message}`
  if (UNREACHABLE_CODES.includes(code)) return new AppError('store.unreachable', description)
  return new AppError(UNAVAILABLE_CODES.includes(code) ? 'store.unavailable' : defaultCode, description)
}

// `purchaseToken` is the signed transaction (a JWS) on iOS and the purchase token on Android.
const convertPurchase = ({ id, productId, purchaseToken, purchaseState, revocationDateIOS, isAcknowledgedAndroid }) => ({
  productId,
  transactionId: id,
  receipt: purchaseToken,
  state: revocationDateIOS ? 'revoked' : purchaseState === 'purchased' ? 'purchased' : 'pending',
  isAcknowledged: isAcknowledgedAndroid === true
})

export function createAppStore ({ loadIap }) {
  const events = mitt()
  let isListening = false

  // initConnection is repeatable, and reconnects after a lost connection.
  // The listeners come first, because connecting delivers unfinished transactions.
  async function callConnected (call) {
    const iap = loadIap()
    if (!isListening) {
      iap.purchaseUpdatedListener((purchase) => events.emit('transaction', convertPurchase(purchase)))
      iap.purchaseErrorListener((error) => events.emit('error', error))
      isListening = true
    }
    if (!await iap.initConnection()) throw Object.assign(new Error('initConnection returned false'), { code: 'init-connection' })
    return call(iap)
  }

  const query = (call) => callConnected(call).catch((error) => { throw convertError(error, 'store.unreachable') })

  function subscribeTo (type, listener) {
    events.on(type, listener)
    return () => events.off(type, listener)
  }

  // requestPurchase resolves with nothing whatever happens; the result arrives at one of the two listeners.
  function awaitPurchaseEvent (productId) {
    let unsubscribeFunctions
    return new Promise((resolve, reject) => {
      unsubscribeFunctions = [
        subscribeTo('transaction', (transaction) => {
          if (transaction.productId === productId && transaction.state !== 'revoked') resolve(transaction)
        }),
        subscribeTo('error', (error) => {
          if ((error.productId ?? productId) === productId) reject(error)
        })
      ]
      const request = { apple: { sku: productId }, google: { skus: [productId] } }
      callConnected((iap) => iap.requestPurchase({ type: 'in-app', request })).catch(reject)
    }).finally(() => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()))
  }

  return {
    /** A product that the store does not offer is left out. */
    listProducts: (productIds) => query(async (iap) => {
      const products = await iap.fetchProducts({ skus: productIds, type: 'in-app' })
      return products.filter(({ displayPrice }) => displayPrice).map(({ id, displayPrice }) => ({ productId: id, displayPrice }))
    }),

    /** The store account's current purchases, from the phone's cache when offline. It never prompts. */
    listTransactions: () => query(async (iap) => (await iap.getAvailablePurchases()).map(convertPurchase)),

    /** Resolves with `{ outcome: 'transaction' | 'cancelled' | 'deferred' | 'alreadyOwned', transaction }`. */
    async requestPurchase (productId) {
      try {
        return { outcome: 'transaction', transaction: await awaitPurchaseEvent(productId) }
      } catch (error) {
        if (error.code in OUTCOME_BY_ERROR_CODE) return { outcome: OUTCOME_BY_ERROR_CODE[error.code] }
        throw convertError(error, 'store.failed')
      }
    },

    /** On iOS this asks the user to sign in to the App Store. Resolves false if they cancel. */
    syncAccount: () => query((iap) => iap.restorePurchases().then(() => true, (error) => {
      if (error.code === 'user-cancelled') return false
      throw error
    })),

    finishTransaction: ({ transactionId, productId, receipt }) =>
      query((iap) => iap.finishTransaction({ purchase: { id: transactionId, productId, purchaseToken: receipt }, isConsumable: false })),

    /** Transactions are delivered once another method has connected to the store. */
    subscribe: (listener) => subscribeTo('transaction', listener)
  }
}
