// A fading outline that points out a node that was just added or looked up.

import { useEffect } from 'react'
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated'
import { movementTiming } from '#src/styles/motion.js'
import { getNodeFrameStyle, SelectionOutline } from './NodeCard.jsx'

const VISIBLE_DURATION_MS = 1600

export function FocusOutline ({ clip }) {
  const opacity = useSharedValue(1)
  useEffect(() => opacity.set(withDelay(VISIBLE_DURATION_MS, withTiming(0, movementTiming), ReduceMotion.Never)), [opacity])
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return (
    <Animated.View style={[getNodeFrameStyle(clip), { pointerEvents: 'none' }, animatedStyle]}>
      <SelectionOutline />
    </Animated.View>
  )
}
