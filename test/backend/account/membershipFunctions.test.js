import { randomUUID } from 'node:crypto'
import { createServer, createUser } from '../support/server.js'

const START_MS = Date.UTC(2030, 0, 1)
const DAY_MS = 86_400_000

let nowMs, owner, editor, stranger, projectId, code
const server = createServer({ now: () => nowMs })

const getOutcome = (call) => call.then(() => 'success', (error) => error.code)
const readProject = async () => (await server.firestore.doc(`projects/${projectId}`).get()).data()
const createInvite = async () => (await server.call('createInvite', { projectId }, owner)).invite
const removeEditor = () => server.call('removeMember', { projectId, userId: editor.uid }, owner)

beforeEach(async () => {
  nowMs = START_MS
  projectId = randomUUID()
  ;[owner, editor, stranger] = await Promise.all(['Mika', 'Bass player', undefined].map((displayName) => createUser(server, { displayName })))
  await server.call('createProject', { projectId, name: 'Harbour Lights' }, owner)
  code = (await createInvite()).code
  await server.call('joinProject', { code }, editor)
})

describe('an invite', () => {
  test('has 8 unambiguous characters, a link and an expiry in 7 days', async () => {
    const invite = await createInvite()
    expect(invite).toEqual({
      code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/),
      url: expect.stringMatching(new RegExp(`/invite/${invite.code}$`)),
      expiresAt: Date.UTC(2030, 0, 8)
    })
  })

  test('is returned to the owner until it expires', async () => {
    const readCode = async () => (await server.call('getInvite', { projectId }, owner)).invite?.code
    const codeBeforeExpiry = await readCode()
    nowMs += 7 * DAY_MS
    expect([codeBeforeExpiry, await readCode()]).toEqual([code, undefined])
  })

  test('describes the project and its download size without joining it', async () => {
    await server.firestore.doc(`projects/${projectId}`).update({ liveByteCount: 9_200_000, 'entityCounts.clip': 12 })
    expect(await server.call('previewInvite', { code }, stranger))
      .toEqual({ name: 'Harbour Lights', ownerName: 'Mika', clipCount: 12, memberCount: 2, byteCount: 9_200_000, isMember: false })
  })

  test('makes its user an editor, whatever the case and spacing of the code', async () => {
    await server.call('joinProject', { code: ` ${code.slice(0, 4).toLowerCase()}\u3000${code.slice(4)}` }, stranger)
    expect((await readProject()).members[stranger.uid]).toEqual({ role: 'editor', joinedAt: START_MS })
  })

  test('tells a member that they have already joined, even after it expires', async () => {
    nowMs += 8 * DAY_MS
    expect(await server.call('previewInvite', { code }, editor)).toMatchObject({ isMember: true })
  })

  test('does not change the role of an owner who uses it', async () => {
    await server.call('joinProject', { code }, owner)
    expect((await readProject()).members[owner.uid].role).toBe('owner')
  })

  test('is refused when the project has 20 members', async () => {
    const memberIds = [owner.uid, ...Array.from({ length: 19 }, () => randomUUID())]
    await server.firestore.doc(`projects/${projectId}`).update({ memberIds })
    await expect(server.call('joinProject', { code }, stranger)).rejects.toMatchObject({ code: 'sync.tooManyMembers' })
  })
})

describe.each(['previewInvite', 'joinProject'])('%s', (name) => {
  test.each([
    ['has expired', () => { nowMs += 7 * DAY_MS }, 'account.inviteExpired'],
    ['was revoked', () => server.call('revokeInvite', { projectId }, owner), 'account.inviteRevoked'],
    ['was replaced', createInvite, 'account.inviteRevoked'],
    ['does not exist', () => { code = 'AAAAAAAA' }, 'account.inviteNotFound'],
    ['belongs to a deleted project', () => server.call('deleteProject', { projectId }, owner), 'sync.projectDeleted']
  ])('refuses an invite that %s', async (description, invalidateInvite, expectedCode) => {
    await invalidateInvite()
    await expect(server.call(name, { code }, stranger)).rejects.toMatchObject({ code: expectedCode })
  })

  test('refuses a caller who is not signed in', async () => {
    await expect(server.call(name, { code })).rejects.toMatchObject({ code: 'account.signInRequired' })
  })

  test('refuses the 31st guess in an hour', async () => {
    const outcomes = []
    while (outcomes.length < 31) outcomes.push(await getOutcome(server.call(name, { code: 'AAAAAAAA' }, stranger)))
    expect(outcomes.indexOf('account.rateLimited')).toBe(30)
  })
})

