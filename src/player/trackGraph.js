// The nodes of one track:
//
//   input (gain) → high-pass → three peaking filters → splitter ┬ dry → panner → destination
//                                                               └ send (mono) → shared reverb
//
// A track without effects is only its input gain.

import { HIGH_PASS_Q_DB, getPanBoost, getReverbGains, hasHighPass } from '#src/audio/effects.js'

export const getTrackNodeCount = ({ effects }) => effects === null ? 1 : 10

// Tracks with the same key have the same nodes, and differ only in parameter values.
export function getTrackGraphKey ({ effects }) {
  if (effects === null) return 'plain'
  return hasHighPass(effects) ? 'effectsWithHighPass' : 'effects'
}

function getParameterValues ({ track: { gain, effects }, masterGain, channels }) {
  if (effects === null) return { gain: gain * masterGain }
  const { dryGain, wetGain } = getReverbGains(effects)
  const bandEntries = effects.eq.flatMap(({ freqHz, gainDb, q }, index) =>
    [[`bandFrequency${index}`, freqHz], [`bandGain${index}`, gainDb], [`bandQ${index}`, q]])
  return {
    gain: gain * masterGain,
    cutoff: effects.hpfHz,
    ...Object.fromEntries(bandEntries),
    // Mono is converted to stereo before the panner, where panning would otherwise raise its power.
    dryGain: channels === 1 ? dryGain / getPanBoost(effects) : dryGain,
    wetGain,
    pan: effects.pan
  }
}

function connectEffects ({ audioOutput, context, input, destination, effects, values }) {
  const parameters = {}
  let output = input
  if (hasHighPass(effects)) {
    output = output.connect(audioOutput.createFilter({ context, type: 'highpass', frequency: effects.hpfHz, Q: HIGH_PASS_Q_DB }))
    parameters.cutoff = output.frequency
  }
  effects.eq.forEach(({ freqHz, gainDb, q }, index) => {
    output = output.connect(audioOutput.createFilter({ context, type: 'peaking', frequency: freqHz, gain: gainDb, Q: q }))
    parameters[`bandFrequency${index}`] = output.frequency
    parameters[`bandGain${index}`] = output.gain
    parameters[`bandQ${index}`] = output.Q
  })

  const splitter = output.connect(audioOutput.createGain({ context }))
  const dry = splitter.connect(audioOutput.createGain({ context, gain: values.dryGain }))
  const send = audioOutput.createGain({ context, gain: values.wetGain, channelCount: 1 })
  splitter.connect(send)
  const panner = dry.connect(audioOutput.createPanner({ context, pan: values.pan }))
  panner.connect(destination)
  return {
    parameters: { ...parameters, dryGain: dry.gain, wetGain: send.gain, pan: panner.pan },
    outputs: [panner, send],
    send
  }
}

export function createTrackGraph ({ audioOutput, context, destination, getReverbInput, track, masterGain, channels }) {
  let values = getParameterValues({ track, masterGain, channels })
  const input = audioOutput.createGain({ context, gain: values.gain })
  const effectNodes = track.effects && connectEffects({ audioOutput, context, input, destination, effects: track.effects, values })
  const silence = effectNodes && audioOutput.startSilence({ context, destination: input })
  if (!effectNodes) input.connect(destination)
  const parameters = { gain: input.gain, ...effectNodes?.parameters }
  let isSendConnected = false

  // Convolution is the costliest node, so it runs only once a track has used it.
  function connectSendIfAudible () {
    if (isSendConnected || !(values.wetGain > 0)) return
    effectNodes.send.connect(getReverbInput())
    isSendConnected = true
  }

  // nextTrack must have the graph key of the track that this graph was created for.
  function update ({ track: nextTrack, masterGain: nextMasterGain }) {
    const previousValues = values
    values = getParameterValues({ track: nextTrack, masterGain: nextMasterGain, channels })
    for (const [name, parameter] of Object.entries(parameters)) {
      if (values[name] !== previousValues[name]) audioOutput.smoothParameter({ context, parameter, value: values[name] })
    }
    connectSendIfAudible()
  }

  function dispose () {
    silence?.stop()
    for (const output of effectNodes?.outputs ?? [input]) output.disconnect()
  }

  connectSendIfAudible()
  return { input, update, dispose }
}
