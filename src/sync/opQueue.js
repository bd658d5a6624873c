// sync: replace this skeleton.
export const createOpQueue = () => ({
  prepareCommit: async () => ({ records: {}, confirm () {} }),
  listFilePaths: () => [],
  hasPendingOps: () => false
})
