// The latency test: plays clicks, records them in memory and measures their delay with the same
// clock estimate that aligns a layer, so that the estimate's own bias cancels.

import { throwIfAborted } from '#src/audio/abort.js'
import { msToFrames } from '#src/audio/constants.js'
import { AppError } from '#src/errors.js'

import { createCaptureAligner } from './captureAligner.js'
import { findLatencyMs, SEARCH_FRAME_COUNT, synthesizeTestClick } from './latencyAnalysis.js'

const CLICK_COUNT = 6
const CLICK_INTERVAL_FRAME_COUNT = msToFrames(700)
const RECORDING_FRAME_COUNT = (CLICK_COUNT + 1) * CLICK_INTERVAL_FRAME_COUNT + SEARCH_FRAME_COUNT

async function recordClicks ({ platform: { audioOutput, audioSession, microphone }, context, signal, onProgress }) {
  const aligner = createCaptureAligner({ getContextFrame: () => audioOutput.getCurrentFrame(context), fileFrameCount: 0, waitsForAnchor: false })
  const samples = new Float32Array(RECORDING_FRAME_COUNT)
  let frameCount = 0
  let endTest
  const testEnd = new Promise((resolve) => { endTest = resolve })
  const unsubscribe = audioSession.subscribeToInterruptions(endTest)
  let sources = []

  function handleSamples (buffer) {
    if (frameCount === RECORDING_FRAME_COUNT) return
    const keptSamples = aligner.alignSamples({ samples: buffer }).subarray(0, RECORDING_FRAME_COUNT - frameCount)
    samples.set(keptSamples, frameCount)
    frameCount += keptSamples.length
    onProgress?.(frameCount / RECORDING_FRAME_COUNT)
    if (frameCount === RECORDING_FRAME_COUNT) endTest()
  }

  signal?.addEventListener('abort', endTest)
  try {
    await microphone.start({ onSamples: handleSamples, onError: endTest }).catch(endTest)
    const route = await audioSession.refreshRoute()
    const buffer = audioOutput.createBuffer({ context, channelData: [synthesizeTestClick()] })
    const firstFrame = audioOutput.getCurrentFrame(context) + CLICK_INTERVAL_FRAME_COUNT
    const contextFrames = Array.from({ length: CLICK_COUNT }, (_, index) => firstFrame + index * CLICK_INTERVAL_FRAME_COUNT)
    sources = contextFrames.map((startFrame) => audioOutput.startBuffer({ context, buffer, startFrame }))
    throwIfAborted(signal)
    await testEnd
    throwIfAborted(signal)
    if (frameCount < RECORDING_FRAME_COUNT || (await audioSession.refreshRoute()).deviceKey !== route.deviceKey) {
      throw new AppError('recorder.latencyInterrupted', `Capture stopped or changed route, at frame ${frameCount} of ${RECORDING_FRAME_COUNT}`)
    }
    return { route, samples, clickFrames: contextFrames.map(aligner.getFileFrame) }
  } finally {
    signal?.removeEventListener('abort', endTest)
    unsubscribe()
    sources.forEach((source) => source.stop())
    await microphone.stop()
  }
}

/** Resolves with `{ outputType, latencyMs }` for the current route. */
export async function measureLatency ({ platform, recordingSession, signal, onProgress }) {
  const permission = await recordingSession.requestPermission()
  if (permission !== 'granted') throw new AppError('recorder.microphoneOff', `The microphone permission is ${permission}`)
  let lease
  platform.audioSession.beginRecording()
  try {
    lease = await platform.audioOutput.acquireContext()
    const { route, ...recording } = await recordClicks({ platform, context: lease.context, signal, onProgress })
    const latencyMs = findLatencyMs(recording)
    if (latencyMs === null) throw new AppError('recorder.latencyNotHeard', 'The recording does not contain the test clicks')
    return { outputType: route.outputType, latencyMs }
  } finally {
    lease?.release()
    platform.audioSession.endRecording()
  }
}
