// sync: replace this skeleton.
export const createSync = () => ({ start () {} })
