// Sorts a sign-in failure: a connection problem is shown in a banner, anything else beside the field.

import { getErrorMessage } from '#src/i18n/errorMessages.js'

export function describeSignInError (t, error) {
  if (!error) return {}
  if (error.code === 'account.unreachable') return { connectionMessage: t('account.signIn.unreachable') }
  if (error.code === 'account.timeout') return { connectionMessage: t('account.signIn.slow') }
  return { fieldMessage: getErrorMessage(t, error) }
}
