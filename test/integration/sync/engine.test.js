import { createFakeMediaStore } from '#dev/fakeMediaStore.js'
import { seedAudio, seedProject } from '#dev/seed.js'
import { moveClipsToProject } from '#src/actions/clips.js'
import { restoreDeletedAudio } from '#src/actions/recentlyDeleted.js'
import { retrySync } from '#src/actions/sharedProjects.js'
import { AppError } from '#src/errors.js'
import { chainClips } from '#src/project/commands/chain.js'
import { deleteClips, replaceClipAudio, updateClip } from '#src/project/commands/clips.js'
import { renameProject } from '#src/project/commands/projects.js'
import { selectCanUndo } from '#src/store/history.js'
import { selectIsClipDownloading } from '#src/store/sync.js'
import { getRemoteKey } from '#src/sync/mediaKeys.js'
import { getDeviceContent } from '#test/support/sync/sharedContent.js'
import { createSharedProject } from '#test/support/sync/sharingDevices.js'
import { createClipFields, createId } from '#test/support/sync/testOps.js'
import { waitUntil } from '#test/support/waitUntil.js'

const failCall = () => { throw new Error('Service unavailable') }
const readSamples = async (phone, clipId) => phone.services.audioFiles.readSamples({ audio: (await phone.loadProject()).clips[clipId] })

async function replaceAudio (phone, clipId, audioOptions) {
  const audio = await phone.services.audioFiles.moveIntoProject({ audio: await seedAudio(phone.services, audioOptions), projectId: phone.projectId })
  await phone.commit(replaceClipAudio, { clipId, audio })
}

// The editor's MediaStore calls `hooks.put` or `hooks.download` first.
function createSharedProjectWithHooks (hooks) {
  function createMediaStore (services) {
    const mediaStore = createFakeMediaStore(services)
    const wrapMethod = (name) => async (key, localPath, options) => {
      await hooks[name]?.({ byteCount: await services.platform.files.getByteCount(localPath), ...options })
      return mediaStore[name](key, localPath, options)
    }
    return { put: wrapMethod('put'), download: wrapMethod('download') }
  }
  return createSharedProject({ editorOptions: { createMediaStore } })
}

function refuseLargeFiles ({ byteCount }) {
  if (byteCount > 5000) throw new AppError('sync.quotaExceeded', 'No room', { maxGigabyteCount: 5 })
}

describe('changes', () => {
  test('a member who joins gets the existing clips with their audio', async () => {
    const { owner, editor, clipId } = await createSharedProject()
    expect(getDeviceContent(await editor.loadProject())).toEqual(getDeviceContent(await owner.loadProject()))
    expect(await readSamples(editor, clipId)).toEqual(await readSamples(owner, clipId))
    expect(editor.getStatus()).toMatchObject({ syncState: 'synced', role: 'editor', members: [{ userId: 'owner' }, { userId: 'editor' }] })
  })

  test('a remote change does not enter the undo history', async () => {
    const { owner, editor, clipId } = await createSharedProject()
    await owner.commit(updateClip, { clipId, fields: { lyricsText: 'Am F C G' } })
    await editor.sync()
    expect((await editor.loadProject()).clips[clipId].lyricsText).toBe('Am F C G')
    expect(selectCanUndo(editor.services.store.getState(), editor.projectId)).toBe(false)
  })

  test('undoing a synchronised audio edit restores the audio for everyone', async () => {
    const { owner, editor, clipId } = await createSharedProject()
    await replaceAudio(editor, clipId, { durationMs: 50 })
    await owner.sync()
    await editor.services.library.undo(editor.projectId)
    await editor.settle()
    await owner.sync()
    expect(await readSamples(owner, clipId)).toHaveLength(960)
  })

  test('a clip that another member deleted can be restored from Recently Deleted', async () => {
    const { owner, editor, clipId } = await createSharedProject()
    await owner.commit(deleteClips, { clipIds: [clipId] })
    await editor.sync()
    await restoreDeletedAudio(editor.services, { entityType: 'clip', entity: (await editor.loadProject()).tombstones[`clip/${clipId}`] })
    await editor.settle()
    await owner.sync()
    expect(await owner.listClipNames()).toEqual({ Song: ['Verse'] })
  })

  test('clips move out of and into a shared project', async () => {
    const { owner, editor, clipId } = await createSharedProject()
    const localProjectId = await seedProject(editor.services, { name: 'Local' })
    const { id: localClipId } = await editor.addClip('Bass', { projectId: localProjectId })
    await moveClipsToProject(editor.services, { projectId: editor.projectId, clipIds: [clipId], targetProjectId: localProjectId })
    await moveClipsToProject(editor.services, { projectId: localProjectId, clipIds: [localClipId], targetProjectId: editor.projectId })
    await editor.settle()
    await owner.sync()
    expect([await owner.listClipNames(), await editor.listClipNames()]).toEqual([{ Song: ['Bass'] }, { Song: ['Bass'], Local: ['Verse'] }])
  })

  test('an offline edit of a clip that was deleted meanwhile comes back as Recovered, with its audio', async () => {
    const { owner, editor, clipId } = await createSharedProject()
    await editor.setOnline(false)
    await replaceAudio(editor, clipId, { durationMs: 50 })
    await owner.commit(deleteClips, { clipIds: [clipId] })
    await editor.setOnline(true)
    await owner.sync()
    const [clip] = Object.values((await owner.loadProject()).clips)
    expect([await owner.listClipNames(), await editor.listClipNames()]).toEqual([{ Song: ['Recovered: Verse'] }, { Song: ['Recovered: Verse'] }])
    expect(await readSamples(owner, clip.id)).toHaveLength(2400)
  })

  test('an editor cannot rename the project', async () => {
    const { editor } = await createSharedProject()
    await expect(editor.commit(renameProject, { name: 'Mine' })).rejects.toMatchObject({ code: 'sync.ownerOnly' })
  })

  test.each([
    ['key', { entityId: createId(1), value: createClipFields('../../takes/take') }],
    ['id', { entityId: '../summary', value: createClipFields(createId(2)) }]
  ])('a pulled clip whose %s is a path is ignored', async (_, entity) => {
    const { server, editor, remoteId } = await createSharedProject()
    const filePaths = editor.device.listFiles()
    server.projects.get(remoteId).entities.set('clip_invalid', { entityType: 'clip', seq: 100, ...entity })
    await editor.sync()
    expect([await editor.listClipNames(), editor.device.listFiles()]).toEqual([{ Song: ['Verse'] }, filePaths])
  })
})

