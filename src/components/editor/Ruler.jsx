// Time labels above the waveform. React renders them only when the set of ticks
// changes; between those renders they move on the UI thread.

import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated'

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { Text } from '#src/components/common/Text.jsx'
import { formatTime, getFractionDigitCount } from '#src/editor/timeText.js'
import { getFrameForX, getFramesPerPoint, getRulerFrameCount, getXForFrame } from '#src/editor/viewport.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useMirroredValue } from '#src/hooks/useMirroredValue.js'
import { BORDER_WIDTH, spacing } from '#src/styles/metrics.js'

const MIN_TICK_SPACING = 60
// A label with a fraction of a second is about twice as long.
const MIN_FRACTION_TICK_SPACING = 88

function Tick ({ frame, label, viewport, width }) {
  const { colors } = useAppTheme()
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: getXForFrame(viewport.get(), width, frame) }] }))
  return (
    <Animated.View style={[styles.tick, { borderLeftColor: colors.outlineVariant }, animatedStyle]}>
      <Text variant='caption' maxFontSizeMultiplier={1.1} numberOfLines={1}>{label}</Text>
    </Animated.View>
  )
}

export function Ruler ({ viewport, totalFrameCount, width }) {
  const { colors } = useAppTheme()
  const { stepFrameCount, firstIndex } = useMirroredValue(useDerivedValue(() => {
    const framesPerPoint = getFramesPerPoint(viewport.get(), width)
    const hasFraction = getRulerFrameCount(MIN_TICK_SPACING * framesPerPoint) < SAMPLE_RATE
    const stepFrameCount = getRulerFrameCount((hasFraction ? MIN_FRACTION_TICK_SPACING : MIN_TICK_SPACING) * framesPerPoint)
    return { stepFrameCount, firstIndex: Math.max(0, Math.floor(getFrameForX(viewport.get(), width, 0) / stepFrameCount) - 1) }
  }))
  const frames = Array.from({ length: Math.ceil(width / MIN_TICK_SPACING) + 3 }, (_, index) => (firstIndex + index) * stepFrameCount)

  return (
    <View aria-hidden style={[styles.ruler, { borderBottomColor: colors.outlineVariant }]}>
      {frames.filter((frame) => frame <= totalFrameCount).map((frame) => (
        <Tick key={frame} frame={frame} label={formatTime(frame, getFractionDigitCount(stepFrameCount))} viewport={viewport} width={width} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  ruler: { height: 21, overflow: 'hidden', borderBottomWidth: BORDER_WIDTH },
  tick: { position: 'absolute', top: 0, bottom: 0, left: 0, paddingLeft: spacing.xs, borderLeftWidth: BORDER_WIDTH }
})
