// Use cases of the Recorder, from opening a take to saving or discarding it.

import { throwIfAborted } from '#src/audio/abort.js'
import { AppError } from '#src/errors.js'
import { ensureInbox } from '#src/library/ensureInbox.js'
import { requireLayerCapacity } from '#src/project/layerGroups.js'
import { getTakeName } from '#src/recorder/commitTake.js'
import { createBacking, createTakeTimeline, getBackingLayers } from '#src/recorder/takeTimelines.js'
import { selectProjectPreferences } from '#src/store/projectPreferences.js'
import { selectProjectState } from '#src/store/projects.js'
import { isCapturing, selectTake } from '#src/store/recorder.js'

import { playTimeline, stopPlayback } from './playback.js'
import { updateProjectPreferences } from './projects.js'

export const LISTEN_BACK_OWNER = 'take'

const getDefaultMetronome = (state) => ({ isEnabled: false, bpm: state.settings.defaultBpm, beatsPerBar: 4 })

function getBacking ({ store }) {
  const { projectId, layerClipId } = selectTake(store.getState())
  return createBacking({ projectState: selectProjectState(store.getState(), projectId), clipId: layerClipId })
}

function createBackingPlayback (services) {
  const backing = getBacking(services)
  return backing && {
    async start ({ clipFrame, startContextFrame }) {
      const { timeline, clipStartFrame } = backing
      const startFrame = Math.max(0, clipStartFrame + clipFrame)
      if (startFrame < timeline.frameCount) await playTimeline(services, { timeline, owner: 'recorder', startFrame, startContextFrame })
    },
    stop: () => stopPlayback(services)
  }
}

// A take outlives its project, in the Inbox.
async function resolveProjectId (services, { projectId }) {
  const summaries = await services.library.loadSummaries()
  if (!summaries.some(({ id }) => id === projectId)) return ensureInbox(services)
  await services.library.loadProject(projectId)
  return projectId
}

// Save repeats these steps and reports their failure, so here it only leaves the take unnamed.
async function nameInboxTake (services, session) {
  try {
    const projectId = await ensureInbox(services)
    const projectState = selectProjectState(services.store.getState(), projectId)
    session.setState({ projectId, name: getTakeName({ projectState, i18n: services.i18n }) })
  } catch {}
}

/** Starts or resumes the open take. An obstacle is reported in the take's `permission` or `problem`. */
export async function recordTake (services) {
  const session = services.recorder.getSession()
  stopPlayback(services)
  const starting = session.record({ backing: createBackingPlayback(services) })
  // While the microphone is still starting: afterwards, iOS suppresses the vibration and Android records it.
  services.platform.haptics.trigger('record')
  await starting
  const take = session.getState()
  if (isCapturing(take) && take.projectId === null) await nameInboxTake(services, session)
}

/** Starts capture before any project loads. An open take is resumed instead. */
export async function quickRecord (services) {
  const { recorder, store } = services
  const take = selectTake(store.getState())
  if (take === null) recorder.openTake({ target: {}, metronome: getDefaultMetronome(store.getState()) })
  else if (isCapturing(take) || take.status === 'saving') return
  await recordTake(services)
}

// A layer begins where its group begins, and its bars follow the clip's.
function getLayerTarget ({ projectState, clip, purchases }) {
  const layers = getBackingLayers(projectState, clip.id)
  requireLayerCapacity({ layerCount: layers.length + 1, purchases })
  const { offsetFrame } = layers.find((layer) => layer.clipId === clip.id)
  const tempo = clip.tempo && { ...clip.tempo, downbeatFrame: clip.tempo.downbeatFrame + offsetFrame }
  return { layerClipId: clip.id, layerOffsetFrame: 0 - offsetFrame, tempo }
}

// Without its audio, a layer would be recorded over silence.
function assertBackingIsPlayable ({ sync, audioFiles }, clip) {
  sync.assertAudioAvailable({ projectId: clip.projectId, clipIds: [clip.id] })
  return audioFiles.assertAudioIsIntact(clip)
}

