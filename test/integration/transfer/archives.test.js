import { readFileSync } from 'node:fs'
import { basename, join } from 'node:path'

import { seedChain, seedLayerGroup } from '#dev/seed.js'
import { setPlaysWithChain } from '#src/project/commands/layers.js'
import { createConstant, createEffects, createNoise, createProjectApp, getLargestDifference, getPeak } from '#test/integration/player/support.js'
import { createExportApp, createImportApp, getWavSamples, probeAudio, readArchive, runExport, writeFixture } from './support.js'

const TEMPO = { bpm: 96, beatsPerBar: 4, downbeatFrame: 0 }

const readText = (bytes) => Buffer.from(bytes).toString()

async function playGroupWithChain (app, { chainedClipIds, layeredClipIds }) {
  await seedChain(app.services, { projectId: app.projectId, clipIds: chainedClipIds })
  await seedLayerGroup(app.services, { projectId: app.projectId, clipIds: layeredClipIds })
  await app.commit(setPlaysWithChain, { layerGroupId: Object.keys(app.getProjectState().layerGroups)[0], playsWithChain: true })
}

// The chain is Verse x2, サビ. Pad plays with サビ and outlasts it, and Sketch is unconnected.
async function exportSong () {
  const app = await createExportApp({
    clipOptions: [
      { name: 'Sketch', durationMs: 200, fields: { lyricsText: 'la la\n' } },
      { name: 'サビ', durationMs: 500, getSample: createNoise(0.5), fields: { tempo: TEMPO, lyricsText: 'C G\n港の灯り', gainDb: -2 } },
      { name: 'Verse', durationMs: 500, channels: 2, getSample: createNoise(0.5), fields: { tempo: TEMPO, repeatCount: 2, lyricsText: 'Am F' } },
      { name: 'Pad', durationMs: 1000, fields: { effects: createEffects({ reverbMix: 0.3, pan: -0.5 }) } }
    ]
  })
  const [, chorusId, verseId, padId] = app.clipIds
  await playGroupWithChain(app, { chainedClipIds: [verseId, chorusId], layeredClipIds: [chorusId, padId] })
  const ratios = []
  const { path } = await runExport(app, { scope: 'project', format: 'aac', onProgress: (ratio) => ratios.push(ratio) })
  return { clipIds: app.clipIds, path, ratios, archive: readArchive(path) }
}

// Several tests read one export.
let songExport
const getSongExport = () => (songExport ??= exportSong())

