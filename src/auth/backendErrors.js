// Converts the Firebase SDK's failures to AppErrors.

import { AppError } from '#src/errors.js'

const RETRYABLE_CODES = ['account.unreachable', 'account.timeout', 'account.rateLimited']
const SESSION_EXPIRY_CODES = [
  'auth/user-token-expired', 'auth/invalid-user-token', 'auth/invalid-refresh-token', 'auth/user-disabled', 'auth/user-not-found'
]

export const isRetryableError = (error) => RETRYABLE_CODES.includes(error.code)

export const isSessionExpiryError = (error) => SESSION_EXPIRY_CODES.includes(error.code)

// The SDK reports no connection, a captive portal and a crashed function alike, so any failure
// that is not one of our functions' refusals counts as unreachable.
export function convertBackendError (error) {
  if (error instanceof AppError) return error
  if (error.details?.code) return new AppError(error.details.code, error.message, error.details.details)
  if (error.code === 'functions/deadline-exceeded') return new AppError('account.timeout', error.message)
  return new AppError('account.unreachable', `Backend request failed with code ${error.code}: ${error.message}`)
}
