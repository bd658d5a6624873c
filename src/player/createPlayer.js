// The player: takes timelines and emits status. It knows nothing about projects or the store.
// Each start, seek or structural change is a new stream, which crossfades with the one that it replaces.
//
// Events: 'change' (status, timeline or position changed), 'progress' (from the audio clock, at least once a second),
// 'unavailableAudio' (filePath), 'error' (error).

import { weakMapMemoize } from '@reduxjs/toolkit'
import mitt from 'mitt'

import { msToFrames } from '#src/audio/constants.js'
import { mapPosition } from '#src/audio/timeline.js'
import { createLiveReverb } from './liveReverb.js'
import { startPlaybackStream } from './playbackStream.js'
import { getTrackGraphKey } from './trackGraph.js'

// The time that a replacement stream has to load its first window while the previous stream keeps playing.
const HANDOVER_LEAD_FRAME_COUNT = msToFrames(120)

const getStructureKey = weakMapMemoize(({ regions, tracks, frameCount, tailFrameCount, loop }) =>
  JSON.stringify([regions, frameCount, tailFrameCount, loop, Object.values(tracks).map(getTrackGraphKey)]))

export function createPlayer ({ platform: { audioOutput }, audioFiles, library }) {
  const emitter = mitt()
  const liveReverb = createLiveReverb({ audioOutput })
  let timeline = null
  let isLooping = false
  let pausedFrame = 0
  let stream = null
  // While a replacement loads: { stream, contextFrame }, the audible stream and the planned end of it.
  let handover = null
  let startContextFrame = null
  let settleStart = () => {}

  library.retainFiles(() => timeline?.regions.map(({ filePath }) => filePath) ?? [])

  function getStatus () {
    if (timeline === null) return 'idle'
    return stream === null ? 'paused' : 'playing'
  }

  const getPositionFrame = () => stream?.getPositionFrame() ?? pausedFrame

  function stopStreams () {
    handover?.stream.stop()
    stream?.stop()
    handover = null
    stream = null
    settleStart(null)
  }

  function stop () {
    if (timeline === null) return
    stopStreams()
    liveReverb.stop()
    timeline = null
    pausedFrame = 0
    emitter.emit('change')
  }

  function handleStart (contextFrame) {
    if (handover === null) startContextFrame = contextFrame
    handover?.stream.stop({ contextFrame })
    handover = null
    settleStart({ startContextFrame })
    emitter.emit('change')
  }

  function handleProgress () {
    emitter.emit('progress')
    emitter.emit('change')
  }

  function handleError (error) {
    stop()
    emitter.emit('error', error)
  }

  function startStream (options) {
    // A stream that is being replaced is still audible, but no longer reports.
    const whileCurrent = (listener) => (value) => { if (stream === nextStream) listener(value) }
    const nextStream = startPlaybackStream({
      audioOutput,
      audioFiles,
      liveReverb,
      timeline,
      isLooping,
      hasFadeIn: options.startFrame > 0 || handover !== null,
      ...options,
      listeners: {
        onStart: whileCurrent(handleStart),
        onProgress: whileCurrent(handleProgress),
        onEnd: whileCurrent(stop),
        onUnavailableAudio: whileCurrent((filePath) => emitter.emit('unavailableAudio', filePath)),
        onError: whileCurrent(handleError)
      }
    })
    stream = nextStream
  }

  // Resolves with { startContextFrame } when the first sound is scheduled, or with null if playback ends before that.
  function restartStream (options) {
    stopStreams()
    const started = new Promise((resolve) => { settleStart = resolve })
    startStream(options)
    emitter.emit('change')
    return started
  }

  // With startContextFrame, playback stays locked to the context's clock, as an overdub's backing must.
  function play ({ timeline: nextTimeline, startFrame = 0, isLooping: shouldLoop = false, startContextFrame: requestedFrame = null }) {
    timeline = nextTimeline
    isLooping = shouldLoop
    return restartStream({ startFrame, startContextFrame: requestedFrame, isClockLocked: requestedFrame !== null })
  }

  function pause () {
    if (stream === null) return
    pausedFrame = getPositionFrame()
    stopStreams()
    liveReverb.stop()
    emitter.emit('change')
  }

  const resume = async () => getStatus() === 'paused' ? restartStream({ startFrame: pausedFrame }) : null

  async function seek (positionFrame) {
    if (timeline === null) return
    pausedFrame = Math.max(0, Math.min(Math.round(positionFrame), timeline.frameCount))
    if (stream === null) emitter.emit('change')
    else await restartStream({ startFrame: pausedFrame })
  }

  // Returns the timeline position at which the replacement stream takes over.
  function beginHandover () {
    if (!stream.hasStarted()) {
      stream.stop()
      return stream.getPositionFrame()
    }
    handover = { stream, contextFrame: stream.getContextFrame() + HANDOVER_LEAD_FRAME_COUNT }
    return stream.getPositionFrame(handover.contextFrame)
  }

  // Continues with nextTimeline from the corresponding position, or stops when nothing of it remains to be played.
  function updateTimeline ({ timeline: nextTimeline = timeline, isLooping: shouldLoop = isLooping }) {
    if (timeline === null) return
    const isSameStructure = shouldLoop === isLooping && getStructureKey(nextTimeline) === getStructureKey(timeline)
    if (isSameStructure) {
      timeline = nextTimeline
      stream?.updateTracks(timeline)
    } else {
      const frame = mapPosition({ timeline, nextTimeline, frame: stream === null ? pausedFrame : beginHandover() })
      if (nextTimeline.frameCount === 0 || (frame === null && !shouldLoop)) return stop()
      timeline = nextTimeline
      isLooping = shouldLoop
      pausedFrame = frame ?? 0
      if (stream !== null) startStream({ startFrame: pausedFrame, startContextFrame: handover?.contextFrame })
    }
    emitter.emit('change')
  }

  // Resolves when no window is being loaded.
  async function waitForRefill () {
    let awaitedStream
    do {
      awaitedStream = stream
      await awaitedStream?.waitForRefill()
    } while (stream !== awaitedStream)
  }

  function subscribe (type, listener) {
    emitter.on(type, listener)
    return () => emitter.off(type, listener)
  }

  return {
    play,
    pause,
    resume,
    seek,
    stop,
    updateTimeline,
    getStatus,
    getPositionFrame,
    getTimeline: () => timeline,
    getIsLooping: () => isLooping,
    getStartContextFrame: () => startContextFrame,
    waitForRefill,
    subscribe
  }
}
