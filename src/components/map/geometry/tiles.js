// Splits the map's line work into square tiles of TILE_SIZE points. An Svg is a
// bitmap of its own size on the phone, so no Svg may grow with the map or an edge.

import { expandRectangle } from './rectangles.js'
import { cullShapes } from './scene.js'
import { createArrowPath, createCurvePath, createRectanglePath } from './svgPaths.js'
import { TILE_SIZE } from './viewport.js'

const STROKE_CLEARANCE = 2

export function listTiles ({ left, top, right, bottom, tileScale }) {
  const extent = TILE_SIZE / tileScale
  const tiles = []
  for (let row = Math.floor(top / extent); row * extent < bottom; row++) {
    for (let column = Math.floor(left / extent); column * extent < right; column++) tiles.push({ column, row })
  }
  return tiles
}

function createNodePaths (viewport, nodes) {
  const pathsByColor = {}
  for (const { clip, bounds } of nodes) {
    pathsByColor[clip.color] = (pathsByColor[clip.color] ?? '') + createRectanglePath(viewport, bounds)
  }
  return pathsByColor
}

/** Returns the tile's path data in its own coordinates, or null if it is empty. */
export function createTilePaths ({ shapes, column, row, tileScale, activeEdgeId }) {
  const extent = TILE_SIZE / tileScale
  const viewport = { x: -column * TILE_SIZE, y: -row * TILE_SIZE, scale: tileScale }
  const rectangle = expandRectangle(
    { left: column * extent, top: row * extent, right: (column + 1) * extent, bottom: (row + 1) * extent },
    STROKE_CLEARANCE / tileScale
  )
  const nodes = cullShapes(shapes.nodes, rectangle)
  const edges = cullShapes(shapes.edges, rectangle)
  const frames = cullShapes(shapes.frames, rectangle)
  if (nodes.length + edges.length + frames.length === 0) return null

  const createOutlinePath = (outlinedShapes) => outlinedShapes.map(({ bounds }) => createRectanglePath(viewport, bounds)).join('')
  const createEdgePaths = (edgeShapes) => ({
    curves: edgeShapes.map(({ curve }) => createCurvePath(viewport, curve)).join(''),
    arrows: edgeShapes.map(({ curve }) => createArrowPath(viewport, curve)).join('')
  })
  return {
    frames: createOutlinePath(frames),
    selectedNodes: createOutlinePath(cullShapes(shapes.selectedNodes, rectangle)),
    edges: createEdgePaths(edges.filter(({ edge }) => edge.id !== activeEdgeId)),
    activeEdge: createEdgePaths(edges.filter(({ edge }) => edge.id === activeEdgeId)),
    nodesByColor: createNodePaths(viewport, nodes)
  }
}
