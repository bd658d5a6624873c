import { seedAudio, seedChain, seedClip, seedLayerGroup } from '#dev/seed.js'
import { openClipEditor, saveEdits } from '#src/actions/editor.js'
import { getSession, moveCursor } from '#src/actions/editorPreview.js'
import { applyTool, toggleMarker } from '#src/actions/editorTools.js'
import { playChain, playLayerGroup } from '#src/actions/playback.js'
import { getChainClipIds } from '#src/project/chain.js'
import { deleteClips, replaceClipAudio, updateClip } from '#src/project/commands/clips.js'
import { capturePlayback } from '#test/support/playback.js'

import { applyToRange, findFirstDifference, getProjectState, openSeededClip, readStoredSamples } from './support/editing.js'

const listAudioFiles = (device) => device.listFiles().filter((path) => /\.(wav|peaks)$/.test(path))
const findImpulses = (samples, threshold) => [...samples.keys()].filter((frame) => samples[frame] > threshold)

async function splitAt (services, frame) {
  await moveCursor(services, { frame })
  await applyTool(services, { toolId: 'split' })
}

test('writes a trim as a new file with exactly the selected samples', async () => {
  const { device, services, clip, readClipSamples } = await openSeededClip()
  await applyToRange(services, 'trim', 1001, 30000)
  await saveEdits(services)
  expect(findFirstDifference(readClipSamples(), readStoredSamples(device, clip).subarray(1001, 30000))).toBe(-1)
})

test('is one undo step on the map, however many edits and parts it has', async () => {
  const { services, projectId, clip } = await openSeededClip()
  await applyToRange(services, 'cut', 100, 9000)
  await splitAt(services, 20000)
  await saveEdits(services)
  await services.library.undo(projectId)
  expect(Object.values(getProjectState(services, projectId).clips)).toEqual([clip])
})

test('turns a split into chained clips, ahead of the next clip of the chain', async () => {
  const { services, projectId, clip } = await openSeededClip()
  const nextClip = await seedClip(services, { projectId, name: 'Next' })
  await seedChain(services, { projectId, clipIds: [clip.id, nextClip.id] })
  await splitAt(services, 18000)
  await saveEdits(services)
  const projectState = getProjectState(services, projectId)
  expect(getChainClipIds(projectState).map((clipId) => projectState.clips[clipId])).toMatchObject([
    { name: 'Riff', frameCount: 18000 }, { name: 'Riff (2)', frameCount: 30000 }, { name: 'Next' }
  ])
})

test('saves a change of markers without a new file', async () => {
  const { services, clip, getClip } = await openSeededClip()
  await moveCursor(services, { frame: 700 })
  toggleMarker(services)
  await saveEdits(services)
  expect(getClip()).toMatchObject({ filePath: clip.filePath, markerFrames: [700] })
})

test('trimming the start of a layered clip keeps the rest in time with its group', async () => {
  const app = await openSeededClip({ getSample: (frame) => frame === 30000 ? 0.3 : 0 })
  const { services, projectId, clip } = app
  const otherClip = await seedClip(services, { projectId, getSample: (frame) => frame === 30001 ? 0.3 : 0 })
  await seedLayerGroup(services, { projectId, clipIds: [otherClip.id, clip.id] })
  await applyToRange(services, 'trim', 12345, 40000)
  await saveEdits(services)

  await playLayerGroup(services, { projectId, groupId: Object.keys(getProjectState(services, projectId).layerGroups)[0] })
  const [left] = await capturePlayback(app, { frameCount: 48000 })
  expect(findImpulses(left, 0.1)).toEqual([30000, 30001])
})

