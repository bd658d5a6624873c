// A modal card with a headline, a message and stacked actions. Without `onDismiss` only an action closes it.
// It uses the Modal that Paper's Dialog wraps, because the Dialog gives its scrim a fixed English name.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'
import { Modal } from 'react-native-paper'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAnnouncement } from '#src/hooks/useAnnouncement.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, spacing } from '#src/styles/metrics.js'
import { DialogActions } from './DialogActions.jsx'
import { Icon } from './Icon.jsx'
import { Overlay } from './Overlay.jsx'
import { Text } from './Text.jsx'

const MAX_DIALOG_WIDTH = 400

function DialogSurface ({ progress, isVisible, onDismiss, isScrimDismissable = true, title, message, icon, actions = [], children, style, testID }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  const insets = useSafeAreaInsets()
  const windowSize = useWindowDimensions()
  const [availableHeight, setAvailableHeight] = useState(windowSize.height)
  useAnnouncement(title)

  // On iOS, Paper's surface is two nested views and the inner one neither shrinks nor centres, so the size is explicit.
  const width = Math.min(MAX_DIALOG_WIDTH, windowSize.width - 2 * spacing.xl)
  const maxHeight = availableHeight - insets.top - insets.bottom - 2 * spacing.sm

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]} onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        dismissable={Boolean(onDismiss) && isScrimDismissable}
        dismissableBackButton={Boolean(onDismiss)}
        testID={testID}
        overlayAccessibilityLabel={t('common.dismiss')}
        contentContainerStyle={[styles.dialog, { width, backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}
      >
        <View role='dialog' aria-label={title} style={{ maxHeight }}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps='handled' alwaysBounceVertical={false}>
            {icon ? <Icon icon={icon} size={32} /> : null}
            <Text role='heading' variant='title'>{title}</Text>
            {message ? <Text color='onSurfaceVariant'>{message}</Text> : null}
            {children}
            {actions.length > 0 && <DialogActions actions={actions} />}
          </ScrollView>
        </View>
      </Modal>
    </Animated.View>
  )
}

export function Dialog ({ isVisible, onDismiss, ...dialogProps }) {
  return (
    <Overlay
      isVisible={isVisible}
      onDismiss={onDismiss}
      content={dialogProps}
      renderSurface={({ progress, content }) => <DialogSurface progress={progress} isVisible={Boolean(isVisible)} onDismiss={onDismiss} {...content} />}
    />
  )
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderWidth: BORDER_WIDTH },
  content: { padding: spacing.xl, gap: spacing.md }
})
