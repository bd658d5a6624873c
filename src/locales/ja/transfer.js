// transfer: replace this skeleton.
export default {}
