// account: replace this skeleton.
export const SharePage = () => null
