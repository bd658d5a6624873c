// The time axis that the Layers page's ruler, lanes and playhead share.

import { SAMPLE_RATE } from '#src/audio/constants.js'

// The room after the last layer, into which a lane can be dragged.
const TRAILING_RATIO = 0.06

export const getGroupFrameCount = (layers) => Math.max(...layers.map(({ offsetFrame, clip }) => offsetFrame + clip.frameCount))

export const getPointsPerFrame = ({ frameCount, width }) => width / (frameCount * (1 + TRAILING_RATIO))

// "3.20", or "3.205" when the offset has been nudged by single milliseconds.
export const formatOffsetSeconds = (offsetFrame) => (offsetFrame / SAMPLE_RATE).toFixed(3).replace(/0$/, '')
