// Shows the part of its children to the left of a shared progress value. It moves by transforms only,
// so a moving playhead causes no layout.

import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

export function ProgressMask ({ progress, width, children }) {
  const maskStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (progress.get() - 1) * width }] }))
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - progress.get()) * width }] }))

  return (
    <Animated.View style={[styles.mask, { width }, maskStyle]}>
      <Animated.View style={contentStyle}>{children}</Animated.View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  mask: { position: 'absolute', top: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' }
})
