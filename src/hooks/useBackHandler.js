// Takes over the system's back action (Android's button, the iOS edge swipe) while enabled.
// The highest priority wins, and among equals the handler enabled last.

import { useEffect } from 'react'
import { useShell } from './useShell.js'
import { useStableCallback } from './useStableCallback.js'

export const backPriorities = { header: 0, page: 1, overlay: 2 }

export function useBackHandler (handler, isEnabled = true, priority = backPriorities.page) {
  const { backHandlers } = useShell()
  const stableHandler = useStableCallback(handler)

  useEffect(() => {
    if (isEnabled) return backHandlers.register({ handler: stableHandler, priority })
  }, [backHandlers, stableHandler, isEnabled, priority])
}
