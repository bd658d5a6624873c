// The rules that relate entities: one edge in and one edge out per clip, one group per clip, and no
// reference to a deleted clip. The server applies them after each op, and the app after each pull.

import { isLive } from './syncProtocol.js'

const MIN_LAYER_COUNT = 2

function repairEdge (edge, { isClipLive, claims, now }) {
  const { fromClipId, toClipId } = edge
  const edgeClaims = [`out/${fromClipId}`, `in/${toClipId}`]
  if (fromClipId === toClipId || !isClipLive(fromClipId) || !isClipLive(toClipId) || edgeClaims.some((claim) => claims.has(claim))) {
    return { deletedAt: now }
  }
  for (const claim of edgeClaims) claims.add(claim)
  return null
}

function repairLayerGroup (group, { isClipLive, claims, now }) {
  const isKept = group.clipIds.map((clipId) => isClipLive(clipId) && !claims.has(`layer/${clipId}`))
  const filterLayers = (values) => values.filter((_, index) => isKept[index])
  const clipIds = filterLayers(group.clipIds)
  if (clipIds.length < MIN_LAYER_COUNT) return { deletedAt: now }
  for (const clipId of clipIds) claims.add(`layer/${clipId}`)
  if (clipIds.length === group.clipIds.length) return null
  return {
    clipIds,
    offsetFrames: filterLayers(group.offsetFrames),
    offsetsMs: filterLayers(group.offsetsMs),
    gainsDb: filterLayers(group.gainsDb),
    mutedClipIds: group.mutedClipIds.filter((clipId) => clipIds.includes(clipId))
  }
}

const repairChainStart = ({ clipId }, { isClipLive }) =>
  clipId === null || isClipLive(clipId) ? null : { clipId: null, isUserSelected: false }

const REPAIR_FUNCTIONS = { edge: repairEdge, layerGroup: repairLayerGroup, chainStart: repairChainStart }

/**
 * Returns `{ entity, fields }` for each entity that must change. `entities` are
 * `{ entityType, value }` in priority order: of two that claim a clip, the first keeps it.
 */
export function findStructureRepairs ({ entities, isClipLive, now }) {
  const context = { isClipLive, claims: new Set(), now }
  return entities.flatMap((entity) => {
    const fields = isLive(entity.value) && REPAIR_FUNCTIONS[entity.entityType]?.(entity.value, context)
    return fields ? [{ entity, fields }] : []
  })
}
