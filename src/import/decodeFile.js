// Turns a local file of any accepted format into the app's own audio, in the temporary directory.

import { BYTES_PER_SAMPLE, msToFrames } from '#src/audio/constants.js'
import { requireFreeSpace } from '#src/audio/freeSpace.js'
import { splitProgress } from '#src/audio/progress.js'
import { viewAsInt16 } from '#src/audio/samples.js'
import { transcodeAudio } from '#src/audio/transcodeAudio.js'
import { getWavByteCount } from '#src/audio/wav.js'
import { openByteSource } from './byteSource.js'
import { createDamagedError, requireImportableAudio } from './importErrors.js'
import { limitFloatPeak } from './limitFloatPeak.js'
import { probeFile } from './probeFile.js'
import { probeWav } from './probeWav.js'

const CHUNK_BYTE_COUNT = 384 * 1024
// Decoders disagree about an encoder's delay and padding.
const DURATION_TOLERANCE_MS = 250
const DURATION_TOLERANCE_RATIO = 0.02
// Both platforms put FFmpeg's return code in the message, followed by its log.
const FFMPEG_FAILURE_PATTERN = /extract audio.*: rc /i
const FFMPEG_STORAGE_FULL_PATTERN = /No space left on device/

// Gives the samples the canonical header, and computes their peaks.
async function copySamples ({ audioFiles }, { source, pcmRange: { position, frameCount }, channels, onProgress }) {
  const byteCount = frameCount * channels * BYTES_PER_SAMPLE
  const writer = await audioFiles.createWriter({ channels })
  try {
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
      await writer.appendSamples(viewAsInt16(await source.read(position + offset, Math.min(CHUNK_BYTE_COUNT, byteCount - offset))))
      onProgress(writer.getFrameCount() / frameCount)
    }
    return await writer.finish()
  } catch (error) {
    await writer.discard()
    throw error
  }
}

async function transcodeToWav (services, options) {
  try {
    return await transcodeAudio(services, { ...options, extension: 'wav' })
  } catch (error) {
    if (FFMPEG_STORAGE_FULL_PATTERN.test(error.message)) throw Object.assign(error, { code: 'ENOSPC' })
    throw FFMPEG_FAILURE_PATTERN.test(error.message) ? createDamagedError(error.message) : error
  }
}

// FFmpeg skips what it cannot decode and still succeeds, so the length is the evidence of damage.
function requireExpectedDuration ({ durationMs, expectedDurationMs }) {
  if (Math.abs(durationMs - expectedDurationMs) > DURATION_TOLERANCE_MS + expectedDurationMs * DURATION_TOLERANCE_RATIO) {
    throw createDamagedError(`Expected ${expectedDurationMs} ms of audio, decoded ${durationMs} ms`)
  }
}

async function correctWavFile (platform, { path, source, description: { headerCorrections = [], floatRange }, onProgress }) {
  for (const correction of headerCorrections) await platform.files.writeBytes({ path, ...correction })
  if (floatRange) await limitFloatPeak(platform, { path, source, floatRange, onProgress })
}

async function transcodeAndCopy (services, { path, source, description, byteCount, onProgress, signal }) {
  const { platform } = services
  const [onCorrectProgress, onTranscodeProgress, onCopyProgress] = splitProgress(onProgress, [description.floatRange ? 3 : 0, 1, 2])
  await correctWavFile(platform, { path, source, description, onProgress: onCorrectProgress })
  const decodedPath = await transcodeToWav(services, { path, expectedByteCount: byteCount, onProgress: onTranscodeProgress, signal })
  try {
    await platform.files.remove(path)
    const decodedSource = await openByteSource(platform, { path: decodedPath, signal })
    const { pcmRange, channels, durationMs } = await probeWav(decodedSource)
    requireExpectedDuration({ durationMs, expectedDurationMs: description.durationMs })
    requireImportableAudio({ durationMs, channels })
    return await copySamples(services, { source: decodedSource, pcmRange, channels, onProgress: onCopyProgress })
  } finally {
    // A file that cannot be removed here is removed with the temporary directory at the next launch.
    await platform.files.remove(decodedPath).catch(() => {})
  }
}

/** Resolves with `{ audio, format }`. The file at `path` must be the app's own copy, because it may be changed or removed. */
export async function decodeFile (services, { path, onProgress, signal }) {
  const { platform } = services
  const source = await openByteSource(platform, { path, signal })
  const description = await probeFile(source)
  const { format, channels, durationMs, pcmRange } = description
  const byteCount = getWavByteCount({ frameCount: msToFrames(durationMs), channels: Math.min(channels, 2) })

  // FFmpeg's output exists first beside the source, and then beside the final file.
  await requireFreeSpace(platform, pcmRange ? byteCount : Math.max(byteCount, 2 * byteCount - source.byteCount))
  const audio = pcmRange
    ? await copySamples(services, { source, pcmRange, channels, onProgress })
    : await transcodeAndCopy(services, { path, source, description, byteCount, onProgress, signal })
  return { audio, format }
}
