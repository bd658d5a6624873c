// Calls handlers in-process against the emulators: faster than HTTP, and with a replaceable clock.

import { randomUUID } from 'node:crypto'
import { afterAll } from '@jest/globals'
import { callHandler } from '@riffatlas/functions/src/callHandler.js'
import { handlerTable } from '@riffatlas/functions/src/handlerTable.js'
import { deleteApp, initializeApp } from 'firebase-admin/app'
import { createDevDependencies } from '#dev/functions/createDevDependencies.js'
import { createEmail, getBackend } from './backend.js'

const app = initializeApp({ projectId: getBackend().projectId }, randomUUID())

afterAll(() => deleteApp(app))

export function createServer (dependencyOverrides = {}) {
  const dependencies = { ...createDevDependencies({ app, backend: getBackend() }), ...dependencyOverrides }
  return {
    ...dependencies,
    call: (name, input, { uid, callerAddress = randomUUID() } = {}) => callHandler(handlerTable[name], dependencies, { uid, callerAddress, input })
  }
}

export async function createUser (server, { displayName } = {}) {
  const { uid, email } = await server.auth.createUser({ email: createEmail(), emailVerified: true })
  if (displayName) await server.firestore.collection('users').doc(uid).set({ displayName })
  return { uid, email }
}
