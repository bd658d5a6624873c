import { seedClip } from '#dev/seed.js'
import { closeEditor, openClipEditor, saveEdits } from '#src/actions/editor.js'
import {
  getSession, jumpToAdjacentStop, moveCursor, pausePreview, playPreview, selectRange, setPendingGain, setPreviewLoop
} from '#src/actions/editorPreview.js'
import { applyTool, toggleMarker } from '#src/actions/editorTools.js'
import { readEditListPeaks } from '#src/audio/editListPeaks.js'
import { NEUTRAL_EFFECTS } from '#src/audio/effects.js'
import { getSessionFrameCount } from '#src/editor/editSession.js'
import { advancePlayback, capturePlayback } from '#test/support/playback.js'

import { applyToRange, findFirstDifference, getLargestStep, getNoiseSample, openSeededClip, readStoredSamples } from './support/editing.js'

// 100 Hz: a positive peak at frame 120 of each 480, and at most 215 between two samples.
const getSineSample = (frame) => 0.5 * Math.sin(2 * Math.PI * frame / 480)
const getPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)

describe('joins', () => {
  test('cutting a sine from a peak to a trough leaves no click', async () => {
    const { services, readClipSamples } = await openSeededClip({ getSample: getSineSample })
    await applyToRange(services, 'cut', 4920, 9960)
    await saveEdits(services)
    expect(getLargestStep(readClipSamples())).toBeLessThan(260)
  })

  test.each(['fadeIn', 'fadeOut', 'normalize'])('%s between two peaks of a sine leaves no click', async (toolId) => {
    const { services, readClipSamples } = await openSeededClip({ getSample: getSineSample })
    await applyToRange(services, toolId, 4920, 9720)
    await saveEdits(services)
    expect(getLargestStep(readClipSamples())).toBeLessThan(420)
  })

  test('a gain changes no sample outside the selection', async () => {
    const { device, services, clip, readClipSamples } = await openSeededClip()
    await selectRange(services, { startFrame: 1000, endFrame: 2000 })
    await setPendingGain(services, { gainDb: -24 })
    await saveEdits(services)
    const original = readStoredSamples(device, clip)
    const changedFrames = [...readClipSamples()].flatMap((sample, frame) => sample === original[frame] ? [] : [frame])
    expect([changedFrames[0], changedFrames.at(-1)]).toEqual([1000, 1999])
  })

  test('pasting a cut back restores every sample', async () => {
    const { device, services, clip, readClipSamples } = await openSeededClip()
    await applyToRange(services, 'cut', 1000, 9000)
    await applyTool(services, { toolId: 'paste' })
    await saveEdits(services)
    expect(findFirstDifference(readClipSamples(), readStoredSamples(device, clip))).toBe(-1)
  })
})

describe('paste between clips', () => {
  async function pasteFromOtherClip ({ sourceChannels, targetChannels }) {
    const { device, services, projectId, clip, getClip, readClipSamples } = await openSeededClip({ frameCount: 4000, channels: targetChannels })
    const otherClip = await seedClip(services, { projectId, frameCount: 2000, channels: sourceChannels, getSample: (frame, channel) => channel === 0 ? 0.25 : -0.5 })
    await openClipEditor(services, { projectId, clipId: otherClip.id })
    await applyTool(services, { toolId: 'copy' })
    await closeEditor(services)
    await openClipEditor(services, { projectId, clipId: clip.id })
    await moveCursor(services, { frame: 4000 })
    await applyTool(services, { toolId: 'paste' })
    await saveEdits(services)
    return { clip: getClip(), samples: readClipSamples(), original: readStoredSamples(device, clip) }
  }

  test('stereo into mono makes the clip stereo, with the mono samples on both channels', async () => {
    const { clip, samples, original } = await pasteFromOtherClip({ sourceChannels: 2, targetChannels: 1 })
    expect(clip).toMatchObject({ channels: 2, frameCount: 6000 })
    expect(findFirstDifference(samples.subarray(0, 7000), Int16Array.from({ length: 7000 }, (_, index) => original[index >> 1]))).toBe(-1)
    expect([...samples.slice(-2)]).toEqual([8192, -16384])
  })

  test('mono into stereo sounds on both channels', async () => {
    const { samples } = await pasteFromOtherClip({ sourceChannels: 1, targetChannels: 2 })
    expect([...samples.slice(-2)]).toEqual([8192, 8192])
  })

  test('is refused when the copied audio no longer exists', async () => {
    const { services, clip } = await openSeededClip()
    await applyTool(services, { toolId: 'copy' })
    await services.audioFiles.removeAudio(clip.filePath)
    await expect(applyTool(services, { toolId: 'paste' })).rejects.toMatchObject({ code: 'editor.clipboardUnavailable' })
  })

  test('is refused when the clip would exceed four hours', async () => {
    const { services } = await openSeededClip({ durationMs: 8000, getSample: () => 0.1 })
    async function doubleLength () {
      await applyToRange(services, 'copy', 0, Infinity)
      await applyTool(services, { toolId: 'paste' })
    }
    for (let count = 0; count < 10; count++) await doubleLength()
    await expect(doubleLength()).rejects.toMatchObject({ code: 'editor.tooLong', details: { hourCount: 4 } })
  })
})

