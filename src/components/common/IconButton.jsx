// A 44-point button that shows only an icon.

import { StyleSheet } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'
import { getToggleProps } from './controlAccessibility.js'
import { Icon } from './Icon.jsx'
import { Touchable } from './Touchable.jsx'

export function IconButton ({ icon, variant = 'plain', isSelected, isDisabled = false, isIconFilled, color = 'onSurface', iconSize = 22, style, ...touchableProps }) {
  const { colors, isDisplay } = useAppTheme()
  const enabledColor = isSelected ? 'onSelected' : color

  return (
    <Touchable
      isDisabled={isDisabled}
      style={[
        styles.button,
        variant === 'outlined' && { borderColor: colors.outlineVariant, backgroundColor: isDisplay ? 'transparent' : colors.surface },
        isSelected && { backgroundColor: colors.selected, borderColor: isDisplay ? colors.primary : colors.selected },
        style
      ]}
      {...getToggleProps(isSelected)}
      {...touchableProps}
    >
      <Icon icon={icon} size={iconSize} isFilled={isIconFilled} color={isDisabled ? 'onSurfaceDisabled' : enabledColor} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent'
  }
})
