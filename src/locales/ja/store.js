// billing: replace this skeleton.
export default {}
