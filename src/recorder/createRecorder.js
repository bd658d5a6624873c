// The recorder service: at most one open take, and the unsaved takes that wait for a decision.
// It is the only writer of the recorder slice. Values that change with every buffer or beat go to
// subscribers instead of the store.

import mitt from 'mitt'
import PQueue from 'p-queue'

import { showNotice } from '#src/store/notices.js'
import { recoveredTakesChanged, takeChanged } from '#src/store/recorder.js'

import { commitTake } from './commitTake.js'
import { findUnsavedTakes } from './findUnsavedTakes.js'
import { measureLatency } from './measureLatency.js'
import { createRecordingSession } from './recordingSession.js'
import { TAKE_LIMITS } from './takeLimits.js'
import { createTakeRecords } from './takeRecord.js'
import { createTakeSession } from './takeSession.js'

export function createRecorder (appServices, { limits = TAKE_LIMITS } = {}) {
  const services = { ...appServices, takeRecords: createTakeRecords(appServices) }
  const { store } = services
  const emitter = mitt()
  // Shared by all sessions, so that one has released the microphone before the next starts it.
  const queue = new PQueue({ concurrency: 1 })
  const recordingSession = createRecordingSession(services)
  let session = null
  let recoveredStorages = []

  function setRecoveredStorages (storages) {
    recoveredStorages = storages
    store.dispatch(recoveredTakesChanged(storages.map((storage) => {
      const { id, createdAt, projectId, replaceClipId } = storage.getRecord()
      return { id, createdAt, projectId, replaceClipId, frameCount: storage.getFrameCount() }
    })))
  }

  function detachSession (detachedSession = session) {
    if (session === detachedSession) {
      session = null
      store.dispatch(takeChanged(null))
    }
    return detachedSession
  }

  function offerTake (storage) {
    if (storage?.getFrameCount() > 0) setRecoveredStorages([...recoveredStorages, storage])
  }

  // Closing never deletes audio: a take that was neither saved nor discarded is offered on Home.
  async function closeTake () {
    offerTake(await detachSession()?.close())
  }

  async function discardTake () {
    const storage = await detachSession()?.close()
    try {
      await storage?.discard()
    } catch (error) {
      offerTake(storage)
      throw error
    }
  }

  const settleRecoveredTake = (id, operation) => queue.add(async () => {
    const storage = recoveredStorages.find((candidate) => candidate.getRecord().id === id)
    if (!storage) return null
    const result = await operation(storage)
    setRecoveredStorages(recoveredStorages.filter((candidate) => candidate !== storage))
    return result
  })

  function subscribe (type, listener) {
    emitter.on(type, listener)
    return () => emitter.off(type, listener)
  }

  return {
    async restoreTake () {
      const [{ value: found }] = await Promise.allSettled([findUnsavedTakes(services), recordingSession.checkPermission()])
      if (found) setRecoveredStorages(found.storages)
      if (!found || found.hasFailure) store.dispatch(showNotice({ messageKey: 'recorder.errors.recoveryFailed' }))
    },

    /** Synchronous, and does no I/O. Returns the session; see takeSession.js for its operations. */
    openTake ({ target, name = null, metronome }) {
      closeTake()
      const openedSession = createTakeSession({
        services,
        limits,
        queue,
        recordingSession,
        target,
        name,
        metronome,
        onChange: (state) => session === openedSession && store.dispatch(takeChanged(state)),
        onInput: (input) => session === openedSession && emitter.emit('input', input),
        onBeat: (beat) => emitter.emit('beat', beat)
      })
      session = openedSession
      store.dispatch(takeChanged(session.getState()))
      return session
    },

    getSession: () => session,
    closeTake,
    discardTake,

    /** Resolves with `{ projectId, clipId }`, or with null when the take has been saved already. */
    async saveTake ({ resolveProjectId }) {
      const savedSession = session
      if (!savedSession) return null
      const result = await savedSession.save({ resolveProjectId })
      detachSession(savedSession)
      return result
    },

    getEditableTake () {
      const { audio, tempo, markerFrames } = session?.getState() ?? {}
      return audio ? { audio, tempo, markerFrames } : null
    },

    replaceTakeAudio: (replacement) => session.replaceAudio(replacement),

    saveRecoveredTake: ({ id, resolveProjectId }) => settleRecoveredTake(id, async (storage) =>
      commitTake(services, { storage, projectId: await resolveProjectId(storage.getRecord()) })),
    discardRecoveredTake: ({ id }) => settleRecoveredTake(id, (storage) => storage.discard()),

    measureLatency: (options) => queue.add(() => measureLatency({ platform: services.platform, recordingSession, ...options })),

    subscribeToInput: (listener) => subscribe('input', listener),
    subscribeToBeats: (listener) => subscribe('beat', listener)
  }
}
