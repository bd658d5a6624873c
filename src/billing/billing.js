// Billing over the phone's app store and the verifyPurchase function. It reports a purchase as
// `{ productId, status, receiptRef, pendingReason }`, and as newly owned only on the server's confirmation.

import { isRetryableError } from '#src/auth/backendErrors.js'
import { AppError } from '#src/errors.js'
import { PRODUCT_IDS } from '#src/project/entitlements.js'

// The App Store does not report a declined Ask to Buy request. A request expires after 24 hours.
const DEFERRED_PAYMENT_TIMEOUT_MS = 24 * 3_600_000

export function createBilling ({ platform: { os, appStore, network }, backend, clock }) {
  // By product id. The store can deliver a transaction before it lists it.
  const unfinishedTransactions = new Map()
  const finishedTransactionIds = new Set()
  // Owned products that the store no longer lists, and that the server has been asked about in this process.
  const recheckedProductIds = new Set()

  const verifyReceipt = (productId, receipt) => backend.call('verifyPurchase', { os, productId, receipt }, { requiresSignIn: false })

  // Nobody may pay for a purchase that cannot be confirmed.
  async function requireConnection () {
    if (!backend.isConfigured) throw new AppError('store.unavailable', 'backendConfig.firebaseOptions is not set')
    if (!await network.isOnline()) throw new AppError('store.unreachable', 'The device is offline')
  }

  async function listTransactions () {
    const transactions = (await appStore.listTransactions()).filter(({ state }) => state !== 'revoked')
    for (const transaction of transactions) unfinishedTransactions.set(transaction.productId, transaction)
    return Object.fromEntries(transactions.map((transaction) => [transaction.productId, transaction]))
  }

  async function confirmTransaction ({ productId, receipt: receiptRef, state }) {
    const createPending = (pendingReason) => ({ productId, status: 'pending', receiptRef, pendingReason })
    const pendingPurchase = createPending(state === 'pending' ? 'payment' : 'confirmation')
    try {
      const { status } = await verifyReceipt(productId, receiptRef)
      return status === 'pending' ? pendingPurchase : { productId, status: status === 'owned' ? 'owned' : 'none', receiptRef }
    } catch (error) {
      if (isRetryableError(error)) return pendingPurchase
      throw error
    }
  }

  // Absence from the store's list proves nothing: the phone may be signed in to another store account.
  async function findRevocation ({ productId, receiptRef }) {
    if (recheckedProductIds.has(productId)) return null
    try {
      const { status } = await verifyReceipt(productId, receiptRef)
      if (status === 'revoked') return { productId, status: 'none', receiptRef }
    } catch (error) {
      if (isRetryableError(error)) return null
    }
    recheckedProductIds.add(productId)
    return null
  }

  async function refreshProduct ({ productId, storedPurchase, isListed }) {
    const { status, receiptRef, pendingReason, updatedAt } = storedPurchase ?? { status: 'none' }
    if (status === 'owned') return isListed ? storedPurchase : findRevocation(storedPurchase)

    const storedTransaction = status === 'pending' && receiptRef
      ? { productId, receipt: receiptRef, state: pendingReason === 'payment' ? 'pending' : 'purchased' }
      : null
    const transaction = unfinishedTransactions.get(productId) ?? storedTransaction
    if (transaction && transaction.state !== 'revoked') {
      return confirmTransaction(transaction).catch(() => ({ productId, status: 'none', receiptRef: null, isRefused: true }))
    }
    const hasEnded = status === 'pending' && (transaction || clock.now() - updatedAt >= DEFERRED_PAYMENT_TIMEOUT_MS)
    return hasEnded ? { productId, status: 'none', receiptRef: null } : null
  }

  async function refresh (storedPurchases) {
    if (!backend.isConfigured) return []
    const transactions = await listTransactions()
    const purchases = await Promise.all(PRODUCT_IDS.map((productId) =>
      refreshProduct({ productId, storedPurchase: storedPurchases[productId], isListed: productId in transactions })))
    return purchases.filter(Boolean)
  }

  async function obtainTransaction (productId) {
    // The App Store delivers a transaction only once, so a paid product is not requested again.
    const listedTransaction = (await listTransactions())[productId]
    if (listedTransaction) return { transaction: listedTransaction }
    const result = await appStore.requestPurchase(productId)
    if (result.outcome !== 'alreadyOwned') return result
    return { transaction: (await listTransactions())[productId] }
  }

  return {
    /** Resolves with `[{ productId, displayPrice }]`. */
    async list () {
      await requireConnection()
      return appStore.listProducts(PRODUCT_IDS)
    },

    /** Resolves with a purchase whose status is 'owned', 'pending' or 'cancelled'. */
    async buy (productId) {
      await requireConnection()
      const { outcome, transaction } = await obtainTransaction(productId)
      if (outcome === 'cancelled') return { productId, status: 'cancelled' }
      if (outcome === 'deferred') return { productId, status: 'pending', receiptRef: null, pendingReason: 'payment' }
      if (!transaction) throw new AppError('store.failed', `The store reports productId ${productId} as owned, but does not list it`)
      const purchase = await confirmTransaction(transaction)
      if (purchase.status === 'none') throw new AppError('store.invalidPurchase', `The purchase of productId ${productId} is revoked`)
      return purchase
    },

    /** Like `refresh`, after synchronising with the store account. Resolves with null if the user cancels that. */
    async restore (storedPurchases = {}) {
      await requireConnection()
      return await appStore.syncAccount() ? refresh(storedPurchases) : null
    },

    /** Resolves with the purchases that the store or the server knows something about. It never prompts. */
    refresh,

    /** To be called once `purchase` is stored. A refused transaction stays open, so that Google Play refunds it. */
    async finish ({ productId, status, isRefused }) {
      const transaction = unfinishedTransactions.get(productId)
      if (!transaction || isRefused) return
      const { transactionId, state, isAcknowledged } = transaction
      const needsFinishing = status === 'owned' ? !isAcknowledged && !finishedTransactionIds.has(transactionId) : state === 'revoked'
      if (needsFinishing) {
        await appStore.finishTransaction(transaction)
        finishedTransactionIds.add(transactionId)
      }
      if (unfinishedTransactions.get(productId) === transaction) unfinishedTransactions.delete(productId)
    },

    /** Calls `listener` whenever a refresh is due. */
    subscribe: (listener) => appStore.subscribe((transaction) => {
      unfinishedTransactions.set(transaction.productId, transaction)
      recheckedProductIds.delete(transaction.productId)
      listener()
    })
  }
}
