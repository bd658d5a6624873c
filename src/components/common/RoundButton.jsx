// The record and play buttons, which are the only circles in the app.

import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { withOpacity } from '#src/styles/colorUtilities.js'
import { Icon } from './Icon.jsx'
import { Spinner } from './Spinner.jsx'
import { Touchable } from './Touchable.jsx'

function createCircleStyle (diameter) {
  return { width: diameter, height: diameter, borderRadius: diameter / 2 }
}

function getRingStyle ({ theme: { colors, isDisplay }, variant }) {
  if (variant === 'filled') return { backgroundColor: colors.primary }
  if (variant === 'outlined') return { borderWidth: 1, borderColor: colors.primary }
  return {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    boxShadow: isDisplay ? `0 0 16px ${withOpacity(colors.primary, 0.3)}` : undefined
  }
}

export function RoundButton ({ label, onPress, icon, variant = 'filled', size = 56, isDisabled = false, isLoading = false, style, testID }) {
  const theme = useAppTheme()
  const glyphColor = variant === 'filled' ? theme.colors.onPrimary : theme.colors.primary
  const buttonStyle = [styles.button, createCircleStyle(size), getRingStyle({ theme, variant }), isDisabled && styles.disabled, style]
  const glyphSize = Math.round(size * 0.4)
  const discDiameter = 2 * Math.round(size * (variant === 'record' ? 0.39 : 0.17))

  let glyph = <View style={[createCircleStyle(discDiameter), { backgroundColor: glyphColor }]} />
  if (icon) glyph = <Icon icon={icon} size={glyphSize} color={glyphColor} isFilled />
  if (isLoading) glyph = <Spinner size={glyphSize} color={glyphColor} />

  if (!onPress) return <View aria-hidden style={buttonStyle} testID={testID}>{glyph}</View>

  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      aria-busy={isLoading}
      testID={testID}
      style={buttonStyle}
      pressedOverlayStyle={{ borderRadius: size / 2 }}
    >
      {glyph}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 }
})