describe.each([
  ['createInvite', () => ({ projectId })],
  ['getInvite', () => ({ projectId })],
  ['revokeInvite', () => ({ projectId })],
  ['removeMember', () => ({ projectId, userId: owner.uid })]
])('%s', (name, createInput) => {
  test('refuses an editor', async () => {
    await expect(server.call(name, createInput(), editor)).rejects.toMatchObject({ code: 'sync.ownerOnly' })
  })

  test('refuses a non-member', async () => {
    await expect(server.call(name, createInput(), stranger)).rejects.toMatchObject({ code: 'sync.notMember' })
  })

  test('refuses a removed member', async () => {
    await removeEditor()
    await expect(server.call(name, createInput(), editor)).rejects.toMatchObject({ code: 'sync.notMember' })
  })
})

describe('a removed member', () => {
  beforeEach(removeEditor)

  test('cannot pull the project', async () => {
    await expect(server.call('pullOps', { projectId, since: 0 }, editor)).rejects.toMatchObject({ code: 'sync.notMember' })
  })

  test('cannot rejoin with the code that they know', async () => {
    await expect(server.call('joinProject', { code }, editor)).rejects.toMatchObject({ code: 'account.inviteRevoked' })
  })

  test('can join with a new invite', async () => {
    expect(await server.call('joinProject', { code: (await createInvite()).code }, editor)).toEqual({ projectId })
  })
})

describe('leaving', () => {
  test('removes the editor, also when the call is repeated', async () => {
    await server.call('leaveProject', { projectId }, editor)
    await server.call('leaveProject', { projectId }, editor)
    expect(Object.keys((await readProject()).members)).toEqual([owner.uid])
  })

  test('is refused for the owner', async () => {
    await expect(server.call('leaveProject', { projectId }, owner)).rejects.toMatchObject({ code: 'account.ownerCannotLeave' })
  })

  test('is refused for an owner who removes themselves', async () => {
    await expect(server.call('removeMember', { projectId, userId: owner.uid }, owner)).rejects.toMatchObject({ code: 'account.ownerCannotLeave' })
  })
})

describe('deleting an account', () => {
  test('deletes the projects that it owns', async () => {
    await server.call('deleteAccount', {}, owner)
    expect(await readProject()).toEqual({ isDeleted: true, deletionReason: 'accountDeleted' })
  })

  test.each([
    ['createProject', () => ({ projectId: randomUUID(), name: 'Song' })],
    ['joinProject', () => ({ code })],
    ['pullOps', () => ({ projectId, since: 0 })]
  ])('makes %s refuse its remaining ID tokens', async (name, createInput) => {
    await server.call('deleteAccount', {}, editor)
    await expect(server.call(name, createInput(), editor)).rejects.toMatchObject({ code: 'account.deleted' })
  })

  test('blocks nothing two hours after it was interrupted', async () => {
    const failingServer = createServer({ now: () => nowMs, auth: { deleteUser: () => Promise.reject(new Error('Unavailable')) } })
    await expect(failingServer.call('deleteAccount', {}, editor)).rejects.toThrow('Unavailable')
    nowMs += 2 * 3_600_000
    expect(await server.call('joinProject', { code }, editor)).toEqual({ projectId })
  })

  test('leaves the projects that it joined', async () => {
    await server.call('deleteAccount', {}, editor)
    expect((await readProject()).memberIds).toEqual([owner.uid])
  })

  test('deletes the profile', async () => {
    await server.call('deleteAccount', {}, editor)
    expect((await server.firestore.doc(`users/${editor.uid}`).get()).exists).toBe(false)
  })

  test('deletes the Auth user, also when the call is repeated', async () => {
    await server.call('deleteAccount', {}, editor)
    await server.call('deleteAccount', {}, editor)
    await expect(server.auth.getUser(editor.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' })
  })
})
