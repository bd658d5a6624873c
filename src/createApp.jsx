// The composition root. An entry point passes the platform, billing and media
// store in; nothing below this module chooses between real and fake.

import { useEffect, useState } from 'react'

import { launchApp, startBackgroundServices } from '#src/actions/launch.js'
import { AppShell } from '#src/components/shell/AppShell.jsx'
import { createServices } from '#src/createServices.js'
import { routes } from '#src/routes.js'

export function createApp (parameters) {
  const services = createServices(parameters)
  const launched = launchApp(services).catch((launchError) => ({ launchError }))
  // A timer, so that the first screen renders before this work begins.
  launched.then(({ launchError }) => launchError ?? setTimeout(() => startBackgroundServices(services), 0))

  /** `props` are AppShell's, and override the launch result. */
  function App (props) {
    const [launchResult, setLaunchResult] = useState(null)
    useEffect(() => { launched.then(setLaunchResult) }, [])
    return launchResult && <AppShell services={services} routes={routes} {...launchResult} {...props} />
  }

  return { App, services }
}
