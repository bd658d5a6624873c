// The Editor's tools, and the user's order and choice of them.

const TOOL_IDS = [
  'trim', 'cut', 'split', 'copy', 'paste', 'trimSilence', 'gain', 'fadeIn', 'fadeOut', 'normalize', 'trimToBars', 'effects'
]

// `toolLayout` is the setting: the visible tools in order, or null for the default.
export function getVisibleToolIds (toolLayout) {
  const toolIds = [...new Set(toolLayout)].filter((toolId) => TOOL_IDS.includes(toolId))
  return toolIds.length > 0 ? toolIds : TOOL_IDS
}

export const getHiddenToolIds = (visibleToolIds) => TOOL_IDS.filter((toolId) => !visibleToolIds.includes(toolId))

export function moveTool (toolIds, { toolId, toIndex }) {
  'worklet'
  const otherToolIds = toolIds.filter((id) => id !== toolId)
  return [...otherToolIds.slice(0, toIndex), toolId, ...otherToolIds.slice(toIndex)]
}
