// transfer: replace this skeleton.
export const removeExpiredExports = async () => {}
