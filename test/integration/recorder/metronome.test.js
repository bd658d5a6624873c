import { seedProject } from '#dev/seed.js'
import { openTake, pauseTake, quickRecord, recordTake, saveTake, setMetronome } from '#src/actions/recording.js'
import { updateSettings } from '#src/actions/settings.js'
import { advancePlayback, getPlayedSamples } from '#test/support/playback.js'
import { createLoopback, findOnsets, getAudioControls, getTake, launchRecorder, listAllClips } from '#test/support/recording.js'
import { waitUntil } from '#test/support/waitUntil.js'

async function openWithMetronome ({ state, settings = { metronomeOutput: 'speaker' }, metronome }) {
  const app = await launchRecorder({ state })
  await updateSettings(app.services, settings)
  const projectId = await seedProject(app.services)
  await openTake(app.services, { projectId })
  await setMetronome(app.services, { isEnabled: true, bpm: 120, ...metronome })
  return { ...app, projectId }
}

// A click is a sine wave, so its first audible sample is one frame after its start.
const findClicks = (samples, threshold) => findOnsets(samples, threshold).map((frame) => frame - 1)

async function saveAndFindClicks (app) {
  await saveTake(app.services)
  const [clip] = await listAllClips(app)
  const samples = await app.services.audioFiles.readSamples({ audio: clip, startFrame: 0, frameCount: clip.frameCount })
  return { clip, samples, clickFrames: findClicks(samples, 300) }
}

test.each([[30, 300], [97, 970], [300, 3000]])('at %i BPM click n starts within one frame of n x 60 / BPM for 10 minutes', async (bpm, clickCount) => {
  const app = await launchRecorder()
  const startBuffer = jest.spyOn(app.device.platform.audioOutput, 'startBuffer')
  await openTake(app.services, { projectId: await seedProject(app.services) })
  await setMetronome(app.services, { isEnabled: true, bpm })

  await advancePlayback(app, { durationMs: 600000 })

  const startFrames = startBuffer.mock.calls.slice(0, clickCount).map(([{ startFrame }]) => startFrame)
  const errors = startFrames.map((frame, index) => Math.abs(frame - startFrames[0] - index * 60 * 48000 / bpm))
  expect(errors).toHaveLength(clickCount)
  expect(Math.max(...errors)).toBeLessThan(1)
})

test('the metronome sounds before recording starts, with an accent on the first beat of each bar', async () => {
  const app = await openWithMetronome({ metronome: { beatsPerBar: 3 } })

  await advancePlayback(app, { durationMs: 2000 })

  const [left] = await getPlayedSamples(app, { startFrame: 0, frameCount: 96000 })
  const clickFrames = findClicks(left)
  expect(clickFrames).toEqual([7200, 31200, 55200, 79200])
  expect(clickFrames.map((frame) => Math.max(...left.subarray(frame, frame + 100)) > 0.5)).toEqual([true, false, false, true])
})

test('acceptance check 9: a click set to earphones is not in the recording when none are connected', async () => {
  const app = await openWithMetronome({ settings: { metronomeOutput: 'earphones' } })
  await recordTake(app.services)

  await createLoopback(app)({ durationMs: 2000 })

  const { samples } = await saveAndFindClicks(app)
  expect(samples.length).toBe(96768)
  expect(samples.some((sample) => sample !== 0)).toBe(false)
})

test.each(['ios', 'android'])('on %s, unplugging the earphones during a take mutes the click', async (os) => {
  const app = await openWithMetronome({ state: { os, earphones: 'wired' }, settings: { metronomeOutput: 'earphones' } })
  await recordTake(app.services)
  const run = createLoopback(app, { gain: 0 })
  await run({ durationMs: 700 })

  app.device.state.set({ earphones: 'none' })
  await run({ durationMs: 2000 })

  const [left] = await getPlayedSamples(app, { startFrame: 0, frameCount: 120000 })
  expect(findClicks(left)).toEqual([7200, 31200])
  expect(getTake(app).status).toBe('recording')
})

test('the clip remembers its tempo, with the first downbeat where the click was heard', async () => {
  const app = await openWithMetronome({ settings: { metronomeOutput: 'speaker', roundTripLatencyMsByRoute: { speaker: 100 } } })
  await recordTake(app.services)

  await createLoopback(app, { latencyMs: 100, startDelayMs: 50 })({ durationMs: 1000 })

  const { clip, clickFrames } = await saveAndFindClicks(app)
  expect(clip.tempo).toEqual({ bpm: 120, beatsPerBar: 4, downbeatFrame: 9600 })
  expect(clickFrames).toEqual([9600, 33600])
})

test('the count-in is not part of the clip, which begins on the downbeat', async () => {
  const app = await openWithMetronome({ settings: { metronomeOutput: 'speaker', countInBarCount: 1 }, metronome: { beatsPerBar: 2 } })
  await recordTake(app.services)
  const run = createLoopback(app, { startDelayMs: 130 })

  await run({ durationMs: 900 })
  expect(getTake(app)).toMatchObject({ status: 'countingIn', hasAudio: false })
  await run({ durationMs: 900 })

  const { clip, clickFrames } = await saveAndFindClicks(app)
  expect(clip.tempo).toEqual({ bpm: 120, beatsPerBar: 2, downbeatFrame: 0 })
  expect(clickFrames).toEqual([0, 24000])
})

test('the beats stay regular across a pause', async () => {
  const app = await openWithMetronome({})
  await recordTake(app.services)
  await createLoopback(app)({ durationMs: 900 })
  await pauseTake(app.services)

  await recordTake(app.services)
  await createLoopback(app, { startDelayMs: 70 })({ durationMs: 1000 })

  expect((await saveAndFindClicks(app)).clickFrames).toEqual([7200, 31200, 55200, 79200])
})

test('the beats stay regular across a route change, whose gap becomes silence', async () => {
  const app = await openWithMetronome({})
  await recordTake(app.services)
  await createLoopback(app)({ durationMs: 700 })
  const start = jest.spyOn(app.device.platform.microphone, 'start')

  app.device.state.set({ earphones: 'wired' })
  await waitUntil(() => start.mock.calls.length === 1)
  await createLoopback(app, { startDelayMs: 200 })({ durationMs: 900 })

  expect((await saveAndFindClicks(app)).clickFrames).toEqual([7200, 31200, 55200, 79200])
})

test('a metronome that is turned on during Quick Record gives the clip its tempo', async () => {
  const app = await launchRecorder()
  await updateSettings(app.services, { metronomeOutput: 'speaker', defaultBpm: 90 })
  await quickRecord(app.services)
  getAudioControls(app).feedSamples(new Float32Array(9216))

  await setMetronome(app.services, { isEnabled: true })
  await createLoopback(app)({ durationMs: 500 })

  const { clip, clickFrames } = await saveAndFindClicks(app)
  expect(clip.tempo).toEqual({ bpm: 90, beatsPerBar: 4, downbeatFrame: 16416 })
  expect(clickFrames).toEqual([16416])
})

test('Record on a map opens with the last metronome state of that project, also after a restart', async () => {
  const app = await openWithMetronome({ metronome: { bpm: 97, beatsPerBar: 3 } })

  await openTake(await app.device.relaunch(), { projectId: app.projectId })

  expect(getTake(app)).toMatchObject({ status: 'ready', metronome: { isEnabled: true, bpm: 97, beatsPerBar: 3 } })
})
