// The real Billing and purchases service over the fake react-native-iap.

import { buyProduct, loadPrices } from '#src/actions/purchases.js'
import { createPhone } from '#test/support/billing/createPhone.js'
import { waitUntil } from '#test/support/waitUntil.js'

const HOUR_MS = 3_600_000

const isPurchaseWrite = ({ moduleName, methodName, args }) => moduleName === 'asyncStorage' && methodName === 'setMany' && 'purchase/effects' in args[0]

const EARLIER_PURCHASE = { id: '1', productId: 'effects', purchaseToken: 'receipt-1', purchaseState: 'purchased', isFinished: true }

describe.each(['ios', 'android'])('on %s', (os) => {
  test('lists the store\'s localised prices', async () => {
    const { device } = await createPhone({ os })

    expect(await loadPrices(device.services)).toEqual({ effects: '¥600', chain_export: '¥800', unlimited_layers: '¥480' })
  })

  test('a purchase is confirmed by the server without sign-in, and finished', async () => {
    const phone = await createPhone({ os })

    expect(await phone.buy()).toBe('owned')
    expect(phone.server.calls[0]).toEqual({
      name: 'verifyPurchase', input: { os, productId: 'effects', receipt: 'receipt-1000' }, options: { requiresSignIn: false }
    })
    expect(await waitUntil(phone.isFinished)).toBe(true)
  })

  test('an owned add-on works offline ten years later', async () => {
    const phone = await createPhone({ os })
    await phone.buy()
    await phone.device.kill()
    phone.device.state.set({ isOnline: false, iapPurchases: [] })
    await phone.clock.advance(10 * 365 * 24 * HOUR_MS)

    await phone.device.launch()

    expect(phone.getPurchase().status).toBe('owned')
  })

  test('a launch does not ask the server about an add-on that the store still lists', async () => {
    const phone = await createPhone({ os })
    await phone.buy()
    await phone.device.kill()
    phone.server.calls = []

    await phone.device.launch()

    expect(phone.server.calls).toEqual([])
  })

  test('a cancelled purchase changes nothing', async () => {
    const phone = await createPhone({ os, billingResult: 'cancelled' })

    expect(await phone.buy()).toBe('cancelled')
    expect(phone.getPurchase().status).toBe('none')
  })

  test.each([
    ['purchase-error', 'store.failed'],
    ['network-error', 'store.unreachable'],
    ['billing-unavailable', 'store.unavailable']
  ])('the store error %s is reported as %s, and the next purchase works', async (iapErrorCode, code) => {
    const phone = await createPhone({ os, iapErrorCode })

    await expect(phone.buy()).rejects.toMatchObject({ code })
    expect(await phone.buy()).toBe('owned')
  })

  test('a pending payment stays locked after a restart, and unlocks when it is approved', async () => {
    const phone = await createPhone({ os, billingResult: 'pending' })
    expect(await phone.buy()).toBe('pending')
    await phone.device.relaunch()
    expect(phone.getPurchase()).toMatchObject({ status: 'pending', pendingReason: 'payment' })

    phone.updateStorePurchase({ purchaseState: 'purchased' })

    expect(await phone.waitForStatus('owned')).toMatchObject({ receiptRef: 'receipt-1000' })
  })

  test('a payment approved while the app is closed unlocks at the next launch', async () => {
    const phone = await createPhone({ os, billingResult: 'pending' })
    await phone.buy()
    await phone.device.kill()
    phone.updateStorePurchase({ purchaseState: 'purchased' })

    await phone.device.launch()

    expect(phone.getPurchase().status).toBe('owned')
  })

  test('a paid purchase stays locked and unfinished until the server is back', async () => {
    const phone = await createPhone({ os })
    phone.server.isReachable = false
    expect(await phone.buy()).toBe('pending')
    expect([phone.getPurchase().pendingReason, phone.isFinished()]).toEqual(['confirmation', false])

    phone.server.isReachable = true
    await waitUntil(async () => {
      await phone.clock.advance(2000)
      return phone.isFinished()
    })

    expect(phone.getPurchase().status).toBe('owned')
  })

  test('a kill between payment and confirmation completes after the restart, once online', async () => {
    const phone = await createPhone({ os })
    const { answer } = phone.server
    phone.server.answer = () => new Promise(() => {})
    phone.buy()
    await waitUntil(() => phone.server.calls.length > 0)
    await phone.device.kill()
    phone.server.answer = answer
    phone.device.state.set({ isOnline: false })
    await phone.device.launch()
    expect(phone.getPurchase()).toMatchObject({ status: 'pending', pendingReason: 'confirmation' })

    phone.device.state.set({ isOnline: true })

    await waitUntil(phone.isFinished)
    expect(phone.getPurchase().status).toBe('owned')
  })

  test('a kill before the confirmation is stored leaves the transaction for the next launch', async () => {
    const phone = await createPhone({ os })
    await Promise.race([phone.device.killAtCall({ matches: isPurchaseWrite }), phone.buy()])
    expect(phone.isFinished()).toBe(false)

    await phone.device.launch()

    expect([phone.getPurchase().status, phone.isFinished()]).toEqual(['owned', true])
  })

  test('a stored purchase whose transaction is still open is finished at the next launch', async () => {
    const phone = await createPhone({ os })
    await phone.buy()
    await phone.device.kill()
    phone.updateStorePurchase({ isFinished: false })

    await phone.device.launch()

    expect(phone.isFinished()).toBe(true)
  })

  test('a receipt that the server refuses unlocks nothing and is not finished', async () => {
    const phone = await createPhone({ os })
    phone.server.purchases = []

    await expect(phone.buy()).rejects.toMatchObject({ code: 'store.invalidPurchase' })
    expect([phone.getPurchase().status, phone.isFinished()]).toEqual(['none', false])
  })

  test('a refund locks the add-on and tells the user', async () => {
    const phone = await createPhone({ os })
    await phone.buy()

    phone.updateStorePurchase({ revocationDateIOS: 1, isFinished: os === 'android' })
    if (os === 'android') phone.bringToForeground()

    await phone.waitForStatus('none')
    expect(phone.device.services.store.getState().notices.current.messageKey).toBe('store.products.effects.revoked')
  })

  test.each([
    ['confirms it', (purchases) => purchases],
    ['no longer recognises the receipt', () => []]
  ])('under another store account an add-on stays owned when the server %s', async (description, getServerPurchases) => {
    const phone = await createPhone({ os })
    await phone.buy()
    await phone.device.kill()
    phone.server.purchases = getServerPurchases(phone.device.state.get().iapPurchases)
    phone.device.state.set({ iapPurchases: [] })

    await phone.device.launch()

    expect(phone.getPurchase().status).toBe('owned')
  })

  test('a new installation regains its add-ons at launch', async () => {
    const phone = await createPhone({ os, iapPurchases: [EARLIER_PURCHASE] })

    expect(phone.getPurchase().status).toBe('owned')
  })

  test.each(['restore', 'buy'])('%s recovers a purchase made on another phone without a second payment', async (methodName) => {
    const phone = await createPhone({ os })
    phone.device.state.set({ iapPurchases: [EARLIER_PURCHASE] })

    expect(await phone[methodName]()).toBe('owned')
    expect(phone.device.state.get().iapPurchases).toHaveLength(1)
  })

  test('restore finds nothing for an account without purchases', async () => {
    expect(await (await createPhone({ os })).restore()).toBe('none')
  })
})

