// account: replace this skeleton.
export const AccountSection = () => null
