// Renders the whole app on a simulated phone, in a new process.
import { render, screen, waitFor } from '@testing-library/react-native'

import { createApp } from '#src/createApp.jsx'

import { createTestDevice } from './createTestDevice.js'

export async function renderApp ({ device, path } = {}) {
  device ??= await createTestDevice()
  if (device.services) await device.kill()
  const { App, services } = createApp(device.getAppParameters())
  device.services = services
  let router
  render(<App onRouterReady={(readyRouter) => { router = readyRouter }} {...path && { initialPath: path }} />)
  await waitFor(() => expect(screen.toJSON()).not.toBeNull())
  return { device, services, router }
}
