// The row of clip colours. It wraps to two rows where eight touch targets do not fit.

import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Touchable } from '#src/components/common/Touchable.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { PAGE_MARGIN, spacing, TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'

const SWATCH_SIZE = 30
const OUTER_MARGIN = (TOUCH_TARGET_SIZE - SWATCH_SIZE) / 2

export function ColorPicker ({ value, onChange }) {
  const { t } = useTranslation()
  const { colors, clipColors } = useAppTheme()
  const { width } = useWindowDimensions()
  const colorNames = Object.keys(clipColors)
  const isSingleRow = colorNames.length * TOUCH_TARGET_SIZE <= width - 2 * (PAGE_MARGIN - OUTER_MARGIN)

  return (
    <View role='radiogroup' aria-label={t('map.menu.color')} style={styles.row}>
      {colorNames.map((color) => (
        <Touchable key={color} role='radio' aria-checked={color === value} label={t(`map.colors.${color}`)} onPress={() => onChange(color)} style={[styles.target, !isSingleRow && styles.wideTarget]}>
          <View style={[styles.ring, { borderColor: color === value ? colors.onSurface : colors.surface }]}>
            <View style={[styles.swatch, { backgroundColor: clipColors[color] }]} />
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -OUTER_MARGIN, paddingBottom: spacing.xs },
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  wideTarget: { width: '25%' },
  ring: { borderWidth: 2, padding: 2 },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE }
})