test('parts that are trimmed to whole bars stay in time when chained', async () => {
  // 240 BPM in 4/4 is one second a bar, and each second beat has an impulse.
  const createPart = (downbeatFrame, frameCount) => ({
    frameCount,
    fields: { tempo: { bpm: 240, beatsPerBar: 4, downbeatFrame } },
    getSample: (frame) => (frame - downbeatFrame) % 48000 === 12000 ? 0.5 : 0
  })
  const app = await openSeededClip(createPart(5000, 110000))
  const { services, projectId } = app
  const clipIds = [app.clip.id, (await seedClip(services, { projectId, ...createPart(777, 60000) })).id]
  for (const clipId of clipIds) {
    await openClipEditor(services, { projectId, clipId })
    await applyTool(services, { toolId: 'trimToBars' })
    await saveEdits(services)
  }
  await seedChain(services, { projectId, clipIds })

  await playChain(services, { projectId })
  const [left] = await capturePlayback(app, { frameCount: 144000 })
  expect(findImpulses(left, 0.1)).toEqual([12000, 60000, 108000])
})

test('keeps the edit as a new clip when the original was deleted meanwhile', async () => {
  const { services, projectId, clip } = await openSeededClip()
  await applyToRange(services, 'trim', 0, 9000)
  await services.library.commitChanges({ projectId, command: deleteClips, parameters: { clipIds: [clip.id] } })
  await saveEdits(services)
  expect(Object.values(getProjectState(services, projectId).clips)).toMatchObject([{ name: 'Riff', frameCount: 9000 }])
})

test('says that the original was deleted meanwhile', async () => {
  const { services, projectId, clip } = await openSeededClip()
  await applyToRange(services, 'trim', 0, 9000)
  await services.library.commitChanges({ projectId, command: deleteClips, parameters: { clipIds: [clip.id] } })
  await saveEdits(services)
  expect(services.store.getState().notices.current).toMatchObject({ messageKey: 'editor.notices.deletedMeanwhile', values: { name: 'Riff' } })
})

describe('after a collaborator has replaced the audio', () => {
  async function saveAfterReplacement () {
    const app = await openSeededClip({ fields: { gainDb: -6, lyricsText: 'La' } })
    const { services, projectId, clip } = app
    await applyToRange(services, 'trim', 0, 9000)
    const audio = await services.audioFiles.moveIntoProject({ audio: await seedAudio(services, { frameCount: 500 }), projectId })
    await services.library.commitChanges({ projectId, command: replaceClipAudio, parameters: { clipId: clip.id, audio } })
    await saveEdits(services)
    return app
  }

  test('keeps both versions on the map', async () => {
    const { services, projectId, clip } = await saveAfterReplacement()
    expect(Object.values(getProjectState(services, projectId).clips)).toMatchObject([
      { id: clip.id, frameCount: 500 }, { name: 'Riff', frameCount: 9000, gainDb: -6, lyricsText: 'La' }
    ])
  })

  test('says that the edit became a new clip', async () => {
    const { services } = await saveAfterReplacement()
    expect(services.store.getState().notices.current).toMatchObject({ messageKey: 'editor.notices.changedMeanwhile' })
  })
})

test('keeps the markers that a collaborator added meanwhile', async () => {
  const { services, projectId, clip } = await openSeededClip()
  toggleMarker(services)
  await services.library.commitChanges({ projectId, command: updateClip, parameters: { clipId: clip.id, fields: { markerFrames: [700] } } })
  await saveEdits(services)
  expect(Object.values(getProjectState(services, projectId).clips)).toMatchObject([{ markerFrames: [700] }, { markerFrames: [0] }])
})

test('does not write the volume of the clip into its audio', async () => {
  const { device, services, clip, readClipSamples } = await openSeededClip({ fields: { gainDb: -6 } })
  await applyToRange(services, 'trim', 0, 9000)
  await saveEdits(services)
  expect(findFirstDifference(readClipSamples(), readStoredSamples(device, clip).subarray(0, 9000))).toBe(-1)
})

