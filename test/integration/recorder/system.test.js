import { pauseTake, quickRecord, recordIfPermitted, recordTake } from '#src/actions/recording.js'
import { STALL_CHECK_INTERVAL_MS } from '#src/recorder/stallDetector.js'
import { createManualClock } from '#test/support/manualClock.js'
import { feedCounter, getAudioControls, getTake, launchRecorder, saveAndInspect, startQuickRecord, waitForTake } from '#test/support/recording.js'
import { waitUntil } from '#test/support/waitUntil.js'

describe.each(['ios', 'android'])('on %s', (os) => {
  test('a take that was paused and resumed has every frame once, the final partial buffers included', async () => {
    const app = await startQuickRecord({ os })
    feedCounter(app, { frameCount: 9984 })
    await pauseTake(app.services)
    await recordTake(app.services)
    feedCounter(app, { startFrame: 9984, frameCount: 6912 })

    expect(await saveAndInspect(app)).toEqual({ frameCount: 16896, firstWrongFrame: -1 })
  })

  test('an interruption pauses the take and says why, and Record appends to it', async () => {
    const app = await startQuickRecord({ os })
    feedCounter(app, { frameCount: 9984 })

    app.device.state.set({ isInterrupted: true })
    await waitForTake(app, { status: 'paused', problem: 'interrupted' })
    app.device.state.set({ isInterrupted: false })
    expect(getAudioControls(app).isRecording()).toBe(false)
    await recordTake(app.services)
    feedCounter(app, { startFrame: 9984, frameCount: 4992 })

    expect(await saveAndInspect(app)).toEqual({ frameCount: 14976, firstWrongFrame: -1 })
  })

  test('a blocked microphone creates no file, and recording starts once it has been allowed in Settings', async () => {
    const app = await startQuickRecord({ os, microphonePermission: 'blocked' })
    expect(getTake(app)).toMatchObject({ status: 'ready', permission: 'blocked' })
    expect(app.device.listFiles()).toEqual([])

    app.device.state.set({ microphonePermission: 'granted' })
    await recordIfPermitted(app.services)

    expect(getTake(app)).toMatchObject({ status: 'recording', permission: 'granted' })
  })
})

test('an iOS route change reopens the input and continues the take', async () => {
  const app = await startQuickRecord({ os: 'ios' })
  const start = jest.spyOn(app.device.platform.microphone, 'start')
  feedCounter(app, { frameCount: 9984 })

  app.device.state.set({ earphones: 'bluetooth' })
  await waitUntil(() => start.mock.calls.length === 1)
  feedCounter(app, { startFrame: 9984, frameCount: 19968 })

  expect(getTake(app).status).toBe('recording')
  expect(await saveAndInspect(app)).toEqual({ frameCount: 29952, firstWrongFrame: -1 })
})

test('an Android route change drops the buffer that has the wrong speed, and the take continues', async () => {
  const app = await startQuickRecord({ os: 'android' })
  const start = jest.spyOn(app.device.platform.microphone, 'start')
  feedCounter(app, { frameCount: 9216 })
  await waitUntil(() => app.services.recorder.getSession().getInput().frameCount === 9216)

  app.device.state.set({ earphones: 'bluetooth' })
  feedCounter(app, { startFrame: 9216, frameCount: 12000 })
  await waitUntil(() => start.mock.calls.length === 1)
  feedCounter(app, { startFrame: 9216, frameCount: 19968 })

  expect(getAudioControls(app).getSession().recordingNotification).not.toBeNull()
  expect(await saveAndInspect(app)).toEqual({ frameCount: 29184, firstWrongFrame: -1 })
})

test('stopping the microphone discards less than 8 ms', async () => {
  const app = await startQuickRecord()

  feedCounter(app, { frameCount: 9215 })

  expect(await saveAndInspect(app)).toEqual({ frameCount: 8832, firstWrongFrame: -1 })
})

test('a recorder error is reported after a resume too', async () => {
  const app = await startQuickRecord()
  await pauseTake(app.services)
  await recordTake(app.services)

  getAudioControls(app).emitRecorderError('Stream closed')

  await waitForTake(app, { problem: 'recorderError' })
})

test('the first Quick Record asks for the microphone and then records', async () => {
  const app = await startQuickRecord({ microphonePermission: 'denied' })

  expect(getTake(app).status).toBe('recording')
})

