// editor: replace this skeleton.
export const TakeEditorPage = () => null
