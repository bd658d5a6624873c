// Gain ramps. A ramp is positioned in source-file frames, so slicing or moving its region leaves it unchanged.
// It applies to [startFrame, startFrame + frameCount) and is unity elsewhere.

const QUARTER_TURN = Math.PI / 2

export const createFadeIn = ({ startFrame, frameCount, curve = 'linear' }) =>
  ({ startFrame, frameCount, fromGain: 0, toGain: 1, curve })

export const createFadeOut = ({ startFrame, frameCount, curve = 'linear' }) =>
  ({ startFrame, frameCount, fromGain: 1, toGain: 0, curve })

export function getRampGain (ramp, sourceFrame) {
  // Sampling at the centre of each frame makes a fade-in the exact mirror of a fade-out.
  const progress = (sourceFrame - ramp.startFrame + 0.5) / ramp.frameCount
  if (progress <= 0 || progress >= 1) return 1
  if (ramp.curve === 'linear') return ramp.fromGain + (ramp.toGain - ramp.fromGain) * progress
  return ramp.fromGain * Math.cos(progress * QUARTER_TURN) + ramp.toGain * Math.sin(progress * QUARTER_TURN)
}

// Returns the source frames of the region that the ramp covers, or null when there are none.
export function getRampRange ({ ramp, region }) {
  const startFrame = Math.max(ramp.startFrame, region.sourceStartFrame)
  const endFrame = Math.min(ramp.startFrame + ramp.frameCount, region.sourceStartFrame + region.frameCount)
  return endFrame > startFrame ? { startFrame, endFrame } : null
}

// Multiplies the region's decoded samples in place. Frames outside every ramp are not visited.
export function applyRamps ({ region, channelData }) {
  for (const ramp of region.ramps) {
    const range = getRampRange({ ramp, region })
    if (range === null) continue
    const [left, right] = channelData
    for (let frame = range.startFrame; frame < range.endFrame; frame++) {
      const gain = getRampGain(ramp, frame)
      const index = frame - region.sourceStartFrame
      left[index] *= gain
      if (right) right[index] *= gain
    }
  }
}
