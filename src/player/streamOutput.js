// A stream's connection to the live context: the lease, and the fades that keep a start or a stop from clicking.

import { msToFrames } from '#src/audio/constants.js'

const FADE_FRAME_COUNT = msToFrames(10)

// Commands reach the audio thread at its next callback. This covers the longest hardware buffer in common use.
export const COMMAND_LEAD_FRAME_COUNT = msToFrames(40)

export async function openStreamOutput ({ audioOutput }) {
  const { context, release } = await audioOutput.acquireContext()
  // Each fade has its own node, so that a stop during the fade-in needs no cancellation of events.
  const input = audioOutput.createGain({ context })
  const output = input.connect(audioOutput.createGain({ context }))
  output.connect(context.destination)

  const fadeIn = (startFrame) =>
    audioOutput.rampParameter({ parameter: input.gain, fromValue: 0, toValue: 1, startFrame, frameCount: FADE_FRAME_COUNT })

  function fadeOut ({ startFrame, onSilent }) {
    audioOutput.rampParameter({ parameter: output.gain, fromValue: 1, toValue: 0, startFrame, frameCount: FADE_FRAME_COUNT })
    audioOutput.scheduleCallback({ context, frame: startFrame + FADE_FRAME_COUNT, callback: onSilent })
  }

  function close () {
    output.disconnect()
    release()
  }

  return { context, input, fadeIn, fadeOut, close }
}
