// recorder: replace this skeleton.
export const RecorderPage = () => null
