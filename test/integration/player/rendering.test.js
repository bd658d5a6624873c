import { rm } from 'node:fs/promises'
import { join } from 'node:path'

import { playTimeline } from '#src/actions/playback.js'
import { createChainTimeline, createClipTimeline, createLayerTimeline } from '#src/audio/projectTimelines.js'
import { createFadeOut } from '#src/audio/ramps.js'
import { createTimeline, isolateTrack } from '#src/audio/timeline.js'
import { renderTimeline } from '#src/player/renderTimeline.js'
import { capturePlayback } from '#test/support/playback.js'
import {
  createConstant, createEffects, createNoise, createProjectApp, getLargestDifference, getPeak, quantize, readChannels, sliceSeconds
} from './support.js'

// -70 dBFS in 16-bit steps.
const MAX_EFFECTS_DIFFERENCE = 10
const ALL_EFFECTS = createEffects({
  hpfHz: 80,
  eq: [{ freqHz: 60, gainDb: 6, q: 4 }, { freqHz: 900, gainDb: -6, q: 1 }, { freqHz: 5000, gainDb: 3, q: 0.7 }],
  reverbMix: 0.4,
  pan: -0.3
})

const createRegion = (clip, fields) =>
  ({ trackId: 'edit', filePath: clip.filePath, channels: clip.channels, sourceStartFrame: 0, frameCount: clip.frameCount, startFrame: 0, ...fields })

const listTemporaryFiles = ({ device }) => device.listFiles().filter((path) => path.startsWith('temporary/'))

async function renderChannels (app, parameters) {
  return readChannels(app, (await renderTimeline(app.services, parameters)).audio)
}

// Resolves with the largest difference between the export and the playback, in 16-bit steps.
async function compareWithPlayback (app, timeline) {
  const exportedChannels = await renderChannels(app, { timeline })
  await playTimeline(app.services, { timeline, owner: 'editor' })
  const playedChannels = await capturePlayback(app, { frameCount: exportedChannels[0].length })
  return Math.max(...exportedChannels.map((samples, channel) => getLargestDifference(samples, quantize(playedChannels[channel]))))
}

test('a chain of mono and stereo clips renders exactly what plays, across a window boundary', async () => {
  const app = await createProjectApp({
    clipOptions: [
      { durationMs: 700, channels: 2, getSample: createNoise(0.6) },
      { durationMs: 31000, getSample: createNoise(0.6), fields: { gainDb: -3 } },
      { durationMs: 900, channels: 2, getSample: createNoise(0.3) }
    ],
    isChained: true
  })

  expect(await compareWithPlayback(app, createChainTimeline({ projectState: app.getProjectState(), crossfadeMs: 30 }))).toBe(0)
})

test('a chain with effects renders within -70 dBFS of what plays, across a window boundary', async () => {
  const app = await createProjectApp({
    clipOptions: [
      { durationMs: 31000, getSample: createNoise(0.3), fields: { effects: ALL_EFFECTS } },
      { durationMs: 4000, channels: 2, getSample: createNoise(0.3) },
      { durationMs: 500, getSample: createNoise(0.3), fields: { effects: ALL_EFFECTS } }
    ],
    isChained: true
  })
  const timeline = createChainTimeline({ projectState: app.getProjectState(), crossfadeMs: 30 })

  expect(await compareWithPlayback(app, timeline)).toBeLessThanOrEqual(MAX_EFFECTS_DIFFERENCE)
})

test('samples outside a fade are bit-identical, including the most negative value', async () => {
  const app = await createProjectApp({ clipOptions: [{ getSample: (frame) => frame % 100 === 0 ? -2 : createNoise(1)(frame, 0) }] })
  const ramps = [createFadeOut({ startFrame: 40000, frameCount: 8000 })]
  const timeline = createTimeline({ regions: [createRegion(app.clips[0], { sourceStartFrame: 100, frameCount: 47900, ramps })] })

  const [samples] = await renderChannels(app, { timeline, preventsClipping: false })

  const [source] = await readChannels(app, app.clips[0])
  expect(getLargestDifference(samples.subarray(0, 39900), source.subarray(100))).toBe(0)
  expect(samples[43900]).toBe(-16382)
})

test('a mono region in a stereo output has its own samples in both channels', async () => {
  const app = await createProjectApp({ clipOptions: [{ getSample: (frame) => frame === 5 ? -2 : createNoise(1)(frame, 0) }] })
  const timeline = createTimeline({ regions: [createRegion(app.clips[0])], channels: 2 })

  const channels = await renderChannels(app, { timeline })

  const [source] = await readChannels(app, app.clips[0])
  expect(channels.map((samples) => getLargestDifference(samples, source))).toEqual([0, 0])
})

test('a stereo region in a mono output is the mean of its channels', async () => {
  const app = await createProjectApp({ clipOptions: [{ durationMs: 100, channels: 2, getSample: (_, channel) => channel === 0 ? 0.5 : -0.25 }] })

  const [samples] = await renderChannels(app, { timeline: createTimeline({ regions: [createRegion(app.clips[0])], channels: 1 }) })

  expect(new Set(samples)).toEqual(new Set([4096]))
})

