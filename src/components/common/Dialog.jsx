// A modal card with a headline, a message and stacked actions. Without `onDismiss` only an action closes it.

import { ScrollView, StyleSheet, View } from 'react-native'
import { Dialog as PaperDialog } from 'react-native-paper'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useAnnouncement } from '#src/hooks/useAnnouncement.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, spacing } from '#src/styles/metrics.js'
import { DialogActions } from './DialogActions.jsx'
import { Icon } from './Icon.jsx'
import { Overlay } from './Overlay.jsx'
import { Text } from './Text.jsx'

function DialogSurface ({ progress, isVisible, onDismiss, isScrimDismissable = true, title, message, icon, actions = [], children, style, testID }) {
  const { colors } = useAppTheme()
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  useAnnouncement(title)

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <PaperDialog
        visible={isVisible}
        onDismiss={onDismiss}
        dismissable={Boolean(onDismiss) && isScrimDismissable}
        dismissableBackButton={Boolean(onDismiss)}
        testID={testID}
        style={[styles.dialog, { borderColor: colors.outlineVariant }, style]}
      >
        <View role='dialog' aria-label={title} style={styles.body}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps='handled' alwaysBounceVertical={false}>
            {icon ? <Icon icon={icon} size={32} /> : null}
            <Text role='heading' variant='title'>{title}</Text>
            {message ? <Text color='onSurfaceVariant'>{message}</Text> : null}
            {children}
            {actions.length > 0 && <DialogActions actions={actions} />}
          </ScrollView>
        </View>
      </PaperDialog>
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
  dialog: { flexShrink: 1, alignSelf: 'center', width: '88%', maxWidth: 400, marginHorizontal: 0, marginVertical: spacing.lg, borderWidth: BORDER_WIDTH },
  body: { flexShrink: 1, marginTop: 0 },
  content: { padding: spacing.xl, gap: spacing.md }
})
