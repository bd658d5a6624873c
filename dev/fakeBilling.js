// billing: replace this skeleton.
export const createFakeBilling = () => ({})
