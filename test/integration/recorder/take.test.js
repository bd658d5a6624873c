import { seedAudio, seedChain, seedClip, seedLayerGroup, seedProject } from '#dev/seed.js'
import {
  addTakeMarker, discardTake, leaveRecorder, openTake, pauseTake, playTake, prepareTakeForEditing, quickRecord, recordTake,
  redoTake, saveTake
} from '#src/actions/recording.js'
import { createRecorder } from '#src/recorder/createRecorder.js'
import { TAKE_LIMITS } from '#src/recorder/takeLimits.js'
import { capturePlayback } from '#test/support/playback.js'
import {
  feedCounter, getAudioControls, getTake, launchRecorder, listAllClips, saveAndInspect, startQuickRecord, waitForTake
} from '#test/support/recording.js'
import { waitUntil } from '#test/support/waitUntil.js'

test('recording stops under 200 MB free and keeps the take', async () => {
  const app = await startQuickRecord()
  app.device.state.set({ freeByteCount: 199e6 })

  feedCounter(app, { frameCount: 48000 })

  await waitForTake(app, { status: 'paused', problem: 'storageFull' })
  expect(await saveAndInspect(app)).toEqual({ frameCount: 48000, firstWrongFrame: -1 })
})

test('recording is refused under 200 MB free', async () => {
  const app = await startQuickRecord({ freeByteCount: 199e6 })

  expect(getTake(app)).toMatchObject({ status: 'ready', problem: 'storageFull' })
  expect([getAudioControls(app).isRecording(), app.device.listFiles()]).toEqual([false, []])
})

test('a take that was paused twice saves with less free space than its own size', async () => {
  const app = await startQuickRecord()
  for (const startFrame of [0, 96000]) {
    feedCounter(app, { startFrame, frameCount: 96000 })
    await pauseTake(app.services)
    await recordTake(app.services)
  }
  feedCounter(app, { startFrame: 192000, frameCount: 768 })
  app.device.state.set({ freeByteCount: 20000 })

  expect(await saveAndInspect(app)).toEqual({ frameCount: 192768, firstWrongFrame: -1 })
})

test('a failed append pauses the take and is retried, so that it leaves no gap', async () => {
  const app = await startQuickRecord()
  app.device.failAtCall({ callNumber: 3, matches: ({ methodName }) => methodName === 'write' })

  feedCounter(app, { frameCount: 19968 })

  await waitForTake(app, { status: 'paused', problem: 'writeFailed' })
  expect(await saveAndInspect(app)).toEqual({ frameCount: 19968, firstWrongFrame: -1 })
})

test('Record appends to the same file after a save that could neither commit nor move the file back', async () => {
  const app = await startQuickRecord()
  feedCounter(app, { frameCount: 5760 })
  const { library, audioFiles } = app.services
  jest.spyOn(library, 'commitChanges').mockImplementationOnce(async () => {
    jest.spyOn(audioFiles, 'moveAudio').mockRejectedValueOnce(new Error('EIO'))
    throw new Error('EIO')
  })
  await expect(saveTake(app.services)).rejects.toThrow('EIO')

  await recordTake(app.services)
  feedCounter(app, { startFrame: 5760, frameCount: 9984 })
  await waitUntil(() => app.device.listFiles().some((path) => path.startsWith('takes/')))

  expect(await saveAndInspect(app)).toEqual({ frameCount: 15744, firstWrongFrame: -1 })
})

test('a recorder error keeps what was captured', async () => {
  const app = await startQuickRecord()
  feedCounter(app, { frameCount: 9984 })

  getAudioControls(app).emitRecorderError('Stream closed')

  await waitForTake(app, { status: 'paused', problem: 'recorderError' })
  expect(await saveAndInspect(app)).toEqual({ frameCount: 9984, firstWrongFrame: -1 })
})

test('a microphone that fails to start is reported, and releases the audio session', async () => {
  const app = await launchRecorder()
  getAudioControls(app).failNextStart('Failed to start stream')

  await quickRecord(app.services)

  expect(getTake(app)).toMatchObject({ status: 'ready', problem: 'startFailed' })
  expect(getAudioControls(app).getSession().hasAudioFocus).toBe(false)
})

test('a take warns before its length limit, stops exactly at it and cannot be resumed', async () => {
  const app = await launchRecorder()
  app.services.recorder = createRecorder(app.services, { limits: { ...TAKE_LIMITS, warningFrameCount: 9000, maxFrameCount: 19968 } })
  await quickRecord(app.services)

  feedCounter(app, { frameCount: 9984 })
  expect(getTake(app)).toMatchObject({ status: 'recording', isNearLimit: true })
  feedCounter(app, { startFrame: 9984, frameCount: 19968 })
  await waitForTake(app, { status: 'paused' })
  await recordTake(app.services)

  expect(getTake(app)).toMatchObject({ status: 'paused', problem: 'lengthLimit' })
  expect(await saveAndInspect(app)).toEqual({ frameCount: 19968, firstWrongFrame: -1 })
})

