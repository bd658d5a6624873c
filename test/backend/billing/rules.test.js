import { randomUUID } from 'node:crypto'

import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { setLogLevel } from 'firebase/firestore'

import { getBackend } from '../support/backend.js'

const PATH = `purchases/${randomUUID()}`
const RECORD = { os: 'ios', productId: 'effects', status: 'revoked', isTest: false, verifiedAt: 1 }

let environment

beforeAll(async () => {
  setLogLevel('silent')
  const { projectId, backendConfig: { emulators } } = getBackend()
  environment = await initializeTestEnvironment({ projectId, firestore: { host: emulators.host, port: emulators.firestorePort } })
  await environment.withSecurityRulesDisabled((context) => context.firestore().doc(PATH).set(RECORD))
})

afterAll(() => environment.cleanup())

describe.each([
  ['signed-out', () => environment.unauthenticatedContext()],
  ['signed-in', () => environment.authenticatedContext(randomUUID())]
])('a %s client', (description, createContext) => {
  test.each([
    ['read', (reference) => reference.get()],
    ['list', (reference) => reference.parent.get()],
    ['create', (reference) => reference.parent.add({ ...RECORD, status: 'owned' })],
    ['update', (reference) => reference.update({ status: 'owned' })],
    ['delete', (reference) => reference.delete()]
  ])('cannot %s a purchase', (operation, sendRequest) =>
    expect(sendRequest(createContext().firestore().doc(PATH))).rejects.toMatchObject({ code: 'permission-denied' }))
})
