// Locates the format and the samples of a RIFF, RF64 or BW64 WAVE file.

import { createDataView, readTag } from './byteSource.js'
import { createDamagedError } from './importErrors.js'

const FILE_HEADER_BYTE_COUNT = 12
const CHUNK_HEADER_BYTE_COUNT = 8
const MAX_FORMAT_BYTE_COUNT = 40
const MAX_CHUNK_COUNT = 1000
// Programs that cannot seek declare a data size near 2^31 or 2^32.
const MIN_PLACEHOLDER_BYTE_COUNT = 0x7FFF0000
const CHUNK_ID_PATTERN = /^[\w ]{4}$/

export const isWaveFile = (bytes) => ['RIFF', 'RF64', 'BW64'].includes(readTag(bytes, 0)) && readTag(bytes, 8) === 'WAVE'

async function readChunkHeader (source, position) {
  const bytes = await source.read(position, CHUNK_HEADER_BYTE_COUNT)
  if (bytes.length < CHUNK_HEADER_BYTE_COUNT) return null
  return { id: readTag(bytes, 0), position: position + CHUNK_HEADER_BYTE_COUNT, byteCount: createDataView(bytes).getUint32(4, true) }
}

async function readLargeDataSize (source, ds64Chunk) {
  const position = ds64Chunk.position + 8
  const bytes = await source.read(position, 8)
  if (bytes.length < 8) throw createDamagedError('The ds64 chunk is truncated')
  const view = createDataView(bytes)
  return { position, value: view.getUint32(0, true) + view.getUint32(4, true) * 2 ** 32 }
}

// A size of 0 is either an empty chunk before other chunks, or a header that its recorder never completed.
async function getDataByteCount (source, { position, byteCount }) {
  const remainingByteCount = source.byteCount - position
  if (byteCount >= MIN_PLACEHOLDER_BYTE_COUNT) return Math.min(byteCount, remainingByteCount)
  if (byteCount > 0) return byteCount
  const nextChunk = await readChunkHeader(source, position)
  const isEmpty = nextChunk === null || (CHUNK_ID_PATTERN.test(nextChunk.id) && nextChunk.position + nextChunk.byteCount <= source.byteCount)
  return isEmpty ? 0 : remainingByteCount
}

/**
 * Resolves with `formatChunk: { position, bytes }`, `dataChunk: { position, byteCount }` and, for RF64,
 * `largeSizeField: { position, value }`. A truncated file has less data than `byteCount`.
 */
export async function findWaveChunks (source) {
  let formatChunk, dataChunk, largeSizeField
  let position = FILE_HEADER_BYTE_COUNT
  for (let chunkIndex = 0; chunkIndex < MAX_CHUNK_COUNT; chunkIndex++) {
    const chunk = await readChunkHeader(source, position)
    if (chunk === null) break
    if (chunk.id === 'ds64') largeSizeField = await readLargeDataSize(source, chunk)
    if (chunk.id === 'fmt ') formatChunk = { position: chunk.position, bytes: await source.read(chunk.position, Math.min(chunk.byteCount, MAX_FORMAT_BYTE_COUNT)) }
    if (chunk.id === 'data') dataChunk = { position: chunk.position, byteCount: await getDataByteCount(source, { ...chunk, byteCount: largeSizeField?.value ?? chunk.byteCount }) }
    if (formatChunk && dataChunk) return { formatChunk, dataChunk, largeSizeField }
    position = chunk.position + chunk.byteCount + chunk.byteCount % 2
  }
  throw createDamagedError(`The file has no ${formatChunk ? 'data' : 'fmt'} chunk`)
}
