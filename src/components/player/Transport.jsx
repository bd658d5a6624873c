// player: replace this skeleton.
export const Transport = ({ projectId }) => null
