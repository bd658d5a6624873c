// billing: replace this skeleton.
export const createPurchases = () => ({ start () {} })
