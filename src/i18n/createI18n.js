// design: replace this skeleton.
export const createI18n = () => ({ t: (key) => key })
