// A toolbar button: an icon above its label.

import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { TOUCH_TARGET_SIZE, spacing } from '#src/styles/metrics.js'
import { getAccessibleName, getToggleProps } from './controlAccessibility.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

// Five tools share a 320-point row, which limits how far their labels can grow.
export const MAX_LABEL_SCALE = 1.3

export function ToolButton ({ icon, label, accessibilityLabel = label, isLocked = false, isDisabled = false, isSelected, style, ...touchableProps }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const enabledColor = isSelected ? 'onSelected' : 'onSurface'
  const color = isDisabled ? 'onSurfaceDisabled' : enabledColor

  return (
    <Touchable
      label={getAccessibleName({ t, label: accessibilityLabel, isLocked })}
      isDisabled={isDisabled}
      style={[styles.button, isSelected && { backgroundColor: colors.selected }, style]}
      {...getToggleProps(isSelected)}
      {...touchableProps}
    >
      <View>
        <Icon icon={icon} size={21} color={color} />
        {isLocked && <Icon icon={Lock} size={12} color='onSurfaceVariant' style={styles.lock} />}
      </View>
      <Text variant='caption' color={color} align='center' maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.label}>{label}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { minWidth: TOUCH_TARGET_SIZE, minHeight: 52, alignItems: 'center', gap: spacing.xs, paddingVertical: 6 },
  label: { maxWidth: '100%' },
  lock: { position: 'absolute', top: -3, right: -12 }
})
