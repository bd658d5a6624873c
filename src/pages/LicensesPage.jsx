// lead: replace this skeleton.
export const LicensesPage = () => null
