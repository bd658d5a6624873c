import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { seedProject } from '#dev/seed.js'
import { copyClip, duplicateClip, moveClipsToProject, pasteClip } from '#src/actions/clips.js'
import { deleteProject, duplicateProject } from '#src/actions/projectFiles.js'
import { getChainClipIds } from '#src/project/chain.js'
import { chainClipsInOrder } from '#src/project/commands/chain.js'
import { deleteClips, updateClip } from '#src/project/commands/clips.js'
import { layerClips } from '#src/project/commands/layers.js'
import { createLibraryFixture } from './libraryFixture.js'

const listChainNames = (projectState) => getChainClipIds(projectState).map((clipId) => projectState.clips[clipId].name)
const listGroupNames = ({ layerGroups, clips }) => Object.values(layerGroups).map((group) => group.clipIds.map((clipId) => clips[clipId].name)).sort()

test('Copy puts the clip’s id on the system clipboard', async () => {
  const { device, projectId, clipIds: [clipId] } = await createLibraryFixture()
  await copyClip(device.services, { projectId, clipId })
  expect(device.state.get().clipboardText).toBe(clipId)
})

test('a clip pasted into another project has its own file with the same audio', async () => {
  const { device, projectId, clips: [clip], loadProject } = await createLibraryFixture()
  const targetProjectId = await seedProject(device.services)
  await copyClip(device.services, { projectId, clipId: clip.id })
  const pastedClipId = await pasteClip(device.services, { projectId: targetProjectId })
  const { filePath } = (await loadProject(targetProjectId)).clips[pastedClipId]
  expect(filePath).toContain(`projects/${targetProjectId}/`)
  expect(readFileSync(join(device.documentsDirectory, filePath))).toEqual(readFileSync(join(device.documentsDirectory, clip.filePath)))
})

test('a copied clip can be pasted after the original is deleted', async () => {
  const { device, projectId, clipIds: [clipId], commit, listClipNames } = await createLibraryFixture({ clipNames: ['A'] })
  await copyClip(device.services, { projectId, clipId })
  await commit(deleteClips, { clipIds: [clipId] })
  await pasteClip(device.services, { projectId })
  expect(await listClipNames()).toEqual(['A copy'])
})

test('a duplicate keeps lyrics, favourite, repeats and markers', async () => {
  const { device, projectId, clipIds: [clipId], commit, loadProject } = await createLibraryFixture()
  const fields = { lyricsText: 'la la', isFavorite: true, repeatCount: 3, markerFrames: [5, 9] }
  await commit(updateClip, { clipId, fields })
  const copyId = await duplicateClip(device.services, { projectId, clipId })
  expect((await loadProject()).clips[copyId]).toMatchObject(fields)
})

test('duplicating with layers makes a second group', async () => {
  const { device, projectId, clipIds: [a, b], commit, loadProject } = await createLibraryFixture()
  await commit(layerClips, { targetClipId: a, clipIds: [b] })
  await duplicateClip(device.services, { projectId, clipId: b, withLayers: true })
  expect(listGroupNames(await loadProject())).toEqual([['A copy', 'B copy'], ['A', 'B']])
})

test('a copy that does not fit is refused before any file is written', async () => {
  const { device, projectId, clipIds: [clipId], listAudioFiles } = await createLibraryFixture()
  device.state.set({ freeByteCount: 1000 })
  await expect(duplicateClip(device.services, { projectId, clipId })).rejects.toMatchObject({ code: 'project.notEnoughSpace' })
  expect(listAudioFiles()).toHaveLength(3)
})

test('moved clips keep the edges among them and leave their project', async () => {
  const { device, projectId, clipIds, commit, loadProject, listClipNames } = await createLibraryFixture()
  const targetProjectId = await seedProject(device.services)
  await commit(chainClipsInOrder, { clipIds })
  await moveClipsToProject(device.services, { projectId, clipIds: clipIds.slice(1), targetProjectId })
  expect(listChainNames(await loadProject(targetProjectId))).toEqual(['B', 'C'])
  expect(await listClipNames()).toEqual(['A'])
})

test('a duplicated project keeps its chain and groups, and outlives the original', async () => {
  const { device, projectId, clipIds: [a, b, c], commit, loadProject, listAudioFiles } = await createLibraryFixture()
  await commit(chainClipsInOrder, { clipIds: [b, a] })
  await commit(layerClips, { targetClipId: a, clipIds: [c] })
  const copyId = await duplicateProject(device.services, { projectId })
  await deleteProject(device.services, { projectId })
  await device.relaunch()
  const copy = await loadProject(copyId)
  expect([copy.project.name, listChainNames(copy), listGroupNames(copy)]).toEqual(['Song copy', ['B', 'A'], [['A', 'C']]])
  expect(listAudioFiles()).toEqual(Object.values(copy.clips).map((clip) => clip.filePath).sort())
})

test('a cancelled project duplicate leaves no files', async () => {
  const { device, projectId, listAudioFiles } = await createLibraryFixture()
  const controller = new AbortController()
  const onProgress = (ratio) => ratio > 0.5 && controller.abort()
  await expect(duplicateProject(device.services, { projectId, signal: controller.signal, onProgress })).rejects.toMatchObject({ name: 'AbortError' })
  expect(listAudioFiles()).toHaveLength(3)
})

test('deleting a project removes its files and records', async () => {
  const { device, projectId } = await createLibraryFixture()
  await deleteProject(device.services, { projectId })
  expect([device.listFiles(), await device.services.database.listKeys('project/')]).toEqual([[], []])
})

test('Undo in the target project does not take moved clips away', async () => {
  const { device, projectId, clipIds, listClipNames } = await createLibraryFixture()
  const targetProjectId = await seedProject(device.services)
  await moveClipsToProject(device.services, { projectId, clipIds, targetProjectId })
  await device.services.library.undo(targetProjectId)
  expect(await listClipNames(targetProjectId)).toEqual(['A', 'B', 'C'])
})

test('a clip whose lyrics change during a move also stays in its project', async () => {
  const { device, projectId, clipIds, commit, listClipNames } = await createLibraryFixture()
  const targetProjectId = await seedProject(device.services)
  const onProgress = () => commit(updateClip, { clipId: clipIds[0], fields: { lyricsText: 'A new line' } })
  await moveClipsToProject(device.services, { projectId, clipIds, targetProjectId, onProgress })
  expect(await listClipNames()).toEqual(['A'])
})

test('a duplicated project leaves out a clip whose file is missing, and says so', async () => {
  const { device, projectId, clips, clipIds, commit, listClipNames } = await createLibraryFixture()
  await commit(chainClipsInOrder, { clipIds })
  await device.services.audioFiles.removeAudio(clips[1].filePath)
  const copyId = await duplicateProject(device.services, { projectId })
  expect(await listClipNames(copyId)).toEqual(['A', 'C'])
  expect(device.services.store.getState().notices.current).toMatchObject({ messageKey: 'project.clipsNotCopied', values: { count: 1 } })
})

test('a store subscriber’s error does not remove the audio of a stored copy', async () => {
  const { device, projectId, clipIds: [clipId], listAudioFiles } = await createLibraryFixture({ clipNames: ['A'] })
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const unsubscribe = device.services.store.subscribe(() => { throw new Error('Injected subscriber failure') })
  await duplicateClip(device.services, { projectId, clipId })
  unsubscribe()
  consoleError.mockRestore()
  expect(listAudioFiles()).toHaveLength(2)
})
