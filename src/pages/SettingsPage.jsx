// lead: replace this skeleton.
export const SettingsPage = () => null
