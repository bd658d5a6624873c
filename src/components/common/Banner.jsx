// A full-width strip that reports a lasting condition, with an optional action.

import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'
import { Banner as PaperBanner } from 'react-native-paper'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { spacing } from '#src/styles/metrics.js'
import { MAX_PINNED_FONT_SCALE } from '#src/styles/typography.js'
import { Button } from './Button.jsx'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'

const TONES = {
  warning: { background: 'warningContainer', color: 'warning', defaultIcon: TriangleAlert },
  error: { background: 'errorContainer', color: 'error', defaultIcon: CircleAlert },
  info: { background: 'surfaceVariant', color: 'onSurface', defaultIcon: Info }
}

export function Banner ({ message, tone = 'warning', icon, actionLabel, onAction, style, testID }) {
  const { colors } = useAppTheme()
  const { background, color, defaultIcon } = TONES[tone]

  return (
    <View testID={testID} style={[styles.strip, { backgroundColor: colors[background] }, style]}>
      <View style={styles.message}>
        <PaperBanner
          visible
          elevation={0}
          icon={() => <Icon icon={icon ?? defaultIcon} size={18} color={color} style={styles.icon} />}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          contentStyle={styles.paperContent}
        >
          <Text variant='bodySmall' color={color} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>{message}</Text>
        </PaperBanner>
      </View>
      {actionLabel ? <Button variant='text' label={actionLabel} onPress={onAction} style={styles.action} /> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  message: { flex: 1 },
  // Reduces Material's vertical margins (24 above, 16 below) to 10 points each.
  paperContent: { marginTop: -14, marginBottom: -6 },
  icon: { marginRight: -spacing.xs },
  action: { maxWidth: '40%', marginRight: spacing.sm }
})
