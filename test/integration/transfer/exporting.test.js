import { existsSync, rmSync } from 'node:fs'
import { basename, join } from 'node:path'

import { seedClip, seedProject } from '#dev/seed.js'
import { exportAudio, shareExport } from '#src/actions/exporting.js'
import { playChain } from '#src/actions/playback.js'
import { updateClip } from '#src/project/commands/clips.js'
import { updateLayer } from '#src/project/commands/layers.js'
import { createConstant, createEffects, createNoise, createProjectApp, getLargestDifference, getPeak, quantize } from '#test/integration/player/support.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { createManualClock } from '#test/support/manualClock.js'
import { capturePlayback } from '#test/support/playback.js'
import { buyExportAddOn, createExportApp, decodeSamples, listStrayFiles, probeAudio, runExport } from './support.js'

const HOUR_MS = 3600000

test('acceptance check 10: chain export is locked without the add-on, and afterwards gives one file as long as the clips minus the crossfades', async () => {
  const app = await createProjectApp({ clipOptions: [{ durationMs: 4000 }, { durationMs: 3000 }, { frameCount: 50001 }], isChained: true })
  await expect(runExport(app, { scope: 'chain' })).rejects.toMatchObject({ code: 'project.entitlementRequired', details: { productId: 'chain_export' } })

  await buyExportAddOn(app.services)
  await shareExport(app.services, await runExport(app, { scope: 'chain' }))

  expect(app.device.sharedFiles.map(({ name }) => name)).toEqual(['Song - Chain.wav'])
  // 192,000 + 144,000 + 50,001 - 2 x 1,440
  expect(probeAudio(app.device.sharedFiles[0].path)).toEqual({ codec: 'pcm_s16le', sampleRate: 48000, channels: 1, frameCount: 383121 })
})

test.each(['layers', 'project'])('the %s export is refused without the add-on', async (scope) => {
  const app = await createProjectApp({ clipOptions: [{}, {}], isLayered: true })

  await expect(runExport(app, { scope, layerGroupId: app.groupId })).rejects.toMatchObject({ code: 'project.entitlementRequired' })
})

// The second clip spans a window boundary of the renderer.
test.each([
  ['exactly without effects', { gainDb: -3 }, 0],
  ['within -70 dBFS with effects', { effects: createEffects({ hpfHz: 120, pan: 0.4 }) }, 10]
])('an exported chain with repeats equals its playback, %s', async (_, fields, maximumDifference) => {
  const app = await createExportApp({
    clipOptions: [{ durationMs: 400, channels: 2, getSample: createNoise(0.4), fields: { repeatCount: 3 } }, { durationMs: 30500, getSample: createNoise(0.4), fields }],
    isChained: true
  })

  const leftSamples = decodeSamples((await runExport(app, { scope: 'chain' })).path).filter((_, index) => index % 2 === 0)

  await playChain(app.services, app)
  const [playedSamples] = await capturePlayback(app, { frameCount: leftSamples.length })
  expect(leftSamples.length).toBe(1517280)
  expect(getLargestDifference(leftSamples, quantize(playedSamples))).toBeLessThanOrEqual(maximumDifference)
})

test('a clip is exported with its gain, without the add-on', async () => {
  const app = await createProjectApp({ clipOptions: [{ getSample: createConstant(0.5), fields: { gainDb: -20 } }] })

  const { path, mimeType } = await runExport(app, { scope: 'clip', clipId: app.clipIds[0] })

  expect([basename(path), mimeType, new Set(decodeSamples(path))]).toEqual(['A.wav', 'audio/wav', new Set([1638])])
})

test('a reverb tail is not cut off', async () => {
  const app = await createProjectApp({ clipOptions: [{ fields: { effects: createEffects({ reverbMix: 0.5 }) } }] })

  expect(probeAudio((await runExport(app, { scope: 'clip', clipId: app.clipIds[0] })).path)).toMatchObject({ channels: 2, frameCount: 96000 })
})

test.each(['ios', 'android'])('on %s, AAC is a 48 kHz M4A file of the clip’s length', async (os) => {
  const app = await createProjectApp({ clipOptions: [{ channels: 2 }], state: { os } })

  const { path, mimeType } = await runExport(app, { scope: 'clip', clipId: app.clipIds[0], format: 'aac' })

  expect([basename(path), mimeType]).toEqual(['A.m4a', 'audio/mp4'])
  expect(probeAudio(path)).toEqual({ codec: 'aac', sampleRate: 48000, channels: 2, frameCount: 48000 })
  expect(listStrayFiles(app, app.getProjectState())).toEqual([expect.stringMatching(/^Caches\/exports\/.*A\.m4a$/)])
})

test('AAC of a full-scale clip does not clip when it is decoded', async () => {
  const app = await createProjectApp({ clipOptions: [{ amplitude: 1 }] })

  const peak = getPeak(decodeSamples((await runExport(app, { scope: 'clip', clipId: app.clipIds[0], format: 'aac' })).path))

  expect(peak).toBeGreaterThan(28000)
  expect(peak).toBeLessThan(32767)
})

