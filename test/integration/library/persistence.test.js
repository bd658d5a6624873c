import { seedAudio } from '#dev/seed.js'
import { updateProjectPreferences } from '#src/actions/projects.js'
import { updateSettings } from '#src/actions/settings.js'
import { ensureInbox } from '#src/library/ensureInbox.js'
import { chainClipsInOrder } from '#src/project/commands/chain.js'
import { deleteClips, moveClips, updateClip } from '#src/project/commands/clips.js'
import { layerClips } from '#src/project/commands/layers.js'
import { selectCanRedo, selectCanUndo } from '#src/store/history.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { waitUntil } from '#test/support/waitUntil.js'
import { createLibraryFixture } from './libraryFixture.js'

const isDatabaseWrite = ({ methodName }) => methodName === 'setMany'

async function clearDatabase ({ database }) {
  await database.removeRecords(await database.listKeys(''))
}

async function createArrangedProject () {
  const fixture = await createLibraryFixture()
  const [a, b, c] = fixture.clipIds
  await fixture.commit(chainClipsInOrder, { clipIds: [a, b] })
  await fixture.commit(layerClips, { targetClipId: b, clipIds: [c] })
  await fixture.commit(updateClip, { clipId: a, fields: { lyricsText: 'Am F\n夜明け', isFavorite: true, repeatCount: 4, markerFrames: [10] } })
  return fixture
}

test('a project is the same after a restart', async () => {
  const { device, loadProject } = await createArrangedProject()
  const expectedState = await loadProject()
  await device.relaunch()
  expect(await loadProject()).toEqual(expectedState)
})

test('settings and a project’s preferences survive a restart', async () => {
  const { device, projectId, loadProject } = await createLibraryFixture()
  await updateSettings(device.services, { crossfadeMs: 120 })
  await updateProjectPreferences(device.services, { projectId, fields: { isLoopEnabled: true } })
  const { store } = await device.relaunch()
  await loadProject()
  expect(store.getState()).toMatchObject({ settings: { crossfadeMs: 120 }, projectPreferences: { [projectId]: { isLoopEnabled: true } } })
})

test('a commit is one database write', async () => {
  const { device, commit, clipIds } = await createArrangedProject()
  device.calls.length = 0
  await commit(deleteClips, { clipIds })
  expect(device.calls.filter(({ moduleName }) => moduleName === 'asyncStorage').map(({ methodName }) => methodName)).toEqual(['setMany'])
})

test('a failed write is reported and leaves the project unchanged', async () => {
  const { device, commit, clipIds, listClipNames } = await createLibraryFixture()
  device.failAtCall({ matches: isDatabaseWrite })
  await expect(commit(deleteClips, { clipIds })).rejects.toMatchObject({ code: 'project.writeFailed' })
  expect(await listClipNames()).toEqual(['A', 'B', 'C'])
})

test('a value outside the schema is refused', async () => {
  const { commit, clipIds } = await createLibraryFixture()
  await expect(commit(updateClip, { clipId: clipIds[0], fields: { repeatCount: 17 } })).rejects.toMatchObject({ code: 'project.invalidValue' })
})

test('two simultaneous requests create one Inbox', async () => {
  const services = await (await createTestDevice()).launch()
  await Promise.all([ensureInbox(services), ensureInbox(services)])
  expect(await services.library.loadSummaries()).toMatchObject([{ name: 'Inbox', isInbox: true }])
})

test('undoing a delete restores the clip with its edges and group', async () => {
  const { device, projectId, commit, clipIds, loadProject } = await createArrangedProject()
  const { clips, edges, layerGroups } = await loadProject()
  await commit(deleteClips, { clipIds: [clipIds[1]] })
  await device.services.library.undo(projectId)
  const restoredState = await loadProject()
  expect([restoredState.clips, restoredState.edges, restoredState.layerGroups]).toEqual([clips, edges, layerGroups])
})

