// Holds a navigation to another screen until the user confirms it.
// `shouldConfirm` is a boolean, or a function of `{ currentLocation, nextLocation }`.

import { useCallback, useRef } from 'react'
import { useBlocker } from 'react-router-native'
import { useStableCallback } from './useStableCallback.js'

export function useLeaveConfirmation (shouldConfirm) {
  const isLeaveAllowedRef = useRef(false)
  const shouldBlock = useStableCallback((transition) => {
    if (isLeaveAllowedRef.current || transition.currentLocation.pathname === transition.nextLocation.pathname) return false
    return Boolean(typeof shouldConfirm === 'function' ? shouldConfirm(transition) : shouldConfirm)
  })
  const blocker = useBlocker(shouldBlock)

  const allowLeave = useCallback(() => {
    isLeaveAllowedRef.current = true
  }, [])
  const confirmLeave = useStableCallback(() => blocker.proceed?.())
  const cancelLeave = useStableCallback(() => blocker.reset?.())

  return { isConfirming: blocker.state === 'blocked', confirmLeave, cancelLeave, allowLeave }
}
