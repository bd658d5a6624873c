// A shared project on the emulators, with a user in each role, for calling handlers in-process.
import { createHash, randomUUID } from 'node:crypto'

import { createMemberAddition, createMemberRemoval, getProjectReference } from '@riffatlas/functions/src/sync/projectDocuments.js'

import { createServer } from '#test/backend/support/server.js'

// The size of a WAV file with the 480 frames of the test clips.
export const AUDIO_BYTES = Buffer.alloc(1004, 7)
export const getMd5 = (bytes) => createHash('md5').update(bytes).digest('hex')

export async function addMember (server, { projectId, uid }) {
  const reference = getProjectReference(server.firestore, projectId)
  await reference.update(createMemberAddition({ project: (await reference.get()).data(), uid, now: 1 }))
}

export async function createRemoteProject (dependencyOverrides) {
  const server = createServer(dependencyOverrides)
  const projectId = randomUUID()
  const users = Object.fromEntries(['owner', 'editor', 'removedMember', 'nonMember'].map((role) => [role, randomUUID()]))
  const reference = getProjectReference(server.firestore, projectId)
  const call = (role, name, input) => server.call(name, { projectId, ...input }, { uid: users[role] })

  await call('owner', 'createProject', { name: 'Song' })
  for (const uid of [users.editor, users.removedMember]) await addMember(server, { projectId, uid })
  await reference.update(createMemberRemoval(users.removedMember))

  const signUpload = (role, key, byteCount = AUDIO_BYTES.length) => call(role, 'createMediaUpload', { key, byteCount, md5: getMd5(AUDIO_BYTES) })

  return {
    server,
    projectId,
    users,
    reference,
    call,
    signUpload,
    push: async (role, ...ops) => (await call(role, 'pushOps', { clientId: users[role], ops })).refusals.map(({ code }) => code),
    async listLiveValues (entityType) {
      const { entities } = await call('owner', 'pullOps', { since: 0 })
      return entities.filter((entity) => entity.entityType === entityType && !entity.value.deletedAt).map(({ value }) => value)
    },
    async uploadAudio (role) {
      const key = randomUUID()
      const { url, headers } = await signUpload(role, key)
      await fetch(url, { method: 'PUT', headers, body: AUDIO_BYTES })
      await call(role, 'confirmMediaUpload', { key })
      return key
    },
    readUsedByteCount: async () => (await server.firestore.collection('storageUsage').doc(users.owner).get()).get('byteCount')
  }
}
