// react-native-audio-api's AudioBuffer and its PCM decoder.

import { createFakeBase64 } from '#dev/fakes/fakeBase64.js'

export const RENDER_QUANTUM_FRAME_COUNT = 128
const { toByteArray } = createFakeBase64()

export class AudioBuffer {
  #channelData

  constructor ({ numberOfChannels, length, sampleRate }) {
    if (!(length > 0)) throw new RangeError(`AudioBuffer length must be positive, received ${length}`)
    this.#channelData = Array.from({ length: numberOfChannels }, () => new Float32Array(length))
    Object.assign(this, { numberOfChannels, length, sampleRate, duration: length / sampleRate })
  }

  getChannelData (channel) {
    return this.#channelData[channel]
  }
}

export const listChannelData = (buffer) =>
  Array.from({ length: buffer.numberOfChannels }, (_, channel) => buffer.getChannelData(channel))

export function createEngineBuffer ({ engineContext, channelData, paddingFrameCount = 0 }) {
  const engineBuffer = engineContext.createBuffer(channelData.length, paddingFrameCount + channelData[0].length, engineContext.sampleRate)
  channelData.forEach((samples, channel) => engineBuffer.copyToChannel(samples, channel, paddingFrameCount))
  return engineBuffer
}

export async function decodePCMInBase64 (base64, sampleRate, numberOfChannels) {
  const bytes = toByteArray(base64)
  const samples = new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length >> 1)
  const length = Math.floor(samples.length / numberOfChannels)
  const buffer = new AudioBuffer({ numberOfChannels, length, sampleRate })
  listChannelData(buffer).forEach((channelSamples, channel) => {
    for (let frame = 0, index = channel; frame < length; frame++, index += numberOfChannels) {
      channelSamples[frame] = samples[index] / 32767
    }
  })
  return buffer
}

function scaleBlock ({ channelData, startFrame }) {
  const blocks = channelData.map((samples) => samples.subarray(startFrame, startFrame + RENDER_QUANTUM_FRAME_COUNT))
  const peak = Math.max(...blocks.map((block) => Math.max(...block.map(Math.abs))))
  for (const block of blocks) block.set(block.map((sample) => sample / peak))
}

// Copies a Web Audio result as the phone's destination outputs it: each block whose peak exceeds 1 is scaled down.
export function toDestinationOutput (renderedBuffer, buffer = new AudioBuffer(renderedBuffer)) {
  const channelData = listChannelData(buffer)
  channelData.forEach((samples, channel) => renderedBuffer.copyFromChannel(samples, channel))
  for (const samples of channelData) {
    for (let frame = 0, length = samples.length; frame < length; frame++) {
      const sample = samples[frame]
      if (sample > 1 || sample < -1) scaleBlock({ channelData, startFrame: frame - frame % RENDER_QUANTUM_FRAME_COUNT })
    }
  }
  return buffer
}
