// Fills an area while its content loads. It stays invisible at first, so a fast load does not flash.

import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated'
import { spacing } from '#src/styles/metrics.js'
import { feedbackTiming } from '#src/styles/motion.js'
import { Spinner } from './Spinner.jsx'
import { Text } from './Text.jsx'

const REVEAL_DELAY_MS = 150

export function LoadingState ({ label, style, testID }) {
  const { t } = useTranslation()
  const opacity = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  const text = label ?? t('common.loading')

  useEffect(() => {
    opacity.set(withDelay(REVEAL_DELAY_MS, withTiming(1, feedbackTiming)))
  }, [opacity])

  return (
    <Animated.View accessible role='progressbar' aria-label={text} aria-busy testID={testID} style={[styles.state, animatedStyle, style]}>
      <Spinner size={32} />
      <Text variant='label' align='center'>{text}</Text>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.xl }
})
