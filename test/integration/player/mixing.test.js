import { pausePlayback, playChain, playClip, playLayerGroup, previewCommand, seekPlayback, setLoop } from '#src/actions/playback.js'
import { gainToDb } from '#src/audio/constants.js'
import { getResponseDb } from '#src/audio/frequencyResponse.js'
import { chainClips } from '#src/project/commands/chain.js'
import { layerClips, setPlaysWithChain, updateLayer } from '#src/project/commands/layers.js'
import { defineCommand } from '#src/project/defineCommand.js'
import { bypassedClipChanged, soloClipIdsChanged } from '#src/store/playback.js'
import { advancePlayback, capturePlayback, getPlayedSamples } from '#test/support/playback.js'
import {
  createConstant, createEffects, createImpulse, createNoise, createProjectApp, getLargestDifference, getLargestStep,
  getPeak, getRms, listAudibleFrames, measureAmplitude, sliceSeconds
} from './support.js'

// As a collaborator's change arrives: without the add-on check of updateClip.
const setClipFields = defineCommand((draft, { clipId, fields }) => draft.update('clip', clipId, fields))

const setLayer = (app, index, fields) => app.commit(updateLayer, { layerGroupId: app.groupId, clipId: app.clipIds[index], fields })

const playGroup = (app, options) => playLayerGroup(app.services, { projectId: app.projectId, groupId: app.groupId, ...options })

const playFirstClip = (app) => playClip(app.services, { projectId: app.projectId, clipId: app.clipIds[0] })

describe('a layer group', () => {
  const LEVEL_CLIPS = [0.1, 0.2, 0.4].map((level) => ({ durationMs: 2000, getSample: createConstant(level) }))

  test('starts every layer on the exact frame of its offset', async () => {
    const app = await createProjectApp({ clipOptions: Array(3).fill({ getSample: createImpulse(0) }), isLayered: true })
    await setLayer(app, 1, { offsetFrame: 7 })
    await setLayer(app, 2, { offsetFrame: 100003 })

    await playGroup(app)
    const [left] = await capturePlayback(app, { durationMs: 3500 })

    expect(listAudibleFrames(left)).toEqual([0, 7, 100003])
  })

  test('stays aligned in every pass of a loop', async () => {
    const app = await createProjectApp({ clipOptions: [{ getSample: createImpulse(10000) }, { getSample: createImpulse(5000) }], isLayered: true })
    await setLayer(app, 1, { offsetFrame: 5000 })

    await playGroup(app, { isLooping: true })
    const [left] = await capturePlayback(app, { durationMs: 3000 })

    expect(listAudibleFrames(left)).toEqual([10000, 61560, 113120])
    expect(left[113120]).toBeCloseTo(0.5, 4)
  })

  test('applies each layer\'s level and mute', async () => {
    const app = await createProjectApp({ clipOptions: LEVEL_CLIPS, isLayered: true })
    await setLayer(app, 1, { isMuted: true })
    await setLayer(app, 2, { gainDb: -20 })

    await playGroup(app)
    const [left] = await capturePlayback(app, { durationMs: 100 })

    expect(left[2400]).toBeCloseTo(0.14, 4)
  })

  test('changes to a solo smoothly while playing', async () => {
    const app = await createProjectApp({ clipOptions: LEVEL_CLIPS, isLayered: true })
    await playGroup(app)
    await advancePlayback(app, { durationMs: 300 })

    app.services.store.dispatch(soloClipIdsChanged([app.clipIds[1]]))
    const [left] = await capturePlayback(app, { durationMs: 1000 })

    expect([left[4800], left[43200]]).toEqual([expect.closeTo(0.7, 3), expect.closeTo(0.2, 3)])
    expect(getLargestStep(left)).toBeLessThan(0.001)
  })

  test('keeps a previewed level while the status changes under a resting finger', async () => {
    const app = await createProjectApp({ clipOptions: [LEVEL_CLIPS[2], { durationMs: 300, getSample: createConstant(0) }], isLayered: true })
    await playGroup(app)

    for (const gainDb of [-5, -10, -20]) {
      const parameters = { layerGroupId: app.groupId, clipId: app.clipIds[0], fields: { gainDb } }
      previewCommand(app.services, { projectId: app.projectId, command: updateLayer, parameters })
    }
    const [left] = await capturePlayback(app, { durationMs: 1000 })

    expect(left[47000]).toBeCloseTo(0.04, 3)
  })

  test('plays a new offset that is committed while playing', async () => {
    const app = await createProjectApp({ clipOptions: [{ getSample: createImpulse(30000) }, { getSample: createImpulse(30000) }], isLayered: true })
    await playGroup(app)
    await advancePlayback(app, { durationMs: 100 })

    await setLayer(app, 1, { offsetFrame: 480 })
    const [left] = await capturePlayback(app, { durationMs: 1000 })

    expect(listAudibleFrames(left)).toEqual([30000, 30480])
  })

  test('of two full-scale layers is lowered by 3 dB', async () => {
    const app = await createProjectApp({ clipOptions: [{ getSample: createImpulse(100, 1) }, { getSample: createImpulse(200, 1) }], isLayered: true })

    await playGroup(app)
    const [left] = await capturePlayback(app, { durationMs: 100 })

    expect(left[100]).toBeCloseTo(0.7071, 4)
  })

  test('that plays with the chain brings its layer in at the relative offset', async () => {
    const app = await createProjectApp({ clipOptions: [100, 2000, 2000].map((frame) => ({ getSample: createImpulse(frame) })) })
    await app.commit(chainClips, { fromClipId: app.clipIds[0], toClipId: app.clipIds[1] })
    await app.commit(layerClips, { targetClipId: app.clipIds[1], clipIds: [app.clipIds[2]] })
    const [layerGroupId] = Object.keys(app.getProjectState().layerGroups)
    await app.commit(updateLayer, { layerGroupId, clipId: app.clipIds[2], fields: { offsetFrame: 333 } })
    await app.commit(setPlaysWithChain, { layerGroupId, playsWithChain: true })

    await playChain(app.services, { projectId: app.projectId })
    const [left] = await capturePlayback(app, { durationMs: 2500 })

    expect(listAudibleFrames(left)).toEqual([100, 48560, 48893])
  })
})

