// editor: replace this skeleton.
export const ToolLayoutSection = () => null
