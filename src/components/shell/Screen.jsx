// One page with its overlays. They share a portal host, so an overlay has the page's route and unmounts with it.

import { useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useLocation } from 'react-router-native'
import { useShell } from '#src/hooks/useShell.js'

function PageLayer ({ children }) {
  const { layout } = useShell()
  const hasOverlay = useSyncExternalStore(layout.subscribe, layout.hasOverlay)
  return <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>{children}</View>
}

export function Screen ({ getPage }) {
  const { pathname } = useLocation()
  const PageComponent = getPage()

  return (
    <Portal.Host key={pathname}>
      <PageLayer>
        <PageComponent />
      </PageLayer>
    </Portal.Host>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
