// Finds or creates the project that receives recordings without another destination.

import { createProject } from '#src/project/createEntities.js'

/** Resolves with the id of the Inbox, loaded. */
export async function ensureInbox ({ library, clock, generateId, i18n }) {
  const projectId = await library.findOrCreateInbox(
    createProject({ id: generateId(), name: i18n.t('project.inbox'), now: clock.now(), isInbox: true, hasDefaultName: true })
  )
  await library.loadProject(projectId)
  return projectId
}