describe('effects', () => {
  const FREQUENCIES_HZ = [30, 60, 120, 250, 500, 1000, 2000, 4000, 8000, 16000]
  const getTones = (frame) => FREQUENCIES_HZ.reduce((sum, frequencyHz) => sum + 0.02 * Math.sin(2 * Math.PI * frequencyHz * frame / 48000), 0)

  async function measureResponseDb (effects) {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 1500, getSample: getTones, fields: { effects } }] })
    await playFirstClip(app)
    const [left] = await capturePlayback(app, { durationMs: 1500 })
    return FREQUENCIES_HZ.map((frequencyHz) => gainToDb(measureAmplitude(sliceSeconds(left, 1, 1.5), frequencyHz) / 0.02))
  }

  test.each([
    ['a high-pass', { hpfHz: 200 }],
    ['three overlapping bands', { eq: [{ freqHz: 120, gainDb: 9, q: 0.3 }, { freqHz: 500, gainDb: -12, q: 8 }, { freqHz: 15000, gainDb: 12, q: 2 }] }],
    ['a high-pass with a low band', { hpfHz: 45, eq: [{ freqHz: 30, gainDb: 12, q: 3 }, { freqHz: 1000, gainDb: 4, q: 1 }, { freqHz: 4400, gainDb: -5.5, q: 0.9 }] }]
  ])('with %s measure within 0.5 dB of the drawn curve', async (_, fields) => {
    const effects = createEffects(fields)
    const drawnDb = getResponseDb({ effects, frequenciesHz: FREQUENCIES_HZ })

    const measuredDb = await measureResponseDb(effects)

    expect(getPeak(measuredDb.map((gainDb, index) => gainDb - drawnDb[index]))).toBeLessThan(0.5)
  })

  test.each([
    ['neutral', {}],
    ['next to neutral, which builds every node,', { reverbMix: 0.0001 }]
  ])('that are %s change the level by less than 0.1 dB', async (_, fields) => {
    expect(getPeak(await measureResponseDb(createEffects(fields)))).toBeLessThan(0.1)
  })

  test('pan a mono clip hard left at constant power', async () => {
    const app = await createProjectApp({ clipOptions: [{ getSample: createConstant(0.5), fields: { effects: createEffects({ pan: -1 }) } }] })

    await playFirstClip(app)
    const [left, right] = await capturePlayback(app, { durationMs: 100 })

    expect([left[2400], right[2400]]).toEqual([expect.closeTo(0.7071, 3), expect.closeTo(0, 4)])
  })

  test('keep the loudness of noise within 1 dB when the reverb is fully wet', async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 2000, getSample: createNoise(0.2), fields: { effects: createEffects({ reverbMix: 1 }) } }] })

    await playFirstClip(app)
    const [left] = await capturePlayback(app, { durationMs: 2000 })

    expect(Math.abs(gainToDb(getRms(sliceSeconds(left, 1, 2)) / 0.1155))).toBeLessThan(1)
  })

  test('follow a dragged volume and pan without zipper noise', async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 3000, getSample: createConstant(0.5), fields: { effects: createEffects({ pan: 0.01 }) } }] })
    await playFirstClip(app)
    await advancePlayback(app, { durationMs: 100 })

    for (let step = 1; step <= 100; step++) {
      const fields = { gainDb: -step / 5, effects: createEffects({ pan: step / 100 }) }
      previewCommand(app.services, { projectId: app.projectId, command: setClipFields, parameters: { clipId: app.clipIds[0], fields } })
      await advancePlayback(app, { durationMs: 16 })
    }
    const [, right] = await capturePlayback(app, { durationMs: 2500 })

    // Without smoothing, the first update alone would step by 0.01.
    expect(getLargestStep(right)).toBeLessThan(0.0005)
    expect(right[115200]).toBeCloseTo(0.0707, 3)
  })

  test('are removed by Bypass without a click', async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 2000, frequencyHz: 50, fields: { gainDb: -6, effects: createEffects({ hpfHz: 1000 }) } }] })
    await playFirstClip(app)
    await advancePlayback(app, { durationMs: 500 })

    app.services.store.dispatch(bypassedClipChanged(app.clipIds[0]))
    const [left] = await capturePlayback(app, { durationMs: 1500 })

    expect([getPeak(sliceSeconds(left, 0.3, 0.5)), getPeak(sliceSeconds(left, 1, 1.5))]).toEqual([expect.closeTo(0, 2), expect.closeTo(0.5, 3)])
    expect(getLargestStep(left)).toBeLessThan(0.005)
  })

  test.each([
    ['chained', { isChained: true }, (app) => playChain(app.services, { projectId: app.projectId })],
    ['layered', { isLayered: true }, playGroup]
  ])('are heard in %s playback', async (_, options, play) => {
    const clipOptions = [{ getSample: createConstant(0.5), fields: { effects: createEffects({ pan: 1 }) } }, { getSample: createConstant(0) }]
    const app = await createProjectApp({ clipOptions, ...options })

    await play(app)
    const [left, right] = await capturePlayback(app, { durationMs: 100 })

    expect([left[2400], right[2400]]).toEqual([expect.closeTo(0, 4), expect.closeTo(0.7071, 3)])
  })
})

