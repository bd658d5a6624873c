// A simulated phone that is removed when its test ends.
import { createSimulatedDevice } from './simulatedDevice.js'

const devices = []

afterEach(() => Promise.all(devices.splice(0).map((device) => device.remove())))

export async function createTestDevice (options) {
  const device = await createSimulatedDevice(options)
  devices.push(device)
  return device
}
