// design: replace this skeleton.
export const AppShell = () => null
