// An audio descriptor holds what the app knows about an audio file without
// reading it. A clip contains the same fields.

import { framesToMs, SAMPLE_RATE } from './constants.js'
import { getAmplitudes } from './peaks.js'
import { encodeThumbnail } from './thumbnail.js'

// `overviewPeaks` holds THUMBNAIL_BIN_COUNT pairs that cover the whole file.
export function createAudioDescriptor ({ filePath, frameCount, channels, overviewPeaks }) {
  const amplitudes = getAmplitudes(overviewPeaks)
  return {
    filePath,
    frameCount,
    durationMs: framesToMs(frameCount),
    sampleRate: SAMPLE_RATE,
    channels,
    peakAmplitude: Math.max(...amplitudes),
    thumbnailPeaks: encodeThumbnail(amplitudes)
  }
}

export function pickAudio ({ filePath, frameCount, durationMs, sampleRate, channels, peakAmplitude, thumbnailPeaks }) {
  return { filePath, frameCount, durationMs, sampleRate, channels, peakAmplitude, thumbnailPeaks }
}
