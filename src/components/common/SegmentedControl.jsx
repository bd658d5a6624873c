// A row of mutually exclusive options.

import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, TOUCH_TARGET_SIZE, spacing } from '#src/styles/metrics.js'
import { assertLabel } from './controlAccessibility.js'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

// Above this font scale the options take the width of their text and wrap, so that no word is broken.
const MAX_EQUAL_WIDTH_SCALE = 1.2

export function SegmentedControl ({ label, isLabelVisible = false, options, value, onChange, isDisabled = false, style, testID }) {
  assertLabel('SegmentedControl', label)
  const { colors } = useAppTheme()
  const hasEqualWidths = useWindowDimensions().fontScale <= MAX_EQUAL_WIDTH_SCALE

  function renderOption (option) {
    const isSelected = option.value === value
    const isOptionDisabled = isDisabled || Boolean(option.isDisabled)
    const unselectedColor = isOptionDisabled ? 'onSurfaceDisabled' : 'onSurface'
    return (
      <Touchable
        key={String(option.value)}
        role='radio'
        label={option.accessibilityLabel ?? option.label}
        aria-checked={isSelected}
        isDisabled={isOptionDisabled}
        onPress={() => onChange(option.value)}
        style={[styles.option, hasEqualWidths && styles.equalWidth, isSelected && { backgroundColor: isOptionDisabled ? colors.outline : colors.selected }]}
      >
        <Text variant='bodySmall' align='center' isBold={isSelected} color={isSelected ? 'onSelected' : unselectedColor}>
          {option.label}
        </Text>
      </Touchable>
    )
  }

  return (
    <View testID={testID} style={[styles.control, style]}>
      {isLabelVisible && <Text variant='bodySmall'>{label}</Text>}
      <View role='radiogroup' aria-label={label} style={[styles.options, { borderColor: colors.outline }]}>{options.map(renderOption)}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  control: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: BORDER_WIDTH },
  equalWidth: { flexBasis: 0, paddingHorizontal: spacing.xs },
  option: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingVertical: spacing.xs, paddingHorizontal: spacing.sm }
})
