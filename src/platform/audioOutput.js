// Adapter over the playback half of react-native-audio-api. It owns the one live context and hides the places
// where that engine differs from Web Audio. Times are frames of a context's clock.

import { SAMPLE_RATE } from '#src/audio/constants.js'

// The engine truncates a time to a frame, and frame / SAMPLE_RATE can round to just below the intended one.
const toSeconds = (frame) => (frame + 0.001) / SAMPLE_RATE

const SMOOTHING_TIME_CONSTANT_SECONDS = 0.02

export function createAudioOutput ({ loadAudioApi }) {
  let liveContext = null
  let leaseCount = 0
  let stateChange = Promise.resolve()
  // The engine drops the listener of a source that has been garbage-collected.
  const listeningSources = new Set()

  // resume() and suspend() run on a thread pool, so overlapping calls could complete in either order.
  function applyContextState () {
    const applyState = () => leaseCount > 0 ? liveContext.resume() : liveContext.suspend()
    stateChange = stateChange.then(applyState, applyState)
    return stateChange
  }

  // The context runs while any lease is held and is suspended afterwards, which releases the audio hardware.
  // This adds a lease on a context that is already running, and returns its release function.
  function retainContext () {
    let isReleased = false
    leaseCount += 1
    return function release () {
      if (isReleased) return
      isReleased = true
      leaseCount -= 1
      // A context that fails to suspend keeps rendering silence, and the next lease uses it as it is.
      if (leaseCount === 0) applyContextState().catch(() => {})
    }
  }

  async function acquireContext () {
    liveContext ??= new (loadAudioApi().AudioContext)({ sampleRate: SAMPLE_RATE })
    const release = retainContext()
    try {
      await applyContextState()
    } catch (error) {
      release()
      throw error
    }
    return { context: liveContext, release }
  }

  const createOfflineContext = ({ frameCount }) =>
    new (loadAudioApi().OfflineAudioContext)({ numberOfChannels: 2, length: frameCount, sampleRate: SAMPLE_RATE })

  const getCurrentFrame = (context) => Math.round(context.currentTime * SAMPLE_RATE)

  const decodePcm = ({ base64, channels }) => loadAudioApi().decodePCMInBase64(base64, SAMPLE_RATE, channels)

  function createBuffer ({ context, channelData }) {
    const buffer = context.createBuffer(channelData.length, channelData[0].length, SAMPLE_RATE)
    channelData.forEach((samples, channel) => buffer.getChannelData(channel).set(samples))
    return buffer
  }

  function startSource ({ context, source, startFrame, destination, onEnded }) {
    function removeListener () {
      if (listeningSources.delete(source)) source.onEnded = null
    }
    if (onEnded) {
      listeningSources.add(source)
      source.onEnded = () => {
        // An event that was already dispatched can still arrive after stop().
        if (!listeningSources.has(source)) return
        removeListener()
        onEnded()
      }
    }
    source.connect(destination)
    source.start(toSeconds(startFrame))

    function stop () {
      removeListener()
      source.stop(0)
      // The engine frees a source only after it has pulled that source to its end. A stopped source is silent,
      // so it is moved to the context's destination, which outlives the graph that it was part of.
      if (destination === context.destination) return
      source.disconnect()
      source.connect(context.destination)
    }
    return { stop }
  }

  function startBuffer ({ context, buffer, startFrame, destination = context.destination, onEnded }) {
    const source = context.createBufferSource()
    source.buffer = buffer
    return startSource({ context, source, startFrame, destination, onEnded })
  }

  // The engine disables a node whose inputs have all ended, which cuts a filter's or a convolver's tail.
  function startSilence ({ context, destination }) {
    const source = new (loadAudioApi().ConstantSourceNode)(context, { offset: 0 })
    return startSource({ context, source, startFrame: 0, destination })
  }

  // A timer on the audio clock. Android stops JavaScript timers while the screen is locked.
  const scheduleCallback = ({ context, frame, callback }) =>
    startBuffer({ context, buffer: context.createBuffer(1, 1, SAMPLE_RATE), startFrame: frame, onEnded: callback })

  // Only a node with an explicit channel count has its own buffer. Any other processes its input in place.
  const createGain = ({ context, gain = 1, channelCount = 2 }) =>
    new (loadAudioApi().GainNode)(context, { gain, channelCount, channelCountMode: 'explicit' })

  const createFilter = ({ context, ...options }) => new (loadAudioApi().BiquadFilterNode)(context, options)

  const createPanner = ({ context, pan }) => new (loadAudioApi().StereoPannerNode)(context, { pan })

  function startConvolver ({ context, channelData, destination }) {
    const convolver = context.createConvolver()
    // The engine reads normalize when the buffer is assigned.
    convolver.normalize = false
    convolver.buffer = createBuffer({ context, channelData })
    convolver.connect(destination)
    const silence = startSilence({ context, destination: convolver })

    // The engine frees a convolver and its threads only after it has pulled the tail that follows the last input.
    // A disconnected one is never pulled, so it stays connected through a muted gain.
    function stop () {
      silence.stop()
      convolver.disconnect()
      convolver.connect(createGain({ context, gain: 0 })).connect(context.destination)
    }
    return { input: convolver, stop }
  }

  function rampParameter ({ parameter, fromValue, toValue, startFrame, frameCount }) {
    parameter.setValueAtTime(fromValue, startFrame / SAMPLE_RATE)
    parameter.linearRampToValueAtTime(toValue, (startFrame + frameCount) / SAMPLE_RATE)
  }

  function smoothParameter ({ context, parameter, value }) {
    parameter.setTargetAtTime(value, context.currentTime, SMOOTHING_TIME_CONSTANT_SECONDS)
  }

  return {
    acquireContext,
    retainContext,
    createOfflineContext,
    getCurrentFrame,
    decodePcm,
    createBuffer,
    startBuffer,
    startSilence,
    scheduleCallback,
    createGain,
    createFilter,
    createPanner,
    startConvolver,
    rampParameter,
    smoothParameter
  }
}