describe('timing', () => {
  async function advanceSeconds ({ clock, phone, secondCount }) {
    for (let second = 0; second < secondCount; second++) {
      await clock.advance(1000)
      await phone.settle()
    }
  }
  const listCallSeconds = (calls) => calls.map(({ sentAt }) => (sentAt - calls[0].sentAt) / 1000)

  test('an open project pulls at once and every 15 seconds, until it is closed', async () => {
    const { clock, editor } = await createSharedProject()
    editor.calls.length = 0
    const stopWatching = editor.services.sync.watchProject(editor.projectId)
    await advanceSeconds({ clock, phone: editor, secondCount: 31 })
    stopWatching()
    await advanceSeconds({ clock, phone: editor, secondCount: 31 })
    expect(listCallSeconds(editor.calls)).toEqual([0, 15, 30])
  })

  test('a closed project pulls on return to the foreground', async () => {
    const { owner, editor } = await createSharedProject()
    editor.device.state.set({ appState: 'background' })
    await owner.addClip('Chorus')
    editor.device.state.set({ appState: 'active' })
    await editor.settle()
    expect(await editor.listClipNames()).toEqual({ Song: ['Chorus', 'Verse'] })
  })

  test('retries back off from 2 to 60 seconds', async () => {
    const { clock, editor } = await createSharedProject()
    Object.assign(editor, { interceptCall: failCall, calls: [] })
    await editor.sync()
    await advanceSeconds({ clock, phone: editor, secondCount: 182 })
    expect(listCallSeconds(editor.calls)).toEqual([0, 2, 6, 14, 30, 62, 122, 182])
  })

  test('the state is error from the fifth failure until a retry succeeds', async () => {
    const { clock, editor, clipId } = await createSharedProject()
    editor.interceptCall = failCall
    await editor.commit(updateClip, { clipId, fields: { isFavorite: true } })
    await advanceSeconds({ clock, phone: editor, secondCount: 29 })
    expect(editor.getStatus().syncState).toBe('syncing')
    await advanceSeconds({ clock, phone: editor, secondCount: 1 })
    expect(editor.getStatus()).toMatchObject({ syncState: 'error', error: { code: 'sync.failed' }, pendingOpCount: 1 })
    editor.interceptCall = null
    await retrySync(editor.services, editor)
    expect(editor.getStatus()).toMatchObject({ syncState: 'synced', error: null, pendingOpCount: 0 })
  })

  test('an offline queue survives a restart and is sent at once on reconnection', async () => {
    const { owner, editor } = await createSharedProject()
    await editor.setOnline(false)
    await editor.addClip('Bass')
    await editor.device.kill()
    await editor.launch()
    expect(editor.getStatus()).toMatchObject({ syncState: 'syncing', waitingReason: 'offline', pendingOpCount: 1 })
    await editor.setOnline(true)
    await owner.sync()
    expect(await owner.listClipNames()).toEqual({ Song: ['Bass', 'Verse'] })
  })
})

