// lead: replace this skeleton.
export const RecentlyDeletedPage = () => null
