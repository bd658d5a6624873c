// account: replace this skeleton.
export const backendConfig = null
