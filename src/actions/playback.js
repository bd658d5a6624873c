// player: replace this skeleton.
export const watchPlayback = () => {}
