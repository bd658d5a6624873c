// The tab that drags one edge of the selection. An edge that is out of view
// leaves its tab dimmed at the side, from where it can be pulled in.

import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { clamp, getXForFrame, WAVEFORM_MARGIN } from '#src/editor/viewport.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'

import { getAdjustableProps } from './adjustableProps.js'

const TAB_WIDTH = 17
const TAB_HEIGHT = 36
const TARGET_HEIGHT = 88

export function SelectionHandle ({ edge, viewport, shownSelection, selectionDrag, width, ...adjustable }) {
  const { colors } = useAppTheme()
  const { startDrag, moveDrag, endDrag } = selectionDrag
  const isStart = edge === 'startFrame'

  function getPosition (currentViewport, selection) {
    'worklet'
    const x = getXForFrame(currentViewport, width, selection[edge])
    return { x: clamp(x, isStart ? TAB_WIDTH : 0, isStart ? width : width - TAB_WIDTH), edgeX: x }
  }

  const pan = usePanGesture({
    activeOffsetX: [-1, 1],
    testID: `editor-${edge}-drag`,
    onActivate: () => {
      'worklet'
      const selection = shownSelection.get()
      startDrag({ edge, anchorFrame: isStart ? selection.endFrame : selection.startFrame, x: getPosition(viewport.get(), selection).x })
    },
    onUpdate: (event) => {
      'worklet'
      moveDrag(event.translationX)
    },
    onDeactivate: endDrag
  })

  const animatedStyle = useAnimatedStyle(() => {
    const { x, edgeX } = getPosition(viewport.get(), shownSelection.get())
    return { opacity: x === edgeX ? 1 : 0.45, transform: [{ translateX: x - (isStart ? WAVEFORM_MARGIN : TOUCH_TARGET_SIZE - WAVEFORM_MARGIN) }] }
  })

  return (
    <GestureDetector gesture={pan}>
      <Animated.View {...getAdjustableProps(adjustable)} style={[styles.target, animatedStyle]}>
        <View style={[styles.tab, isStart ? styles.startTab : styles.endTab, { backgroundColor: colors.primary }]} />
      </Animated.View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  target: { position: 'absolute', left: 0, bottom: 0, width: TOUCH_TARGET_SIZE, height: TARGET_HEIGHT, maxHeight: '60%' },
  tab: { position: 'absolute', bottom: 0, width: TAB_WIDTH, height: TAB_HEIGHT },
  startTab: { left: WAVEFORM_MARGIN - TAB_WIDTH },
  endTab: { right: WAVEFORM_MARGIN - TAB_WIDTH }
})
