// Starts a complete local backend on free loopback ports, so that several can run at once.
// `backend` describes it as plain JSON, which other processes and the preview can receive.

import { mkdtemp, realpath, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { FUNCTIONS_REGION } from '@riffatlas/functions/shared/account.js'
import { findFreePorts, LOOPBACK_HOST } from './loopback.js'
import { EMULATOR_PORT_NAMES, startEmulators } from './startEmulators.js'
import { startMailServer } from './startMailServer.js'
import { startMediaServer } from './startMediaServer.js'
import { warmFunctions } from './warmFunctions.js'

// The "demo-" prefix makes the Firebase CLI skip its login and every real service.
const PROJECT_ID = 'demo-riffatlas'

function describeEmulators (ports) {
  return {
    projectId: PROJECT_ID,
    authHost: `${LOOPBACK_HOST}:${ports.auth}`,
    firestoreHost: `${LOOPBACK_HOST}:${ports.firestore}`,
    functionsUrl: `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
    backendConfig: {
      firebaseOptions: { apiKey: 'development', projectId: PROJECT_ID },
      emulators: { host: LOOPBACK_HOST, authPort: ports.auth, firestorePort: ports.firestore, functionsPort: ports.functions }
    }
  }
}

export async function startBackend ({ hasMediaServer = false, isWarmed = true, dataDirectory, ports: { mail: mailPort, ...fixedPorts } = {} } = {}) {
  const directory = await realpath(await mkdtemp(join(tmpdir(), 'riffatlas-')))
  const servers = []

  async function stop () {
    for (const server of servers.splice(0).reverse()) await server.stop()
    await rm(directory, { recursive: true, force: true })
  }

  async function startServer (start, options) {
    const server = await start(options)
    servers.push(server)
    return server
  }

  try {
    const { mailUrl, smtpPort } = await startServer(startMailServer, { httpPort: mailPort })
    const { media } = hasMediaServer ? await startServer(startMediaServer, { directory: join(directory, 'media') }) : { media: null }
    const ports = { ...await findFreePorts(EMULATOR_PORT_NAMES), ...fixedPorts }
    const backend = { ...describeEmulators(ports), mailUrl, smtpPort, media, directory, logPath: join(directory, 'emulators.log') }
    await startServer(startEmulators, { directory, dataDirectory, ports, backend })
    if (isWarmed) await warmFunctions(backend)
    return { backend, stop }
  } catch (error) {
    await stop()
    throw error
  }
}
