// Signing in and out. The tokens are in secure storage, under Firebase's control. A database record
// says who is signed in, so that launch knows it without loading Firebase or waiting for a network.

import { displayNameSchema, emailSchema, MAX_DISPLAY_NAME_LENGTH, signInCodeSchema } from '@riffatlas/functions/shared/account.js'
import { z } from 'zod'

import { selectAccountStatus, selectUser, setUser } from '#src/store/account.js'
import { showNotice } from '#src/store/notices.js'

import { parseInput } from './parseInput.js'

const USER_KEY = 'account'
const DELETE_ACCOUNT_TIMEOUT_MS = 120_000

const userSchema = z.object({ uid: z.string(), email: z.string(), displayName: z.string().nullable() })

export function createAuth ({ backend, database, store, i18n }) {
  // A code works once, so its result is kept in case the exchange for a session has to be retried.
  let lastVerification = null

  async function saveUser (user) {
    await database.setRecords({ [USER_KEY]: user })
    store.dispatch(setUser(user))
  }

  backend.onSessionExpiry(() => {
    store.dispatch(setUser(null))
    store.dispatch(showNotice({ messageKey: 'account.sessionExpired' }))
    // If this write fails, the next launch detects the expiry again.
    database.setRecords({ [USER_KEY]: null }).catch(() => {})
  })

  async function start () {
    let user = null
    try {
      if (backend.isConfigured) user = userSchema.safeParse(await database.getRecord(USER_KEY)).data ?? null
    } finally {
      if (selectAccountStatus(store.getState()) === 'restoring') store.dispatch(setUser(user))
    }
  }

  /** Resolves with `{ email }`, normalised. */
  async function requestCode ({ email }) {
    const input = { email: parseInput(emailSchema, email, 'account.emailInvalid'), language: i18n.language }
    return backend.call('requestCode', input, { requiresSignIn: false })
  }

  /** Resolves with the user, whose `displayName` is null until one is set. */
  async function verifyCode (typedInput) {
    const email = parseInput(emailSchema, typedInput.email, 'account.emailInvalid')
    const code = parseInput(signInCodeSchema, typedInput.code, 'account.codeIncomplete')
    if (lastVerification?.code !== code || lastVerification.user.email !== email) {
      lastVerification = { code, ...await backend.call('verifyCode', { email, code }, { requiresSignIn: false }) }
    }
    const { customToken, user } = lastVerification
    await backend.request((firebase) => firebase.signIn(customToken), { requiresSignIn: false })
    await saveUser(user)
    lastVerification = null
    return user
  }

  async function setDisplayName (typedInput) {
    const displayName = parseInput(displayNameSchema, typedInput.displayName, 'account.displayNameInvalid', { maxLength: MAX_DISPLAY_NAME_LENGTH })
    const user = selectUser(store.getState())
    await backend.request((firebase) => firebase.writeProfile(user.uid, { displayName }))
    if (selectUser(store.getState())?.uid === user.uid) await saveUser({ ...user, displayName })
  }

  async function signOut () {
    await saveUser(null)
    await backend.clearSession()
  }

  const deleteRemoteAccount = () => backend.call('deleteAccount', {}, { timeoutMs: DELETE_ACCOUNT_TIMEOUT_MS })

  return { start, requestCode, verifyCode, setDisplayName, signOut, deleteRemoteAccount }
}
