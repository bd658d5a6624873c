// The free-space check that precedes an import, an export or the Editor's Save.

import { AppError } from '#src/errors.js'
import { formatByteCount } from '#src/formatting/quantities.js'

// For peaks, the database and the system's own writes meanwhile.
const MARGIN_BYTE_COUNT = 20e6

export const getMissingByteCount = async ({ device }, byteCount) => Math.max(0, byteCount + MARGIN_BYTE_COUNT - await device.getFreeByteCount())

export async function requireFreeSpace (platform, byteCount) {
  const missingByteCount = await getMissingByteCount(platform, byteCount)
  if (missingByteCount > 0) {
    throw new AppError('transfer.notEnoughSpace', `Writing ${byteCount} bytes needs ${missingByteCount} more than are free`, { size: formatByteCount(missingByteCount) })
  }
}
