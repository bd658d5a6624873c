// The database keys of the library. docs/storage-format.md describes their values.

import { ENTITY_SCHEMAS } from '@riffatlas/functions/shared/entities.js'

export const FORMAT_VERSION_KEY = 'formatVersion'
export const PROJECT_INDEX_KEY = 'projectIndex'

export const getProjectPrefix = (projectId) => `project/${projectId}/`
export const getSummaryKey = (projectId) => `${getProjectPrefix(projectId)}summary`
export const getPreferencesKey = (projectId) => `${getProjectPrefix(projectId)}preferences`
export const getRecordKey = ({ projectId, entityType, entityId }) => `${getProjectPrefix(projectId)}${entityType}/${entityId}`

export const getProjectIdOfKey = (key) => key.split('/')[1]

/** Returns the entity type that `key` names, or null for any other key. */
export function getEntityTypeOfKey (key) {
  const entityType = key.split('/')[2]
  return entityType in ENTITY_SCHEMAS ? entityType : null
}
