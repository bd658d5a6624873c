// Builds every service in dependency order. Each factory receives the services
// before it and destructures the ones that it uses. None of them does I/O.

import { v4 as generateUuid } from 'uuid'

import { createAudioFiles } from '#src/audio/audioFiles.js'
import { createBackendClient } from '#src/auth/backendClient.js'
import { createAuth } from '#src/auth/createAuth.js'
import { createPurchases } from '#src/billing/createPurchases.js'
import { createI18n } from '#src/i18n/createI18n.js'
import { createLibrary } from '#src/library/createLibrary.js'
import { createDatabase } from '#src/library/database.js'
import { systemClock } from '#src/platform/systemClock.js'
import { createPlayer } from '#src/player/createPlayer.js'
import { createRecorder } from '#src/recorder/createRecorder.js'
import { createSearchIndex } from '#src/search/searchIndex.js'
import { createStore } from '#src/store/createStore.js'
import { createSync } from '#src/sync/createSync.js'
import { createOpQueue } from '#src/sync/opQueue.js'

export function createServices ({ platform, backendConfig, createBilling, createMediaStore, clock = systemClock }) {
  const services = { platform, backendConfig, clock, generateId: () => generateUuid() }
  const factories = {
    store: createStore,
    i18n: createI18n,
    database: createDatabase,
    audioFiles: createAudioFiles,
    opQueue: createOpQueue,
    library: createLibrary,
    searchIndex: createSearchIndex,
    player: createPlayer,
    recorder: createRecorder,
    backend: createBackendClient,
    auth: createAuth,
    mediaStore: createMediaStore,
    sync: createSync,
    billing: createBilling,
    purchases: createPurchases
  }
  for (const [name, createService] of Object.entries(factories)) services[name] = createService(services)

  services.dispose = () => Promise.all(Object.keys(factories).map((name) => services[name].stop?.()))
  return services
}
