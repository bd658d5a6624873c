// sync: replace this skeleton.
export const syncReducer = (state = {}) => state
export const selectMemberCount = () => 0
