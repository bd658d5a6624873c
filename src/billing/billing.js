// billing: replace this skeleton.
export const createBilling = () => ({})
