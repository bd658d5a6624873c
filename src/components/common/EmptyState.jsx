// Fills an area that has no content: says what to do and offers the action.

import { ScrollView, StyleSheet, View } from 'react-native'
import { spacing } from '#src/styles/metrics.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'

export function EmptyState ({ title, message, icon, illustration, children, style, testID }) {
  return (
    <ScrollView testID={testID} style={style} contentContainerStyle={styles.content} keyboardShouldPersistTaps='handled'>
      {illustration ? <View aria-hidden style={styles.illustration}>{illustration}</View> : null}
      {!illustration && icon ? <Icon icon={icon} size={36} style={styles.icon} /> : null}
      <Text variant='headline'>{title}</Text>
      {message ? <Text variant='bodyLarge' color='onSurfaceVariant'>{message}</Text> : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
    gap: spacing.md
  },
  illustration: { marginBottom: spacing.xl },
  icon: { marginBottom: spacing.xs },
  actions: { marginTop: spacing.md, gap: spacing.md }
})
