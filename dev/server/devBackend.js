// Starts the emulators in the background. The preview works without them, except for sharing.
import { join } from 'node:path'

import { findProgram } from '#cli/findProgram.js'
import { startBackend } from '#dev/backend/startBackend.js'
import { EMULATOR_PORTS, emulatorBackendConfig } from '#dev/emulatorSettings.js'

export function startDevBackend ({ dataDirectory, hasMediaServer }) {
  if (!findProgram('firebase')) {
    console.log('Sharing is off: the Firebase CLI is not on PATH. Everything else works.')
    return null
  }

  let status = 'starting'
  let stopBackend
  // A device name cannot start with an underscore, so this directory is never a device's.
  startBackend({ dataDirectory: join(dataDirectory, '_emulators'), ports: EMULATOR_PORTS, hasMediaServer, isWarmed: false }).then(({ backend, stop }) => {
    status = 'ready'
    stopBackend = stop
    console.log('Sharing is ready: the Firebase emulators and the mail inbox are running.')
    if (backend.media) console.log(`Media server: ${backend.media.endpoint}`)
  }, (error) => {
    status = 'failed'
    console.error(`Sharing is off: ${error.message}`)
  })

  return {
    getSettings: () => ({ status, backendConfig: emulatorBackendConfig, mailUrl: `http://127.0.0.1:${EMULATOR_PORTS.mail}` }),
    // Emulators that are still starting exit with this process.
    stop: () => stopBackend?.()
  }
}
