// Simulated phones that share a project through the memory server. Only Firebase is replaced, so
// the backend client, files and database are the ones that the app uses.
import { Refusal } from '@riffatlas/functions/src/refusal.js'

import { seedClip, seedProject } from '#dev/seed.js'
import { adoptSharedProject, shareProject } from '#src/actions/sharedProjects.js'
import { selectUserId } from '#src/store/account.js'
import { selectSyncStatus } from '#src/store/sync.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { createManualClock } from '#test/support/manualClock.js'

import { createMemoryServer } from './memoryServer.js'

/** `phone.interceptCall(name, input)` runs before each call of a function, and can throw. */
export async function createPhone ({ server, clock, uid, ...deviceOptions }) {
  const device = await createTestDevice({ clock, backendConfig: { firebaseOptions: {} }, ...deviceOptions })
  await device.hostModules.asyncStorage.setMany({ account: JSON.stringify({ uid, email: `${uid}@example.test`, displayName: uid }) })

  async function callFunction (services, name, input) {
    const callerId = selectUserId(services.store.getState())
    phone.calls.push({ name, uid: callerId, sentAt: clock.now() })
    await phone.interceptCall?.(name, input)
    try {
      return server.call(name, input, callerId)
    } catch (error) {
      throw error instanceof Refusal ? Object.assign(new Error(error.message), { details: { code: error.code, details: error.details } }) : error
    }
  }

  const phone = {
    device,
    calls: [],
    projectId: null,
    get services () { return device.services },
    async launch () {
      device.platform.firebase.connect = () => {
        const { services } = device
        return {
          refreshSession: async () => selectUserId(services.store.getState()),
          callFunction: (name, input) => callFunction(services, name, input),
          signOut () {},
          close () {}
        }
      }
      await device.launch()
      await phone.settle()
    },
    settle: () => device.services.sync.waitUntilIdle(),
    async sync () {
      await device.services.sync.syncNow(phone.projectId)
      await phone.settle()
    },
    async setOnline (isOnline) {
      device.state.set({ isOnline })
      await phone.settle()
    },
    async commit (command, parameters) {
      await device.services.library.commitChanges({ projectId: phone.projectId, command, parameters })
      await phone.settle()
    },
    async addClip (name, options) {
      const clip = await seedClip(device.services, { projectId: phone.projectId, name, durationMs: 20, ...options })
      await phone.settle()
      return clip
    },
    loadProject: () => device.services.library.loadProject(phone.projectId),
    getStatus: () => selectSyncStatus(device.services.store.getState(), phone.projectId),
    /** The sorted clip names of each project, by project name. */
    async listClipNames () {
      const { library } = device.services
      const projectStates = await Promise.all((await library.loadSummaries()).map(({ id }) => library.loadProject(id)))
      return Object.fromEntries(projectStates.map(({ project, clips }) => [project.name, Object.values(clips).map(({ name }) => name).sort()]))
    }
  }
  await phone.launch()
  return phone
}

/** An owner and an editor who both have the project "Song" with the clip "Verse". */
export async function createSharedProject ({ serverOptions, editorOptions } = {}) {
  const clock = createManualClock()
  const server = createMemoryServer({ now: clock.now, ...serverOptions })
  const [owner, editor] = await Promise.all([createPhone({ server, clock, uid: 'owner' }), createPhone({ server, clock, uid: 'editor', ...editorOptions })])
  owner.projectId = await seedProject(owner.services, { name: 'Song' })
  const { id: clipId } = await owner.addClip('Verse')
  const { remoteId } = await shareProject(owner.services, owner)
  await owner.settle()
  server.addMember({ remoteId, uid: 'editor' })
  editor.projectId = (await adoptSharedProject(editor.services, { remoteId })).projectId
  await editor.settle()
  return { clock, server, owner, editor, remoteId, clipId }
}
