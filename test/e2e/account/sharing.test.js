import { randomUUID } from 'node:crypto'

import { readSignInCode } from '#dev/backend/mailClient.js'
import { startBackend } from '#dev/backend/startBackend.js'
import { paths } from '#src/paths.js'
import { openTestPhone } from '#test/e2e/support/openTestPhone.js'

const BACKEND_START_TIMEOUT_MS = 300_000
const TEST_TIMEOUT_MS = 300_000

let backend, stopBackend

const getButton = ({ page }, name) => page.getByRole('button', { name, exact: true })
const pressButton = (phone, name) => getButton(phone, name).last().tap()
const fillField = ({ page }, name, text) => page.getByRole('textbox', { name }).fill(text)
const getNode = ({ page }, clipName) => page.getByRole('button', { name: new RegExp(`^${clipName}, `) })
const readState = (phone, key) => phone.evaluate(({ deviceState }, key) => deviceState.get()[key], key)

async function signIn (phone, displayName) {
  const email = `${randomUUID()}@example.test`
  await pressButton(phone, 'Sign in')
  await fillField(phone, 'Email', email)
  await pressButton(phone, 'Send code')
  await phone.page.getByText('Check your email').waitFor()
  await fillField(phone, '6-digit code', await readSignInCode(backend, email))
  await fillField(phone, 'Display name', displayName)
  await pressButton(phone, 'Save')
}

// The owner invites from the map, and the collaborator joins by pasting the link. Both end on the map.
async function shareBetweenTwoPhones () {
  const owner = await openTestPhone({ backendConfig: backend.backendConfig, state: { microphoneSource: 'melody' } })
  const projectId = await owner.evaluate(async ({ seed, services }) => {
    const projectId = await seed.seedProject(services, { name: 'Harbour Lights' })
    await seed.seedClip(services, { projectId, name: 'Verse', durationMs: 1000 })
    return projectId
  })
  await owner.navigate(paths.map({ projectId }))
  await pressButton(owner, 'Share')
  await pressButton(owner, 'Share project')
  await signIn(owner, 'Mika')
  await pressButton(owner, 'Invite')
  await pressButton(owner, 'Copy link')
  await pressButton(owner, 'Back')

  const collaborator = await openTestPhone({ backendConfig: backend.backendConfig })
  await pressButton(collaborator, 'Join with code')
  await fillField(collaborator, 'Invite code or link', await readState(owner, 'clipboardText'))
  await pressButton(collaborator, 'Continue')
  await signIn(collaborator, 'Bass player')
  await pressButton(collaborator, 'Join project')
  await getNode(collaborator, 'Verse').waitFor()
  return { owner, collaborator, projectId }
}

beforeAll(async () => {
  ({ backend, stop: stopBackend } = await startBackend())
}, BACKEND_START_TIMEOUT_MS)

afterAll(() => stopBackend?.())

test('acceptance check 12: a clip recorded offline reaches the collaborator within 30 s of reconnecting', async () => {
  const { owner, collaborator } = await shareBetweenTwoPhones()
  await owner.setState({ isOnline: false })
  await pressButton(owner, 'Record')
  await owner.page.getByText('Ready', { exact: true }).waitFor()
  await pressButton(owner, 'Record')
  await owner.page.getByLabel(/^Elapsed time 0:0[1-9]/).waitFor()
  await pressButton(owner, 'Save')
  await getNode(owner, 'Take 2').waitFor()
  expect(await getNode(collaborator, 'Take 2').count()).toBe(0)

  await owner.setState({ isOnline: true })

  const downloadedNode = collaborator.page.getByRole('button', { name: /^Take 2, (?!.*download)/i })
  await expect(downloadedNode.waitFor({ timeout: 30_000 })).resolves.toBeUndefined()
}, TEST_TIMEOUT_MS)

test('a member whom the owner removes loses the project, and the invite is revoked', async () => {
  const { owner, collaborator, projectId } = await shareBetweenTwoPhones()
  await owner.navigate(paths.share({ projectId }))

  await pressButton(owner, 'Menu for Bass player')
  await pressButton(owner, 'Remove from project')
  await pressButton(owner, 'Remove')

  await owner.page.getByText('Members 1').waitFor()
  await owner.page.getByText(/^There’s no active invite/).waitFor()
  await collaborator.page.getByText('You are no longer a member of “Harbour Lights”.').waitFor({ timeout: 60_000 })
  expect(await collaborator.page.getByText('No projects yet').count()).toBe(1)
}, TEST_TIMEOUT_MS)
