import { defineCommand } from '../defineCommand.js'
import { editLayer } from '../draftEdits.js'

/** Moves a layer by `frameCount` from its offset at the command's turn, so that quick taps add up. */
export const nudgeLayer = defineCommand((draft, { layerGroupId, clipId, frameCount }) => {
  editLayer(draft, { layerGroupId, clipId, getFields: ({ offsetFrame }) => ({ offsetFrame: offsetFrame + frameCount }) })
})
