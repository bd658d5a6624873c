// SVG path data for map shapes. Each function projects map coordinates through
// a viewport, so the numbers stay small however far a shape is from the origin.

import { ARROW_LENGTH } from './edgeCurves.js'
import { toCanvasPoint } from './viewport.js'

const ARROW_HALF_WIDTH = 4

function formatPoint (viewport, point) {
  'worklet'
  const { x, y } = toCanvasPoint(viewport, point)
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`
}

export function createCurvePath (viewport, curve) {
  'worklet'
  const points = curve.map((point) => formatPoint(viewport, point))
  return `M${points[0]}C${points.slice(1).join(' ')}`
}

/** A triangle that continues the curve's last tangent, which is always horizontal or vertical. */
export function createArrowPath (viewport, curve) {
  'worklet'
  const base = curve[curve.length - 1]
  const control = curve[curve.length - 2]
  const directionX = Math.sign(base.x - control.x)
  const directionY = Math.sign(base.y - control.y)
  const tip = { x: base.x + directionX * ARROW_LENGTH, y: base.y + directionY * ARROW_LENGTH }
  const firstCorner = { x: base.x - directionY * ARROW_HALF_WIDTH, y: base.y + directionX * ARROW_HALF_WIDTH }
  const secondCorner = { x: base.x + directionY * ARROW_HALF_WIDTH, y: base.y - directionX * ARROW_HALF_WIDTH }
  return `M${formatPoint(viewport, tip)}L${formatPoint(viewport, firstCorner)} ${formatPoint(viewport, secondCorner)}Z`
}

export function createRectanglePath (viewport, { left, top, right, bottom }) {
  'worklet'
  const width = Math.round((right - left) * viewport.scale * 10) / 10
  const height = Math.round((bottom - top) * viewport.scale * 10) / 10
  return `M${formatPoint(viewport, { x: left, y: top })}h${width}v${height}h${-width}Z`
}
