// A device for the simulation: the real store, library, op queue and sync engine over storage in
// memory. An audio file is only a path in a Set.
import mitt from 'mitt'

import { AppError } from '#src/errors.js'
import { createLibrary } from '#src/library/createLibrary.js'
import { createDatabase } from '#src/library/database.js'
import { setUser } from '#src/store/account.js'
import { createStore } from '#src/store/createStore.js'
import { createSync } from '#src/sync/createSync.js'
import { createOpQueue } from '#src/sync/opQueue.js'

const neverSettle = () => new Promise(() => {})

const createStorage = (values) => ({
  getMany: (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key)])),
  setMany: (entries) => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
  removeMany: (keys) => keys.forEach((key) => values.delete(key)),
  getAllKeys: () => [...values.keys()]
})

const createAudioFiles = (filePaths) => ({
  listProjectIds: () => [],
  listProjectAudio: (projectId) => [...filePaths].filter((filePath) => filePath.includes(projectId)).map((filePath) => ({ filePath })),
  createTemporaryPath: () => 'temporary/download.wav',
  checkAudio: () => 'ok',
  describeAudio: (filePath) => ({ filePath }),
  moveIntoProject: ({ filePath }) => filePaths.add(filePath),
  removeAudio: (filePath) => filePaths.delete(filePath)
})

/** `transmit(deliver)` models the network: it decides whether, when and how often a request arrives. */
export function createMemoryDevice ({ uid, server, storedKeys, transmit, now, generateId }) {
  const values = new Map()
  const filePaths = new Set()
  let currentProcess = null

  const device = { uid, filePaths, services: null, isOnline: true }

  function sendRequest (deliver) {
    if (!device.isOnline) throw new AppError('account.unreachable', 'The device is offline')
    return transmit(deliver)
  }

  const backend = { call: (name, input) => sendRequest(() => server.call(name, input, uid)) }
  const mediaStore = {
    put: (key, localPath) => sendRequest(() => {
      if (filePaths.has(localPath)) storedKeys.add(key.split('/')[1])
      if (!storedKeys.has(key.split('/')[1])) throw new Error(`File ${localPath} does not exist`)
    }),
    download: (key) => sendRequest(() => {
      if (!storedKeys.has(key.split('/')[1])) throw new Error(`Key ${key} is not stored`)
    })
  }

  /** Ends the current process at its next I/O call, and starts another on the same storage. */
  device.restart = async () => {
    const process = { events: mitt() }
    currentProcess = process
    const bindToProcess = (methods) => Object.fromEntries(Object.entries(methods).map(([name, method]) =>
      [name, async (...args) => currentProcess === process ? method(...args) : neverSettle()]))
    const platform = {
      storage: bindToProcess(createStorage(values)),
      device: { getFreeByteCount: async () => Infinity },
      appState: { subscribe: () => () => {} },
      network: {
        subscribe (listener) {
          process.events.on('connectivity', listener)
          listener(device.isOnline)
          return () => {}
        }
      }
    }
    // The simulation decides when a device tries again, so no timer ever fires.
    const clock = { now, setTimeout: () => 0, clearTimeout () {} }
    const services = { platform, clock, generateId, store: createStore(), i18n: { t: () => 'Recovered' } }
    services.audioFiles = bindToProcess(createAudioFiles(filePaths))
    services.backend = bindToProcess(backend)
    services.mediaStore = bindToProcess(mediaStore)
    services.database = createDatabase(services)
    services.opQueue = createOpQueue(services)
    services.library = createLibrary(services)
    services.sync = createSync(services)
    services.store.dispatch(setUser({ uid }))
    device.services = services
    await services.sync.start()
  }

  device.setOnline = (isOnline) => {
    device.isOnline = isOnline
    currentProcess.events.emit('connectivity', isOnline)
  }

  return device
}
