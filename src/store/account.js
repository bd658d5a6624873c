// account: replace this skeleton.
export const accountReducer = (state = {}) => state
