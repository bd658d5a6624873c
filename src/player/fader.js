// The fades that keep the start and the stop of live audio from clicking.

import { msToFrames } from '#src/audio/constants.js'

export const FADE_FRAME_COUNT = msToFrames(10)

// Commands reach the audio thread at its next callback. This covers the longest hardware buffer in common use.
export const COMMAND_LEAD_FRAME_COUNT = msToFrames(40)

export function createFader ({ audioOutput, context }) {
  // Each fade has its own node, so that a stop during the fade-in needs no cancellation of events.
  const input = audioOutput.createGain({ context })
  const output = input.connect(audioOutput.createGain({ context }))

  const startFade = (options) => audioOutput.rampParameter({ ...options, frameCount: FADE_FRAME_COUNT })

  return {
    input,
    output,
    fadeIn: (startFrame) => startFade({ parameter: input.gain, fromValue: 0, toValue: 1, startFrame }),
    fadeOut: (startFrame) => startFade({ parameter: output.gain, fromValue: 1, toValue: 0, startFrame })
  }
}
