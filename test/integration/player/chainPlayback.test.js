import { rm, truncate, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import {
  checkProjectAudio, pausePlayback, playChain, playClip, seekPlayback, setLoop, toggleClip, togglePause
} from '#src/actions/playback.js'
import { deleteClips, moveClips, updateClip } from '#src/project/commands/clips.js'
import { selectIsAudioUnavailable } from '#src/store/playback.js'
import { setDownloadingClipIds } from '#src/store/sync.js'
import { advancePlayback, capturePlayback, getPlayedSamples } from '#test/support/playback.js'
import {
  createConstant, createNoise, createProjectApp, getLargestDifference, getLargestStep, getLastAudibleFrame, getPeak,
  isAudible, measureFrequencyHz, quantize, readChannels, sliceSeconds
} from './support.js'

// Both tones start and end away from zero, so a plain join would step by about 0.5. Their own slope is below 0.03.
const createTone = (frequencyHz, phase) => (frame) => 0.5 * Math.sin(2 * Math.PI * frequencyHz * frame / 48000 + phase)
const CLIP_A = { durationMs: 4000, getSample: createTone(220, Math.PI / 2) }
const CLIP_B = { durationMs: 3000, getSample: createTone(330, -Math.PI / 2) }
const MAX_STEP = 0.03
const LEVEL_CLIPS = [0.1, 0.2, 0.3].map((level) => ({ durationMs: 1000, getSample: createConstant(level) }))

const getFilePath = (app, clip) => join(app.device.documentsDirectory, clip.filePath)

describe('a chain', () => {
  test('acceptance check 4: A (4 s) then B (3 s) play for 7 s minus one crossfade, with no click at the join', async () => {
    const app = await createProjectApp({ clipOptions: [CLIP_A, CLIP_B], isChained: true })

    await playChain(app.services, { projectId: app.projectId })
    const [left] = await capturePlayback(app, { durationMs: 7500 })

    expect(measureFrequencyHz(sliceSeconds(left, 0, 3.9))).toBe(220)
    expect(measureFrequencyHz(sliceSeconds(left, 4, 6.9))).toBe(330)
    expect(getLastAudibleFrame(left) + 1).toBe(334560)
    expect(getLargestStep(left.subarray(0, 334560))).toBeLessThan(MAX_STEP)
  })

  test('acceptance check 5: with Loop on, A starts again after B, with no step at the loop point', async () => {
    const app = await createProjectApp({ clipOptions: [CLIP_A, CLIP_B], isChained: true })
    await setLoop(app.services, { projectId: app.projectId, isLooping: true })

    await playChain(app.services, { projectId: app.projectId })
    const [left] = await capturePlayback(app, { durationMs: 9000 })

    expect(getLargestDifference(quantize(left.subarray(333120 + 1440)), quantize(left.subarray(1440)))).toBe(0)
    expect(getLargestStep(left)).toBeLessThan(MAX_STEP)
    expect(app.getPlayback().currentClipId).toBe(app.clipIds[0])
  })

  test('crossfades with equal power', async () => {
    const app = await createProjectApp({
      clipOptions: [0, 1].map((audibleChannel) => ({ channels: 2, getSample: (_, channel) => channel === audibleChannel ? 0.5 : 0 })),
      isChained: true
    })

    await playChain(app.services, { projectId: app.projectId })
    const [left, right] = await capturePlayback(app, { frameCount: 49000 })

    expect(getPeak(left.map((sample, frame) => Math.hypot(sample, right[frame]) - 0.5))).toBeLessThan(0.0001)
    expect(left[47280]).toBeCloseTo(0.353, 3)
  })

  test('reports the sounding clip and the edge that led to it', async () => {
    const app = await createProjectApp({ clipOptions: LEVEL_CLIPS, isChained: true })

    await playChain(app.services, { projectId: app.projectId })
    await advancePlayback(app, { durationMs: 1020 })

    expect(app.getPlayback()).toMatchObject({ previousClipId: app.clipIds[0], currentClipId: app.clipIds[1], soundingClipIds: [app.clipIds[1]] })
  })

  test('starts from any of its clips', async () => {
    const app = await createProjectApp({ clipOptions: LEVEL_CLIPS, isChained: true })

    await playChain(app.services, { projectId: app.projectId, fromClipId: app.clipIds[1] })
    const [left] = await capturePlayback(app, { durationMs: 1600 })

    expect([left[24000], left[72000]]).toEqual([expect.closeTo(0.2, 3), expect.closeTo(0.3, 3)])
  })

  test('repeats a clip by its repeat count', async () => {
    const app = await createProjectApp({ clipOptions: LEVEL_CLIPS.slice(0, 2), isChained: true })
    await app.commit(updateClip, { clipId: app.clipIds[0], fields: { repeatCount: 2 } })

    await playChain(app.services, { projectId: app.projectId })
    const [left] = await capturePlayback(app, { durationMs: 3000 })

    expect([left[24000], left[72000], left[120000]]).toEqual([expect.closeTo(0.1, 3), expect.closeTo(0.1, 3), expect.closeTo(0.2, 3)])
  })

  test('is refused with a reason when there is none', async () => {
    const app = await createProjectApp({ clipOptions: LEVEL_CLIPS })

    await expect(playChain(app.services, { projectId: app.projectId })).rejects.toMatchObject({ code: 'player.noChain' })
  })
})

describe('a clip', () => {
  test('plays every sample unchanged across chunk boundaries', async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 5000, channels: 2, getSample: createNoise(0.9) }] })

    await playClip(app.services, { projectId: app.projectId, clipId: app.clipIds[0] })
    const [, right] = await capturePlayback(app, { durationMs: 5000 })

    expect(getLargestDifference(quantize(right), (await readChannels(app, app.clips[0]))[1])).toBe(0)
  })

  test('reads less than 3 s of a long file to start', async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 20000, getSample: createConstant(0.1) }] })
    app.device.calls.length = 0

    await playClip(app.services, { projectId: app.projectId, clipId: app.clipIds[0] })
    await app.services.player.waitForRefill()

    const readByteCounts = app.device.calls.filter(({ methodName }) => methodName === 'read').map(({ args }) => args[1])
    expect(readByteCounts.reduce((total, byteCount) => total + byteCount)).toBe(264044)
  })

  test('suspends the audio context at its end', async () => {
    const app = await createProjectApp({ clipOptions: LEVEL_CLIPS.slice(0, 1) })

    await playClip(app.services, { projectId: app.projectId, clipId: app.clipIds[0] })
    await advancePlayback(app, { durationMs: 2000 })

    expect([app.getPlayback().status, app.controls.isRunning()]).toEqual(['idle', false])
  })

  test('pauses at a second tap', async () => {
    const app = await createProjectApp({ clipOptions: [CLIP_A] })
    const parameters = { projectId: app.projectId, clipId: app.clipIds[0] }

    await toggleClip(app.services, parameters)
    await toggleClip(app.services, parameters)

    expect(app.getPlayback().status).toBe('paused')
  })

  test('pauses and resumes without a click, from the paused position', async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 2000, getSample: (frame) => frame / 192000 }] })
    await playClip(app.services, { projectId: app.projectId, clipId: app.clipIds[0] })
    await advancePlayback(app, { durationMs: 1040 })

    pausePlayback(app.services)
    await advancePlayback(app, { durationMs: 500 })
    await togglePause(app.services)
    const [resumed] = await capturePlayback(app, { durationMs: 500 })

    const [whole] = await getPlayedSamples(app, { startFrame: 0, frameCount: app.controls.getCurrentFrame() })
    expect(resumed[19200]).toBeCloseTo(0.35, 4)
    expect(getLargestStep(whole)).toBeLessThan(0.001)
  })

  test('seeks to the exact frame', async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 3000, getSample: createNoise(0.5) }] })
    await playClip(app.services, { projectId: app.projectId, clipId: app.clipIds[0] })
    await advancePlayback(app, { durationMs: 300 })

    await seekPlayback(app.services, { positionFrame: 100001 })
    const [left] = await capturePlayback(app, { durationMs: 500 })

    const [source] = await readChannels(app, app.clips[0])
    expect(getLargestDifference(quantize(left.subarray(1000)), source.subarray(101001))).toBe(0)
  })

  test('loses no sample in an underrun', async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 5000, getSample: (frame) => 0.1 + frame / 480000 }] })
    await playClip(app.services, { projectId: app.projectId, clipId: app.clipIds[0] })
    await app.services.player.waitForRefill()

    // The clock does not wait for the refill here, so it passes the 2.75 s that are scheduled.
    await app.controls.advance({ frameCount: 192000 })
    const [left] = await capturePlayback(app, { durationMs: 8000 })

    expect(getPeak(sliceSeconds(left, 2.8, 3.9))).toBe(0)
    const [source] = await readChannels(app, app.clips[0])
    expect(getLargestDifference(source, quantize(left.filter(isAudible)))).toBe(0)
  })
})

