// A bare text input with its accessible name and state, and the theme's cursor and keyboard.

import { TextInput } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'

export function ThemedTextInput ({ label, error, ...inputProps }) {
  const { colors, dark } = useAppTheme()

  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      placeholderTextColor={colors.onSurfaceVariant}
      selectionColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...inputProps}
    />
  )
}
