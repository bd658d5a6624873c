// The transport's segmented bar. It follows the finger during a drag, and seeks on release.

import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { getAdjustableProps } from '#src/components/editor/adjustableProps.js'
import { clamp } from '#src/editor/viewport.js'
import { formatDuration, formatPosition } from '#src/formatting/durations.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { usePlayhead } from '#src/hooks/usePlayhead.js'
import { TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'
import { ProgressMask } from './ProgressMask.jsx'
import { createSeekBarPath } from './seekBarPath.js'

const BAR_HEIGHT = 5
const BAR_TOP = 28
const ACCESSIBILITY_STEP_COUNT = 20

export function SeekBar ({ timeline, positionFrame, onSeek, style }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const [width, setWidth] = useState(0)
  const playhead = usePlayhead()
  const dragProgress = useSharedValue(null)
  const { frameCount } = timeline
  const isEnabled = frameCount > 0
  const progress = useDerivedValue(() => dragProgress.get() ?? (isEnabled ? clamp(playhead.get() / frameCount, 0, 1) : 0))
  const path = useMemo(() => createSeekBarPath({ timeline, width, height: BAR_HEIGHT }), [timeline, width])

  const getProgress = ({ x }) => clamp(x / width, 0, 1)
  const moveDrag = (event) => dragProgress.set(getProgress(event))
  const seekToTouch = (event) => onSeek(Math.round(getProgress(event) * frameCount))

  function endDrag (event) {
    if (!event.canceled) seekToTouch(event)
    dragProgress.set(null)
  }

  function seekByStep (direction) {
    const stepFrameCount = Math.max(SAMPLE_RATE, Math.round(frameCount / ACCESSIBILITY_STEP_COUNT))
    if (isEnabled) onSeek(clamp(positionFrame + direction * stepFrameCount, 0, frameCount))
  }

  const pan = usePanGesture({
    disableReanimated: true, enabled: isEnabled, activeOffsetX: [-4, 4], testID: 'seek-drag', onActivate: moveDrag, onUpdate: moveDrag, onDeactivate: endDrag
  })
  const tap = useTapGesture({ disableReanimated: true, enabled: isEnabled, maxDistance: 8, onActivate: seekToTouch })
  const gesture = useCompetingGestures(pan, tap)
  const renderBar = (color) => <Svg width={width} height={BAR_HEIGHT}><Path d={path} fill={color} /></Svg>

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps({ label: t('player.position'), frame: positionFrame, totalFrameCount: Math.max(1, frameCount), onNudge: seekByStep })}
        aria-valuetext={t('player.positionValue', { position: formatPosition(positionFrame), duration: formatDuration(frameCount) })}
        aria-disabled={!isEnabled}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.target, style]}
      >
        <View style={styles.bar}>
          {renderBar(isEnabled ? colors.primaryMuted : colors.primaryContainer)}
          <ProgressMask progress={progress} width={width}>{renderBar(colors.primary)}</ProgressMask>
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET_SIZE },
  bar: { position: 'absolute', top: BAR_TOP, left: 0, right: 0, height: BAR_HEIGHT, overflow: 'hidden', pointerEvents: 'none' }
})
