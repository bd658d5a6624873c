import { randomUUID } from 'node:crypto'

import { jest } from '@jest/globals'
import { Query } from 'firebase-admin/firestore'

import { createAudioFields, createClipFields, createEdgeOp, createId, createLayerFields, createOp } from '#test/support/sync/testOps.js'

import { addMember, createRemoteProject, getMd5 } from './support.js'

const [CLIP_A, CLIP_B, CLIP_C, KEY] = [1, 2, 3, 4].map(createId)

afterEach(() => jest.restoreAllMocks())

// Three clips that every member has seen, which takes the project to sequence number 3.
async function createProjectWithClips () {
  const project = await createRemoteProject()
  const key = await project.uploadAudio('owner')
  await project.push('owner', ...[CLIP_A, CLIP_B, CLIP_C].map((id) => createOp('clip', id, createClipFields(key))))
  return project
}

// A read of one document goes through getAll, and a query costs at least one read.
async function countReads ({ firestore }, run) {
  const documentSpy = jest.spyOn(firestore, 'getAll')
  const querySpy = jest.spyOn(Query.prototype, 'get')
  await run()
  const snapshots = await Promise.all(querySpy.mock.results.map(({ value }) => value))
  return documentSpy.mock.calls.flat().length + snapshots.reduce((sum, { size }) => sum + Math.max(size, 1), 0)
}

describe('access', () => {
  const inputs = {
    createProject: { name: 'Mine' },
    pushOps: { clientId: KEY, ops: [createOp('clip', CLIP_A, { x: 1 })] },
    pullOps: { since: 0 },
    deleteProject: {},
    createMediaUpload: { key: KEY, byteCount: 100, md5: getMd5('') },
    confirmMediaUpload: { key: KEY },
    createMediaDownload: { key: KEY },
    removeMedia: { key: KEY }
  }
  let project
  beforeAll(async () => { project = await createRemoteProject() })

  describe.each(Object.entries(inputs))('%s', (name, input) => {
    test.each([['nonMember', 'sync.notMember'], ['removedMember', 'sync.notMember'], ['signedOutUser', 'account.signInRequired']])(
      'refuses a %s', (role, code) => expect(project.call(role, name, input)).rejects.toMatchObject({ code })
    )
  })

  test.each(['createProject', 'deleteProject'])('%s refuses an editor', (name) =>
    expect(project.call('editor', name, inputs[name])).rejects.toMatchObject({ code: 'sync.ownerOnly' }))

  test('only the owner renames the project', async () => {
    const refusals = [await project.push('owner', createOp('project', null, { name: 'Ours' })), await project.push('editor', createOp('project', null, { name: 'Mine' }))]
    expect([refusals, (await project.reference.get()).get('name')]).toEqual([[[], ['sync.ownerOnly']], 'Ours'])
  })

  test('listProjects names a project only to its members', async () => {
    const results = await Promise.all(['editor', 'removedMember'].map((role) => project.server.call('listProjects', {}, { uid: project.users[role] })))
    expect(results).toEqual([{ projectIds: [project.projectId] }, { projectIds: [] }])
  })

  test.each([
    ['101 ops', 'pushOps', { clientId: KEY, ops: Array(101).fill(inputs.pushOps.ops[0]) }],
    ['an entity id that is a path', 'pushOps', { clientId: KEY, ops: [createOp('clip', 'a/b', { x: 1 })] }],
    ['a media key that is a path', 'createMediaDownload', { key: '../other' }]
  ])('%s is an invalid request', (_, name, input) => expect(project.call('owner', name, input)).rejects.toMatchObject({ code: 'account.invalidRequest' }))

  test('member 21 is refused', async () => {
    const { server, projectId } = await createRemoteProject()
    for (let count = 2; count < 20; count++) await addMember(server, { projectId, uid: randomUUID() })
    await expect(addMember(server, { projectId, uid: randomUUID() })).rejects.toMatchObject({ code: 'sync.tooManyMembers' })
  })

  test('project 101 of one owner is refused', async () => {
    const { server, users } = await createRemoteProject()
    const batch = server.firestore.batch()
    for (let count = 1; count < 100; count++) batch.create(server.firestore.collection('projects').doc(), { ownerUserId: users.owner })
    await batch.commit()
    await expect(server.call('createProject', { projectId: randomUUID(), name: 'Extra' }, { uid: users.owner })).rejects.toMatchObject({ code: 'sync.tooManyProjects' })
  })
})

