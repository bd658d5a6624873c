// transfer: replace this skeleton.
export const transferReducer = (state = {}) => state
