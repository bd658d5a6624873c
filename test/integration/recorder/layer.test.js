import { seedClip, seedLayerGroup, seedProject } from '#dev/seed.js'
import { calibrateLatency } from '#src/actions/latency.js'
import { openTake, pauseTake, playTake, recordTake, saveTake } from '#src/actions/recording.js'
import { updateSettings } from '#src/actions/settings.js'
import { updateLayer } from '#src/project/commands/layers.js'
import { findLayerGroup, getLayers } from '#src/project/layerGroups.js'
import { capturePlayback, getPlayedSamples } from '#test/support/playback.js'
import { createLoopback, findOnsets, getAudioControls, launchRecorder, waitForTake } from '#test/support/recording.js'
import { waitUntil } from '#test/support/waitUntil.js'

const BACKING_CLICK_FRAMES = [12000, 60000]
const getBackingSample = (frame) => BACKING_CLICK_FRAMES.some((clickFrame) => frame >= clickFrame && frame < clickFrame + 48) ? 0.8 : 0

// A Lehmer generator, so that every run has the same jitter and noise.
function createRandom (seed) {
  return () => (seed = seed * 48271 % 2147483647) / 2147483647
}

async function launchWithBacking (clipOptions) {
  const app = await launchRecorder({ state: { earphones: 'wired' } })
  const projectId = await seedProject(app.services)
  const clip = await seedClip(app.services, { projectId, durationMs: 1500, getSample: getBackingSample, ...clipOptions })
  return { ...app, projectId, clip }
}

async function runLatencyTest (app, loopbackOptions) {
  const result = calibrateLatency(app.services)
  // The rejection of a failed test is awaited only after the loopback has run.
  result.catch(() => {})
  await waitUntil(getAudioControls(app).isRecording)
  await createLoopback(app, loopbackOptions)({ durationMs: 5600 })
  return result
}

// The positions of the saved layer's clicks, relative to the start of the backing clip.
async function saveAndFindLayerClicks (app) {
  const { clipId } = await saveTake(app.services)
  const projectState = await app.services.library.loadProject(app.projectId)
  const layers = getLayers(findLayerGroup(projectState, clipId))
  const getOffset = (id) => layers.find((layer) => layer.clipId === id).offsetFrame
  const audio = projectState.clips[clipId]
  const samples = await app.services.audioFiles.readSamples({ audio, startFrame: 0, frameCount: audio.frameCount })
  return findOnsets(samples, 3000).map((frame) => frame + getOffset(clipId) - getOffset(app.clip.id))
}

test.each([20, 137, 300])('after calibration, a click overdubbed through a %i ms round trip lands within 5 ms of the backing click', async (latencyMs) => {
  const app = await launchWithBacking()
  const random = createRandom(latencyMs * 7919)
  const createRoom = () => ({
    latencyMs,
    gain: 0.3,
    startDelayMs: 110 + 160 * random(),
    getJitterMs: () => 3 + 25 * random(),
    getInput: () => 0.06 * (random() - 0.5)
  })
  await runLatencyTest(app, createRoom())

  await openTake(app.services, { projectId: app.projectId, layerClipId: app.clip.id })
  await recordTake(app.services)
  await createLoopback(app, createRoom())({ durationMs: 2500 })

  const errorsMs = (await saveAndFindLayerClicks(app)).map((frame, index) => Math.abs(frame - BACKING_CLICK_FRAMES[index]) / 48)
  expect(errorsMs).toHaveLength(2)
  expect(Math.max(...errorsMs)).toBeLessThan(5)
}, 30000)

test('the measured latency is stored for the output in use, beside the other outputs', async () => {
  const app = await launchWithBacking()
  await updateSettings(app.services, { roundTripLatencyMsByRoute: { bluetooth: 250 } })

  await runLatencyTest(app, { latencyMs: 42, gain: 0.2 })

  expect(app.services.store.getState().settings.roundTripLatencyMsByRoute).toEqual({ bluetooth: 250, wired: 42 })
})

test('a latency test that hears only noise stores nothing', async () => {
  const app = await launchWithBacking()
  const random = createRandom(1)

  await expect(runLatencyTest(app, { gain: 0, getInput: () => random() - 0.5 })).rejects.toMatchObject({ code: 'recorder.latencyNotHeard' })

  expect(app.services.store.getState().settings.roundTripLatencyMsByRoute).toEqual({})
})

