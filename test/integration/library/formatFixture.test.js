// Opens a library that format version 1 wrote. Every later release must pass these tests with the fixture unchanged.

import { cpSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { getChainClipIds } from '#src/project/chain.js'
import { listRestorableRecords } from '#src/project/deletedAudio.js'
import { getLayers } from '#src/project/layerGroups.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { createManualClock } from '#test/support/manualClock.js'

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../../fixtures/library-v1')

async function openFixture ({ hasDatabase = true } = {}) {
  const records = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, 'records.json'), 'utf8'))
  const device = await createTestDevice({ clock: createManualClock(), state: { isOnline: false }, backendConfig: { firebaseOptions: {} } })
  cpSync(join(FIXTURE_DIRECTORY, 'documents'), device.documentsDirectory, { recursive: true })
  if (hasDatabase) await device.platform.storage.setMany(Object.fromEntries(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)])))

  const services = await device.launch()
  const projectStates = await Promise.all((await services.library.loadSummaries()).map(({ id }) => services.library.loadProject(id)))
  const findProject = (name) => projectStates.find(({ project }) => project.name === name)
  return { services, projectStates, song: findProject('夜明け 🎸'), sharedSong: findProject('Song') }
}

const listClipNames = ({ clips }) => Object.values(clips).map((clip) => clip.name).sort()

test('every clip opens with its audio', async () => {
  const { services, projectStates } = await openFixture()
  const clips = projectStates.flatMap((projectState) => Object.values(projectState.clips))
  const descriptions = await Promise.all(clips.map(async (clip) => `${clip.name}: ${await services.audioFiles.checkAudio(clip)}`))
  expect(descriptions.sort()).toEqual(['Chorus: ok', 'Harmony: ok', 'Intro: ok', 'Verse two: ok'])
})

test('a clip keeps its tempo, markers, lyrics and effects', async () => {
  const { song } = await openFixture()
  expect(Object.values(song.clips).find((clip) => clip.name === 'Intro')).toMatchObject({
    frameCount: 480,
    tempo: { bpm: 96, beatsPerBar: 3, downbeatFrame: 12 },
    markerFrames: [100],
    lyricsText: 'Am F\nla la',
    isFavorite: true,
    repeatCount: 2,
    gainDb: -3,
    effects: { hpfHz: 80, reverbMix: 0.25, pan: -0.5 }
  })
})

test('the chain keeps its order', async () => {
  const { song } = await openFixture()
  expect(getChainClipIds(song).map((clipId) => song.clips[clipId].name)).toEqual(['Intro', 'Chorus'])
})

test('the layer group keeps its offsets and levels', async () => {
  const { song } = await openFixture()
  expect(getLayers(Object.values(song.layerGroups)[0])).toMatchObject([{ offsetFrame: 0, gainDb: 0 }, { offsetFrame: 240, gainDb: -6 }])
})

test('deleted and replaced audio can be restored', async () => {
  const { services, song } = await openFixture()
  expect(listRestorableRecords(song, services.clock.now()).map(({ entityType, entity }) => `${entityType} ${entity.name}`)).toEqual(['clip Mistake', 'replacedAudio Intro'])
})

test('settings, preferences and purchases are kept', async () => {
  const { services, song } = await openFixture()
  expect(services.store.getState()).toMatchObject({
    settings: { crossfadeMs: 50, defaultBpm: 96, roundTripLatencyMsByRoute: { wired: 42 } },
    projectPreferences: { [song.project.id]: { isLoopEnabled: true, viewport: { x: 10, y: 20, scale: 0.75 } } },
    purchases: { byProductId: { effects: { status: 'owned' } } }
  })
})

test('the unsaved take is offered', async () => {
  const { services } = await openFixture()
  expect(services.store.getState().recorder.recoveredTakes).toHaveLength(1)
})

test('the shared project keeps its unsent change', async () => {
  const { services, sharedSong } = await openFixture()
  expect(await services.opQueue.hasPendingOps(sharedSong.project.id)).toBe(true)
})

test('without the database, the snapshots restore the clips', async () => {
  const { song, sharedSong } = await openFixture({ hasDatabase: false })
  expect([listClipNames(song), listClipNames(sharedSong)]).toEqual([['Chorus', 'Harmony', 'Intro'], ['Verse two']])
})
