// The dark panel for anything live. Its children read the display roles from the theme.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { ThemeProvider } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Defs, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg'
import { displayTheme } from '#src/styles/themes.js'

const SCAN_LINE_PITCH = 3
const { colors } = displayTheme

// Has no props, so it renders once however often the panel's content changes.
const Backdrop = memo(function Backdrop () {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width='100%' height='100%'>
        <Defs>
          <RadialGradient id='displayGradient' cx='50%' cy='45%' fx='50%' fy='45%' r='75%'>
            <Stop offset='0' stopColor={colors.surface} />
            <Stop offset='0.6' stopColor={colors.background} />
            <Stop offset='1' stopColor={colors.surfaceVariant} />
          </RadialGradient>
          <Pattern id='displayScanLines' width={96} height={SCAN_LINE_PITCH} patternUnits='userSpaceOnUse'>
            <Rect width={96} height={1} fill={colors.surfaceVariant} fillOpacity={0.45} />
          </Pattern>
        </Defs>
        <Rect width='100%' height='100%' fill='url(#displayGradient)' />
        <Rect width='100%' height='100%' fill='url(#displayScanLines)' />
      </Svg>
    </View>
  )
})

function getBottomPadding (style) {
  const { paddingBottom, paddingVertical, padding } = StyleSheet.flatten(style) ?? {}
  return paddingBottom ?? paddingVertical ?? padding ?? 0
}

export function DisplayPanel ({ children, hasBottomInset = false, style, ...viewProps }) {
  const insets = useSafeAreaInsets()

  return (
    <ThemeProvider theme={displayTheme}>
      <View style={[styles.panel, style, hasBottomInset && { paddingBottom: getBottomPadding(style) + insets.bottom }]} {...viewProps}>
        <Backdrop />
        {children}
      </View>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.background, overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
})
