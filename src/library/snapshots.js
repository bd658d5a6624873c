// A copy of each project's records beside its audio. An iPhone's backup holds
// the documents directory but not the database, which is rebuilt from these.

import { z } from 'zod'

import { getProjectDirectory } from '#src/audio/audioPaths.js'
import { listEntities, listTombstones } from '#src/project/projectState.js'
import { FORMAT_VERSION, requireSupportedFormat } from './formatVersion.js'

const snapshotSchema = z.object({
  formatVersion: z.int(),
  records: z.array(z.object({ entityType: z.string(), entity: z.unknown() }))
})

const getSnapshotPath = (projectId) => `${getProjectDirectory(projectId)}/snapshot.json`

export function createSnapshots ({ files, audioFiles }) {
  const writtenStates = new WeakSet()

  async function writeSnapshot (projectState) {
    if (writtenStates.has(projectState)) return
    const records = [...listEntities(projectState), ...listTombstones(projectState)]
    const temporaryPath = await audioFiles.createTemporaryPath('json')
    await files.writeText({ path: temporaryPath, text: JSON.stringify({ formatVersion: FORMAT_VERSION, records }) })
    await files.move({ fromPath: temporaryPath, toPath: getSnapshotPath(projectState.project.id) })
    writtenStates.add(projectState)
  }

  /** Returns no records if the snapshot is missing or is not a snapshot; the project's audio is then recovered alone. */
  async function readSnapshotRecords (projectId) {
    const path = getSnapshotPath(projectId)
    if (!await files.exists(path)) return []
    const text = await files.readText(path)
    let snapshot
    try {
      snapshot = snapshotSchema.parse(JSON.parse(text))
    } catch {
      return []
    }
    requireSupportedFormat(snapshot.formatVersion)
    return snapshot.records
  }

  return { writeSnapshot, readSnapshotRecords }
}
