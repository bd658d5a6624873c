// sync: replace this skeleton.
export const createMediaStore = () => ({})
