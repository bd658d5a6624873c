// transfer: replace this skeleton.
export const useImportFiles = ({ projectId, onImported }) => async () => {}
