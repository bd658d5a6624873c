import * as fc from 'fast-check'

import { createMemoryServer } from '#test/support/sync/memoryServer.js'
import { getServerContent } from '#test/support/sync/sharedContent.js'
import { createAudioFields, createClipFields, createEdgeOp, createId, createLayerFields, createOp } from '#test/support/sync/testOps.js'

const NOW = 1_000_000
const [PROJECT_ID, CLIENT_ID, CLIP_A, CLIP_B, CLIP_C, KEY_1, KEY_2, KEY_3, MISSING_KEY, ENTITY_1, ENTITY_2] = Array.from({ length: 11 }, (_, index) => createId(index))

// Three clips that every member has seen, which takes the project to sequence number 3.
function createSeededProject () {
  const server = createMemoryServer({ now: () => NOW, isAudioStored: (clip) => clip.remoteKey !== MISSING_KEY })
  server.call('createProject', { projectId: PROJECT_ID, name: 'Song' }, 'owner')
  for (const uid of ['ann', 'ben', 'cho']) server.addMember({ remoteId: PROJECT_ID, uid })
  const project = server.projects.get(PROJECT_ID)
  const push = (uid, ...ops) => server.call('pushOps', { projectId: PROJECT_ID, clientId: CLIENT_ID, ops }, uid).refusals.map(({ code }) => code)
  const listValues = (entityType) => Object.entries(getServerContent(project)).filter(([key]) => key.startsWith(entityType)).map(([, value]) => value)
  push('owner', ...[[CLIP_A, 'A'], [CLIP_B, 'B'], [CLIP_C, 'C']].map(([id, name]) => createOp('clip', id, createClipFields(KEY_1, { name }))))
  return {
    project,
    push,
    listValues,
    getClipA: () => project.entities.get(`clip_${CLIP_A}`).value,
    listRecoveredClips: () => listValues('clip').filter(({ name }) => name.startsWith('Recovered'))
  }
}

const at = (timestamp, baseSeq = 3) => ({ timestamp, baseSeq })
const changeClipA = (fields, options) => createOp('clip', CLIP_A, fields, options)

describe('fields', () => {
  test.each([['first', [0, 1]], ['last', [1, 0]]])('the later of two concurrent changes wins when it arrives %s', (_, order) => {
    const { push, getClipA } = createSeededProject()
    const pushes = [['ann', changeClipA({ name: 'Later' }, at(3000))], ['ben', changeClipA({ name: 'Earlier' }, at(2000))]]
    for (const index of order) push(...pushes[index])
    expect(getClipA().name).toBe('Later')
  })

  test('moving a clip does not revert a concurrent edit of its audio', () => {
    const { push, getClipA } = createSeededProject()
    push('ann', changeClipA(createAudioFields(KEY_2), at(2000)))
    push('ben', changeClipA({ x: 50 }, at(3000)))
    expect(getClipA()).toMatchObject({ remoteKey: KEY_2, x: 50 })
  })

  test('a device with a slow clock overwrites a change that it has seen', () => {
    const { push, getClipA } = createSeededProject()
    push('ann', changeClipA({ name: 'First' }, at(9000)))
    push('ben', changeClipA({ name: 'Second' }, at(10, 4)))
    expect(getClipA().name).toBe('Second')
  })

  test('a timestamp from the future is bounded by the time of the server', () => {
    const { push, project } = createSeededProject()
    push('ann', changeClipA({ name: 'Future' }, at(NOW * 10)))
    expect(project.entities.get(`clip_${CLIP_A}`).versions.name.timestamp).toBe(1_000_000)
  })

  test('an older op of the same device loses even when it arrives later', () => {
    const { push, getClipA } = createSeededProject()
    push('ann', changeClipA({ name: 'Newer' }, at(NOW * 3)), changeClipA({ name: 'Older' }, at(NOW * 2)))
    expect(getClipA().name).toBe('Newer')
  })

  test('repeating any ops changes nothing', () => {
    const fieldsArbitrary = fc.constantFrom({ name: 'X' }, { deletedAt: 1 }, createAudioFields(KEY_2), createAudioFields(KEY_3), createClipFields(KEY_1))
    const pushArbitrary = fc.tuple(fc.constantFrom('ann', 'ben', 'cho'), fieldsArbitrary, fc.nat(5000), fc.integer({ min: 3, max: 8 }))
    fc.assert(fc.property(fc.array(pushArbitrary, { maxLength: 8 }), (specifications) => {
      const { push, project } = createSeededProject()
      const pushes = specifications.map(([uid, fields, timestamp, baseSeq]) => [uid, changeClipA(fields, { timestamp, baseSeq })])
      for (const [uid, op] of pushes) push(uid, op)
      const expectedEntities = new Map(project.entities)
      for (const [uid, op] of pushes.reverse()) push(uid, op, op)
      expect(project.entities).toEqual(expectedEntities)
    }), { seed: 7 })
  })
})

