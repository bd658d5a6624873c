import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'

import { seedClip, seedProject } from '#dev/seed.js'
import { pauseTake, quickRecord } from '#src/actions/recording.js'
import { createApp } from '#src/createApp.jsx'
import { paths } from '#src/paths.js'
import { sessionUpdated } from '#src/store/editor.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { feedCounter, getAudioControls, getTake, launchRecorder, listAllClips } from '#test/support/recording.js'
import { renderApp } from '#test/support/renderApp.jsx'

async function press (name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}

const feedTone = (app, options) => act(async () => getAudioControls(app).feedTone(options))

async function pressQuickRecord (state) {
  const app = await renderApp({ device: await createTestDevice({ state }) })
  await press(/^Quick Record/)
  return app
}

async function startRecording (state) {
  const app = await pressQuickRecord(state)
  await screen.findByText('Take 1')
  return app
}

test('acceptance check 1: Quick Record, 5 s and Save give an Inbox with one clip of 5 s', async () => {
  const app = await startRecording()
  await feedTone(app, { durationSeconds: 5 })

  await press('Save')

  await screen.findByRole('button', { name: 'Menu for Take 1' })
  expect(await app.services.library.loadSummaries()).toMatchObject([{ name: 'Inbox', isInbox: true, clipCount: 1 }])
  expect(await listAllClips(app)).toMatchObject([{ durationMs: 5000 }])
})

test('acceptance check 2: with the microphone denied, the permission card appears and no file is created', async () => {
  const app = await pressQuickRecord({ microphonePermission: 'denied', permissionPromptAnswer: 'blocked' })

  await screen.findByText('Microphone is off')
  await press('Open Settings')

  await waitFor(() => expect(app.device.state.get().settingsOpenCount).toBe(1))
  expect(app.device.listFiles()).toEqual([])
})

test('acceptance check 3: Redo take resets the timer and creates no clip', async () => {
  const app = await startRecording()
  await feedTone(app, { durationSeconds: 2.1 })
  expect(screen.getByRole('timer')).toHaveTextContent('00:02.02')

  await press('Redo take')

  await waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent('00:00.00'))
  await screen.findByText('Recording')
  expect([await listAllClips(app), app.device.listFiles()]).toEqual([[], []])
})

test('acceptance check 9: the warning banner shows while the click has no earphones', async () => {
  const app = await startRecording()

  await press('Metronome')

  await screen.findByText('No earphones, so the click is muted.')
  await act(async () => app.device.state.set({ earphones: 'wired' }))
  await waitFor(() => expect(screen.queryByText('No earphones, so the click is muted.')).toBeNull())
})

test('returning from Settings with the microphone allowed starts recording', async () => {
  const app = await pressQuickRecord({ microphonePermission: 'blocked' })
  await screen.findByText('Microphone is off')

  await act(async () => app.device.state.set({ appState: 'background', microphonePermission: 'granted' }))
  await act(async () => app.device.state.set({ appState: 'active' }))

  expect(await screen.findByText('Take 1')).toBeOnTheScreen()
  expect(getTake(app).status).toBe('recording')
})

test('Redo take asks first once the take is over 30 seconds', async () => {
  const app = await startRecording()
  await feedTone(app, { durationSeconds: 30.1 })

  await press('Redo take')
  await screen.findByText('Start this take again?')
  await press('Cancel')

  expect(getTake(app)).toMatchObject({ status: 'recording', hasAudio: true })
})

test('leaving asks first and keeps recording; Discard then deletes the take and lets the screen lock', async () => {
  const app = await startRecording()
  await feedTone(app, { durationSeconds: 1 })

  await press('Close')
  await screen.findByText('Save this take?')
  expect([getTake(app).status, app.device.state.get().isKeptAwake]).toEqual(['recording', true])
  await press('Discard')

  await screen.findByRole('button', { name: /^Quick Record/ })
  await waitFor(async () => expect(await app.services.database.listKeys('take/')).toEqual([]))
  expect([app.device.listFiles(), app.device.state.get().isKeptAwake]).toEqual([[], false])
})

test('the BPM field accepts full-width digits', async () => {
  const app = await startRecording()
  const field = screen.getByDisplayValue('120')

  fireEvent.changeText(field, ' ９７ ')
  fireEvent(field, 'submitEditing')

  await waitFor(() => expect(getTake(app).metronome.bpm).toBe(97))
})

test('an input at full scale shows the clipping warning', async () => {
  const app = await startRecording()

  await feedTone(app, { durationSeconds: 0.2, amplitude: 1 })

  expect(screen.getByText('Too loud')).toBeOnTheScreen()
})

