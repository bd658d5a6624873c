// Starts one backend for the whole run, unless RIFFATLAS_BACKEND_FILE describes a running one.

import { readFile } from 'node:fs/promises'
import { startBackend } from '#dev/backend/startBackend.js'

async function provideBackend () {
  if (process.env.RIFFATLAS_BACKEND_FILE) return JSON.parse(await readFile(process.env.RIFFATLAS_BACKEND_FILE, 'utf8'))
  const { backend, stop } = await startBackend({ hasMediaServer: true })
  globalThis.stopBackend = stop
  return backend
}

export default async function setUpBackend () {
  const backend = await provideBackend()
  Object.assign(process.env, {
    RIFFATLAS_BACKEND: JSON.stringify(backend),
    // These direct the Admin SDK in the tests to the emulators, without a search for credentials.
    FIRESTORE_EMULATOR_HOST: backend.firestoreHost,
    FIREBASE_AUTH_EMULATOR_HOST: backend.authHost,
    METADATA_SERVER_DETECTION: 'none'
  })
}
