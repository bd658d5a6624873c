import * as webAudio from 'node-web-audio-api'

import { createFakeAudioContexts } from '#dev/fakes/audioContexts/createFakeAudioContexts.js'
import { AudioNode } from '#dev/fakes/audioContexts/fakeAudioNodes.js'
import { createAudioOutput } from '#src/platform/audioOutput.js'

function createOfflineGraph () {
  const { module } = createFakeAudioContexts({ webAudio })
  const audioOutput = createAudioOutput({ loadAudioApi: () => module })
  const context = audioOutput.createOfflineContext({ frameCount: 256 })
  return { module, audioOutput, context, createBuffer: (values) => audioOutput.createBuffer({ context, channelData: [Float32Array.from(values)] }) }
}

const renderLeft = async (context) => (await context.startRendering()).getChannelData(0)

test('a start time of 27 / 48000 is truncated to frame 26, as on the phone', async () => {
  const { context, createBuffer } = createOfflineGraph()
  const source = Object.assign(context.createBufferSource(), { buffer: createBuffer([1]) })
  source.connect(context.destination)

  source.start(27 / 48000)

  expect((await renderLeft(context)).indexOf(1)).toBe(26)
})

test('the adapter starts that source on frame 27', async () => {
  const { audioOutput, context, createBuffer } = createOfflineGraph()

  audioOutput.startBuffer({ context, buffer: createBuffer([1]), startFrame: 27 })

  expect((await renderLeft(context)).indexOf(1)).toBe(27)
})

test('one sample above full scale lowers its whole block', async () => {
  const { audioOutput, context, createBuffer } = createOfflineGraph()

  audioOutput.startBuffer({ context, buffer: createBuffer([2, 0.5, 0.5]), startFrame: 126 })

  expect([...(await renderLeft(context)).subarray(126, 129)]).toEqual([1, 0.25, 0.5])
})

test('a stopped convolver still leads to the destination, so that the engine can finish its tail and free it', () => {
  const { audioOutput, context } = createOfflineGraph()
  const convolver = audioOutput.startConvolver({ context, channelData: [Float32Array.of(1)], destination: audioOutput.createGain({ context }) })
  const connect = jest.spyOn(AudioNode.prototype, 'connect')

  convolver.stop()

  const findDestination = (node) => connect.mock.calls[connect.mock.contexts.indexOf(node)][0]
  expect(findDestination(findDestination(convolver.input))).toBe(context.destination)
})

test.each([
  ['fan-out from a node that processes in place', /Fan-out/, ({ module: { GainNode }, context }) => {
    const splitter = new GainNode(context)
    splitter.connect(new GainNode(context))
    splitter.connect(new GainNode(context))
  }],
  ['a convolver without a buffer', /dereferences null/, ({ audioOutput, context }) => audioOutput.createGain({ context }).connect(context.createConvolver())],
  ['a buffer at another sample rate', /does not resample/, ({ context }) => { context.createBufferSource().buffer = context.createBuffer(1, 1, 44100) }],
  ['the onended handler', /onEnded/, ({ context }) => { context.createBufferSource().onended = () => {} }],
  ['65 pending parameter events', /64 pending events/, ({ audioOutput, context }) => {
    const { gain } = audioOutput.createGain({ context })
    for (let time = 1; time <= 65; time++) gain.setValueAtTime(0, time)
  }],
  ['512 connected nodes before rendering', /hangs/, ({ audioOutput, context }) => {
    for (let index = 0; index < 512; index++) audioOutput.createGain({ context }).connect(context.destination)
  }]
])('the fake refuses %s', (_, expectedMessage, misuse) => {
  expect(() => misuse(createOfflineGraph())).toThrow(expectedMessage)
})
