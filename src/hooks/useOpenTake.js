// Ties the open take to the Recorder page: opens it from the location's parameters, keeps the
// screen awake, and closes it when the page goes away.

import { useEffect, useRef, useState } from 'react'
import { useSelector } from 'react-redux'
import { useLocation } from 'react-router-native'

import { enterRecorder, leaveRecorder } from '#src/actions/recording.js'
import { selectTake } from '#src/store/recorder.js'

import { useServices } from './useServices.js'

function parseParameters (search) {
  const parameters = new URLSearchParams(search)
  return Object.fromEntries(['projectId', 'replaceClipId', 'layerClipId', 'autoStart'].map((name) => [name, parameters.get(name)]))
}

/** Returns `{ take, error }`. After Save or Discard, `take` keeps its last value until the page is replaced. */
export function useOpenTake () {
  const services = useServices()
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
    return () => {
      services.platform.keepAwake.deactivate()
      leaveRecorder(services)
    }
  }, [services])

  return { take: take ?? lastTake, error }
}
