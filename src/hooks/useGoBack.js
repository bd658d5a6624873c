// Returns to the previous screen, or to `fallbackPath` when the app was opened on this one.

import { useCallback } from 'react'
import { paths } from '#src/paths.js'
import { useShell } from './useShell.js'

export function useGoBack (fallbackPath = paths.home()) {
  const { navigation } = useShell()
  return useCallback(() => navigation.goBack(fallbackPath), [navigation, fallbackPath])
}
