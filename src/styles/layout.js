import { MAX_CONTENT_WIDTH } from './metrics.js'

/** Keeps a list or a row at a readable width on a tablet. */
export const centeredContent = { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH }
