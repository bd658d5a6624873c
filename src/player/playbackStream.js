// The streaming scheduler: plays one timeline from one position until it ends or is stopped.
// It keeps a few windows scheduled ahead and refills from the audio clock, never from a JavaScript timer.
// Its frames are unrolled: while looping, they keep growing past the timeline's end.

import { wrapLoopFrame } from '#src/audio/loop.js'
import { createChunkLoader, isUnavailableAudioError } from './chunkLoader.js'
import { COMMAND_LEAD_FRAME_COUNT } from './fader.js'
import { createMixer } from './mixer.js'
import { getPlaybackWindow } from './playbackWindow.js'
import { openStreamOutput } from './streamOutput.js'

const SCHEDULED_WINDOW_COUNT = 4
// A track's nodes are kept for this many windows after its last chunk, while its filters ring.
const RETAINED_WINDOW_COUNT = 2

/**
 * startContextFrame is the preferred context frame of startFrame; without it the stream starts as soon as it can.
 * A window that loads late delays the remainder, so nothing is lost. With isClockLocked it is dropped instead.
 * listeners: onStart(contextFrame), onProgress(), onEnd(), onUnavailableAudio(filePath), onError(error).
 */
export function startPlaybackStream ({
  audioOutput, audioFiles, liveReverb, timeline: initialTimeline, isLooping, startFrame, startContextFrame = null,
  isClockLocked = false, hasFadeIn, listeners
}) {
  const { loadChunk } = createChunkLoader({ audioOutput, audioFiles })
  const windows = []
  let timeline = initialTimeline
  let output = null
  let mixer = null
  let contextOffset = startContextFrame === null ? -Infinity : startContextFrame - startFrame
  let resumeFrame = startFrame
  let scheduledEndFrame = startFrame
  let windowCount = 0
  let finishedWindowCount = 0
  let isLastWindowScheduled = false
  let isStopped = false
  let outputOpening = null
  let refill = Promise.resolve()

  const getContextFrame = () => audioOutput.getCurrentFrame(output.context)

  // The position holds still before the first sound and during an underrun.
  function getPositionFrame (contextFrame) {
    if (windowCount === 0) return startFrame
    const frame = Math.max(resumeFrame, Math.min((contextFrame ?? getContextFrame()) - contextOffset, scheduledEndFrame))
    return isLooping ? wrapLoopFrame(timeline, frame) : Math.min(frame, timeline.frameCount)
  }

  async function loadAvailableChunk (chunk) {
    try {
      return await loadChunk(chunk)
    } catch (error) {
      if (!isUnavailableAudioError(error)) throw error
      if (!isStopped) listeners.onUnavailableAudio(chunk.filePath)
      return null
    }
  }

  function finishWindow ({ isLast }) {
    finishedWindowCount += 1
    if (isStopped) return
    if (isLast) return listeners.onEnd()
    windows.splice(0, windows.length - (windowCount - finishedWindowCount) - RETAINED_WINDOW_COUNT)
    mixer.removeTracksExcept(new Set(windows.flatMap(({ trackIds }) => trackIds)))
    requestRefill()
    listeners.onProgress()
  }

  function scheduleCallbacks (window) {
    const scheduleAt = (frame, callback) => audioOutput.scheduleCallback({ context: output.context, frame: frame + contextOffset, callback })
    return [
      ...window.boundaryFrames.map((frame) => scheduleAt(frame, () => isStopped || listeners.onProgress())),
      scheduleAt(window.endFrame, () => finishWindow(window))
    ]
  }

  function scheduleWindow ({ window, buffers }) {
    // Creating the reverb can take longer than the lead, so it happens before the clock is read.
    mixer.prepareTracks(window.chunks)
    const earliestOffset = getContextFrame() + COMMAND_LEAD_FRAME_COUNT - window.startFrame
    const isLate = contextOffset < earliestOffset
    if (isLate && !isClockLocked) {
      contextOffset = earliestOffset
      resumeFrame = window.startFrame
    }
    if (windowCount === 0 && hasFadeIn) output.fadeIn(startFrame + contextOffset)

    const sources = window.chunks.flatMap((chunk, index) =>
      buffers[index] === null || (isLate && isClockLocked) ? [] : [mixer.startChunk({ chunk, buffer: buffers[index], contextOffset })])
    windows.push({ sources: [...sources, ...scheduleCallbacks(window)], trackIds: window.chunks.map(({ trackId }) => trackId) })
    scheduledEndFrame = window.endFrame
    isLastWindowScheduled = window.isLast
    windowCount += 1
    if (windowCount === 1) listeners.onStart(startFrame + contextOffset)
  }

  const needsWindow = () => !isStopped && !isLastWindowScheduled && windowCount - finishedWindowCount < SCHEDULED_WINDOW_COUNT

  async function fillWindows () {
    while (needsWindow()) {
      const window = getPlaybackWindow({ timeline, isLooping, startFrame: scheduledEndFrame, windowIndex: windowCount })
      const buffers = await Promise.all(window.chunks.map(loadAvailableChunk))
      await outputOpening
      if (!isStopped) scheduleWindow({ window, buffers })
    }
  }

  function enqueue (task) {
    refill = refill.then(task).catch((error) => isStopped || listeners.onError(error))
  }

  const requestRefill = () => enqueue(fillWindows)

  async function openOutput () {
    const openedOutput = await openStreamOutput({ audioOutput, liveReverb })
    if (isStopped) return openedOutput.close()
    output = openedOutput
    mixer = createMixer({ audioOutput, context: output.context, destination: output.input, getReverbInput: output.getReverbInput, timeline })
  }

  function dispose () {
    for (const source of windows.flatMap(({ sources }) => sources)) source.stop()
    mixer.dispose()
    output.close()
  }

  // Fades out from contextFrame, by default as soon as possible.
  function stop ({ contextFrame } = {}) {
    if (isStopped) return
    isStopped = true
    if (output === null) return
    const isAudible = windowCount > finishedWindowCount || (windowCount > 0 && !isLastWindowScheduled)
    if (isAudible) output.fadeOut({ startFrame: contextFrame ?? getContextFrame() + COMMAND_LEAD_FRAME_COUNT, onSilent: dispose })
    else dispose()
  }

  // nextTimeline may differ only in its tracks' parameter values and its master gain.
  function updateTracks (nextTimeline) {
    timeline = nextTimeline
    mixer?.updateTracks(nextTimeline)
  }

  // The first window loads while the audio hardware starts.
  enqueue(() => {
    outputOpening = openOutput()
    return Promise.all([outputOpening, fillWindows()])
  })

  return {
    hasStarted: () => windowCount > 0,
    getContextFrame,
    getPositionFrame,
    updateTracks,
    stop,
    waitForRefill: () => refill
  }
}
