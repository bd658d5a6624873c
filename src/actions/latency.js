// Use cases of the Latency screen. The round-trip latency is kept for each type of output.

import { updateSettings } from './settings.js'
import { stopPlayback } from './playback.js'

export function setLatency (services, { outputType, latencyMs }) {
  const { roundTripLatencyMsByRoute } = services.store.getState().settings
  return updateSettings(services, { roundTripLatencyMsByRoute: { ...roundTripLatencyMsByRoute, [outputType]: latencyMs } })
}

/** Measures and stores the latency of the current output. Resolves with `{ outputType, latencyMs }`. */
export async function calibrateLatency (services, { signal, onProgress } = {}) {
  stopPlayback(services)
  const result = await services.recorder.measureLatency({ signal, onProgress })
  await setLatency(services, result)
  return result
}