describe('recovery', () => {
  test('changes that arrive after a concurrent deletion yield one Recovered clip', () => {
    const { push, listRecoveredClips, getClipA } = createSeededProject()
    push('ann', changeClipA({ deletedAt: 1 }, at(5000)))
    push('ben', changeClipA({ lyricsText: 'Am F' }, at(2000)), changeClipA(createAudioFields(KEY_2), at(2001)))
    push('cho', changeClipA({ repeatCount: 4 }, at(9000)))
    expect(listRecoveredClips()).toMatchObject([{ name: 'Recovered: A', lyricsText: 'Am F', remoteKey: KEY_2, repeatCount: 4 }])
    expect(getClipA().deletedAt).toBe(1_000_000)
  })

  test('a deletion that arrives after concurrent changes yields one Recovered clip', () => {
    const { push, listRecoveredClips } = createSeededProject()
    push('ben', changeClipA({ isFavorite: true }, at(2000)))
    push('ann', changeClipA({ deletedAt: 1 }, at(5000)))
    push('cho', changeClipA({ repeatCount: 4 }, at(3000)))
    expect(listRecoveredClips()).toMatchObject([{ name: 'Recovered: A', isFavorite: true, repeatCount: 4 }])
  })

  test('deleting a clip after seeing its last change recovers nothing', () => {
    const { push, listValues } = createSeededProject()
    push('ben', changeClipA({ isFavorite: true }, at(2000)))
    push('ann', changeClipA({ deletedAt: 1 }, at(5000, 4)))
    expect(listValues('clip').map(({ name }) => name)).toEqual(['B', 'C'])
  })

  test('two concurrent deletions recover nothing', () => {
    const { push, listRecoveredClips } = createSeededProject()
    push('ann', changeClipA({ deletedAt: 1 }, at(2000)))
    push('ben', changeClipA({ x: 9 }, at(2500)), changeClipA({ deletedAt: 1 }, at(3000)))
    expect(listRecoveredClips()).toEqual([])
  })

  test.each([[2000, KEY_2, KEY_3], [4000, KEY_3, KEY_2]])('the losing audio of two concurrent edits is recovered (second edit at %i)', (timestamp, winningKey, losingKey) => {
    const { push, listRecoveredClips, getClipA } = createSeededProject()
    push('ann', changeClipA(createAudioFields(KEY_2), at(3000)))
    push('ben', changeClipA(createAudioFields(KEY_3), at(timestamp)))
    expect([getClipA(), ...listRecoveredClips()].map(({ remoteKey }) => remoteKey)).toEqual([winningKey, losingKey])
  })

  test('a Recovered name is cut to 60 characters', () => {
    const { push, listRecoveredClips } = createSeededProject()
    push('ann', changeClipA({ deletedAt: 1 }, at(5000)))
    push('ben', changeClipA({ name: '🎸'.repeat(60) }, at(2000)))
    expect(listRecoveredClips()[0].name).toBe(`Recovered: ${'🎸'.repeat(49)}`)
  })
})

describe('structure', () => {
  test.each([[2000, CLIP_B], [4000, CLIP_C]])('the later of two edges out of one clip wins (second edge at %i)', (timestamp, expectedClipId) => {
    const { push, listValues } = createSeededProject()
    push('ann', createEdgeOp(ENTITY_1, [CLIP_A, CLIP_B], at(3000)))
    push('ben', createEdgeOp(ENTITY_2, [CLIP_A, CLIP_C], at(timestamp)))
    expect(listValues('edge').map(({ toClipId }) => toClipId)).toEqual([expectedClipId])
  })

  test('deleting a clip removes the edge, layer and chain start that others gave it', () => {
    const { push, listValues } = createSeededProject()
    push('ann', createEdgeOp(ENTITY_1, [CLIP_A, CLIP_B], at(2000)), createOp('layerGroup', ENTITY_2, createLayerFields([CLIP_A, CLIP_B, CLIP_C]), at(2001)))
    push('ann', createOp('chainStart', null, { clipId: CLIP_A, isUserSelected: true }, at(2002)))
    push('ben', changeClipA({ deletedAt: 1 }, at(3000)))
    expect(['edge', 'layerGroup', 'chainStart'].map(listValues)).toEqual([[], [createLayerFields([CLIP_B, CLIP_C])], [{ clipId: null, isUserSelected: false }]])
  })

  test('a clip that two members layer stays in the later group', () => {
    const { push, listValues } = createSeededProject()
    push('ann', createOp('layerGroup', ENTITY_1, createLayerFields([CLIP_A, CLIP_B]), at(2000)))
    push('ben', createOp('layerGroup', ENTITY_2, createLayerFields([CLIP_A, CLIP_C]), at(3000)))
    expect(listValues('layerGroup').map(({ clipIds }) => clipIds)).toEqual([[CLIP_A, CLIP_C]])
  })
})

describe('refusals', () => {
  test.each([
    ['a value out of range', changeClipA({ repeatCount: 17 }), 'sync.invalidOp'],
    ['a file path', changeClipA({ filePath: 'projects/a/b.wav' }), 'sync.invalidOp'],
    ['a key that is a path', changeClipA(createAudioFields('../../takes/a')), 'sync.invalidOp'],
    ['a part of the audio fields', changeClipA({ frameCount: 1 }), 'sync.invalidOp'],
    ['layer arrays of different lengths', createOp('layerGroup', ENTITY_1, { ...createLayerFields([CLIP_A, CLIP_B]), gainsDb: [0] }), 'sync.invalidOp'],
    ['a change to a clip that does not exist', createOp('clip', ENTITY_1, { x: 1 }), 'sync.unknownEntity'],
    ['audio that is not stored', changeClipA(createAudioFields(MISSING_KEY), at(2000)), 'sync.mediaMissing'],
    ['an editor\'s change to the project', createOp('project', null, { name: 'Mine' }), 'sync.ownerOnly']
  ])('refuses %s and merges the next op', (_, op, expectedCode) => {
    const { push, getClipA } = createSeededProject()
    expect(push('ann', op, changeClipA({ name: 'Next' }, at(3000)))).toEqual([expectedCode])
    expect(getClipA()).toEqual(createClipFields(KEY_1, { name: 'Next' }))
  })

  test('refuses clip 2,001', () => {
    const { push, project } = createSeededProject()
    project.totals.entityCounts.clip = 1999
    expect(push('ann', createOp('clip', ENTITY_1, createClipFields(KEY_1)), createOp('clip', ENTITY_2, createClipFields(KEY_1)))).toEqual(['sync.projectFull'])
  })
})
