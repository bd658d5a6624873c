// The line across the lanes at the playback position. Mount it only while the group is playing or paused.

import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { usePlayhead } from '#src/hooks/usePlayhead.js'

export function LayerPlayhead ({ pointsPerFrame }) {
  const { colors } = useAppTheme()
  const playhead = usePlayhead()
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: playhead.get() * pointsPerFrame }] }))

  return <Animated.View style={[styles.line, { backgroundColor: colors.playhead }, animatedStyle]} />
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2, pointerEvents: 'none' }
})
