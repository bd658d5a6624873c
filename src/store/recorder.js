// recorder: replace this skeleton.
export const recorderReducer = (state = {}) => state
