// Synthesises clicks and schedules them on the audio clock. The end of each click schedules
// further ones, so the metronome needs no timer and keeps running with the screen locked.

import { SAMPLE_RATE } from '#src/audio/constants.js'

import { getBeatFrame, getBeatPosition, getFramesPerBeat, getNextBeatIndex } from './beatGrid.js'

const CLICK_FRAME_COUNT = 0.025 * SAMPLE_RATE
const CLICK_DECAY_FRAME_COUNT = 0.004 * SAMPLE_RATE
const LOOKAHEAD_FRAME_COUNT = 3 * SAMPLE_RATE

function synthesizeClick ({ frequencyHz, amplitude }) {
  return Float32Array.from({ length: CLICK_FRAME_COUNT }, (_, frame) =>
    amplitude * Math.sin(2 * Math.PI * frequencyHz * frame / SAMPLE_RATE) * Math.exp(-frame / CLICK_DECAY_FRAME_COUNT))
}

/**
 * Plays the beats of `grid` in `[startFrame, endFrame)`; all frames are context frames. `onBeat`
 * receives each beat's position, and for a beat before `countInEndFrame` the beats that remain.
 */
export function startMetronome ({ audioOutput, context, grid, startFrame, endFrame = Infinity, countInEndFrame = startFrame, isMuted, onBeat }) {
  const createClickBuffer = (click) => audioOutput.createBuffer({ context, channelData: [synthesizeClick(click)] })
  const accentBuffer = createClickBuffer({ frequencyHz: 1760, amplitude: 0.7 })
  const beatBuffer = createClickBuffer({ frequencyHz: 1320, amplitude: 0.45 })
  const output = audioOutput.createGain({ context, gain: isMuted ? 0 : 1 })
  const sources = new Set()
  const countInEndIndex = getNextBeatIndex(grid, countInEndFrame)
  const endIndex = getNextBeatIndex(grid, endFrame)
  let nextIndex = getNextBeatIndex(grid, startFrame)
  let isOutputMuted = isMuted

  function scheduleClick (beatIndex) {
    const position = getBeatPosition(grid, beatIndex)
    const source = audioOutput.startBuffer({
      context,
      buffer: position.beatNumber === 1 && grid.beatsPerBar > 1 ? accentBuffer : beatBuffer,
      startFrame: getBeatFrame(grid, beatIndex),
      destination: output,
      onEnded () {
        if (!sources.delete(source)) return
        scheduleClicks()
        onBeat({ ...position, remainingCountInBeatCount: Math.max(0, countInEndIndex - beatIndex) })
      }
    })
    sources.add(source)
  }

  function scheduleClicks () {
    const currentFrame = audioOutput.getCurrentFrame(context)
    const horizonFrame = Math.max(currentFrame, startFrame) + LOOKAHEAD_FRAME_COUNT + getFramesPerBeat(grid.bpm)
    // Beats that a blocked thread missed are skipped, not played late.
    nextIndex = Math.max(nextIndex, getNextBeatIndex(grid, currentFrame))
    while (nextIndex < endIndex && getBeatFrame(grid, nextIndex) < horizonFrame) scheduleClick(nextIndex++)
  }

  output.connect(context.destination)
  scheduleClicks()

  return {
    setMuted (nextIsMuted) {
      if (nextIsMuted !== isOutputMuted) output.gain.setValueAtTime(nextIsMuted ? 0 : 1, context.currentTime)
      isOutputMuted = nextIsMuted
    },
    stop () {
      sources.forEach((source) => source.stop())
      sources.clear()
      output.disconnect()
    }
  }
}
