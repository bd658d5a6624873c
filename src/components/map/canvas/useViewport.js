// Owns the map's viewport. It lives in shared values; React sees only the
// quantised render window, and the store sees only the position at rest.

import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useStore } from 'react-redux'
import { updateProjectPreferences } from '#src/actions/projects.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { selectProjectPreferences } from '#src/store/projectPreferences.js'
import { selectProjectState } from '#src/store/projects.js'
import { movementTiming } from '#src/styles/motion.js'
import { getNodeRectangle } from '../geometry/rectangles.js'
import { createScene } from '../geometry/scene.js'
import { fitViewport, getDefaultViewport, getMinScale, getRenderWindow, revealInViewport, zoomViewport } from '../geometry/viewport.js'

export function readViewport ({ x, y, scale }) {
  'worklet'
  return { x: x.get(), y: y.get(), scale: scale.get() }
}

export function writeViewport (values, { x, y, scale }) {
  'worklet'
  values.x.set(x)
  values.y.set(y)
  values.scale.set(scale)
}

function getInitialViewport ({ state, projectId, focusClipId, bounds, size }) {
  const viewport = selectProjectPreferences(state, projectId).viewport ?? getDefaultViewport({ rectangle: bounds, size })
  const focusedClip = selectProjectState(state, projectId).clips[focusClipId]
  return focusedClip ? revealInViewport({ viewport, rectangle: getNodeRectangle(focusedClip), size }) : viewport
}

function useRenderWindow ({ values, size, initialViewport }) {
  const [renderWindow, setRenderWindow] = useState(() => getRenderWindow({ viewport: initialViewport, size }))
  useAnimatedReaction(
    () => getRenderWindow({ viewport: readViewport(values), size }),
    (current, previous) => {
      if (!previous || Object.keys(current).some((key) => current[key] !== previous[key])) scheduleOnRN(setRenderWindow, current)
    }
  )
  return renderWindow
}

export function useViewport ({ projectId, focusClipId, bounds }) {
  const store = useStore()
  const runAction = useRunAction()
  const { width, height } = useWindowDimensions()
  const [size, setSize] = useState({ width, height })
  const [initialViewport] = useState(() => getInitialViewport({ state: store.getState(), projectId, focusClipId, bounds, size }))
  const x = useSharedValue(initialViewport.x)
  const y = useSharedValue(initialViewport.y)
  const scale = useSharedValue(initialViewport.scale)
  const minScale = useSharedValue(initialViewport.scale)
  const values = useMemo(() => ({ x, y, scale, minScale }), [x, y, scale, minScale])
  const renderWindow = useRenderWindow({ values, size, initialViewport })
  const isMeasuredRef = useRef(false)

  useEffect(() => minScale.set(getMinScale({ rectangle: bounds, size })), [minScale, bounds, size])

  const saveViewport = useCallback((viewport) => {
    runAction(updateProjectPreferences, { projectId, fields: { viewport } })
  }, [runAction, projectId])

  const controls = useMemo(() => {
    const getProjectState = () => selectProjectState(store.getState(), projectId)
    function animateViewport (viewport) {
      for (const key of ['x', 'y', 'scale']) values[key].set(withTiming(viewport[key], movementTiming))
      saveViewport(viewport)
    }
    return {
      zoomToFit: () => animateViewport(fitViewport({ rectangle: createScene(getProjectState()).bounds, size })),
      zoomBy (factor, focalPoint = { x: size.width / 2, y: size.height / 2 }) {
        animateViewport(zoomViewport({ viewport: readViewport(values), focalPoint, factor, minScale: values.minScale.get() }))
      },
      revealClip (clipId) {
        const clip = getProjectState()?.clips[clipId]
        if (clip) animateViewport(revealInViewport({ viewport: readViewport(values), rectangle: getNodeRectangle(clip), size }))
      }
    }
  }, [store, projectId, values, size, saveViewport])

  /** The first layout replaces the window's size, which the initial viewport assumed. */
  function handleLayout ({ nativeEvent: { layout } }) {
    if (layout.width === 0 || layout.height === 0) return
    const measuredSize = { width: layout.width, height: layout.height }
    setSize(measuredSize)
    if (isMeasuredRef.current) return
    isMeasuredRef.current = true
    const viewport = getInitialViewport({ state: store.getState(), projectId, focusClipId, bounds, size: measuredSize })
    writeViewport(values, viewport)
    if (focusClipId) saveViewport(viewport)
  }

  return { values, size, renderWindow, controls, saveViewport, handleLayout }
}
