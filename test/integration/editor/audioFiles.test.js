import { appendFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { seedAudio } from '#dev/seed.js'
import { createTestDevice } from '#test/support/createTestDevice.js'

import { findFirstDifference, getNoiseSample, readStoredSamples } from './support/editing.js'

let device, services, audioFiles

beforeEach(async () => {
  device = await createTestDevice()
  services = await device.launch()
  audioFiles = services.audioFiles
})

const getPath = (filePath) => join(device.documentsDirectory, filePath)
const createRamp = (frameCount) => Int16Array.from({ length: frameCount }, (_, frame) => (frame >> 5) - 10000)
const seedImpulse = ({ frameCount, impulseFrame }) => seedAudio(services, { frameCount, getSample: (frame) => frame === impulseFrame ? 1 : 0 })

async function copyRange (audio, startFrame, frameCount) {
  const writer = await audioFiles.createWriter({ channels: audio.channels })
  await writer.appendRange({ audio, startFrame, frameCount })
  return writer.finish()
}

describe('reading', () => {
  test('clamps a range to the end of the file', async () => {
    const writer = await audioFiles.createWriter({ channels: 2 })
    await writer.appendSamples(Int16Array.of(1, 2, 3, 4, 5, 6))
    expect([...await audioFiles.readSamples({ audio: await writer.finish(), startFrame: 1, frameCount: 10 })]).toEqual([3, 4, 5, 6])
  })

  test.each([[4, 3], [64, 57], [1024, 921], [8192, 7372]])('finds an impulse among %d bins at index %d', async (binCount, binIndex) => {
    const audio = await seedImpulse({ frameCount: 2 ** 19, impulseFrame: 471859 })
    const peaks = await audioFiles.readPeaks({ audio, binCount })
    expect([peaks.indexOf(32767), peaks.lastIndexOf(32767)]).toEqual([2 * binIndex + 1, 2 * binIndex + 1])
  })

  test('reads the peaks of an earlier version of a file that has grown', async () => {
    const writer = await audioFiles.createWriter({ channels: 1 })
    await writer.appendSamples(new Int16Array(8192).fill(100))
    const earlierAudio = await writer.finish()
    await audioFiles.readPeaks({ audio: earlierAudio, binCount: 1 })
    await writer.appendSamples(new Int16Array(8192).fill(200))
    await audioFiles.readPeaks({ audio: await writer.finish(), binCount: 1 })
    expect([...await audioFiles.readPeaks({ audio: earlierAudio, binCount: 1 })]).toEqual([100, 100])
  })

  test('rebuilds a missing peaks file', async () => {
    const audio = await seedImpulse({ frameCount: 1024, impulseFrame: 600 })
    rmSync(getPath(audio.filePath.replace('.wav', '.peaks')))
    expect([...await audioFiles.readPeaks({ audio, binCount: 2 })]).toEqual([0, 0, 0, 32767])
  })

  test.each([
    ['missing', (path) => rmSync(path), 'editor.audioMissing'],
    ['truncated', (path) => truncateSync(path, 1000), 'editor.audioDamaged']
  ])('reports a %s file', async (description, damage, code) => {
    const audio = await seedAudio(services)
    damage(getPath(audio.filePath))
    await expect(audioFiles.readBase64({ audio, startFrame: 0, frameCount: 4800 })).rejects.toMatchObject({ code })
  })

  test('refuses to describe a file that is not a canonical WAV', async () => {
    writeFileSync(getPath('text.wav'), 'x'.repeat(100))
    await expect(audioFiles.describeAudio('text.wav')).rejects.toMatchObject({ code: 'editor.audioDamaged' })
  })
})

describe('copying a range', () => {
  test('is byte for byte across chunks', async () => {
    const audio = await seedAudio(services, { frameCount: 250000, channels: 2, getSample: getNoiseSample })
    const copy = await copyRange(audio, 777, 240000)
    expect(findFirstDifference(readStoredSamples(device, copy), readStoredSamples(device, audio).subarray(1554, 481554))).toBe(-1)
  })

  test.each([0, 256, 777])('from frame %d derives peaks that bound every sample', async (startFrame) => {
    const audio = await seedAudio(services, { frameCount: 30000, getSample: (frame) => getNoiseSample(frame) * (frame % 1900) / 1900 })
    const copy = await copyRange(audio, startFrame, 25600)
    const peaks = await audioFiles.readPeaks({ audio: copy, binCount: 100 })
    expect(readStoredSamples(device, copy).findIndex((sample, frame) => sample < peaks[2 * (frame >> 8)] || sample > peaks[2 * (frame >> 8) + 1])).toBe(-1)
  })

  test.each([[5001, 4000], [1000, 4000]])('of %d + %d frames keeps no trace of the adjacent impulse', async (startFrame, frameCount) => {
    const audio = await seedImpulse({ frameCount: 10000, impulseFrame: 5000 })
    expect((await copyRange(audio, startFrame, frameCount)).peakAmplitude).toBe(0)
  })

  test('leaves no file behind when it is cancelled', async () => {
    const audio = await seedAudio(services, { frameCount: 400000 })
    const filePaths = device.listFiles()
    const controller = new AbortController()
    const copying = audioFiles.copyIntoProject({ audio, projectId: 'p', signal: controller.signal, onProgress: () => controller.abort() })
    await expect(copying).rejects.toMatchObject({ name: 'AbortError' })
    expect(device.listFiles()).toEqual(filePaths)
  })
})

describe('an unfinished file', () => {
  const filePath = 'takes/unfinished.wav'

  test('has every whole frame and correct peaks after a kill', async () => {
    const samples = createRamp(700000)
    const writer = await audioFiles.createWriter({ channels: 1, filePath })
    for (let frame = 0; frame < samples.length; frame += 70000) await writer.appendSamples(samples.subarray(frame, frame + 70000))
    appendFileSync(getPath(filePath), Buffer.of(7))

    const { audioFiles: relaunchedFiles } = await device.relaunch()
    const audio = await relaunchedFiles.describeAudio(filePath)
    expect(findFirstDifference(await relaunchedFiles.readSamples({ audio }), samples)).toBe(-1)
    expect([...await relaunchedFiles.readPeaks({ audio, binCount: 2 })]).toEqual([-10000, 239, 240, 11874])
  })

  test('can be continued after it was finished', async () => {
    const writer = await audioFiles.createWriter({ channels: 1, filePath })
    await writer.appendSamples(new Int16Array(300).fill(5))
    await writer.finish()
    await writer.appendSamples(new Int16Array(212).fill(-9))
    expect([...await audioFiles.readPeaks({ audio: await writer.finish(), binCount: 2 })]).toEqual([5, 5, -9, 5])
  })

  test('keeps the earlier frames when an append fails', async () => {
    const writer = await audioFiles.createWriter({ channels: 1, filePath })
    await writer.appendSamples(Int16Array.of(1, 2))
    device.failAtCall()
    await expect(writer.appendSamples(Int16Array.of(3))).rejects.toThrow('Injected I/O failure')
    await writer.appendSamples(Int16Array.of(4))
    expect([...readStoredSamples(device, await writer.finish())]).toEqual([1, 2, 4])
  })

  test('is finished without reading its samples', async () => {
    const writer = await audioFiles.createWriter({ channels: 1, filePath })
    await writer.appendSamples(createRamp(600000))
    device.calls.length = 0
    await writer.finish()
    expect(device.calls.map(({ methodName }) => methodName)).toEqual(['write', 'write', 'write', 'write'])
  })
})

test('completes a move that was interrupted between the audio and its peaks', async () => {
  const audio = await seedAudio(services)
  const move = { audio, projectId: 'p', filePath: 'projects/p/a.wav' }
  device.failAtCall({ callNumber: 2, matches: ({ methodName }) => methodName === 'moveFile' })
  await expect(audioFiles.moveIntoProject(move)).rejects.toThrow('Injected I/O failure')
  await audioFiles.moveIntoProject(move)
  expect(device.listFiles()).toEqual(['projects/p/a.peaks', 'projects/p/a.wav'])
})
