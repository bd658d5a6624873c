// The one PCM format of stored audio, and conversions between its units.

export const SAMPLE_RATE = 48000
export const BYTES_PER_SAMPLE = 2
export const MAX_SAMPLE_VALUE = 32767

export const framesToMs = (frameCount) => Math.round(frameCount * 1000 / SAMPLE_RATE)

export const msToFrames = (durationMs) => Math.round(durationMs * SAMPLE_RATE / 1000)

export const dbToGain = (gainDb) => 10 ** (gainDb / 20)

export const gainToDb = (gain) => 20 * Math.log10(gain)
