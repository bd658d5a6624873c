// Commands that add, change and delete clips.

import { getChainStartId, indexEdges, listClipIdsFrom } from '../chain.js'
import { createAudioFields } from '../createEntities.js'
import { defineCommand } from '../defineCommand.js'
import { connectClips, editLayer, insertClip, recordChainStart, removeEdgesWhere, removeFromLayerGroups } from '../draftEdits.js'
import { requireEntitlement } from '../entitlements.js'
import { findLayerGroup } from '../layerGroups.js'

export const addClip = defineCommand(insertClip)

export const updateClip = defineCommand((draft, { clipId, fields }) => {
  if ('effects' in fields || 'gainDb' in fields) requireEntitlement(draft.purchases, 'effects')
  draft.update('clip', clipId, fields)
})

export const moveClips = defineCommand((draft, { positions }) => {
  for (const { clipId, x, y } of positions) draft.update('clip', clipId, { x, y })
})

/** Deleting the chain's start promotes the first clip after it that remains. */
export const deleteClips = defineCommand((draft, { clipIds }) => {
  const deletedClipIds = new Set(clipIds)
  const startClipId = getChainStartId(draft.state)
  if (deletedClipIds.has(startClipId)) {
    const successorId = listClipIdsFrom(draft.state.edges, startClipId).find((clipId) => !deletedClipIds.has(clipId))
    draft.update('chainStart', draft.projectId, { clipId: successorId ?? null })
  }
  removeEdgesWhere(draft, (edge) => deletedClipIds.has(edge.fromClipId) || deletedClipIds.has(edge.toClipId))
  removeFromLayerGroups(draft, clipIds)
  for (const clipId of deletedClipIds) draft.remove('clip', clipId)
  recordChainStart(draft)
})

/** Deletes those of `clips` that still exist with the same audio and lyrics, so that a collaborator's newer work stays. */
export function deleteUnchangedClips (projectState, { clips, ...context }) {
  const isUnchanged = (clip) => ['filePath', 'lyricsText'].every((field) => projectState.clips[clip.id]?.[field] === clip[field])
  return deleteClips(projectState, { ...context, clipIds: clips.filter(isUnchanged).map((clip) => clip.id) })
}

function insertFollowingParts (draft, { clip, followingParts }) {
  const successorId = indexEdges(draft.state.edges).outgoingByClipId.get(clip.id)?.toClipId
  const { color, gainDb, effects } = clip
  const clipIds = [clip.id]
  for (const part of followingParts) {
    clipIds.push(insertClip(draft, { ...part, fields: { color, gainDb, effects, ...part.fields }, besideClipId: clipIds.at(-1) }).id)
  }
  connectClips(draft, successorId ? [...clipIds, successorId] : clipIds)
  recordChainStart(draft)
}

/**
 * Gives a clip new audio, and keeps its edges and group. A layer's offset grows
 * by `startShiftFrameCount`, so the remaining audio keeps its timing.
 * `followingParts` become new clips, chained after this one.
 */
export const replaceClipAudio = defineCommand((draft, { clipId, audio, fields, startShiftFrameCount = 0, followingParts = [] }) => {
  const { format } = draft.get('clip', clipId)
  const clip = draft.update('clip', clipId, { ...createAudioFields(audio), format, ...fields })
  const group = findLayerGroup(draft.state, clipId)
  if (group) editLayer(draft, { layerGroupId: group.id, clipId, getFields: (layer) => ({ offsetFrame: layer.offsetFrame + startShiftFrameCount }) })
  if (followingParts.length > 0) insertFollowingParts(draft, { clip, followingParts })
})
