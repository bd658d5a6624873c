// SVG paths that the Recorder's two waveforms share.

export const BAR_WIDTH = 2
export const BAR_GAP = 2
export const BAR_PITCH = BAR_WIDTH + BAR_GAP

// A voice at arm's length peaks near -25 dB, which a linear scale would draw almost flat.
export const toDisplayAmplitude = (amplitude) => amplitude ** 0.7

export const createLinesPath = ({ xs, height }) => xs.map((x) => `M${x.toFixed(1)} 0h1v${height}h-1z`).join('')

export const createMarkersPath = ({ xs, height }) => xs.map((x) => `M${x.toFixed(1)} 0h9l-3 4l3 4h-8V${height}h-1z`).join('')
