// player: replace this skeleton.
export const createPlayer = () => ({})
