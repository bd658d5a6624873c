// The app's own client, MediaStore and engine against the emulators and the S3-compatible server.
import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { seedAudio, seedClip, seedProject } from '#dev/seed.js'
import { adoptSharedProject, shareProject } from '#src/actions/sharedProjects.js'
import { selectSyncStatus } from '#src/store/sync.js'
import { createMediaStore } from '#src/sync/mediaStore.js'
import { getBackend } from '#test/backend/support/backend.js'
import { createServer } from '#test/backend/support/server.js'
import { signIn } from '#test/backend/support/signIn.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { createManualClock } from '#test/support/manualClock.js'

import { addMember } from './support.js'

async function createSignedInPhone (clock) {
  const device = await createTestDevice({ clock, backendConfig: getBackend().backendConfig, createMediaStore })
  const services = await device.launch()
  const { uid } = await signIn(services)
  await services.sync.waitUntilIdle()
  return { device, services, uid, readFile: (path) => readFile(join(device.documentsDirectory, path)) }
}

async function createOwner (clock = createManualClock()) {
  const owner = await createSignedInPhone(clock)
  const projectId = await seedProject(owner.services, { name: 'Song' })
  const { remoteId } = await shareProject(owner.services, { projectId })
  await owner.services.sync.waitUntilIdle()
  return { ...owner, projectId, remoteId }
}

test('acceptance check 12: a clip added offline reaches the collaborator within 30 seconds of reconnecting', async () => {
  const clock = createManualClock()
  const owner = await createOwner(clock)
  const collaborator = await createSignedInPhone(clock)
  await addMember(createServer(), { projectId: owner.remoteId, uid: collaborator.uid })
  const { projectId } = await adoptSharedProject(collaborator.services, owner)
  collaborator.services.sync.watchProject(projectId)
  await collaborator.services.sync.waitUntilIdle()

  owner.device.state.set({ isOnline: false })
  const clip = await seedClip(owner.services, { projectId: owner.projectId, name: 'Bridge' })
  await owner.services.sync.waitUntilIdle()
  expect(selectSyncStatus(owner.services.store.getState(), owner.projectId)).toMatchObject({ waitingReason: 'offline', pendingOpCount: 1 })
  owner.device.state.set({ isOnline: true })
  for (let second = 0; second < 30; second++) {
    await owner.services.sync.waitUntilIdle()
    await clock.advance(1000)
    await collaborator.services.sync.waitUntilIdle()
  }

  const { clips } = await collaborator.services.library.loadProject(projectId)
  expect(Object.values(clips)).toMatchObject([{ id: clip.id, name: 'Bridge', durationMs: 1000 }])
  expect((await collaborator.readFile(clips[clip.id].filePath)).equals(await owner.readFile(clip.filePath))).toBe(true)
})

describe('MediaStore', () => {
  async function storeAudio () {
    const owner = await createOwner()
    const { filePath } = await seedAudio(owner.services, { durationMs: 3000, channels: 2 })
    const key = `${owner.remoteId}/${randomUUID()}`
    await owner.services.mediaStore.put(key, filePath)
    return { ...owner, mediaStore: owner.services.mediaStore, key, filePath }
  }

  test('getUrl serves the bytes that put stored', async () => {
    const { mediaStore, key, filePath, readFile } = await storeAudio()
    const response = await fetch(await mediaStore.getUrl(key))
    expect(Buffer.from(await response.arrayBuffer()).equals(await readFile(filePath))).toBe(true)
  })

  test('put neither hashes nor uploads a key that is stored', async () => {
    const { device, mediaStore, key, filePath } = await storeAudio()
    device.calls.length = 0
    await mediaStore.put(key, filePath)
    expect(device.calls.filter(({ moduleName }) => moduleName === 'fileSystem')).toEqual([])
  })

  test('a key is missing after remove', async () => {
    const { mediaStore, key } = await storeAudio()
    await mediaStore.remove(key)
    await expect(mediaStore.getUrl(key)).rejects.toMatchObject({ code: 'sync.mediaMissing' })
  })

  test.each([['digest', { md5: '0'.repeat(32) }], ['length', { byteCount: 100 }]])('a download with another %s is rejected and removed', async (_, fields) => {
    const { device, mediaStore, key, remoteId } = await storeAudio()
    await createServer().firestore.doc(`projects/${remoteId}/media/${key.split('/')[1]}`).update(fields)
    await expect(mediaStore.download(key, 'download.wav')).rejects.toThrow('does not match')
    expect(device.listFiles()).not.toContain('download.wav')
  })

  test.each(['exists', 'stat', 'hash', 'uploadFiles'])('put succeeds when it is repeated after %s failed', async (failedMethodName) => {
    const { device, mediaStore, remoteId, filePath, readFile } = await storeAudio()
    const key = `${remoteId}/${randomUUID()}`
    device.failAtCall({ matches: ({ methodName }) => methodName === failedMethodName })
    await expect(mediaStore.put(key, filePath)).rejects.toThrow('Injected I/O failure')
    await mediaStore.put(key, filePath)
    await mediaStore.download(key, 'download.wav')
    expect((await readFile('download.wav')).equals(await readFile(filePath))).toBe(true)
  })
})
