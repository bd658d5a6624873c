// The route of an edge between two nodes. A curve is a list of points: its
// start, then two control points and an end point for each cubic segment.

import { NODE_HEIGHT, NODE_WIDTH } from '#src/project/placement.js'

export const HANDLE_SIZE = 11
export const ARROW_LENGTH = 8

const MIN_FORWARD_GAP = 16
const MIN_CONTROL_DISTANCE = 12
const TURN_RADIUS = 24
const SAMPLES_PER_SEGMENT = 16

export function getHandlePoint (node) {
  'worklet'
  return { x: node.x + NODE_WIDTH + HANDLE_SIZE / 2, y: node.y + NODE_HEIGHT / 2 }
}

/** An S-curve that leaves `start` and reaches `end` heading right. */
export function createForwardCurve (start, end) {
  'worklet'
  const distance = Math.max(MIN_CONTROL_DISTANCE, Math.abs(end.x - start.x) / 2, Math.min(TURN_RADIUS, Math.abs(end.y - start.y) / 3))
  return [start, { x: start.x + distance, y: start.y }, { x: end.x - distance, y: end.y }, end]
}

/** Turns back along a horizontal run beside the target, and enters its top or bottom side. */
function createReturnCurve (start, source, target) {
  'worklet'
  const gapBelow = target.y - source.y - NODE_HEIGHT
  const gapAbove = source.y - target.y - NODE_HEIGHT
  const direction = gapBelow > 0 ? 1 : -1
  const sideY = gapBelow > 0 ? target.y : target.y + NODE_HEIGHT
  const end = { x: target.x + NODE_WIDTH / 2, y: sideY - direction * ARROW_LENGTH }
  const gap = Math.max(gapBelow, gapAbove)
  const runY = gap > 0
    ? sideY - direction * Math.min(1.5 * TURN_RADIUS, Math.max(0.6 * gap, ARROW_LENGTH + 1))
    : Math.max(source.y, target.y) + NODE_HEIGHT + TURN_RADIUS
  const turnX = start.x + TURN_RADIUS
  if (end.x > start.x - 2 * TURN_RADIUS) return [start, { x: turnX, y: start.y }, { x: end.x, y: runY }, end]

  const runStart = { x: start.x - TURN_RADIUS, y: runY }
  const runEnd = { x: end.x + TURN_RADIUS, y: runY }
  const corner = { x: end.x, y: runY }
  return [start, { x: turnX, y: start.y }, { x: turnX, y: runY }, runStart, runStart, runEnd, runEnd, corner, corner, end]
}

/** The curve ends at the base of the arrowhead, whose tip touches `target`. */
export function createEdgeCurve (source, target) {
  'worklet'
  const start = getHandlePoint(source)
  if (target.x - source.x - NODE_WIDTH < MIN_FORWARD_GAP) return createReturnCurve(start, source, target)
  return createForwardCurve(start, { x: target.x - ARROW_LENGTH, y: target.y + NODE_HEIGHT / 2 })
}

/** A cubic segment lies inside the bounding box of its four points. */
export function getCurveBounds (curve) {
  const xs = curve.map(({ x }) => x)
  const ys = curve.map(({ y }) => y)
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) }
}

function getCubicPoint ([start, firstControl, secondControl, end], t) {
  const u = 1 - t
  const interpolate = (axis) =>
    u * u * u * start[axis] + 3 * u * u * t * firstControl[axis] + 3 * u * t * t * secondControl[axis] + t * t * t * end[axis]
  return { x: interpolate('x'), y: interpolate('y') }
}

function getDistanceToLineSegment (point, start, end) {
  const deltaX = end.x - start.x
  const deltaY = end.y - start.y
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1)
  const t = Math.min(1, Math.max(0, projection))
  return Math.hypot(start.x + t * deltaX - point.x, start.y + t * deltaY - point.y)
}

export function getDistanceToCurve (curve, point) {
  let distance = Infinity
  let previousSample = curve[0]
  for (let pointIndex = 0; pointIndex + 3 < curve.length; pointIndex += 3) {
    const segment = curve.slice(pointIndex, pointIndex + 4)
    for (let sampleIndex = 1; sampleIndex <= SAMPLES_PER_SEGMENT; sampleIndex++) {
      const sample = getCubicPoint(segment, sampleIndex / SAMPLES_PER_SEGMENT)
      distance = Math.min(distance, getDistanceToLineSegment(point, previousSample, sample))
      previousSample = sample
    }
  }
  return distance
}