describe('transfers and refusals', () => {
  test('a clip is marked as downloading, with progress, until its file arrives', async () => {
    const hooks = {}
    const { owner, editor } = await createSharedProjectWithHooks(hooks)
    const { id: clipId } = await owner.addClip('Chorus')
    const isDownloading = () => selectIsClipDownloading(editor.services.store.getState(), editor.projectId, clipId)
    let finishDownload
    hooks.download = ({ onProgress }) => new Promise((resolve) => {
      onProgress(0.5)
      finishDownload = resolve
    })
    await editor.services.sync.syncNow(editor.projectId)
    await waitUntil(() => finishDownload)
    expect([isDownloading(), editor.getStatus().download]).toEqual([true, { name: 'Chorus', number: 1, count: 1, ratio: 0.5 }])
    expect(() => editor.services.sync.assertAudioAvailable({ projectId: editor.projectId, clipIds: [clipId] })).toThrow('is not on this device yet')
    finishDownload()
    await editor.settle()
    expect([isDownloading(), editor.getStatus().syncState]).toEqual([false, 'synced'])
  })

  test('a downloaded file that is not audio is reported and stays out of the project', async () => {
    const { owner, editor, remoteId } = await createSharedProject()
    const clip = await owner.addClip('Chorus')
    const { files } = owner.services.platform
    await files.writeText({ path: 'text.wav', text: 'not audio' })
    await owner.device.hostModules.mediaStore.storeFile(`${remoteId}/${getRemoteKey(clip.filePath)}`, files.getAbsolutePath('text.wav'))
    const filePaths = editor.device.listFiles()
    await editor.sync()
    expect(editor.getStatus().error).toEqual({ code: 'sync.mediaDamaged', details: { name: 'Chorus' } })
    expect([editor.device.listFiles(), selectIsClipDownloading(editor.services.store.getState(), editor.projectId, clip.id)]).toEqual([filePaths, false])
  })

  test('a download never takes the space that recording needs', async () => {
    const { owner, editor } = await createSharedProject()
    editor.device.state.set({ freeByteCount: 240e6 })
    await owner.addClip('Chorus')
    await editor.sync()
    expect(editor.getStatus()).toMatchObject({ syncState: 'error', error: { code: 'sync.deviceFull' } })
  })

  test('a refused upload is an error that holds back only its own clip and edge', async () => {
    const hooks = { put: refuseLargeFiles }
    const { owner, editor, clipId } = await createSharedProjectWithHooks(hooks)
    const longClip = await editor.addClip('Long', { durationMs: 100 })
    await editor.commit(chainClips, { fromClipId: clipId, toClipId: longClip.id })
    await editor.addClip('Short')
    await owner.sync()
    expect(editor.getStatus()).toMatchObject({ syncState: 'error', error: { code: 'sync.quotaExceeded' } })
    expect(await owner.listClipNames()).toEqual({ Song: ['Short', 'Verse'] })
    hooks.put = null
    await editor.sync()
    await owner.sync()
    expect(Object.values((await owner.loadProject()).edges)).toMatchObject([{ fromClipId: clipId, toClipId: longClip.id }])
  })

  test('trimming a refused clip lets it through', async () => {
    const { owner, editor } = await createSharedProjectWithHooks({ put: refuseLargeFiles })
    const { id: clipId } = await editor.addClip('Long', { durationMs: 100 })
    await replaceAudio(editor, clipId, { durationMs: 10 })
    await owner.sync()
    expect(editor.getStatus()).toMatchObject({ syncState: 'synced', pendingOpCount: 0 })
    expect(await readSamples(owner, clipId)).toHaveLength(480)
  })

  test('deleting a refused clip empties the queue', async () => {
    const { editor } = await createSharedProjectWithHooks({ put: refuseLargeFiles })
    const { id: clipId } = await editor.addClip('Long', { durationMs: 100 })
    await editor.commit(updateClip, { clipId, fields: { name: 'Renamed' } })
    await editor.commit(deleteClips, { clipIds: [clipId] })
    expect(editor.getStatus()).toMatchObject({ syncState: 'synced', pendingOpCount: 0 })
    expect(await editor.listClipNames()).toEqual({ Song: ['Verse'] })
  })

  test('a clip over the project\'s limit moves to the Inbox, and later ops are sent', async () => {
    const { server, owner, editor, remoteId, clipId } = await createSharedProject()
    server.projects.get(remoteId).totals.entityCounts.clip = 2000
    await editor.addClip('Extra')
    await editor.commit(updateClip, { clipId, fields: { name: 'Intro' } })
    await owner.sync()
    expect([await owner.listClipNames(), await editor.listClipNames()]).toEqual([{ Song: ['Intro'] }, { Song: ['Intro'], Inbox: ['Recovered: Extra'] }])
    expect(editor.services.store.getState().notices.current.messageKey).toBe('sync.clipsOverLimit')
  })
})
