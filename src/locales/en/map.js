// map: replace this skeleton.
export default {}
