// The UI thread's side of a drag, over the shared values that `useDrag` creates.
// The phase goes 'idle' → 'dragging' → 'settling', and back once the commit is rendered.

import { scheduleOnRN } from 'react-native-worklets'
import { findDragTarget } from '../geometry/dragTargets.js'
import { toMapPoint } from '../geometry/viewport.js'

export function startDrag (drag, { target, startPointer, viewport }) {
  'worklet'
  if (drag.phase.get() !== 'idle') return
  drag.phase.set('dragging')
  drag.origin.set({ pointer: startPointer, mapPoint: toMapPoint(viewport, startPointer) })
  scheduleOnRN(drag.onStart, { type: target.type, id: target.id })
}

/** The offset is measured in map coordinates, so it also follows a viewport that scrolls under a still pointer. */
export function updateDrag (drag, { pointer, viewport }) {
  'worklet'
  if (drag.phase.get() !== 'dragging') return
  const mapPoint = toMapPoint(viewport, pointer)
  const startPoint = drag.origin.get().mapPoint
  drag.motion.set({ pointer, mapPoint, offset: { x: mapPoint.x - startPoint.x, y: mapPoint.y - startPoint.y } })
}

/** Returns the target of the node under the pointer, or null. */
export function findHoveredNode (drag) {
  'worklet'
  return findDragTarget({ targets: drag.targets.get(), point: drag.motion.get().mapPoint, type: 'node' })
}

export function finishDrag (drag) {
  'worklet'
  drag.phase.set('settling')
  scheduleOnRN(drag.onEnd, { offset: drag.motion.get().offset, hoveredClipId: findHoveredNode(drag)?.id ?? null })
}

export function cancelDrag (drag) {
  'worklet'
  if (drag.phase.get() !== 'dragging') return
  drag.phase.set('settling')
  scheduleOnRN(drag.onEnd, null)
}
