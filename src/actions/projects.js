// Use cases for whole projects.

import { getPreferencesKey } from '#src/library/recordKeys.js'
import { createProject as createProjectEntity } from '#src/project/createEntities.js'
import { projectPreferencesChanged, selectProjectPreferences } from '#src/store/projectPreferences.js'

export const loadProjectSummaries = ({ library }) => library.loadSummaries()

export const openProject = ({ library }, { projectId }) => library.loadProject(projectId)

export const commitCommand = ({ library }, options) => library.commitChanges(options)

export const undoChange = ({ library }, { projectId }) => library.undo(projectId)

export const redoChange = ({ library }, { projectId }) => library.redo(projectId)

/** Resolves with the new project's id. */
export function createProject ({ library, clock, generateId }, { name }) {
  return library.createProject({ project: createProjectEntity({ id: generateId(), name: name.trim(), now: clock.now() }) })
}

export async function updateProjectPreferences ({ store, database }, { projectId, fields }) {
  // A screen saves its viewport as it closes, which may be because the project was deleted.
  if (!store.getState().projects.summaries[projectId]) return
  store.dispatch(projectPreferencesChanged({ projectId, fields }))
  await database.setRecords({ [getPreferencesKey(projectId)]: selectProjectPreferences(store.getState(), projectId) })
}
