// The current audio output: 'speaker', 'wired' or 'bluetooth', and null until it is known.

import { useEffect, useState } from 'react'

import { useServices } from './useServices.js'

// Android has no route event, and iOS sends none before the session has been used.
const POLL_INTERVAL_MS = 1000

export function useOutputType () {
  const { audioSession } = useServices().platform
  const [outputType, setOutputType] = useState(null)

  useEffect(() => {
    const applyRoute = (route) => setOutputType(route.outputType)
    const pollRoute = () => audioSession.refreshRoute().then(applyRoute)
    const timer = setInterval(pollRoute, POLL_INTERVAL_MS)
    const unsubscribe = audioSession.subscribeToRouteChanges(({ route }) => applyRoute(route))
    pollRoute()
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [audioSession])

  return outputType
}
