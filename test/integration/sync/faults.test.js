// Each scenario is repeated with a failure, and with a kill, at every file and storage call that it makes.
import { seedProject } from '#dev/seed.js'
import { adoptSharedProject, deleteSharedProject, shareProject } from '#src/actions/sharedProjects.js'
import { updateClip } from '#src/project/commands/clips.js'
import { createSharedProject } from '#test/support/sync/sharingDevices.js'

async function describePhone (phone) {
  const { library, audioFiles, store } = phone.services
  const projectStates = await Promise.all((await library.loadSummaries()).map(({ id }) => library.loadProject(id)))
  await phone.settle()
  const clips = projectStates.flatMap((projectState) => Object.values(projectState.clips))
  return {
    clipNames: await phone.listClipNames(),
    audioStates: [...new Set(await Promise.all(clips.map(audioFiles.checkAudio)))],
    unsynchronizedCount: Object.values(store.getState().sync.statuses).filter(({ syncState }) => syncState !== 'synced').length
  }
}

// `prepare` resolves with the action to interrupt. It runs on the editor's phone, and again after the fault.
const scenarios = {
  'an exchange in both directions': {
    async prepare ({ owner, editor, clipId }) {
      await editor.setOnline(false)
      await editor.addClip('Bass')
      await editor.commit(updateClip, { clipId, fields: { name: 'Intro' } })
      await owner.addClip('Chorus')
      return () => editor.setOnline(true)
    },
    expectedClipNames: { Song: ['Bass', 'Chorus', 'Intro'] },
    expectedServerClipCount: 3
  },
  'sharing a project': {
    async prepare ({ editor }) {
      const projectId = await seedProject(editor.services, { name: 'Demo' })
      await editor.addClip('Bass', { projectId })
      return () => shareProject(editor.services, { projectId })
    },
    expectedClipNames: { Song: ['Verse'], Demo: ['Bass'] },
    expectedServerClipCount: 2
  },
  'joining a project': {
    async prepare ({ server, editor, remoteId }) {
      await deleteSharedProject(editor.services, editor)
      server.addMember({ remoteId, uid: 'editor' })
      return () => adoptSharedProject(editor.services, { remoteId })
    },
    expectedClipNames: { Song: ['Verse'] },
    expectedServerClipCount: 1
  },
  'a removal with an unsent clip': {
    async prepare ({ server, editor, remoteId }) {
      await editor.setOnline(false)
      await editor.addClip('Bass')
      server.removeMember({ remoteId, uid: 'editor' })
      return () => editor.setOnline(true)
    },
    expectedClipNames: { Inbox: [expect.stringMatching(/^Recovered/)] },
    expectedServerClipCount: 1
  }
}

const interruptions = {
  async failure ({ editor, callNumber, run }) {
    editor.device.failAtCall({ callNumber })
    await run()
  },
  async kill ({ editor, callNumber, run }) {
    await Promise.race([editor.device.killAtCall({ callNumber }), run()])
  }
}

describe.each(Object.entries(scenarios))('%s', (_, { prepare, expectedClipNames, expectedServerClipCount }) => {
  test.each(Object.keys(interruptions))('loses and duplicates nothing after a %s at any call', async (interruptionName) => {
    let callNumber = 1
    for (; ; callNumber++) {
      const sharedProject = await createSharedProject()
      const { server, clock, owner, editor } = sharedProject
      const action = await prepare(sharedProject)
      editor.device.calls.length = 0
      await interruptions[interruptionName]({ editor, callNumber, run: () => action().catch(() => {}).then(() => editor.services && editor.settle()) })
      if (editor.device.calls.length < callNumber) break

      if (editor.services === null) await editor.launch()
      await action()
      await clock.advance(2000)
      await editor.settle()
      const serverClipCount = [...server.projects.values()].reduce((sum, { totals }) => sum + totals.entityCounts.clip, 0)
      expect({ callNumber, serverClipCount, ...await describePhone(editor) })
        .toEqual({ callNumber, serverClipCount: expectedServerClipCount, clipNames: expectedClipNames, audioStates: ['ok'], unsynchronizedCount: 0 })
      await Promise.all([owner.device.remove(), editor.device.remove()])
    }
    expect(callNumber).toBeGreaterThan(5)
  })
})
