// The React side of a drag. A session holds the dragged clips as they were at
// its start, so a remote change cannot move them, and lasts until the commit settles.

import { useMemo, useRef, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { useStableCallback } from '#src/hooks/useStableCallback.js'
import { expandRectangle, getNodeRectangle, intersectsRectangle } from '../geometry/rectangles.js'

const ZERO = { x: 0, y: 0 }
const PREVIEW_MARGIN = 256

function getDraggedClipIds ({ target, projectState, selectedClipIds }) {
  if (target.type === 'frame') return projectState.layerGroups[target.id]?.clipIds ?? []
  return target.type === 'node' && selectedClipIds?.includes(target.id) ? selectedClipIds : [target.id]
}

/** Only `previewClips`, those near the screen, are drawn during the drag, however large the selection is. */
function createSession ({ target, projectState, selectedClipIds, renderWindow }) {
  const clips = getDraggedClipIds({ target, projectState, selectedClipIds }).map((clipId) => projectState.clips[clipId]).filter(Boolean)
  if (clips.length === 0) return null
  const previewRectangle = expandRectangle(renderWindow, PREVIEW_MARGIN)
  return {
    type: target.type === 'handle' ? 'chain' : 'move',
    targetId: target.id,
    clips,
    previewClips: clips.filter((clip) => intersectsRectangle(getNodeRectangle(clip), previewRectangle))
  }
}

export function useDrag ({ projectState, selectedClipIds, renderWindow, onMove, onChain }) {
  const [session, setSession] = useState(null)
  const sessionRef = useRef(null)

  const phase = useSharedValue('idle')
  const targets = useSharedValue([])
  const origin = useSharedValue({ pointer: ZERO, mapPoint: ZERO })
  const motion = useSharedValue({ pointer: ZERO, mapPoint: ZERO, offset: ZERO })

  const onStart = useStableCallback((target) => {
    sessionRef.current = createSession({ target, projectState, selectedClipIds, renderWindow })
    setSession(sessionRef.current)
  })

  // `drop` is null for a cancelled drag.
  const onEnd = useStableCallback(async (drop) => {
    const { type, clips } = sessionRef.current ?? {}
    if (drop && type === 'move') {
      // A collaborator may delete a clip during the drag.
      const liveClips = clips.filter(({ id }) => projectState.clips[id])
      await onMove(liveClips.map(({ id, x, y }) => ({ clipId: id, x: Math.round(x + drop.offset.x), y: Math.round(y + drop.offset.y) })))
    } else if (drop?.hoveredClipId && type === 'chain' && drop.hoveredClipId !== clips[0].id) {
      await onChain({ fromClipId: clips[0].id, toClipId: drop.hoveredClipId })
    }
    setSession(null)
    phase.set('idle')
  })

  const drag = useMemo(() => ({ phase, targets, origin, motion, onStart, onEnd }), [phase, targets, origin, motion, onStart, onEnd])
  return { drag, session }
}
