// Adds copies of clips, with the edges and layer groups among them.

import { defineCommand } from '../defineCommand.js'
import { findPositionInDraft, insertClip, recordChainStart } from '../draftEdits.js'
import { getLayers, toLayerFields } from '../layerGroups.js'
import { STACK_PITCH } from '../placement.js'

/** Adds the copies one under the other, in a free column beside `besideClipId`. */
function insertStack (draft, { stack, besideClipId }) {
  const { x, y } = findPositionInDraft(draft, { besideClipId, stackCount: stack.length })
  stack.forEach((copy, index) => {
    const { id, projectId, createdAt, ...fields } = copy
    insertClip(draft, { clipId: id, audio: copy, fields: { ...fields, x, y: y + index * STACK_PITCH } })
  })
}

/**
 * `copies` maps a source clip's id to its copy, whose audio is already in this
 * project. `edges` and `layerGroups` are the source's; the parts of them that
 * join copied clips are copied too.
 */
export const addClipCopies = defineCommand((draft, { copies, edges = {}, layerGroups = {}, besideClipId }) => {
  const groups = Object.values(layerGroups)
    .map((group) => ({ playsWithChain: group.playsWithChain, layers: getLayers(group).filter((layer) => copies.has(layer.clipId)) }))
    .filter(({ layers }) => layers.length > 1)

  let anchorClipId = besideClipId
  for (const [sourceClipId, copy] of copies) {
    if (draft.find('clip', copy.id)) continue
    const layers = groups.find((group) => group.layers.some((layer) => layer.clipId === sourceClipId))?.layers
    insertStack(draft, { stack: layers?.map((layer) => copies.get(layer.clipId)) ?? [copy], besideClipId: anchorClipId })
    anchorClipId = copy.id
  }

  for (const { layers, playsWithChain } of groups) {
    draft.create('layerGroup', { ...toLayerFields(layers.map((layer) => ({ ...layer, clipId: copies.get(layer.clipId).id }))), playsWithChain })
  }
  for (const { fromClipId, toClipId } of Object.values(edges)) {
    if (copies.has(fromClipId) && copies.has(toClipId)) draft.create('edge', { fromClipId: copies.get(fromClipId).id, toClipId: copies.get(toClipId).id })
  }
  recordChainStart(draft)
})
