// The regions at which a drag can start. The canvas has one pan gesture, which
// searches these on the UI thread, so a node needs no gesture handler of its own.
// Below natural size, the targets of handles and menu buttons grow to keep their size on the screen.

import { NODE_HEIGHT, NODE_WIDTH } from '#src/project/placement.js'
import { TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'
import { containsPoint, expandRectangle } from './rectangles.js'

/** A handle's touch target relative to its node. Most of it lies outside, clear of the node's body. */
const HANDLE_TARGET = {
  left: NODE_WIDTH - 14,
  top: (NODE_HEIGHT - TOUCH_TARGET_SIZE) / 2,
  width: TOUCH_TARGET_SIZE,
  height: TOUCH_TARGET_SIZE
}

/** How far a frame's label row extends above the frame's top border. */
export const FRAME_LABEL_OFFSET = 28
const FRAME_LABEL_WIDTH = 172

function createHandleTarget ({ clip }) {
  const left = clip.x + HANDLE_TARGET.left
  const top = clip.y + HANDLE_TARGET.top
  return { type: 'handle', id: clip.id, left, top, right: left + HANDLE_TARGET.width, bottom: top + HANDLE_TARGET.height }
}

function createFrameTarget ({ layerGroup, bounds }) {
  const top = bounds.top - FRAME_LABEL_OFFSET
  return { type: 'frame', id: layerGroup.id, left: bounds.left, top, right: bounds.left + FRAME_LABEL_WIDTH, bottom: top + TOUCH_TARGET_SIZE }
}

/** Targets are in drawing order: a later one covers an earlier one. */
export function createDragTargets ({ nodes, frames, hasHandles }) {
  const targets = frames.map(createFrameTarget)
  for (const node of nodes) {
    targets.push({ type: 'node', id: node.clip.id, ...node.bounds })
    if (hasHandles) targets.push(createHandleTarget(node))
  }
  return targets
}

/** How much larger than TOUCH_TARGET_SIZE a target must be on the map, to have that size on the screen. */
function getTargetGrowth (scale) {
  'worklet'
  return Math.max(0, TOUCH_TARGET_SIZE / scale - TOUCH_TARGET_SIZE)
}

/** Returns the topmost target at `point`, optionally of one `type`, or null. */
export function findDragTarget ({ targets, point, type, scale = 1 }) {
  'worklet'
  const handleMargin = getTargetGrowth(scale) / 2
  for (let index = targets.length - 1; index >= 0; index--) {
    const target = targets[index]
    if (type && target.type !== type) continue
    if (containsPoint(target.type === 'handle' ? expandRectangle(target, handleMargin) : target, point)) return target
  }
  return null
}

/** Returns the node whose menu target contains `point`. The target grows out of the node's lower right corner. */
export function findMenuNode ({ nodes, point, scale }) {
  const growth = getTargetGrowth(scale)
  return nodes.find(({ bounds: { right, bottom } }) =>
    containsPoint({ left: right - TOUCH_TARGET_SIZE, top: bottom - TOUCH_TARGET_SIZE, right: right + growth, bottom: bottom + growth }, point))
}

/** Whether a node or a frame's label takes a tap at `point`. A handle takes only drags. */
export function isPointCovered ({ targets, point }) {
  'worklet'
  return targets.some((target) => target.type !== 'handle' && containsPoint(target, point))
}
