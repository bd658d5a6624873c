import { configureStore } from '@reduxjs/toolkit'

import { createBackendClient } from '#src/auth/backendClient.js'
import { accountReducer, setUser } from '#src/store/account.js'
import { createManualClock } from '#test/support/manualClock.js'

const createUser = (uid) => ({ uid, email: `${uid}@example.test`, displayName: uid })
const createSdkError = (code, details) => Object.assign(new Error(code), { code, details })

function createClient ({ isOnline = true, isActive = () => true, backendConfig = { firebaseOptions: {} }, ...connectionOverrides } = {}) {
  const clock = createManualClock({ startMs: 0 })
  const store = configureStore({ reducer: { account: accountReducer } })
  store.dispatch(setUser(createUser('mika')))
  const connection = { refreshSession: async () => 'mika', callFunction: jest.fn(async () => 'result'), ...connectionOverrides }
  const platform = { appState: { isActive }, network: { isOnline: async () => isOnline }, firebase: { connect: () => connection } }
  return { backend: createBackendClient({ platform, backendConfig, clock, store }), clock, store, connection }
}

test('resolves with the function\'s result', async () => {
  await expect(createClient().backend.call('pullOps', {})).resolves.toBe('result')
})

test('reports a build without Firebase options', async () => {
  await expect(createClient({ backendConfig: { firebaseOptions: null } }).backend.call('pullOps', {})).rejects.toMatchObject({ code: 'account.notConfigured' })
})

test('fails as unreachable while the device is offline', async () => {
  await expect(createClient({ isOnline: false }).backend.call('pullOps', {})).rejects.toMatchObject({ code: 'account.unreachable' })
})

test('does not start Firebase in the background, where the session may be unreadable', async () => {
  await expect(createClient({ isActive: () => false }).backend.call('pullOps', {})).rejects.toMatchObject({ code: 'account.unreachable' })
})

test('confirms a signed-out user\'s purchase while the app store\'s sheet covers the app', async () => {
  const { backend, store } = createClient({ isActive: () => false })
  store.dispatch(setUser(null))
  await expect(backend.call('verifyPurchase', {}, { requiresSignIn: false })).resolves.toBe('result')
})

test('keeps calling in the background once Firebase has started', async () => {
  const isActive = jest.fn(() => true)
  const { backend } = createClient({ isActive })
  await backend.call('pullOps', {})
  isActive.mockReturnValue(false)
  await expect(backend.call('pullOps', {})).resolves.toBe('result')
})

test('times out after 15 s when the token refresh stalls', async () => {
  const { backend, clock } = createClient({ refreshSession: () => new Promise(() => {}) })
  const outcome = backend.call('pullOps', {}).catch((error) => error.code)
  await clock.advance(15_000)
  expect(await outcome).toBe('account.timeout')
})

test('sends nothing when the token cannot be refreshed', async () => {
  const { backend, connection } = createClient({ refreshSession: () => Promise.reject(createSdkError('auth/network-request-failed')) })
  await expect(backend.call('pullOps', {})).rejects.toMatchObject({ code: 'account.unreachable' })
  expect(connection.callFunction).not.toHaveBeenCalled()
})

test('does not send one account\'s call as another account', async () => {
  await expect(createClient().backend.call('pushOps', {}, { userId: 'ren' })).rejects.toMatchObject({ code: 'account.signInRequired' })
})

test('does not send a call when the account changes during the token refresh', async () => {
  const { backend, store } = createClient({
    async refreshSession () {
      store.dispatch(setUser(createUser('ren')))
      return 'ren'
    }
  })
  await expect(backend.call('pushOps', {})).rejects.toMatchObject({ code: 'account.signInRequired' })
})

test('announces a session that the server no longer accepts', async () => {
  const { backend } = createClient({ refreshSession: () => Promise.reject(createSdkError('auth/user-token-expired')) })
  const listener = jest.fn()
  backend.onSessionExpiry(listener)
  await expect(backend.call('pullOps', {})).rejects.toMatchObject({ code: 'account.signInRequired' })
  expect(listener).toHaveBeenCalledTimes(1)
})

test('calls a public function while signed out', async () => {
  const { backend, store } = createClient()
  store.dispatch(setUser(null))
  await expect(backend.call('verifyPurchase', {}, { requiresSignIn: false })).resolves.toBe('result')
})

test.each([
  ['functions/internal', 'account.unreachable'],
  ['functions/unavailable', 'account.unreachable'],
  ['functions/deadline-exceeded', 'account.timeout']
])('reports %s as %s', async (sdkCode, expectedCode) => {
  const { backend } = createClient({ callFunction: () => Promise.reject(createSdkError(sdkCode)) })
  await expect(backend.call('pullOps', {})).rejects.toMatchObject({ name: 'AppError', code: expectedCode })
})
