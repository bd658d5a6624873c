// The error line below a field.

import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '#src/hooks/useAnnouncement.js'
import { spacing } from '#src/styles/metrics.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'

export function FieldError ({ message, style, testID }) {
  useAnnouncement(message)
  if (!message) return null

  return (
    <View accessible role='alert' testID={testID} style={[styles.row, style]}>
      <Icon icon={CircleAlert} size={16} color='error' style={styles.icon} />
      <Text variant='bodySmall' color='error' style={styles.message}>{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: 1 },
  message: { flex: 1 }
})
