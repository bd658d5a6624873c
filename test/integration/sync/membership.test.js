import { seedProject } from '#dev/seed.js'
import { duplicateProject } from '#src/actions/projectFiles.js'
import { deleteSharedProject, detachSharedProject, detachSharedProjects, shareProject } from '#src/actions/sharedProjects.js'
import { ensureInbox } from '#src/library/ensureInbox.js'
import { deleteClips } from '#src/project/commands/clips.js'
import { setUser } from '#src/store/account.js'
import { createPhone, createSharedProject } from '#test/support/sync/sharingDevices.js'

const countAudioFiles = (phone) => phone.device.listFiles().filter((path) => path.endsWith('.wav')).length

async function createProjectWithUnsentClip () {
  const sharedProject = await createSharedProject()
  await sharedProject.editor.setOnline(false)
  await sharedProject.editor.addClip('Bass')
  return sharedProject
}

test('a project that its owner deletes disappears for a member, whose unsent clip moves to the Inbox', async () => {
  const { owner, editor } = await createProjectWithUnsentClip()
  await deleteSharedProject(owner.services, owner)
  await editor.setOnline(true)
  expect([await owner.listClipNames(), await editor.listClipNames()]).toEqual([{}, { Inbox: ['Recovered: Bass'] }])
  expect([countAudioFiles(owner), countAudioFiles(editor), editor.getStatus()]).toEqual([0, 1, null])
})

test('a removed member is told, and loses the project', async () => {
  const { server, editor, remoteId } = await createSharedProject()
  server.removeMember({ remoteId, uid: 'editor' })
  await editor.sync()
  expect(await editor.listClipNames()).toEqual({})
  expect(editor.services.store.getState().notices.current).toMatchObject({ messageKey: 'sync.removed', values: { name: 'Song' } })
})

test('an editor\'s Delete leaves the project to the others', async () => {
  const { owner, editor } = await createSharedProject()
  await deleteSharedProject(editor.services, editor)
  await owner.sync()
  expect([await editor.listClipNames(), await owner.listClipNames(), owner.getStatus().members.length]).toEqual([{}, { Song: ['Verse'] }, 1])
})

test('deleting offline is refused, and the project keeps synchronising', async () => {
  const { owner, editor } = await createProjectWithUnsentClip()
  await expect(deleteSharedProject(editor.services, editor)).rejects.toMatchObject({ code: 'account.unreachable' })
  await editor.setOnline(true)
  await owner.sync()
  expect(await owner.listClipNames()).toEqual({ Song: ['Bass', 'Verse'] })
})

test('signing out keeps the project and its audio', async () => {
  const { editor } = await createProjectWithUnsentClip()
  await editor.services.auth.signOut()
  await editor.setOnline(true)
  expect([await editor.listClipNames(), countAudioFiles(editor), editor.getStatus().waitingReason]).toEqual([{ Song: ['Bass', 'Verse'] }, 2, 'signedOut'])
})

test('a queue waits for its own account, even when another member signs in', async () => {
  const { owner, editor } = await createProjectWithUnsentClip()
  editor.services.store.dispatch(setUser({ uid: 'owner' }))
  editor.calls.length = 0
  await editor.setOnline(true)
  expect(editor.getStatus()).toMatchObject({ waitingReason: 'otherAccount', pendingOpCount: 1 })
  editor.services.store.dispatch(setUser({ uid: 'editor' }))
  await editor.settle()
  await owner.sync()
  expect(editor.calls.filter(({ name }) => name === 'pushOps').map(({ uid }) => uid)).toEqual(['editor'])
  expect(await owner.listClipNames()).toEqual({ Song: ['Bass', 'Verse'] })
})

test('deleting the account makes its projects local', async () => {
  const { editor } = await createProjectWithUnsentClip()
  await detachSharedProjects(editor.services, { userId: 'editor' })
  await editor.device.kill()
  await editor.launch()
  expect([(await editor.loadProject()).project.remoteId, countAudioFiles(editor), editor.getStatus()]).toEqual([null, 2, null])
})

test('a pull during the deletion of the account, here or on another phone, does not remove its projects', async () => {
  const { server, editor } = await createSharedProject()
  server.call('deleteAccount', {}, 'editor')
  await editor.sync()
  expect([await editor.listClipNames(), editor.getStatus()]).toEqual([{ Song: ['Verse'] }, null])
})

test('a second phone gets the account\'s projects, and downloads audio when one is opened', async () => {
  const { server, clock } = await createSharedProject()
  const phone = await createPhone({ server, clock, uid: 'owner' })
  expect([await phone.listClipNames(), countAudioFiles(phone)]).toEqual([{ Song: ['Verse'] }, 0])
  const [{ id: projectId }] = await phone.services.library.loadSummaries()
  phone.services.sync.watchProject(projectId)
  await phone.settle()
  expect(countAudioFiles(phone)).toBe(1)
})

