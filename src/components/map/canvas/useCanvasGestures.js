// The canvas gestures. One pan drags whatever lies under its first touch, or
// else moves the viewport. Every per-frame callback runs on the UI thread.

import { useMemo } from 'react'
import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler'
import { cancelAnimation, useSharedValue, withDecay } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { findDragTarget, isPointCovered } from '../geometry/dragTargets.js'
import { toMapPoint, zoomViewport } from '../geometry/viewport.js'
import { cancelDrag, finishDrag, startDrag, updateDrag } from './dragState.js'
import { readViewport, writeViewport } from './useViewport.js'

const PAN_ACTIVATION_DISTANCE = 8
const BACK_SWIPE_WIDTH = 12
const MIN_INERTIA_SPEED = 80

export function useCanvasGestures ({ viewportValues, drag, onViewportSettle, onGroundTap }) {
  const touchDown = useSharedValue({ x: 0, y: 0, hasStoppedInertia: false })
  const hasInertia = useSharedValue(false)

  const panConfig = useMemo(() => {
    function startInertia ({ velocityX, velocityY }) {
      'worklet'
      const handleDecayEnd = (isFinished) => {
        'worklet'
        hasInertia.set(false)
        if (isFinished) scheduleOnRN(onViewportSettle, readViewport(viewportValues))
      }
      // The faster axis decays for longer, so its end is the end of the movement.
      const isHorizontal = Math.abs(velocityX) > Math.abs(velocityY)
      hasInertia.set(true)
      viewportValues.x.set(withDecay({ velocity: velocityX }, isHorizontal ? handleDecayEnd : undefined))
      viewportValues.y.set(withDecay({ velocity: velocityY }, isHorizontal ? undefined : handleDecayEnd))
    }

    return {
      testID: 'map-pan',
      minDistance: PAN_ACTIVATION_DISTANCE,
      averageTouches: true,
      hitSlop: { left: -BACK_SWIPE_WIDTH },
      onBegin ({ x, y }) {
        'worklet'
        touchDown.set({ x, y, hasStoppedInertia: hasInertia.get() })
        if (!hasInertia.get()) return
        hasInertia.set(false)
        cancelAnimation(viewportValues.x)
        cancelAnimation(viewportValues.y)
        scheduleOnRN(onViewportSettle, readViewport(viewportValues))
      },
      onActivate ({ x, y, numberOfPointers }) {
        'worklet'
        const startPointer = touchDown.get()
        if (numberOfPointers > 1 || startPointer.hasStoppedInertia) return
        const viewport = readViewport(viewportValues)
        const target = findDragTarget({ targets: drag.targets.get(), point: toMapPoint(viewport, startPointer), scale: viewport.scale })
        if (!target) return
        startDrag(drag, { target, startPointer, viewport })
        updateDrag(drag, { pointer: { x, y }, viewport })
      },
      onUpdate ({ x, y, changeX, changeY, numberOfPointers }) {
        'worklet'
        if (numberOfPointers > 1) cancelDrag(drag)
        if (drag.phase.get() === 'dragging') {
          updateDrag(drag, { pointer: { x, y }, viewport: readViewport(viewportValues) })
          return
        }
        viewportValues.x.set(viewportValues.x.get() + changeX)
        viewportValues.y.set(viewportValues.y.get() + changeY)
      },
      onDeactivate ({ velocityX, velocityY, canceled: isCancelled }) {
        'worklet'
        scheduleOnRN(onViewportSettle, readViewport(viewportValues))
        if (isCancelled) cancelDrag(drag)
        else if (drag.phase.get() === 'dragging') finishDrag(drag)
        else if (Math.hypot(velocityX, velocityY) > MIN_INERTIA_SPEED) startInertia({ velocityX, velocityY })
      }
    }
  }, [viewportValues, drag, touchDown, hasInertia, onViewportSettle])

  const pinchConfig = useMemo(() => ({
    testID: 'map-pinch',
    onUpdate ({ focalX, focalY, scaleChange }) {
      'worklet'
      writeViewport(viewportValues, zoomViewport({
        viewport: readViewport(viewportValues),
        focalPoint: { x: focalX, y: focalY },
        factor: scaleChange,
        minScale: viewportValues.minScale.get()
      }))
    },
    onDeactivate () {
      'worklet'
      scheduleOnRN(onViewportSettle, readViewport(viewportValues))
    }
  }), [viewportValues, onViewportSettle])

  const tapConfig = useMemo(() => ({
    testID: 'map-tap',
    maxDistance: PAN_ACTIVATION_DISTANCE,
    // On Android a touch passes through a view without a background, so a tap on a node arrives here too.
    cancelsJSResponder: false,
    onActivate ({ x, y }) {
      'worklet'
      const viewport = readViewport(viewportValues)
      const isCovered = isPointCovered({ targets: drag.targets.get(), point: toMapPoint(viewport, { x, y }) })
      if (!isCovered && !touchDown.get().hasStoppedInertia) scheduleOnRN(onGroundTap, { point: { x, y }, viewport })
    }
  }), [viewportValues, drag, touchDown, onGroundTap])

  const canvasGesture = useSimultaneousGestures(usePanGesture(panConfig), usePinchGesture(pinchConfig))
  const groundGesture = useTapGesture(tapConfig)
  return { canvasGesture, groundGesture }
}
