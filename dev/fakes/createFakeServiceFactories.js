// The createBilling and createMediaStore parameters of createApp for a simulated phone.
// Each fake receives the services built before it, plus `deviceState` and `hostModules`.
import { createFakeBilling } from '#dev/fakeBilling.js'
import { createFakeMediaStore } from '#dev/fakeMediaStore.js'

export function createFakeServiceFactories ({
  deviceState,
  hostModules,
  createBilling = createFakeBilling,
  createMediaStore = createFakeMediaStore
}) {
  return {
    createBilling: (services) => createBilling({ ...services, deviceState, hostModules }),
    createMediaStore: (services) => createMediaStore({ ...services, deviceState, hostModules })
  }
}