test('Redo take keeps nothing of the first attempt, not even its final buffer', async () => {
  const app = await startQuickRecord()
  getAudioControls(app).feedTone({ durationSeconds: 1 })

  await redoTake(app.services)
  feedCounter(app, { frameCount: 5760 })

  expect(await saveAndInspect(app)).toEqual({ frameCount: 5760, firstWrongFrame: -1 })
  expect(app.device.listFiles().filter((path) => path.endsWith('.wav'))).toHaveLength(1)
})

test('pressing Save twice creates one clip', async () => {
  const app = await startQuickRecord()
  feedCounter(app, { frameCount: 5760 })

  await Promise.all([saveTake(app.services), saveTake(app.services)])

  expect(await listAllClips(app)).toHaveLength(1)
})

test('Discard removes the file and the record', async () => {
  const app = await startQuickRecord()
  feedCounter(app, { frameCount: 9984 })

  await discardTake(app.services)

  expect(app.device.listFiles()).toEqual([])
  expect(await app.services.database.listKeys('take/')).toEqual([])
})

test('a take is offered for recovery when the Recorder closes without a decision', async () => {
  const app = await startQuickRecord()
  feedCounter(app, { frameCount: 9984 })

  await leaveRecorder(app.services)

  expect(app.services.store.getState().recorder).toMatchObject({ take: null, recoveredTakes: [{ frameCount: 9984 }] })
})

test('markers are saved at the frames where they were added', async () => {
  const app = await startQuickRecord()
  feedCounter(app, { frameCount: 9216 })
  await addTakeMarker(app.services)
  feedCounter(app, { frameCount: 4608 })
  await addTakeMarker(app.services)

  await saveTake(app.services)

  expect((await listAllClips(app))[0].markerFrames).toEqual([9216, 13824])
})

test('pure silence is reported after two seconds, until sound arrives', async () => {
  const app = await startQuickRecord()
  const { feedTone } = getAudioControls(app)

  feedTone({ durationSeconds: 2.2, amplitude: 0 })
  expect(getTake(app).isSilent).toBe(true)
  feedTone({ durationSeconds: 0.2, amplitude: 0.001 })
  expect(getTake(app).isSilent).toBe(false)
})

test('a paused take can be listened to', async () => {
  const app = await startQuickRecord()
  getAudioControls(app).feedSamples(new Float32Array(24000).fill(0.25))
  await pauseTake(app.services)

  await playTake(app.services)

  const [left] = await capturePlayback(app, { durationMs: 400 })
  expect(left[12000]).toBeCloseTo(0.25, 3)
})

test('a trimmed take replaces the original, and Record appends to it', async () => {
  const app = await startQuickRecord()
  getAudioControls(app).feedTone({ durationSeconds: 1 })
  await prepareTakeForEditing(app.services)
  const audio = await seedAudio(app.services, { frameCount: 3000, getSample: (frame) => frame / 32767 })

  await app.services.recorder.replaceTakeAudio({ audio, tempo: null, markerFrames: [], trimmedStartFrameCount: 100 })
  await recordTake(app.services)
  feedCounter(app, { startFrame: 3000, frameCount: 4992 })

  expect(await saveAndInspect(app)).toEqual({ frameCount: 7992, firstWrongFrame: -1 })
  expect(app.device.listFiles().filter((path) => path.startsWith('takes/'))).toEqual([])
})

test('a take whose project was deleted is saved to the Inbox', async () => {
  const app = await launchRecorder()
  const projectId = await seedProject(app.services)
  await openTake(app.services, { projectId })
  await recordTake(app.services)
  feedCounter(app, { frameCount: 5760 })
  await app.services.library.deleteProject(projectId)

  await saveTake(app.services)

  expect(await app.services.library.loadSummaries()).toMatchObject([{ isInbox: true, clipCount: 1 }])
})

test('Re-record replaces the audio of a clip and keeps its edge and group, as one undo step', async () => {
  const app = await launchRecorder()
  const { services } = app
  const projectId = await seedProject(services)
  const clipIds = [(await seedClip(services, { projectId, name: 'Verse' })).id, (await seedClip(services, { projectId })).id]
  await seedChain(services, { projectId, clipIds })
  await seedLayerGroup(services, { projectId, clipIds })
  const before = await services.library.loadProject(projectId)
  await openTake(services, { projectId, replaceClipId: clipIds[0] })
  await recordTake(services)
  feedCounter(app, { frameCount: 5760 })

  await saveTake(services)

  const after = await services.library.loadProject(projectId)
  expect(after.clips[clipIds[0]]).toMatchObject({ name: 'Verse', frameCount: 5760 })
  expect([after.edges, after.layerGroups]).toEqual([before.edges, before.layerGroups])
  await services.library.undo(projectId)
  expect((await services.library.loadProject(projectId)).clips).toEqual(before.clips)
})
