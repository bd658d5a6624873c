import { copyClip } from '#src/actions/clips.js'
import { measureStorage } from '#src/actions/projectFiles.js'
import { playDeletedAudio, removeDeletedAudio, removeExpiredAudio, restoreDeletedAudio } from '#src/actions/recentlyDeleted.js'
import { deleteClips } from '#src/project/commands/clips.js'
import { listRestorableRecords } from '#src/project/deletedAudio.js'
import { createLibraryFixture } from './libraryFixture.js'

const DAY_MS = 24 * 60 * 60 * 1000

async function createFixtureWithDeletedClip () {
  const fixture = await createLibraryFixture({ clipNames: ['A', 'B'] })
  await fixture.commit(deleteClips, { clipIds: [fixture.clipIds[0]] })
  return fixture
}

const listRecords = async ({ loadProject, clock }) => listRestorableRecords(await loadProject(), clock.now())

async function relaunchAfter ({ device, clock }, dayCount) {
  await device.kill()
  await clock.advance(dayCount * DAY_MS)
  await removeExpiredAudio(await device.launch())
}

test('a deleted clip can be restored after 29 days', async () => {
  const fixture = await createFixtureWithDeletedClip()
  await relaunchAfter(fixture, 29)
  await restoreDeletedAudio(fixture.device.services, (await listRecords(fixture))[0])
  expect(await fixture.listClipNames()).toEqual(['A', 'B'])
  expect(fixture.listAudioFiles()).toHaveLength(2)
})

test('a deleted clip’s audio is removed after 30 days', async () => {
  const fixture = await createFixtureWithDeletedClip()
  await relaunchAfter(fixture, 30)
  expect(fixture.listAudioFiles()).toEqual([fixture.clips[1].filePath])
})

test('expired audio is kept while an undo step needs it', async () => {
  const fixture = await createFixtureWithDeletedClip()
  await fixture.clock.advance(31 * DAY_MS)
  await removeExpiredAudio(fixture.device.services)
  expect(fixture.listAudioFiles()).toHaveLength(2)
})

test('Remove now deletes the audio at once', async () => {
  const fixture = await createFixtureWithDeletedClip()
  await removeDeletedAudio(fixture.device.services, { entities: [fixture.clips[0]] })
  expect(fixture.listAudioFiles()).toEqual([fixture.clips[1].filePath])
})

test('Remove now keeps the file of a clip that is on the clipboard', async () => {
  const { device, projectId, clips: [clip], commit, listAudioFiles } = await createLibraryFixture({ clipNames: ['A'] })
  await copyClip(device.services, { projectId, clipId: clip.id })
  await commit(deleteClips, { clipIds: [clip.id] })
  await removeDeletedAudio(device.services, { entities: [clip] })
  expect(listAudioFiles()).toEqual([clip.filePath])
})

test('replaced audio is restored as a new clip', async () => {
  const fixture = await createLibraryFixture({ clipNames: ['A'] })
  await fixture.replaceAudio(fixture.clipIds[0])
  await fixture.device.relaunch()
  const clipId = await restoreDeletedAudio(fixture.device.services, (await listRecords(fixture))[0])
  expect((await fixture.loadProject()).clips[clipId]).toMatchObject({ name: 'A (earlier)', filePath: fixture.clips[0].filePath, durationMs: 50 })
})

test('audio that an undo brought back does not expire', async () => {
  const fixture = await createLibraryFixture({ clipNames: ['A'] })
  await fixture.replaceAudio(fixture.clipIds[0])
  await fixture.device.services.library.undo(fixture.projectId)
  await relaunchAfter(fixture, 31)
  expect(fixture.listAudioFiles()).toEqual([fixture.clips[0].filePath])
})

test('a project’s storage includes its deleted audio', async () => {
  const { device } = await createFixtureWithDeletedClip()
  expect((await measureStorage(device.services)).projects[0].byteCount).toBe(9688)
})

test('restoring an earlier version twice at once makes one clip', async () => {
  const fixture = await createLibraryFixture({ clipNames: ['A'] })
  await fixture.replaceAudio(fixture.clipIds[0])
  const [record] = await listRecords(fixture)
  await Promise.all([restoreDeletedAudio(fixture.device.services, record), restoreDeletedAudio(fixture.device.services, record)])
  expect(await fixture.listClipNames()).toEqual(['A', 'A (earlier)'])
})

test('audio that was removed meanwhile is not restored', async () => {
  const fixture = await createLibraryFixture({ clipNames: ['A'] })
  await fixture.replaceAudio(fixture.clipIds[0])
  const [record] = await listRecords(fixture)
  await removeDeletedAudio(fixture.device.services, { entities: [record.entity] })
  await expect(restoreDeletedAudio(fixture.device.services, record)).rejects.toMatchObject({ code: 'project.audioExpired' })
})

test('an earlier version that was restored and deleted again is listed once', async () => {
  const fixture = await createLibraryFixture({ clipNames: ['A'] })
  await fixture.replaceAudio(fixture.clipIds[0])
  const clipId = await restoreDeletedAudio(fixture.device.services, (await listRecords(fixture))[0])
  await fixture.commit(deleteClips, { clipIds: [clipId] })
  expect(await listRecords(fixture)).toHaveLength(1)
})

test('removing the audio that is playing frees its file', async () => {
  const fixture = await createFixtureWithDeletedClip()
  const [{ entity }] = await listRecords(fixture)
  await playDeletedAudio(fixture.device.services, { entity })
  await removeDeletedAudio(fixture.device.services, { entities: [entity] })
  expect(fixture.listAudioFiles()).toEqual([fixture.clips[1].filePath])
})
