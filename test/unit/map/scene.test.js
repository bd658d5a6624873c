import { createDragTargets, findDragTarget } from '#src/components/map/geometry/dragTargets.js'
import { createEdgeCurve } from '#src/components/map/geometry/edgeCurves.js'
import { createScene, cullShapes, findEdgeAtPoint } from '#src/components/map/geometry/scene.js'
import { createArrowPath } from '#src/components/map/geometry/svgPaths.js'
import { createTilePaths, listTiles } from '#src/components/map/geometry/tiles.js'

/** `positions` maps a clip id to `[x, y]`. An edge or group is named by its clips' one-letter ids. */
function buildScene ({ positions, edgeIds = [], layerGroupIds = [] }) {
  return createScene({
    chainStart: { clipId: null, isUserSelected: false },
    clips: Object.fromEntries(Object.entries(positions).map(([id, [x, y]]) => [id, { id, x, y, color: 'teal' }])),
    edges: Object.fromEntries(edgeIds.map((id) => [id, { id, fromClipId: id[0], toClipId: id[1] }])),
    layerGroups: Object.fromEntries(layerGroupIds.map((id) => [id, { id, clipIds: [...id] }]))
  })
}

test.each([
  ['to the right', 'left', { x: 200, y: 0 }, '200 40'],
  ['below', 'top', { x: -200, y: 128 }, '-130 128'],
  ['above', 'bottom', { x: 0, y: -128 }, '70 -48'],
  ['to the left', 'bottom', { x: -200, y: 0 }, '-130 80']
])('an arrow to a node %s touches its %s side', (_direction, _side, target, tip) => {
  expect(createArrowPath({ x: 0, y: 0, scale: 1 }, createEdgeCurve({ x: 0, y: 0 }, target)).split('L')[0]).toBe(`M${tip}`)
})

test('a frame surrounds its members', () => {
  const { frames } = buildScene({ positions: { a: [0, 0], b: [0, 90] }, layerGroupIds: ['ab'] })
  expect(frames[0].bounds).toEqual({ left: -11, top: -16, right: 151, bottom: 181 })
})

test('an edge to an unreadable clip is not drawn', () => {
  expect(buildScene({ positions: { a: [0, 0] }, edgeIds: ['ab'] }).edges).toEqual([])
})

test('culling keeps an edge that crosses the window between two hidden nodes', () => {
  const scene = buildScene({ positions: { a: [-5000, 0], b: [5000, 0] }, edgeIds: ['ab'] })
  const rectangle = { left: 0, top: 0, right: 400, bottom: 600 }
  expect([cullShapes(scene.nodes, rectangle).length, cullShapes(scene.edges, rectangle).length]).toEqual([0, 1])
})

describe('findEdgeAtPoint', () => {
  const scene = buildScene({ positions: { a: [0, 0], b: [9000, 0], c: [0, 20], d: [9000, 20] }, edgeIds: ['ab', 'cd'] })

  test('finds the nearer of two long edges', () => {
    expect(findEdgeAtPoint({ scene, point: { x: 4321, y: 53 }, maxDistance: 16 }).id).toBe('cd')
  })

  test('finds nothing on a handle', () => {
    expect(findEdgeAtPoint({ scene: buildScene({ positions: { a: [0, 0], b: [196, 0] }, edgeIds: ['ab'] }), point: { x: 144, y: 40 }, maxDistance: 16 })).toBeNull()
  })

  test('finds nothing beyond the distance', () => {
    expect(findEdgeAtPoint({ scene, point: { x: 4321, y: 77 }, maxDistance: 16 })).toBeNull()
  })
})

describe('findDragTarget', () => {
  const targets = createDragTargets({ ...buildScene({ positions: { a: [0, 0], b: [0, 90], c: [-100, 100] }, layerGroupIds: ['ab'] }), hasHandles: true })

  test.each([
    ['a body', { x: 70, y: 40 }, { type: 'node', id: 'a' }],
    ['a handle', { x: 160, y: 40 }, { type: 'handle', id: 'a' }],
    ['a frame label', { x: 40, y: -20 }, { type: 'frame', id: 'ab' }],
    ['the upper of two nodes', { x: 10, y: 110 }, { type: 'node', id: 'c' }]
  ])('finds %s', (_, point, target) => {
    expect(findDragTarget({ targets, point })).toMatchObject(target)
  })

  test('finds nothing on the ground', () => {
    expect(findDragTarget({ targets, point: { x: 300, y: 300 } })).toBeNull()
  })
})

describe('tiles', () => {
  const shapes = { ...buildScene({ positions: { a: [1040, 16] } }), selectedNodes: [] }

  test('cover the render window', () => {
    expect(listTiles({ left: -64, top: 0, right: 448, bottom: 256, tileScale: 1 })).toEqual([{ column: -1, row: 0 }, { column: 0, row: 0 }, { column: 1, row: 0 }])
  })

  test('draw a node in their own coordinates', () => {
    expect(createTilePaths({ shapes, column: 1, row: 0, tileScale: 0.25 }).nodesByColor).toEqual({ teal: 'M4 4h35v20h-35Z' })
  })

  test('outline a selected node', () => {
    expect(createTilePaths({ shapes: { ...shapes, selectedNodes: shapes.nodes }, column: 1, row: 0, tileScale: 0.25 }).selectedNodes).toBe('M4 4h35v20h-35Z')
  })

  test('are omitted when empty', () => {
    expect(createTilePaths({ shapes, column: 0, row: 0, tileScale: 0.25 })).toBeNull()
  })
})

test.each([
  [1, 'handle', 170], [1, undefined, 171], [0.55, 'handle', 187], [0.55, undefined, 189]
])('at scale %d, the drag target beside a handle is %s at x = %d', (scale, expectedType, x) => {
  const targets = createDragTargets({ ...buildScene({ positions: { a: [0, 0] } }), hasHandles: true })
  expect(findDragTarget({ targets, point: { x, y: 40 }, scale })?.type).toBe(expectedType)
})
