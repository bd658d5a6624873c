// Fails or kills the app at each file and storage call of an operation, relaunches, and checks what is left.

import { seedProject } from '#dev/seed.js'
import { duplicateClip, moveClipsToProject } from '#src/actions/clips.js'
import { deleteProject, duplicateProject } from '#src/actions/projectFiles.js'
import { removeDeletedAudio, removeExpiredAudio } from '#src/actions/recentlyDeleted.js'
import { deleteClips } from '#src/project/commands/clips.js'
import { listTombstones } from '#src/project/projectState.js'
import { createLibraryFixture } from './libraryFixture.js'

const injectors = {
  failure: (device, selector, work) => {
    device.failAtCall(selector)
    return work().catch(() => {})
  },
  kill: (device, selector, work) => Promise.race([device.killAtCall(selector), work()])
}

/** Describes the library as `<project>: <clips>` lines, and checks that records and files agree. */
async function inspectLibrary (device) {
  const services = await device.relaunch()
  await removeExpiredAudio(services)
  const projectStates = await Promise.all((await services.library.loadSummaries()).map(({ id }) => services.library.loadProject(id)))
  const clips = projectStates.flatMap((state) => [...Object.values(state.clips), ...listTombstones(state).map(({ entity }) => entity)])
  const getStem = (filePath) => filePath.replace(/\.\w+$/, '')

  expect(new Set(device.listFiles().map(getStem))).toEqual(new Set(clips.map((clip) => getStem(clip.filePath))))
  for (const clip of clips) expect(await services.audioFiles.checkAudio(clip)).toBe('ok')
  return projectStates.map(({ project, clips }) => `${project.name}: ${Object.values(clips).map((clip) => clip.name).sort()}`).sort().join('; ')
}

async function collectOutcomes (injectFault, prepareOperation) {
  const outcomes = new Set()
  for (let callNumber = 1; ; callNumber++) {
    const fixture = await createLibraryFixture({ clipNames: ['A'] })
    const work = await prepareOperation(fixture, fixture.device.services)
    fixture.device.calls.length = 0
    await injectFault(fixture.device, { callNumber }, work)
    const wasFaultReached = fixture.device.calls.length >= callNumber
    outcomes.add(await inspectLibrary(fixture.device))
    if (!wasFaultReached) return [...outcomes]
  }
}

const operations = [
  {
    name: 'duplicating a clip',
    prepare: ({ projectId, clipIds: [clipId] }, services) => () => duplicateClip(services, { projectId, clipId }),
    allowedOutcomes: ['Song: A', 'Song: A,Recovered', 'Song: A,A copy']
  },
  {
    name: 'duplicating a project',
    prepare: ({ projectId }, services) => () => duplicateProject(services, { projectId }),
    allowedOutcomes: ['Song: A', 'Song copy: A; Song: A']
  },
  {
    name: 'moving a clip',
    async prepare ({ projectId, clipIds }, services) {
      const targetProjectId = await seedProject(services, { name: 'Target' })
      return () => moveClipsToProject(services, { projectId, clipIds, targetProjectId })
    },
    allowedOutcomes: ['Song: A; Target: ', 'Song: A; Target: Recovered', 'Song: A; Target: A', 'Song: ; Target: A']
  },
  {
    name: 'deleting a project',
    prepare: ({ projectId }, services) => () => deleteProject(services, { projectId }),
    allowedOutcomes: ['Song: A', '']
  },
  {
    name: 'removing a deleted clip',
    async prepare ({ commit, clips, clipIds }, services) {
      await commit(deleteClips, { clipIds })
      return () => removeDeletedAudio(services, { entities: clips })
    },
    allowedOutcomes: ['Song: ']
  }
]

describe.each(Object.keys(injectors))('a %s at any call', (faultName) => {
  test.each(operations)('of $name loses nothing and leaves no stray file', async ({ prepare, allowedOutcomes }) => {
    const outcomes = await collectOutcomes(injectors[faultName], prepare)
    expect(allowedOutcomes).toEqual(expect.arrayContaining(outcomes))
    expect(outcomes).toContain(allowedOutcomes.at(-1))
  })
})
