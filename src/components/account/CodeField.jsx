// The six boxes of the sign-in code. One text input lies over them, so that paste, autofill and
// screen readers see a single field.

import { SIGN_IN_CODE_LENGTH } from '@riffatlas/functions/shared/account.js'
import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { readTypedCode } from '#src/auth/readTypedCode.js'
import { FieldError } from '#src/components/common/FieldError.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, spacing } from '#src/styles/metrics.js'

export function CodeField ({ label, value, error, onChange, onSubmit }) {
  const { colors, dark } = useAppTheme()
  const [isFocused, setIsFocused] = useState(false)

  function getBoxStyle (index) {
    const isNext = isFocused && index === value.length
    const validBorderColor = isNext ? colors.onSurface : colors.outline
    return { backgroundColor: colors.surface, borderColor: error ? colors.error : validBorderColor, borderWidth: isNext ? 2 * BORDER_WIDTH : BORDER_WIDTH }
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View key={index} style={styles.cell}>
              <View style={[StyleSheet.absoluteFill, getBoxStyle(index)]} />
              <Text variant='display' maxFontSizeMultiplier={1.3}>{value[index] ?? ' '}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={(text) => onChange(readTypedCode({ previousCode: value, text }))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode='numeric'
          autoComplete='one-time-code'
          keyboardAppearance={dark ? 'dark' : 'light'}
          submitBehavior='submit'
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
        />
      </View>
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center' },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02 }
})
