// Estimates the master gain that keeps simultaneous regions below full scale.

import { dbToGain } from './constants.js'
import { getPanBoost } from './effects.js'

function getRegionLevel ({ region, track }) {
  const level = region.peakAmplitude * region.gain * track.gain
  if (track.effects === null) return level
  const largestBoostDb = Math.max(0, ...track.effects.eq.map(({ gainDb }) => gainDb))
  return level * dbToGain(largestBoostDb / 2) * getPanBoost(track.effects)
}

// Returns min(1, 1 / sqrt(sum of squared levels)) at the loudest overlap.
// A region's crossfade into its chain neighbour is not an overlap.
export function getHeadroomGain ({ regions, tracks }) {
  const powerChangeByFrame = new Map()
  const addPower = (frame, power) => powerChangeByFrame.set(frame, (powerChangeByFrame.get(frame) ?? 0) + power)
  for (const region of regions) {
    const power = getRegionLevel({ region, track: tracks[region.trackId] }) ** 2
    addPower(region.startFrame, power)
    addPower(region.startFrame + region.frameCount - region.crossfadeFrameCount, -power)
  }

  let power = 0
  let largestPower = 0
  for (const frame of Float64Array.from(powerChangeByFrame.keys()).sort()) {
    power += powerChangeByFrame.get(frame)
    if (power > largestPower) largestPower = power
  }
  // The tolerance absorbs the running sum's rounding error, so that full-scale audio keeps a gain of exactly 1.
  return largestPower > 1 + 1e-9 ? 1 / Math.sqrt(largestPower) : 1
}
