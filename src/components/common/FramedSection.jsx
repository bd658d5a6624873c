// A hairline frame with its label on the top border. The border is drawn around the label, so it works on any background.

import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, spacing } from '#src/styles/metrics.js'
import { Text } from './Text.jsx'

export function FramedSection ({ label, children, contentStyle, style, testID }) {
  const { colors } = useAppTheme()
  const borderStyle = { borderColor: colors.outlineVariant }

  return (
    <View testID={testID} style={style}>
      <View style={styles.labelRow}>
        <View style={styles.leftCorner}>
          <View style={styles.half} />
          <View style={[styles.half, styles.leftCornerBorder, borderStyle]} />
        </View>
        <Text role='heading' variant='label' style={styles.label}>{label}</Text>
        <View style={styles.rightCorner}>
          <View style={styles.half} />
          <View style={[styles.half, styles.rightCornerBorder, borderStyle]} />
        </View>
      </View>
      <View style={[styles.frame, borderStyle]}>
        <View style={[styles.content, contentStyle]}>{children}</View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row' },
  label: { flexShrink: 1, paddingHorizontal: 6 },
  half: { flex: 1 },
  leftCorner: { width: 9 },
  leftCornerBorder: { borderTopWidth: BORDER_WIDTH, borderLeftWidth: BORDER_WIDTH },
  rightCorner: { flexGrow: 1, minWidth: 9 },
  rightCornerBorder: { borderTopWidth: BORDER_WIDTH, borderRightWidth: BORDER_WIDTH },
  frame: { borderWidth: BORDER_WIDTH, borderTopWidth: 0 },
  content: { padding: 14, marginTop: -spacing.xs }
})
