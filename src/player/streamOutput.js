// A stream's connection to the live context: the lease, and a fader each for its dry signal and its reverb send.
// The fades come before the reverb, so its tail rings on when one stream replaces another.

import { FADE_FRAME_COUNT, createFader } from './fader.js'

export async function openStreamOutput ({ audioOutput, liveReverb }) {
  const { context, release } = await audioOutput.acquireContext()
  const dry = createFader({ audioOutput, context })
  const send = createFader({ audioOutput, context })
  const faders = [dry, send]
  let isSendConnected = false
  dry.output.connect(context.destination)

  function getReverbInput () {
    if (!isSendConnected) send.output.connect(liveReverb.getInput(context))
    isSendConnected = true
    return send.input
  }

  function fadeIn (startFrame) {
    for (const fader of faders) fader.fadeIn(startFrame)
  }

  function fadeOut ({ startFrame, onSilent }) {
    for (const fader of faders) fader.fadeOut(startFrame)
    audioOutput.scheduleCallback({ context, frame: startFrame + FADE_FRAME_COUNT, callback: onSilent })
  }

  function close () {
    for (const fader of faders) fader.output.disconnect()
    release()
  }

  return { context, input: dry.input, getReverbInput, fadeIn, fadeOut, close }
}
