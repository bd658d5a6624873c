// Returns a function of constant identity that calls the latest `callback`.

import { useCallback, useInsertionEffect, useRef } from 'react'

export function useStableCallback (callback) {
  const callbackRef = useRef(callback)
  useInsertionEffect(() => {
    callbackRef.current = callback
  })
  return useCallback((...parameters) => callbackRef.current(...parameters), [])
}
