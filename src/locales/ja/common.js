// design: replace this skeleton.
export default {}
