// Range reads of a file whose format is not known yet.

import { throwIfAborted } from '#src/audio/abort.js'
import { AppError } from '#src/errors.js'

// The file library narrows a read position to 32 bits on Android.
const MAX_ANDROID_READ_POSITION = 2 ** 31 - 1

export const readTag = (bytes, offset, length = 4) => String.fromCharCode(...bytes.subarray(offset, offset + length))

export const createDataView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

/** `read(position, byteCount)` resolves with fewer bytes, or none, at the end of the file. */
export async function openByteSource ({ os, files }, { path, signal }) {
  const fileByteCount = await files.getByteCount(path)
  if (fileByteCount === null) throw new Error(`File ${path} does not exist`)
  const maxReadPosition = os === 'android' ? MAX_ANDROID_READ_POSITION : Infinity

  async function read (position, byteCount) {
    throwIfAborted(signal)
    const availableByteCount = Math.max(0, Math.min(byteCount, fileByteCount - position))
    if (availableByteCount > 0 && position > maxReadPosition) {
      throw new AppError('transfer.fileTooLarge', `position must be at most ${maxReadPosition}, got ${position}`)
    }
    return files.readBytes({ path, position, byteCount: availableByteCount })
  }

  return { byteCount: fileByteCount, maxReadPosition, read }
}
