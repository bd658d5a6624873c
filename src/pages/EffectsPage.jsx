// player: replace this skeleton.
export const EffectsPage = () => null
