// The base of sheets and dialogs. Renders above the page in the page's theme, takes the back action,
// and keeps its last content, inert, for the duration of the exit animation.

import { useEffect, useLayoutEffect, useRef, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Portal, ThemeProvider } from 'react-native-paper'
import { useSharedValue, withTiming } from 'react-native-reanimated'
import { backPriorities, useBackHandler } from '#src/hooks/useBackHandler.js'
import { usePageTheme } from '#src/hooks/usePageTheme.js'
import { useShell } from '#src/hooks/useShell.js'
import { MOVEMENT_DURATION_MS, movementTiming } from '#src/styles/motion.js'

// `renderSurface` receives `progress` (a shared value from 0, hidden, to 1, shown) and the retained `content`.
function MountedOverlay ({ isVisible, setIsMounted, onDismiss, content, renderSurface }) {
  const theme = usePageTheme()
  const { registerOverlay } = useShell().layout
  const progress = useSharedValue(0)
  const lastContentRef = useRef(content)
  useBackHandler(() => onDismiss?.(), isVisible, backPriorities.overlay)

  useLayoutEffect(() => {
    if (isVisible) lastContentRef.current = content
  })

  // A field behind the overlay would keep the keyboard and its input. This runs before the portal mounts a field with autoFocus.
  useLayoutEffect(() => {
    if (isVisible) Keyboard.dismiss()
  }, [isVisible])

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, movementTiming))
    if (isVisible) return registerOverlay()
    const timeout = setTimeout(() => setIsMounted(false), MOVEMENT_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [isVisible, progress, registerOverlay, setIsMounted])

  return (
    <Portal>
      <ThemeProvider theme={theme}>
        <View aria-hidden={!isVisible} style={[StyleSheet.absoluteFill, !isVisible && styles.inert]}>
          {renderSurface({ progress, content: isVisible ? content : lastContentRef.current })}
        </View>
      </ThemeProvider>
    </Portal>
  )
}

export function Overlay ({ isVisible, ...overlayProps }) {
  const [isMounted, setIsMounted] = useState(false)
  if (isVisible && !isMounted) setIsMounted(true)
  if (!isMounted) return null

  return <MountedOverlay isVisible={Boolean(isVisible)} setIsMounted={setIsMounted} {...overlayProps} />
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' }
})
