// Selects the text that the user sees for an error.

import { AppError } from '#src/errors.js'

// The file library reports a full disk in the message on Android, and as NSFileWriteOutOfSpaceError on iOS.
const STORAGE_FULL_PATTERN = /ENOSPC|NSCocoaErrorDomain:640\b/

export function getErrorNotice (error) {
  if (error instanceof AppError) return { messageKey: error.code.replace('.', '.errors.'), values: error.details }
  const isStorageFull = STORAGE_FULL_PATTERN.test(`${error?.code} ${error?.message}`)
  return { messageKey: isStorageFull ? 'common.errors.storageFull' : 'common.errors.unexpected', values: {} }
}

export function getErrorMessage (t, error) {
  const { messageKey, values } = getErrorNotice(error)
  return t([messageKey, 'common.errors.unexpected'], values)
}
