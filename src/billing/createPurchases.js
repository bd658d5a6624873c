// Keeps the add-ons' state. It stores what Billing reports before it unlocks anything or lets
// Billing finish the transaction, so that a kill at any point loses no purchase.

import PQueue from 'p-queue'

import { AppError } from '#src/errors.js'
import { showNotice } from '#src/store/notices.js'
import { activityChanged, purchasesChanged, selectPurchaseStatus } from '#src/store/purchases.js'
import { createRetryingTask, isRefusal } from '#src/sync/retryingTask.js'

import { getPurchaseKey, readPurchases, shouldReplacePurchase } from './purchaseRecords.js'

export function createPurchases ({ platform, clock, store, database, billing }) {
  const storageQueue = new PQueue({ concurrency: 1 })
  const refreshTask = createRetryingTask({ clock, canRun: () => isRunning, run: refreshPurchases })
  let unsubscribeFunctions = []
  let isRunning = false
  let isLoaded = false

  const getPurchases = () => store.getState().purchases.byProductId
  const getStatus = (productId) => selectPurchaseStatus(store.getState(), productId)
  const isAwaitingConfirmation = () => Object.values(getPurchases()).some(({ pendingReason }) => pendingReason === 'confirmation')

  const loadPurchases = () => storageQueue.add(async () => {
    if (isLoaded) return
    store.dispatch(purchasesChanged(await readPurchases(database)))
    isLoaded = true
  })

  const storePurchase = ({ productId, status, receiptRef = null, pendingReason = null }) => storageQueue.add(async () => {
    const purchase = { productId, status, receiptRef, pendingReason, updatedAt: clock.now() }
    if (!shouldReplacePurchase(getPurchases()[productId], purchase)) return
    const wasOwned = getStatus(productId) === 'owned'
    await database.setRecords({ [getPurchaseKey(productId)]: purchase })
    store.dispatch(purchasesChanged({ [productId]: purchase }))
    if (status === 'owned') store.dispatch(showNotice({ messageKey: `store.products.${productId}.unlocked` }))
    if (wasOwned) store.dispatch(showNotice({ messageKey: `store.products.${productId}.revoked` }))
  })

  async function applyPurchases (purchases) {
    for (const purchase of purchases) {
      await storePurchase(purchase)
      // The add-on works either way, and the next refresh finishes the transaction.
      if (purchase.status !== 'pending') await billing.finish(purchase).catch(() => {})
    }
    if (isAwaitingConfirmation()) refreshTask.retryLater()
  }

  // A rejection makes the task repeat with backoff. A phone without an app store is not polled.
  async function refreshPurchases () {
    await loadPurchases()
    try {
      await applyPurchases(await billing.refresh(getPurchases()))
    } catch (error) {
      if (!isRefusal(error)) throw error
    }
    if (isAwaitingConfirmation()) throw new Error('A purchase has pendingReason "confirmation"')
  }

  async function runActivity (activity, run) {
    const { activity: currentActivity } = store.getState().purchases
    if (currentActivity) throw new AppError('store.busy', `productId ${currentActivity.productId} is still ${currentActivity.type}`)
    store.dispatch(activityChanged(activity))
    try {
      await loadPurchases()
      return await run()
    } finally {
      store.dispatch(activityChanged(null))
    }
  }

  return {
    /** Unlocks the stored add-ons, and then asks the app store what has changed. */
    start () {
      isRunning = true
      let wasOnline = true
      unsubscribeFunctions = [
        billing.subscribe(refreshTask.requestNow),
        platform.appState.subscribe((appState) => {
          if (appState === 'active') refreshTask.requestNow()
        }),
        platform.network.subscribe((isOnline) => {
          if (isOnline && !wasOnline) refreshTask.requestNow()
          wasOnline = isOnline
        })
      ]
      return refreshTask.request()
    },

    stop () {
      isRunning = false
      refreshTask.cancelBackoff()
      for (const unsubscribe of unsubscribeFunctions.splice(0)) unsubscribe()
    },

    /** Resolves with 'owned', 'pending' or 'cancelled'. */
    buy: (productId) => runActivity({ type: 'buying', productId }, async () => {
      if (getStatus(productId) !== 'none') return getStatus(productId)
      const purchase = await billing.buy(productId)
      if (purchase.status === 'cancelled') return 'cancelled'
      await applyPurchases([purchase])
      return getStatus(productId)
    }),

    /** Restores every add-on. Resolves with the status of `productId`, or with 'cancelled'. */
    restore: (productId) => runActivity({ type: 'restoring', productId }, async () => {
      const purchases = await billing.restore(getPurchases())
      if (purchases === null) return 'cancelled'
      await applyPurchases(purchases)
      return getStatus(productId)
    })
  }
}
