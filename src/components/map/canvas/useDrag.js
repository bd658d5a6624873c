// The React side of a drag. A session holds the dragged clips as they were at
// its start, so a remote change cannot move them, and lasts until the commit settles.

import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'

const ZERO = { x: 0, y: 0 }

function getDraggedClipIds ({ target, projectState, selectedClipIds }) {
  if (target.type === 'frame') return projectState.layerGroups[target.id]?.clipIds ?? []
  return target.type === 'node' && selectedClipIds?.includes(target.id) ? selectedClipIds : [target.id]
}

/** `session` is null, or `{ type: 'move' | 'chain', clips }`. */
export function useDrag (options) {
  const [session, setSession] = useState(null)
  const sessionRef = useRef(null)
  const optionsRef = useRef(options)
  useEffect(() => { optionsRef.current = options })

  const phase = useSharedValue('idle')
  const targets = useSharedValue([])
  const origin = useSharedValue({ pointer: ZERO, mapPoint: ZERO })
  const motion = useSharedValue({ pointer: ZERO, mapPoint: ZERO, offset: ZERO })

  const onStart = useCallback((target) => {
    const { projectState, selectedClipIds } = optionsRef.current
    const clips = getDraggedClipIds({ target, projectState, selectedClipIds }).map((clipId) => projectState.clips[clipId]).filter(Boolean)
    sessionRef.current = clips.length > 0 ? { type: target.type === 'handle' ? 'chain' : 'move', clips } : null
    setSession(sessionRef.current)
  }, [])

  const onEnd = useCallback(async (drop) => {
    const { onMove, onChain } = optionsRef.current
    const { type, clips } = sessionRef.current ?? {}
    if (drop && type === 'move') {
      await onMove(clips.map(({ id, x, y }) => ({ clipId: id, x: Math.round(x + drop.offset.x), y: Math.round(y + drop.offset.y) })))
    } else if (drop?.hoveredClipId && type === 'chain' && drop.hoveredClipId !== clips[0].id) {
      await onChain({ fromClipId: clips[0].id, toClipId: drop.hoveredClipId })
    }
    setSession(null)
    phase.set('idle')
  }, [phase])

  const drag = useMemo(() => ({ phase, targets, origin, motion, onStart, onEnd }), [phase, targets, origin, motion, onStart, onEnd])
  return { drag, session }
}
