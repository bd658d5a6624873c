// recorder: replace this skeleton.
export const LatencyPage = () => null
