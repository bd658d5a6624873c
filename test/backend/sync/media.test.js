import { randomUUID } from 'node:crypto'

import { createClipFields, createOp } from '#test/support/sync/testOps.js'

import { AUDIO_BYTES, createRemoteProject, getMd5 } from './support.js'

const MEBIBYTE = 2 ** 20

// Seven reservations of 700 MiB leave less than another 700 MiB of the 5 GiB.
async function fillQuota ({ signUpload }) {
  for (let count = 0; count < 7; count++) await signUpload('owner', randomUUID(), 700 * MEBIBYTE)
}

test.each([['content', Buffer.alloc(1004, 8)], ['length', Buffer.alloc(2000, 7)]])('a signed upload with another %s is not stored', async (_, body) => {
  const { call, signUpload } = await createRemoteProject()
  const key = randomUUID()
  const { url, headers } = await signUpload('editor', key)
  const response = await fetch(url, { method: 'PUT', headers, body })
  expect([response.ok, await call('editor', 'confirmMediaUpload', { key })]).toEqual([false, { isStored: false }])
})

test('a key cannot be given other content', async () => {
  const { call, uploadAudio } = await createRemoteProject()
  const key = await uploadAudio('owner')
  await expect(call('editor', 'createMediaUpload', { key, byteCount: AUDIO_BYTES.length, md5: getMd5('other') })).rejects.toMatchObject({ code: 'sync.mediaConflict' })
})

test('a key of one project names nothing in another', async () => {
  const [project, otherProject] = [await createRemoteProject(), await createRemoteProject()]
  await expect(otherProject.call('owner', 'createMediaDownload', { key: await project.uploadAudio('owner') })).rejects.toMatchObject({ code: 'sync.mediaMissing' })
})

test('a clip is refused until its audio is stored at its length', async () => {
  const { push, signUpload, uploadAudio } = await createRemoteProject()
  const signedKey = randomUUID()
  await signUpload('editor', signedKey)
  const storedKey = await uploadAudio('editor')
  const clips = [createClipFields(signedKey), createClipFields(storedKey, { frameCount: 481 }), createClipFields(storedKey)]
  expect(await push('editor', ...clips.map((fields) => createOp('clip', randomUUID(), fields)))).toEqual(['sync.mediaMissing', 'sync.mediaMissing'])
})

test('an editor\'s upload counts once against the owner\'s quota', async () => {
  const { signUpload, uploadAudio, readUsedByteCount } = await createRemoteProject()
  await signUpload('editor', await uploadAudio('editor'))
  expect(await readUsedByteCount()).toBe(1004)
})

test('a file over 700 MiB is refused', async () => {
  const { signUpload } = await createRemoteProject()
  await expect(signUpload('owner', randomUUID(), 700 * MEBIBYTE + 1)).rejects.toMatchObject({ code: 'sync.mediaTooLarge', details: { maxMegabyteCount: 700 } })
})

test('an upload beyond the owner\'s 5 GiB is refused', async () => {
  const project = await createRemoteProject()
  await fillQuota(project)
  await expect(project.signUpload('editor', randomUUID(), 700 * MEBIBYTE)).rejects.toMatchObject({ code: 'sync.quotaExceeded', details: { maxGigabyteCount: 5 } })
})

test('a full quota reclaims the audio that no clip has used for an hour', async () => {
  let nowMs = Date.now()
  const project = await createRemoteProject({ now: () => nowMs })
  const { call, push, uploadAudio, signUpload, readUsedByteCount } = project
  const [usedKey, unusedKey] = [await uploadAudio('owner'), await uploadAudio('owner')]
  const { url } = await call('owner', 'createMediaDownload', { key: unusedKey })
  await push('owner', createOp('clip', randomUUID(), createClipFields(usedKey)))
  await fillQuota(project)
  nowMs += 3_600_001
  await signUpload('editor', randomUUID(), 700 * MEBIBYTE)
  expect([await readUsedByteCount(), (await fetch(url)).status, await call('owner', 'confirmMediaUpload', { key: usedKey })])
    .toEqual([734_004_204, 404, { isStored: true }])
})

test('audio that a clip uses cannot be removed', async () => {
  const { call, push, uploadAudio } = await createRemoteProject()
  const key = await uploadAudio('owner')
  await push('owner', createOp('clip', randomUUID(), createClipFields(key)))
  await expect(call('owner', 'removeMedia', { key })).rejects.toMatchObject({ code: 'sync.mediaInUse' })
})

test('an editor cannot remove another member\'s upload', async () => {
  const { call, uploadAudio } = await createRemoteProject()
  await expect(call('editor', 'removeMedia', { key: await uploadAudio('owner') })).rejects.toMatchObject({ code: 'sync.ownerOnly' })
})
