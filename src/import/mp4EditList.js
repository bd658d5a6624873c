// Reads how much of an MP4 track its edit list plays. A video trimmed on a phone keeps the
// removed packets; FFmpeg leaves them out, and mediabunny does so only at the start.

import { createDataView, readTag } from './byteSource.js'

const BOX_HEADER_BYTE_COUNT = 8
const MAX_BOX_COUNT = 1000
const MAX_CONTENT_BYTE_COUNT = 64 * 1024
const EMPTY_EDIT_MEDIA_TIME = -1

const getUint64 = (view, offset) => view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4)

// Returns the children of `parent`. Every box is `{ type, position, endPosition }` of its content.
async function listBoxes (source, parent) {
  const boxes = []
  let position = parent?.position
  while (position + BOX_HEADER_BYTE_COUNT <= parent?.endPosition && boxes.length < MAX_BOX_COUNT) {
    const bytes = await source.read(position, 2 * BOX_HEADER_BYTE_COUNT)
    const view = createDataView(bytes)
    const hasLargeSize = view.getUint32(0) === 1
    const byteCount = hasLargeSize ? getUint64(view, BOX_HEADER_BYTE_COUNT) : view.getUint32(0) || parent.endPosition - position
    boxes.push({ type: readTag(bytes, 4), position: position + BOX_HEADER_BYTE_COUNT * (hasLargeSize ? 2 : 1), endPosition: position + byteCount })
    // Nothing after the index is needed, and it may be out of a read's reach.
    if (boxes.at(-1).type === 'moov') break
    position += byteCount
  }
  return boxes
}

const findBox = async (source, parent, type) => (await listBoxes(source, parent)).find((box) => box.type === type)

const readContent = async (source, { position, endPosition }) => createDataView(await source.read(position, Math.min(endPosition - position, MAX_CONTENT_BYTE_COUNT)))

// The field after the two dates is the timescale in mvhd, and the track's id in tkhd.
async function readFieldAfterDates (source, parent, type) {
  const view = await readContent(source, await findBox(source, parent, type))
  return view.getUint32(view.getUint8(0) === 1 ? 20 : 12)
}

function sumEditDurations (view) {
  const hasLargeFields = view.getUint8(0) === 1
  const entryByteCount = hasLargeFields ? 20 : 12
  let duration = 0
  for (let offset = 8; offset + entryByteCount <= view.byteLength; offset += entryByteCount) {
    if (view.getInt32(offset + (hasLargeFields ? 8 : 4)) !== EMPTY_EDIT_MEDIA_TIME) duration += hasLargeFields ? getUint64(view, offset) : view.getUint32(offset)
  }
  return duration
}

/** Resolves with null if the track has no edit list, or one without a duration. */
export async function readEditedSeconds (source, trackId) {
  const movieBox = await findBox(source, { position: 0, endPosition: source.byteCount }, 'moov')
  for (const trackBox of (await listBoxes(source, movieBox)).filter(({ type }) => type === 'trak')) {
    if (await readFieldAfterDates(source, trackBox, 'tkhd') !== trackId) continue
    const editListBox = await findBox(source, await findBox(source, trackBox, 'edts'), 'elst')
    const duration = editListBox ? sumEditDurations(await readContent(source, editListBox)) : 0
    return duration > 0 ? duration / await readFieldAfterDates(source, movieBox, 'mvhd') : null
  }
  return null
}
