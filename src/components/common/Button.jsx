// The labelled button, in every variant and state.

import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button as PaperButton } from 'react-native-paper'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, CONTROL_HEIGHT, TOUCH_TARGET_SIZE, spacing } from '#src/styles/metrics.js'
import { assertLabel, getAccessibleName, getToggleProps } from './controlAccessibility.js'
import { Icon } from './Icon.jsx'
import { Spinner } from './Spinner.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

// The left margin of the icon slot in Paper's compact text button.
const PAPER_ICON_MARGIN = 6

function getAppearance ({ theme: { colors, isDisplay }, variant, isSelected, isDisabled }) {
  if (isDisabled) {
    return {
      backgroundColor: variant === 'primary' ? colors.divider : 'transparent',
      borderColor: variant === 'text' || variant === 'primary' ? 'transparent' : colors.outlineVariant,
      textColor: variant === 'primary' ? colors.outline : colors.onSurfaceDisabled
    }
  }
  if (isSelected) {
    return { backgroundColor: colors.selected, borderColor: isDisplay ? colors.primary : colors.selected, textColor: colors.onSelected }
  }
  return {
    primary: { backgroundColor: colors.primary, borderColor: colors.primary, textColor: colors.onPrimary },
    outlined: { backgroundColor: 'transparent', borderColor: colors.outline, textColor: colors.onSurface },
    text: { backgroundColor: 'transparent', borderColor: 'transparent', textColor: colors.onSurface },
    danger: { backgroundColor: 'transparent', borderColor: colors.error, textColor: colors.error }
  }[variant]
}

export function Button ({
  label, onPress, variant = 'outlined', icon, isIconFilled, isSelected, isLoading = false, isLocked = false,
  isDisabled = false, isCompact = false, accessibilityLabel = label, style, testID
}) {
  assertLabel('Button', accessibilityLabel)
  const { t } = useTranslation()
  const theme = useAppTheme()
  const { textColor, ...colorStyle } = getAppearance({ theme, variant, isSelected, isDisabled })
  const name = getAccessibleName({ t, label: accessibilityLabel, isLocked })
  const isText = variant === 'text'
  const paddingHorizontal = isText ? spacing.sm : isCompact ? spacing.md : 14
  const minHeight = isCompact || isText ? TOUCH_TARGET_SIZE : CONTROL_HEIGHT

  const content = (
    <View style={styles.content}>
      {isLoading && <Spinner size={16} color={textColor} />}
      {!isLoading && icon && <Icon icon={icon} size={16} color={textColor} isFilled={isIconFilled} />}
      <Text variant={isText ? 'buttonSmall' : 'button'} color={textColor} align='center' style={styles.label}>{label}</Text>
      {isLocked && <Icon icon={Lock} size={14} color={textColor} />}
    </View>
  )

  // Paper's Button cannot expose a toggle state to screen readers.
  if (isSelected !== undefined) {
    return (
      <Touchable
        label={name}
        onPress={onPress}
        isDisabled={isDisabled || isLoading}
        testID={testID}
        style={[styles.toggle, colorStyle, { minHeight, paddingHorizontal }, style]}
        {...getToggleProps(isSelected)}
      >
        {content}
      </Touchable>
    )
  }

  // Paper truncates its label to one line. The content goes in the icon slot, where it wraps at large font scales.
  return (
    <View style={style}>
      <PaperButton
        compact
        icon={() => content}
        accessibilityLabel={name}
        onPress={onPress}
        disabled={isDisabled || isLoading}
        rippleColor={theme.colors.pressed}
        testID={testID}
        style={{ backgroundColor: colorStyle.backgroundColor }}
        labelStyle={styles.paperLabel}
        contentStyle={[
          styles.paperContent,
          { borderColor: colorStyle.borderColor, minHeight, paddingLeft: paddingHorizontal - PAPER_ICON_MARGIN, paddingRight: paddingHorizontal }
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 7, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
  toggle: { minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center', borderWidth: BORDER_WIDTH },
  paperContent: { flexDirection: 'column', alignItems: 'stretch', minWidth: TOUCH_TARGET_SIZE, borderWidth: BORDER_WIDTH },
  paperLabel: { display: 'none' }
})
