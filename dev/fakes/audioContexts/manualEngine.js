// The engine of the live fake context in tests. Its clock moves only in advance(). It records every command and
// replays them in an OfflineAudioContext to produce the samples that a listener would have heard.

import { listChannelData, toDestinationOutput } from './fakeAudioBuffer.js'
import { startEngineSource } from './webAudioEngine.js'

export function createManualEngine ({ webAudio, sampleRate }) {
  const commands = []
  const connections = []
  const playbackRanges = new Map()
  const pendingSources = new Set()
  let currentFrame = 0
  let isRunning = false

  function disconnect (node) {
    for (const connection of connections) {
      if (connection.node === node) connection.endFrame ??= currentFrame
    }
  }

  function startSource ({ source, startFrame, channelData }) {
    playbackRanges.set(source, { startFrame, endFrame: startFrame + (channelData?.[0].length ?? Infinity), channelData })
    pendingSources.add(source)
  }

  function stopSource ({ source, stopFrame }) {
    const range = playbackRanges.get(source)
    range.endFrame = Math.min(range.endFrame, stopFrame)
  }

  // Fires each onEnded at its own frame. afterEvents runs after each frame's events, before the clock moves on.
  async function advance ({ frameCount, afterEvents }) {
    const targetFrame = currentFrame + frameCount
    const getEndFrame = (source) => playbackRanges.get(source).endFrame
    const canAdvance = () => isRunning && currentFrame < targetFrame
    while (canAdvance()) {
      currentFrame = Math.max(currentFrame, Math.min(targetFrame, ...[...pendingSources].map(getEndFrame)))
      for (const source of [...pendingSources].filter((source) => getEndFrame(source) <= currentFrame)) {
        pendingSources.delete(source)
        source.onEnded?.({})
      }
      await afterEvents?.()
    }
  }

  // An offline graph cannot change over time, so a connection that ended passes through a gain that closes.
  function replayConnection ({ engineContext, engineNodes, node, destination, endFrame }) {
    let output = engineNodes.get(node)
    if (endFrame !== undefined) {
      const gate = engineContext.createGain()
      gate.gain.setValueAtTime(0, endFrame / sampleRate)
      output.connect(gate)
      output = gate
    }
    output.connect(engineNodes.get(destination))
  }

  async function getPlayedSamples ({ startFrame = 0, endFrame = currentFrame } = {}) {
    const engineContext = new webAudio.OfflineAudioContext(2, Math.max(1, endFrame), sampleRate)
    const engineNodes = new Map()
    for (const command of commands) command(engineContext, engineNodes)
    for (const connection of connections) {
      // A source that was reconnected after it had stopped has nothing more to play.
      const hasEnded = playbackRanges.get(connection.node)?.endFrame <= connection.startFrame
      if (!hasEnded) replayConnection({ engineContext, engineNodes, ...connection })
    }
    for (const [source, range] of playbackRanges) {
      if (range.endFrame <= range.startFrame) continue
      startEngineSource({ engineContext, engineSource: engineNodes.get(source), ...range })
      const isStoppedEarly = range.endFrame < range.startFrame + (source.buffer?.length ?? Infinity)
      if (isStoppedEarly) engineNodes.get(source).stop(range.endFrame / sampleRate)
    }
    const buffer = toDestinationOutput(await engineContext.startRendering())
    return listChannelData(buffer).map((samples) => samples.slice(startFrame, endFrame))
  }

  return {
    isReplayed: true,
    getCurrentTime: () => currentFrame / sampleRate,
    runCommand: (command) => commands.push(command),
    connect: (node, destination) => connections.push({ node, destination, startFrame: currentFrame }),
    disconnect,
    startSource,
    stopSource,
    resume: async () => { isRunning = true },
    suspend: async () => { isRunning = false },
    controls: { getCurrentFrame: () => currentFrame, isRunning: () => isRunning, advance, getPlayedSamples }
  }
}
