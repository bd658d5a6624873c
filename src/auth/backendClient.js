// account: replace this skeleton.
export const createBackendClient = () => ({})
