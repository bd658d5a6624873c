// account: replace this skeleton.
export const createAuth = () => ({ start () {} })
