// Axis-aligned rectangles `{ left, top, right, bottom }` in map coordinates.

import { NODE_HEIGHT, NODE_WIDTH } from '#src/project/placement.js'

export function getNodeRectangle ({ x, y }) {
  'worklet'
  return { left: x, top: y, right: x + NODE_WIDTH, bottom: y + NODE_HEIGHT }
}

export function expandRectangle ({ left, top, right, bottom }, margin) {
  'worklet'
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin }
}

/** Returns null for an empty list. */
export function mergeRectangles (rectangles) {
  'worklet'
  if (rectangles.length === 0) return null
  let { left, top, right, bottom } = rectangles[0]
  for (const rectangle of rectangles) {
    left = Math.min(left, rectangle.left)
    top = Math.min(top, rectangle.top)
    right = Math.max(right, rectangle.right)
    bottom = Math.max(bottom, rectangle.bottom)
  }
  return { left, top, right, bottom }
}

export function containsPoint ({ left, top, right, bottom }, { x, y }) {
  'worklet'
  return x >= left && x <= right && y >= top && y <= bottom
}

export function intersectsRectangle (first, second) {
  return first.left <= second.right && first.right >= second.left && first.top <= second.bottom && first.bottom >= second.top
}
