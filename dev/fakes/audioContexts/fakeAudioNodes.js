// react-native-audio-api's nodes over a Web Audio engine. Each throws on usage that the phone's engine gets wrong.
// A node reaches the engine only through commands, so that the manual clock can record and replay them.

import { createEngineBuffer, listChannelData } from './fakeAudioBuffer.js'

// Members that the real package does not have are keyed by symbols.
export const ENGINE = Symbol('engine')
export const COUNT_GRAPH_OPERATION = Symbol('countGraphOperation')
const CHANNEL_DATA = Symbol('channelData')
const VALIDATE_INPUT = Symbol('validateInput')

const MAX_PENDING_EVENT_COUNT = 64

class AudioParam {
  #eventTimes = []
  #getValue

  constructor ({ node, name, value }) {
    this.node = node
    this.name = name
    this.#getValue = () => value
  }

  #scheduleEvent (time, addEvent) {
    const { context } = this.node
    this.#eventTimes = [...this.#eventTimes.filter((eventTime) => eventTime > context.currentTime), time]
    if (this.#eventTimes.length > MAX_PENDING_EVENT_COUNT) {
      throw new Error(`Parameter ${this.name} has more than ${MAX_PENDING_EVENT_COUNT} pending events; the phone drops the rest`)
    }
    const clampedTime = Math.max(time, context.currentTime)
    context[ENGINE].runCommand((_, engineNodes) => addEvent(engineNodes.get(this.node)[this.name], clampedTime))
    return this
  }

  setValueAtTime (value, startTime) {
    return this.#scheduleEvent(startTime, (parameter, time) => parameter.setValueAtTime(value, time))
  }

  linearRampToValueAtTime (value, endTime) {
    return this.#scheduleEvent(endTime, (parameter, time) => parameter.linearRampToValueAtTime(value, time))
  }

  setTargetAtTime (target, startTime, timeConstant) {
    const startValue = this.#getValue(startTime)
    this.#getValue = (time) => target + (startValue - target) * Math.exp((startTime - time) / timeConstant)
    return this.#scheduleEvent(startTime, (parameter, time) => {
      // In a replay the event lies ahead of the clock, and node-web-audio-api applies it early unless another event precedes it.
      if (this.node.context[ENGINE].isReplayed) parameter.setValueAtTime(startValue, time)
      parameter.setTargetAtTime(target, time, timeConstant)
    })
  }
}

export class AudioNode {
  #destinations = new Set()

  constructor (context, { createEngineNode, parameterValues = {}, channelCountMode = 'max' }) {
    Object.defineProperties(this, { context: { value: context }, channelCountMode: { value: channelCountMode } })
    context[COUNT_GRAPH_OPERATION]()
    context[ENGINE].runCommand((engineContext, engineNodes) => {
      const engineNode = createEngineNode(engineContext)
      for (const [name, value] of Object.entries(parameterValues)) engineNode[name].value = value
      engineNodes.set(this, engineNode)
    })
    for (const [name, value] of Object.entries(parameterValues)) this[name] = new AudioParam({ node: this, name, value })
  }

  [VALIDATE_INPUT] () {}

  connect (destination) {
    if (destination.context !== this.context) throw new Error('Source and destination are from different contexts')
    destination[VALIDATE_INPUT]()
    this.#destinations.add(destination)
    if (this.#destinations.size > 1 && [this, ...this.#destinations].some((node) => node.channelCountMode !== 'explicit')) {
      throw new Error('Fan-out requires channelCountMode "explicit" on the node and on each branch; the phone processes other inputs in place')
    }
    this.context[COUNT_GRAPH_OPERATION]()
    this.context[ENGINE].connect(this, destination)
    return destination
  }

  disconnect () {
    this.#destinations.clear()
    this.context[COUNT_GRAPH_OPERATION]()
    this.context[ENGINE].disconnect(this)
  }
}

