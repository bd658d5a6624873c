// Viewport arithmetic. A viewport `{ x, y, scale }` places a map point on the
// canvas at `point * scale + (x, y)`.

export const MAX_SCALE = 2
export const TILE_SIZE = 256

const MIN_FULL_DETAIL_SCALE = 0.55
// Below this, a name would be smaller than 8 points.
const MIN_COMPACT_DETAIL_SCALE = 0.4
const DEFAULT_MIN_SCALE = 0.25
const PADDING = { left: 16, top: 32, right: 20, bottom: 64 }
const OVERSCAN = 48
const RENDER_WINDOW_STEP = 64
const EDGE_SCROLL_ZONE = 40
const EDGE_SCROLL_MAX_SPEED = 640

export function toMapPoint (viewport, { x, y }) {
  'worklet'
  return { x: (x - viewport.x) / viewport.scale, y: (y - viewport.y) / viewport.scale }
}

export function toCanvasPoint (viewport, { x, y }) {
  'worklet'
  return { x: x * viewport.scale + viewport.x, y: y * viewport.scale + viewport.y }
}

/** Multiplies the scale by `factor` and keeps the map point under `focalPoint` fixed. */
export function zoomViewport ({ viewport, focalPoint, factor, minScale }) {
  'worklet'
  const scale = Math.min(MAX_SCALE, Math.max(Math.min(minScale, viewport.scale), viewport.scale * factor))
  const anchor = toMapPoint(viewport, focalPoint)
  return { x: focalPoint.x - anchor.x * scale, y: focalPoint.y - anchor.y * scale, scale }
}

export function centerViewport ({ rectangle, size, scale }) {
  return {
    x: (size.width + PADDING.left - PADDING.right - (rectangle.left + rectangle.right) * scale) / 2,
    y: (size.height + PADDING.top - PADDING.bottom - (rectangle.top + rectangle.bottom) * scale) / 2,
    scale
  }
}

/** Shows all of `rectangle`, at no more than natural size. */
export function fitViewport ({ rectangle, size }) {
  if (!rectangle) return { x: PADDING.left, y: PADDING.top, scale: 1 }
  const width = Math.max(size.width - PADDING.left - PADDING.right, size.width / 2)
  const height = Math.max(size.height - PADDING.top - PADDING.bottom, size.height / 2, 1)
  const scale = Math.min(1, width / (rectangle.right - rectangle.left), height / (rectangle.bottom - rectangle.top))
  return centerViewport({ rectangle, size, scale })
}

/** The first view of a map: all of it, or its top if only its height prevents full detail. */
export function getDefaultViewport ({ rectangle, size }) {
  const viewport = fitViewport({ rectangle, size })
  if (viewport.scale >= MIN_FULL_DETAIL_SCALE) return viewport
  const { x, scale } = fitViewport({ rectangle: { ...rectangle, bottom: rectangle.top + 1 }, size })
  return scale >= MIN_FULL_DETAIL_SCALE ? { x, y: PADDING.top - rectangle.top * scale, scale } : viewport
}

/** The lower limit for zooming out: always small enough for the whole map. */
export function getMinScale ({ rectangle, size }) {
  return Math.min(DEFAULT_MIN_SCALE, fitViewport({ rectangle, size }).scale)
}

function getRevealShift ({ start, end, minimum, maximum }) {
  return Math.max(minimum - start, Math.min(0, maximum - end))
}

/** Pans the shortest distance that shows `rectangle`. A distant or undetailed one is centred instead. */
export function revealInViewport ({ viewport, rectangle, size }) {
  if (viewport.scale < MIN_FULL_DETAIL_SCALE) return centerViewport({ rectangle, size, scale: 1 })
  const start = toCanvasPoint(viewport, { x: rectangle.left, y: rectangle.top })
  const end = toCanvasPoint(viewport, { x: rectangle.right, y: rectangle.bottom })
  const shiftX = getRevealShift({ start: start.x, end: end.x, minimum: PADDING.left, maximum: size.width - PADDING.right })
  const shiftY = getRevealShift({ start: start.y, end: end.y, minimum: PADDING.top, maximum: size.height - PADDING.bottom })
  if (Math.abs(shiftX) > size.width || Math.abs(shiftY) > size.height) return centerViewport({ rectangle, size, scale: viewport.scale })
  return { x: viewport.x + shiftX, y: viewport.y + shiftY, scale: viewport.scale }
}

/** 'full' nodes have a waveform and controls, 'compact' ones a name, and 'overview' ones are rectangles in a tile. */
export function getDetailLevel (scale) {
  'worklet'
  if (scale >= MIN_FULL_DETAIL_SCALE) return 'full'
  return scale >= MIN_COMPACT_DETAIL_SCALE ? 'compact' : 'overview'
}

/**
 * The map region to mount, and the power-of-two scale at which tiles are drawn.
 * Both are quantised, so that most frames of a pan or pinch need no React render.
 */
export function getRenderWindow ({ viewport, size }) {
  'worklet'
  const tileScale = 2 ** Math.round(Math.log2(viewport.scale))
  const step = RENDER_WINDOW_STEP / tileScale
  const start = toMapPoint(viewport, { x: -OVERSCAN, y: -OVERSCAN })
  const end = toMapPoint(viewport, { x: size.width + OVERSCAN, y: size.height + OVERSCAN })
  return {
    detailLevel: getDetailLevel(viewport.scale),
    tileScale,
    left: Math.floor(start.x / step) * step,
    top: Math.floor(start.y / step) * step,
    right: Math.ceil(end.x / step) * step,
    bottom: Math.ceil(end.y / step) * step
  }
}

/**
 * Viewport velocity along one axis, in points per second, for a drag near the canvas edge.
 * It is zero until the pointer has moved towards that edge, so a drag may start there.
 */
export function getEdgeScrollVelocity ({ position, startPosition, length }) {
  'worklet'
  const leadingDepth = Math.min(EDGE_SCROLL_ZONE, startPosition) - position
  const trailingDepth = position - Math.max(length - EDGE_SCROLL_ZONE, startPosition)
  if (leadingDepth > 0) return EDGE_SCROLL_MAX_SPEED * Math.min(1, leadingDepth / EDGE_SCROLL_ZONE)
  if (trailingDepth > 0) return -EDGE_SCROLL_MAX_SPEED * Math.min(1, trailingDepth / EDGE_SCROLL_ZONE)
  return 0
}
