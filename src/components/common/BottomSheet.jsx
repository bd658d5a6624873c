// A sheet that rises from the bottom edge. Dragging its header down, the scrim and the back action dismiss it.

import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useStableCallback } from '#src/hooks/useStableCallback.js'
import { BORDER_WIDTH, MAX_CONTENT_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'
import { movementTiming } from '#src/styles/motion.js'
import { MAX_PINNED_FONT_SCALE } from '#src/styles/typography.js'
import { Overlay } from './Overlay.jsx'
import { Text } from './Text.jsx'

const DISMISS_DISTANCE = 80
const DISMISS_VELOCITY = 800

function SheetSurface ({ progress, onDismiss, title, subtitle, headerAction, accessibilityLabel = title, footer, isScrollable = true, children, style, testID }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const insets = useSafeAreaInsets()
  const { height: windowHeight } = useWindowDimensions()
  const sheetHeight = useSharedValue(windowHeight)
  const dragDistance = useSharedValue(0)
  const dismiss = useStableCallback(() => onDismiss?.())

  const pan = usePanGesture({
    activeOffsetY: [-8, 8],
    onUpdate: (event) => {
      'worklet'
      dragDistance.set(Math.max(0, event.translationY))
    },
    onDeactivate: (event) => {
      'worklet'
      const isDismissed = !event.canceled && (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY)
      if (isDismissed) scheduleOnRN(dismiss)
      dragDistance.set(withTiming(0, movementTiming))
    }
  })

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * sheetHeight.get() + dragDistance.get() }] }))
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
    paddingBottom: Math.max(insets.bottom, spacing.sm)
  }

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, scrimStyle]}>
        <Pressable role='button' aria-label={t('common.dismiss')} onPress={dismiss} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        role='dialog'
        aria-label={accessibilityLabel}
        onAccessibilityEscape={dismiss}
        onLayout={({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height)}
        testID={testID}
        style={[styles.sheet, surfaceStyle, style, sheetStyle]}
      >
        <GestureDetector gesture={pan}>
          <View collapsable={false}>
            <View style={[styles.grip, { backgroundColor: colors.outlineVariant }]} />
            {title
              ? (
                <View style={styles.header}>
                  <View style={styles.titles}>
                    <Text role='heading' variant='title' numberOfLines={2} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>{title}</Text>
                    {subtitle ? <Text variant='meta' numberOfLines={2} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>{subtitle}</Text> : null}
                  </View>
                  {headerAction ? <View style={styles.headerAction}>{headerAction}</View> : null}
                </View>
                )
              : null}
          </View>
        </GestureDetector>
        {isScrollable
          ? <ScrollView style={styles.body} contentContainerStyle={styles.margins} keyboardShouldPersistTaps='handled' alwaysBounceVertical={false}>{children}</ScrollView>
          : <View style={[styles.body, styles.margins]}>{children}</View>}
        {footer ? <View style={[styles.margins, styles.footer]}>{footer}</View> : null}
      </Animated.View>
    </View>
  )
}

export function BottomSheet ({ isVisible, onDismiss, ...sheetProps }) {
  return (
    <Overlay
      isVisible={isVisible}
      onDismiss={onDismiss}
      content={sheetProps}
      renderSurface={({ progress, content }) => <SheetSurface progress={progress} onDismiss={onDismiss} {...content} />}
    />
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { flex: 1 },
  sheet: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, borderTopWidth: BORDER_WIDTH },
  grip: { alignSelf: 'center', width: 36, height: 3, marginTop: spacing.sm, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: PAGE_MARGIN, paddingBottom: spacing.sm },
  titles: { flex: 1, gap: 2 },
  headerAction: { marginRight: -6 },
  body: { flexGrow: 0, flexShrink: 1 },
  margins: { paddingHorizontal: PAGE_MARGIN },
  footer: { paddingTop: spacing.lg, paddingBottom: spacing.sm }
})
