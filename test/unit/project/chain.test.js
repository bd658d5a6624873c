import { getChainClipIds, getChainStartId } from '#src/project/chain.js'
import { chainClips, chainClipsInOrder, setChainStart, unchainClip } from '#src/project/commands/chain.js'
import { deleteClips, replaceClipAudio } from '#src/project/commands/clips.js'
import { createAudio, createProjectFixture } from './projectFixture.js'

function createChainedProject (...chains) {
  const project = createProjectFixture({ clipIds: ['a', 'b', 'c', 'd', 'e'] })
  for (const clipIds of chains) project.run(chainClipsInOrder, { clipIds })
  return project
}

test('a new edge replaces the outgoing edge of its source and the incoming edge of its target', () => {
  const project = createChainedProject(['a', 'b'], ['c', 'd'])
  project.run(chainClips, { fromClipId: 'a', toClipId: 'd' })
  expect(project.listEdges()).toEqual(['a>d'])
})

test('refuses an edge that closes a cycle when loop is off', () => {
  const project = createChainedProject(['a', 'b', 'c'])
  expect(() => project.run(chainClips, { fromClipId: 'c', toClipId: 'a', isLoopEnabled: false })).toThrow('closes a cycle')
})

test('accepts an edge that closes a cycle when loop is on, and lists the cycle once from its start', () => {
  const project = createChainedProject(['a', 'b', 'c'])
  project.run(chainClips, { fromClipId: 'c', toClipId: 'a', isLoopEnabled: true })
  expect(project.listEdges()).toEqual(['a>b', 'b>c', 'c>a'])
  expect(getChainClipIds(project.state)).toEqual(['a', 'b', 'c'])
})

test('refuses an edge from a clip to itself', () => {
  expect(() => createChainedProject().run(chainClips, { fromClipId: 'a', toClipId: 'a', isLoopEnabled: true })).toThrow('cannot follow itself')
})

test('an edge that exists already changes nothing', () => {
  expect(createChainedProject(['a', 'b']).run(chainClips, { fromClipId: 'a', toClipId: 'b' })).toEqual([])
})

test('a project without edges has no chain start', () => {
  expect(getChainStartId(createChainedProject().state)).toBeNull()
})

test('the start stays with the first chain that was made', () => {
  expect(getChainStartId(createChainedProject(['c', 'd'], ['a', 'b']).state)).toBe('c')
})

test('the start follows the head when a clip is chained in front', () => {
  expect(getChainClipIds(createChainedProject(['c', 'd'], ['e', 'c']).state)).toEqual(['e', 'c', 'd'])
})

test('a start that the user selected stays when a clip is chained in front', () => {
  const project = createChainedProject(['c', 'd'])
  project.run(setChainStart, { clipId: 'c' })
  project.run(chainClips, { fromClipId: 'e', toClipId: 'c' })
  expect(getChainClipIds(project.state)).toEqual(['c', 'd'])
})

test('deleting the start promotes its successor', () => {
  const project = createChainedProject(['c', 'd', 'e'], ['a', 'b'])
  project.run(deleteClips, { clipIds: ['c'] })
  expect(getChainClipIds(project.state)).toEqual(['d', 'e'])
})

test('deleting a chained clip removes its edges', () => {
  const project = createChainedProject(['a', 'b', 'c', 'd'])
  project.run(deleteClips, { clipIds: ['b'] })
  expect(project.listEdges()).toEqual(['c>d'])
})

test('unchaining the automatic start moves the start to what remains of its chain', () => {
  const project = createChainedProject(['c', 'd', 'e'], ['a', 'b'])
  project.run(unchainClip, { clipId: 'c' })
  expect(getChainClipIds(project.state)).toEqual(['d', 'e'])
})

test('chaining in the reverse order leaves no cycle', () => {
  expect(createChainedProject(['a', 'b', 'c'], ['c', 'a']).listEdges()).toEqual(['a>b', 'c>a'])
})

test('the second part of a split is chained between the clip and its successor', () => {
  const project = createChainedProject(['a', 'b'])
  project.run(replaceClipAudio, { clipId: 'a', audio: createAudio('first'), followingParts: [{ clipId: 'part', name: 'a 2', audio: createAudio('second') }] })
  expect(getChainClipIds(project.state)).toEqual(['a', 'part', 'b'])
})
