// lead: replace this skeleton.
export const StoragePage = () => null
