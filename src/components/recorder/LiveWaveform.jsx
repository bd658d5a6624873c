// The last seconds of the take, scrolling past a fixed recording position, over the beats and
// markers. Paths are rebuilt once per buffer; the scrolling between buffers runs on the UI thread.

import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { framesToMs } from '#src/audio/constants.js'
import { createBarsPath } from '#src/components/common/waveformPath.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BUFFER_FRAME_COUNT } from '#src/platform/microphone.js'
import { getBeatFrame, getBeatPosition, getNextBeatIndex } from '#src/recorder/beatGrid.js'
import { FRAMES_PER_LIVE_BIN } from '#src/recorder/inputMonitor.js'

import { BAR_GAP, BAR_PITCH, BAR_WIDTH, createLinesPath, createMarkersPath, toDisplayAmplitude } from './waveformShapes.js'

const POINTS_PER_FRAME = BAR_PITCH / FRAMES_PER_LIVE_BIN
// The newest buffer scrolls in from the recording position, never across it.
const BUFFER_WIDTH = BUFFER_FRAME_COUNT * POINTS_PER_FRAME
const POSITION_FRACTION = 0.77
// Bins drawn beyond each edge, which scroll into view before the next buffer arrives.
const OVERSCAN_BIN_COUNT = 4
const SCROLL_TIMING = { duration: framesToMs(BUFFER_FRAME_COUNT), easing: Easing.linear }

function listBeats ({ tempo, startFrame, endFrame }) {
  if (!tempo) return []
  const grid = { ...tempo, originFrame: tempo.downbeatFrame }
  const firstIndex = Math.max(0, getNextBeatIndex(grid, startFrame))
  return Array.from({ length: Math.max(0, getNextBeatIndex(grid, endFrame) - firstIndex) }, (_, index) => ({
    frame: getBeatFrame(grid, firstIndex + index),
    isDownbeat: getBeatPosition(grid, firstIndex + index).beatNumber === 1
  }))
}

function Track ({ input, tempo, markerFrames, width, height }) {
  const { colors } = useAppTheme()
  const positionX = Math.round(width * POSITION_FRACTION)
  const endX = input.frameCount * POINTS_PER_FRAME
  const scrollX = useSharedValue(endX)
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: positionX - BUFFER_WIDTH - scrollX.get() }] }))

  useEffect(() => {
    const isContinuous = endX > scrollX.get() && endX - scrollX.get() <= 2 * OVERSCAN_BIN_COUNT * BAR_PITCH
    scrollX.set(isContinuous ? withTiming(endX, SCROLL_TIMING) : endX)
  }, [endX, scrollX])

  const startBinIndex = Math.max(input.firstBinIndex, Math.floor((endX - positionX) / BAR_PITCH) - OVERSCAN_BIN_COUNT)
  const startFrame = startBinIndex * FRAMES_PER_LIVE_BIN
  const drawnWidth = width + 2 * OVERSCAN_BIN_COUNT * BAR_PITCH
  const amplitudes = input.amplitudes.slice(startBinIndex - input.firstBinIndex).map(toDisplayAmplitude)
  const beats = listBeats({ tempo, startFrame, endFrame: startFrame + drawnWidth / POINTS_PER_FRAME })
  const toX = (frame) => (frame - startFrame) * POINTS_PER_FRAME
  const createBeatsPath = (isDownbeat) => createLinesPath({ xs: beats.filter((beat) => beat.isDownbeat === isDownbeat).map(({ frame }) => toX(frame)), height })

  return (
    <>
      <View style={[styles.baseline, { left: input.frameCount > 0 ? positionX : 0, backgroundColor: colors.outlineVariant }]} />
      <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
        <View style={{ width: drawnWidth, transform: [{ translateX: startBinIndex * BAR_PITCH }] }}>
          <Svg width={drawnWidth} height={height}>
            <Path d={createBeatsPath(false)} fill={colors.primaryContainer} />
            <Path d={createBeatsPath(true)} fill={colors.primaryMuted} />
            <Path d={createBarsPath({ amplitudes, width: amplitudes.length * BAR_PITCH, height, barWidth: BAR_WIDTH, gap: BAR_GAP })} fill={colors.primary} />
            <Path d={createMarkersPath({ xs: markerFrames.filter((frame) => frame >= startFrame).map(toX), height })} fill={colors.playhead} />
          </Svg>
        </View>
      </Animated.View>
      <View style={[styles.position, { left: positionX, backgroundColor: colors.playhead }]} />
    </>
  )
}

export function LiveWaveform ({ children, ...props }) {
  const [size, setSize] = useState(null)

  return (
    <View aria-hidden style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size && <Track {...props} width={size.width} height={size.height} />}
      <View style={styles.overlay}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 2, minHeight: 56, overflow: 'hidden', pointerEvents: 'none' },
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  baseline: { position: 'absolute', top: '50%', right: 0, height: 1 },
  position: { position: 'absolute', top: 0, bottom: 0, width: 2 }
})