export class GainNode extends AudioNode {
  constructor (context, { gain = 1, channelCount = 2, channelCountMode = 'max' } = {}) {
    super(context, {
      createEngineNode: (engineContext) => Object.assign(engineContext.createGain(), { channelCount, channelCountMode }),
      parameterValues: { gain },
      channelCountMode
    })
  }
}

export class BiquadFilterNode extends AudioNode {
  constructor (context, { type = 'lowpass', frequency = 350, Q = 1, gain = 0 } = {}) {
    super(context, {
      createEngineNode: (engineContext) => Object.assign(engineContext.createBiquadFilter(), { type }),
      parameterValues: { frequency, Q, gain }
    })
  }
}

export class StereoPannerNode extends AudioNode {
  constructor (context, { pan = 0 } = {}) {
    super(context, { createEngineNode: (engineContext) => engineContext.createStereoPanner(), parameterValues: { pan } })
  }
}

// The phone copies a buffer at assignment and does not resample it.
function copyChannelData ({ context: { sampleRate }, buffer }) {
  if (buffer.sampleRate !== sampleRate) {
    throw new Error(`Buffer sampleRate ${buffer.sampleRate} differs from the context's ${sampleRate}; the phone does not resample`)
  }
  return listChannelData(buffer).map((samples) => samples.slice())
}

export class ConvolverNode extends AudioNode {
  #buffer = null
  normalize = true

  constructor (context) {
    super(context, { createEngineNode: (engineContext) => engineContext.createConvolver() })
  }

  get buffer () { return this.#buffer }

  set buffer (buffer) {
    this.#buffer = buffer
    const { context, normalize } = this
    const channelData = copyChannelData({ context, buffer })
    context[ENGINE].runCommand((engineContext, engineNodes) =>
      Object.assign(engineNodes.get(this), { normalize, buffer: createEngineBuffer({ engineContext, channelData }) }))
  }

  [VALIDATE_INPUT] () {
    if (this.#buffer === null) throw new Error('A convolver was connected before its buffer was set; the phone dereferences null')
  }
}

class AudioScheduledSourceNode extends AudioNode {
  #hasStarted = false
  onEnded = null

  get onended () { return undefined }

  set onended (_) { throw new Error('The phone ignores onended; the handler is onEnded') }

  // The phone truncates a time to a frame, where a Web Audio engine would interpolate the fraction.
  #toFrame (when) {
    const { currentTime, sampleRate } = this.context
    return Math.max(Math.floor(when * sampleRate), Math.round(currentTime * sampleRate))
  }

  start (when = 0, ...rangeArguments) {
    if (this.#hasStarted) throw new Error('Cannot call start more than once')
    if (!(when >= 0)) throw new RangeError(`when must be a non-negative number, received ${when}`)
    if (rangeArguments.length > 0) throw new Error('start() received an offset or a duration; the phone loses the end of a late range')
    this.#hasStarted = true
    this.context[ENGINE].startSource({ source: this, startFrame: this.#toFrame(when), channelData: this[CHANNEL_DATA] })
  }

  stop (when = 0) {
    if (!this.#hasStarted) throw new Error('Cannot call stop without calling start first')
    this.context[ENGINE].stopSource({ source: this, stopFrame: this.#toFrame(when) })
  }
}

export class ConstantSourceNode extends AudioScheduledSourceNode {
  constructor (context, { offset = 1 } = {}) {
    super(context, { createEngineNode: (engineContext) => engineContext.createConstantSource(), parameterValues: { offset } })
  }
}

export class AudioBufferSourceNode extends AudioScheduledSourceNode {
  #buffer = null

  constructor (context) {
    super(context, { createEngineNode: (engineContext) => engineContext.createBufferSource() })
  }

  get buffer () { return this.#buffer }

  set buffer (buffer) {
    if (this.#buffer !== null) throw new Error('The buffer can only be set once')
    this.#buffer = buffer
    this[CHANNEL_DATA] = copyChannelData({ context: this.context, buffer })
  }
}
