import { randomUUID } from 'node:crypto'
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { setLogLevel } from 'firebase/firestore'
import { getBackend } from '../support/backend.js'

const userId = randomUUID()
const otherUserId = randomUUID()
const deletedUserId = randomUUID()
const projectId = randomUUID()

const SERVER_DOCUMENTS = {
  project: [`projects/${projectId}`, { ownerUserId: userId, memberIds: [userId], members: { [userId]: { role: 'owner' } }, isDeleted: true }],
  entity: [`projects/${projectId}/entities/clip_1`, { userId }],
  op: [`projects/${projectId}/ops/1`, { userId }],
  'media record': [`projects/${projectId}/media/1`, { userId }],
  'storage quota': [`storageUsage/${userId}`, { byteCount: 1 }],
  invite: [`invites/${userId}`, { projectId }],
  'sign-in code': [`signInCodes/${userId}`, { codeHash: 'hash' }],
  'sign-in attempt': [`signInAttempts/${userId}`, {}],
  'expired deletion marker': [`deletedAccounts/${userId}`, { deleteAt: new Date(0) }],
  'rate limit': [`rateLimits/${userId}`, { callCount: 1 }],
  purchase: [`purchases/${userId}`, { userId, productId: 'effects' }],
  'document below the profile': [`users/${userId}/purchases/effects`, { status: 'owned' }]
}

let environment

const getFirestore = (uid) => environment.authenticatedContext(uid).firestore()
const getOwnProfile = () => getFirestore(userId).doc(`users/${userId}`)
const expectDenied = (request) => expect(assertFails(request)).resolves.toMatchObject({ code: 'permission-denied' })

beforeAll(async () => {
  setLogLevel('silent')
  const { projectId, backendConfig: { emulators } } = getBackend()
  environment = await initializeTestEnvironment({ projectId, firestore: { host: emulators.host, port: emulators.firestorePort } })
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore()
    await firestore.doc(`users/${otherUserId}`).set({ displayName: 'Keys' })
    await firestore.doc(`deletedAccounts/${deletedUserId}`).set({ deleteAt: new Date(Date.UTC(2100, 0, 1)) })
    for (const [path, data] of Object.values(SERVER_DOCUMENTS)) await firestore.doc(path).set(data)
  })
})

afterAll(() => environment.cleanup())

describe('a profile', () => {
  test('can be written and read by its owner', async () => {
    await getOwnProfile().set({ displayName: 'Bass player' })
    expect((await getOwnProfile().get()).data()).toEqual({ displayName: 'Bass player' })
  })

  test('takes a display name of 40 Japanese characters', async () => {
    await expect(getOwnProfile().set({ displayName: 'あ'.repeat(40) })).resolves.toBeUndefined()
  })

  test.each([
    ['a role', { displayName: 'Bass', role: 'owner' }],
    ['a paid feature', { displayName: 'Bass', purchases: { effects: 'owned' } }],
    ['a blank display name', { displayName: '  ' }],
    ['a display name of 41 characters', { displayName: 'a'.repeat(41) }],
    ['a display name that is not text', { displayName: 1 }]
  ])('refuses %s from its owner', (description, profile) => expectDenied(getOwnProfile().set(profile)))

  test('cannot be deleted by its owner', () => expectDenied(getOwnProfile().delete()))

  test('cannot be written by a deleted account', () =>
    expectDenied(getFirestore(deletedUserId).doc(`users/${deletedUserId}`).set({ displayName: 'Bass' })))

  test('cannot be read by another user', () => expectDenied(getFirestore(userId).doc(`users/${otherUserId}`).get()))

  test('cannot be written by another user', () => expectDenied(getFirestore(userId).doc(`users/${otherUserId}`).set({ displayName: 'Bass' })))

  test('cannot be listed', () => expectDenied(getFirestore(userId).collection('users').get()))

  test('cannot be read when signed out', () => expectDenied(environment.unauthenticatedContext().firestore().doc(`users/${otherUserId}`).get()))

  test('cannot be written when signed out', () =>
    expectDenied(environment.unauthenticatedContext().firestore().doc(`users/${otherUserId}`).set({ displayName: 'Bass' })))
})

describe.each(Object.entries(SERVER_DOCUMENTS))('the user\'s own %s', (description, [path, data]) => {
  const getReference = () => getFirestore(userId).doc(path)

  test('cannot be read', () => expectDenied(getReference().get()))

  test('cannot be listed', () => expectDenied(getReference().parent.get()))

  test('cannot be created', () => expectDenied(getReference().parent.add(data)))

  test('cannot be overwritten', () => expectDenied(getReference().set(data)))

  test('cannot be deleted', () => expectDenied(getReference().delete()))
})

test('a user cannot give themselves a role in a project', () =>
  expectDenied(getFirestore(otherUserId).doc(`projects/${projectId}`).update({ [`members.${otherUserId}`]: { role: 'owner' } })))
