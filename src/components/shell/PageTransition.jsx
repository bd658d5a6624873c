// Fades and slides each new page in: from the right going forward, from the left going back.

import { useLayoutEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useLocation, useNavigationType } from 'react-router-native'
import { movementTiming } from '#src/styles/motion.js'

const SLIDE_DISTANCE = 28

export function PageTransition ({ children }) {
  const { pathname } = useLocation()
  const navigationType = useNavigationType()
  const previousPathnameRef = useRef(pathname)
  // From -1 (left, invisible) through 0 (at rest) to 1 (right, invisible).
  const offset = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()),
    transform: [{ translateX: offset.get() * SLIDE_DISTANCE }]
  }))

  useLayoutEffect(() => {
    if (previousPathnameRef.current === pathname) return
    previousPathnameRef.current = pathname
    offset.set(navigationType === 'POP' ? -1 : 1)
    offset.set(withTiming(0, movementTiming))
  }, [pathname, navigationType, offset])

  return <Animated.View style={[styles.fill, animatedStyle]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
