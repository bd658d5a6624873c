// Derives a tempo from the times of recent taps.

import { MAX_BPM, MIN_BPM } from '@riffatlas/functions/shared/entities.js'

const MAX_TAP_COUNT = 6
// Slightly longer than a beat at MIN_BPM. A longer interval starts a new measurement.
const MAX_INTERVAL_MS = 2400

/** Returns the taps to pass to the next call, and `bpm`, which is null until the second tap. */
export function addTap ({ tapTimesMs: previousTimesMs, nowMs }) {
  const isContinuation = nowMs - previousTimesMs.at(-1) <= MAX_INTERVAL_MS
  const tapTimesMs = isContinuation ? [...previousTimesMs, nowMs].slice(-MAX_TAP_COUNT) : [nowMs]
  if (!isContinuation) return { tapTimesMs, bpm: null }
  const bpm = Math.round(60000 * (tapTimesMs.length - 1) / (nowMs - tapTimesMs[0]))
  return { tapTimesMs, bpm: Math.min(MAX_BPM, Math.max(MIN_BPM, bpm)) }
}