test('an Ask to Buy request without an answer ends after 24 hours', async () => {
  const phone = await createPhone({ os: 'ios', billingResult: 'pending' })
  await phone.buy()
  await phone.clock.advance(23 * HOUR_MS)
  await phone.device.relaunch()
  expect(phone.getPurchase().status).toBe('pending')

  await phone.clock.advance(HOUR_MS)
  await phone.device.relaunch()

  expect(phone.getPurchase().status).toBe('none')
})

test('a declined Google Play payment can be bought again', async () => {
  const phone = await createPhone({ os: 'android', billingResult: 'pending' })
  await phone.buy()
  phone.updateStorePurchase({ revocationDateIOS: 1 })
  phone.bringToForeground()
  await phone.waitForStatus('none')

  phone.device.state.set({ billingResult: 'owned' })

  expect(await phone.buy()).toBe('owned')
})

test('cancelling the App Store sign-in cancels the restore', async () => {
  expect(await (await createPhone({ os: 'ios', iapErrorCode: 'user-cancelled' })).restore()).toBe('cancelled')
})

test('a confirmation that cannot be stored is reported and unlocks nothing', async () => {
  const phone = await createPhone({ os: 'android' })
  phone.device.state.set({ iapPurchases: [EARLIER_PURCHASE] })
  phone.device.failAtCall({ matches: isPurchaseWrite })

  await expect(phone.restore()).rejects.toThrow('Injected I/O failure')
  expect(phone.getPurchase().status).toBe('none')
})

test('a damaged purchase record is recovered from the store', async () => {
  const phone = await createPhone({ os: 'ios' })
  await phone.buy()
  await phone.device.services.database.setRecords({ 'purchase/effects': { status: 7 } })

  await phone.device.relaunch()

  expect(phone.getPurchase().status).toBe('owned')
})

test.each([
  ['offline', { isOnline: false }, 'store.unreachable'],
  ['without a configured backend', { isConfigured: false }, 'store.unavailable']
])('no payment starts %s', async (description, options, code) => {
  const phone = await createPhone({ os: 'ios', ...options })

  await expect(phone.buy()).rejects.toMatchObject({ code })
  expect(phone.device.state.get().iapPurchases).toEqual([])
})

test('a second tap during a purchase starts no second payment', async () => {
  const phone = await createPhone({ os: 'android' })

  const results = await Promise.allSettled([phone.buy(), phone.buy()])

  expect(results).toMatchObject([{ value: 'owned' }, { reason: { code: 'store.busy' } }])
})

test('an unknown product id is refused', async () => {
  const { device } = await createPhone({ os: 'ios' })

  await expect(buyProduct(device.services, { productId: 'gold' })).rejects.toThrow('productId must be one of effects, chain_export, unlimited_layers, but is gold')
})