/** Opens a take that waits for Record: a new clip, the new audio of `replaceClipId`, or a layer over `layerClipId`. */
export async function openTake (services, { projectId: requestedProjectId, replaceClipId, layerClipId, signal }) {
  const { library, recorder, store, i18n } = services
  const projectId = requestedProjectId ?? await ensureInbox(services)
  const projectState = await library.loadProject(projectId)
  const clipId = replaceClipId ?? layerClipId
  const clip = projectState.clips[clipId]
  if (clipId && !clip) throw new AppError('project.entityNotFound', `clip ${clipId} does not exist`)
  if (layerClipId) await assertBackingIsPlayable(services, clip)
  throwIfAborted(signal)

  const state = store.getState()
  const layerTarget = layerClipId ? getLayerTarget({ projectState, clip, purchases: state.purchases.byProductId }) : {}
  const lastMetronome = selectProjectPreferences(state, projectId).metronome ?? getDefaultMetronome(state)
  const { bpm, beatsPerBar } = clip?.tempo ?? lastMetronome
  // A click over a backing that was played without one would be out of time with it.
  const isEnabled = lastMetronome.isEnabled && (!layerClipId || clip.tempo !== null)
  stopPlayback(services)
  const session = recorder.openTake({
    target: { projectId, replaceClipId: replaceClipId ?? null, ...layerTarget },
    name: replaceClipId ? clip.name : getTakeName({ projectState, i18n }),
    metronome: { isEnabled, bpm, beatsPerBar }
  })
  if (isEnabled && !layerClipId) await session.setMetronome({})
}

/** Called when the Recorder appears, and with `isRepeated` when a link opens it while it is showing. */
export async function enterRecorder (services, { autoStart, isRepeated, ...target }) {
  // A take is open already after Quick Record, after Trim, and when Android has recreated its activity.
  if (services.recorder.getSession() && !isRepeated) return
  await (autoStart ? quickRecord(services) : openTake(services, target))
}

export const leaveRecorder = ({ recorder }) => recorder.closeTake()

export const pauseTake = ({ recorder }) => recorder.getSession().pause()

export function redoTake (services) {
  stopPlayback(services)
  return services.recorder.getSession().redo({ backing: createBackingPlayback(services) })
}

export function addTakeMarker ({ recorder, platform }) {
  platform.haptics.trigger('selection')
  return recorder.getSession().addMarker()
}

export async function setMetronome (services, fields) {
  const session = services.recorder.getSession()
  const applied = session.setMetronome(fields)
  const { projectId, metronome } = session.getState()
  await Promise.all([applied, updateProjectPreferences(services, { projectId, fields: { metronome } })])
}

/** Resumes the Record that the missing permission stopped, if it has been granted in Settings since. */
export async function recordIfPermitted (services) {
  const status = await services.platform.permissions.getMicrophoneStatus()
  const take = selectTake(services.store.getState())
  if (status === 'granted' && take && !isCapturing(take)) await recordTake(services)
}

export const openSystemSettings = ({ platform }) => platform.permissions.openSettings()

export async function playTake (services, { startFrame = 0 } = {}) {
  const session = services.recorder.getSession()
  await session.finish()
  // Record may have been pressed, or the Recorder closed, in the meantime.
  if (session !== services.recorder.getSession() || session.getState().status !== 'paused') return
  const timeline = createTakeTimeline({
    audio: session.getState().audio,
    backing: getBacking(services),
    layerOffsetFrame: session.getRecord().layerOffsetFrame
  })
  await playTimeline(services, { timeline, owner: LISTEN_BACK_OWNER, startFrame })
}

/** Pauses the take and completes its file, for the Editor to read. */
export function prepareTakeForEditing (services) {
  stopPlayback(services)
  return services.recorder.getSession().finish()
}

/** Resolves with `{ projectId, clipId }`. */
export function saveTake (services) {
  stopPlayback(services)
  return services.recorder.saveTake({ resolveProjectId: (record) => resolveProjectId(services, record) })
}

export function discardTake (services) {
  stopPlayback(services)
  return services.recorder.discardTake()
}

export const saveRecoveredTake = (services, { id }) =>
  services.recorder.saveRecoveredTake({ id, resolveProjectId: (record) => resolveProjectId(services, record) })

export const discardRecoveredTake = ({ recorder }, { id }) => recorder.discardRecoveredTake({ id })