describe('a ringing reverb tail', () => {
  const effects = createEffects({ reverbMix: 1 })
  const BURST_CLIP = { durationMs: 2000, getSample: (frame) => frame < 2400 ? createNoise(0.5)(frame, 0) : 0, fields: { effects } }

  // Resolves with the left channel of the first 0.6 s. applyChange runs after the burst has ended.
  async function captureTail (applyChange) {
    const app = await createProjectApp({ clipOptions: [BURST_CLIP] })
    const { startContextFrame } = await playFirstClip(app)
    await advancePlayback(app, { durationMs: 100 })
    await applyChange?.(app)
    await advancePlayback(app, { durationMs: 600 })
    return { app, samples: (await getPlayedSamples(app, { startFrame: startContextFrame, frameCount: 28800 }))[0] }
  }

  test.each([
    ['turning Loop on', (app) => setLoop(app.services, { projectId: app.projectId, isLooping: true })],
    ['turning the high-pass on', (app) => app.commit(setClipFields, { clipId: app.clipIds[0], fields: { effects: { ...effects, hpfHz: 100 } } })],
    ['a seek', (app) => seekPlayback(app.services, { positionFrame: 48000 })]
  ])('is unchanged by %s', async (_, applyChange) => {
    const { samples: expectedSamples } = await captureTail()

    const { samples } = await captureTail(applyChange)

    expect(getPeak(sliceSeconds(samples, 0.25, 0.3))).toBeGreaterThan(0.005)
    expect(getLargestDifference(samples, expectedSamples)).toBeLessThan(0.00001)
  })

  test('ends at a pause, which suspends the audio context', async () => {
    const { app, samples } = await captureTail(({ services }) => pausePlayback(services))

    expect([getPeak(sliceSeconds(samples, 0.12, 0.6)), app.controls.isRunning()]).toEqual([0, false])
  })
})
