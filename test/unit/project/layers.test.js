import { deleteClips, replaceClipAudio, updateClip } from '#src/project/commands/clips.js'
import { addLayer, layerClips, removeLayer, updateLayer } from '#src/project/commands/layers.js'
import { createAudio, createProjectFixture } from './projectFixture.js'

const CLIP_IDS = [...'abcdefghijklmnopq']

function createLayeredProject ({ layerCount, ownedProductIds }) {
  const project = createProjectFixture({ clipIds: CLIP_IDS, ownedProductIds })
  project.run(layerClips, { targetClipId: 'a', clipIds: CLIP_IDS.slice(1, layerCount) })
  return project
}

test('a fourth layer needs the add-on', () => {
  expect(() => createLayeredProject({ layerCount: 4 })).toThrow('product unlimited_layers is not owned')
})

test('the add-on allows 16 layers', () => {
  expect(createLayeredProject({ layerCount: 16, ownedProductIds: ['unlimited_layers'] }).listGroups()[0].clipIds).toHaveLength(16)
})

test('a 17th layer is refused with the add-on too', () => {
  expect(() => createLayeredProject({ layerCount: 17, ownedProductIds: ['unlimited_layers'] })).toThrow('layerCount 17 exceeds 16')
})

test('a clip that joins another group leaves its own', () => {
  const project = createLayeredProject({ layerCount: 3 })
  project.run(layerClips, { targetClipId: 'd', clipIds: ['b'] })
  expect(project.listGroups().map((group) => group.clipIds)).toEqual([['a', 'c'], ['d', 'b']])
})

test('a group of one dissolves', () => {
  const project = createLayeredProject({ layerCount: 2 })
  project.run(removeLayer, { clipId: 'b' })
  expect(project.listGroups()).toEqual([])
})

test('deleting a layered clip keeps the offsets of the others', () => {
  const project = createLayeredProject({ layerCount: 3 })
  project.run(updateLayer, { layerGroupId: project.listGroups()[0].id, clipId: 'c', fields: { offsetFrame: 4800 } })
  project.run(deleteClips, { clipIds: ['b'] })
  expect(project.listGroups()).toMatchObject([{ clipIds: ['a', 'c'], offsetFrames: [0, 4800], offsetsMs: [0, 100] }])
})

test('a recorded layer that begins before its target delays the other layers', () => {
  const project = createLayeredProject({ layerCount: 2 })
  project.run(addLayer, { targetClipId: 'a', clipId: 'take', name: 'Take', audio: createAudio('take'), offsetFrame: -100 })
  expect(project.listGroups()[0].offsetFrames).toEqual([100, 100, 0])
})

test('a recorded layer is saved ungrouped when its group is full', () => {
  const project = createLayeredProject({ layerCount: 3 })
  project.run(addLayer, { targetClipId: 'a', clipId: 'take', name: 'Take', audio: createAudio('take'), offsetFrame: 0 })
  expect(project.state.clips.take.name).toBe('Take')
  expect(project.listGroups()[0].clipIds).toEqual(['a', 'b', 'c'])
})

test('removing the beginning of a layered clip adds that length to its offset', () => {
  const project = createLayeredProject({ layerCount: 2 })
  project.run(replaceClipAudio, { clipId: 'b', audio: createAudio('trimmed'), startShiftFrameCount: 1234 })
  expect(project.listGroups()[0].offsetFrames).toEqual([0, 1234])
})

test('changing a clip’s volume needs the effects add-on', () => {
  const project = createProjectFixture({ clipIds: ['a'] })
  expect(() => project.run(updateClip, { clipId: 'a', fields: { gainDb: -6 } })).toThrow('product effects is not owned')
})
