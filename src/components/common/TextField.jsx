// A labelled text input with its hint or error below it.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, TOUCH_TARGET_SIZE, spacing } from '#src/styles/metrics.js'
import { MAX_FONT_SCALE, getInputTextStyle, textVariants } from '#src/styles/typography.js'
import { assertLabel } from './controlAccessibility.js'
import { FieldError } from './FieldError.jsx'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { ThemedTextInput } from './ThemedTextInput.jsx'

export function TextField ({
  label, isLabelVisible = true, value, placeholder, error, hint, icon, trailing, variant = 'bodyLarge',
  onFocus, onBlur, inputStyle, style, ...inputProps
}) {
  assertLabel('TextField', label)
  const { colors } = useAppTheme()
  const [isFocused, setIsFocused] = useState(false)
  const validBorderColor = isFocused ? colors.onSurface : colors.outline

  function handleFocus (event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      {isLabelVisible && <Text variant='label'>{label}</Text>}
      <View style={[styles.box, { borderColor: error ? colors.error : validBorderColor, backgroundColor: colors.surface }]}>
        {icon ? <Icon icon={icon} size={18} color='onSurfaceVariant' style={styles.icon} /> : null}
        <ThemedTextInput
          label={label}
          error={error}
          value={value}
          placeholder={placeholder}
          maxFontSizeMultiplier={textVariants[variant].maxFontScale ?? MAX_FONT_SCALE}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[getInputTextStyle({ variant, text: value || placeholder }), styles.input, { color: colors.onSurface }, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? <Text variant='meta'>{hint}</Text> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: BORDER_WIDTH },
  icon: { marginLeft: spacing.md },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, outlineStyle: 'solid', outlineWidth: 0 }
})
