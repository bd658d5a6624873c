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
  const verificationsByReceipt = new Map()

  // A purchase reaches `buy` and a refresh together, and they share one request.
  function verifyReceipt (productId, receipt) {
    if (!verificationsByReceipt.has(receipt)) {
      const verification = backend.call('verifyPurchase', { os, productId, receipt }, { requiresSignIn: false })
      verificationsByReceipt.set(receipt, verification.finally(() => verificationsByReceipt.delete(receipt)))
    }
    return verificationsByReceipt.get(receipt)
  }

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
    const lockedPurchase = { productId, status: 'none', receiptRef: null }
    if (transaction) return confirmTransaction(transaction).catch(() => lockedPurchase)
    return status === 'pending' && clock.now() - updatedAt >= DEFERRED_PAYMENT_TIMEOUT_MS ? lockedPurchase : null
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

    /** To be called once `purchase` is stored. A transaction that is not confirmed stays open, so that Google Play refunds it. */
    async finish ({ productId, status }) {
      const transaction = unfinishedTransactions.get(productId)
      unfinishedTransactions.delete(productId)
      if (status !== 'owned' || !transaction || transaction.isAcknowledged || finishedTransactionIds.has(transaction.transactionId)) return
      await appStore.finishTransaction(transaction)
      finishedTransactionIds.add(transaction.transactionId)
    },

    /** Calls `listener` whenever a refresh is due. */
    subscribe: (listener) => appStore.subscribe((transaction) => {
      // A refund also shows as absence from the list, so its transaction can be finished at once. Otherwise it is delivered again.
      if (transaction.state === 'revoked') appStore.finishTransaction(transaction).catch(() => {})
      else unfinishedTransactions.set(transaction.productId, transaction)
      recheckedProductIds.delete(transaction.productId)
      listener()
    })
  }
}