test('a layer mix lasts until its longest layer ends', async () => {
  const app = await createExportApp({ clipOptions: [{ getSample: createConstant(0.25) }, { getSample: createConstant(0.125) }], isLayered: true })
  await app.commit(updateLayer, { layerGroupId: app.groupId, clipId: app.clipIds[1], fields: { offsetFrame: 24000 } })

  const samples = decodeSamples((await runExport(app, { scope: 'layers', layerGroupId: app.groupId })).path)

  expect([samples.length, samples[0], samples[24000], samples[71999]]).toEqual([72000, 8192, 12288, 4096])
})

test('a name with reserved characters and Japanese reaches the share sheet as a safe file name', async () => {
  const app = await createProjectApp({ clipOptions: [{ name: '../サビ 100% #1?' }] })

  await shareExport(app.services, await runExport(app, { scope: 'clip', clipId: app.clipIds[0] }))

  expect(app.device.sharedFiles.map(({ name, path }) => [name, existsSync(path)])).toEqual([['_サビ 100% #1_.wav', true]])
})

test('dismissing the share sheet is not an error', async () => {
  const app = await createProjectApp({ clipOptions: [{}], state: { shareSheetAnswer: 'dismissed' } })

  expect(await shareExport(app.services, await runExport(app, { scope: 'zip' }))).toEqual({ isShared: false })
})

test('too little free space is refused before anything is written', async () => {
  const app = await createProjectApp({ clipOptions: [{}] })
  app.device.state.set({ freeByteCount: 20100000 })

  await expect(runExport(app, { scope: 'zip' })).rejects.toMatchObject({ code: 'transfer.notEnoughSpace', details: { size: '92 KB' } })
  expect(listStrayFiles(app, app.getProjectState())).toEqual([])
})

test('a chain that would exceed 2 GiB is refused', async () => {
  const app = await createExportApp({ clipOptions: [{}, {}], isChained: true })
  await app.commit(updateClip, { clipId: app.clipIds[0], fields: { frameCount: 172800000, repeatCount: 8 } })
  jest.spyOn(app.services.audioFiles, 'checkAudio').mockResolvedValue('ok')

  await expect(runExport(app, { scope: 'chain' })).rejects.toMatchObject({ code: 'transfer.exportTooLong' })
})

test('a project without a chain has no chain to export', async () => {
  const app = await createExportApp({ clipOptions: [{}] })

  await expect(runExport(app, { scope: 'chain' })).rejects.toMatchObject({ code: 'transfer.nothingToExport' })
})

test('missing audio is reported by name, and a second attempt leaves it out', async () => {
  const app = await createExportApp({ clipOptions: [{}, {}], isChained: true })
  rmSync(join(app.device.documentsDirectory, app.clips[1].filePath))

  await expect(runExport(app, { scope: 'chain' })).rejects.toMatchObject({ code: 'transfer.audioUnreadable', details: { name: 'B' } })

  expect(probeAudio((await runExport(app, { scope: 'chain' })).path).frameCount).toBe(48000)
})

test.each([['rendering', 0], ['archiving', 0.75]])('cancelling during %s leaves no file', async (_, cancelRatio) => {
  const app = await createProjectApp({ clipOptions: [{ durationMs: 10000 }] })
  const controller = new AbortController()
  const onProgress = (ratio) => ratio >= cancelRatio && controller.abort()

  await expect(runExport(app, { scope: 'zip', signal: controller.signal, onProgress })).rejects.toMatchObject({ name: 'AbortError' })
  expect(listStrayFiles(app, app.getProjectState())).toEqual([])
})

test('a kill during an export leaves no file after the next launch', async () => {
  const app = await createProjectApp({ clipOptions: [{}] })

  await Promise.race([app.device.killAtCall({ matches: ({ moduleName }) => moduleName === 'zipArchive' }), runExport(app, { scope: 'zip' })])

  await app.device.launch()
  expect(listStrayFiles(app, app.getProjectState())).toEqual([])
})

describe('a finished export', () => {
  async function exportAndWait (durationMs) {
    const clock = createManualClock({ startMs: 1800000000000 })
    const device = await createTestDevice({ clock })
    const services = await device.launch()
    const projectId = await seedProject(services)
    await seedClip(services, { projectId })
    const exportZip = () => exportAudio(services, { projectId, scope: 'zip' })
    const { path } = await exportZip()
    await clock.advance(durationMs)
    return { device, path, exportZip }
  }

  test.each([[23, true], [24, false]])('after %i hours, exists after a launch: %s', async (hourCount, isKept) => {
    const { device, path } = await exportAndWait(hourCount * HOUR_MS)

    await device.relaunch()

    expect(existsSync(path)).toBe(isKept)
  })

  test.each([[0.5, true], [1, false]])('after %s hours, exists after another export lacked space: %s', async (hourCount, isKept) => {
    const { device, path, exportZip } = await exportAndWait(hourCount * HOUR_MS)
    device.state.set({ freeByteCount: 0 })

    await exportZip().catch(() => {})

    expect(existsSync(path)).toBe(isKept)
  })
})
