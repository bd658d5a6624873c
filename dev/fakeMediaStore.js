// sync: replace this skeleton.
export const createFakeMediaStore = () => ({})
