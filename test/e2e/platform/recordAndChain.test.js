// The app's main job in Chromium: audio from the capture device, touch input, live Web Audio output.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { createWavHeader } from '#src/audio/wav.js'
import { openTestPhone } from '#test/e2e/support/openTestPhone.js'
import { waitUntil } from '#test/support/waitUntil.js'

// No note of the preview's fallback melody has this pitch.
const CAPTURE_FREQUENCY_HZ = 1500
const FFT_SIZE = 2048

const directory = mkdtempSync(join(tmpdir(), 'riffatlas-capture-'))
const captureFilePath = join(directory, 'tone.wav')

beforeAll(() => {
  const samples = Int16Array.from({ length: 10 * SAMPLE_RATE }, (_, frame) => 12000 * Math.sin(2 * Math.PI * CAPTURE_FREQUENCY_HZ * frame / SAMPLE_RATE))
  writeFileSync(captureFilePath, Buffer.concat([createWavHeader({ frameCount: samples.length, channels: 1 }), Buffer.from(samples.buffer)]))
})

afterAll(() => rmSync(directory, { recursive: true }))

const getButton = ({ page }, name) => page.getByRole('button', { name, exact: true })
const getNode = ({ page }, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) })
const getProjectState = (phone) => phone.evaluate(({ services }) => {
  const [{ id }] = Object.values(services.store.getState().projects.summaries)
  return services.library.loadProject(id)
})

async function saveAfterOneSecond (phone) {
  await phone.page.getByLabel(/^Elapsed time .*[1-9]/).waitFor()
  await phone.tap(getButton(phone, 'Save'))
  await phone.page.getByTestId('map-canvas').waitFor()
}

// Connects an analyser beside the destination of every live context that is used from now on.
function observeOutput ({ page }) {
  return page.evaluate((fftSize) => {
    const { connect } = AudioNode.prototype
    AudioNode.prototype.connect = function (target, ...rest) {
      if (target instanceof AudioDestinationNode && this.context instanceof AudioContext) {
        globalThis.outputAnalyser ??= new AnalyserNode(this.context, { fftSize, smoothingTimeConstant: 0 })
        connect.call(this, globalThis.outputAnalyser)
      }
      return connect.call(this, target, ...rest)
    }
  }, FFT_SIZE)
}

// Resolves with the loudest frequency of the output, or null while it is silent.
function getOutputFrequencyHz ({ page }) {
  return page.evaluate(() => {
    const { outputAnalyser } = globalThis
    const levelsDb = new Float32Array(outputAnalyser.frequencyBinCount)
    outputAnalyser.getFloatFrequencyData(levelsDb)
    const maxLevelDb = Math.max(...levelsDb)
    return maxLevelDb > -30 ? levelsDb.indexOf(maxLevelDb) * outputAnalyser.context.sampleRate / outputAnalyser.fftSize : null
  })
}

function observePlayedClipIds (phone) {
  return phone.evaluate(({ services: { store } }) => {
    globalThis.playedClipIds = new Set()
    store.subscribe(() => globalThis.playedClipIds.add(store.getState().playback.currentClipId))
  })
}

const getPlayedClipIds = ({ page }) => page.evaluate(() => [...globalThis.playedClipIds].filter(Boolean))

test('two recorded takes are chained by touch, play in order and are still there after a reload', async () => {
  const phone = await openTestPhone({ captureFilePath })
  await observeOutput(phone)

  await phone.tap(phone.page.getByRole('button', { name: /^Quick Record/ }))
  await saveAfterOneSecond(phone)
  await phone.tap(getButton(phone, 'Record'))
  await phone.page.getByText('Ready', { exact: true }).waitFor()
  await phone.tap(getButton(phone, 'Record'))
  await saveAfterOneSecond(phone)

  const { clips } = await getProjectState(phone)
  const [firstClip, secondClip] = Object.values(clips).sort((left, right) => left.createdAt - right.createdAt)
  await phone.drag(phone.page.getByTestId(`handle-${firstClip.id}`), getNode(phone, 'Take 2'))
  await waitUntil(async () => Object.keys((await getProjectState(phone)).edges).length === 1)

  await observePlayedClipIds(phone)
  await phone.tap(getButton(phone, 'Play chain'))
  expect(await waitUntil(() => getOutputFrequencyHz(phone))).toBe(CAPTURE_FREQUENCY_HZ)
  await waitUntil(async () => (await getPlayedClipIds(phone)).length === 2)
  expect(await getPlayedClipIds(phone)).toEqual([firstClip.id, secondClip.id])

  await phone.reload()
  await phone.tap(phone.page.getByRole('button', { name: /^Inbox/ }))
  await getNode(phone, 'Take 1').waitFor()
  await getNode(phone, 'Take 2').waitFor()
  const projectState = await getProjectState(phone)
  expect(projectState.clips).toEqual(clips)
  expect(Object.values(projectState.edges)).toMatchObject([{ fromClipId: firstClip.id, toClipId: secondClip.id }])
})

test('a computer without a microphone records the synthesised melody', async () => {
  const phone = await openTestPhone()
  await phone.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Requested device not found', 'NotFoundError'))
  })

  await phone.tap(phone.page.getByRole('button', { name: /^Quick Record/ }))
  await saveAfterOneSecond(phone)

  const [clip] = Object.values((await getProjectState(phone)).clips)
  expect(clip.peakAmplitude).toBeGreaterThan(0.4)
})
