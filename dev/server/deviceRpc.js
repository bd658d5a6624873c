// Runs the Node-side fakes of each simulated phone on behalf of the preview.
import { rm } from 'node:fs/promises'
import { join } from 'node:path'

import { createHostModules } from '#dev/fakes/createHostModules.js'
import { createDeviceState } from '#dev/fakes/deviceState.js'

const DEVICE_NAME_PATTERN = /^[a-z0-9][\w-]{0,63}$/i

const mapValues = (object, getValue) => Object.fromEntries(Object.entries(object).map(([key, value]) => [key, getValue(value)]))

export function createDeviceRpc ({ dataDirectory }) {
  const devices = new Map()

  function getDevice (deviceName) {
    if (typeof deviceName !== 'string' || !DEVICE_NAME_PATTERN.test(deviceName)) {
      throw new Error(`device must be 1-64 letters, digits, hyphens or underscores, received "${deviceName}"`)
    }
    if (!devices.has(deviceName)) {
      const deviceDirectory = join(dataDirectory, deviceName)
      const deviceState = createDeviceState()
      devices.set(deviceName, { deviceDirectory, deviceState, hostModules: createHostModules({ deviceDirectory, deviceState }) })
    }
    return devices.get(deviceName)
  }

  return {
    // The members from which the preview builds its proxies.
    describe ({ deviceName }) {
      const { deviceDirectory, hostModules } = getDevice(deviceName)
      const describeMember = (member) => (typeof member === 'function' ? { isMethod: true } : { value: member })
      return { deviceDirectory, modules: mapValues(hostModules, (hostModule) => mapValues(hostModule, describeMember)) }
    },
    // The page owns the device state and sends its values with each call.
    call ({ deviceName, stateValues, moduleName, methodName, args }) {
      const { deviceState, hostModules } = getDevice(deviceName)
      if (!Object.hasOwn(hostModules, moduleName) || !Object.hasOwn(hostModules[moduleName], methodName)) {
        throw new Error(`Unknown method ${moduleName}.${methodName}`)
      }
      deviceState.set(stateValues)
      return hostModules[moduleName][methodName](...args.map(({ value }) => value))
    },
    async erase ({ deviceName }) {
      const { deviceDirectory } = getDevice(deviceName)
      devices.delete(deviceName)
      await rm(deviceDirectory, { recursive: true, force: true, maxRetries: 3 })
    }
  }
}
