// A command is a pure function from a project's state and parameters to changes.
// `defineCommand` lets it be written as edits to a draft, and reports their net effect.

import { CLIP_AUDIO_FIELDS, LAYER_FIELDS } from '@riffatlas/functions/shared/entities.js'
import { pickFields } from '@riffatlas/functions/shared/syncProtocol.js'
import isEqual from 'fast-deep-equal'

import { AppError } from '#src/errors.js'
import { createStateEditor, getEntity, getEntityKey } from './projectState.js'

const LINKED_FIELDS = { clip: CLIP_AUDIO_FIELDS, layerGroup: LAYER_FIELDS }

/** Returns `field` with the fields that are valid only together with it. */
export function getLinkedFields (entityType, field) {
  return LINKED_FIELDS[entityType]?.includes(field) ? LINKED_FIELDS[entityType] : [field]
}

function describeChange ({ entityType, previousEntity, nextEntity }) {
  const entityId = nextEntity.id
  if (!previousEntity) return nextEntity.deletedAt === null ? [{ entityType, entityId, previousValue: null, nextValue: nextEntity }] : []

  const fields = Object.keys(nextEntity)
    .filter((field) => !isEqual(previousEntity[field], nextEntity[field]))
    .flatMap((field) => getLinkedFields(entityType, field))
  if (fields.length === 0) return []
  return [{ entityType, entityId, previousValue: pickFields(previousEntity, fields), nextValue: pickFields(nextEntity, fields) }]
}

export function defineCommand (editDraft) {
  return (projectState, { now, generateId, purchases = {}, ...parameters } = {}) => {
    const editor = createStateEditor(projectState)
    const editedEntities = new Map()

    function put (entityType, entity) {
      editor.putEntity(entityType, entity)
      editedEntities.set(getEntityKey(entityType, entity.id), { entityType, nextEntity: entity })
      return entity
    }

    /** Returns a live entity. The user may act on one that a collaborator has just deleted. */
    function get (entityType, entityId) {
      const entity = editor.getEntity(entityType, entityId)
      if (!entity || entity.deletedAt) throw new AppError('project.entityNotFound', `${entityType} ${entityId} does not exist`)
      return entity
    }

    editDraft({
      now,
      generateId,
      purchases,
      projectId: projectState.project.id,
      previousState: projectState,
      get state () { return editor.getState() },
      get,
      find: editor.getEntity,
      put,
      create: (entityType, fields) => put(entityType, { id: generateId(), projectId: projectState.project.id, deletedAt: null, ...fields }),
      update: (entityType, entityId, fields) => put(entityType, { ...get(entityType, entityId), ...fields }),
      remove: (entityType, entityId) => put(entityType, { ...get(entityType, entityId), deletedAt: now })
    }, parameters)

    return [...editedEntities.values()].flatMap(({ entityType, nextEntity }) =>
      describeChange({ entityType, nextEntity, previousEntity: getEntity(projectState, entityType, nextEntity.id) }))
  }
}
