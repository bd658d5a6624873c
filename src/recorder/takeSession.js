// The state machine of the open take:
//
//   ready → starting → (countingIn →) recording ⇄ paused → saving
//
// Operations go through one queue, so a tap, an interruption and a full disk never interleave.
// Whatever stops the microphone leaves the take paused, with `problem` naming the cause.

import { MAX_MARKER_COUNT } from '@riffatlas/functions/shared/entities.js'

import { AppError } from '#src/errors.js'

import { createCapture } from './capture.js'
import { createClickTrack } from './clickTrack.js'
import { commitTake } from './commitTake.js'
import { createInputMonitor } from './inputMonitor.js'
import { CLICK_LEAD_FRAME_COUNT } from './startPlan.js'
import { createTakeRecord } from './takeRecord.js'
import { createTakeStorage } from './takeStorage.js'

/** `target` holds the initial fields of the take's record. `onChange` receives each new state. */
export function createTakeSession ({ services, limits, queue, recordingSession, target, name, metronome, onChange, onInput, onBeat }) {
  const { platform, clock, generateId } = services
  const clickTrack = createClickTrack({ services, onBeat })
  const unsubscribeFromInterruptions = platform.audioSession.subscribeToInterruptions(() => enqueue(() => pause('interrupted')))
  let storage, monitor
  let capture = null
  let isClosed = false
  let state = {
    sessionId: generateId(),
    projectId: target.projectId ?? null,
    replaceClipId: target.replaceClipId ?? null,
    layerClipId: target.layerClipId ?? null,
    name,
    metronome,
    permission: null,
    ...resetTake()
  }

  function resetTake () {
    storage = createTakeStorage({ services, record: createTakeRecord({ id: generateId(), createdAt: clock.now(), ...target }) })
    monitor = createInputMonitor()
    // `audio` describes the file while the take is paused.
    return { status: 'ready', problem: null, hasAudio: false, audio: null, isSilent: false, isNearLimit: false, ...getRecordState() }
  }

  function getRecordState () {
    const { tempo, markerFrames } = storage.getRecord()
    return { tempo, markerFrames }
  }

  function setState (fields) {
    if (Object.keys(fields).every((key) => fields[key] === state[key])) return
    state = { ...state, ...fields }
    onChange(state)
  }

  function enqueue (operation) {
    return queue.add(() => isClosed ? null : operation())
  }

  const getIdleStatus = () => storage.getFrameCount() > 0 ? 'paused' : 'ready'
  const getInput = () => ({ ...monitor.getSummary(), frameCount: storage.getFrameCount() })

  function handleProgress ({ isKept }) {
    const input = getInput()
    setState({
      status: isKept && state.status === 'countingIn' ? 'recording' : state.status,
      hasAudio: input.frameCount > 0,
      isSilent: capture !== null && input.isSilent,
      isNearLimit: input.frameCount >= limits.warningFrameCount,
      ...getRecordState()
    })
    onInput(input)
  }

  async function stopCapture () {
    if (!capture) return clickTrack.release()
    const stoppedCapture = capture
    capture = null
    await stoppedCapture.stop()
  }

  async function pause (problem) {
    if (!capture) return clickTrack.release()
    await stopCapture()
    setState({ status: getIdleStatus(), problem, isSilent: false })
    if (storage.getFrameCount() === 0) return
    try {
      setState({ audio: await storage.finish() })
    } catch {
      setState({ problem: problem ?? 'writeFailed' })
    }
  }

  function createCaptureWith (backing) {
    // An event that was queued for an earlier capture must not affect a later one.
    const enqueueIfCurrent = (operation) => enqueue(() => capture === createdCapture && operation())
    const createdCapture = createCapture({
      services,
      limits,
      recordingSession,
      storage,
      monitor,
      clickTrack,
      backing,
      metronome: state.metronome,
      onProgress: handleProgress,
      onProblem: (problem) => enqueueIfCurrent(() => pause(problem)),
      // A layer pauses instead: its backing could come out of the speaker and into the take.
      onInputLost: (cause) => enqueueIfCurrent(() => backing ? pause(cause) : capture.restart().catch(() => pause('recorderError')))
    })
    return createdCapture
  }

  async function refuseStart (fields) {
    await pause(null)
    setState({ status: getIdleStatus(), ...fields })
  }

  // With the permission known, nothing is awaited before the microphone starts.
  async function record (backing) {
    if (capture) return
    if (storage.getFrameCount() >= limits.maxFrameCount) return refuseStart({ problem: 'lengthLimit' })
    try {
      const permission = recordingSession.hasPermission() ? 'granted' : await recordingSession.requestPermission()
      if (permission !== 'granted') return await refuseStart({ permission })
      capture = createCaptureWith(backing)
      if (!await capture.start()) return await refuseStart({ permission, problem: 'storageFull' })
      setState({ status: capture.hasPunchIn ? 'countingIn' : 'recording', permission, problem: null, audio: null })
    } catch {
      const currentPermission = await recordingSession.checkPermission()
      await refuseStart({ permission: currentPermission, problem: currentPermission === 'granted' ? 'startFailed' : null })
    }
  }

  async function redo (backing) {
    await pause(null)
    await storage.discard()
    setState({ ...resetTake(), status: 'starting' })
    onInput(getInput())
    await record(backing)
  }

  async function applyMetronome () {
    if (capture) return capture.changeMetronome(state.metronome)
    if (!state.metronome.isEnabled) return clickTrack.release()
    await clickTrack.acquire()
    const route = await platform.audioSession.refreshRoute()
    const startFrame = clickTrack.getContextFrame() + CLICK_LEAD_FRAME_COUNT
    clickTrack.start({ route, grid: { ...state.metronome, originFrame: startFrame }, startFrame })
  }

  async function finish () {
    await pause(null)
    if (storage.getFrameCount() === 0) throw new AppError('recorder.emptyTake', 'The take has no frames')
    setState({ audio: await storage.finish() })
  }

  async function replaceAudio ({ audio, tempo, markerFrames, trimmedStartFrameCount }) {
    const layerOffsetFrame = storage.getRecord().layerOffsetFrame + trimmedStartFrameCount
    const nextAudio = await storage.replaceAudio({ audio, fields: { tempo, markerFrames, layerOffsetFrame } })
    monitor = createInputMonitor()
    setState({ audio: nextAudio, problem: null, isNearLimit: false, ...getRecordState() })
  }

  async function save (resolveProjectId) {
    await stopCapture()
    try {
      if (storage.getFrameCount() === 0) throw new AppError('recorder.emptyTake', 'The take has no frames')
      setState({ status: 'saving' })
      return await commitTake(services, { storage, projectId: await resolveProjectId(storage.getRecord()) })
    } catch (error) {
      setState({ status: getIdleStatus() })
      throw error
    }
  }

  const closeAfter = (operation) => enqueue(async () => {
    const result = await operation()
    isClosed = true
    unsubscribeFromInterruptions()
    return result
  })

  return {
    getState: () => state,
    getRecord: () => storage.getRecord(),
    getInput,
    setState,

    record ({ backing } = {}) {
      if (state.status === 'ready' || state.status === 'paused') setState({ status: 'starting' })
      return enqueue(() => record(backing))
    },

    addMarker () {
      const { markerFrames } = storage.getRecord()
      const frame = storage.getFrameCount()
      if (markerFrames.length >= MAX_MARKER_COUNT) {
        throw new AppError('recorder.markerLimit', `A take has at most ${MAX_MARKER_COUNT} markers`, { limit: MAX_MARKER_COUNT })
      }
      if (markerFrames.includes(frame)) return
      const stored = storage.update({ markerFrames: [...markerFrames, frame] })
      setState(getRecordState())
      return stored
    },

    setMetronome (fields) {
      setState({ metronome: { ...state.metronome, ...fields } })
      return enqueue(applyMetronome)
    },

    pause: () => enqueue(() => pause(null)),
    redo: ({ backing } = {}) => enqueue(() => redo(backing)),
    finish: () => enqueue(finish),
    replaceAudio: (replacement) => enqueue(() => replaceAudio(replacement)),
    save: ({ resolveProjectId }) => closeAfter(() => save(resolveProjectId)),
    /** Resolves with the take's storage, or with null when the take has been saved already. */
    close: () => closeAfter(() => pause(null).then(() => storage))
  }
}
