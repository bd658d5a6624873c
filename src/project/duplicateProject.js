import { createProject } from './createEntities.js'

/**
 * Returns `{ project, entities }` for a local copy of a project, with new ids.
 * `copies` maps each copied clip's id to its copy, and holds every live clip.
 */
export function createProjectDuplicate ({ projectState, copies, projectId, name, now, generateId }) {
  const { chainStart, edges, layerGroups } = projectState
  const getCopyId = (clipId) => copies.get(clipId)?.id ?? null
  const createRecord = (entityType, entity, fields) => ({ entityType, entity: { ...entity, id: generateId(), projectId, ...fields } })

  return {
    project: createProject({ id: projectId, name, now }),
    entities: [
      { entityType: 'chainStart', entity: { ...chainStart, id: projectId, clipId: getCopyId(chainStart.clipId) } },
      ...[...copies.values()].map((entity) => ({ entityType: 'clip', entity })),
      ...Object.values(edges).map((edge) =>
        createRecord('edge', edge, { fromClipId: getCopyId(edge.fromClipId), toClipId: getCopyId(edge.toClipId) })),
      ...Object.values(layerGroups).map((group) =>
        createRecord('layerGroup', group, { clipIds: group.clipIds.map(getCopyId), mutedClipIds: group.mutedClipIds.map(getCopyId) }))
    ]
  }
}
