// The strip at the bottom of an add-on's card: work in progress, why it is pending, or the last result.

import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import { StyleSheet, View } from 'react-native'

import { Icon } from '#src/components/common/Icon.jsx'
import { Spinner } from '#src/components/common/Spinner.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useAnnouncement } from '#src/hooks/useAnnouncement.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { spacing } from '#src/styles/metrics.js'

const TONES = {
  progress: { background: 'surfaceVariant', color: 'onSurface' },
  info: { background: 'surfaceVariant', color: 'onSurface', icon: Info },
  warning: { background: 'warningContainer', color: 'warning', icon: Info },
  error: { background: 'errorContainer', color: 'error', icon: CircleAlert }
}

export function ProductMessage ({ tone, text }) {
  const { colors } = useAppTheme()
  const { background, color, icon } = TONES[tone]
  useAnnouncement(text)

  return (
    <View accessible role={tone === 'error' ? 'alert' : 'status'} style={[styles.strip, { backgroundColor: colors[background] }]}>
      {icon ? <Icon icon={icon} size={16} color={color} style={styles.icon} /> : <Spinner size={16} color={color} style={styles.icon} />}
      <Text variant='meta' color={color} style={styles.text}>{text}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 10 },
  icon: { marginTop: 1 },
  text: { flex: 1 }
})
