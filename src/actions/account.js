// Signing in and out, the display name, and deleting the account. None of them removes audio from the device.

import { selectUserId } from '#src/store/account.js'
import { showNotice } from '#src/store/notices.js'

import { detachSharedProjects } from './sharedProjects.js'

export const requestSignInCode = ({ auth }, { email }) => auth.requestCode({ email })

export const verifySignInCode = ({ auth }, { email, code }) => auth.verifyCode({ email, code })

export const setDisplayName = ({ auth }, { displayName }) => auth.setDisplayName({ displayName })

export const signOut = ({ auth }) => auth.signOut()

export async function deleteAccount (services) {
  const { auth, store } = services
  const userId = selectUserId(store.getState())
  await auth.deleteRemoteAccount()
  await detachSharedProjects(services, { userId })
  await auth.signOut()
  store.dispatch(showNotice({ messageKey: 'account.settings.deleted' }))
}
