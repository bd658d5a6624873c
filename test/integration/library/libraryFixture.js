// A launched app with one project of short clips.

import { seedAudio, seedClip, seedProject } from '#dev/seed.js'
import { replaceClipAudio } from '#src/project/commands/clips.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { createManualClock } from '#test/support/manualClock.js'

export async function createLibraryFixture ({ clipNames = ['A', 'B', 'C'] } = {}) {
  const clock = createManualClock({ startMs: Date.UTC(2027, 0, 1) })
  const device = await createTestDevice({ clock })
  const projectId = await seedProject(await device.launch(), { name: 'Song' })
  const clips = []
  for (const name of clipNames) clips.push(await seedClip(device.services, { projectId, name, durationMs: 50 }))

  const loadProject = (id = projectId) => device.services.library.loadProject(id)
  const commit = (command, parameters) => device.services.library.commitChanges({ projectId, command, parameters })

  return {
    device,
    clock,
    projectId,
    clips,
    clipIds: clips.map((clip) => clip.id),
    loadProject,
    commit,
    listClipNames: async (id) => Object.values((await loadProject(id)).clips).map((clip) => clip.name).sort(),
    listAudioFiles: () => device.listFiles().filter((filePath) => filePath.endsWith('.wav')),
    async replaceAudio (clipId) {
      await loadProject()
      const audio = await device.services.audioFiles.moveIntoProject({ audio: await seedAudio(device.services, { durationMs: 20 }), projectId })
      await commit(replaceClipAudio, { clipId, audio })
    }
  }
}
