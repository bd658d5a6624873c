// The iOS back gesture: a drag from the left edge pulls the page aside and reveals a back arrow.

import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { Icon } from '#src/components/common/Icon.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { feedbackTiming } from '#src/styles/motion.js'

const EDGE_WIDTH = 20
// Longer than the activation distance of a page's own drags, so those win near the edge.
const ACTIVATION_DISTANCE = 16
const BACK_DISTANCE = 64
const BACK_VELOCITY = 600
const OVERDRAG_RESISTANCE = 0.3

export function EdgeSwipe ({ isEnabled, onSwipe, children }) {
  const { colors } = useAppTheme()
  const distance = useSharedValue(0)

  const pan = usePanGesture({
    testID: 'edgeSwipe',
    enabled: isEnabled,
    hitSlop: { left: 0, width: EDGE_WIDTH },
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet'
      const overdrag = Math.max(0, translationX - BACK_DISTANCE)
      distance.set(Math.max(0, translationX - overdrag * (1 - OVERDRAG_RESISTANCE)))
    },
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      'worklet'
      if (!canceled && (translationX > BACK_DISTANCE || velocityX > BACK_VELOCITY)) scheduleOnRN(onSwipe)
      distance.set(withTiming(0, feedbackTiming))
    }
  })

  const pageStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }))
  const arrowStyle = useAnimatedStyle(() => ({ opacity: distance.get() >= BACK_DISTANCE ? 1 : 0.35 }))

  return (
    <GestureDetector gesture={pan} touchAction='pan-y' userSelect='auto'>
      <View collapsable={false} style={[styles.container, { backgroundColor: colors.surfaceVariant }]}>
        <Animated.View style={[styles.arrow, arrowStyle]}>
          <Icon icon={ChevronLeft} size={28} />
        </Animated.View>
        <Animated.View style={[styles.page, { backgroundColor: colors.background }, pageStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  arrow: { position: 'absolute', top: 0, bottom: 0, width: BACK_DISTANCE, alignItems: 'center', justifyContent: 'center' },
  page: { flex: 1 }
})
