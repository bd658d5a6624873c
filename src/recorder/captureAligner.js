// Relates one run of the microphone to the audio context's clock. The library has no input
// timestamps, so the context frame of the run's first sample is estimated as the minimum, over its
// buffers, of the context time minus the frames received. The constant delay that this leaves is
// part of the calibrated round-trip latency.

import { SAMPLE_RATE } from '#src/audio/constants.js'

// About ten seconds. The estimate has settled by then, and a later output stall must not move it.
const MAX_OBSERVATION_COUNT = 100
const MAX_PADDING_FRAME_COUNT = 5 * SAMPLE_RATE
const NO_SAMPLES = new Float32Array(0)

/**
 * `fileFrameCount` frames precede this run in the file. With `waitsForAnchor`, input is dropped
 * until `setAnchor` names the context frame whose sound belongs at a given file frame.
 */
export function createCaptureAligner ({ getContextFrame, fileFrameCount, waitsForAnchor }) {
  let receivedFrameCount = 0
  let observationCount = 0
  let startContextFrame = Infinity
  let latencyFrameCount = 0
  let anchor = null
  // A file frame minus the index of the same sample in this run; null until the first sample is kept.
  let fileFrameOffset = waitsForAnchor ? null : fileFrameCount

  const getCaptureFrame = (contextFrame) => contextFrame + latencyFrameCount - startContextFrame

  function observeClock () {
    const contextFrame = getContextFrame()
    if (contextFrame === null || observationCount >= MAX_OBSERVATION_COUNT) return
    observationCount++
    startContextFrame = Math.min(startContextFrame, contextFrame - receivedFrameCount)
  }

  function punchIn ({ samples, firstFrame, currentFileFrameCount }) {
    if (!anchor || observationCount === 0) return NO_SAMPLES
    const punchInFrame = getCaptureFrame(anchor.contextFrame) + currentFileFrameCount - anchor.fileFrame
    if (punchInFrame >= receivedFrameCount) return NO_SAMPLES
    // Input that was missed while the microphone restarted becomes silence, which keeps the take in time.
    const keptFrame = Math.max(punchInFrame, firstFrame - MAX_PADDING_FRAME_COUNT)
    fileFrameOffset = currentFileFrameCount - keptFrame
    if (keptFrame >= firstFrame) return samples.subarray(keptFrame - firstFrame)
    const paddedSamples = new Float32Array(receivedFrameCount - keptFrame)
    paddedSamples.set(samples, firstFrame - keptFrame)
    return paddedSamples
  }

  return {
    /** Returns the samples to append to a file that has `currentFileFrameCount` frames. */
    alignSamples ({ samples, currentFileFrameCount }) {
      const firstFrame = receivedFrameCount
      receivedFrameCount += samples.length
      observeClock()
      return fileFrameOffset === null ? punchIn({ samples, firstFrame, currentFileFrameCount }) : samples
    },

    setAnchor (nextAnchor) {
      anchor = nextAnchor
    },

    setLatency (frameCount) {
      latencyFrameCount = frameCount
    },

    /** The file frame at which a sound played at `contextFrame` is captured; null until that is known. */
    getFileFrame: (contextFrame) =>
      fileFrameOffset === null || observationCount === 0 ? null : getCaptureFrame(contextFrame) + fileFrameOffset,

    getAnchor: () => anchor
  }
}
