// The bars and beats of a tempo. The grid extends both ways from the downbeat,
// and its positions are fractional until they become a selection or a cut.

import { SAMPLE_RATE } from '#src/audio/constants.js'

// A selection that was snapped to a bar line was rounded to a frame.
const ROUNDING_FRAME_COUNT = 1

export const getBeatFrameCount = ({ bpm }) => 60 * SAMPLE_RATE / bpm

export const getBarFrameCount = (tempo) => getBeatFrameCount(tempo) * tempo.beatsPerBar

export function getNextBarFrame (tempo, frame) {
  const barFrameCount = getBarFrameCount(tempo)
  return tempo.downbeatFrame + Math.ceil((frame - ROUNDING_FRAME_COUNT - tempo.downbeatFrame) / barFrameCount) * barFrameCount
}

// The whole bars inside a range, or null if there is none.
export function findWholeBars (tempo, { startFrame, endFrame }) {
  const barFrameCount = getBarFrameCount(tempo)
  const firstBarFrame = getNextBarFrame(tempo, startFrame)
  const barCount = Math.floor((endFrame + ROUNDING_FRAME_COUNT - firstBarFrame) / barFrameCount)
  if (barCount < 1) return null
  return { startFrame: Math.max(0, Math.round(firstBarFrame)), frameCount: Math.round(barCount * barFrameCount), barCount }
}
