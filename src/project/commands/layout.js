// Tidy: each chain gets its own rows, in playing order, with a clip's layers
// stacked under it. The main chain comes first and unchained clips last.

import { getChainClipIdsContaining, getChainStartId, isClipChained } from '../chain.js'
import { defineCommand } from '../defineCommand.js'
import { findLayerGroup } from '../layerGroups.js'
import { COLUMN_PITCH, ROW_PITCH, STACK_PITCH } from '../placement.js'

const MIN_COLUMN_COUNT = 2

function listSections (projectState) {
  const clipIds = Object.values(projectState.clips).sort((first, second) => first.createdAt - second.createdAt).map((clip) => clip.id)
  const chainedClipIds = clipIds.filter((clipId) => isClipChained(projectState.edges, clipId))
  const listedClipIds = new Set()
  const sections = []
  for (const clipId of [getChainStartId(projectState), ...chainedClipIds]) {
    if (!clipId || listedClipIds.has(clipId)) continue
    const section = getChainClipIdsContaining(projectState, clipId)
    section.forEach((sectionClipId) => listedClipIds.add(sectionClipId))
    sections.push(section)
  }
  return [...sections, clipIds.filter((clipId) => !listedClipIds.has(clipId))]
}

/** Turns each section into stacks of clip ids, and lists every clip once. */
function listStacks (projectState) {
  const stackedClipIds = new Set()
  return listSections(projectState).map((section) => section.flatMap((clipId) => {
    if (stackedClipIds.has(clipId)) return []
    const stack = [...new Set([clipId, ...(findLayerGroup(projectState, clipId)?.clipIds ?? [])])]
    stack.forEach((stackClipId) => stackedClipIds.add(stackClipId))
    return [stack]
  }))
}

export const layoutChains = defineCommand((draft) => {
  // About three times as many rows as columns, which is the shape of a phone's screen.
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.round(Math.sqrt(Object.keys(draft.state.clips).length / 3)))
  let y = 0
  for (const stacks of listStacks(draft.state)) {
    for (let startIndex = 0; startIndex < stacks.length; startIndex += columnCount) {
      const row = stacks.slice(startIndex, startIndex + columnCount)
      row.forEach((stack, columnIndex) => stack.forEach((clipId, layerIndex) => {
        draft.update('clip', clipId, { x: columnIndex * COLUMN_PITCH, y: y + layerIndex * STACK_PITCH })
      }))
      y += ROW_PITCH + (Math.max(...row.map((stack) => stack.length)) - 1) * STACK_PITCH
    }
  }
})
