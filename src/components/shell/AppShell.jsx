// The root component: every provider, and the router.

import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'
import { RouterProvider } from 'react-router-native'
import { ServicesContext } from '#src/hooks/useServices.js'
import { ShellContext } from '#src/hooks/useShell.js'
import { paths } from '#src/paths.js'
import { createBackHandlers } from './backHandlers.js'
import { createRouter } from './createRouter.jsx'
import { LaunchErrorScreen } from './LaunchErrorScreen.jsx'
import { createLayoutState } from './layoutState.js'
import { createNavigation } from './navigation.js'
import { ThemedRoot } from './ThemedRoot.jsx'

const ROUTER_FUTURE_FLAGS = { v7_startTransition: false }

// A request is attempted while offline too, so that its screen shows the failure instead of waiting.
function createQueryClient () {
  return new QueryClient({ defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } } })
}

function createShell ({ routes, initialPath }) {
  return {
    navigation: createNavigation(createRouter({ routes, initialPath })),
    backHandlers: createBackHandlers(),
    layout: createLayoutState(),
    noticeCallbacks: new Map()
  }
}

/** `onRouterReady` receives the router, for navigating from outside React. */
export function AppShell ({ services, routes, initialPath = paths.home(), launchError, onRetryLaunch, onRouterReady }) {
  const [shell] = useState(() => createShell({ routes, initialPath }))
  const [queryClient] = useState(createQueryClient)
  const { router } = shell.navigation

  useEffect(() => () => queryClient.clear(), [queryClient])

  useEffect(() => {
    onRouterReady?.(router)
  }, [onRouterReady, router])

  useEffect(() => {
    services.i18n.refreshLanguage()
    return services.platform.appState.subscribe((appState) => {
      if (appState === 'active') services.i18n.refreshLanguage()
    })
  }, [services])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={services.store}>
            <QueryClientProvider client={queryClient}>
              <I18nextProvider i18n={services.i18n}>
                <ShellContext value={shell}>
                  <ThemedRoot>
                    {launchError ? <LaunchErrorScreen error={launchError} onRetry={onRetryLaunch} /> : <RouterProvider router={router} future={ROUTER_FUTURE_FLAGS} />}
                  </ThemedRoot>
                </ShellContext>
              </I18nextProvider>
            </QueryClientProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