test('a second phone starts downloading when an action needs the audio of a project that was never opened', async () => {
  const { server, clock } = await createSharedProject()
  const phone = await createPhone({ server, clock, uid: 'owner' })
  const [{ id: projectId }] = await phone.services.library.loadSummaries()
  await expect(duplicateProject(phone.services, { projectId })).rejects.toMatchObject({ code: 'sync.audioDownloading' })
  await phone.settle()
  expect(countAudioFiles(phone)).toBe(1)
})

test('a second phone gets a newly shared project on return to the foreground', async () => {
  const { server, clock, owner } = await createSharedProject()
  const phone = await createPhone({ server, clock, uid: 'owner' })
  phone.device.state.set({ appState: 'background' })
  await shareProject(owner.services, { projectId: await seedProject(owner.services, { name: 'Extra' }) })
  await owner.settle()
  phone.device.state.set({ appState: 'active' })
  await phone.settle()
  expect(await phone.listClipNames()).toEqual({ Extra: [], Song: ['Verse'] })
})

test('a project that its owner deletes on another phone is removed from this one', async () => {
  const { server, owner, remoteId } = await createSharedProject()
  server.call('deleteProject', { projectId: remoteId }, 'owner')
  await owner.sync()
  expect([await owner.listClipNames(), countAudioFiles(owner)]).toEqual([{}, 0])
})

test.each(['owner', 'editor'])('a project that the server has no record of stays on the phone of its %s', async (role) => {
  const { server, [role]: phone } = await createSharedProject()
  server.projects.clear()
  await phone.sync()
  expect([await phone.listClipNames(), countAudioFiles(phone), phone.getStatus()]).toEqual([{ Song: ['Verse'] }, 1, null])
})

test.each([
  ['owner', { Song: ['Verse'] }],
  ['editor', {}]
])('after the owner\'s account is deleted, the phone of the %s has %j', async (role, expectedClipNames) => {
  const { [role]: phone } = await createSharedProject()
  const details = { code: 'sync.projectDeleted', details: { deletionReason: 'accountDeleted' } }
  phone.interceptCall = () => { throw Object.assign(new Error('Refused'), { details }) }
  await phone.sync()
  expect(await phone.listClipNames()).toEqual(expectedClipNames)
})

test('a new member does not get the clips that were deleted before they joined', async () => {
  const { server, clock, owner, remoteId, clipId } = await createSharedProject()
  await owner.commit(deleteClips, { clipIds: [clipId] })
  server.addMember({ remoteId, uid: 'newMember' })
  const { services: { library } } = await createPhone({ server, clock, uid: 'newMember' })
  const [{ id: projectId }] = await library.loadSummaries()
  expect((await library.loadProject(projectId)).tombstones).toEqual({})
})

test('deleting a shared project while signed out is refused with the way to do it', async () => {
  const { editor } = await createSharedProject()
  await editor.services.auth.signOut()
  await expect(deleteSharedProject(editor.services, editor)).rejects.toMatchObject({ code: 'sync.accountRequired' })
})

test('a project that stops syncing while signed out becomes local, with its unsent clip', async () => {
  const { editor } = await createProjectWithUnsentClip()
  await editor.services.auth.signOut()
  await detachSharedProject(editor.services, editor)
  expect([await editor.listClipNames(), (await editor.loadProject()).project.remoteId]).toEqual([{ Song: ['Bass', 'Verse'] }, null])
})

test('a restored phone keeps its unsent clip in a local copy, and gets the shared project again on sign-in', async () => {
  const { editor } = await createProjectWithUnsentClip()
  const { asyncStorage } = editor.device.hostModules
  await editor.services.library.writeSnapshots()
  await editor.device.kill()
  await asyncStorage.removeMany(await asyncStorage.getAllKeys())
  await editor.launch()
  await editor.setOnline(true)
  editor.services.store.dispatch(setUser({ uid: 'editor' }))
  await editor.settle()
  const summaries = await editor.services.library.loadSummaries()
  expect(summaries.map(({ remoteId, clipCount }) => `${remoteId ? 'shared' : 'local'} ${clipCount}`).sort()).toEqual(['local 2', 'shared 1'])
})

test('sharing twice makes one remote project', async () => {
  const { server, owner, remoteId } = await createSharedProject()
  expect([await shareProject(owner.services, owner), server.projects.size]).toEqual([{ remoteId }, 1])
})

test('a project that the server refuses to create stays local', async () => {
  const { owner } = await createSharedProject()
  owner.projectId = await seedProject(owner.services, { name: 'Extra' })
  owner.interceptCall = () => { throw Object.assign(new Error('Refused'), { details: { code: 'sync.tooManyProjects' } }) }
  await expect(shareProject(owner.services, owner)).rejects.toMatchObject({ code: 'sync.tooManyProjects' })
  expect([(await owner.loadProject()).project.remoteId, owner.getStatus()]).toEqual([null, null])
})

test('the Inbox cannot be shared', async () => {
  const { owner } = await createSharedProject()
  await expect(shareProject(owner.services, { projectId: await ensureInbox(owner.services) })).rejects.toMatchObject({ code: 'sync.inboxNotShareable' })
})