test('a permission prompt that fails leaves the take ready, with the permission to ask for', async () => {
  const app = await launchRecorder({ state: { os: 'android', microphonePermission: 'denied' } })
  jest.spyOn(app.device.platform.permissions, 'requestMicrophone').mockRejectedValue(new Error('E_INVALID_ACTIVITY'))

  await quickRecord(app.services)

  expect(getTake(app)).toMatchObject({ status: 'ready', permission: 'denied' })
})

test('Quick Record starts the microphone within the tap, before anything is awaited', async () => {
  const app = await launchRecorder()

  const completion = quickRecord(app.services)

  expect(getAudioControls(app).isRecording()).toBe(true)
  await completion
})

test('a permission that is gone since the launch is reported as such, not as a failure to start', async () => {
  const app = await launchRecorder()
  app.device.state.set({ microphonePermission: 'blocked' })

  await quickRecord(app.services)

  expect(getTake(app)).toMatchObject({ status: 'ready', permission: 'blocked', problem: null })
})

test('iOS records in measurement mode without the Bluetooth microphone, and returns to playback afterwards', async () => {
  const app = await startQuickRecord({ os: 'ios' })
  const { getSession } = getAudioControls(app)
  expect(getSession().options).toEqual({ iosCategory: 'playAndRecord', iosMode: 'measurement', iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'] })

  await pauseTake(app.services)

  expect(getSession()).toMatchObject({ options: { iosCategory: 'playback', iosMode: 'default' }, hasAudioFocus: false })
})

test('Android shows the recording notification until its Pause button is pressed', async () => {
  const app = await startQuickRecord({ os: 'android' })
  const { getSession, pressRecordingNotificationPause } = getAudioControls(app)
  app.device.state.set({ appState: 'background' })
  feedCounter(app, { frameCount: 9984 })
  expect(getSession().recordingNotification).toMatchObject({ title: 'Recording', pauseActionTitle: 'Pause' })

  pressRecordingNotificationPause()

  await waitForTake(app, { status: 'paused', problem: null, audio: { frameCount: 9984 } })
  expect(getSession().recordingNotification).toBeNull()
})

test('a notification that cannot be hidden does not prevent Save', async () => {
  const app = await startQuickRecord({ os: 'android' })
  feedCounter(app, { frameCount: 5760 })
  jest.spyOn(app.device.platform.audioSession, 'hideRecordingNotification').mockRejectedValue(new Error('No context'))

  expect(await saveAndInspect(app)).toEqual({ frameCount: 5760, firstWrongFrame: -1 })
})

test('iOS deactivates an idle session in the background, so that the music of another app resumes', async () => {
  const app = await startQuickRecord({ os: 'ios' })
  const setActivity = jest.spyOn(app.device.modules.loadAudioApi().AudioManager, 'setAudioSessionActivity')
  await pauseTake(app.services)

  app.device.state.set({ appState: 'background' })

  expect(setActivity.mock.calls).toEqual([[false]])
})

test('iOS keeps recording in the background', async () => {
  const app = await startQuickRecord({ os: 'ios' })

  app.device.state.set({ appState: 'background' })
  feedCounter(app, { frameCount: 9984 })

  expect(await saveAndInspect(app)).toEqual({ frameCount: 9984, firstWrongFrame: -1 })
})

describe('a microphone that stops delivering buffers', () => {
  async function startStalledTake () {
    const clock = createManualClock()
    const app = await launchRecorder({ clock })
    await quickRecord(app.services)
    feedCounter(app, { frameCount: 9984 })
    const start = jest.spyOn(app.device.platform.microphone, 'start')
    await clock.advance(2 * STALL_CHECK_INTERVAL_MS)
    return { app, clock, start }
  }

  test('is restarted, and the take continues', async () => {
    const { app, clock, start } = await startStalledTake()

    feedCounter(app, { startFrame: 9984, frameCount: 9984 })
    await clock.advance(STALL_CHECK_INTERVAL_MS)

    expect([start.mock.calls.length, getTake(app).status]).toEqual([1, 'recording'])
    expect(await saveAndInspect(app)).toEqual({ frameCount: 19968, firstWrongFrame: -1 })
  })

  test('pauses the take and says so when the restart does not help', async () => {
    const { app, clock } = await startStalledTake()

    await clock.advance(3 * STALL_CHECK_INTERVAL_MS)

    await waitForTake(app, { status: 'paused', problem: 'recorderError', audio: { frameCount: 9984 } })
  })
})
