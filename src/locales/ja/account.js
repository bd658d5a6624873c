// account: replace this skeleton.
export default {}
