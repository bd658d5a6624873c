// The base pressable: requires an accessible name and shows an overlay while pressed.

import { Pressable, StyleSheet, View } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { assertLabel } from './controlAccessibility.js'

export function Touchable ({ label, role = 'button', isDisabled = false, pressedOverlayStyle, children, ...pressableProps }) {
  assertLabel('Touchable', label)
  const { colors } = useAppTheme()

  return (
    <Pressable role={role} aria-label={label} disabled={isDisabled} {...pressableProps}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[styles.overlay, { backgroundColor: colors.pressed }, pressedOverlayStyle]} />}
        </>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
})
