// Beat arithmetic. A grid is `{ bpm, beatsPerBar, originFrame }`, with beat 0 a downbeat at
// `originFrame`. Each beat's frame is computed from its index, so rounding never accumulates.

import { SAMPLE_RATE } from '#src/audio/constants.js'

export const MAX_BEATS_PER_BAR = 12

export const getFramesPerBeat = (bpm) => 60 * SAMPLE_RATE / bpm

export const getBeatFrame = (grid, beatIndex) => grid.originFrame + Math.round(beatIndex * getFramesPerBeat(grid.bpm))

/** The index of the first beat at or after `frame`, tolerating one frame of rounding. */
export const getNextBeatIndex = (grid, frame) => Math.ceil((frame - 1 - grid.originFrame) / getFramesPerBeat(grid.bpm))

export function getBeatPosition ({ beatsPerBar }, beatIndex) {
  const barIndex = Math.floor(beatIndex / beatsPerBar)
  return { barNumber: barIndex + 1, beatNumber: beatIndex - barIndex * beatsPerBar + 1 }
}

export const hasSameMeter = (first, second) => first?.bpm === second.bpm && first.beatsPerBar === second.beatsPerBar

/** A clip's tempo for a grid in file frames. A downbeat before the file's start moves to the next bar. */
export function createTempo ({ bpm, beatsPerBar, originFrame }) {
  const framesPerBar = beatsPerBar * getFramesPerBeat(bpm)
  const skippedBarCount = Math.max(0, Math.ceil(-originFrame / framesPerBar))
  return { bpm, beatsPerBar, downbeatFrame: Math.round(originFrame + skippedBarCount * framesPerBar) }
}
