// editor: replace this skeleton.
export const EditorPage = () => null
