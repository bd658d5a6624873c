// The picture of a square switch. The thumb's position carries the state as well as the colour.

import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH } from '#src/styles/metrics.js'
import { feedbackTiming } from '#src/styles/motion.js'

const THUMB_TRAVEL = 18

export function SwitchTrack ({ value, isDisabled }) {
  const { colors, isDisplay } = useAppTheme()
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, feedbackTiming) }] }))
  const trackStyle = {
    borderColor: value && !isDisplay ? colors.selected : colors.outline,
    backgroundColor: value ? colors.selected : 'transparent',
    opacity: isDisabled ? 0.4 : 1
  }

  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, { backgroundColor: value ? colors.onSelected : colors.outline }, thumbStyle]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { width: 42, height: 24, padding: 3, borderWidth: BORDER_WIDTH },
  thumb: { width: 16, height: 16 }
})
