// Dragging one edge of the selection, on the UI thread. The waveform scrolls
// while the edge is held near a side of the screen.

import { useEffect } from 'react'
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { MIN_SELECTION_FRAME_COUNT } from '#src/editor/editSession.js'
import { clamp, getFrameForX, getFramesPerPoint, moveViewport, snapToGrid, WAVEFORM_MARGIN } from '#src/editor/viewport.js'

import { useMirroredValue } from './useMirroredValue.js'

const SCROLL_ZONE_WIDTH = WAVEFORM_MARGIN + 12
const MAX_SCROLLED_VIEWPORTS_PER_MS = 0.0015

export function useSelectionDrag ({ viewport, draggedSelection, snapGrid, width, totalFrameCount, onSelect }) {
  const drag = useSharedValue(null)

  function getSnappedFrame (x) {
    'worklet'
    const framesPerPoint = getFramesPerPoint(viewport.get(), width)
    return clamp(snapToGrid(getFrameForX(viewport.get(), width, x), { grid: snapGrid, framesPerPoint }), 0, totalFrameCount)
  }

  function updateSelection () {
    'worklet'
    const { anchorFrame, edge, x } = drag.get()
    const frame = getSnappedFrame(x)
    const isStartMoving = edge === 'startFrame' || (edge === null && frame < anchorFrame)
    draggedSelection.set(isStartMoving
      ? { startFrame: Math.min(frame, anchorFrame - MIN_SELECTION_FRAME_COUNT), endFrame: anchorFrame }
      : { startFrame: anchorFrame, endFrame: Math.max(frame, anchorFrame + MIN_SELECTION_FRAME_COUNT) })
  }

  // `anchorFrame` is the edge that stays. With `edge` null, either side of it can be selected.
  function startDrag ({ anchorFrame, edge, x }) {
    'worklet'
    drag.set({ anchorFrame, edge, x, startX: x })
  }

  function moveDrag (translationX) {
    'worklet'
    if (!drag.get()) return
    drag.set({ ...drag.get(), x: drag.get().startX + translationX })
    updateSelection()
  }

  function endDrag () {
    'worklet'
    if (drag.get() && draggedSelection.get()) scheduleOnRN(onSelect, draggedSelection.get())
    drag.set(null)
  }

  const scrolling = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!drag.get()) return
    const { x, startX } = drag.get()
    const depth = x < startX ? Math.min(0, x - SCROLL_ZONE_WIDTH) : Math.max(0, x - (width - SCROLL_ZONE_WIDTH))
    if (depth === 0 || x === startX) return
    const { startFrame, frameCount } = viewport.get()
    const viewportCount = clamp(depth / SCROLL_ZONE_WIDTH, -1, 1) * MAX_SCROLLED_VIEWPORTS_PER_MS * (timeSincePreviousFrame ?? 0)
    viewport.set(moveViewport(viewport.get(), startFrame + viewportCount * frameCount, totalFrameCount))
    updateSelection()
  }, false)

  const isDragging = useMirroredValue(useDerivedValue(() => drag.get() !== null))
  useEffect(() => scrolling.setActive(isDragging), [scrolling, isDragging])

  return { getSnappedFrame, startDrag, moveDrag, endDrag }
}
