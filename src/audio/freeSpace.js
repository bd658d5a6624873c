// The free-space check that precedes an import or an export.

import { AppError } from '#src/errors.js'
import { formatByteCount } from '#src/formatting/quantities.js'

// For peaks, the database and the system's own writes meanwhile.
const MARGIN_BYTE_COUNT = 20e6

export async function requireFreeSpace ({ device }, byteCount) {
  const freeByteCount = await device.getFreeByteCount()
  const missingByteCount = byteCount + MARGIN_BYTE_COUNT - freeByteCount
  if (missingByteCount > 0) {
    throw new AppError('transfer.notEnoughSpace', `${byteCount} bytes are needed and ${freeByteCount} are free`, { size: formatByteCount(missingByteCount) })
  }
}
