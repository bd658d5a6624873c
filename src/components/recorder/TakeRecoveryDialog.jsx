// recorder: replace this skeleton.
export const TakeRecoveryDialog = () => null
