// recorder: replace this skeleton.
export const createRecorder = () => ({ async restoreTake () {} })
