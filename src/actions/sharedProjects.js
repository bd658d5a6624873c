// Use cases that start and end the sharing of a project. `projectId` is the device's own id, and
// `remoteId` is the id that the backend knows.

import { AppError } from '#src/errors.js'
import { selectUserId } from '#src/store/account.js'
import { updateProject } from '#src/sync/projectRemoval.js'

function requireUserId (store) {
  const userId = selectUserId(store.getState())
  if (userId === null) throw new AppError('account.signInRequired', 'Sharing requires a signed-in account')
  return userId
}

/** Queues the whole project, and resolves with `{ remoteId }` once it exists on the server. It can be repeated. */
export async function shareProject ({ store, sync: { registry } }, { projectId }) {
  await registry.shareProject({ projectId, userId: requireUserId(store) })
  const projectSync = registry.projectSyncs.get(projectId)
  try {
    await projectSync.waitUntilCreated()
  } catch (error) {
    if (error.code === 'sync.tooManyProjects') await registry.detachProject(projectId)
    throw error
  }
  return { remoteId: projectSync.queue.link.remoteId }
}

/** Adds a project that the account has joined, and resolves with `{ projectId }` after its first pull. */
export async function adoptSharedProject ({ store, sync }, { remoteId }) {
  const projectId = await sync.registry.adoptProject({ remoteId, userId: requireUserId(store), isDownloadDeferred: false })
  await sync.registry.enableDownloads(projectId)
  await sync.syncNow(projectId)
  return { projectId }
}

/** The owner deletes the project for every member; an editor leaves it. */
export const deleteSharedProject = ({ sync }, { projectId }) => sync.registry.leaveProject(projectId)

export const retrySync = ({ sync }, { projectId }) => sync.syncNow(projectId)

/** Makes this device's copy a local project, and changes nothing on the server. */
export const detachSharedProject = ({ sync }, { projectId }) => sync.registry.detachProject(projectId)

/** Call after deleting the account: its projects become local ones. */
export const detachSharedProjects = ({ sync }, { userId }) => sync.registry.detachProjects(userId)

/** The next Quick Record creates a new Inbox, so undoing this could leave two. */
export function convertInboxToProject ({ library }, { projectId, name }) {
  return library.commitChanges({ projectId, command: updateProject, parameters: { name, isInbox: false, hasDefaultName: false }, isUndoable: false })
}
