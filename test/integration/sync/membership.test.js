import { seedProject } from '#dev/seed.js'
import { deleteSharedProject, detachSharedProjects, keepSharedProjects, shareProject } from '#src/actions/sharedProjects.js'
import { ensureInbox } from '#src/library/ensureInbox.js'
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

test('a pull during the deletion of the account does not remove its projects', async () => {
  const { server, editor, remoteId } = await createSharedProject()
  await keepSharedProjects(editor.services, { userId: 'editor' })
  server.removeMember({ remoteId, uid: 'editor' })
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
