// Summarises the microphone's input for display: level, clipping, silence and the most recent
// part of the waveform. Its memory and its cost per buffer do not depend on the take's length.

import { MAX_SAMPLE_VALUE, SAMPLE_RATE } from '#src/audio/constants.js'

export const FRAMES_PER_LIVE_BIN = 2304
const LIVE_BIN_COUNT = 256

const CLIPPING_AMPLITUDE = 0.99
const HOLD_FRAME_COUNT = 2 * SAMPLE_RATE
// A muted or withheld microphone gives zeros. Any real room is louder than one 16-bit step.
const SILENCE_AMPLITUDE = 1 / MAX_SAMPLE_VALUE
const SILENCE_FRAME_COUNT = 2 * SAMPLE_RATE

function getPeakAmplitude (samples, startIndex, endIndex) {
  let peak = 0
  for (let index = startIndex; index < endIndex; index++) {
    const sample = samples[index]
    if (sample > peak) peak = sample
    else if (-sample > peak) peak = -sample
  }
  return peak < 1 ? peak : 1
}

export function createInputMonitor () {
  let amplitudes = []
  let firstBinIndex = 0
  let endFrame = 0
  let level = 0
  let heldLevel = 0
  let heldFrameCount = 0
  let silentFrameCount = 0

  function addToWaveform ({ samples, startFrame }) {
    if (startFrame !== endFrame) {
      amplitudes = []
      firstBinIndex = Math.floor(startFrame / FRAMES_PER_LIVE_BIN)
    }
    endFrame = startFrame + samples.length
    const nextAmplitudes = [...amplitudes]
    let peak = 0
    for (let frame = startFrame; frame < endFrame;) {
      const binIndex = Math.floor(frame / FRAMES_PER_LIVE_BIN)
      const binEndFrame = Math.min(endFrame, (binIndex + 1) * FRAMES_PER_LIVE_BIN)
      const amplitude = getPeakAmplitude(samples, frame - startFrame, binEndFrame - startFrame)
      nextAmplitudes[binIndex - firstBinIndex] = Math.max(amplitude, nextAmplitudes[binIndex - firstBinIndex] ?? 0)
      peak = Math.max(peak, amplitude)
      frame = binEndFrame
    }
    amplitudes = nextAmplitudes.slice(-LIVE_BIN_COUNT)
    firstBinIndex += nextAmplitudes.length - amplitudes.length
    return peak
  }

  function updateLevel ({ peak, frameCount }) {
    level = peak
    heldFrameCount += frameCount
    if (peak >= heldLevel || heldFrameCount > HOLD_FRAME_COUNT) {
      heldLevel = peak
      heldFrameCount = 0
    }
    silentFrameCount = peak < SILENCE_AMPLITUDE ? silentFrameCount + frameCount : 0
  }

  return {
    /** Samples that are part of the take, from file frame `startFrame`. */
    addTakeSamples ({ samples, startFrame }) {
      updateLevel({ peak: addToWaveform({ samples, startFrame }), frameCount: samples.length })
    },

    /** Samples that are only metered, as during the count-in. */
    addDroppedSamples (samples) {
      updateLevel({ peak: getPeakAmplitude(samples, 0, samples.length), frameCount: samples.length })
    },

    getSummary: () => ({
      amplitudes,
      firstBinIndex,
      level,
      heldLevel,
      isClipping: heldLevel >= CLIPPING_AMPLITUDE,
      isSilent: silentFrameCount >= SILENCE_FRAME_COUNT
    })
  }
}
