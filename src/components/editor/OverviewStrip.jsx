// The whole clip in miniature, with a frame around the visible part. A touch
// moves that frame. Screen readers move the playhead instead, which the view follows.

import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { WaveformBars } from '#src/components/common/WaveformBars.jsx'
import { moveViewport } from '#src/editor/viewport.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useEditListPeaks } from '#src/hooks/useEditListPeaks.js'
import { BORDER_WIDTH, PAGE_MARGIN, TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'

const BAR_WIDTH = 1.5
const BAR_GAP = 1
const BARS_HEIGHT = 32
const MIN_WINDOW_WIDTH = 6

function getRelativeAmplitudes ({ peaks, binCount }) {
  const amplitudes = Array.from({ length: binCount }, (_, index) => Math.max(-peaks[2 * index], peaks[2 * index + 1]))
  const maxAmplitude = Math.max(...amplitudes) || 1
  return amplitudes.map((amplitude) => amplitude / maxAmplitude)
}

export function OverviewStrip ({ segments, totalFrameCount, viewport, playheadFrame, width: pageWidth, style }) {
  const { colors } = useAppTheme()
  const width = pageWidth - 2 * PAGE_MARGIN
  const binCount = Math.floor(width / (BAR_WIDTH + BAR_GAP))
  const { tile } = useEditListPeaks({ segments, startFrame: 0, framesPerBin: totalFrameCount / binCount, binCount })

  function centerViewport (event) {
    'worklet'
    viewport.set(moveViewport(viewport.get(), event.x / width * totalFrameCount - viewport.get().frameCount / 2, totalFrameCount))
  }
  const pan = usePanGesture({ activeOffsetX: [-1, 1], onBegin: centerViewport, onUpdate: centerViewport })

  const windowStyle = useAnimatedStyle(() => {
    const { startFrame, frameCount } = viewport.get()
    const windowWidth = Math.max(MIN_WINDOW_WIDTH, width * frameCount / totalFrameCount)
    return { width: windowWidth, transform: [{ translateX: Math.min(width - windowWidth, width * startFrame / totalFrameCount) }] }
  })
  const playheadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (width - 1) * playheadFrame.get() / totalFrameCount }] }))

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} style={[styles.strip, style]}>
        {tile && <WaveformBars amplitudes={getRelativeAmplitudes(tile)} width={width} height={BARS_HEIGHT} barWidth={BAR_WIDTH} gap={BAR_GAP} color={colors.primaryMuted} />}
        <Animated.View style={[styles.overlay, styles.playhead, { backgroundColor: colors.playhead }, playheadStyle]} />
        <Animated.View style={[styles.overlay, { borderWidth: BORDER_WIDTH, borderColor: colors.primary }, windowStyle]} />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  strip: { height: TOUCH_TARGET_SIZE, marginHorizontal: PAGE_MARGIN, justifyContent: 'center' },
  overlay: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  playhead: { width: 1, opacity: 0.6 }
})
