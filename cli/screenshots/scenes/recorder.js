import { paths } from '#src/paths.js'

const LONG_NAME = 'The long way round the harbour at midnight, second chorus v2'

const getButton = async (phone, key) => phone.page.getByRole('button', { name: await phone.t(key), exact: true })
const pressButton = async (phone, key) => (await getButton(phone, key)).click()
const waitForText = async (phone, key, values) => phone.page.getByText(await phone.t(key, values)).first().waitFor()

const waitForSeconds = (phone, seconds) =>
  phone.page.waitForFunction((frameCount) => globalThis.preview.services.recorder.getSession()?.getInput().frameCount >= frameCount, seconds * 48000)

async function quickRecord (phone, { seconds = 0, state = {} } = {}) {
  await phone.setState(state)
  await phone.navigate(paths.recorder({ autoStart: true }))
  await waitForSeconds(phone, seconds)
}

async function openRecorder (phone, { getTarget = () => ({}), state = {}, projectName = 'Harbour Lights', clipName = 'Verse hum' } = {}) {
  await phone.setState(state)
  const { projectId, clipId } = await phone.evaluate(async ({ seed, services }, { projectName, clipName }) => {
    const projectId = await seed.seedProject(services, { name: projectName })
    const lyricsText = 'Am              F\nLights on the harbour\nC                G\nnobody home\nAm              F\nI hum the chorus\nC             G\ninto my phone'
    const fields = { lyricsText, tempo: { bpm: 96, beatsPerBar: 4, downbeatFrame: 0 } }
    return { projectId, clipId: (await seed.seedClip(services, { projectId, name: clipName, durationMs: 12000, fields })).id }
  }, { projectName, clipName })
  await phone.navigate(paths.recorder({ projectId, ...getTarget(clipId) }))
  await waitForText(phone, 'recorder.statuses.ready')
}

const openLayer = (phone, state) => openRecorder(phone, { state, getTarget: (layerClipId) => ({ layerClipId }) })

async function pauseWithMarker (phone) {
  await quickRecord(phone, { seconds: 2 })
  await pressButton(phone, 'recorder.addMarker')
  await waitForSeconds(phone, 5)
  await pressButton(phone, 'common.pause')
  await (await getButton(phone, 'recorder.listen')).waitFor()
}

async function recoverTake (phone) {
  await quickRecord(phone, { seconds: 2 })
  await phone.reload()
  await waitForText(phone, 'recorder.recovery.title', { count: 1 })
}

async function startLatencyTest (phone) {
  await phone.navigate(paths.latency())
  await pressButton(phone, 'recorder.latency.start')
}

export const scenes = {
  'recorder-ready': openRecorder,
  'recorder-recording': async (phone) => {
    await openRecorder(phone)
    await pressButton(phone, 'recorder.metronome.title')
    await pressButton(phone, 'common.record')
    await waitForSeconds(phone, 5)
  },
  'recorder-count-in': async (phone) => {
    await openRecorder(phone, { state: { earphones: 'wired' } })
    await phone.dispatch({ type: 'settings/settingsChanged', payload: { ...await phone.evaluate(({ services }) => services.store.getState().settings), countInBarCount: 2 } })
    await phone.evaluate(({ services }) => services.recorder.getSession().setMetronome({ bpm: 48 }))
    await pressButton(phone, 'recorder.metronome.title')
    await pressButton(phone, 'common.record')
    await waitForText(phone, 'recorder.countInBeats', { count: 8 })
  },
  'recorder-metronome-options': async (phone) => {
    await openRecorder(phone)
    await pressButton(phone, 'recorder.metronome.options')
  },
  'recorder-paused': pauseWithMarker,
  'recorder-listening': async (phone) => {
    await pauseWithMarker(phone)
    await pressButton(phone, 'recorder.listen')
    await phone.page.getByText('00:01').waitFor()
  },
  'recorder-clipping': async (phone) => {
    await quickRecord(phone, { seconds: 2, state: { microphoneSource: 'loud' } })
    await pressButton(phone, 'recorder.addMarker')
    await waitForSeconds(phone, 3)
  },
  'recorder-silence': (phone) => quickRecord(phone, { seconds: 2.5, state: { microphoneSource: 'silence' } }),
  'recorder-interrupted': async (phone) => {
    await quickRecord(phone, { seconds: 2 })
    await phone.setState({ isInterrupted: true })
    await (await getButton(phone, 'recorder.listen')).waitFor()
  },
  'recorder-storage-full': async (phone) => {
    await quickRecord(phone, { seconds: 2 })
    await phone.setState({ freeByteCount: 150e6 })
    await (await getButton(phone, 'recorder.listen')).waitFor()
  },
  'recorder-permission': async (phone) => {
    await quickRecord(phone, { state: { microphonePermission: 'blocked' } })
    await waitForText(phone, 'recorder.permission.title')
  },
  'recorder-leave': async (phone) => {
    await quickRecord(phone, { seconds: 1 })
    await pressButton(phone, 'common.close')
  },
  'recorder-redo': async (phone) => {
    await quickRecord(phone, { seconds: 0.1 })
    await phone.evaluate(({ modules }) => modules.loadAudioApi().controls.feedTone({ durationSeconds: 31 }))
    await pressButton(phone, 'recorder.redoTake')
  },
  'recorder-recovery': recoverTake,
  'recorder-recovery-discard': async (phone) => {
    await recoverTake(phone)
    await pressButton(phone, 'common.discard')
  },
  'recorder-re-record': (phone) => openRecorder(phone, { getTarget: (replaceClipId) => ({ replaceClipId }) }),
  'recorder-long-names': (phone) => openRecorder(phone, { projectName: LONG_NAME, clipName: LONG_NAME, getTarget: (replaceClipId) => ({ replaceClipId }) }),
  // The preview has no keyboard, so the app is shortened by the height of one.
  'recorder-bpm-keyboard': async (phone) => {
    await openRecorder(phone)
    await phone.page.getByRole('textbox', { name: await phone.t('recorder.metronome.bpm'), exact: true }).fill('97')
    await phone.page.addStyleTag({ content: '#root { max-height: 60vh }' })
  },
  'recorder-layer-ready': openLayer,
  'recorder-layer-uncalibrated': (phone) => openLayer(phone, { earphones: 'bluetooth' }),
  'recorder-layer-recording': async (phone) => {
    await openLayer(phone, { earphones: 'wired' })
    await pressButton(phone, 'recorder.metronome.title')
    await pressButton(phone, 'common.record')
    await waitForSeconds(phone, 4)
  },
  'recorder-clip-missing': async (phone) => {
    const projectId = await phone.evaluate(({ seed, services }) => seed.seedProject(services))
    await phone.navigate(paths.recorder({ projectId, layerClipId: 'deleted' }))
    await waitForText(phone, 'recorder.cannotRecord')
  },
  'latency-not-set': (phone) => phone.navigate(paths.latency()),
  'latency-set-by-hand': async (phone) => {
    await phone.navigate(paths.latency())
    const name = await phone.t('recorder.latency.valueLabel', { name: await phone.t('recorder.latency.outputs.speaker') })
    const field = phone.page.getByRole('textbox', { name, exact: true })
    await field.fill('86')
    await field.press('Enter')
  },
  'latency-testing': async (phone) => {
    await startLatencyTest(phone)
    await waitForText(phone, 'recorder.latency.listening')
  },
  'latency-not-heard': async (phone) => {
    await phone.setState({ microphoneSource: 'silence' })
    await startLatencyTest(phone)
    await waitForText(phone, 'recorder.errors.latencyNotHeard')
  }
}
