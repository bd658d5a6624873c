// lead: replace this skeleton.
export const HomePage = () => null
