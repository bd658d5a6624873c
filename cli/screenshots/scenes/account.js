// Sign-in, Share, Join and the account settings, over prepared backend answers.

import { randomUUID } from 'node:crypto'

import { paths } from '#src/paths.js'
import { createProject } from '#src/project/createEntities.js'

const DAY_MS = 86_400_000
const USER = { uid: 'owner', email: 'you@example.com', displayName: 'Mika' }
const INVITE = { code: 'K7QM4XTD', url: 'https://example.com/invite/K7QM4XTD', expiresAt: Date.now() + 7 * DAY_MS }
const PREVIEW = { name: 'Harbour Lights', ownerName: 'Mika', clipCount: 12, memberCount: 3, byteCount: 48_200_000, isMember: false }
const LONG_NAME = 'Harbour Lights, the long version with the quiet bridge (v12)'
const MEMBERS = [
  { userId: 'owner', displayName: 'Mika', role: 'owner', joinedAt: Date.now() - 9 * DAY_MS },
  { userId: 'bass', displayName: 'Bass player', role: 'editor', joinedAt: Date.now() - 2 * DAY_MS },
  { userId: 'keys', displayName: 'Keys', role: 'editor', joinedAt: Date.now() }
]

const pressButton = async (phone, key, values) => phone.page.getByRole('button', { name: await phone.t(key, values), exact: true }).last().click()
const fillField = async (phone, key, text) => phone.page.getByRole('textbox', { name: await phone.t(key) }).fill(text)

// An answer with `errorCode` is a refusal.
async function prepareBackend (phone, { user = USER, answers = {} } = {}) {
  await phone.evaluate(({ services: { backend } }, answers) => {
    const unconfiguredCall = backend.call
    backend.isConfigured = true
    backend.request = async () => {}
    backend.call = async (name) => {
      const { errorCode, details, ...result } = answers[name]
      if (errorCode) await unconfiguredCall(name).catch((error) => { throw Object.assign(error, { code: errorCode, details }) })
      return result
    }
  }, { listProjects: { projectIds: [] }, requestCode: { email: USER.email }, ...answers })
  await phone.dispatch({ type: 'account/setUser', payload: user })
}

async function requestCode (phone, answers) {
  await prepareBackend(phone, { user: null, answers })
  await phone.navigate(paths.signIn())
  await fillField(phone, 'account.signIn.email', USER.email)
  await pressButton(phone, 'account.signIn.sendCode')
}

async function submitCode (phone, verifyCode) {
  await requestCode(phone, { verifyCode })
  await fillField(phone, 'account.signIn.code', '482915')
}

async function openShare (phone, { user, status } = {}) {
  const { projectId } = await phone.seedDemoProject()
  await prepareBackend(phone, { user, answers: { getInvite: { invite: INVITE } } })
  if (status) {
    const defaults = { remoteId: projectId, userId: 'owner', role: 'owner', syncState: 'synced', waitingReason: null, error: null, pendingOpCount: 0, members: MEMBERS }
    await phone.dispatch({ type: 'sync/setSyncStatus', payload: { projectId, status: { ...defaults, ...status } } })
  }
  await phone.navigate(paths.share({ projectId }))
}

async function openInvite (phone, { user, previewInvite }) {
  await prepareBackend(phone, { user, answers: { previewInvite } })
  await phone.navigate(paths.join({ code: INVITE.code }))
}

async function openSettings (phone) {
  await prepareBackend(phone)
  await phone.navigate(paths.settings())
  await phone.page.getByRole('button', { name: await phone.t('account.settings.delete') }).scrollIntoViewIfNeeded()
}

export const scenes = {
  'sign-in-unreachable': (phone) => requestCode(phone, { requestCode: { errorCode: 'account.unreachable' } }),
  'sign-in-code': (phone) => requestCode(phone),
  'sign-in-code-incorrect': (phone) => submitCode(phone, { errorCode: 'account.codeIncorrect', details: { count: 4 } }),
  'sign-in-code-locked': (phone) => submitCode(phone, { errorCode: 'account.codeLocked' }),
  'sign-in-name': (phone) => submitCode(phone, { user: { ...USER, displayName: null } }),
  'sign-in-unavailable': (phone) => phone.navigate(paths.signIn()),
  'share-signed-out': (phone) => openShare(phone, { user: null }),
  'share-first-invite': (phone) => openShare(phone),
  'share-uploading': (phone) => openShare(phone, {
    status: { syncState: 'syncing', upload: { name: 'High harmony', ratio: 0.62, number: 2, count: 3 } }
  }),
  'share-offline': (phone) => openShare(phone, { status: { syncState: 'syncing', waitingReason: 'offline', pendingOpCount: 2 } }),
  'share-paused': (phone) => openShare(phone, { user: null, status: { waitingReason: 'signedOut' } }),
  async 'share-stop-syncing' (phone) {
    await openShare(phone, { status: { userId: 'bass', waitingReason: 'otherAccount' } })
    await pressButton(phone, 'account.share.detach')
  },
  async 'share-inbox' (phone) {
    const project = createProject({ id: randomUUID(), name: 'Inbox', now: Date.now(), isInbox: true, hasDefaultName: true })
    await phone.evaluate(({ services }, project) => services.library.createProject({ project }), project)
    await phone.navigate(paths.share({ projectId: project.id }))
  },
  'share-editor': (phone) => openShare(phone, { user: { ...USER, uid: 'bass' }, status: { userId: 'bass', role: 'editor' } }),
  async 'share-remove-member' (phone) {
    await openShare(phone, { status: {} })
    await pressButton(phone, 'common.menuFor', { name: 'Keys' })
    await pressButton(phone, 'account.members.remove')
  },
  async 'join-form' (phone) {
    await prepareBackend(phone)
    await phone.navigate(paths.join())
  },
  'join-signed-out': (phone) => openInvite(phone, { user: null }),
  'join-preview': (phone) => openInvite(phone, { previewInvite: PREVIEW }),
  'join-already-member': (phone) => openInvite(phone, { previewInvite: { ...PREVIEW, name: LONG_NAME, isMember: true } }),
  'join-expired': (phone) => openInvite(phone, { previewInvite: { errorCode: 'account.inviteExpired' } }),
  'account-settings': openSettings,
  async 'account-delete' (phone) {
    await openSettings(phone)
    await pressButton(phone, 'account.settings.delete')
  }
}
