// Synchronises one shared project with three independent tasks: uploads, downloads, and the
// exchange of ops (push, then pull). Pushes and pulls of a project never overlap.

import isEqual from 'fast-deep-equal'

import { selectSyncStatus, setSyncStatus } from '#src/store/sync.js'

import { createDownloads } from './downloads.js'
import { pullChanges } from './pullChanges.js'
import { pushChanges } from './pushChanges.js'
import { createRetryingTask, isRefusal } from './retryingTask.js'
import { isRemovalError } from './transferTask.js'
import { createUploads } from './uploads.js'

/** `getWaitingReason(userId)` is null while that account can reach the backend. */
export function createProjectSync (services, { projectId, queue, getWaitingReason, onRemoved }) {
  const { store, backend, opQueue, clock } = services
  const { remoteId, userId } = queue.link
  let isSuspended = false
  let isReplayDue = true
  let hasCurrentNames = false
  let lastSyncedAt = null
  let creation = null

  const isActive = () => !isSuspended
  const canRun = () => isActive() && getWaitingReason(userId) === null
  const requestExchange = () => exchangeTask.request()

  const taskOptions = { projectId, queue, onChange: publishStatus }
  const uploads = createUploads(services, { ...taskOptions, canRun: () => canRun() && queue.link.isCreated, onFinished: requestExchange })
  const downloads = createDownloads(services, { ...taskOptions, isActive, canRun: () => canRun() && !queue.link.isDownloadDeferred, onRefused: requestExchange })
  const exchangeTask = createRetryingTask({ clock, canRun, run: exchangeOps, onSettled: publishStatus })
  const tasks = [exchangeTask, uploads, downloads.scanTask, downloads.transferTask]

  function publishStatus () {
    if (!isActive() || queue.link === null) return
    const error = tasks.map((task) => task.getError()).find(Boolean)
    const isBusy = queue.ops.length > 0 || downloads.getMissingCount() > 0 || lastSyncedAt === null
    const status = {
      remoteId,
      userId,
      role: queue.link.role,
      members: queue.link.members,
      syncState: error ? 'error' : isBusy ? 'syncing' : 'synced',
      waitingReason: getWaitingReason(userId),
      error: error ? { code: isRefusal(error) ? error.code : 'sync.failed', details: error.details ?? {} } : null,
      isRetrying: tasks.some((task) => task.hasFailed()),
      pendingOpCount: queue.ops.length,
      lastSyncedAt,
      upload: uploads.getProgress(),
      download: downloads.transferTask.getProgress()
    }
    if (!isEqual(status, selectSyncStatus(store.getState(), projectId))) store.dispatch(setSyncStatus({ projectId, status }))
  }

  async function createRemoteProject () {
    const { name } = store.getState().projects.summaries[projectId]
    await backend.call('createProject', { projectId: remoteId, name }, { userId })
    await opQueue.updateLink(projectId, { isCreated: true })
    uploads.request()
  }

  async function waitUntilCreated () {
    if (queue.link.isCreated) return
    creation ??= createRemoteProject().finally(() => { creation = null })
    await creation
  }

  function handleAnswer () {
    isReplayDue = true
    uploads.forgetUnusedKeys()
    publishStatus()
  }

  async function exchangeOps () {
    try {
      await waitUntilCreated()
      await pushChanges(services, { projectId, queue, uploads, onAnswered: handleAnswer })
      if (!canRun()) return
      await pullChanges(services, { projectId, queue, isReplay: isReplayDue, hasCurrentNames })
    } catch (error) {
      if (isRemovalError(error)) onRemoved(error)
      throw error
    }
    isReplayDue = false
    hasCurrentNames = true
    await downloads.scanTask.getCompletion()
    lastSyncedAt = clock.now()
  }

  async function waitUntilIdle () {
    while (tasks.some((task) => task.getCompletion())) await Promise.all(tasks.map((task) => task.getCompletion()))
  }

  function abortTransfers () {
    uploads.abort()
    downloads.transferTask.abort()
  }

  /** Starts every task at once, whatever its backoff. Resolves when the exchange of ops has ended. */
  function syncNow () {
    hasCurrentNames = false
    if (!canRun()) abortTransfers()
    for (const task of tasks) task.requestNow()
    publishStatus()
    return exchangeTask.getCompletion()
  }

  return {
    queue,
    syncNow,
    waitUntilIdle,
    waitUntilCreated,
    requestExchange,
    findMissingAudio: downloads.scanTask.request,
    handleCommit ({ changes, isSynchronized }) {
      if (changes.some(({ entityType, nextValue }) => entityType === 'clip' && ('filePath' in nextValue || 'deletedAt' in nextValue))) {
        downloads.scanTask.request()
      }
      if (!isSynchronized) return
      uploads.request()
      requestExchange()
      publishStatus()
    },
    /** Resolves when nothing is running, so that the caller can remove or detach the project. */
    async suspend () {
      isSuspended = true
      abortTransfers()
      for (const task of tasks) task.cancelBackoff()
      await waitUntilIdle()
    },
    resume () {
      isSuspended = false
      for (const task of tasks) task.retryLater()
    }
  }
}
