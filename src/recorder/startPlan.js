// Decides when the count-in, the backing and the kept audio begin once the microphone is running.

import { SAMPLE_RATE } from '#src/audio/constants.js'

import { getFramesPerBeat, hasSameMeter } from './beatGrid.js'

/** The time needed to schedule a click, and to read the first chunk of a backing. */
export const CLICK_LEAD_FRAME_COUNT = 0.15 * SAMPLE_RATE
const BACKING_LEAD_FRAME_COUNT = 0.4 * SAMPLE_RATE

/** Whether input is dropped until the punch-in, instead of being kept from the first sample. */
export function needsPunchIn ({ metronome, tempo, countInBarCount, hasBacking }) {
  return hasBacking || (metronome.isEnabled && (countInBarCount > 0 || hasSameMeter(tempo, metronome)))
}

/**
 * All results are context frames. File frame `fileFrame` is heard at `punchInFrame`. When `tempo`
 * has the metronome's meter, the grid continues it, so that bars stay regular across a pause.
 */
export function planStart ({ contextFrame, fileFrame, metronome, tempo, countInBarCount, hasBacking }) {
  const { bpm, beatsPerBar } = metronome
  const clickStartFrame = contextFrame + (hasBacking ? BACKING_LEAD_FRAME_COUNT : CLICK_LEAD_FRAME_COUNT)
  const punchInFrame = clickStartFrame + Math.round(countInBarCount * beatsPerBar * getFramesPerBeat(bpm))
  const continuesTempo = hasSameMeter(tempo, metronome)
  const originFrame = continuesTempo ? punchInFrame - fileFrame + tempo.downbeatFrame : punchInFrame
  return { clickStartFrame, punchInFrame, continuesTempo, grid: { bpm, beatsPerBar, originFrame } }
}
