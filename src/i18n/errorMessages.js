// Selects the text that the user sees for an error.

import { AppError } from '#src/errors.js'

export function getErrorNotice (error) {
  if (error instanceof AppError) return { messageKey: error.code.replace('.', '.errors.'), values: error.details }
  return { messageKey: error?.code === 'ENOSPC' ? 'common.errors.storageFull' : 'common.errors.unexpected', values: {} }
}

export function getErrorMessage (t, error) {
  const { messageKey, values } = getErrorNotice(error)
  return t([messageKey, 'common.errors.unexpected'], values)
}
