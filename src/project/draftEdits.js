// Edits to a command's draft that several commands share. Each leaves the chain
// and group rules true: one edge in, one edge out, one group of two or more.

import { CLIP_COLORS } from '@riffatlas/functions/shared/entities.js'
import { findStructureRepairs } from '@riffatlas/functions/shared/structureRules.js'

import { getChainClipIds, getChainStartId, indexEdges, isClipChained } from './chain.js'
import { createClip } from './createEntities.js'
import { getLayers, toLayerFields } from './layerGroups.js'
import { findFreePosition } from './placement.js'
import { listEntities } from './projectState.js'

function findNewestClip (clips) {
  return clips.reduce((newest, clip) => (clip.createdAt > newest.createdAt || (clip.createdAt === newest.createdAt && clip.y >= newest.y)) ? clip : newest, clips[0])
}

/** Returns a free position beside `besideClipId`, or beside the newest clip. */
export function findPositionInDraft (draft, { besideClipId, stackCount }) {
  const clips = Object.values(draft.state.clips)
  return findFreePosition({ clips, anchor: draft.state.clips[besideClipId] ?? findNewestClip(clips), stackCount })
}

export function insertClip (draft, { clipId = draft.generateId(), name, audio, fields, besideClipId }) {
  return draft.put('clip', createClip({
    id: clipId,
    projectId: draft.projectId,
    now: draft.now,
    name,
    audio,
    color: CLIP_COLORS[Object.keys(draft.state.clips).length % CLIP_COLORS.length],
    ...findPositionInDraft(draft, { besideClipId }),
    ...fields
  }))
}

export function removeEdgesWhere (draft, predicate) {
  for (const edge of Object.values(draft.state.edges).filter(predicate)) draft.remove('edge', edge.id)
}

/** Stores the current start, so that it stays with its chain when others are made. */
export function recordChainStart (draft) {
  const { chainStart, edges } = draft.state
  const remainingClipId = getChainClipIds(draft.previousState).find((clipId) => isClipChained(edges, clipId))
  const clipId = getChainStartId(chainStart.isUserSelected ? draft.state : { ...draft.state, chainStart: { ...chainStart, clipId: remainingClipId } })
  draft.update('chainStart', draft.projectId, { clipId, isUserSelected: chainStart.isUserSelected && clipId === chainStart.clipId })
}

/** Chains `clipIds` in order, replacing the edges that are in the way. */
export function connectClips (draft, clipIds) {
  clipIds.forEach((clipId) => draft.get('clip', clipId))
  const { outgoingByClipId } = indexEdges(draft.state.edges)
  const missingEdges = clipIds.slice(1)
    .map((toClipId, index) => ({ fromClipId: clipIds[index], toClipId }))
    .filter(({ fromClipId, toClipId }) => outgoingByClipId.get(fromClipId)?.toClipId !== toClipId)
  const fromClipIds = new Set(missingEdges.map((edge) => edge.fromClipId))
  const toClipIds = new Set(missingEdges.map((edge) => edge.toClipId))

  removeEdgesWhere(draft, (edge) => fromClipIds.has(edge.fromClipId) || toClipIds.has(edge.toClipId))
  for (const edge of missingEdges) draft.create('edge', edge)
}

/** A group left with fewer than two layers is deleted. */
export function setLayers (draft, layerGroupId, layers) {
  if (layers.length < 2) draft.remove('layerGroup', layerGroupId)
  else draft.update('layerGroup', layerGroupId, toLayerFields(layers))
}

export function editLayer (draft, { layerGroupId, clipId, getFields }) {
  const layers = getLayers(draft.get('layerGroup', layerGroupId))
  setLayers(draft, layerGroupId, layers.map((layer) => layer.clipId === clipId ? { ...layer, ...getFields(layer) } : layer))
}

export function removeFromLayerGroups (draft, clipIds) {
  const removedClipIds = new Set(clipIds)
  for (const group of Object.values(draft.state.layerGroups)) {
    const layers = getLayers(group).filter((layer) => !removedClipIds.has(layer.clipId))
    if (layers.length < group.clipIds.length) setLayers(draft, group.id, layers)
  }
}

/** Removes the edges and layers that name a missing clip or repeat an earlier one. */
export function repairReferences (draft) {
  const { state, now } = draft
  const entities = listEntities(state).map(({ entityType, entity }) => ({ entityType, value: entity }))
  for (const { entity, fields } of findStructureRepairs({ entities, isClipLive: (clipId) => clipId in state.clips, now })) {
    draft.update(entity.entityType, entity.value.id, fields)
  }
}
