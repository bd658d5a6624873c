// The composition root. An entry point passes the platform, billing and media
// store in; nothing below this module chooses between real and fake.

import { useCallback, useEffect, useState } from 'react'

import { launchApp, openFirstScreen, startBackgroundServices } from '#src/actions/launch.js'
import { AppShell } from '#src/components/shell/AppShell.jsx'
import { createServices } from '#src/createServices.js'
import { routes } from '#src/routes.js'

export function createApp (parameters) {
  const services = createServices(parameters)

  async function startLaunch () {
    try {
      const firstScreen = await launchApp(services)
      // A timer, so that the first screen renders before this work begins.
      setTimeout(() => startBackgroundServices(services), 0)
      return firstScreen
    } catch (launchError) {
      return { launchError }
    }
  }

  let launchPromise = startLaunch()
  let requestCount = 0

  // Called again by "Try again", and when Android recreates its activity while JavaScript keeps running.
  function resolveFirstScreen () {
    if (++requestCount > 1) launchPromise = launchPromise.then(({ launchError }) => launchError ? startLaunch() : openFirstScreen(services))
    return launchPromise
  }

  /** `props` are AppShell's, and override the launch result. */
  function App (props) {
    const [launchResult, setLaunchResult] = useState(null)
    const showFirstScreen = useCallback(() => {
      setLaunchResult(null)
      resolveFirstScreen().then(setLaunchResult)
    }, [])
    useEffect(showFirstScreen, [showFirstScreen])
    return launchResult && <AppShell services={services} routes={routes} onRetryLaunch={showFirstScreen} {...launchResult} {...props} />
  }

  return { App, services }
}