describe('a change during playback', () => {
  test('that does not affect the sound leaves every sample as it is', async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 2000, getSample: createNoise(0.5) }, CLIP_B], isChained: true })
    await playChain(app.services, { projectId: app.projectId })
    await advancePlayback(app, { durationMs: 500 })

    await app.commit(moveClips, { positions: [{ clipId: app.clipIds[0], x: 500, y: 500 }] })
    const [left] = await capturePlayback(app, { durationMs: 1500 })

    expect(getLargestDifference(quantize(left), (await readChannels(app, app.clips[0]))[0])).toBe(0)
  })

  test('that turns Loop on continues seamlessly and then repeats', async () => {
    const app = await createProjectApp({ clipOptions: [{ durationMs: 1000, getSample: createNoise(0.5) }] })
    await playClip(app.services, { projectId: app.projectId, clipId: app.clipIds[0] })
    await advancePlayback(app, { durationMs: 300 })

    await setLoop(app.services, { projectId: app.projectId, isLooping: true })
    const [left] = await capturePlayback(app, { durationMs: 1900 })

    const [source] = await readChannels(app, app.clips[0])
    expect(getLargestDifference(quantize(left.subarray(0, 46560)), source)).toBeLessThanOrEqual(1)
    expect(getLargestDifference(quantize(left.subarray(48000)), source.subarray(1440))).toBe(0)
  })

  test('that deletes the sounding first clip continues with its successor', async () => {
    const app = await createProjectApp({ clipOptions: LEVEL_CLIPS, isChained: true })
    await playChain(app.services, { projectId: app.projectId })
    await advancePlayback(app, { durationMs: 200 })

    await app.commit(deleteClips, { clipIds: [app.clipIds[0]] })
    const [left] = await capturePlayback(app, { durationMs: 800 })

    expect(left[24000]).toBeCloseTo(0.2, 3)
    expect(getLargestStep(left)).toBeLessThan(0.001)
  })

  test('that deletes a later clip removes it from what was already scheduled', async () => {
    const app = await createProjectApp({ clipOptions: LEVEL_CLIPS, isChained: true })
    await playChain(app.services, { projectId: app.projectId })
    await advancePlayback(app, { durationMs: 200 })

    await app.commit(deleteClips, { clipIds: [app.clipIds[2]] })
    const [left] = await capturePlayback(app, { durationMs: 3000 })

    expect(getLastAudibleFrame(left) + 1).toBe(94560)
  })

  test('that deletes the project stops it', async () => {
    const app = await createProjectApp({ clipOptions: [CLIP_A, CLIP_B], isChained: true })
    await playChain(app.services, { projectId: app.projectId })

    await app.services.library.deleteProject(app.projectId)

    expect(app.getPlayback()).toMatchObject({ status: 'idle', source: null })
  })
})

