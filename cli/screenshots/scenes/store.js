// Every state of the Store.

import { paths } from '#src/paths.js'

const waitForText = async (phone, key) => phone.page.getByText(await phone.t(key)).first().waitFor()
const getCard = (phone, productId) => phone.page.getByTestId(`product-${productId}`)

const pressBuy = (phone, productId = 'effects') => getCard(phone, productId).getByRole('button', { name: /[$¥]/ }).click()
const pressRestore = async (phone) => getCard(phone, 'effects').getByRole('button', { name: await phone.t('store.restore') }).click()

const stallBilling = (phone, methodName) =>
  phone.evaluate(({ services: { billing } }, methodName) => { billing[methodName] = () => new Promise(() => {}) }, methodName)

const createScene = ({ state = {}, prepare, productId, press, textKey }) => async (phone) => {
  await phone.setState(state)
  await prepare?.(phone)
  await phone.navigate(paths.store({ productId }))
  await press?.(phone)
  await waitForText(phone, textKey)
}

// The scene's AppError class is not the page's, so an error of the page is relabelled.
const failPurchases = (phone) => phone.evaluate(async ({ services: { billing }, deviceState }) => {
  deviceState.set({ isOnline: false })
  const error = await billing.list().catch((error) => error)
  deviceState.set({ isOnline: true })
  billing.buy = () => Promise.reject(Object.assign(error, { code: 'store.failed' }))
})

const leaveUnconfirmed = (phone) => phone.evaluate(({ services: { billing } }) => {
  billing.buy = async (productId) => ({ productId, status: 'pending', receiptRef: 'receipt', pendingReason: 'confirmation' })
})

const withdrawProducts = (phone) => phone.evaluate(({ services: { billing } }) => {
  const { list } = billing
  billing.list = async () => (await list()).slice(1)
})

async function buyTwoProducts (phone) {
  await pressBuy(phone)
  await waitForText(phone, 'store.owned')
  await phone.setState({ billingResult: 'pending' })
  await pressBuy(phone, 'chain_export')
}

export const scenes = {
  'store-prices': createScene({ textKey: 'store.tagline' }),
  'store-loading': createScene({ prepare: (phone) => stallBilling(phone, 'list'), textKey: 'store.tagline' }),
  'store-unreachable': createScene({ state: { isOnline: false }, textKey: 'store.errors.unreachable' }),
  'store-not-offered': createScene({ prepare: withdrawProducts, textKey: 'store.notOffered' }),
  'store-from-lock': createScene({ productId: 'unlimited_layers', textKey: 'store.needed' }),
  'store-purchasing': createScene({ prepare: (phone) => stallBilling(phone, 'buy'), press: pressBuy, textKey: 'store.activity.buying' }),
  'store-owned-and-pending': createScene({ press: buyTwoProducts, textKey: 'store.pendingReasons.payment' }),
  'store-unconfirmed': createScene({ prepare: leaveUnconfirmed, press: pressBuy, textKey: 'store.pendingReasons.confirmation' }),
  'store-cancelled': createScene({ state: { billingResult: 'cancelled' }, press: pressBuy, textKey: 'store.outcomes.purchaseCancelled' }),
  'store-failed': createScene({ prepare: failPurchases, press: pressBuy, textKey: 'store.errors.failed' }),
  'store-restoring': createScene({ prepare: (phone) => stallBilling(phone, 'restore'), press: pressRestore, textKey: 'store.activity.restoring' }),
  'store-restored': createScene({ state: { restorableProductIds: ['effects'] }, press: pressRestore, textKey: 'store.outcomes.restored' }),
  'store-nothing-to-restore': createScene({ press: pressRestore, textKey: 'store.outcomes.nothingToRestore' })
}