function getStemResidual (archive) {
  const readSamples = (pattern) => Object.keys(archive).filter((name) => pattern.test(name)).map((name) => getWavSamples(archive[name]))
  const [mix] = readSamples(/ - Mix/)
  const stems = readSamples(/^Stems\//)
  expect(new Set(stems.map(({ length }) => length))).toEqual(new Set([mix.length]))
  return getLargestDifference(mix, Int32Array.from(mix, (_, index) => stems.reduce((sum, stem) => sum + stem[index], 0)))
}

describe('the whole project', () => {
  test('has the mix, stems, clips, lyrics and map, named with order and tempo', async () => {
    const { path, archive } = await getSongExport()

    expect([basename(path), ...Object.keys(archive)]).toEqual([
      'Song.zip',
      'Clips/01 Verse 96bpm.wav', 'Clips/02 サビ 96bpm.wav', 'Clips/03 Pad.wav', 'Clips/04 Sketch.wav',
      'Lyrics.txt',
      'Song - Mix 96bpm.wav',
      'Stems/01 Verse 96bpm.wav', 'Stems/02 サビ 96bpm.wav', 'Stems/03 Pad.wav',
      'project.json'
    ])
  })

  test('has audio that ffprobe reads, with the longer layer and its reverb tail in the mix and every stem', async () => {
    const { archive } = await getSongExport()
    const app = await createImportApp()

    const frameCounts = Object.keys(archive).filter((name) => name.endsWith('.wav')).map((name) => probeAudio(writeFixture(app, 'entry', archive[name])).frameCount)

    expect(frameCounts).toEqual([24000, 24000, 48000, 9600, 141120, 141120, 141120, 141120])
  })

  test('has stems that sum to the mix within rounding', async () => {
    expect(getStemResidual((await getSongExport()).archive)).toBeLessThanOrEqual(2)
  })

  test('has the lyrics in playing order', async () => {
    expect(readText((await getSongExport()).archive['Lyrics.txt'])).toBe('[Verse] x2\nAm F\n\n[サビ]\nC G\n港の灯り\n\n[Sketch]\nla la\n')
  })

  test('describes the map in project.json, by paths inside the archive', async () => {
    const { clipIds: [, chorusId, verseId, padId], archive } = await getSongExport()

    expect(JSON.parse(readText(archive['project.json']))).toMatchObject({
      name: 'Song',
      mix: { file: 'Song - Mix 96bpm.wav', sections: [{ clipId: verseId, startFrame: 0 }, { clipId: verseId, startFrame: 22560 }, { clipId: chorusId, startFrame: 45120 }] },
      clips: [
        { id: verseId, file: 'Clips/01 Verse 96bpm.wav', stemFile: 'Stems/01 Verse 96bpm.wav', repeatCount: 2 },
        { name: 'サビ', gainDb: -2, lyricsText: 'C G\n港の灯り' },
        { effects: { reverbMix: 0.3 } },
        { name: 'Sketch', stemFile: null }
      ],
      edges: [{ fromClipId: verseId, toClipId: chorusId }],
      layerGroups: [{ playsWithChain: true, layers: [{ clipId: chorusId }, { clipId: padId }] }]
    })
  })

  test('reports progress that only rises, up to 1', async () => {
    const { ratios } = await getSongExport()

    expect(ratios).toEqual([...ratios].sort((first, second) => first - second))
    expect(ratios.at(-1)).toBe(1)
  })

  test('lowers every file together when a stem would clip and the mix would not', async () => {
    const effects = createEffects({ eq: [{ freqHz: 100, gainDb: 0, q: 1 }, { freqHz: 440, gainDb: 12, q: 1 }, { freqHz: 5000, gainDb: 0, q: 1 }] })
    const app = await createExportApp({ clipOptions: [{ amplitude: 0.1 }, { amplitude: 0.35, fields: { effects } }, { amplitude: -0.35, fields: { effects } }] })
    await playGroupWithChain(app, { chainedClipIds: app.clipIds.slice(0, 2), layeredClipIds: app.clipIds.slice(1) })

    const archive = readArchive((await runExport(app, { scope: 'project' })).path)

    expect(getPeak(getWavSamples(archive['Stems/03 C.wav']))).toBeLessThan(32767)
    expect(getStemResidual(archive)).toBeLessThanOrEqual(2)
  })

  test('has only the clips and the map when there is no chain', async () => {
    const app = await createExportApp({ clipOptions: [{}] })

    expect(Object.keys(readArchive((await runExport(app, { scope: 'project' })).path))).toEqual(['Clips/01 A.wav', 'project.json'])
  })
})

describe('the zip of all audio', () => {
  test('gives clips with one name different file names', async () => {
    const app = await createProjectApp({ clipOptions: ['Take', 'take', 'A/B', 'A:B', '夜明け'].map((name) => ({ name, durationMs: 100 })) })

    const { path } = await runExport(app, { scope: 'zip' })

    expect([basename(path), ...Object.keys(readArchive(path))]).toEqual(['Song - Audio.zip', 'A_B (2).wav', 'A_B.wav', 'Take.wav', 'take (2).wav', '夜明け.wav'])
  })

  test('holds each recording byte for byte, without its gain and effects', async () => {
    const app = await createProjectApp({ clipOptions: [{ getSample: createConstant(-2), fields: { gainDb: -6, effects: createEffects({ pan: 1 }) } }] })

    const archive = readArchive((await runExport(app, { scope: 'zip' })).path)

    expect(readFileSync(join(app.device.documentsDirectory, app.clips[0].filePath)).equals(archive['A.wav'])).toBe(true)
  })

  test('can hold AAC', async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 500 }, { durationMs: 1000 }] })

    const archive = readArchive((await runExport(app, { scope: 'zip', format: 'aac' })).path)

    expect(['A.m4a', 'B.m4a'].map((name) => probeAudio(writeFixture(app, name, archive[name])).frameCount)).toEqual([24000, 48000])
  })
})