test('400 short regions stay within the engine\'s limit on graph size', async () => {
  const app = await createProjectApp({ clipOptions: [{ getSample: createConstant(0.5) }] })
  const regions = Array.from({ length: 400 }, (_, index) => createRegion(app.clips[0], { startFrame: index * 100, frameCount: 100, gain: 0.5 }))

  const [samples] = await renderChannels(app, { timeline: createTimeline({ regions }) })

  expect([samples.length, new Set(samples)]).toEqual([40000, new Set([8192])])
})

test('a reverb tail is rendered after the clip\'s end and dies away', async () => {
  const app = await createProjectApp({ clipOptions: [{ getSample: createNoise(0.3), fields: { effects: createEffects({ reverbMix: 0.5 }) } }] })

  const [left] = await renderChannels(app, { timeline: createClipTimeline({ clip: app.clips[0] }) })

  expect(left.length).toBe(96000)
  expect(getPeak(sliceSeconds(left, 1, 1.1))).toBeGreaterThan(3000)
  expect(getPeak(sliceSeconds(left, 1.95, 2))).toBeLessThan(10)
})

describe('three identical full-scale layers', () => {
  async function createLayeredApp () {
    const app = await createProjectApp({ clipOptions: Array(3).fill({ durationMs: 200, frequencyHz: 100, amplitude: 1 }), isLayered: true })
    return { app, timeline: createLayerTimeline({ projectState: app.getProjectState(), groupId: app.groupId }) }
  }

  test('are rendered again, lower, instead of clipping', async () => {
    const { app, timeline } = await createLayeredApp()

    const [samples] = await renderChannels(app, { timeline })

    const [source] = await readChannels(app, app.clips[0])
    expect(getLargestDifference(samples, Float64Array.from(source, (sample) => sample * 0.999))).toBeLessThan(1)
  })

  test('have stems that sum to the mix', async () => {
    const { app, timeline } = await createLayeredApp()
    const { audio, gain } = await renderTimeline(app.services, { timeline })

    const stems = await Promise.all(app.clipIds.map((clipId) => renderChannels(app, { timeline: isolateTrack(timeline, clipId), gain })))

    const [mix] = await readChannels(app, audio)
    expect(getLargestDifference(mix, Int32Array.from(mix, (_, frame) => stems.reduce((sum, [stem]) => sum + stem[frame], 0)))).toBeLessThanOrEqual(2)
  })
})

test('without preventsClipping an overload is clamped and the rest keeps its level', async () => {
  const app = await createProjectApp({ clipOptions: [{ frameCount: 256, getSample: (frame) => frame === 10 ? 0.9 : 0.125 }] })
  const timeline = createTimeline({ regions: [createRegion(app.clips[0], { gain: 2 })] })

  const [samples] = await renderChannels(app, { timeline, preventsClipping: false })

  expect([...samples.subarray(9, 12)]).toEqual([8192, 32767, 8192])
})

test('progress rises to 1 over copied, silent and mixed spans', async () => {
  const app = await createProjectApp({ clipOptions: [{}] })
  const regions = [createRegion(app.clips[0]), createRegion(app.clips[0], { startFrame: 144000, gain: 0.5 })]
  const ratios = []

  await renderTimeline(app.services, { timeline: createTimeline({ regions }), onProgress: (ratio) => ratios.push(ratio) })

  expect(ratios).toEqual([0.25, 0.75, 1])
})

test('cancelling rejects and leaves no file', async () => {
  const app = await createProjectApp({ clipOptions: [{ durationMs: 5000, fields: { gainDb: -6 } }] })
  const controller = new AbortController()

  const rendering = renderTimeline(app.services, {
    timeline: createClipTimeline({ clip: app.clips[0] }), signal: controller.signal, onProgress: () => controller.abort()
  })

  await expect(rendering).rejects.toMatchObject({ name: 'AbortError' })
  expect(listTemporaryFiles(app)).toEqual([])
})

test('a missing source rejects and leaves no file', async () => {
  const app = await createProjectApp({ clipOptions: [{}] })
  await rm(join(app.device.documentsDirectory, app.clips[0].filePath))

  const rendering = renderTimeline(app.services, { timeline: createClipTimeline({ clip: app.clips[0] }) })

  await expect(rendering).rejects.toMatchObject({ code: 'editor.audioMissing' })
  expect(listTemporaryFiles(app)).toEqual([])
})

test('a source that is missing in a later window rejects and leaves no file', async () => {
  const app = await createProjectApp({ clipOptions: [{}, {}] })
  await rm(join(app.device.documentsDirectory, app.clips[1].filePath))
  const regions = Array.from({ length: 31 }, (_, index) => createRegion(app.clips[index < 30 ? 0 : 1], { startFrame: index * 48000, gain: 0.5 }))

  const rendering = renderTimeline(app.services, { timeline: createTimeline({ regions }) })

  await expect(rendering).rejects.toMatchObject({ code: 'editor.audioMissing' })
  expect(listTemporaryFiles(app)).toEqual([])
})
