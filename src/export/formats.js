// The file types that an export produces.

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { getRenderedFrameCount } from '#src/audio/timeline.js'
import { AAC_BYTES_PER_SECOND } from '#src/audio/transcodeAudio.js'
import { getWavByteCount } from '#src/audio/wav.js'

export const AUDIO_FORMATS = {
  wav: { extension: 'wav', mimeType: 'audio/wav' },
  aac: { extension: 'm4a', mimeType: 'audio/mp4' }
}
export const ZIP_FORMAT = { extension: 'zip', mimeType: 'application/zip' }

/** Exact for WAV, and the encoder's target for AAC. */
export function getAudioByteCount ({ timeline, format }) {
  const frameCount = getRenderedFrameCount(timeline)
  return format === 'aac' ? Math.ceil(frameCount / SAMPLE_RATE * AAC_BYTES_PER_SECOND) : getWavByteCount({ frameCount, channels: timeline.channels })
}
