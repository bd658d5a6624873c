// Converts between a project's state and its database records.

import { ENTITY_SCHEMAS } from '@riffatlas/functions/shared/entities.js'

import { AppError } from '#src/errors.js'
import { defineCommand } from '#src/project/defineCommand.js'
import { repairReferences } from '#src/project/draftEdits.js'
import { applyChanges, createProjectState } from '#src/project/projectState.js'
import { getEntityTypeOfKey, getProjectIdOfKey, getProjectPrefix, getRecordKey } from './recordKeys.js'

const hideBrokenReferences = defineCommand(repairReferences)

/** Validates `{ entityType, entity }` records, and returns them by database key. */
export function toDatabaseRecords (projectId, records) {
  return Object.fromEntries(records.map(({ entityType, entity }) => {
    const result = ENTITY_SCHEMAS[entityType].safeParse(entity)
    if (!result.success) throw new AppError('project.invalidValue', `${entityType} ${entity.id} is invalid: ${result.error.message}`)
    return [getRecordKey({ projectId, entityType, entityId: entity.id }), result.data]
  }))
}

/**
 * Builds a project's state from the valid `records`, and counts the others.
 * `fallbackProject` stands in for an invalid project record. Edges and layers
 * of an invalid clip are hidden in memory only, so no record is changed.
 */
export function parseProjectRecords ({ records, fallbackProject }) {
  const validRecords = records.flatMap(({ entityType, entity }) => {
    const result = ENTITY_SCHEMAS[entityType]?.safeParse(entity)
    return result?.success ? [{ entityType, entity: result.data }] : []
  })
  const storedState = createProjectState([{ entityType: 'project', entity: fallbackProject }, ...validRecords])
  const invalidRecordCount = records.length - validRecords.length
  const repairs = hideBrokenReferences(storedState, { now: storedState.project.updatedAt })
  return { projectState: applyChanges(storedState, repairs), invalidRecordCount }
}

export async function readProjectRecords (database, projectId) {
  const keys = (await database.listKeys(getProjectPrefix(projectId))).filter(getEntityTypeOfKey)
  const values = await database.getRecords(keys)
  return keys.map((key) => ({ entityType: getEntityTypeOfKey(key), entity: values[key] }))
}

/** Reads the clip records of several projects without loading them. Returns unvalidated values by project id. */
export async function readClipRecords (database, projectIds) {
  const recordsByProjectId = new Map(projectIds.map((projectId) => [projectId, []]))
  const keys = (await database.listKeys('project/')).filter((key) => getEntityTypeOfKey(key) === 'clip' && recordsByProjectId.has(getProjectIdOfKey(key)))
  const values = await database.getRecords(keys)
  for (const key of keys) recordsByProjectId.get(getProjectIdOfKey(key)).push(values[key])
  return recordsByProjectId
}