test('Trim opens the Editor on the take, and Cancel returns to it paused', async () => {
  const app = await startRecording()
  await feedTone(app, { durationSeconds: 1 })

  await press('Trim')
  await press('Cancel')

  await screen.findByText('Paused')
  expect(screen.getByRole('timer')).toHaveTextContent('00:01.00')
})

test('a take that is trimmed in the Editor returns unsaved, and Save keeps only the selection', async () => {
  const app = await startRecording()
  await feedTone(app, { durationSeconds: 3 })
  await press('Trim')
  await screen.findByTestId('editor-waveform')
  await act(async () => app.services.store.dispatch(sessionUpdated({ selection: { startFrame: 48000, endFrame: 96000 } })))
  await press(/^Trim( to selection)?$/)

  await press('Save')
  await screen.findByText('Paused')
  expect(await listAllClips(app)).toEqual([])
  await press('Save')

  await screen.findByRole('button', { name: 'Menu for Take 1' })
  expect(await listAllClips(app)).toMatchObject([{ frameCount: 48000 }])
})

test('riffatlas://record opens the Recorder already recording', async () => {
  const app = await renderApp()

  await act(async () => app.device.state.emit('url', 'riffatlas://record'))

  await screen.findByText('Take 1')
  expect(getAudioControls(app).isRecording()).toBe(true)
})

test('recording continues on the Recorder when Android recreates its activity', async () => {
  const device = await createTestDevice({ state: { os: 'android' } })
  const { App, services } = createApp(device.getAppParameters())
  const app = { device: Object.assign(device, { services }), services }
  render(<App />)
  await press(/^Quick Record/)
  await screen.findByText('Take 1')
  await feedTone(app, { durationSeconds: 1 })

  await act(async () => screen.unmount())
  await feedTone(app, { durationSeconds: 1 })
  render(<App />)
  await screen.findByText('Recording')
  await press('Save')

  await screen.findByRole('button', { name: 'Menu for Take 1' })
  expect(await listAllClips(app)).toMatchObject([{ durationMs: 2000 }])
})

test('a link that leaves Trim closes the take and keeps it for recovery', async () => {
  const app = await startRecording()
  await feedTone(app, { durationSeconds: 1 })
  await press('Trim')
  await screen.findByTestId('editor-waveform')

  await act(async () => app.device.state.emit('url', 'riffatlas://join/ABCD2345'))

  await waitFor(() => expect(app.services.store.getState().recorder).toMatchObject({ take: null, recoveredTakes: [{ frameCount: 48000 }] }))
})

test('the display is not updated in the background, and is current on return', async () => {
  const app = await startRecording()
  await act(async () => app.device.state.set({ appState: 'background' }))

  await feedTone(app, { durationSeconds: 2.1 })
  expect(screen.getByRole('timer')).toHaveTextContent('00:00.00')
  await act(async () => app.device.state.set({ appState: 'active' }))

  expect(screen.getByRole('timer')).toHaveTextContent('00:02.02')
})

test('the next launch offers a take that was not saved', async () => {
  const app = await launchRecorder()
  await quickRecord(app.services)
  feedCounter(app, { frameCount: 96000 })
  await pauseTake(app.services)

  await renderApp({ device: app.device })
  await screen.findByText(/^A 0:02 take from /)
  await press('Save take')

  await screen.findByRole('button', { name: 'Menu for Take 1' })
  expect(await listAllClips(app)).toMatchObject([{ frameCount: 96000 }])
})

test('recording a layer shows the lyrics and suggests earphones', async () => {
  const { device, services } = await launchRecorder()
  const projectId = await seedProject(services)
  const clip = await seedClip(services, { projectId, fields: { lyricsText: 'Lights on the harbour' } })

  await renderApp({ device, path: paths.recorder({ projectId, layerClipId: clip.id }) })

  expect(await screen.findByText('Lights on the harbour')).toBeOnTheScreen()
  expect(await screen.findByText('Use earphones, or the microphone records the backing too.')).toBeOnTheScreen()
})

test('a latency that is typed is stored for its output', async () => {
  const { services } = await renderApp({ path: paths.latency() })
  const field = await screen.findByLabelText('Bluetooth latency')

  fireEvent.changeText(field, '２１０')
  fireEvent(field, 'submitEditing')

  await waitFor(() => expect(services.store.getState().settings.roundTripLatencyMsByRoute).toEqual({ bluetooth: 210 }))
})
