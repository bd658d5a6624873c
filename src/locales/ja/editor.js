// editor: replace this skeleton.
export default {}
