// One period of recording, from Record to the next pause. The storage and route checks are driven
// by the microphone's buffers, because Android suspends timers in the background.

import { convertToInt16 } from '#src/audio/samples.js'
import { showNotice } from '#src/store/notices.js'

import { startStallDetector } from './stallDetector.js'
import { createSynchronization } from './synchronization.js'

const BUFFERS_PER_STORAGE_CHECK = 10

/**
 * `onProgress({ isKept })` follows each buffer. `onProblem(name)` asks the owner to stop, and
 * `onInputLost(cause)` to call `restart`; the owner serialises those calls with its other operations.
 */
export function createCapture ({
  services, limits, recordingSession, storage, monitor, clickTrack, backing, metronome, onProgress, onProblem, onInputLost
}) {
  const { platform: { audioSession, microphone, device }, store, clock } = services
  const synchronization = createSynchronization({ settings: store.getState().settings, storage, clickTrack, backing, metronome })
  let subscriptions = []
  let route = null
  let bufferCount = 0
  let isRefused = false
  let lastDelivery = Promise.resolve()

  // Unknown free space (-1 or a rejection) does not stop a take. A write that fails still does.
  async function isStorageFull () {
    const freeByteCount = await device.getFreeByteCount().catch(() => -1)
    return freeByteCount >= 0 && freeByteCount < limits.minFreeByteCount
  }

  async function reportWriteFailure () {
    onProblem(await isStorageFull() ? 'storageFull' : 'writeFailed')
  }

  async function checkStorage () {
    if (await isStorageFull()) onProblem('storageFull')
  }

  function checkRoute (currentRoute) {
    if (!route || currentRoute.deviceKey === route.deviceKey) return
    route = currentRoute
    onInputLost('routeChanged')
  }

  function handleStall (stallCount) {
    if (stallCount === 1) onInputLost('recorderError')
    else onProblem('recorderError')
  }

  function appendSamples (alignedSamples) {
    const startFrame = storage.getFrameCount()
    const samples = alignedSamples.subarray(0, Math.max(0, limits.maxFrameCount - startFrame))
    if (samples.length === 0) return
    monitor.addTakeSamples({ samples, startFrame })
    const changedFields = synchronization.getChangedFields()
    if (changedFields) storage.update(changedFields).catch(reportWriteFailure)
    storage.append(convertToInt16(samples)).catch(reportWriteFailure)
    if (storage.getFrameCount() >= limits.maxFrameCount) onProblem('lengthLimit')
  }

  function handleSamples ({ aligner, samples }) {
    if (isRefused) return
    const alignedSamples = aligner.alignSamples({ samples, currentFileFrameCount: storage.getFrameCount() })
    const isKept = alignedSamples.length > 0
    if (isKept) appendSamples(alignedSamples)
    else monitor.addDroppedSamples(samples)
    onProgress({ isKept })
    if (++bufferCount % BUFFERS_PER_STORAGE_CHECK === 0) checkStorage()
  }

  // Android has no route event, and after a device change its input can have the wrong speed until
  // the restart. So a buffer is kept only if the devices are still those of `initialRoute`.
  async function verifySamples ({ aligner, samples, initialRoute }) {
    const [currentRoute] = await Promise.all([audioSession.refreshRoute().catch(() => initialRoute), lastDelivery])
    if (currentRoute.deviceKey === initialRoute.deviceKey) handleSamples({ aligner, samples })
    else checkRoute(currentRoute)
  }

  async function startMicrophone () {
    const aligner = synchronization.getAligner()
    let initialRoute = null
    function onSamples (samples) {
      if (device.os === 'android' && initialRoute) lastDelivery = verifySamples({ aligner, samples, initialRoute }).catch(reportWriteFailure)
      else handleSamples({ aligner, samples })
    }
    await microphone.start({ onSamples, onError: () => onProblem('recorderError') })
    initialRoute = await audioSession.refreshRoute()
    route = initialRoute
  }

  async function stopMicrophone () {
    await microphone.stop()
    await lastDelivery
  }

  return {
    hasPunchIn: synchronization.hasPunchIn,

    /**
     * Resolves with false when the disk is too full. That check runs beside the microphone's start,
     * because its answer would otherwise wait behind the Recorder's first render. Sound is scheduled
     * last: on iOS, starting the context or the recorder restarts their shared engine.
     */
    async start () {
      clickTrack.stop()
      recordingSession.begin()
      subscriptions = [
        audioSession.subscribeToRouteChanges((change) => checkRoute(change.route)),
        audioSession.subscribeToRecordingPause(() => onProblem(null))
      ]
      if (synchronization.usesContext) await clickTrack.acquire()
      await Promise.all([startMicrophone(), isStorageFull().then((isFull) => { isRefused = isFull })])
      if (isRefused) return false
      subscriptions.push(startStallDetector({ clock, getBufferCount: () => bufferCount, onStall: handleStall }))
      await synchronization.start(route)
      recordingSession.keepRunningInBackground()
        .catch(() => store.dispatch(showNotice({ messageKey: 'recorder.errors.backgroundUnavailable' })))
      return true
    },

    /** Reopens the input with the current device's format. The notification stays, so this works in the background. */
    async restart () {
      await stopMicrophone()
      synchronization.restart(route)
      await startMicrophone()
    },

    changeMetronome: (nextMetronome) => synchronization.changeMetronome({ metronome: nextMetronome, route }),

    async stop () {
      subscriptions.forEach((unsubscribe) => unsubscribe())
      route = null
      await stopMicrophone()
      await backing?.stop()
      clickTrack.release()
      await recordingSession.end()
    }
  }
}
