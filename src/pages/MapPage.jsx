// map: replace this skeleton.
export const MapPage = () => null
