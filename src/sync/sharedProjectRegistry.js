// The device's shared projects. Adding and removing one run in a serial queue, each after the
// stored projects have been loaded, so a remote project never gets two local copies.

import PQueue from 'p-queue'

import { AppError } from '#src/errors.js'
import { createProject } from '#src/project/createEntities.js'
import { selectUserId } from '#src/store/account.js'
import { showNotice } from '#src/store/notices.js'
import { removeSyncStatus } from '#src/store/sync.js'

import { detachProject, isKeptAfterRemoval, removeProject, updateProject } from './projectRemoval.js'
import { createProjectSync } from './projectSync.js'
import { createLink, getLinkKey } from './syncRecords.js'
import { isRemovalError } from './transferTask.js'

export function createSharedProjectRegistry (services, { getWaitingReason }) {
  const { store, library, opQueue, backend, clock, generateId } = services
  const projectSyncs = new Map()
  const operations = new PQueue({ concurrency: 1 })

  // Without a valid link nothing is known about what was sent, so the project becomes local.
  async function registerProject (projectId) {
    const queue = await opQueue.loadQueue(projectId)
    if (queue.link === null) {
      await detachProject(services, projectId)
      return
    }
    // A failure leaves the project registered, and the exchange's backoff brings the refusal again.
    const onRemoved = (error) => handleRemoval({ projectId, error }).catch(() => {})
    projectSyncs.set(projectId, createProjectSync(services, { projectId, queue, getWaitingReason, onRemoved }))
    projectSyncs.get(projectId).syncNow()
  }

  async function registerProjects () {
    for (const { id, remoteId } of await library.loadSummaries()) {
      if (remoteId !== null && !projectSyncs.has(id)) await registerProject(id)
    }
  }

  const enqueue = (operation) => operations.add(() => registerProjects().then(operation))

  function forgetProject (projectId) {
    projectSyncs.get(projectId)?.suspend()
    projectSyncs.delete(projectId)
    store.dispatch(removeSyncStatus(projectId))
  }

  async function unregisterProject (projectId, finishSharing) {
    const projectSync = projectSyncs.get(projectId)
    if (!projectSync) return
    await projectSync.suspend()
    try {
      await finishSharing(projectSync.queue)
    } catch (error) {
      projectSync.resume()
      throw error
    }
    forgetProject(projectId)
  }

  async function removeWithNotice ({ projectId, queue, messageKey }) {
    const { name } = store.getState().projects.summaries[projectId]
    const count = await removeProject(services, { projectId, queue })
    if (count > 0) store.dispatch(showNotice({ messageKey: 'sync.removedWithClips', values: { name, count } }))
    else if (messageKey) store.dispatch(showNotice({ messageKey, values: { name } }))
  }

  const handleRemoval = ({ projectId, error }) => enqueue(() => unregisterProject(projectId, async (queue) => {
    if (isKeptAfterRemoval({ role: queue.link.role, error })) {
      await detachProject(services, projectId)
      store.dispatch(showNotice({ messageKey: 'sync.detached', values: { name: store.getState().projects.summaries[projectId].name } }))
    } else {
      await removeWithNotice({ projectId, queue, messageKey: error.code === 'sync.notMember' ? 'sync.removed' : 'sync.deleted' })
    }
  }))

  const listProjectIds = (matches) => [...projectSyncs].filter(([, { queue }]) => matches(queue.link)).map(([projectId]) => projectId)

  async function shareProject ({ projectId, userId }) {
    const { project } = await library.loadProject(projectId)
    if (project.isInbox) throw new AppError('sync.inboxNotShareable', `Project ${projectId} is the Inbox`)
    if (project.remoteId !== null) return
    const parameters = { remoteId: generateId(), ownerUserId: userId, syncState: 'syncing' }
    await library.commitChanges({ projectId, command: updateProject, parameters, isUndoable: false })
    await registerProject(projectId)
  }

  async function adoptProject ({ remoteId, userId, isDownloadDeferred }) {
    const [existingProjectId] = listProjectIds((link) => link.remoteId === remoteId && link.userId === userId)
    if (existingProjectId) return existingProjectId
    // A cursor past the end fetches only the name and the members.
    const { name, members } = await backend.call('pullOps', { projectId: remoteId, since: Number.MAX_SAFE_INTEGER }, { userId })
    const ownerUserId = members.find(({ role }) => role === 'owner').userId
    const project = createProject({ id: generateId(), name, now: clock.now(), remoteId, ownerUserId, syncState: 'syncing' })
    const link = createLink({ remoteId, userId, role: ownerUserId === userId ? 'owner' : 'editor', clientId: generateId(), members, isDownloadDeferred })
    await library.createProject({ project, records: { [getLinkKey(project.id)]: link } })
    await registerProject(project.id)
    return project.id
  }

  const leaveProject = (projectId) => unregisterProject(projectId, async (queue) => {
    const { remoteId, userId, role } = queue.link
    if (userId !== selectUserId(store.getState())) throw new AppError('sync.accountRequired', `Project ${projectId} is shared through userId ${userId}`)
    const options = { userId, timeoutMs: 60_000 }
    await backend.call(role === 'owner' ? 'deleteProject' : 'leaveProject', { projectId: remoteId }, options).catch((error) => {
      if (!isRemovalError(error)) throw error
    })
    await removeWithNotice({ projectId, queue })
  })

  // `suspend` keeps a pull from writing the link at the same time.
  async function enableDownloads (projectId) {
    const projectSync = projectSyncs.get(projectId)
    if (!projectSync?.queue.link.isDownloadDeferred) return
    await projectSync.suspend()
    try {
      await opQueue.updateLink(projectId, { isDownloadDeferred: false })
    } finally {
      projectSync.resume()
      projectSync.syncNow()
    }
  }

  const makeProjectLocal = (projectId) => unregisterProject(projectId, () => detachProject(services, projectId))

  async function makeAccountProjectsLocal (userId) {
    for (const projectId of listProjectIds((link) => link.userId === userId)) await makeProjectLocal(projectId)
  }

  return {
    projectSyncs,
    forgetProject,
    loadProjects: () => enqueue(() => {}),
    waitUntilIdle: () => operations.onIdle(),
    shareProject: (parameters) => enqueue(() => shareProject(parameters)),
    adoptProject: (parameters) => enqueue(() => adoptProject(parameters)),
    leaveProject: (projectId) => enqueue(() => leaveProject(projectId)),
    enableDownloads: (projectId) => enqueue(() => enableDownloads(projectId)),
    detachProject: (projectId) => enqueue(() => makeProjectLocal(projectId)),
    detachProjects: (userId) => enqueue(() => makeAccountProjectsLocal(userId))
  }
}
