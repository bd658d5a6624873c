// The user's projects. Every load and change runs in one serial queue, so each
// command sees the result of the one before it.

import { ENTITY_SCHEMAS } from '@riffatlas/functions/shared/entities.js'
import PQueue from 'p-queue'

import { AppError } from '#src/errors.js'
import { addClip } from '#src/project/commands/clips.js'
import { createProjectState } from '#src/project/projectState.js'
import { createSummary } from '#src/project/summary.js'
import { showNotice } from '#src/store/notices.js'
import { projectPreferencesChanged, projectPreferencesSchema } from '#src/store/projectPreferences.js'
import { projectChanged, projectRemoved, selectProjectState, selectProjectSummaries, summariesLoaded } from '#src/store/projects.js'
import { createCommits } from './commits.js'
import { createProjectCatalog } from './projectCatalog.js'
import { createProjectFiles } from './projectFiles.js'
import { parseProjectRecords, readProjectRecords } from './projectRecords.js'
import { getPreferencesKey } from './recordKeys.js'
import { createSnapshots } from './snapshots.js'

export function createLibrary ({ platform, store, database, audioFiles, opQueue, clock, generateId, i18n }) {
  const queue = new PQueue({ concurrency: 1 })
  const listeners = new Set()
  const snapshots = createSnapshots({ files: platform.files, audioFiles })
  const catalog = createProjectCatalog({ database, audioFiles, snapshots, clock, i18n })
  const projectFiles = createProjectFiles({ store, database, audioFiles, opQueue, clock })
  const commits = createCommits({ store, database, opQueue, clock, generateId, notifyListeners })

  /** The change is already stored, so a listener's error must not reach the caller as a failed commit. */
  function notifyListeners (event) {
    for (const listener of listeners) {
      try {
        listener(event)
      } catch (error) {
        console.error('library listener failed', error)
      }
    }
  }

  /** The project is already out of the index, so a failure here only postpones the removal to the next launch. */
  const removeDiscardedProject = (projectId) => catalog.removeDiscardedProject(projectId).catch(() => {})

  async function recoverOrphanedAudio (projectState) {
    const projectId = projectState.project.id
    const orphanedAudio = await projectFiles.listOrphanedAudio(projectState)
    for (const audio of orphanedAudio) {
      await commits.commit({ projectId, command: addClip, parameters: { name: i18n.t('project.recovered'), audio }, isUndoable: false })
    }
    if (orphanedAudio.length > 0) store.dispatch(showNotice({ messageKey: 'project.audioRecovered', values: { count: orphanedAudio.length } }))
  }

  async function readProject (projectId) {
    if (selectProjectState(store.getState(), projectId)) return
    const summary = store.getState().projects.summaries[projectId]
    if (!summary) throw new AppError('project.notFound', `project ${projectId} does not exist`)

    const [records, preferences] = await Promise.all([readProjectRecords(database, projectId), database.getRecord(getPreferencesKey(projectId))])
    const { projectState: storedState, invalidRecordCount } = parseProjectRecords({ records, fallbackProject: ENTITY_SCHEMAS.project.parse(summary) })
    // A commit writes the update time to the summary, not to the project's record.
    const projectState = { ...storedState, project: { ...storedState.project, updatedAt: summary.updatedAt } }
    store.dispatch(projectPreferencesChanged({ projectId, fields: projectPreferencesSchema.parse(preferences) }))
    store.dispatch(projectChanged({ projectState, summary: createSummary(projectState) }))

    if (invalidRecordCount > 0) store.dispatch(showNotice({ messageKey: 'project.recordsDamaged', values: { count: invalidRecordCount } }))
    // The files stay where they are, so a full disk only postpones their recovery and the project still opens.
    await recoverOrphanedAudio(projectState).catch(() => store.dispatch(showNotice({ messageKey: 'project.recoveryPostponed' })))
  }

  async function readSummaries () {
    if (store.getState().projects.areSummariesLoaded) return
    const { summaries, restoredProjectIds, discardedProjectIds } = await catalog.readSummaries()
    store.dispatch(summariesLoaded(summaries))
    for (const projectId of restoredProjectIds) await readProject(projectId)
    for (const projectId of discardedProjectIds) await removeDiscardedProject(projectId)
  }

  const enqueue = (task) => queue.add(async () => {
    await readSummaries()
    return task()
  })

  const enqueueForProject = (projectId, task) => enqueue(async () => {
    await readProject(projectId)
    return task()
  })

  async function addProject ({ project, entities = [], records }) {
    const projectState = createProjectState([{ entityType: 'project', entity: project }, ...entities])
    const summary = await catalog.addProject({ projectState, records })
    store.dispatch(projectChanged({ projectState, summary }))
    return project.id
  }

  async function removeProject (projectId) {
    await catalog.discardProject(projectId)
    store.dispatch(projectRemoved({ projectId }))
    notifyListeners({ projectId, changes: [], isSynchronized: false, isProjectDeleted: true })
    await removeDiscardedProject(projectId)
  }

  async function removeExpiredRecords (projectId) {
    const previousState = commits.getProjectState(projectId)
    const projectState = await projectFiles.removeExpiredRecords(previousState)
    if (projectState !== previousState) await commits.storeProject({ projectState })
  }

  /** A snapshot that fails is written at the next call, and does not hold up the others. */
  const writeSnapshots = () => Promise.allSettled(Object.values(store.getState().projects.byId).map(snapshots.writeSnapshot))

  return {
    loadSummaries: () => enqueue(() => selectProjectSummaries(store.getState())),
    /** Await this before moving a file into the project's directory, or the file is taken for an orphan. */
    loadProject: (projectId) => enqueueForProject(projectId, () => commits.getProjectState(projectId)),
    commitChanges: (options) => enqueueForProject(options.projectId, () => commits.commit(options)),
    undo: (projectId) => enqueueForProject(projectId, () => commits.revertStep({ projectId, sourceStack: 'undoOps', targetStack: 'redoOps' })),
    redo: (projectId) => enqueueForProject(projectId, () => commits.revertStep({ projectId, sourceStack: 'redoOps', targetStack: 'undoOps' })),
    /** Allows files in the directory of a project that does not exist yet. They are removed unless `createProject` follows. */
    reserveProject: (projectId) => enqueue(() => catalog.discardProject(projectId)),
    createProject: (options) => enqueue(() => addProject(options)),
    /** Resolves with the id of the Inbox, which is `project` if there was none. */
    findOrCreateInbox: (project) => enqueue(() => selectProjectSummaries(store.getState()).find(({ isInbox }) => isInbox)?.id ?? addProject({ project })),
    deleteProject: (projectId) => enqueue(() => removeProject(projectId)),
    removeExpiredRecords: (projectId) => enqueueForProject(projectId, () => removeExpiredRecords(projectId)),
    writeSnapshots: () => queue.add(writeSnapshots),
    retainFiles: projectFiles.retainFiles,
    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
