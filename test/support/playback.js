// Drives the fake audio context's manual clock and returns the samples that were played.

import { msToFrames } from '#src/audio/constants.js'

// `app` is { device, services }. The clock waits for each refill, so playback never underruns.
export async function advancePlayback ({ device, services }, { durationMs, frameCount = msToFrames(durationMs) }) {
  await services.player.waitForRefill()
  await device.modules.loadAudioApi().controls.advance({ frameCount, afterEvents: services.player.waitForRefill })
}

// Resolves with [left, right] from `startFrame` of the context's clock, padded with silence once the context is suspended.
export function getPlayedSamples ({ device }, { startFrame, frameCount }) {
  return device.modules.loadAudioApi().controls.getPlayedSamples({ startFrame, endFrame: startFrame + frameCount })
}

// Advances the clock and resolves with [left, right] from the first frame of the playback that was started last.
export async function capturePlayback (app, { durationMs, frameCount = msToFrames(durationMs) }) {
  await app.services.player.waitForRefill()
  const startFrame = app.services.player.getStartContextFrame()
  const currentFrame = app.device.modules.loadAudioApi().controls.getCurrentFrame()
  await advancePlayback(app, { frameCount: Math.max(0, startFrame + frameCount - currentFrame) })
  return getPlayedSamples(app, { startFrame, frameCount })
}