test('names a disk that fills up during the write', async () => {
  const { device, services } = await openSeededClip()
  await splitAt(services, 12000)
  const saving = saveEdits(services, { onProgress: () => device.state.set({ freeByteCount: 0 }) })
  await expect(saving).rejects.toMatchObject({ code: 'ENOSPC' })
})

test('resumes unsaved edits when the same clip is opened again', async () => {
  const { services, projectId, clip } = await openSeededClip()
  await applyToRange(services, 'trim', 0, 9000)
  await openClipEditor(services, { projectId, clipId: clip.id })
  expect(getSession(services).undoSteps).toHaveLength(1)
})

test('reports progress up to 1 across the parts', async () => {
  const { services } = await openSeededClip()
  await splitAt(services, 12000)
  const progressValues = []
  await saveEdits(services, { onProgress: (progress) => progressValues.push(progress) })
  expect(progressValues).toEqual([0.25, 1])
})

test('is refused before it writes when the storage is full', async () => {
  const { device, services } = await openSeededClip()
  await applyToRange(services, 'trim', 0, 9000)
  device.state.set({ freeByteCount: 5e6 })
  await expect(saveEdits(services)).rejects.toMatchObject({ code: 'editor.storageFull', details: { megabyteCount: 16 } })
})

test('leaves no file and keeps the edits when it is cancelled', async () => {
  const { device, services } = await openSeededClip()
  const filePaths = listAudioFiles(device)
  await splitAt(services, 12000)
  const controller = new AbortController()
  const saving = saveEdits(services, { signal: controller.signal, onProgress: (progress) => progress === 1 && controller.abort() })
  await expect(saving).rejects.toMatchObject({ name: 'AbortError' })
  expect(listAudioFiles(device)).toEqual(filePaths)
  expect(getSession(services)).toMatchObject({ isSaving: false, editDocument: { splitFrames: [12000] } })
})

describe('at every file and storage call', () => {
  const CLIP_OPTIONS = { frameCount: 3000 }

  async function editClip (services) {
    await applyToRange(services, 'cut', 1000, 1500)
    await splitAt(services, 2000)
  }

  // Runs `checkCall` with each call number of one uninterrupted Save.
  async function forEachCall (checkCall) {
    const { device, services } = await openSeededClip(CLIP_OPTIONS)
    await editClip(services)
    device.calls.length = 0
    await saveEdits(services)
    const callCount = device.calls.length
    expect(callCount).toBeGreaterThan(20)
    for (let callNumber = 1; callNumber <= callCount; callNumber++) {
      const app = await openSeededClip(CLIP_OPTIONS)
      await editClip(app.services)
      await checkCall({ ...app, callNumber, original: readStoredSamples(app.device, app.clip) })
      await app.device.kill()
    }
  }

  test('a failure keeps the earlier version, leaves no file, and Save can be repeated', () => forEachCall(async (app) => {
    const { device, services, clip, callNumber, original } = app
    const filePaths = listAudioFiles(device)
    device.failAtCall({ callNumber })
    const error = await saveEdits(services).catch((error) => error)
    if (error) {
      expect({ callNumber, clip: app.getClip(), filePaths: listAudioFiles(device), name: error.name }).toEqual({ callNumber, clip, filePaths, name: 'AppError' })
      await saveEdits(services)
    }
    expect(findFirstDifference(readStoredSamples(device, clip), original)).toBe(-1)
    expect(app.getClip().frameCount).toBe(2000)
  }), 120000)

  test('a kill keeps the earlier version intact', () => forEachCall(async ({ device, services, projectId, clip, callNumber, original }) => {
    await Promise.race([device.killAtCall({ callNumber }), saveEdits(services)])
    const { library } = await device.relaunch()
    const { clips, edges } = await library.loadProject(projectId)
    expect({ callNumber, clip: clips[clip.id], edges }).toEqual({ callNumber, clip, edges: {} })
    expect(findFirstDifference(readStoredSamples(device, clip), original)).toBe(-1)
  }), 120000)
})
