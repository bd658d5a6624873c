// Feeds the fake microphone and reads back what the recorder stored.

import { quickRecord, saveTake } from '#src/actions/recording.js'
import { MAX_SAMPLE_VALUE, msToFrames } from '#src/audio/constants.js'
import { BUFFER_FRAME_COUNT } from '#src/platform/microphone.js'

import { createTestDevice } from './createTestDevice.js'
import { advancePlayback, getPlayedSamples } from './playback.js'
import { waitUntil } from './waitUntil.js'

const COUNTER_PERIOD = 30011
const RENDER_AHEAD_FRAME_COUNT = msToFrames(350)

export async function launchRecorder (options) {
  const device = await createTestDevice(options)
  return { device, services: await device.launch() }
}

export async function startQuickRecord (state) {
  const app = await launchRecorder({ state })
  await quickRecord(app.services)
  return app
}

export const getAudioControls = ({ device }) => device.modules.loadAudioApi().controls
export const getTake = ({ device }) => device.services.store.getState().recorder.take
export const waitForTake = (app, fields) => waitUntil(() => expect(getTake(app)).toMatchObject(fields) ?? true)

/** Feeds a signal whose 16-bit value is its frame number, so that a lost or repeated frame is detectable. */
export function feedCounter (app, { startFrame = 0, frameCount }) {
  getAudioControls(app).feedSamples(Float32Array.from({ length: frameCount }, (_, index) => (startFrame + index) % COUNTER_PERIOD / MAX_SAMPLE_VALUE))
}

/** `firstWrongFrame` is -1 when `audio` is the counter signal from its start. */
export async function inspectCounter ({ device }, audio) {
  const samples = await device.services.audioFiles.readSamples({ audio, startFrame: 0, frameCount: audio.frameCount })
  return { frameCount: samples.length, firstWrongFrame: samples.findIndex((sample, frame) => sample !== frame % COUNTER_PERIOD) }
}

export async function saveAndInspect (app) {
  const { projectId, clipId } = await saveTake(app.services)
  return inspectCounter(app, (await app.services.library.loadProject(projectId)).clips[clipId])
}

export async function listAllClips ({ device }) {
  const { library } = device.services
  const projectStates = await Promise.all((await library.loadSummaries()).map(({ id }) => library.loadProject(id)))
  return projectStates.flatMap(({ clips }) => Object.values(clips))
}

/**
 * Connects the output to a microphone that has just started. Input begins `startDelayMs` from now
 * and hears the output `latencyMs` late, at `gain`, plus `getInput(contextFrame)`. Each buffer is
 * delivered `getJitterMs()` after its last frame. Returns `run({ durationMs })`.
 */
export function createLoopback (app, { latencyMs = 0, startDelayMs = 0, gain = 1, getJitterMs = () => 0, getInput = () => 0 } = {}) {
  const controls = getAudioControls(app)
  let bufferStartFrame = controls.getCurrentFrame() + msToFrames(startDelayMs)
  let played = new Float32Array(0)

  return async function run ({ durationMs }) {
    for (let frameCount = 0; frameCount < msToFrames(durationMs); frameCount += BUFFER_FRAME_COUNT) {
      const bufferEndFrame = bufferStartFrame + BUFFER_FRAME_COUNT
      await advancePlayback(app, { frameCount: bufferEndFrame + msToFrames(getJitterMs()) - controls.getCurrentFrame() })
      if (gain > 0 && played.length < bufferEndFrame - msToFrames(latencyMs)) {
        [played] = await getPlayedSamples(app, { startFrame: 0, frameCount: bufferEndFrame + RENDER_AHEAD_FRAME_COUNT })
      }
      controls.feedSamples(Float32Array.from({ length: BUFFER_FRAME_COUNT }, (_, index) =>
        gain * (played[bufferStartFrame + index - msToFrames(latencyMs)] ?? 0) + getInput(bufferStartFrame + index)))
      bufferStartFrame = bufferEndFrame
    }
  }
}

/** The first frame of each sound that follows at least 50 ms below `threshold`. */
export function findOnsets (samples, threshold = 0.01) {
  const onsets = []
  let lastLoudFrame = -Infinity
  samples.forEach((sample, frame) => {
    if (Math.abs(sample) < threshold) return
    if (frame - lastLoudFrame > msToFrames(50)) onsets.push(frame)
    lastLoudFrame = frame
  })
  return onsets
}
