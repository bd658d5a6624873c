// sync: replace this skeleton.
export default {}
