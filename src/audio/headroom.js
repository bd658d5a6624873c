// Estimates the master gain that keeps simultaneous regions below full scale.

import { dbToGain } from './constants.js'
import { getPanBoost } from './effects.js'

function getRegionLevel (region, track) {
  const level = region.peakAmplitude * region.gain * track.gain
  if (track.effects === null) return level
  const largestBoostDb = Math.max(0, ...track.effects.eq.map(({ gainDb }) => gainDb))
  return level * dbToGain(largestBoostDb / 2) * getPanBoost(track.effects)
}

const addPower = (sum, { power }) => sum + power

// Returns min(1, 1 / sqrt(sum of squared levels)) at the loudest overlap.
// A region's crossfade into its chain neighbour is not an overlap.
// regions must be sorted by startFrame, since the sum is taken at each start.
export function getHeadroomGain ({ regions, tracks }) {
  let overlaps = []
  let largestPower = 0
  for (const region of regions) {
    const { startFrame, frameCount, crossfadeFrameCount } = region
    const level = getRegionLevel(region, tracks[region.trackId])
    overlaps = overlaps.filter(({ endFrame }) => endFrame > startFrame)
    overlaps.push({ endFrame: startFrame + frameCount - crossfadeFrameCount, power: level * level })
    const power = overlaps.reduce(addPower, 0)
    if (power > largestPower) largestPower = power
  }
  // The tolerance absorbs the sum's rounding error, so that full-scale audio keeps a gain of exactly 1.
  return largestPower > 1 + 1e-9 ? 1 / Math.sqrt(largestPower) : 1
}
