// Renders a timeline to a temporary WAV file through playback's chunk loader and mixer, one bounded window at a time.

import PQueue from 'p-queue'

import { throwIfAborted } from '#src/audio/abort.js'
import { MAX_SAMPLE_VALUE, SAMPLE_RATE } from '#src/audio/constants.js'
import { interleaveToInt16 } from '#src/audio/interleave.js'
import { getRoomImpulse } from '#src/audio/roomImpulse.js'
import { getRenderedFrameCount } from '#src/audio/timeline.js'
import { createChunkLoader, getChunkAudio } from './chunkLoader.js'
import { createMixer } from './mixer.js'
import { planWindows } from './renderPlan.js'

// The engine scales down any block that exceeds full scale, which would hide an overload. The graph is attenuated
// by a power of two, which integer conversion reverses exactly.
const GRAPH_ATTENUATION = 2 ** -10
// Conversion yields to the event loop after each slice.
const SLICE_FRAME_COUNT = 2 * SAMPLE_RATE
const CONCURRENT_LOAD_COUNT = 4
// A second pass aims slightly below full scale, because its rounding differs from the first one's.
const SECOND_PASS_PEAK = 0.999 * MAX_SAMPLE_VALUE

// The engine's render thread holds a raw pointer to its context, which must not be garbage-collected meanwhile.
const renderingContexts = new Set()

async function createWindowContext ({ audioOutput, chunkLoader, timeline, window }) {
  const context = audioOutput.createOfflineContext({ frameCount: window.frameCount })
  // For a mono file, this node mixes any stereo region down to the mean of its channels.
  const destination = audioOutput.createGain({ context, gain: GRAPH_ATTENUATION, channelCount: timeline.channels })
  destination.connect(context.destination)
  let convolver = null
  const getReverbInput = () => (convolver ??= audioOutput.startConvolver({ context, channelData: getRoomImpulse(), destination })).input
  const mixer = createMixer({ audioOutput, context, destination, getReverbInput, timeline })

  // The engine copies a buffer when its source is created, so JavaScript holds only the chunks that are loading.
  const loadTasks = window.pieces.flatMap(({ chunks = [], contextFrame, startFrame }) => chunks.map((chunk) => async () => {
    mixer.startChunk({ chunk, contextOffset: contextFrame - startFrame, buffer: await chunkLoader.loadChunk(chunk) })
  }))
  await new PQueue({ concurrency: CONCURRENT_LOAD_COUNT }).addAll(loadTasks)
  return context
}

async function renderContext ({ context, channels }) {
  if (context === null) return []
  renderingContexts.add(context)
  try {
    const buffer = await context.startRendering()
    return Array.from({ length: channels }, (_, channel) => buffer.getChannelData(channel))
  } finally {
    renderingContexts.delete(context)
  }
}

// Returns the largest magnitude that had to be clamped, or 0.
async function writeTimeline ({ audioOutput, audioFiles, timeline, gain, writer, onProgress, signal }) {
  const chunkLoader = createChunkLoader({ audioOutput, audioFiles })
  const totalFrameCount = getRenderedFrameCount(timeline)
  const reportProgress = () => onProgress?.(writer.getFrameCount() / totalFrameCount)
  let overloadPeak = 0

  async function copySource (source) {
    await chunkLoader.checkHeader(source)
    const range = { audio: getChunkAudio(source), startFrame: source.sourceStartFrame, frameCount: source.frameCount }
    await writer.appendRange({ ...range, onProgress: reportProgress, signal })
  }

  async function appendSlices ({ frameCount, getSamples }) {
    for (let startFrame = 0; startFrame < frameCount; startFrame += SLICE_FRAME_COUNT) {
      throwIfAborted(signal)
      await writer.appendSamples(getSamples(startFrame, Math.min(startFrame + SLICE_FRAME_COUNT, frameCount)))
      reportProgress()
    }
  }

  function convertSlice (channelData) {
    const slice = interleaveToInt16({ channelData, scale: gain * MAX_SAMPLE_VALUE / GRAPH_ATTENUATION })
    overloadPeak = Math.max(overloadPeak, slice.overloadPeak)
    return slice.samples
  }

  async function writeWindow ({ pieces, channelData }) {
    for (const { type, source, frameCount, contextFrame } of pieces) {
      if (type === 'copy') {
        await copySource(source)
      } else {
        const getSamples = (startFrame, endFrame) => type === 'silence'
          ? new Int16Array((endFrame - startFrame) * timeline.channels)
          : convertSlice(channelData.map((samples) => samples.subarray(contextFrame + startFrame, contextFrame + endFrame)))
        await appendSlices({ frameCount, getSamples })
      }
    }
  }

  // The engine renders a window on its own thread while JavaScript converts and writes the previous one.
  let previousWindow = { pieces: [] }
  for (const window of planWindows({ timeline, gain })) {
    throwIfAborted(signal)
    // Loading comes first: between slices of conversion it would finish late, and leave the render nothing to overlap with.
    const context = window.frameCount === 0 ? null : await createWindowContext({ audioOutput, chunkLoader, timeline, window })
    // Both settle before a failure is reported, so that no write outlives the file's removal.
    const [renderResult, writeResult] = await Promise.allSettled([renderContext({ context, channels: timeline.channels }), writeWindow(previousWindow)])
    if (writeResult.status === 'rejected') throw writeResult.reason
    if (renderResult.status === 'rejected') throw renderResult.reason
    previousWindow = { pieces: window.pieces, channelData: renderResult.value }
  }
  await writeWindow(previousWindow)
  return overloadPeak
}

/**
 * Resolves with { audio, gain }: the descriptor of a temporary file, and the gain that it was rendered with.
 * With preventsClipping, a result that exceeds full scale is rendered again, lower by the excess, and its
 * progress starts over. Without it, such samples are clamped. No file remains after a failure or an abort.
 */
export async function renderTimeline (services, { timeline, onProgress, signal, preventsClipping = true, gain = 1, hasPeaks }) {
  const { audioFiles, platform: { audioOutput } } = services
  const writer = await audioFiles.createWriter({ channels: timeline.channels, hasPeaks })
  let overloadPeak
  try {
    overloadPeak = await writeTimeline({ audioOutput, audioFiles, timeline, gain, writer, onProgress, signal })
    throwIfAborted(signal)
    if (overloadPeak === 0 || !preventsClipping) return { audio: await writer.finish(), gain }
  } catch (error) {
    await writer.discard()
    throw error
  }
  await writer.discard()
  return renderTimeline(services, { timeline, onProgress, signal, hasPeaks, preventsClipping: false, gain: gain * SECOND_PASS_PEAK / overloadPeak })
}
