// The geometry of a project's nodes, edges and layer group frames, and the
// queries that cull it and find what lies under a point.

import { getChainStartId } from '#src/project/chain.js'
import { ARROW_LENGTH, createEdgeCurve, getCurveBounds, getDistanceToCurve, HANDLE_SIZE } from './edgeCurves.js'
import { containsPoint, expandRectangle, getNodeRectangle, intersectsRectangle, mergeRectangles } from './rectangles.js'

export const START_TAG_HEIGHT = 16

const FRAME_PADDING = 11
const FRAME_LABEL_CLEARANCE = 5

export function getFrameRectangle ({ members, hasChainStart }) {
  'worklet'
  const rectangle = expandRectangle(mergeRectangles(members.map((member) => getNodeRectangle(member))), FRAME_PADDING)
  return { ...rectangle, top: rectangle.top - FRAME_LABEL_CLEARANCE - (hasChainStart ? START_TAG_HEIGHT : 0) }
}

function createEdgeShape ({ edge, clips }) {
  const curve = createEdgeCurve(clips[edge.fromClipId], clips[edge.toClipId])
  return { edge, curve, bounds: expandRectangle(getCurveBounds(curve), ARROW_LENGTH) }
}

function createFrameShape ({ layerGroup, clips, chainStartId }) {
  const members = layerGroup.clipIds.map((clipId) => clips[clipId]).filter(Boolean)
  const hasChainStart = layerGroup.clipIds.includes(chainStartId)
  return { id: layerGroup.id, layerGroup, members, hasChainStart, bounds: getFrameRectangle({ members, hasChainStart }) }
}

/** An edge or group may name a clip whose record is unreadable; such a reference is not drawn. */
export function createScene (projectState) {
  const { clips, edges, layerGroups } = projectState
  const chainStartId = getChainStartId(projectState)
  const nodes = Object.values(clips).map((clip) => ({ id: clip.id, clip, bounds: getNodeRectangle(clip) }))
  const frames = Object.values(layerGroups)
    .filter(({ clipIds }) => clipIds.some((clipId) => clips[clipId]))
    .map((layerGroup) => createFrameShape({ layerGroup, clips, chainStartId }))
  return {
    chainStartId,
    nodes,
    frames,
    edges: Object.values(edges)
      .filter(({ fromClipId, toClipId }) => clips[fromClipId] && clips[toClipId])
      .map((edge) => createEdgeShape({ edge, clips })),
    bounds: mergeRectangles([...nodes, ...frames].map(({ bounds }) => bounds))
  }
}

export function cullShapes (shapes, rectangle) {
  return shapes.filter(({ bounds }) => intersectsRectangle(bounds, rectangle))
}

/** Selects the edges and frames that touch a clip in `clipIdSet`, or with `isAttached` false, the others. */
export function filterByAttachment ({ scene, clipIdSet, isAttached }) {
  const includesAny = (candidateIds) => candidateIds.some((clipId) => clipIdSet.has(clipId))
  return {
    edges: scene.edges.filter(({ edge }) => includesAny([edge.fromClipId, edge.toClipId]) === isAttached),
    frames: scene.frames.filter(({ layerGroup }) => includesAny(layerGroup.clipIds) === isAttached)
  }
}

/** Returns the nearest edge within `maxDistance` of `point`, or null. A point on an edge's handle does not count. */
export function findEdgeAtPoint ({ scene, point, maxDistance }) {
  let nearestEdge = null
  let nearestDistance = maxDistance
  for (const { edge, curve, bounds } of scene.edges) {
    if (!containsPoint(expandRectangle(bounds, maxDistance), point)) continue
    if (Math.hypot(point.x - curve[0].x, point.y - curve[0].y) < HANDLE_SIZE) continue
    const distance = getDistanceToCurve(curve, point)
    if (distance > nearestDistance) continue
    nearestEdge = edge
    nearestDistance = distance
  }
  return nearestEdge
}
