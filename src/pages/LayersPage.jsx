// player: replace this skeleton.
export const LayersPage = () => null
