// The browser entry: the phone's own code over fakes of its native libraries.
// `globalThis.preview` lets the panel, end-to-end tests and scripts control it.
import { AppRegistry } from 'react-native'

import { createApp } from '#src/createApp.jsx'
import { paths } from '#src/paths.js'
import { createPlatform } from '#src/platform/createPlatform.js'

import { seedDemoProject } from './demoProject.js'
import { createFakeServiceFactories } from './fakes/createFakeServiceFactories.js'
import { createFakeModules } from './fakes/createFakeModules.js'
import { seedLargeProject } from './largeProject.js'
import { createBrowserDeviceState } from './preview/browserDeviceState.js'
import { createBrowserHost } from './preview/browserHost.js'
import { createHostProxies, postToServer, requestServer } from './preview/serverClient.js'
import { simulateFontScale } from './preview/simulateFontScale.js'
import * as seed from './seed.js'

async function startPreview () {
  const query = new URLSearchParams(location.search)
  const deviceName = query.get('device') ?? 'phone'
  // Set by dev/browser/openPhone.js.
  const { state, backendConfig, fontScale = 1 } = globalThis.previewOptions ?? {}

  const deviceState = createBrowserDeviceState({ deviceName, initialValues: { os: query.get('os') ?? 'ios', ...state } })
  const [hostModules, { backend }] = await Promise.all([createHostProxies({ deviceName, deviceState }), requestServer('settings')])
  const modules = createFakeModules({ deviceState, host: createBrowserHost({ deviceName }), hostModules })
  const routerCreation = Promise.withResolvers()
  const { App, services } = createApp({
    platform: createPlatform(modules),
    backendConfig: backendConfig ?? backend?.backendConfig ?? null,
    ...createFakeServiceFactories({ deviceState, hostModules })
  })

  if (fontScale !== 1) simulateFontScale(fontScale)
  AppRegistry.registerComponent('RiffAtlas', () => App)
  AppRegistry.runApplication('RiffAtlas', { rootTag: document.getElementById('root'), initialProps: { onRouterReady: routerCreation.resolve } })

  const router = await routerCreation.promise
  globalThis.preview = {
    services,
    modules,
    deviceState,
    paths,
    router,
    seed: { ...seed, seedDemoProject, seedLargeProject },
    navigate: (path) => router.navigate(path),
    openDemoProject: async () => router.navigate(paths.map(await seedDemoProject(services))),
    eraseDevice: () => postToServer('erase', { deviceName })
  }
  parent.dispatchEvent(new Event('previewready'))
}

startPreview().catch((error) => {
  document.getElementById('root').textContent = error.message
  throw error
})
