import { rmSync } from 'node:fs'

import { seedClip } from '#dev/seed.js'
import { importFiles } from '#src/actions/importing.js'
import { importCancelled } from '#src/store/transfer.js'
import { waitUntil } from '#test/support/waitUntil.js'
import { createToneWave } from '#test/support/waveFixtures.js'
import { createImportApp, importPaths, listStrayFiles, writeFixture } from './support.js'

const NATIVE_WAVE = createToneWave({ sampleRate: 48000 })
const TRANSCODED_WAVE = createToneWave()

// Cancels when the running import first matches.
function cancelWhen ({ services: { store } }, matchesTask) {
  const unsubscribe = store.subscribe(() => {
    const task = store.getState().transfer.importTask
    if (!task || !matchesTask(task)) return
    unsubscribe()
    store.dispatch(importCancelled())
  })
}

test.each(['ios', 'android'])('on %s, clips are named after files with spaces, percent signs and Japanese', async (os) => {
  const app = await createImportApp({ os })
  const paths = ['100% take #2?.WAV', 'ギターソロ.wav'.normalize('NFD'), 'a%20b'].map((name) => writeFixture(app, name, NATIVE_WAVE))

  const { clips } = await importPaths(app, paths)

  expect(clips.map(({ name }) => name)).toEqual(['100% take #2?', 'ギターソロ', 'a%20b'])
  expect(listStrayFiles(app, app.getProjectState())).toEqual([])
})

test('a refused file does not stop the others', async () => {
  const app = await createImportApp()

  await importPaths(app, [writeFixture(app, 'One.wav', TRANSCODED_WAVE), writeFixture(app, 'Notes.txt', 'Am F'), writeFixture(app, 'Two.wav', TRANSCODED_WAVE)])

  expect(Object.values(app.getProjectState().clips).map(({ name }) => name)).toEqual(['One', 'Two'])
  expect(app.services.store.getState().transfer.importReport).toEqual({
    importedCount: 2, failures: [{ fileName: 'Notes.txt', messageKey: 'transfer.errors.unsupportedFormat', values: {} }]
  })
})

test('closing the picker is not an error', async () => {
  const app = await createImportApp()

  expect(await importPaths(app, [])).toEqual({ clips: [], failures: [] })
  expect(app.getNotice()).toBeNull()
})

test('too little free space is refused before any decoding, with the amount to free', async () => {
  const app = await createImportApp({ freeByteCount: 15e6 })
  app.device.pickedFilePaths = [writeFixture(app, 'a.wav', TRANSCODED_WAVE)]

  const { failures } = await importFiles(app.services, app)

  expect(failures).toEqual([{ fileName: 'a.wav', messageKey: 'transfer.errors.notEnoughSpace', values: { size: '5.1 MB' } }])
  expect(app.device.calls.filter(({ moduleName }) => moduleName === 'videoTrim')).toEqual([])
})

test('a disk that fills during decoding is not reported as a damaged file', async () => {
  const app = await createImportApp()
  app.device.failAtCall({ matches: ({ moduleName }) => moduleName === 'videoTrim', error: new Error('Extract audio failed: rc 1\nNo space left on device') })

  expect((await importPaths(app, [writeFixture(app, 'a.wav', TRANSCODED_WAVE)])).failures).toEqual([['a.wav', 'storageFull']])
})

test('a file that its provider cannot deliver is reported as unreadable', async () => {
  const app = await createImportApp({ os: 'android' })
  const path = writeFixture(app, 'Cloud.wav', NATIVE_WAVE)
  app.services.store.subscribe(() => rmSync(path, { force: true }))

  expect((await importPaths(app, [path])).failures).toEqual([['Cloud.wav', 'unreadable']])
})

test('cancelling keeps the finished clips, and nothing of the current and later files', async () => {
  const app = await createImportApp()
  const longWave = createToneWave({ sampleRate: 48000, durationMs: 10000 })
  cancelWhen(app, ({ progress }) => progress > 0.4)

  const { clips, failures } = await importPaths(app, ['One', 'Two', 'Three'].map((name) => writeFixture(app, name, longWave)))

  expect([clips.map(({ name }) => name), failures]).toEqual([['One'], []])
  expect(listStrayFiles(app, app.getProjectState())).toEqual([])
})

test('cancelling does not wait for FFmpeg, whose output is discarded when it ends', async () => {
  const app = await createImportApp()
  const videoTrim = app.device.modules.loadVideoTrim()
  const { extractAudio } = videoTrim
  let finishTranscoding
  videoTrim.extractAudio = async (...parameters) => {
    const result = await extractAudio(...parameters)
    await new Promise((resolve) => {
      finishTranscoding = resolve
      app.services.store.dispatch(importCancelled())
    })
    return result
  }

  expect(await importPaths(app, [writeFixture(app, 'a.wav', TRANSCODED_WAVE)])).toEqual({ clips: [], failures: [] })

  finishTranscoding()
  await waitUntil(() => listStrayFiles(app, app.getProjectState()).length === 0)
})

describe.each(['ios', 'android'])('on %s, at every native call of an import', (os) => {
  // FFmpeg's start-up would dominate these tests, so only Android's file is transcoded.
  const wave = os === 'android' ? TRANSCODED_WAVE : NATIVE_WAVE

  // Resolves with the faults that left a stray file, an incomplete clip, or lost a clip that had been reported as imported.
  async function listViolations (importWithFault) {
    const app = await createImportApp({ os })
    const { device, projectId } = app
    await seedClip(app.services, { projectId, durationMs: 500 })
    device.pickedFilePaths = [writeFixture(app, 'a.wav', wave)]
    const firstCallIndex = device.calls.length
    await importFiles(device.services, app)
    const callCount = device.calls.length - firstCallIndex
    expect(callCount).toBeGreaterThan(20)

    const violations = []
    let expectedClipIds = Object.keys(app.getProjectState().clips)
    for (let callNumber = 1; callNumber <= callCount; callNumber++) {
      expectedClipIds.push(...await importWithFault({ device, projectId, callNumber }))
      const { library, audioFiles } = await device.relaunch()
      const projectState = await library.loadProject(projectId)
      const clips = Object.values(projectState.clips)
      const statuses = await Promise.all(clips.map(async (clip) => clip.frameCount === 24000 ? audioFiles.checkAudio(clip) : 'partial'))
      const problems = [
        ...listStrayFiles(app, projectState), ...statuses.filter((status) => status !== 'ok'), ...expectedClipIds.filter((clipId) => !projectState.clips[clipId])
      ]
      if (problems.length > 0) violations.push({ callNumber, problems })
      expectedClipIds = clips.map(({ id }) => id)
    }
    return violations
  }

  test('a failure leaves no partial file and loses nothing', async () => {
    expect(await listViolations(({ device, projectId, callNumber }) => {
      device.failAtCall({ callNumber })
      return importFiles(device.services, { projectId }).then(({ clipIds }) => clipIds, () => [])
    })).toEqual([])
  })

  test('a kill leaves no partial file and loses nothing', async () => {
    expect(await listViolations(({ device, projectId, callNumber }) => Promise.race([
      device.killAtCall({ callNumber }).then(() => []),
      importFiles(device.services, { projectId }).then(({ clipIds }) => clipIds)
    ]))).toEqual([])
  })
})
