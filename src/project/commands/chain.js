// Commands that connect and disconnect clips, and select the chain's start.

import { AppError } from '#src/errors.js'
import { indexEdges, listClipIdsFrom } from '../chain.js'
import { defineCommand } from '../defineCommand.js'
import { connectClips, recordChainStart, removeEdgesWhere } from '../draftEdits.js'

/** The new edge replaces the source's outgoing edge and the target's incoming edge. */
export const chainClips = defineCommand((draft, { fromClipId, toClipId, isLoopEnabled }) => {
  if (fromClipId === toClipId) throw new AppError('project.edgeToSelf', `clip ${fromClipId} cannot follow itself`)
  const { edges } = draft.state
  if (indexEdges(edges).outgoingByClipId.get(fromClipId)?.toClipId === toClipId) return
  if (!isLoopEnabled && listClipIdsFrom(edges, toClipId).includes(fromClipId)) {
    throw new AppError('project.edgeClosesCycle', `edge from ${fromClipId} to ${toClipId} closes a cycle while loop is off`)
  }
  connectClips(draft, [fromClipId, toClipId])
  recordChainStart(draft)
})

/** Never closes a cycle: an edge that would lead back to the first clip is removed. */
export const chainClipsInOrder = defineCommand((draft, { clipIds }) => {
  connectClips(draft, clipIds)
  const lastClipId = listClipIdsFrom(draft.state.edges, clipIds[0]).at(-1)
  removeEdgesWhere(draft, (edge) => edge.fromClipId === lastClipId)
  recordChainStart(draft)
})

export const removeEdge = defineCommand((draft, { edgeId }) => {
  draft.remove('edge', edgeId)
  recordChainStart(draft)
})

export const unchainClip = defineCommand((draft, { clipId }) => {
  removeEdgesWhere(draft, (edge) => edge.fromClipId === clipId || edge.toClipId === clipId)
  recordChainStart(draft)
})

export const setChainStart = defineCommand((draft, { clipId }) => {
  draft.update('chainStart', draft.projectId, { clipId: draft.get('clip', clipId).id, isUserSelected: true })
})
