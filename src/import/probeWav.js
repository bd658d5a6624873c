// Reads a WAVE file's header, and refuses one that FFmpeg would decode as noise or at a wrong speed.

import { BYTES_PER_SAMPLE, SAMPLE_RATE } from '#src/audio/constants.js'
import { createDataView } from './byteSource.js'
import { createDamagedError, createUnsupportedError } from './importErrors.js'
import { findWaveChunks } from './riffChunks.js'

const FORMAT_TAGS = { pcm: 1, microsoftAdpcm: 2, float: 3, aLaw: 6, muLaw: 7, imaAdpcm: 0x11, extensible: 0xFFFE }
const BYTES_PER_SAMPLE_BY_FORMAT_TAG = { [FORMAT_TAGS.pcm]: [1, 2, 3, 4], [FORMAT_TAGS.float]: [4, 8], [FORMAT_TAGS.aLaw]: [1], [FORMAT_TAGS.muLaw]: [1] }
const BASE_FORMAT_BYTE_COUNT = 16
// This field is the frames per block of ADPCM, and the valid bits per sample of an extensible format.
const EXTENSION_OFFSET = 18
const SUBFORMAT_OFFSET = 24
const MIN_SAMPLE_RATE = 1000
const MAX_SAMPLE_RATE = 768000
// Some writers declare a few bytes more than they write.
const MAX_MISSING_DURATION_MS = 50

function parseFormat (bytes) {
  if (bytes.length < BASE_FORMAT_BYTE_COUNT) throw createDamagedError(`The fmt chunk must have ${BASE_FORMAT_BYTE_COUNT} bytes, got ${bytes.length}`)
  const view = createDataView(bytes)
  const getUint16 = (offset) => offset + 2 <= bytes.length ? view.getUint16(offset, true) : 0
  const isExtensible = getUint16(0) === FORMAT_TAGS.extensible
  return {
    isExtensible,
    formatTag: getUint16(isExtensible ? SUBFORMAT_OFFSET : 0),
    channels: getUint16(2),
    sampleRate: view.getUint32(4, true),
    blockByteCount: getUint16(12),
    bitsPerSample: getUint16(14),
    extensionValue: getUint16(EXTENSION_OFFSET)
  }
}

function getFramesPerBlock ({ formatTag, channels, blockByteCount, bitsPerSample, extensionValue }) {
  if ([FORMAT_TAGS.microsoftAdpcm, FORMAT_TAGS.imaAdpcm].includes(formatTag) && extensionValue > 0) return extensionValue
  const bytesPerSample = Math.ceil(bitsPerSample / 8)
  if (!BYTES_PER_SAMPLE_BY_FORMAT_TAG[formatTag]?.includes(bytesPerSample)) {
    throw createUnsupportedError(`formatTag ${formatTag} with ${bitsPerSample} bits per sample is not supported`)
  }
  if (blockByteCount !== channels * bytesPerSample) {
    throw createDamagedError(`blockAlign must be ${channels * bytesPerSample} for ${channels} channels of ${bitsPerSample} bits, got ${blockByteCount}`)
  }
  return 1
}

// FFmpeg takes the valid bits for the sample size, and so misreads 24 bits in a 32-bit container.
// The unused bits are the low ones, so declaring them valid gives the same values.
function getValidBitsCorrection ({ isExtensible, extensionValue, bitsPerSample }, formatChunk) {
  if (!isExtensible || extensionValue === bitsPerSample) return null
  return { position: formatChunk.position + EXTENSION_OFFSET, bytes: Uint8Array.of(bitsPerSample, 0) }
}

// FFmpeg reads nothing from an RF64 file whose size was never written.
function getLargeSizeCorrection (largeSizeField, dataByteCount) {
  if (largeSizeField?.value !== 0) return null
  return { position: largeSizeField.position, bytes: Uint32Array.of(dataByteCount % 2 ** 32, Math.floor(dataByteCount / 2 ** 32)) }
}

/**
 * `pcmRange` locates samples that are in the app's own format already, and is otherwise null.
 * `floatRange` locates float samples, and is otherwise null.
 * `headerCorrections` must be written to the file before FFmpeg reads it.
 */
export async function probeWav (source) {
  const { formatChunk, dataChunk, largeSizeField } = await findWaveChunks(source)
  const format = parseFormat(formatChunk.bytes)
  const { formatTag, channels, sampleRate, blockByteCount, bitsPerSample } = format
  const framesPerBlock = getFramesPerBlock(format)
  if (channels === 0 || blockByteCount === 0 || sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw createDamagedError(`Invalid format: channels ${channels}, blockAlign ${blockByteCount}, sampleRate ${sampleRate}`)
  }

  const getDurationMs = (byteCount) => Math.floor(byteCount / blockByteCount) * framesPerBlock * 1000 / sampleRate
  const dataByteCount = Math.min(dataChunk.byteCount, source.byteCount - dataChunk.position)
  if (getDurationMs(dataChunk.byteCount - dataByteCount) > MAX_MISSING_DURATION_MS) {
    throw createDamagedError(`The data chunk declares ${dataChunk.byteCount} bytes and has ${dataByteCount}`)
  }

  const blockCount = Math.floor(dataByteCount / blockByteCount)
  const isAppFormat = formatTag === FORMAT_TAGS.pcm && bitsPerSample === 8 * BYTES_PER_SAMPLE && sampleRate === SAMPLE_RATE && channels <= 2
  return {
    format: 'wav',
    channels,
    durationMs: getDurationMs(dataByteCount),
    pcmRange: isAppFormat ? { position: dataChunk.position, frameCount: blockCount } : null,
    floatRange: formatTag === FORMAT_TAGS.float ? { position: dataChunk.position, byteCount: blockCount * blockByteCount, bitsPerSample } : null,
    headerCorrections: [getValidBitsCorrection(format, formatChunk), getLargeSizeCorrection(largeSizeField, dataByteCount)].filter(Boolean)
  }
}
