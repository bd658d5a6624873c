// The canonical 44-byte header of a 48 kHz 16-bit PCM WAV file.

import { BYTES_PER_SAMPLE, SAMPLE_RATE } from './constants.js'

export const WAV_HEADER_BYTE_COUNT = 44

const RIFF_SIZE_OFFSET = 4
const CHANNELS_OFFSET = 22
const DATA_SIZE_OFFSET = 40

export const getFrameByteCount = (channels) => channels * BYTES_PER_SAMPLE

// Also the byte offset of the frame whose index is `frameCount`.
export function getWavByteCount ({ frameCount, channels }) {
  return WAV_HEADER_BYTE_COUNT + frameCount * getFrameByteCount(channels)
}

export function createWavHeader ({ frameCount, channels }) {
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT)
  const view = new DataView(bytes.buffer)
  const setTag = (offset, tag) => bytes.set(Array.from(tag, (character) => character.charCodeAt(0)), offset)
  const frameByteCount = getFrameByteCount(channels)

  setTag(0, 'RIFF')
  view.setUint32(RIFF_SIZE_OFFSET, getWavByteCount({ frameCount, channels }) - 8, true)
  setTag(8, 'WAVEfmt ')
  view.setUint32(16, 16, true)
  view.setUint16(20, 1, true)
  view.setUint16(CHANNELS_OFFSET, channels, true)
  view.setUint32(24, SAMPLE_RATE, true)
  view.setUint32(28, SAMPLE_RATE * frameByteCount, true)
  view.setUint16(32, frameByteCount, true)
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true)
  setTag(36, 'data')
  view.setUint32(DATA_SIZE_OFFSET, frameCount * frameByteCount, true)
  return bytes
}

// Returns null unless `bytes` starts with a header that `createWavHeader` could have written.
export function parseWavHeader (bytes) {
  if (bytes.length < WAV_HEADER_BYTE_COUNT) return null
  const view = new DataView(bytes.buffer, bytes.byteOffset, WAV_HEADER_BYTE_COUNT)
  const channels = view.getUint16(CHANNELS_OFFSET, true)
  if (channels !== 1 && channels !== 2) return null

  const frameCount = Math.floor(view.getUint32(DATA_SIZE_OFFSET, true) / getFrameByteCount(channels))
  const isCanonical = createWavHeader({ frameCount, channels }).every((byte, index) => byte === bytes[index])
  return isCanonical ? { channels, frameCount } : null
}
