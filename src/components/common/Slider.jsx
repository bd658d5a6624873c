// A labelled horizontal slider. It shows its own value from the start of a drag until `onCommit` settles.

import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { TOUCH_TARGET_SIZE, spacing } from '#src/styles/metrics.js'
import { assertLabel } from './controlAccessibility.js'
import { createSliderScale } from './sliderScale.js'
import { Text } from './Text.jsx'

const THUMB_WIDTH = 12
const THUMB_HEIGHT = 20
const TRACK_CENTER_Y = 26
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

export function Slider ({ label, value, minimum, maximum, step, scale, origin = minimum, formatValue = String, onChange, onCommit, isDisabled = false, style, testID }) {
  assertLabel('Slider', label)
  const { colors } = useAppTheme()
  const [width, setWidth] = useState(0)
  const [draftValue, setDraftValue] = useState(null)
  const draftValueRef = useRef(null)
  const sliderScale = createSliderScale({ minimum, maximum, step, scale })
  const shownValue = draftValue ?? value

  const changeValue = (nextValue) => {
    if (nextValue === draftValueRef.current) return
    draftValueRef.current = nextValue
    setDraftValue(nextValue)
    onChange?.(nextValue)
  }

  const commitValue = async () => {
    const committedValue = draftValueRef.current
    if (committedValue === null) return
    draftValueRef.current = null
    try {
      await onCommit?.(committedValue)
    } finally {
      setDraftValue(draftValueRef.current)
    }
  }

  const moveThumb = ({ x }) => changeValue(sliderScale.getValue((x - THUMB_WIDTH / 2) / (width - THUMB_WIDTH)))

  const selectPosition = (event) => {
    moveThumb(event)
    commitValue()
  }

  const handleAccessibilityAction = ({ nativeEvent }) => {
    if (isDisabled) return
    changeValue(sliderScale.getAdjacentValue(shownValue, nativeEvent.actionName === 'increment' ? 1 : -1))
    commitValue()
  }

  // A vertical movement fails the pan, which leaves the touch to an enclosing ScrollView.
  // The callbacks use React state and a ref, so they must not be copied to the UI thread.
  const pan = usePanGesture({
    disableReanimated: true,
    enabled: !isDisabled,
    activeOffsetX: [-4, 4],
    failOffsetY: [-10, 10],
    onActivate: moveThumb,
    onUpdate: moveThumb,
    onDeactivate: commitValue
  })
  const tap = useTapGesture({ disableReanimated: true, enabled: !isDisabled, maxDistance: 8, onActivate: selectPosition })
  const gesture = useCompetingGestures(pan, tap)

  const fraction = sliderScale.getFraction(shownValue)
  const originFraction = sliderScale.getFraction(origin)
  const color = isDisabled ? colors.onSurfaceDisabled : colors.onSurface
  const valueText = formatValue(shownValue)

  // iOS makes a view adjustable only for this accessibilityRole, and ignores it when `role` is set.
  return (
    <View
      accessible
      accessibilityRole='adjustable'
      aria-label={label}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      testID={testID}
      style={style}
    >
      <View style={styles.labels}>
        <Text variant='bodySmall' color={color} style={styles.label}>{label}</Text>
        <Text variant='bodySmall' color={color} isBold>{valueText}</Text>
      </View>
      <GestureDetector gesture={gesture} touchAction='pan-y'>
        <View collapsable={false} style={styles.target} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <View style={[styles.line, styles.track, { backgroundColor: colors.outlineVariant }]} />
          <View style={[styles.line, { backgroundColor: color, left: `${Math.min(fraction, originFraction) * 100}%`, width: `${Math.abs(fraction - originFraction) * 100}%` }]} />
          <View style={[styles.thumb, { backgroundColor: color, left: `${fraction * 100}%`, marginLeft: -fraction * THUMB_WIDTH }]} />
        </View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  // The target overlaps the labels, which keeps it 44 points high in a 48-point row.
  target: { height: TOUCH_TARGET_SIZE, marginTop: -14 },
  line: { position: 'absolute', top: TRACK_CENTER_Y - 1, height: 2 },
  track: { left: 0, right: 0 },
  thumb: { position: 'absolute', top: TRACK_CENTER_Y - THUMB_HEIGHT / 2, width: THUMB_WIDTH, height: THUMB_HEIGHT }
})
