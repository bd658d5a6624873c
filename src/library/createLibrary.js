// lead: replace this skeleton.
export const createLibrary = () => ({})
