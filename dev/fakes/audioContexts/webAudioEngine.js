// The engine of a fake context that runs each command at once on a real Web Audio context, live or offline.

import { RENDER_QUANTUM_FRAME_COUNT, createEngineBuffer } from './fakeAudioBuffer.js'

// The phone copies a source's samples exactly. A Web Audio engine interpolates them unless the source starts
// on a block boundary, so it starts on the one before, with leading silence.
export function startEngineSource ({ engineContext, engineSource, startFrame, channelData }) {
  const paddingFrameCount = channelData ? startFrame % RENDER_QUANTUM_FRAME_COUNT : 0
  if (channelData) engineSource.buffer = createEngineBuffer({ engineContext, channelData, paddingFrameCount })
  engineSource.start((startFrame - paddingFrameCount) / engineContext.sampleRate)
}

export function createWebAudioEngine (engineContext) {
  const engineNodes = new WeakMap()

  function startSource ({ source, startFrame, channelData }) {
    const engineSource = engineNodes.get(source)
    if (source.onEnded) engineSource.onended = () => source.onEnded?.({})
    startEngineSource({ engineContext, engineSource, startFrame, channelData })
  }

  return {
    getCurrentTime: () => engineContext.currentTime,
    runCommand: (command) => command(engineContext, engineNodes),
    connect: (node, destination) => engineNodes.get(node).connect(engineNodes.get(destination)),
    disconnect: (node) => engineNodes.get(node).disconnect(),
    startSource,
    stopSource: ({ source, stopFrame }) => engineNodes.get(source).stop(stopFrame / engineContext.sampleRate),
    resume: () => engineContext.resume(),
    suspend: () => engineContext.suspend(),
    render: () => engineContext.startRendering()
  }
}
