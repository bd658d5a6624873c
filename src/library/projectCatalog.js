// Which projects exist. The index record lists them, and also the discarded
// ones whose files are still to be removed, so a kill never leaves half a
// project. The library calls these functions one at a time.

import { idSchema } from '@riffatlas/functions/shared/entities.js'
import { z } from 'zod'

import { createProject, LOCAL_PROJECT_FIELDS } from '#src/project/createEntities.js'
import { listEntities, listTombstones } from '#src/project/projectState.js'
import { createSummary, summarySchema } from '#src/project/summary.js'
import { FORMAT_VERSION } from './formatVersion.js'
import { parseProjectRecords, readProjectRecords, toDatabaseRecords } from './projectRecords.js'
import { FORMAT_VERSION_KEY, getProjectIdOfKey, getProjectPrefix, getSummaryKey, PROJECT_INDEX_KEY } from './recordKeys.js'

const indexSchema = z.object({ projectIds: z.array(z.string()), discardedProjectIds: z.array(z.string()) })

export function createProjectCatalog ({ database, audioFiles, snapshots, clock, i18n }) {
  let index

  /** Moves `projectId` to the list `listName`, or out of both lists, in one write with `records`. */
  async function updateIndex ({ projectId, listName, records }) {
    const nextIndex = Object.fromEntries(Object.entries(index).map(([name, projectIds]) =>
      [name, [...projectIds.filter((id) => id !== projectId), ...(name === listName ? [projectId] : [])]]))
    await database.setRecords({ ...records, [FORMAT_VERSION_KEY]: FORMAT_VERSION, [PROJECT_INDEX_KEY]: nextIndex })
    index = nextIndex
  }

  async function addProject ({ projectState, records }) {
    const projectId = projectState.project.id
    const summary = createSummary(projectState)
    const entityRecords = toDatabaseRecords(projectId, [...listEntities(projectState), ...listTombstones(projectState)])
    await updateIndex({ projectId, listName: 'projectIds', records: { ...records, ...entityRecords, [getSummaryKey(projectId)]: summary } })
    return summary
  }

  const discardProject = (projectId) => updateIndex({ projectId, listName: 'discardedProjectIds' })

  async function removeDiscardedProject (projectId) {
    await audioFiles.removeProjectDirectory(projectId)
    await database.removeRecords(await database.listKeys(getProjectPrefix(projectId)))
    await updateIndex({ projectId })
  }

  function parseRecords (projectId, records) {
    const fallbackProject = createProject({ id: projectId, name: i18n.t('project.recovered'), now: clock.now() })
    return parseProjectRecords({ records, fallbackProject }).projectState
  }

  /**
   * Returns null for a directory without a snapshot or audio, as a copy into a deleted project leaves.
   * A snapshot holds no synchronisation state, so a shared project returns as a local one.
   */
  async function restoreProject (projectId) {
    const records = await snapshots.readSnapshotRecords(projectId)
    if (records.length === 0 && (await audioFiles.listProjectAudio(projectId)).length === 0) return null
    const projectState = parseRecords(projectId, records)
    return addProject({ projectState: { ...projectState, project: { ...projectState.project, ...LOCAL_PROJECT_FIELDS } } })
  }

  async function readIndex () {
    const result = indexSchema.safeParse(await database.getRecord(PROJECT_INDEX_KEY))
    if (result.success) return result.data
    const projectIds = new Set((await database.listKeys('project/')).map(getProjectIdOfKey))
    return { projectIds: [...projectIds], discardedProjectIds: [] }
  }

  async function parseSummary (projectId, record) {
    return summarySchema.safeParse(record).data ?? createSummary(parseRecords(projectId, await readProjectRecords(database, projectId)))
  }

  /** Reads the summaries, and restores each project directory that the index does not know. */
  async function readSummaries () {
    index = await readIndex()
    const records = await database.getRecords(index.projectIds.map(getSummaryKey))
    const summaries = await Promise.all(index.projectIds.map((projectId) => parseSummary(projectId, records[getSummaryKey(projectId)])))
    const knownProjectIds = new Set([...index.projectIds, ...index.discardedProjectIds])
    const unknownProjectIds = (await audioFiles.listProjectIds()).filter((name) => !knownProjectIds.has(name) && idSchema.safeParse(name).success)
    const restoredSummaries = []
    for (const projectId of unknownProjectIds) {
      const summary = await restoreProject(projectId)
      if (summary) restoredSummaries.push(summary)
    }
    return {
      summaries: [...summaries, ...restoredSummaries],
      restoredProjectIds: restoredSummaries.map(({ id }) => id),
      discardedProjectIds: index.discardedProjectIds
    }
  }

  return { readSummaries, addProject, discardProject, removeDiscardedProject }
}
