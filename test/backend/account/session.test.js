import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { updateSettings } from '#src/actions/settings.js'
import { listMessages, readSignInCode } from '#dev/backend/mailClient.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { waitUntil } from '#test/support/waitUntil.js'
import { createEmail, getBackend } from '../support/backend.js'
import { createServer } from '../support/server.js'
import { signIn } from '../support/signIn.js'

const server = createServer()
let device, services

const getAccount = () => services.store.getState().account
const listProjects = () => services.backend.call('listProjects', {})

async function relaunch () {
  services = await device.relaunch()
  await waitUntil(() => getAccount().status !== 'restoring')
}

beforeEach(async () => {
  device = await createTestDevice({ backendConfig: getBackend().backendConfig })
  services = await device.launch()
})

test('the session survives a restart', async () => {
  await signIn(services)
  await relaunch()
  expect(await listProjects()).toEqual({ projectIds: [] })
})

test('a launch without connectivity still knows the user', async () => {
  const { uid, email } = await signIn(services, { displayName: 'Mika' })
  device.state.set({ isOnline: false })
  await relaunch()
  expect(getAccount()).toEqual({ status: 'signedIn', user: { uid, email, displayName: 'Mika' } })
})

test('tokens are written to secure storage and nowhere else', async () => {
  await signIn(services)
  const directories = readdirSync(device.directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && readFileSync(join(entry.parentPath, entry.name), 'utf8').includes('refreshToken'))
    .map((entry) => basename(entry.parentPath))
  expect(directories).toEqual(['keychain'])
})

test('the mail is in the app\'s language', async () => {
  const email = createEmail()
  await updateSettings(services, { language: 'ja' })
  await services.auth.requestCode({ email })
  expect((await listMessages(getBackend(), email))[0].subject).toContain('確認コード')
})

test('an incorrect code reaches the app with the remaining attempts', async () => {
  const email = createEmail()
  await services.auth.requestCode({ email })
  const incorrectCode = await readSignInCode(getBackend(), email) === '000000' ? '000001' : '000000'
  await expect(services.auth.verifyCode({ email, code: incorrectCode }))
    .rejects.toMatchObject({ name: 'AppError', code: 'account.codeIncorrect', details: { count: 4 } })
})

test('a used code can be submitted again when saving the session failed', async () => {
  const email = createEmail()
  await services.auth.requestCode({ email })
  const code = await readSignInCode(getBackend(), email)
  device.failAtCall({ callNumber: 1, matches: ({ methodName, args }) => methodName === 'setMany' && 'account' in args.at(-1), error: new Error('Disk full') })
  await expect(services.auth.verifyCode({ email, code })).rejects.toThrow('Disk full')
  expect(await services.auth.verifyCode({ email, code })).toMatchObject({ email })
})

test('the display name is saved in the user\'s own profile', async () => {
  const { uid } = await signIn(services, { displayName: '　ベース　担当 ' })
  expect((await server.firestore.doc(`users/${uid}`).get()).data()).toEqual({ displayName: 'ベース 担当' })
})

test('signing out while offline ends the session for good', async () => {
  await signIn(services)
  device.state.set({ isOnline: false })
  await services.auth.signOut()
  device.state.set({ isOnline: true })
  await relaunch()
  await expect(listProjects()).rejects.toMatchObject({ code: 'account.signInRequired' })
})

test('an account deleted elsewhere is signed out at its next call after a restart', async () => {
  const { uid } = await signIn(services)
  await server.call('deleteAccount', {}, { uid })
  await relaunch()
  await expect(listProjects()).rejects.toMatchObject({ code: 'account.signInRequired' })
  expect(getAccount()).toEqual({ status: 'signedOut', user: null })
})
