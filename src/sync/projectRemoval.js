// What happens on this device when a project stops being shared with it.

import { LOCAL_PROJECT_FIELDS } from '#src/project/createEntities.js'
import { defineCommand } from '#src/project/defineCommand.js'

import { copyClipsToInbox } from './copyClipsToInbox.js'
import { indexLastAudioOps } from './planPush.js'

export const updateProject = defineCommand((draft, fields) => draft.update('project', draft.projectId, fields))

/** Deleting an account keeps its devices' audio. So does a server that has no record of the project, whose copy may be the last. */
export function isKeptAfterRemoval ({ role, error: { code, details } }) {
  if (code === 'account.deleted') return true
  if (code === 'sync.notMember' || details.deletionReason === 'accountDeleted') return role === 'owner'
  return details.deletionReason !== 'projectDeleted'
}

/** Makes the project a local one, with everything that the device has of it. */
export function detachProject ({ library }, projectId) {
  return library.commitChanges({ projectId, command: updateProject, parameters: LOCAL_PROJECT_FIELDS, isUndoable: false })
}

/** Deletes the project after copying the clips that were not sent to the Inbox, and resolves with their number. */
export async function removeProject (services, { projectId, queue }) {
  let copiedOps
  let clipCount
  // The user can save another take while the files are being copied.
  while (copiedOps !== queue.ops) {
    copiedOps = queue.ops
    const clipIds = [...indexLastAudioOps(copiedOps).values()].filter(({ fields }) => fields.remoteKey).map((op) => op.entityId)
    clipCount = await copyClipsToInbox(services, { projectId, clipIds })
    // Waits for the commits that are already in the library's queue.
    await services.library.loadProject(projectId)
  }
  await services.library.deleteProject(projectId)
  return clipCount
}
