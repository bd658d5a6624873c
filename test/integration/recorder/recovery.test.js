import { statSync } from 'node:fs'
import { join } from 'node:path'

import { seedAudio } from '#dev/seed.js'
import {
  discardRecoveredTake, pauseTake, prepareTakeForEditing, quickRecord, recordTake, saveRecoveredTake, saveTake
} from '#src/actions/recording.js'
import { feedCounter, getTake, inspectCounter, launchRecorder, listAllClips } from '#test/support/recording.js'

const getRecoveredTakes = ({ device }) => device.services.store.getState().recorder.recoveredTakes
const listWavFiles = ({ device }) => device.listFiles().filter((path) => path.endsWith('.wav'))
const countFramesOnDisk = (app) =>
  listWavFiles(app).reduce((sum, path) => sum + Math.max(0, statSync(join(app.device.documentsDirectory, path)).size - 44) / 2, 0)

async function saveRecoveredTakes (app) {
  for (const { id } of getRecoveredTakes(app)) await saveRecoveredTake(app.device.services, { id })
}

async function recordPausedTake (app, { frameCount }) {
  const { services } = app.device
  await quickRecord(services)
  feedCounter(app, { frameCount })
  await pauseTake(services)
}

const inspectAllClips = async (app) => Promise.all((await listAllClips(app)).map((clip) => inspectCounter(app, clip)))

// Kills `run` at its first storage call, then at its second, and so on until it completes. Returns the number of kills.
async function killAtEachCall ({ arrange = () => {}, run, verify }) {
  for (let callNumber = 1; ; callNumber++) {
    const app = await launchRecorder()
    const arranged = await arrange(app)
    const killed = app.device.killAtCall({ callNumber })
    const isKilled = await Promise.race([run(app, arranged).then(() => false), killed.then(() => true)])
    await app.device.kill()
    const frameCountOnDisk = countFramesOnDisk(app)
    await app.device.launch()
    await saveRecoveredTakes(app)
    await app.device.relaunch()
    expect(getRecoveredTakes(app)).toEqual([])
    await verify({ app, frameCountOnDisk })
    await app.device.remove()
    if (!isKilled) return callNumber - 1
  }
}

test('a kill at each storage step of record, pause, resume and save leaves every appended frame exactly once', async () => {
  const frameCounts = new Set()

  await killAtEachCall({
    async run (app) {
      await recordPausedTake(app, { frameCount: 9984 })
      await recordTake(app.services)
      feedCounter(app, { startFrame: 9984, frameCount: 4992 })
      await saveTake(app.services)
    },
    async verify ({ app, frameCountOnDisk }) {
      frameCounts.add(frameCountOnDisk)
      expect(await inspectAllClips(app)).toEqual(frameCountOnDisk === 0 ? [] : [{ frameCount: frameCountOnDisk, firstWrongFrame: -1 }])
      expect(listWavFiles(app)).toHaveLength(frameCountOnDisk === 0 ? 0 : 1)
    }
  })

  expect([...frameCounts]).toEqual([0, 4608, 9216, 9984, 14592, 14976])
}, 60000)

test('a kill at each storage step of saving a recovered take leaves it exactly once', async () => {
  const killCount = await killAtEachCall({
    async arrange (app) {
      await recordPausedTake(app, { frameCount: 4992 })
      await app.device.relaunch()
    },
    run: saveRecoveredTakes,
    verify: async ({ app }) => expect(await inspectAllClips(app)).toEqual([{ frameCount: 4992, firstWrongFrame: -1 }])
  })

  expect(killCount).toBeGreaterThan(5)
}, 60000)

test('a kill at each storage step of a trim leaves either the original or the trimmed take', async () => {
  const frameCounts = new Set()

  await killAtEachCall({
    async arrange (app) {
      await recordPausedTake(app, { frameCount: 4992 })
      await prepareTakeForEditing(app.services)
      return seedAudio(app.services, { frameCount: 2000, getSample: (frame) => frame / 32767 })
    },
    run: (app, audio) => app.services.recorder.replaceTakeAudio({ audio, tempo: null, markerFrames: [], trimmedStartFrameCount: 0 }),
    async verify ({ app }) {
      const clips = await inspectAllClips(app)
      expect(clips).toMatchObject([{ firstWrongFrame: -1 }])
      expect(listWavFiles(app)).toHaveLength(1)
      frameCounts.add(clips[0].frameCount)
    }
  })

  expect([...frameCounts]).toEqual([4992, 2000])
}, 60000)

test('a save whose commit fails keeps the take open, and can be repeated', async () => {
  const app = await launchRecorder()
  await recordPausedTake(app, { frameCount: 4992 })
  app.device.failAtCall({ callNumber: 2, matches: ({ methodName }) => methodName === 'setMany' })

  await expect(saveTake(app.services)).rejects.toMatchObject({ code: 'project.writeFailed' })
  expect(getTake(app).status).toBe('paused')
  await saveTake(app.services)

  expect(await inspectAllClips(app)).toEqual([{ frameCount: 4992, firstWrongFrame: -1 }])
})

test('recording while a recovered take is waiting loses neither, even when the app is killed again', async () => {
  const app = await launchRecorder()
  await recordPausedTake(app, { frameCount: 4992 })
  await app.device.relaunch()
  await recordPausedTake(app, { frameCount: 6912 })

  await app.device.relaunch()
  await saveRecoveredTakes(app)

  expect(await inspectAllClips(app)).toEqual([{ frameCount: 4992, firstWrongFrame: -1 }, { frameCount: 6912, firstWrongFrame: -1 }])
})

test('a take file whose record is gone is still offered', async () => {
  const app = await launchRecorder()
  await recordPausedTake(app, { frameCount: 4992 })
  await app.services.database.removeRecords(await app.services.database.listKeys('take/'))

  await app.device.relaunch()
  await saveRecoveredTakes(app)

  expect(await inspectAllClips(app)).toEqual([{ frameCount: 4992, firstWrongFrame: -1 }])
})

test('a discarded recovered take leaves no file and is not offered again', async () => {
  const app = await launchRecorder()
  await recordPausedTake(app, { frameCount: 4992 })
  await app.device.relaunch()

  await discardRecoveredTake(app.device.services, getRecoveredTakes(app)[0])
  await app.device.relaunch()

  expect([getRecoveredTakes(app), app.device.listFiles()]).toEqual([[], []])
})
