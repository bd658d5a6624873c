// A layer's waveform block, which is dragged along its lane to change the layer's offset.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { msToFrames } from '#src/audio/constants.js'
import { WaveformBars } from '#src/components/common/WaveformBars.jsx'
import { getAdjustableProps } from '#src/components/editor/adjustableProps.js'
import { clamp } from '#src/editor/viewport.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useStableCallback } from '#src/hooks/useStableCallback.js'
import { BORDER_WIDTH, TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'
import { useClipAmplitudes } from './useClipAmplitudes.js'

const HEIGHT = 60
const WAVEFORM_HEIGHT = 46
const MIN_VISIBLE_WIDTH = 12
const STEP_FRAME_COUNT = msToFrames(10)

/** draggedOffset is a shared value: the offset under the finger, or null. It is held until onMove's promise settles. */
export function LayerClip ({ layer: { clip, offsetFrame }, draggedOffset, laneWidth, pointsPerFrame, isAudible, isAvailable, onMove, onNudge }) {
  const { t } = useTranslation()
  const { colors, clipColors } = useAppTheme()
  const amplitudes = useClipAmplitudes(clip, { isEnabled: isAvailable })
  const dragStartOffset = useSharedValue(0)
  const width = Math.max(2 * BORDER_WIDTH + 2, clip.frameCount * pointsPerFrame)
  const maxOffsetFrame = Math.floor((laneWidth - MIN_VISIBLE_WIDTH) / pointsPerFrame)

  const commitOffset = useStableCallback(async (nextOffsetFrame) => {
    await onMove(nextOffsetFrame)
    if (draggedOffset.get() === nextOffsetFrame) draggedOffset.set(null)
  })

  // A vertical movement fails the pan, which leaves the touch to the page's ScrollView.
  const pan = usePanGesture({
    activeOffsetX: [-4, 4],
    failOffsetY: [-10, 10],
    testID: `layer-drag-${clip.id}`,
    onActivate: () => {
      'worklet'
      dragStartOffset.set(draggedOffset.get() ?? offsetFrame)
    },
    onUpdate: (event) => {
      'worklet'
      const stepCount = Math.round(event.translationX / pointsPerFrame / STEP_FRAME_COUNT)
      draggedOffset.set(clamp(dragStartOffset.get() + stepCount * STEP_FRAME_COUNT, 0, Math.max(maxOffsetFrame, offsetFrame)))
    },
    onDeactivate: (event) => {
      'worklet'
      if (event.canceled) draggedOffset.set(null)
      else if (draggedOffset.get() !== null) scheduleOnRN(commitOffset, draggedOffset.get())
    }
  })

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (draggedOffset.get() ?? offsetFrame) * pointsPerFrame }] }))
  const adjustableProps = getAdjustableProps({
    label: t('layers.startOf', { name: clip.name }),
    frame: offsetFrame,
    totalFrameCount: laneWidth / pointsPerFrame,
    onNudge: (direction) => onNudge(direction * STEP_FRAME_COUNT)
  })

  return (
    <View style={styles.lane}>
      <GestureDetector gesture={pan} touchAction='pan-y'>
        <Animated.View {...adjustableProps} style={[styles.target, { width: Math.max(width, TOUCH_TARGET_SIZE) }, animatedStyle]}>
          <View style={[styles.block, { width, backgroundColor: colors.surface, borderColor: isAudible ? colors.outline : colors.outlineVariant }]}>
            <WaveformBars
              amplitudes={amplitudes}
              width={width - 2 * BORDER_WIDTH}
              height={WAVEFORM_HEIGHT}
              color={clipColors[clip.color]}
              style={!isAudible && styles.silent}
            />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  lane: { height: HEIGHT, overflow: 'hidden' },
  target: { height: HEIGHT },
  block: { height: HEIGHT, justifyContent: 'center', borderWidth: BORDER_WIDTH, pointerEvents: 'none' },
  silent: { opacity: 0.35 }
})