test('undo goes back 50 steps', async () => {
  const { device, projectId, commit, clipIds: [clipId], loadProject } = await createLibraryFixture()
  for (let x = 1; x <= 55; x++) await commit(moveClips, { positions: [{ clipId, x, y: 0 }] })
  while (selectCanUndo(device.services.store.getState(), projectId)) await device.services.library.undo(projectId)
  expect((await loadProject()).clips[clipId].x).toBe(5)
})

test('a new change clears the redo stack', async () => {
  const { device, projectId, commit, clipIds: [clipId] } = await createLibraryFixture()
  await commit(updateClip, { clipId, fields: { name: 'Verse' } })
  await device.services.library.undo(projectId)
  await commit(updateClip, { clipId, fields: { name: 'Chorus' } })
  expect(selectCanRedo(device.services.store.getState(), projectId)).toBe(false)
})

test('a damaged clip record is left untouched, and its audio is recovered', async () => {
  const { device, projectId, clipIds, listClipNames } = await createArrangedProject()
  const key = `project/${projectId}/clip/${clipIds[1]}`
  await device.platform.storage.setMany({ [key]: '{"name":"B' })
  await device.relaunch()
  expect(await listClipNames()).toEqual(['A', 'C', 'Recovered'])
  expect(await device.platform.storage.getMany([key])).toEqual({ [key]: '{"name":"B' })
})

test('audio that no record mentions becomes a Recovered clip, once', async () => {
  const { device, projectId, loadProject, listClipNames } = await createLibraryFixture({ clipNames: [] })
  await device.services.audioFiles.moveIntoProject({ audio: await seedAudio(device.services), projectId })
  await device.relaunch()
  await loadProject()
  await device.relaunch()
  expect(await listClipNames()).toEqual(['Recovered'])
})

test('with the database gone, a project returns from its snapshot', async () => {
  const { device, projectId, loadProject } = await createArrangedProject()
  const expectedState = await loadProject()
  device.state.set({ appState: 'background' })
  await waitUntil(() => device.listFiles().includes(`projects/${projectId}/snapshot.json`))
  await clearDatabase(device.services)
  await device.relaunch()
  expect(await loadProject()).toEqual(expectedState)
})

test('with the database gone and no snapshot, a project’s audio returns', async () => {
  const { device, listClipNames } = await createLibraryFixture()
  await clearDatabase(device.services)
  await device.relaunch()
  expect(await listClipNames()).toEqual(['Recovered', 'Recovered', 'Recovered'])
})

test('data from a newer release stops the launch before any write', async () => {
  const { device } = await createLibraryFixture()
  await device.services.database.setRecords({ formatVersion: 2 })
  device.calls.length = 0
  await expect(device.relaunch()).rejects.toMatchObject({ code: 'project.newerFormat' })
  expect(device.calls.map(({ methodName }) => methodName)).toEqual(['getMany'])
})

test('more records than one SQL statement can name are read and removed', async () => {
  const { database } = await (await createTestDevice()).launch()
  const keys = Array.from({ length: 2500 }, (_, index) => `entry/${index}`)
  await database.setRecords(Object.fromEntries(keys.map((key, index) => [key, index])))
  expect((await database.getRecords(keys))['entry/2499']).toBe(2499)
  await database.removeRecords(keys)
  expect(await database.listKeys('entry/')).toEqual([])
})

test.each([
  ['an empty project directory', 'projects/00000000-0000-4000-8000-000000000000/a.peaks'],
  ['a directory that is not named by an id', 'projects/lost+found/a.wav']
])('%s does not become a project', async (description, path) => {
  const { device } = await createLibraryFixture()
  await device.platform.files.makeParentDirectory(path)
  await device.platform.files.writeText({ path, text: '' })
  const { library } = await device.relaunch()
  expect((await library.loadSummaries()).map(({ name }) => name)).toEqual(['Song'])
})
