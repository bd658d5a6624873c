// The reasons for which a file is not imported. Each has its own message.

import { AppError } from '#src/errors.js'

const MAX_IMPORT_MINUTE_COUNT = 60
// An encoder pads a recording of exactly the limit by some milliseconds.
export const MAX_IMPORT_DURATION_MS = MAX_IMPORT_MINUTE_COUNT * 60000 + 500

// The most for which FFmpeg always has a stereo downmix.
const MAX_IMPORT_CHANNEL_COUNT = 8

export const createUnsupportedError = (message) => new AppError('transfer.unsupportedFormat', message)
export const createDamagedError = (message) => new AppError('transfer.damaged', message)
export const createEmptyError = (message) => new AppError('transfer.empty', message)

export function requireImportableAudio ({ durationMs, channels }) {
  if (durationMs <= 0) throw createEmptyError(`durationMs must be positive, got ${durationMs}`)
  if (durationMs > MAX_IMPORT_DURATION_MS) {
    throw new AppError('transfer.tooLong', `durationMs must be at most ${MAX_IMPORT_DURATION_MS}, got ${durationMs}`, { minuteCount: MAX_IMPORT_MINUTE_COUNT })
  }
  if (channels > MAX_IMPORT_CHANNEL_COUNT) {
    throw new AppError('transfer.tooManyChannels', `channels must be at most ${MAX_IMPORT_CHANNEL_COUNT}, got ${channels}`, { maximum: MAX_IMPORT_CHANNEL_COUNT })
  }
}
