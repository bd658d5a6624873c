// Signs a simulated phone in the way a user does, through the mailed code.

import { readSignInCode } from '#dev/backend/mailClient.js'
import { createEmail, getBackend } from './backend.js'

export async function signIn (services, { email = createEmail(), displayName } = {}) {
  await services.auth.requestCode({ email })
  await services.auth.verifyCode({ email, code: await readSignInCode(getBackend(), email) })
  if (displayName) await services.auth.setDisplayName({ displayName })
  return services.store.getState().account.user
}
