// account: replace this skeleton.
export const JoinPage = () => null
