// player: replace this skeleton.
export default {}
