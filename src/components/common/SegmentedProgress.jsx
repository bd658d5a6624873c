// A progress bar of blocks. A null progress is indeterminate: a group of blocks travels along the bar.

import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useAppTheme } from '#src/hooks/useAppTheme.js'

const STEP_INTERVAL_MS = 70
const INDETERMINATE_SEGMENT_COUNT = 6

export function SegmentedProgress ({ progress = null, label, segmentCount = 36, height = 10, style, testID }) {
  const { colors, isDisplay } = useAppTheme()
  const isMotionReduced = useReducedMotion()
  const [stepCount, setStepCount] = useState(0)
  const isIndeterminate = progress === null

  useEffect(() => {
    if (!isIndeterminate || isMotionReduced) return
    const interval = setInterval(() => setStepCount((count) => count + 1), STEP_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [isIndeterminate, isMotionReduced])

  const fraction = Math.min(1, Math.max(0, progress ?? 0))
  const firstLitIndex = isIndeterminate ? stepCount % segmentCount : 0
  const litCount = isIndeterminate ? INDETERMINATE_SEGMENT_COUNT : Math.round(fraction * segmentCount)
  const unlitColor = isDisplay ? colors.divider : colors.outlineVariant
  const valueProps = isIndeterminate ? { 'aria-busy': true } : { 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': Math.round(fraction * 100) }

  return (
    <View accessible role='progressbar' aria-label={label} testID={testID} style={[styles.bar, { height }, style]} {...valueProps}>
      {Array.from({ length: segmentCount }, (_, index) => {
        const isLit = (index - firstLitIndex + segmentCount) % segmentCount < litCount
        return <View key={index} style={[styles.segment, { backgroundColor: isLit ? colors.primary : unlitColor }]} />
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1 }
})
