// Turns an edit list into a timeline, smoothing each join that would click.
// No smoothing changes the length, and a seamless join is left bit-exact. So are the
// two ends, which are not joins: a fade there would soften the attack of a trimmed note.

import { getSegmentGain, positionSegments } from './editList.js'
import { createTimeline } from './timeline.js'

const JOIN_FADE_FRAME_COUNT = 144
const TRACK_ID = 'edit'

// A smaller step in gain (-40 dB) is inaudible.
const GAIN_TOLERANCE = 0.01

const getSourceEndFrame = (segment) => segment.sourceStartFrame + segment.frameCount

// The factors by which the two sides must be scaled at the join; 1 leaves a side alone.
function getJoinFactors (left, right) {
  const isContiguous = left.audio.filePath === right.audio.filePath && getSourceEndFrame(left) === right.sourceStartFrame
  if (!isContiguous) return { leftFactor: 0, rightFactor: 0 }

  const leftGain = getSegmentGain(left, right.sourceStartFrame - 1)
  const rightGain = getSegmentGain(right, right.sourceStartFrame)
  if (Math.abs(leftGain - rightGain) <= GAIN_TOLERANCE) return { leftFactor: 1, rightFactor: 1 }

  // A step in gain is smoothed on the edited side, unless that side is too quiet to scale up.
  const isRightUnedited = Math.abs(rightGain - 1) <= GAIN_TOLERANCE
  const isLeftScaled = isRightUnedited ? leftGain > GAIN_TOLERANCE : rightGain <= GAIN_TOLERANCE
  if (isLeftScaled) return { leftFactor: rightGain / leftGain, rightFactor: 1 }
  return { leftFactor: 1, rightFactor: leftGain / rightGain }
}

function createRegion ({ segment, startFactor, endFactor }) {
  const { audio, sourceStartFrame, frameCount, startFrame, gain } = segment
  const fadeFrameCount = Math.min(JOIN_FADE_FRAME_COUNT, frameCount)
  const joinRamps = [
    { startFrame: sourceStartFrame, fromGain: startFactor, toGain: 1 },
    { startFrame: getSourceEndFrame(segment) - fadeFrameCount, fromGain: 1, toGain: endFactor }
  ].filter(({ fromGain, toGain }) => fromGain !== toGain).map((ramp) => ({ ...ramp, frameCount: fadeFrameCount, curve: 'linear' }))

  return {
    trackId: TRACK_ID,
    filePath: audio.filePath,
    channels: audio.channels,
    peakAmplitude: audio.peakAmplitude,
    sourceStartFrame,
    frameCount,
    startFrame,
    gain,
    ramps: [...segment.ramps, ...joinRamps]
  }
}

export function createEditListTimeline ({ segments, channels, track }) {
  const joins = segments.slice(1).map((right, index) => getJoinFactors(segments[index], right))
  const regions = positionSegments(segments).map((segment, index) => createRegion({
    segment,
    startFactor: joins[index - 1]?.rightFactor ?? 1,
    endFactor: joins[index]?.leftFactor ?? 1
  }))
  return createTimeline({ regions, channels, tracks: { [TRACK_ID]: track } })
}
