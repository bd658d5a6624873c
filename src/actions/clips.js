// Copy, paste, duplicate and move. Every new clip has its own file.

import { AppError } from '#src/errors.js'
import { deleteUnchangedClips } from '#src/project/commands/clips.js'
import { addClipCopies } from '#src/project/commands/copies.js'
import { findLayerGroup, requireLayerCapacity } from '#src/project/layerGroups.js'
import { decorateName } from '#src/project/names.js'
import { clipCopied } from '#src/store/clipboard.js'
import { copyClipsIntoProject } from './copyAudio.js'

function getClips (projectState, clipIds) {
  return clipIds.map((clipId) => {
    if (!projectState.clips[clipId]) throw new AppError('project.entityNotFound', `clip ${clipId} does not exist`)
    return projectState.clips[clipId]
  })
}

const nameAsCopy = (i18n, clip) => ({ ...clip, name: decorateName(clip.name, (name) => i18n.t('project.copyName', { name })) })

async function addCopies (services, { projectId, clips, isUndoable, signal, onProgress, ...parameters }) {
  await services.library.loadProject(projectId)
  return copyClipsIntoProject(services, {
    clips,
    projectId,
    signal,
    onProgress,
    storeCopies: (copies) => services.library.commitChanges({ projectId, command: addClipCopies, parameters: { copies, ...parameters }, isUndoable })
  })
}

export async function copyClip ({ library, store, platform }, { projectId, clipId }) {
  const [clip] = getClips(await library.loadProject(projectId), [clipId])
  store.dispatch(clipCopied(clip))
  platform.clipboard.setText(clipId)
}

/** Resolves with the new clip's id. */
export async function pasteClip (services, { projectId, signal, onProgress }) {
  const { clip } = services.store.getState().clipboard
  if (!clip) throw new AppError('project.clipboardEmpty', 'clipboard holds no clip')
  const clips = [clip.projectId === projectId ? nameAsCopy(services.i18n, clip) : clip]
  const copies = await addCopies(services, { projectId, clips, besideClipId: clip.id, signal, onProgress })
  return copies.get(clip.id).id
}

/** Resolves with the id of the copy of `clipId`. */
export async function duplicateClip (services, { projectId, clipId, withLayers = false, signal, onProgress }) {
  const projectState = await services.library.loadProject(projectId)
  const group = withLayers ? findLayerGroup(projectState, clipId) : undefined
  if (group) requireLayerCapacity({ layerCount: group.clipIds.length, purchases: services.store.getState().purchases.byProductId })
  const clips = getClips(projectState, group?.clipIds ?? [clipId]).map((clip) => nameAsCopy(services.i18n, clip))
  const copies = await addCopies(services, { projectId, clips, layerGroups: projectState.layerGroups, besideClipId: clipId, signal, onProgress })
  return copies.get(clipId).id
}

/**
 * Moves clips with the edges and groups among them, and resolves with their new ids. The originals are
 * deleted only after the copies are stored, so a kill leaves the clips in both projects at worst.
 * The target records no undo step, which would leave the clips in neither project.
 */
export async function moveClipsToProject (services, { projectId, clipIds, targetProjectId, signal, onProgress }) {
  const projectState = await services.library.loadProject(projectId)
  const { edges, layerGroups } = projectState
  const clips = getClips(projectState, clipIds)
  const copies = await addCopies(services, { projectId: targetProjectId, clips, edges, layerGroups, isUndoable: false, signal, onProgress })
  await services.library.commitChanges({ projectId, command: deleteUnchangedClips, parameters: { clips } })
  return clips.map(({ id }) => copies.get(id).id)
}
