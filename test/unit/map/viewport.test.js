import {
  fitViewport, getDefaultViewport, getDetailLevel, getEdgeScrollVelocity, getMinScale, getRenderWindow, revealInViewport, toMapPoint, zoomViewport
} from '#src/components/map/geometry/viewport.js'

const size = { width: 400, height: 600 }
const identity = { x: 0, y: 0, scale: 1 }

describe('zoomViewport', () => {
  test('keeps the map point under the focal point', () => {
    const focalPoint = { x: 100, y: 200 }
    const viewport = zoomViewport({ viewport: { x: 20, y: 40, scale: 1 }, focalPoint, factor: 2, minScale: 0.25 })
    expect(toMapPoint(viewport, focalPoint)).toEqual({ x: 80, y: 160 })
  })

  test.each([[100, 2], [0.001, 0.25]])('limits a factor of %d to scale %d', (factor, scale) => {
    expect(zoomViewport({ viewport: identity, focalPoint: { x: 0, y: 0 }, factor, minScale: 0.25 }).scale).toBe(scale)
  })

  test('does not jump from a scale that is already below the limit', () => {
    expect(zoomViewport({ viewport: { x: 0, y: 0, scale: 0.1 }, focalPoint: { x: 0, y: 0 }, factor: 0.9, minScale: 0.25 }).scale).toBe(0.1)
  })
})

describe('fitViewport', () => {
  test('does not enlarge a small map', () => {
    expect(fitViewport({ rectangle: { left: 0, top: 0, right: 140, bottom: 80 }, size })).toEqual({ x: 128, y: 244, scale: 1 })
  })

  test('shrinks a wide map to the padded width', () => {
    expect(fitViewport({ rectangle: { left: 0, top: 0, right: 728, bottom: 80 }, size })).toMatchObject({ x: 16, scale: 0.5 })
  })

  test('lowers the zoom limit until a large map fits', () => {
    expect(getMinScale({ rectangle: { left: 0, top: 0, right: 36400, bottom: 80 }, size })).toBe(0.01)
  })
})

test('a tall, narrow map first opens at its top in full detail', () => {
  expect(getDefaultViewport({ rectangle: { left: 0, top: 100, right: 364, bottom: 5000 }, size })).toEqual({ x: 16, y: -68, scale: 1 })
})

describe('revealInViewport', () => {
  const getRectangle = (left, top) => ({ left, top, right: left + 140, bottom: top + 80 })

  test('leaves the viewport alone when the node is visible', () => {
    expect(revealInViewport({ viewport: identity, rectangle: getRectangle(100, 100), size })).toEqual(identity)
  })

  test('pans only as far as a nearby node needs', () => {
    expect(revealInViewport({ viewport: identity, rectangle: getRectangle(300, 100), size })).toEqual({ x: -60, y: 0, scale: 1 })
  })

  test('centres a distant node', () => {
    expect(revealInViewport({ viewport: identity, rectangle: getRectangle(5000, 0), size })).toEqual({ x: -4872, y: 244, scale: 1 })
  })

  test('zooms in from the overview', () => {
    expect(revealInViewport({ viewport: { x: 0, y: 0, scale: 0.1 }, rectangle: getRectangle(0, 0), size }).scale).toBe(1)
  })
})

test.each([[1, 'full'], [0.4, 'compact'], [0.1, 'overview']])('scale %d has detail level %s', (scale, detailLevel) => {
  expect(getDetailLevel(scale)).toBe(detailLevel)
})

test('a short pan keeps the render window', () => {
  const renderWindow = { detailLevel: 'full', tileScale: 1, left: -64, top: -64, right: 448, bottom: 704 }
  expect([0, 10].map((x) => getRenderWindow({ viewport: { x, y: 0, scale: 1 }, size }))).toEqual([renderWindow, renderWindow])
})

test.each([
  ['in the middle', 200, 100, 0],
  ['halfway into the leading zone', 20, 200, 320],
  ['past the trailing edge', 450, 200, -640],
  ['that started in the zone and moved inwards', 25, 20, 0]
])('edge scrolling for a drag %s', (_, position, startPosition, velocity) => {
  expect(getEdgeScrollVelocity({ position, startPosition, length: 400 })).toBe(velocity)
})
