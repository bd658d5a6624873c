// A simulated phone with the real Billing over the fake react-native-iap, which buys Effects.

import { buyProduct, restoreProduct } from '#src/actions/purchases.js'
import { createBilling } from '#src/billing/billing.js'
import { AppError } from '#src/errors.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { createManualClock } from '#test/support/manualClock.js'
import { waitUntil } from '#test/support/waitUntil.js'

const EFFECTS = { productId: 'effects' }

/** The server reports the store account's state, unless `server.answer` is replaced. */
export async function createPhone ({ isConfigured = true, ...state }) {
  const server = {
    calls: [],
    purchases: null,
    answer ({ receipt }) {
      const purchase = (server.purchases ?? device.state.get().iapPurchases).find(({ purchaseToken }) => purchaseToken === receipt)
      if (!purchase) throw new AppError('store.invalidPurchase', 'Unknown receipt')
      return { status: purchase.revocationDateIOS ? 'revoked' : purchase.purchaseState === 'pending' ? 'pending' : 'owned' }
    },
    isReachable: true
  }
  async function call (name, input, options) {
    server.calls.push({ name, input, options })
    if (!server.isReachable || !device.state.get().isOnline) throw new AppError('account.unreachable', 'No response')
    return server.answer(input)
  }
  const clock = createManualClock()
  const device = await createTestDevice({ state, clock, createBilling: (services) => createBilling({ ...services, backend: { isConfigured, call } }) })
  await device.launch()

  const getPurchase = () => device.services.store.getState().purchases.byProductId.effects ?? { status: 'none' }
  return {
    device,
    server,
    clock,
    getPurchase,
    buy: () => buyProduct(device.services, EFFECTS),
    restore: () => restoreProduct(device.services, EFFECTS),
    waitForStatus: (status) => waitUntil(() => getPurchase().status === status && getPurchase()),
    isFinished: () => device.state.get().iapPurchases[0].isFinished,
    updateStorePurchase: (fields) => device.state.set({ iapPurchases: [{ ...device.state.get().iapPurchases[0], ...fields }] }),
    bringToForeground () {
      device.state.set({ appState: 'background' })
      device.state.set({ appState: 'active' })
    }
  }
}
