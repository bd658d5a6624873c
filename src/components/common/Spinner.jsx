// A decorative activity indicator: three squares that light in turn.

import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { Easing, cancelAnimation, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import { useAppTheme } from '#src/hooks/useAppTheme.js'

const SQUARE_INDEXES = [0, 1, 2]
const CYCLE_DURATION_MS = 900

function Square ({ index, phase, size, color }) {
  const animatedStyle = useAnimatedStyle(() => ({ opacity: Math.floor(phase.get()) === index ? 1 : 0.3 }))
  return <Animated.View style={[{ width: size, height: size, backgroundColor: color }, animatedStyle]} />
}

export function Spinner ({ size = 18, color = 'onSurface', style }) {
  const { colors } = useAppTheme()
  const phase = useSharedValue(0)

  useEffect(() => {
    phase.set(withRepeat(withTiming(SQUARE_INDEXES.length, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1))
    return () => cancelAnimation(phase)
  }, [phase])

  return (
    <View aria-hidden style={[styles.row, { width: size, height: size }, style]}>
      {SQUARE_INDEXES.map((index) => (
        <Square key={index} index={index} phase={phase} size={Math.round(size / 4)} color={colors[color] ?? color} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
})
