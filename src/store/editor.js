// editor: replace this skeleton.
export const editorReducer = (state = {}) => state
