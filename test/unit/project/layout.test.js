import * as fc from 'fast-check'

import { chainClipsInOrder } from '#src/project/commands/chain.js'
import { addClip, moveClips } from '#src/project/commands/clips.js'
import { layerClips } from '#src/project/commands/layers.js'
import { layoutChains } from '#src/project/commands/layout.js'
import { NODE_HEIGHT, NODE_WIDTH } from '#src/project/placement.js'
import { createAudio, createProjectFixture } from './projectFixture.js'

test('new clips fill two columns, row by row', () => {
  const project = createProjectFixture({ clipIds: ['a', 'b', 'c', 'd', 'e'] })
  expect(['a', 'b', 'c', 'd', 'e'].map(project.getPosition)).toEqual([[0, 0], [196, 0], [0, 128], [196, 128], [0, 256]])
})

test('a new clip never covers an existing one', () => {
  const coordinate = fc.integer({ min: -400, max: 400 })
  fc.assert(fc.property(fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1, maxLength: 30 }), (positions) => {
    const project = createProjectFixture({ clipIds: positions.map((_, index) => `clip${index}`) })
    project.run(moveClips, { positions: positions.map((position, index) => ({ ...position, clipId: `clip${index}` })) })
    project.run(addClip, { clipId: 'new', name: 'New', audio: createAudio('new') })
    const [x, y] = project.getPosition('new')
    expect(positions.filter((position) => Math.abs(position.x - x) < NODE_WIDTH && Math.abs(position.y - y) < NODE_HEIGHT)).toEqual([])
  }), { seed: 1 })
})

test('Tidy lays the chain out in playing order, and unchained clips after it', () => {
  const project = createProjectFixture({ clipIds: ['a', 'b', 'c', 'd'] })
  project.run(chainClipsInOrder, { clipIds: ['d', 'c', 'b'] })
  project.run(layoutChains)
  expect(['d', 'c', 'b', 'a'].map(project.getPosition)).toEqual([[0, 0], [196, 0], [0, 128], [0, 256]])
})

test('Tidy stacks a clip’s layers under it and starts the next row below them', () => {
  const project = createProjectFixture({ clipIds: ['a', 'b', 'c', 'd'] })
  project.run(chainClipsInOrder, { clipIds: ['a', 'b', 'c'] })
  project.run(layerClips, { targetClipId: 'b', clipIds: ['d'] })
  project.run(layoutChains)
  expect(['b', 'd', 'c'].map(project.getPosition)).toEqual([[196, 0], [196, 90], [0, 218]])
})
