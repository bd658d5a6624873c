// The one reverb that successive streams of a playback share. Convolution is the costliest node,
// so it is created at its first use, and ends when the playback pauses or stops.

import { getRoomImpulse } from '#src/audio/roomImpulse.js'
import { COMMAND_LEAD_FRAME_COUNT, FADE_FRAME_COUNT, createFader } from './fader.js'

function startReverb ({ audioOutput, context }) {
  const release = audioOutput.retainContext()
  const fader = createFader({ audioOutput, context })
  fader.output.connect(context.destination)
  const convolver = audioOutput.startConvolver({ context, channelData: getRoomImpulse(), destination: fader.input })

  function dispose () {
    convolver.stop()
    fader.output.disconnect()
    release()
  }

  function stop () {
    const startFrame = audioOutput.getCurrentFrame(context) + COMMAND_LEAD_FRAME_COUNT
    fader.fadeOut(startFrame)
    audioOutput.scheduleCallback({ context, frame: startFrame + FADE_FRAME_COUNT, callback: dispose })
  }

  return { input: convolver.input, stop }
}

export function createLiveReverb ({ audioOutput }) {
  let reverb = null

  function getInput (context) {
    reverb ??= startReverb({ audioOutput, context })
    return reverb.input
  }

  function stop () {
    reverb?.stop()
    reverb = null
  }

  return { getInput, stop }
}
