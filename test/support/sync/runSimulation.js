// Three devices edit one project over a network that loses, repeats and reorders requests, with
// clocks that are hours apart, and restart at any point. A seed determines the whole run.
import { setImmediate as settle } from 'node:timers/promises'

import { createProject } from '#src/actions/projects.js'
import { adoptSharedProject, shareProject } from '#src/actions/sharedProjects.js'
import { AppError } from '#src/errors.js'
import { getRemoteKey } from '#src/sync/mediaKeys.js'

import { createMemoryDevice } from './memoryDevice.js'
import { createMemoryServer } from './memoryServer.js'
import { createRandomEdits } from './randomEdits.js'

const STEP_COUNT = 50
const HOUR_MS = 3_600_000
const REFUSED_EDIT_CODES = ['project.edgeToSelf', 'project.edgeClosesCycle', 'project.entitlementRequired', 'project.entityNotFound']
const AUDIO = { frameCount: 4800, durationMs: 100, sampleRate: 48000, channels: 1, peakAmplitude: 0.5, thumbnailPeaks: '0'.repeat(96) }

function createRandom (seed) {
  let state = Math.imul(seed, 0x9e3779b1) || 1
  function nextRatio () {
    state ^= state << 13
    state ^= state >>> 17
    state ^= state << 5
    return (state >>> 0) / 2 ** 32
  }
  const integer = (count) => Math.floor(nextRatio() * count)
  return { integer, isBelow: (probability) => nextRatio() < probability, pick: (values) => values[integer(values.length)] }
}

// Holds each request and each response until the simulation releases it, in any order.
function createNetwork (random) {
  const messages = []
  const network = { isReliable: true }
  const hold = () => network.isReliable ? null : new Promise((resolve) => messages.push(resolve))
  const isFaulty = (probability) => !network.isReliable && random.isBelow(probability)
  const createTimeout = () => new AppError('account.timeout', 'The simulation lost a message')

  network.transmit = async (deliver) => {
    await hold()
    if (isFaulty(0.15)) messages.push(deliver)
    if (isFaulty(0.1)) throw createTimeout()
    const response = deliver()
    await hold()
    if (isFaulty(0.1)) throw createTimeout()
    return response
  }
  network.releaseMessages = async (maxCount) => {
    for (let count = 0; count < maxCount && messages.length > 0; count++) {
      messages.splice(random.integer(messages.length), 1)[0]()
      await settle()
    }
  }
  return network
}

/** Resolves with the final state, and the keys of the audio that no user deleted or replaced. */
export async function runSimulation (seed) {
  const random = createRandom(seed)
  const network = createNetwork(random)
  const storedKeys = new Set()
  const keptKeys = new Set()
  let nowMs = Date.UTC(2026, 0, 15)
  let idCount = 0
  const generateId = () => `${random.integer(2 ** 32).toString(16).padStart(8, '0')}-0000-4000-8000-${String(++idCount).padStart(12, '0')}`
  const server = createMemoryServer({ now: () => nowMs, pageSize: 3 + random.integer(20), isAudioStored: (clip) => storedKeys.has(clip.remoteKey) })
  const devices = ['owner', 'editor1', 'editor2'].map((uid) => {
    const device = createMemoryDevice({ uid, server, storedKeys, transmit: network.transmit, generateId, now: () => nowMs + device.skewMs })
    return Object.assign(device, { skewMs: (random.integer(13) - 6) * HOUR_MS })
  })
  const loadProject = (device) => device.services.library.loadProject(device.projectId)

  async function changeProject (device, commitChange) {
    const { clips: previousClips } = await loadProject(device)
    await commitChange().catch((error) => {
      if (!REFUSED_EDIT_CODES.includes(error.code)) throw error
    })
    const { clips } = await loadProject(device)
    for (const { id, filePath } of Object.values(previousClips)) {
      if (clips[id]?.filePath !== filePath) keptKeys.delete(getRemoteKey(filePath))
    }
  }

  async function editProject (device, selectEdit = random.pick) {
    const { projectId, filePaths, services: { library } } = device
    function recordAudio () {
      const filePath = `projects/${projectId}/${generateId()}.wav`
      filePaths.add(filePath)
      keptKeys.add(getRemoteKey(filePath))
      return { ...AUDIO, filePath }
    }
    const edit = selectEdit(createRandomEdits({ random, projectState: await loadProject(device), recordAudio }))()
    if (edit) await changeProject(device, () => library.commitChanges({ projectId, command: edit[0], parameters: edit[1] }))
  }

  const steps = [
    ...Array(12).fill(editProject),
    ...Array(4).fill((device) => { device.services.sync.syncNow(device.projectId) }),
    ...Array(2).fill((device) => changeProject(device, () => device.services.library.undo(device.projectId))),
    (device) => changeProject(device, () => device.services.library.redo(device.projectId)),
    (device) => device.setOnline(false),
    (device) => device.setOnline(true),
    (device) => device.restart(),
    (device) => { device.skewMs = (random.integer(13) - 6) * HOUR_MS }
  ]

  const [owner, ...editors] = devices
  for (const device of devices) await device.restart()
  owner.projectId = await createProject(owner.services, { name: 'Song' })
  for (let index = 0; index < 3; index++) await editProject(owner, ([addClip]) => addClip)
  const { remoteId } = await shareProject(owner.services, owner)
  await settle()
  for (const editor of editors) {
    server.addMember({ remoteId, uid: editor.uid })
    Object.assign(editor, await adoptSharedProject(editor.services, { remoteId }))
  }
  await settle()

  network.isReliable = false
  for (let index = 0; index < STEP_COUNT; index++) {
    nowMs += random.integer(60_000)
    await random.pick(steps)(random.pick(devices))
    await settle()
    await network.releaseMessages(random.integer(8))
  }

  network.isReliable = true
  await network.releaseMessages(Infinity)
  for (const device of [...devices, ...devices]) {
    device.setOnline(true)
    device.services.sync.syncNow(device.projectId)
    await settle()
  }
  return { devices, projectStates: await Promise.all(devices.map(loadProject)), serverProject: server.projects.get(remoteId), keptKeys }
}
