// lead: replace this skeleton.
export default {}
