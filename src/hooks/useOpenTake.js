// Ties the open take to the Recorder page: opens it from the location's parameters, keeps the
// screen awake, and closes it when the user navigates elsewhere.

import { useEffect, useRef, useState } from 'react'
import { useSelector } from 'react-redux'
import { useLocation } from 'react-router-native'

import { enterRecorder, leaveRecorder } from '#src/actions/recording.js'
import { paths } from '#src/paths.js'
import { selectTake } from '#src/store/recorder.js'

import { useServices } from './useServices.js'
import { useShell } from './useShell.js'

const TAKE_PATHNAMES = [paths.recorder(), paths.takeEditor()]

function parseParameters (search) {
  const parameters = new URLSearchParams(search)
  return Object.fromEntries(['projectId', 'replaceClipId', 'layerClipId', 'autoStart'].map((name) => [name, parameters.get(name)]))
}

/** Returns `{ take, error }`. After Save or Discard, `take` keeps its last value until the page is replaced. */
export function useOpenTake () {
  const services = useServices()
  const { router } = useShell().navigation
  const location = useLocation()
  const take = useSelector(selectTake)
  const [lastTake, setLastTake] = useState(take)
  const [error, setError] = useState(null)
  const hasEnteredRef = useRef(false)
  if (take && take !== lastTake) setLastTake(take)

  useEffect(() => {
    const controller = new AbortController()
    enterRecorder(services, { ...parseParameters(location.search), isRepeated: hasEnteredRef.current, signal: controller.signal })
      .catch((enterError) => controller.signal.aborted || setError(enterError))
    hasEnteredRef.current = true
    return () => controller.abort()
  }, [services, location.key, location.search])

  useEffect(() => {
    services.platform.keepAwake.activate()
    return () => { services.platform.keepAwake.deactivate() }
  }, [services])

  // Outlives the page, which also unmounts for Trim and when Android recreates its activity during a take.
  useEffect(() => {
    const unsubscribe = router.subscribe(({ location: { pathname } }) => {
      if (TAKE_PATHNAMES.includes(pathname)) return
      unsubscribe()
      leaveRecorder(services)
    })
  }, [services, router])

  return { take: take ?? lastTake, error }
}
