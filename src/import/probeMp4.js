// Reads the audio track of an M4A, MP4 or QuickTime file with mediabunny.

import { CustomSource, Input, Logging, LogLevel, MP4, QTFF } from 'mediabunny'

import { AppError } from '#src/errors.js'
import { readTag } from './byteSource.js'
import { createDamagedError, createUnsupportedError } from './importErrors.js'
import { readEditedSeconds } from './mp4EditList.js'

const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip']
// Still images share the container.
const IMAGE_BRANDS = ['heic', 'heix', 'mif1', 'msf1', 'avif']
const CACHE_BYTE_COUNT = 1024 * 1024
const MAX_MISSING_SECONDS = 0.25

// mediabunny warns about every codec that it cannot decode, although only FFmpeg decodes here.
Logging.level = LogLevel.Errors

export const isMp4File = (bytes) => FIRST_BOX_TYPES.includes(readTag(bytes, 4)) && !IMAGE_BRANDS.includes(readTag(bytes, 8))

async function measureTrackSeconds (track, source) {
  // The computed end counts only the packets that are inside the file. A fragmented file declares no end.
  const endSeconds = await track.computeDuration()
  const declaredEndSeconds = await track.getDurationFromMetadata()
  if (declaredEndSeconds !== null && declaredEndSeconds - endSeconds > MAX_MISSING_SECONDS) {
    throw createDamagedError(`The audio track declares ${declaredEndSeconds} s and has ${endSeconds} s`)
  }
  // An edit list makes the first timestamp negative when it trims the start, and positive when it delays it.
  const packetSeconds = endSeconds - Math.max(0, await track.getFirstTimestamp())
  const editedSeconds = declaredEndSeconds === null ? null : await readEditedSeconds(source, track.id)
  return Math.min(packetSeconds, editedSeconds ?? Infinity)
}

async function describeAudioTrack (input, source) {
  if ((await input.getTracks()).length === 0) throw createDamagedError('The file has no readable moov box')
  const track = await input.getPrimaryAudioTrack()
  if (track === null) throw new AppError('transfer.noAudioTrack', 'The file has no audio track')

  // mediabunny has no codec name for ALAC, which FFmpeg decodes.
  const codecId = await track.getInternalCodecId()
  if (await track.getCodec() === null && codecId !== 'alac') throw createUnsupportedError(`Sample entry type ${codecId} is not supported`)

  return { format: 'mp4', channels: await track.getNumberOfChannels(), durationMs: await measureTrackSeconds(track, source) * 1000 }
}

export async function probeMp4 (byteSource) {
  let readError = null
  const source = {
    ...byteSource,
    read: (position, byteCount) => byteSource.read(position, byteCount).catch((error) => {
      readError = error
      throw error
    })
  }
  const read = (start, end) => source.read(start, end - start)
  const input = new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({ getSize: () => source.byteCount, read, maxCacheSize: CACHE_BYTE_COUNT, prefetchProfile: 'fileSystem' })
  })
  try {
    return await describeAudioTrack(input, source)
  } catch (error) {
    // A failed read says nothing about the file; any other error of the parser means that it is malformed.
    throw readError ?? (error instanceof AppError ? error : createDamagedError(`mediabunny: ${error.message}`))
  } finally {
    input.dispose()
  }
}