describe('normalise', () => {
  test('raises the peak to -1 dBFS, ignoring a louder sample just outside the selection', async () => {
    const { services, readClipSamples } = await openSeededClip({ getSample: (frame) => frame === 999 ? 1 : getSineSample(frame) / 10 })
    await applyToRange(services, 'trim', 1000, 48000)
    await applyTool(services, { toolId: 'normalize' })
    await saveEdits(services)
    expect(getPeak(readClipSamples())).toBe(29204)
  })

  test('refuses a silent selection', async () => {
    const { services } = await openSeededClip({ getSample: (frame) => frame < 100 ? 0.5 : 0 })
    await expect(applyToRange(services, 'normalize', 100, 48000)).rejects.toMatchObject({ code: 'editor.selectionSilent' })
  })
})

describe('trim silence', () => {
  test('removes room noise at both ends and keeps a margin around the sound', async () => {
    const { services } = await openSeededClip({ durationMs: 4000, getSample: (frame) => getNoiseSample(frame) * (frame >= 76800 && frame < 102400 ? 1 : 0.003) })
    await applyTool(services, { toolId: 'trimSilence' })
    expect(getSession(services).editDocument.segments).toMatchObject([{ sourceStartFrame: 75840, frameCount: 33760 }])
  })

  test('says so when there is none', async () => {
    const { services } = await openSeededClip()
    await applyTool(services, { toolId: 'trimSilence' })
    expect(services.store.getState().notices.current.messageKey).toBe('editor.notices.noSilence')
  })
})

test.each([['cut', {}], ['trimSilence', { getSample: () => 0 }]])('%s cannot leave an empty clip', async (toolId, clipOptions) => {
  const { services } = await openSeededClip(clipOptions)
  await applyTool(services, { toolId })
  expect(getSessionFrameCount(getSession(services))).toBe(48000)
})

test('the waveform shows an edit before it is saved', async () => {
  const { services } = await openSeededClip({ frameCount: 4096, getSample: () => 1 })
  await applyToRange(services, 'fadeOut', 2048, 4096)
  const { segments } = getSession(services).editDocument
  const peaks = await readEditListPeaks({ audioFiles: services.audioFiles, segments, startFrame: 0, framesPerBin: 1024, binCount: 5 })
  expect(peaks.map((value) => Math.round(value * 100))).toEqual([0, 100, 0, 100, 0, 75, 0, 25, 0, 0])
})

test('jumps from marker to marker and then to the end', async () => {
  const { services } = await openSeededClip({ fields: { markerFrames: [1000, 9000] } })
  const frames = []
  for (const direction of [1, 1, 1, -1]) frames.push(await jumpToAdjacentStop(services, { direction }))
  expect(frames).toEqual([1000, 9000, 48000, 9000])
})

describe('the preview', () => {
  const getRampSample = (frame) => frame / 100000

  test('plays only the selection', async () => {
    const app = await openSeededClip({ getSample: getRampSample })
    await selectRange(app.services, { startFrame: 10000, endFrame: 20000 })
    await playPreview(app.services)
    const [left] = await capturePlayback(app, { frameCount: 12000 })
    expect([left[1000], left[9000], left[11000]].map((sample) => Math.round(sample * 100))).toEqual([11, 19, 0])
  })

  test('has the volume of the clip', async () => {
    const app = await openSeededClip({ getSample: () => 0.5, fields: { gainDb: -6 } })
    await playPreview(app.services)
    const [left] = await capturePlayback(app, { frameCount: 6000 })
    expect(left[5000]).toBeCloseTo(0.25, 2)
  })

  test('has the effects of the clip', async () => {
    const app = await openSeededClip({ getSample: () => 0.5, fields: { effects: { ...NEUTRAL_EFFECTS, pan: 1 } } })
    await playPreview(app.services)
    const [left, right] = await capturePlayback(app, { frameCount: 6000 })
    expect([left[5000], right[5000]].map((sample) => Math.round(Math.abs(sample) * 100))).toEqual([0, 71])
  })

  test('keeps the gain that is being adjusted when a marker is added', async () => {
    const { services } = await openSeededClip()
    await setPendingGain(services, { gainDb: -6 })
    toggleMarker(services)
    expect(getSession(services).pendingGainDb).toBe(-6)
  })

  test('loops the selection', async () => {
    const app = await openSeededClip({ getSample: getRampSample })
    await selectRange(app.services, { startFrame: 10000, endFrame: 20000 })
    await setPreviewLoop(app.services, { isLooping: true })
    await playPreview(app.services)
    const [left] = await capturePlayback(app, { frameCount: 16000 })
    expect(left[15000]).toBeCloseTo(0.15, 2)
  })

  test('follows a gain while it plays', async () => {
    const app = await openSeededClip({ durationMs: 2000, getSample: () => 0.5 })
    await playPreview(app.services)
    await advancePlayback(app, { durationMs: 300 })
    await setPendingGain(app.services, { gainDb: -6 })
    await advancePlayback(app, { durationMs: 600 })
    const { controls } = app.device.modules.loadAudioApi()
    const [left] = await controls.getPlayedSamples({ startFrame: controls.getCurrentFrame() - 10 })
    expect(left[0]).toBeCloseTo(0.25, 2)
  })

  test('takes a marker at the sounding position, and pauses there', async () => {
    const app = await openSeededClip({ durationMs: 2000 })
    await playPreview(app.services)
    await capturePlayback(app, { frameCount: 24000 })
    toggleMarker(app.services)
    await pausePreview(app.services)
    expect(getSession(app.services)).toMatchObject({ cursorFrame: 24000, editDocument: { markerFrames: [24000] } })
  })
})
