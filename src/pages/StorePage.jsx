// billing: replace this skeleton.
export const StorePage = () => null
