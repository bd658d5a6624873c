// Runs the Auth, Firestore and Functions emulators so that they contact nothing but loopback.

import { existsSync } from 'node:fs'
import { mkdir, open, readFile, symlink, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { join, relative, resolve } from 'node:path'
import { closeServer, listenOnLoopback, LOOPBACK_HOST, waitUntilReady } from './loopback.js'
import { spawnProgram } from './spawnProgram.js'

export const EMULATOR_PORT_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks', 'firestoreWebsocket']

const ROOT_DIRECTORY = resolve(import.meta.dirname, '../..')
const START_TIMEOUT_MS = 240_000
const READY_FILE_NAME = 'ready'
const YEAR_2100_MS = 4102444800000

async function writeConfiguration ({ directory, ports: { firestoreWebsocket, ...ports } }) {
  const emulators = Object.fromEntries(Object.entries(ports).map(([name, port]) => [name, { host: LOOPBACK_HOST, port }]))
  emulators.firestore.websocketPort = firestoreWebsocket
  await symlink(join(ROOT_DIRECTORY, 'firestore.rules'), join(directory, 'firestore.rules'))
  await writeFile(join(directory, 'firebase.json'), JSON.stringify({
    firestore: { rules: 'firestore.rules' },
    functions: { source: relative(directory, join(ROOT_DIRECTORY, 'dev/functions')) },
    emulators: { ...emulators, ui: { enabled: false } }
  }))
  // Disables analytics. The cached message of the day prevents the request for a new one.
  await mkdir(join(directory, 'configstore'))
  await writeFile(join(directory, 'configstore/firebase-tools.json'), JSON.stringify({ usage: false, motd: { fetched: YEAR_2100_MS } }))
}

function createEnvironment ({ directory, stubPort, backend }) {
  return {
    ...process.env,
    RIFFATLAS_BACKEND: JSON.stringify(backend),
    // Keeps this instance's hub locator, worker sockets and CLI settings apart from other instances'.
    TMPDIR: directory,
    XDG_CONFIG_HOME: directory,
    // No update checks for the CLI or for firebase-functions.
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    npm_config_update_notifier: 'false',
    // No search for default credentials. Workers ignore the first variable, so the second names the stub.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${stubPort}`,
    // The CLI otherwise posts to port 40001, and opens a discovery port that can be Metro's.
    VSCODE_WEBHOOK_PORT: String(stubPort),
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60'
  }
}

function getPersistenceArguments (dataDirectory) {
  if (!dataDirectory) return []
  const path = resolve(dataDirectory)
  return ['--export-on-exit', path, ...(existsSync(join(path, 'firebase-export-metadata.json')) ? ['--import', path] : [])]
}

export async function startEmulators ({ directory, dataDirectory, ports, backend }) {
  await writeConfiguration({ directory, ports })
  const stubServer = createServer((request, response) => response.writeHead(404).end())
  const stubPort = await listenOnLoopback(stubServer.unref())
  const logFile = await open(backend.logPath, 'w')

  // `cat` ends when its input closes, and the CLI then shuts down cleanly. That also happens when
  // this process is killed, so no emulator outlives it. `detached` keeps Ctrl-C away from the CLI.
  const { child, exitPromise } = await spawnProgram('firebase', [
    'emulators:exec', `touch ${READY_FILE_NAME} && cat`,
    '--project', backend.projectId, '--only', 'auth,firestore,functions', ...getPersistenceArguments(dataDirectory)
  ], {
    cwd: directory,
    env: createEnvironment({ directory, stubPort, backend }),
    stdio: ['pipe', logFile.fd, logFile.fd],
    detached: true
  }).finally(() => logFile.close())

  async function stop () {
    child.stdin.end()
    await exitPromise
    await closeServer(stubServer)
  }

  const hasStarted = await waitUntilReady({ child, isReady: () => existsSync(join(directory, READY_FILE_NAME)), timeoutMs: START_TIMEOUT_MS })
  const log = await readFile(backend.logPath, 'utf8')
  // The CLI keeps running when the functions fail to load.
  if (!hasStarted || !log.includes('function initialized')) {
    child.kill()
    await stop()
    throw new Error(`The Firebase emulators did not start:\n${log}`)
  }
  return { stop }
}