test('cancelling the latency test releases the microphone', async () => {
  const app = await launchWithBacking()
  const controller = new AbortController()
  const result = calibrateLatency(app.services, { signal: controller.signal })
  await waitUntil(getAudioControls(app).isRecording)

  controller.abort()

  await expect(result).rejects.toMatchObject({ name: 'AbortError' })
  expect(getAudioControls(app).isRecording()).toBe(false)
})

test('a layer stays aligned across a pause', async () => {
  const app = await launchWithBacking()
  await updateSettings(app.services, { roundTripLatencyMsByRoute: { wired: 80 } })
  await openTake(app.services, { projectId: app.projectId, layerClipId: app.clip.id })
  await recordTake(app.services)
  await createLoopback(app, { latencyMs: 80, startDelayMs: 120 })({ durationMs: 1000 })
  await pauseTake(app.services)

  await recordTake(app.services)
  await createLoopback(app, { latencyMs: 80, startDelayMs: 250 })({ durationMs: 1200 })

  expect(await saveAndFindLayerClicks(app)).toEqual([12000, 60000])
})

test('a layer over a delayed clip starts with the whole group and is aligned with that clip', async () => {
  const app = await launchWithBacking()
  const { services, projectId, clip } = app
  const firstClip = await seedClip(services, { projectId, amplitude: 0 })
  await seedLayerGroup(services, { projectId, clipIds: [firstClip.id, clip.id] })
  const [layerGroupId] = Object.keys((await services.library.loadProject(projectId)).layerGroups)
  await services.library.commitChanges({ projectId, command: updateLayer, parameters: { layerGroupId, clipId: clip.id, fields: { offsetFrame: 9000 } } })
  await openTake(services, { projectId, layerClipId: clip.id })

  await recordTake(services)
  await createLoopback(app)({ durationMs: 2000 })

  expect(await saveAndFindLayerClicks(app)).toEqual([12000, 60000])
  expect((await services.library.loadProject(projectId)).layerGroups[layerGroupId].offsetFrames).toEqual([0, 9000, 0])
})

test('the count-in of a layer clicks at the tempo of the clip, and stops where the backing begins', async () => {
  const app = await launchWithBacking({ fields: { tempo: { bpm: 240, beatsPerBar: 3, downbeatFrame: 0 } } })
  await updateSettings(app.services, { countInBarCount: 1 })
  await openTake(app.services, { projectId: app.projectId, layerClipId: app.clip.id })

  await recordTake(app.services)
  await createLoopback(app, { gain: 0 })({ durationMs: 2000 })

  const [left] = await getPlayedSamples(app, { startFrame: 0, frameCount: 96000 })
  expect(findOnsets(left)).toEqual([19201, 31201, 43201, 67200])
})

test('listening back to a layer plays the backing with it', async () => {
  const app = await launchWithBacking()
  await openTake(app.services, { projectId: app.projectId, layerClipId: app.clip.id })
  await recordTake(app.services)
  await createLoopback(app, { gain: 0 })({ durationMs: 1000 })
  await pauseTake(app.services)

  await playTake(app.services)

  expect(findOnsets((await capturePlayback(app, { durationMs: 500 }))[0])).toEqual([12000])
})

test('unplugging the earphones pauses a layer and its backing', async () => {
  const app = await launchWithBacking()
  await openTake(app.services, { projectId: app.projectId, layerClipId: app.clip.id })
  await recordTake(app.services)
  await createLoopback(app, { gain: 0 })({ durationMs: 700 })

  app.device.state.set({ earphones: 'none' })

  await waitForTake(app, { status: 'paused', problem: 'routeChanged' })
  expect(app.services.player.getStatus()).toBe('idle')
})

test('a layer over a clip whose file is missing is refused before anything is recorded', async () => {
  const { services, projectId, clip } = await launchWithBacking()
  await services.audioFiles.removeAudio(clip.filePath)

  await expect(openTake(services, { projectId, layerClipId: clip.id })).rejects.toMatchObject({ code: 'editor.audioMissing' })
})

test('a fourth layer needs the add-on before anything is recorded', async () => {
  const { services, projectId, clip } = await launchWithBacking()
  const otherClips = [await seedClip(services, { projectId }), await seedClip(services, { projectId })]
  await seedLayerGroup(services, { projectId, clipIds: [clip, ...otherClips].map(({ id }) => id) })

  await expect(openTake(services, { projectId, layerClipId: clip.id }))
    .rejects.toMatchObject({ code: 'project.entitlementRequired', details: { productId: 'unlimited_layers' } })
})
