// The entry of a debug build on a phone: real native modules, the emulator backend and fake billing.
import 'react-native-get-random-values'
import { AppRegistry } from 'react-native'

import { createApp } from '#src/createApp.jsx'
import { createPlatform } from '#src/platform/createPlatform.js'
import { nativeModules } from '#src/platform/nativeModules.js'
import { createMediaStore } from '#src/sync/mediaStore.js'

import { emulatorBackendConfig } from './emulatorSettings.js'
import { createFakeBilling } from './fakeBilling.js'
import { createDeviceState } from './fakes/deviceState.js'

const { App } = createApp({
  platform: createPlatform(nativeModules),
  backendConfig: emulatorBackendConfig,
  createBilling: (services) => createFakeBilling({ ...services, deviceState: createDeviceState({ os: nativeModules.os }) }),
  createMediaStore
})

AppRegistry.registerComponent('RiffAtlas', () => App)
