// recorder: replace this skeleton.
export const quickRecord = async () => {}
