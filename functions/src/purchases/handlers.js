// billing: replace this file, keeping the export name.

export const purchaseHandlers = {}
