// Reading chains. A clip has at most one outgoing and one incoming edge, so a
// chain is a path or a single cycle.

import { weakMapMemoize } from '@reduxjs/toolkit'

export const indexEdges = weakMapMemoize((edges) => {
  const edgeList = Object.values(edges)
  return {
    outgoingByClipId: new Map(edgeList.map((edge) => [edge.fromClipId, edge])),
    incomingByClipId: new Map(edgeList.map((edge) => [edge.toClipId, edge]))
  }
})

/** Lists `firstClipId` and the clips after it. A cycle is listed once. */
export function listClipIdsFrom (edges, firstClipId) {
  const { outgoingByClipId } = indexEdges(edges)
  const clipIds = new Set()
  for (let clipId = firstClipId; clipId && !clipIds.has(clipId); clipId = outgoingByClipId.get(clipId)?.toClipId) {
    clipIds.add(clipId)
  }
  return [...clipIds]
}

/** Returns the first clip of the chain that contains `clipId`; in a cycle, `clipId` itself. */
function findChainHead (edges, clipId) {
  const { incomingByClipId } = indexEdges(edges)
  const visitedClipIds = new Set()
  let headClipId = clipId
  while (incomingByClipId.has(headClipId)) {
    if (visitedClipIds.has(headClipId)) return clipId
    visitedClipIds.add(headClipId)
    headClipId = incomingByClipId.get(headClipId).fromClipId
  }
  return headClipId
}

export function isClipChained (edges, clipId) {
  const { outgoingByClipId, incomingByClipId } = indexEdges(edges)
  return outgoingByClipId.has(clipId) || incomingByClipId.has(clipId)
}

/**
 * Returns the start that the user selected. Otherwise it is the head of the
 * chain that holds the recorded start, or of any chain; null without a chain.
 */
export function getChainStartId ({ chainStart, clips, edges }) {
  if (chainStart.isUserSelected && chainStart.clipId in clips) return chainStart.clipId
  const chainedClipId = isClipChained(edges, chainStart.clipId)
    ? chainStart.clipId
    : [...indexEdges(edges).outgoingByClipId.keys()].sort()[0]
  return chainedClipId ? findChainHead(edges, chainedClipId) : null
}

export function getChainClipIds (projectState) {
  return listClipIdsFrom(projectState.edges, getChainStartId(projectState))
}

/** Returns the main chain if it contains `clipId`, and otherwise that clip's own chain. */
export function getChainClipIdsContaining (projectState, clipId) {
  const mainClipIds = getChainClipIds(projectState)
  return mainClipIds.includes(clipId) ? mainClipIds : listClipIdsFrom(projectState.edges, findChainHead(projectState.edges, clipId))
}
