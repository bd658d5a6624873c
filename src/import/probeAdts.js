// Measures AAC in ADTS, which declares no duration, by following its frame headers. mediabunny
// indexes every frame instead, which for an hour takes seconds and tens of megabytes without a JIT.

import { readTag } from './byteSource.js'
import { createDamagedError, MAX_IMPORT_DURATION_MS } from './importErrors.js'

const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350]
const FRAMES_PER_BLOCK = 1024
const HEADER_BYTE_COUNT = 7
const ID3_HEADER_BYTE_COUNT = 10
const CHUNK_BYTE_COUNT = 256 * 1024
const MAX_TAG_COUNT = 8

// MP3 has the same sync word, with a layer other than 0.
const isAdtsHeader = (bytes, offset) => bytes[offset] === 0xFF && (bytes[offset + 1] & 0xF6) === 0xF0 && (bytes[offset + 2] >> 2 & 15) < SAMPLE_RATES.length

/** Resolves with the position of the frame that follows any ID3v2 tags at `startPosition`, or null if none does. */
export async function findAdtsFrame (source, startPosition) {
  let position = startPosition
  for (let tagIndex = 0; tagIndex <= MAX_TAG_COUNT; tagIndex++) {
    const bytes = await source.read(position, ID3_HEADER_BYTE_COUNT)
    if (readTag(bytes, 0, 3) !== 'ID3') return bytes.length >= HEADER_BYTE_COUNT && isAdtsHeader(bytes, 0) ? position : null
    const footerByteCount = bytes[5] & 0x10 ? ID3_HEADER_BYTE_COUNT : 0
    position += ID3_HEADER_BYTE_COUNT + footerByteCount + bytes.subarray(6).reduce((size, byte) => size * 128 + (byte & 0x7F), 0)
  }
  return null
}

// Returns the duration of the frames that start in `bytes`, and the offset after the last one.
function measureFrames (bytes) {
  let durationMs = 0
  let offset = 0
  while (offset + HEADER_BYTE_COUNT <= bytes.length) {
    const frameByteCount = (bytes[offset + 3] & 3) << 11 | bytes[offset + 4] << 3 | bytes[offset + 5] >> 5
    if (!isAdtsHeader(bytes, offset) || frameByteCount < HEADER_BYTE_COUNT) break
    durationMs += ((bytes[offset + 6] & 3) + 1) * FRAMES_PER_BLOCK * 1000 / SAMPLE_RATES[bytes[offset + 2] >> 2 & 15]
    offset += frameByteCount
  }
  return { durationMs, offset }
}

/** The scan ends at the import limit, or at bytes that are neither a frame nor an ID3v2 tag. A recorded stream has a tag before each segment. */
export async function probeAdts (source, startPosition) {
  let durationMs = 0
  let position = startPosition
  while (position !== null && durationMs <= MAX_IMPORT_DURATION_MS) {
    const frames = measureFrames(await source.read(position, CHUNK_BYTE_COUNT))
    durationMs += frames.durationMs
    position = frames.offset > 0 ? await findAdtsFrame(source, position + frames.offset) : null
  }
  if (durationMs === 0) throw createDamagedError(`The ADTS frame at position ${startPosition} has an invalid length`)
  // The header of HE-AAC v2 declares one channel for a stream that decodes to two.
  return { format: 'aac', channels: 2, durationMs }
}
