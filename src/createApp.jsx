// The composition root. An entry point passes the platform, billing and media
// store in; nothing below this module chooses between real and fake.

import { useEffect, useState } from 'react'

import { launchApp, openFirstScreen, startBackgroundServices } from '#src/actions/launch.js'
import { AppShell } from '#src/components/shell/AppShell.jsx'
import { createServices } from '#src/createServices.js'
import { routes } from '#src/routes.js'

export function createApp (parameters) {
  const services = createServices(parameters)
  const launched = launchApp(services).catch((launchError) => ({ launchError }))
  // A timer, so that the first screen renders before this work begins.
  launched.then(({ launchError }) => launchError ?? setTimeout(() => startBackgroundServices(services), 0))

  // Android can recreate its activity while JavaScript keeps running, which mounts App again.
  let mountCount = 0
  async function resolveFirstScreen () {
    const isFirstMount = ++mountCount === 1
    const result = await launched
    return isFirstMount || result.launchError ? result : openFirstScreen(services)
  }

  /** `props` are AppShell's, and override the launch result. */
  function App (props) {
    const [launchResult, setLaunchResult] = useState(null)
    useEffect(() => { resolveFirstScreen().then(setLaunchResult) }, [])
    return launchResult && <AppShell services={services} routes={routes} {...launchResult} {...props} />
  }

  return { App, services }
}
