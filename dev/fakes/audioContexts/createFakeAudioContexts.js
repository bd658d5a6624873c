// The playback half of the react-native-audio-api fake: contexts, nodes and the PCM decoder over real Web Audio.
// With isClockManual, the live context advances only through controls, which also return the played samples.

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { AudioBuffer, decodePCMInBase64, toDestinationOutput } from './fakeAudioBuffer.js'
import {
  AudioBufferSourceNode, AudioNode, BiquadFilterNode, COUNT_GRAPH_OPERATION, ConstantSourceNode, ConvolverNode, ENGINE,
  GainNode, StereoPannerNode
} from './fakeAudioNodes.js'
import { createManualEngine } from './manualEngine.js'
import { createWebAudioEngine } from './webAudioEngine.js'

const MAX_PENDING_OPERATION_COUNT = 1024

class BaseAudioContext {
  #pendingOperationCount = 0
  state = 'suspended'

  constructor ({ engine, sampleRate }) {
    this[ENGINE] = engine
    this.sampleRate = sampleRate
    this.destination = new AudioNode(this, { createEngineNode: (engineContext) => engineContext.destination })
  }

  get currentTime () { return this[ENGINE].getCurrentTime() }

  [COUNT_GRAPH_OPERATION] () {
    this.#pendingOperationCount = this.state === 'running' ? 0 : this.#pendingOperationCount + 1
    if (this.#pendingOperationCount >= MAX_PENDING_OPERATION_COUNT) {
      throw new Error(`${MAX_PENDING_OPERATION_COUNT} graph operations are pending on a context that is not rendering; the phone hangs`)
    }
  }

  createBuffer (numberOfChannels, length, sampleRate) { return new AudioBuffer({ numberOfChannels, length, sampleRate }) }

  createBufferSource () { return new AudioBufferSourceNode(this) }

  createConvolver () { return new ConvolverNode(this) }
}

export function createFakeAudioContexts ({ webAudio, isClockManual = false }) {
  const manualEngine = isClockManual ? createManualEngine({ webAudio, sampleRate: SAMPLE_RATE }) : null
  let hasLiveContext = false

  class AudioContext extends BaseAudioContext {
    constructor ({ sampleRate } = {}) {
      if (sampleRate !== SAMPLE_RATE) throw new Error(`AudioContext sampleRate must be ${SAMPLE_RATE}, received ${sampleRate}`)
      if (hasLiveContext) throw new Error('A second AudioContext was created; each one starts its own runtime and threads on the phone')
      hasLiveContext = true
      super({ engine: manualEngine ?? createWebAudioEngine(new webAudio.AudioContext({ sampleRate })), sampleRate })
    }

    async resume () {
      await this[ENGINE].resume()
      this.state = 'running'
    }

    async suspend () {
      await this[ENGINE].suspend()
      this.state = 'suspended'
    }
  }

  class OfflineAudioContext extends BaseAudioContext {
    #resultBuffer

    constructor ({ numberOfChannels, length, sampleRate }) {
      super({ engine: createWebAudioEngine(new webAudio.OfflineAudioContext(numberOfChannels, length, sampleRate)), sampleRate })
      // The phone allocates the whole result with the context.
      this.#resultBuffer = new AudioBuffer({ numberOfChannels, length, sampleRate })
    }

    async startRendering () {
      return toDestinationOutput(await this[ENGINE].render(), this.#resultBuffer)
    }
  }

  return {
    module: { AudioContext, OfflineAudioContext, BiquadFilterNode, ConstantSourceNode, GainNode, StereoPannerNode, decodePCMInBase64 },
    controls: manualEngine?.controls ?? {}
  }
}
