// Finds the round-trip latency in a recording of test clicks, by cross-correlation. A click is a
// short sweep, whose correlation peak is sharp and survives room noise.

import { framesToMs, msToFrames, SAMPLE_RATE } from '#src/audio/constants.js'

export const MAX_LATENCY_MS = 600

const CLICK_FRAME_COUNT = msToFrames(10)
const START_FREQUENCY_HZ = 1000
const END_FREQUENCY_HZ = 4000
// Correlating at 12 kHz costs a sixteenth, and still resolves 0.1 ms.
const DECIMATION_FACTOR = 4
// The estimate of the capture's start can err in either direction.
const EARLY_FRAME_COUNT = msToFrames(20)
const AGREEMENT_FRAME_COUNT = msToFrames(2)
const MIN_AGREEING_FRACTION = 0.6

export const SEARCH_FRAME_COUNT = msToFrames(MAX_LATENCY_MS) + CLICK_FRAME_COUNT

export function synthesizeTestClick () {
  return Float32Array.from({ length: CLICK_FRAME_COUNT }, (_, frame) => {
    const progress = frame / CLICK_FRAME_COUNT
    const meanFrequencyHz = START_FREQUENCY_HZ + (END_FREQUENCY_HZ - START_FREQUENCY_HZ) * progress / 2
    return 0.7 * Math.sin(Math.PI * progress) * Math.sin(2 * Math.PI * meanFrequencyHz * frame / SAMPLE_RATE)
  })
}

function decimate (samples) {
  const result = new Float32Array(Math.floor(samples.length / DECIMATION_FACTOR))
  for (let index = 0; index < result.length * DECIMATION_FACTOR; index++) result[(index / DECIMATION_FACTOR) | 0] += samples[index]
  return result
}

/** The lag of the best match in frames, or null in silence. A speaker may invert the polarity. */
function findLag ({ samples, template }) {
  let bestLag = null
  let bestScore = 0
  for (let lag = 0; lag + template.length <= samples.length; lag++) {
    let sum = 0
    for (let index = 0; index < template.length; index++) sum += samples[lag + index] * template[index]
    if (sum * sum > bestScore) {
      bestScore = sum * sum
      bestLag = lag * DECIMATION_FACTOR
    }
  }
  return bestLag
}

/**
 * `clickFrames` are the positions in `samples` that the clicks would have without latency. Returns
 * null unless most of them agree, as happens when the microphone heard only noise.
 */
export function findLatencyMs ({ samples, clickFrames }) {
  const template = decimate(synthesizeTestClick())
  const latencies = clickFrames.flatMap((clickFrame) => {
    const startFrame = Math.max(0, clickFrame - EARLY_FRAME_COUNT)
    const lag = findLag({ samples: decimate(samples.subarray(startFrame, clickFrame + SEARCH_FRAME_COUNT)), template })
    return lag === null ? [] : startFrame + lag - clickFrame
  }).sort((first, second) => first - second)

  const median = latencies[Math.floor(latencies.length / 2)]
  const agreeingCount = latencies.filter((latency) => Math.abs(latency - median) <= AGREEMENT_FRAME_COUNT).length
  return agreeingCount >= MIN_AGREEING_FRACTION * clickFrames.length ? Math.max(0, framesToMs(median)) : null
}
