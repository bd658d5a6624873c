// The only way to the backend. It loads Firebase on first use, bounds each request with one
// timeout, sends nothing as another account than the one intended, and rejects only with AppErrors.

import mitt from 'mitt'

import { AppError } from '#src/errors.js'
import { selectUserId } from '#src/store/account.js'

import { convertBackendError, isSessionExpiryError } from './backendErrors.js'

const DEFAULT_TIMEOUT_MS = 15_000

export function createBackendClient ({ platform, backendConfig, clock, store }) {
  const isConfigured = Boolean(backendConfig?.firebaseOptions)
  const events = mitt()
  let connection = null

  function getConnection () {
    if (!isConfigured) throw new AppError('account.notConfigured', 'backendConfig.firebaseOptions is not set')
    connection ??= platform.firebase.connect(backendConfig)
    return connection
  }

  const isSignedInAs = (userId) => userId !== null && userId === selectUserId(store.getState())

  async function refreshSession () {
    try {
      return await getConnection().refreshSession()
    } catch (error) {
      if (isSessionExpiryError(error)) return null
      throw error
    }
  }

  async function requireSession (userId) {
    if (isSignedInAs(userId)) {
      const sessionUserId = await refreshSession()
      // The user can sign out while the token is being refreshed.
      if (isSignedInAs(userId)) {
        if (sessionUserId === userId) return
        events.emit('sessionExpiry')
      }
    }
    throw new AppError('account.signInRequired', `No session exists for userId ${userId}`)
  }

  async function sendRequest (send, { requiresSignIn, userId }) {
    // Android's Keystore is unreadable while the screen is locked. The SDK reads it only once, and takes a failure for no session.
    if (connection === null && selectUserId(store.getState()) !== null && !platform.appState.isActive()) {
      throw new AppError('account.unreachable', 'The session is loaded only in the foreground')
    }
    const firebase = getConnection()
    if (!await platform.network.isOnline()) throw new AppError('account.unreachable', 'The device is offline')
    if (requiresSignIn) await requireSession(userId)
    return send(firebase)
  }

  // The SDK's own timeout starts only after it has a token, so this one covers the whole request.
  async function request (send, { requiresSignIn = true, userId = selectUserId(store.getState()), timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    let timerId
    const timeout = new Promise((resolve, reject) => {
      timerId = clock.setTimeout(() => reject(new AppError('account.timeout', `No response within timeoutMs ${timeoutMs}`)), timeoutMs)
    })
    try {
      return await Promise.race([sendRequest(send, { requiresSignIn, userId }), timeout])
    } catch (error) {
      throw convertBackendError(error)
    } finally {
      clock.clearTimeout(timerId)
    }
  }

  return {
    isConfigured,
    request,
    call: (name, input, { timeoutMs = DEFAULT_TIMEOUT_MS, ...options } = {}) =>
      request((firebase) => firebase.callFunction(name, input, { timeoutMs }), { ...options, timeoutMs }),
    /** Removes the session from the device. It needs no connectivity. */
    clearSession: async () => getConnection().signOut(),
    onSessionExpiry: (listener) => events.on('sessionExpiry', listener),
    stop: () => connection?.close()
  }
}
