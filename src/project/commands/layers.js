// Commands that make and change layer groups.

import { defineCommand } from '../defineCommand.js'
import { editLayer, insertClip, removeFromLayerGroups, setLayers } from '../draftEdits.js'
import { getLayerLimit } from '../entitlements.js'
import { createLayer, findLayerGroup, getLayers, requireLayerCapacity, toLayerFields } from '../layerGroups.js'
import { findStackPosition } from '../placement.js'

function getTargetLayers (draft, targetClipId) {
  const group = findLayerGroup(draft.state, targetClipId)
  return group ? getLayers(group) : [createLayer(targetClipId)]
}

/** Adds `newLayers` to the target's group, or makes one, and stacks their nodes under the target's. */
function appendLayers (draft, { targetClipId, newLayers, playsWithChain }) {
  const group = findLayerGroup(draft.state, targetClipId)
  const layers = [...getTargetLayers(draft, targetClipId), ...newLayers]
  if (group) setLayers(draft, group.id, layers)
  else draft.create('layerGroup', { ...toLayerFields(layers), playsWithChain })

  const anchor = draft.get('clip', targetClipId)
  for (const { clipId } of newLayers) {
    const clips = Object.values(draft.state.clips).filter((clip) => clip.id !== clipId)
    draft.update('clip', clipId, findStackPosition({ clips, anchor }))
  }
}

export const layerClips = defineCommand((draft, { targetClipId, clipIds }) => {
  const layeredClipIds = getTargetLayers(draft, targetClipId).map((layer) => layer.clipId)
  const newClipIds = [...new Set(clipIds)].filter((clipId) => !layeredClipIds.includes(clipId))
  if (newClipIds.length === 0) return
  requireLayerCapacity({ layerCount: layeredClipIds.length + newClipIds.length, purchases: draft.purchases })
  removeFromLayerGroups(draft, newClipIds)
  appendLayers(draft, { targetClipId, newLayers: newClipIds.map((clipId) => createLayer(clipId)), playsWithChain: false })
})

/**
 * Saves a recorded layer, `offsetFrame` after the start of the target clip. If
 * the target was deleted or its group filled up meanwhile, the clip is saved ungrouped.
 */
export const addLayer = defineCommand((draft, { targetClipId, offsetFrame, ...clipParameters }) => {
  const clip = insertClip(draft, { ...clipParameters, besideClipId: targetClipId })
  const layers = getTargetLayers(draft, targetClipId)
  if (!(targetClipId in draft.state.clips) || layers.length >= getLayerLimit(draft.purchases)) return
  const targetLayer = layers.find((layer) => layer.clipId === targetClipId)
  appendLayers(draft, { targetClipId, newLayers: [createLayer(clip.id, targetLayer.offsetFrame + offsetFrame)], playsWithChain: true })
})

export const updateLayer = defineCommand((draft, { layerGroupId, clipId, fields }) => {
  editLayer(draft, { layerGroupId, clipId, getFields: () => fields })
})

export const removeLayer = defineCommand((draft, { clipId }) => removeFromLayerGroups(draft, [clipId]))

export const setPlaysWithChain = defineCommand((draft, { layerGroupId, playsWithChain }) => {
  draft.update('layerGroup', layerGroupId, { playsWithChain })
})
