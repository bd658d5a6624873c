import { chainClips } from '#src/project/commands/chain.js'
import { deleteClips, replaceClipAudio, updateClip } from '#src/project/commands/clips.js'
import { revertChanges } from '#src/project/commands/revert.js'
import { createAudio, createProjectFixture } from './projectFixture.js'

test('a change holds only the fields that changed', () => {
  const changes = createProjectFixture({ clipIds: ['a'] }).run(updateClip, { clipId: 'a', fields: { name: 'Verse', isFavorite: false } })
  expect(changes).toEqual([{ entityType: 'clip', entityId: 'a', previousValue: { name: 'a' }, nextValue: { name: 'Verse' } }])
})

test('undo skips a field that a collaborator has changed since', () => {
  const project = createProjectFixture({ clipIds: ['a'] })
  const changes = project.run(updateClip, { clipId: 'a', fields: { name: 'Mine', isFavorite: true } })
  project.run(updateClip, { clipId: 'a', fields: { name: 'Theirs' } })
  project.run(revertChanges, { changes })
  expect(project.state.clips.a).toMatchObject({ name: 'Theirs', isFavorite: false })
})

test('undo never mixes the fields of two audio versions', () => {
  const project = createProjectFixture({ clipIds: ['a'] })
  const changes = project.run(replaceClipAudio, { clipId: 'a', audio: { ...createAudio('mine'), frameCount: 100 } })
  project.run(replaceClipAudio, { clipId: 'a', audio: { ...createAudio('theirs'), frameCount: 100 } })
  project.run(revertChanges, { changes })
  expect(project.state.clips.a).toMatchObject({ filePath: 'projects/project/theirs.wav', frameCount: 100 })
})

test('undoing a delete keeps a collaborator’s edge rather than giving a clip two outgoing edges', () => {
  const project = createProjectFixture({ clipIds: ['a', 'b', 'c'] })
  project.run(chainClips, { fromClipId: 'a', toClipId: 'b' })
  const changes = project.run(deleteClips, { clipIds: ['b'] })
  project.run(chainClips, { fromClipId: 'a', toClipId: 'c' })
  project.run(revertChanges, { changes })
  expect(project.listEdges()).toEqual(['a>c'])
})
