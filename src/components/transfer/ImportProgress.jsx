// transfer: replace this skeleton.
export const ImportProgress = () => null
