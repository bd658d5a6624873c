// The limits of one take.

import { SAMPLE_RATE } from '#src/audio/constants.js'

const MINUTE_FRAME_COUNT = 60 * SAMPLE_RATE

export const TAKE_LIMITS = {
  minFreeByteCount: 200e6,
  warningFrameCount: 235 * MINUTE_FRAME_COUNT,
  maxFrameCount: 240 * MINUTE_FRAME_COUNT
}

/** Redo take asks for confirmation above this length. */
export const REDO_CONFIRMATION_FRAME_COUNT = 30 * SAMPLE_RATE
