import { seedClip, seedProject } from '#dev/seed.js'
import { deleteAccount } from '#src/actions/account.js'
import { createInvite, getInvite, joinProject, previewInvite, revokeInvite, sendInvite } from '#src/actions/invites.js'
import { updateSettings } from '#src/actions/settings.js'
import { selectSyncStatus } from '#src/store/sync.js'
import { createMediaStore } from '#src/sync/mediaStore.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { waitUntil } from '#test/support/waitUntil.js'
import { getBackend } from '../support/backend.js'
import { signIn } from '../support/signIn.js'

const SYNC_TIMEOUT_MS = 90_000

async function launchSignedIn (displayName) {
  const device = await createTestDevice({ backendConfig: getBackend().backendConfig, createMediaStore })
  const services = await device.launch()
  await signIn(services, { displayName })
  return { device, services }
}

async function shareOneClip () {
  const { device, services } = await launchSignedIn('Mika')
  const projectId = await seedProject(services, { name: 'Harbour Lights' })
  const clip = await seedClip(services, { projectId, name: 'Verse', durationMs: 1000 })
  const invite = await createInvite(services, { projectId })
  await waitUntil(() => selectSyncStatus(services.store.getState(), projectId).syncState === 'synced', { timeoutMs: SYNC_TIMEOUT_MS })
  return { device, services, projectId, clip, invite }
}

test('an invite shows the download size of the uploaded audio', async () => {
  const { invite } = await shareOneClip()
  const { services } = await launchSignedIn('Bass player')
  expect(await previewInvite(services, invite)).toMatchObject({ name: 'Harbour Lights', ownerName: 'Mika', clipCount: 1, byteCount: 96_044 })
})

test('using an invite twice gives one project', async () => {
  const { invite } = await shareOneClip()
  const { services } = await launchSignedIn('Bass player')
  await joinProject(services, invite)
  await joinProject(services, invite)
  expect((await services.library.loadSummaries()).map(({ name }) => name)).toEqual(['Harbour Lights'])
})

test('a revoked invite is no longer offered to the owner', async () => {
  const { services, projectId } = await shareOneClip()
  await revokeInvite(services, { projectId })
  expect(await getInvite(services, { projectId })).toBeNull()
})

test.each([
  ['en', 'Join “{{url}} & <b>” on Riff Atlas:\nhttps://example.com/invite/K7QM4XTD\n\nOr choose “Join with code” in the app and enter K7QM 4XTD.'],
  ['ja', 'Riff Atlas のプロジェクト「{{url}} & <b>」に招待します。\nhttps://example.com/invite/K7QM4XTD\n\nアプリの「コードで参加」でコード K7QM 4XTD を']
])('the invite message in language %s has the link, the code and the name as typed', async (language, expectedText) => {
  const device = await createTestDevice()
  const services = await device.launch()
  await updateSettings(services, { language })
  await sendInvite(services, { invite: { code: 'K7QM4XTD', url: 'https://example.com/invite/K7QM4XTD' }, projectName: '{{url}} & <b>', expiryDate: 'Jan 18' })
  expect(device.state.get().sharedTexts).toEqual([expect.stringContaining(expectedText)])
})

test('deleting the account signs out and keeps its shared project as a local one, with its audio', async () => {
  const { device, services, projectId, clip } = await shareOneClip()
  await deleteAccount(services)
  const { project, clips } = await services.library.loadProject(projectId)
  expect({
    status: services.store.getState().account.status,
    remoteId: project.remoteId,
    hasAudio: device.listFiles().includes(clips[clip.id].filePath)
  }).toEqual({ status: 'signedOut', remoteId: null, hasAudio: true })
})
