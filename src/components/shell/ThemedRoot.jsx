// Applies the selected theme to Paper, the status bar and the window's background.

import { useMemo } from 'react'
import { StatusBar, StyleSheet, View } from 'react-native'
import { PaperProvider, ThemeProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { usePageTheme } from '#src/hooks/usePageTheme.js'

export function ThemedRoot ({ children }) {
  const pageTheme = usePageTheme()
  const isMotionReduced = useReducedMotion()
  // PaperProvider ignores reduced motion once it is given a theme, and overwrites the theme's animation scale.
  const theme = useMemo(() => ({ ...pageTheme, animation: { scale: isMotionReduced ? 0 : 1 } }), [pageTheme, isMotionReduced])

  return (
    <PaperProvider theme={theme}>
      <ThemeProvider theme={theme}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>{children}</View>
      </ThemeProvider>
    </PaperProvider>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
