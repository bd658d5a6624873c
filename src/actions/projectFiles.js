// Use cases that copy, measure or remove all of a project's files.

import { deleteClips } from '#src/project/commands/clips.js'
import { createProjectDuplicate } from '#src/project/duplicateProject.js'
import { decorateName, getProjectName } from '#src/project/names.js'
import { applyChanges } from '#src/project/projectState.js'
import { showNotice } from '#src/store/notices.js'
import { copyClipsIntoProject } from './copyAudio.js'
import { deleteSharedProject } from './sharedProjects.js'

async function listUnreadableClipIds ({ audioFiles, sync }, { project, clips }) {
  const clipIds = Object.keys(clips)
  sync.assertAudioAvailable({ projectId: project.id, clipIds })
  const statuses = await Promise.all(clipIds.map((clipId) => audioFiles.checkAudio(clips[clipId])))
  return clipIds.filter((clipId, index) => statuses[index] !== 'ok')
}

/**
 * Resolves with the copy's id. Clips whose audio is missing or damaged are left out.
 * A failed, cancelled or killed copy leaves nothing behind.
 */
export async function duplicateProject (services, { projectId: sourceProjectId, signal, onProgress }) {
  const { library, store, clock, generateId, i18n } = services
  const sourceState = await library.loadProject(sourceProjectId)
  const skippedClipIds = await listUnreadableClipIds(services, sourceState)
  const projectState = applyChanges(sourceState, deleteClips(sourceState, { clipIds: skippedClipIds, now: clock.now() }))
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
  if (skippedClipIds.length > 0) store.dispatch(showNotice({ messageKey: 'project.clipsNotCopied', values: { count: skippedClipIds.length } }))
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
