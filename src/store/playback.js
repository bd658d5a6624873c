// player: replace this skeleton.
export const playbackReducer = (state = {}) => state
