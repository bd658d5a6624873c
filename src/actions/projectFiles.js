// Use cases that copy, measure or remove all of a project's files.

import { createProjectDuplicate } from '#src/project/duplicateProject.js'
import { decorateName, getProjectName } from '#src/project/names.js'
import { copyClipsIntoProject } from './copyAudio.js'
import { deleteSharedProject } from './sharedProjects.js'

/** Resolves with the copy's id. A failed, cancelled or killed copy leaves nothing behind. */
export async function duplicateProject (services, { projectId: sourceProjectId, signal, onProgress }) {
  const { library, clock, generateId, i18n } = services
  const projectState = await library.loadProject(sourceProjectId)
  const name = decorateName(getProjectName(projectState.project, i18n.t), (name) => i18n.t('project.copyName', { name }))
  const projectId = generateId()
  const storeCopies = (copies) => library.createProject(createProjectDuplicate({ projectState, copies, projectId, name, now: clock.now(), generateId }))

  await library.reserveProject(projectId)
  try {
    await copyClipsIntoProject(services, { clips: Object.values(projectState.clips), projectId, signal, onProgress, storeCopies })
  } catch (error) {
    await library.deleteProject(projectId)
    throw error
  }
  return projectId
}

export async function deleteProject (services, { projectId }) {
  const { remoteId } = services.store.getState().projects.summaries[projectId]
  await (remoteId === null ? services.library.deleteProject(projectId) : deleteSharedProject(services, { projectId }))
}

/** Resolves with `freeByteCount` and each project's `byteCount`, largest first. Deleted audio that is still kept counts. */
export async function measureStorage ({ library, audioFiles, platform }) {
  const projects = await Promise.all((await library.loadSummaries()).map(async (summary) => {
    const files = await audioFiles.listProjectAudio(summary.id)
    return { summary, byteCount: files.reduce((total, file) => total + file.byteCount, 0) }
  }))
  return { projects: projects.sort((first, second) => second.byteCount - first.byteCount), freeByteCount: await platform.device.getFreeByteCount() }
}
