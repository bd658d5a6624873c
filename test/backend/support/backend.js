// The description of the backend that the global set-up provides.

import { randomUUID } from 'node:crypto'

export function getBackend () {
  return JSON.parse(process.env.RIFFATLAS_BACKEND)
}

// Tests share the emulators' data, so each uses addresses of its own.
export function createEmail () {
  return `${randomUUID()}@example.test`
}