describe.each([
  ['missing', (path) => rm(path)],
  ['truncated', (path) => truncate(path, 1000)],
  ['overwritten', (path) => writeFile(path, Buffer.alloc(96044, 90))]
])('a clip whose file is %s', (_, damageFile) => {
  test('is skipped in a chain with a message, and flagged', async () => {
    const app = await createProjectApp({ clipOptions: LEVEL_CLIPS, isChained: true })
    await damageFile(getFilePath(app, app.clips[1]))

    await playChain(app.services, { projectId: app.projectId })
    const [left] = await capturePlayback(app, { durationMs: 2500 })

    expect([left[24000], left[72000], getLastAudibleFrame(left) + 1]).toEqual([expect.closeTo(0.1, 3), expect.closeTo(0.3, 3), 94560])
    expect(app.getNotice()).toMatchObject({ messageKey: 'player.skippedClips', values: { name: 'B', count: 1 } })
    expect(selectIsAudioUnavailable(app.services.store.getState(), app.clips[1])).toBe(true)
  })

  test('does not play on its own', async () => {
    const app = await createProjectApp({ clipOptions: LEVEL_CLIPS.slice(0, 1) })
    await damageFile(getFilePath(app, app.clips[0]))

    await playClip(app.services, { projectId: app.projectId, clipId: app.clipIds[0] })

    expect([app.getPlayback().status, app.getNotice().messageKey]).toEqual(['idle', 'player.skippedClips'])
  })
})

test('a clip that is downloading is skipped without being flagged, and joins the playing chain when it arrives', async () => {
  const app = await createProjectApp({ clipOptions: LEVEL_CLIPS, isChained: true })
  const setDownloads = (clipIds) => app.services.store.dispatch(setDownloadingClipIds({ projectId: app.projectId, clipIds }))
  setDownloads([app.clipIds[1]])
  await playChain(app.services, { projectId: app.projectId })
  const { frameCount, unavailableFilePaths } = app.getPlayback()

  setDownloads([])
  const [left] = await capturePlayback(app, { durationMs: 1600 })

  expect([frameCount, unavailableFilePaths, left[72000]]).toEqual([94560, {}, expect.closeTo(0.2, 3)])
})

test.each([null, 'key-from-a-backup'])('checking a local project flags only the clip whose file is missing, with remoteKey %s', async (remoteKey) => {
  const app = await createProjectApp({ clipOptions: LEVEL_CLIPS.map((options) => ({ ...options, fields: { remoteKey } })) })
  await rm(getFilePath(app, app.clips[2]))

  await checkProjectAudio(app.services, { projectId: app.projectId })

  expect(app.getPlayback().unavailableFilePaths).toEqual({ [app.clips[2].filePath]: true })
})

test('a read failure on an intact file stops playback with a message and flags nothing', async () => {
  const app = await createProjectApp({ clipOptions: [CLIP_A] })
  app.device.failAtCall({ matches: ({ methodName }) => methodName === 'read' })

  await playClip(app.services, { projectId: app.projectId, clipId: app.clipIds[0] })

  expect(app.getNotice().messageKey).toBe('player.errors.playbackFailed')
  expect(app.getPlayback()).toEqual(expect.objectContaining({ status: 'idle', unavailableFilePaths: {} }))
})
