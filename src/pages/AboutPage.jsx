// lead: replace this skeleton.
export const AboutPage = () => null
