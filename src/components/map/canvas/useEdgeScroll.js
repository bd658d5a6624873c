// Scrolls the viewport while a drag stays near the edge of the canvas.

import { useCallback } from 'react'
import { useFrameCallback } from 'react-native-reanimated'
import { getEdgeScrollVelocity } from '../geometry/viewport.js'
import { updateDrag } from './dragState.js'
import { readViewport } from './useViewport.js'

const MAX_FRAME_DURATION_MS = 50

export function useEdgeScroll ({ viewportValues, drag, size }) {
  useFrameCallback(useCallback(({ timeSincePreviousFrame }) => {
    'worklet'
    if (drag.phase.get() !== 'dragging') return
    const { pointer } = drag.motion.get()
    const startPointer = drag.origin.get().pointer
    const velocityX = getEdgeScrollVelocity({ position: pointer.x, startPosition: startPointer.x, length: size.width })
    const velocityY = getEdgeScrollVelocity({ position: pointer.y, startPosition: startPointer.y, length: size.height })
    if (velocityX === 0 && velocityY === 0) return
    const durationSeconds = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS) / 1000
    viewportValues.x.set(viewportValues.x.get() + velocityX * durationSeconds)
    viewportValues.y.set(viewportValues.y.get() + velocityY * durationSeconds)
    updateDrag(drag, { pointer, viewport: readViewport(viewportValues) })
  }, [viewportValues, drag, size]))
}