describe('pushOps', () => {
  test('stores an op under its author, and ignores another op with the same id', async () => {
    const { push, reference, users } = await createProjectWithClips()
    const op = createOp('clip', CLIP_A, { name: 'Intro' }, { baseSeq: 3 })
    await push('editor', op)
    await push('owner', { ...op, fields: { name: 'Other' } })
    expect((await reference.collection('ops').doc(op.id).get()).data()).toMatchObject({ userId: users.editor, fields: { name: 'Intro' } })
    expect((await reference.get()).get('seq')).toBe(4)
  })

  test('answers a repeated op with the same refusal', async () => {
    const { push } = await createRemoteProject()
    const op = createEdgeOp(KEY, ['a/b', CLIP_A])
    expect([await push('editor', op), await push('editor', op)]).toEqual([['sync.invalidOp'], ['sync.invalidOp']])
  })

  test('gives parallel calls distinct sequence numbers', async () => {
    const { push, call } = await createProjectWithClips()
    await Promise.all([['owner', CLIP_A], ['editor', CLIP_B]].map(([role, id]) => push(role, createOp('clip', id, { x: 5 }, { baseSeq: 3, timestamp: 2000 }))))
    expect((await call('owner', 'pullOps', { since: 3 })).entities.map(({ seq }) => seq)).toEqual([4, 5])
  })

  test('finds the edge and the group that an op competes with', async () => {
    const { push, listLiveValues } = await createProjectWithClips()
    for (const [role, clipId, timestamp] of [['owner', CLIP_B, 2000], ['editor', CLIP_C, 3000]]) {
      await push(role, createEdgeOp(randomUUID(), [CLIP_A, clipId], { baseSeq: 3, timestamp }))
      await push(role, createOp('layerGroup', randomUUID(), createLayerFields([CLIP_A, clipId]), { baseSeq: 3, timestamp }))
    }
    expect([await listLiveValues('edge'), await listLiveValues('layerGroup')]).toMatchObject([[{ toClipId: CLIP_C }], [{ clipIds: [CLIP_A, CLIP_C] }]])
  })

  test('sends separate calls that conflict with a deletion to one Recovered clip, and removes its edge', async () => {
    const { push, uploadAudio, listLiveValues } = await createProjectWithClips()
    const options = { baseSeq: 3, timestamp: 2000 }
    const remoteKey = await uploadAudio('editor')
    await push('editor', createEdgeOp(randomUUID(), [CLIP_A, CLIP_B], options))
    await push('owner', createOp('clip', CLIP_A, { deletedAt: 1 }, options))
    await push('editor', createOp('clip', CLIP_A, { lyricsText: 'Am' }, options))
    await push('editor', createOp('clip', CLIP_A, createAudioFields(remoteKey), options))
    expect(await listLiveValues('clip')).toMatchObject([{ name: 'Verse' }, { name: 'Verse' }, { name: 'Recovered: Verse', lyricsText: 'Am', remoteKey }])
    expect(await listLiveValues('edge')).toEqual([])
  })
})

describe('pullOps', () => {
  test('an idle pull reads one document', async () => {
    const { server, call, users } = await createProjectWithClips()
    expect(await countReads(server, () => call('editor', 'pullOps', { since: 3, knownUserIds: [users.owner, users.editor] }))).toBe(1)
  })

  test('withholds the content of a clip that was deleted before the member joined', async () => {
    const { call, push, reference, users } = await createProjectWithClips()
    await push('owner', createOp('clip', CLIP_A, { deletedAt: 2000 }, { baseSeq: 3, timestamp: 2000 }))
    await reference.update({ [`members.${users.editor}.joinedAt`]: Date.now() + 1 })
    const { entities } = await call('editor', 'pullOps', { since: 3 })
    expect(entities.map(({ value }) => value)).toEqual([{ deletedAt: expect.any(Number) }])
  })

  test('returns the display names that the caller lacks', async () => {
    const { server, call, users } = await createRemoteProject()
    await server.firestore.collection('users').doc(users.owner).set({ displayName: '葵' })
    const { members } = await call('editor', 'pullOps', { since: 0, knownUserIds: [users.editor] })
    expect(members).toEqual([
      { userId: users.owner, role: 'owner', joinedAt: expect.any(Number), displayName: '葵' },
      { userId: users.editor, role: 'editor', joinedAt: 1 }
    ])
  })

  test('joining a project of 1,000 clips reads each clip once, not its history', async () => {
    const { server, call, push, uploadAudio, users } = await createRemoteProject()
    const key = await uploadAudio('owner')
    for (let batchIndex = 0; batchIndex < 20; batchIndex++) {
      const clipIds = Array.from({ length: 50 }, () => randomUUID())
      await push('owner', ...clipIds.flatMap((id) => [createOp('clip', id, createClipFields(key)), createOp('clip', id, { x: 7 }, { timestamp: 2000 })]))
    }
    const entities = []
    const readCount = await countReads(server, async () => {
      for (let page = { seq: 0, hasMore: true }; page.hasMore; entities.push(...page.entities)) {
        page = await call('editor', 'pullOps', { since: page.seq, knownUserIds: [users.owner, users.editor] })
      }
    })
    expect([entities.filter(({ value }) => value.x === 7).length, readCount]).toEqual([1000, 1003])
  })
})

test('deleteProject removes the documents and the audio, and frees the quota', async () => {
  const { call, reference, listLiveValues, readUsedByteCount } = await createProjectWithClips()
  const [{ remoteKey: key }] = await listLiveValues('clip')
  const { url } = await call('editor', 'createMediaDownload', { key })
  await call('owner', 'deleteProject')
  await call('owner', 'deleteProject')
  expect([await reference.listCollections(), await readUsedByteCount(), (await fetch(url)).status]).toEqual([[], 0, 404])
  await expect(call('editor', 'pullOps', { since: 0 })).rejects.toMatchObject({ code: 'sync.projectDeleted' })
})

test('deleteProject tells the owner\'s other devices why the project is gone', async () => {
  const { call } = await createRemoteProject()
  await call('owner', 'deleteProject')
  await expect(call('owner', 'pullOps', { since: 0 })).rejects.toMatchObject({ code: 'sync.projectDeleted', details: { deletionReason: 'projectDeleted' } })
})

test('a former member cannot create a project with the id of a deleted one', async () => {
  const { call } = await createRemoteProject()
  await call('owner', 'deleteProject')
  await expect(call('editor', 'createProject', { name: 'Mine' })).rejects.toMatchObject({ code: 'sync.projectDeleted' })
})
