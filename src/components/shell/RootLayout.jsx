// Surrounds every page with the system's back action, links, the keyboard inset and the snackbar.

import { useEffect } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { Outlet, useLocation } from 'react-router-native'
import { ResumedExportSheet } from '#src/components/store/ResumedExportSheet.jsx'
import { useServices } from '#src/hooks/useServices.js'
import { useShell } from '#src/hooks/useShell.js'
import { useStableCallback } from '#src/hooks/useStableCallback.js'
import { paths } from '#src/paths.js'
import { EdgeSwipe } from './EdgeSwipe.jsx'
import { NoticeHost } from './NoticeHost.jsx'
import { PageTransition } from './PageTransition.jsx'

export function RootLayout () {
  const { platform } = useServices()
  const { navigation, backHandlers } = useShell()
  const isHome = useLocation().pathname === paths.home()

  // Returning false on Home lets Android leave the app.
  const handleBack = useStableCallback(() => {
    if (backHandlers.runTopHandler()) return true
    if (!isHome) navigation.goBack(paths.home())
    return !isHome
  })

  useEffect(() => platform.backButton.subscribe(handleBack), [platform, handleBack])
  useEffect(() => platform.links.subscribe(navigation.openUrl), [platform, navigation])

  // Android draws edge to edge and does not resize the window for the keyboard, so both systems need the padding.
  return (
    <KeyboardAvoidingView behavior='padding' style={styles.fill}>
      <View style={styles.fill}>
        <EdgeSwipe isEnabled={platform.os === 'ios' && !isHome} onSwipe={handleBack}>
          <PageTransition>
            <Outlet />
          </PageTransition>
        </EdgeSwipe>
        <ResumedExportSheet />
        <NoticeHost />
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
