// recorder: replace this skeleton.
export default {}
