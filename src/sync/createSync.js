// The sync engine: decides when each shared project synchronises. It does so after a commit, on
// sign-in, reconnection and return to the foreground, and every 15 seconds while it is open.

import { AppError } from '#src/errors.js'
import { selectUserId } from '#src/store/account.js'
import { selectProjectState } from '#src/store/projects.js'
import { selectIsClipDownloading } from '#src/store/sync.js'

import { createRetryingTask } from './retryingTask.js'
import { createSharedProjectRegistry } from './sharedProjectRegistry.js'
import { createSyncConditions } from './syncConditions.js'
import { isRemovalError } from './transferTask.js'

const POLL_INTERVAL_MS = 15_000

export function createSync (services) {
  const { store, library, backend, platform, clock } = services
  const conditions = createSyncConditions(services)
  const registry = createSharedProjectRegistry(services, conditions)
  const { projectSyncs } = registry
  // The projects whose audio the user has asked for since launch.
  const neededProjectIds = new Set()
  let unsubscribeFunctions = []
  let isStarted = false
  let isListingDue = true

  // Adds the account's projects from its other devices. Their audio waits until they are opened.
  async function addAccountProjects () {
    const userId = selectUserId(store.getState())
    if (conditions.getWaitingReason(userId) !== null || !isListingDue) return
    const { projectIds } = await backend.call('listProjects', {}, { userId })
    for (const remoteId of projectIds) {
      await registry.adoptProject({ remoteId, userId, isDownloadDeferred: true }).catch((error) => {
        if (!isRemovalError(error)) throw error
      })
    }
    // Another account may have signed in meanwhile.
    isListingDue = userId !== selectUserId(store.getState())
  }

  async function updateProjects () {
    await registry.loadProjects()
    for (const projectId of neededProjectIds) await registry.enableDownloads(projectId)
    await addAccountProjects()
  }

  const projectsTask = createRetryingTask({ clock, canRun: () => isStarted, run: updateProjects })

  function syncAll () {
    isListingDue = true
    for (const projectSync of projectSyncs.values()) projectSync.syncNow()
    projectsTask.requestNow()
  }

  function handleCommit ({ projectId, isProjectDeleted, ...commit }) {
    if (isProjectDeleted) registry.forgetProject(projectId)
    else projectSyncs.get(projectId)?.handleCommit(commit)
  }

  // Search and export load a project without opening it, and also need to know which audio is missing.
  function subscribeToProjectLoads () {
    const loadedProjectIds = new Set()
    return store.subscribe(() => {
      for (const [projectId, projectSync] of projectSyncs) {
        if (loadedProjectIds.has(projectId) || !selectProjectState(store.getState(), projectId)) continue
        loadedProjectIds.add(projectId)
        projectSync.findMissingAudio()
      }
    })
  }

  function requestDownloads (projectId) {
    neededProjectIds.add(projectId)
    projectsTask.request()
  }

  /** Pulls now and at each interval, until the returned function is called. */
  function watchProject (projectId) {
    let timerId
    function poll () {
      if (platform.appState.isActive()) projectSyncs.get(projectId)?.requestExchange()
      timerId = clock.setTimeout(poll, POLL_INTERVAL_MS)
    }
    requestDownloads(projectId)
    poll()
    return () => clock.clearTimeout(timerId)
  }

  return {
    registry,
    watchProject,
    syncNow: async (projectId) => projectSyncs.get(projectId)?.syncNow(),

    start () {
      isStarted = true
      unsubscribeFunctions = [...conditions.subscribe(syncAll), library.subscribe(handleCommit), subscribeToProjectLoads()]
      projectsTask.request()
      return registry.loadProjects()
    },

    async stop () {
      isStarted = false
      projectsTask.cancelBackoff()
      for (const unsubscribe of unsubscribeFunctions) unsubscribe()
      await Promise.all([...projectSyncs.values()].map((projectSync) => projectSync.suspend()))
    },

    /** Resolves when the attempts in progress have ended. It does not wait for a backoff. */
    async waitUntilIdle () {
      await projectsTask.getCompletion()
      await Promise.all([...projectSyncs.values()].map((projectSync) => projectSync.waitUntilIdle()))
      await registry.waitUntilIdle()
    },

    assertAudioAvailable ({ projectId, clipIds }) {
      const clipId = clipIds.find((id) => selectIsClipDownloading(store.getState(), projectId, id))
      if (!clipId) return
      requestDownloads(projectId)
      throw new AppError('sync.audioDownloading', `The audio of clip ${clipId} is not on this device yet`)
    }
  }
}
