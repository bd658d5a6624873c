// The frame of every screen: safe areas, a header, the content and a pinned footer.
// The shell shrinks it above the keyboard.

import { useEffect } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useShell } from '#src/hooks/useShell.js'
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

function Footer ({ style, children }) {
  const { setFooterHeight } = useShell().layout
  useEffect(() => () => setFooterHeight(0), [setFooterHeight])

  return <View style={style} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{children}</View>
}

export function Page ({
  header, footer, children, isScrollable = false, background = 'background', hasFooterInset = true,
  contentStyle, scrollRef, scrollProps, style, testID
}) {
  const { colors } = useAppTheme()
  const insets = useSafeAreaInsets()
  const contentInset = footer || !hasFooterInset ? 0 : insets.bottom
  const footerStyle = { backgroundColor: colors.background, paddingBottom: hasFooterInset ? insets.bottom : 0 }
  const pageStyle = { backgroundColor: colors.background, paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <View testID={testID} style={[styles.fill, pageStyle, style]}>
      {header}
      {isScrollable
        ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps='handled'
            style={[styles.fill, { backgroundColor: colors[background] }]}
            contentContainerStyle={[styles.scrollContent, { paddingBottom: PAGE_MARGIN + contentInset }, contentStyle]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
          )
        : (
          <View style={[styles.fill, { backgroundColor: colors[background], paddingBottom: contentInset }]}>
            <View style={[styles.fill, contentStyle]}>{children}</View>
          </View>
          )}
      {footer ? <Footer style={footerStyle}>{footer}</Footer> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, padding: PAGE_MARGIN, gap: spacing.lg }
})
