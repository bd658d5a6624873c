// Limits of shared projects. The functions enforce them; the app sizes its calls to fit.

const MEBIBYTE = 1024 * 1024

export const MAX_MEMBER_COUNT = 20
export const MAX_OWNED_PROJECT_COUNT = 100
export const MAX_OP_COUNT = 100
export const PULL_PAGE_SIZE = 500
export const MAX_ENTITY_COUNTS = { clip: 2000, edge: 2000, layerGroup: 1000 }

// A 60-minute stereo clip is 659 MiB.
export const MAX_MEDIA_BYTE_COUNT = 700 * MEBIBYTE
export const MAX_OWNER_BYTE_COUNT = 5 * 1024 * MEBIBYTE
