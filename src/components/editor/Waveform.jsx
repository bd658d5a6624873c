// The zoomable waveform and its gestures. A tap moves the playhead and a pinch
// zooms. A drag scrolls, or selects when the whole clip is visible.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, useCompetingGestures, usePanGesture, usePinchGesture, useTapGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { Text } from '#src/components/common/Text.jsx'
import { getBeatFrameCount } from '#src/editor/barGrid.js'
import { clampViewport, getFrameForX, getFramesPerPoint, getXForFrame, moveViewport, WAVEFORM_MARGIN } from '#src/editor/viewport.js'
import { getTileRange } from '#src/editor/waveformPaths.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useEditListPeaks } from '#src/hooks/useEditListPeaks.js'
import { useMirroredValue } from '#src/hooks/useMirroredValue.js'
import { useSelectionDrag } from '#src/hooks/useSelectionDrag.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { PAGE_MARGIN } from '#src/styles/metrics.js'

import { getAdjustableProps } from './adjustableProps.js'
import { SelectionHandle } from './SelectionHandle.jsx'
import { WaveformCanvas } from './WaveformCanvas.jsx'

const PLAYHEAD_WIDTH = 2
const MARKER_TAP_DISTANCE = 12

function useWaveformGestures ({ viewport, selectionDrag, markerFrames, width, totalFrameCount, onMoveCursor }) {
  const { getSnappedFrame, startDrag, moveDrag, endDrag } = selectionDrag
  const pinchOrigin = useSharedValue(null)
  const panOrigin = useSharedValue(null)
  const touchX = useSharedValue(0)

  const pinch = usePinchGesture({
    testID: 'editor-pinch',
    onActivate: (event) => {
      'worklet'
      pinchOrigin.set({ frameCount: viewport.get().frameCount * event.scale, anchorFrame: getFrameForX(viewport.get(), width, event.focalX) })
    },
    onUpdate: (event) => {
      'worklet'
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers === 1) return
      const zoomed = clampViewport({ startFrame: 0, frameCount: pinchOrigin.get().frameCount / event.scale }, totalFrameCount)
      const startFrame = pinchOrigin.get().anchorFrame - (event.focalX - WAVEFORM_MARGIN) * getFramesPerPoint(zoomed, width)
      viewport.set(moveViewport(zoomed, startFrame, totalFrameCount))
    }
  })

  const pan = usePanGesture({
    testID: 'editor-pan',
    maxPointers: 1,
    activeOffsetX: [-10, 10],
    onBegin: (event) => {
      'worklet'
      touchX.set(event.x)
    },
    onActivate: (event) => {
      'worklet'
      const isWholeClipVisible = viewport.get().frameCount >= totalFrameCount
      if (isWholeClipVisible) startDrag({ edge: null, anchorFrame: getSnappedFrame(touchX.get()), x: event.x - event.translationX })
      panOrigin.set(viewport.get())
    },
    onUpdate: (event) => {
      'worklet'
      const startFrame = panOrigin.get().startFrame - event.translationX * getFramesPerPoint(panOrigin.get(), width)
      viewport.set(moveViewport(panOrigin.get(), startFrame, totalFrameCount))
      moveDrag(event.translationX)
    },
    onDeactivate: endDrag
  })

  const tap = useTapGesture({
    testID: 'editor-tap',
    maxDistance: 10,
    onActivate: (event) => {
      'worklet'
      const markerFrame = markerFrames.find((frame) => Math.abs(getXForFrame(viewport.get(), width, frame) - event.x) <= MARKER_TAP_DISTANCE)
      scheduleOnRN(onMoveCursor, markerFrame ?? getSnappedFrame(event.x))
    }
  })

  return useCompetingGestures(pinch, pan, tap)
}

export function Waveform ({ session, segments, totalFrameCount, view, width, height, onSelect, onMoveCursor, onNudgeCursor, onNudgeEdge }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { viewport, draggedSelection, shownSelection, playheadFrame } = view
  const { tempo, markerFrames, splitFrames } = session.editDocument
  const grid = tempo && { ...tempo, beatFrameCount: getBeatFrameCount(tempo) }

  const tileRange = useMirroredValue(useDerivedValue(() => getTileRange(viewport.get(), width)))
  const { tile, error } = useEditListPeaks({ segments, ...tileRange })
  const selectionDrag = useSelectionDrag({ viewport, draggedSelection, snapGrid: session.isSnapEnabled ? grid : null, width, totalFrameCount, onSelect })
  const gesture = useWaveformGestures({ viewport, selectionDrag, markerFrames, width, totalFrameCount, onMoveCursor })
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getXForFrame(viewport.get(), width, playheadFrame.get()) - PLAYHEAD_WIDTH / 2 }]
  }))

  return (
    <View style={[styles.waveform, { width, height }]}>
      <GestureDetector gesture={gesture}>
        <View {...getAdjustableProps({ label: t('editor.playhead'), frame: session.cursorFrame, totalFrameCount, onNudge: onNudgeCursor })} collapsable={false}>
          <WaveformCanvas {...{ tile, grid, markerFrames, splitFrames, viewport, shownSelection, totalFrameCount, width, height }} />
          <Animated.View style={[styles.playhead, { backgroundColor: colors.playhead }, playheadStyle]} />
        </View>
      </GestureDetector>
      {error && <Text role='alert' align='center' style={styles.error}>{getErrorMessage(t, error)}</Text>}
      {['startFrame', 'endFrame'].map((edge) => (
        <SelectionHandle
          key={edge}
          label={t(`editor.edges.${edge}.name`)}
          frame={session.selection[edge]}
          onNudge={(direction) => onNudgeEdge(edge, direction)}
          {...{ edge, viewport, shownSelection, selectionDrag, width, totalFrameCount }}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  waveform: { position: 'absolute', overflow: 'hidden' },
  playhead: { position: 'absolute', top: 0, bottom: 0, left: 0, width: PLAYHEAD_WIDTH },
  error: { position: 'absolute', top: PAGE_MARGIN, left: 2 * WAVEFORM_MARGIN, right: 2 * WAVEFORM_MARGIN }
})
