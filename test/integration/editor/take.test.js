import { seedClip, seedProject } from '#dev/seed.js'
import { closeEditor, openClipEditor, openTakeEditor, saveEdits } from '#src/actions/editor.js'
import { applyTool } from '#src/actions/editorTools.js'
import { prepareTakeForEditing, quickRecord, saveRecoveredTake, saveTake } from '#src/actions/recording.js'
import { feedCounter, inspectCounter, launchRecorder, listAllClips } from '#test/support/recording.js'

import { applyToRange, readStoredSamples } from './support/editing.js'

async function recordAndEdit (app) {
  await quickRecord(app.services)
  feedCounter(app, { frameCount: 9600 })
  await prepareTakeForEditing(app.services)
  openTakeEditor(app.services)
  return app
}

test('a take that is trimmed in the Editor is saved with only the selected frames', async () => {
  const app = await recordAndEdit(await launchRecorder())
  await applyToRange(app.services, 'trim', 1000, 3000)
  await saveEdits(app.services)
  await saveTake(app.services)
  const [clip] = await listAllClips(app)
  const samples = readStoredSamples(app.device, clip)
  expect([samples.length, samples[0], samples.at(-1)]).toEqual([2000, 1000, 2999])
})

test('stereo audio that is pasted into a take is mixed to mono', async () => {
  const app = await launchRecorder()
  const { services } = app
  const projectId = await seedProject(services)
  const clip = await seedClip(services, { projectId, frameCount: 2000, channels: 2, getSample: (frame, channel) => channel === 0 ? 0.5 : 0 })
  await openClipEditor(services, { projectId, clipId: clip.id })
  await applyTool(services, { toolId: 'copy' })
  await closeEditor(services)

  await recordAndEdit(app)
  await applyTool(services, { toolId: 'paste' })
  await saveEdits(services)
  const { audio } = services.recorder.getEditableTake()
  expect([audio.channels, audio.frameCount, readStoredSamples(app.device, audio)[500]]).toEqual([1, 11600, 8192])
})

test('a kill while the take is being edited leaves the whole take to recover', async () => {
  const app = await recordAndEdit(await launchRecorder())
  await applyToRange(app.services, 'trim', 1000, 3000)
  const services = await app.device.relaunch()
  await saveRecoveredTake(services, services.store.getState().recorder.recoveredTakes[0])
  const [clip] = await listAllClips(app)
  expect(await inspectCounter(app, clip)).toEqual({ frameCount: 9600, firstWrongFrame: -1 })
})
