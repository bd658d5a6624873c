// The phone's entry point: the real native modules, billing and media store.

import 'react-native-get-random-values'
import { AppRegistry } from 'react-native'

import { createBilling } from '#src/billing/billing.js'
import { backendConfig } from '#src/config/backendConfig.js'
import { createApp } from '#src/createApp.jsx'
import { createPlatform } from '#src/platform/createPlatform.js'
import { nativeModules } from '#src/platform/nativeModules.js'
import { createMediaStore } from '#src/sync/mediaStore.js'

const { App } = createApp({ platform: createPlatform(nativeModules), backendConfig, createBilling, createMediaStore })

AppRegistry.registerComponent('RiffAtlas', () => App)
