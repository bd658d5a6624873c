// transfer: replace this skeleton.
export const ExportSheet = ({ isVisible, projectId, clipId, layerGroupId, initialScope, onDismiss }) => null
