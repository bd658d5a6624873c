// Appends PCM to one WAV file and keeps its peaks. Operations run in the order
// of their calls. Every write is positioned, so the remains of a failed write
// are overwritten by the next one.

import PQueue from 'p-queue'

import { throwIfAborted } from './abort.js'
import { createAudioDescriptor } from './audioDescriptor.js'
import { getPeaksPath } from './audioPaths.js'
import { FINE_FRAMES_PER_BIN, mergeAdjacentPeaks } from './peaks.js'
import { createPeaksWriter } from './peaksWriter.js'
import { createWavHeader, getFrameByteCount, getWavByteCount } from './wav.js'

const CHUNK_BYTE_COUNT = 384 * 1024
const FRAMES_PER_PEAKS_READ = 16384 * FINE_FRAMES_PER_BIN

// `existingFrameCount` frames are already in the file; null creates it. Without `hasPeaks`, for a new
// file that leaves the app, no peaks are computed and `finish` gives only its path and size.
export async function openAudioWriter ({ files, reader, filePath, channels, existingFrameCount, hasPeaks = true }) {
  const peaksWriter = createPeaksWriter({ files, filePath, channels })
  const queue = new PQueue({ concurrency: 1 })
  const chunkFrameCount = CHUNK_BYTE_COUNT / getFrameByteCount(channels)
  let frameCount = existingFrameCount ?? 0
  let indexedFrameCount = 0

  const writeHeader = () => files.writeBytes({ path: filePath, position: 0, bytes: createWavHeader({ frameCount, channels }) })
  const getEndPosition = () => getWavByteCount({ frameCount, channels })

  // Computes peaks from the samples on disk, up to `endFrame`.
  async function scanPeaks (endFrame) {
    if (!hasPeaks) return
    const audio = { filePath, channels, frameCount: endFrame }
    while (indexedFrameCount < endFrame) {
      const samples = await reader.readSamples({ audio, startFrame: indexedFrameCount, frameCount: chunkFrameCount })
      peaksWriter.addSamples(samples)
      indexedFrameCount += samples.length / channels
      await peaksWriter.flushIfDue()
    }
  }

  // The frames up to `frameCount` are a copy of `audio`, shifted by `sourceOffset`. A bin is
  // derived only from source bins that lie inside the copy, so removed audio leaves no trace.
  async function derivePeaks ({ audio, sourceOffset }) {
    const isAligned = sourceOffset % FINE_FRAMES_PER_BIN === 0
    const firstFrame = (Math.ceil(indexedFrameCount / FINE_FRAMES_PER_BIN) + 1) * FINE_FRAMES_PER_BIN
    const endFrame = (Math.floor(frameCount / FINE_FRAMES_PER_BIN) - 1) * FINE_FRAMES_PER_BIN
    if (firstFrame < endFrame) await scanPeaks(firstFrame)
    while (indexedFrameCount >= firstFrame && indexedFrameCount < endFrame) {
      const spanFrameCount = Math.min(FRAMES_PER_PEAKS_READ, endFrame - indexedFrameCount)
      const peaks = await reader.readLevel({ audio, level: 0, startFrame: indexedFrameCount + sourceOffset, frameCount: spanFrameCount })
      peaksWriter.addBins(isAligned ? peaks : mergeAdjacentPeaks(peaks))
      indexedFrameCount += spanFrameCount
      await peaksWriter.flushIfDue()
    }
    await scanPeaks(frameCount)
  }

  async function appendSamples (samples) {
    if (samples.length % channels !== 0) {
      throw new RangeError(`samples.length must be a multiple of channels (${channels}), got ${samples.length}`)
    }
    await scanPeaks(frameCount)
    await peaksWriter.flushIfDue()
    await files.writeBytes({ path: filePath, position: getEndPosition(), bytes: samples })
    frameCount += samples.length / channels
    if (hasPeaks) peaksWriter.addSamples(samples)
    indexedFrameCount = frameCount
  }

  async function appendRange ({ audio, startFrame, frameCount: rangeFrameCount, onProgress, signal }) {
    const endFrame = startFrame + rangeFrameCount
    if (audio.channels !== channels) throw new RangeError(`audio.channels must be ${channels}, got ${audio.channels}`)
    if (startFrame < 0 || endFrame > audio.frameCount) {
      throw new RangeError(`The range must be within [0, ${audio.frameCount}], got [${startFrame}, ${endFrame}]`)
    }
    await scanPeaks(frameCount)

    const sourceOffset = startFrame - frameCount
    const getChunkFrameCount = (frame) => Math.min(chunkFrameCount, endFrame - frame)
    const readChunk = (frame) => reader.readBase64({ audio, startFrame: frame, frameCount: getChunkFrameCount(frame) })
    let base64 = await readChunk(startFrame)
    for (let frame = startFrame; frame < endFrame; frame += chunkFrameCount) {
      throwIfAborted(signal)
      // The read goes first, so that JavaScript receives its string during the native write.
      // Both calls settle before a failure is reported, so that no write outlives `discard`.
      const [readResult, writeResult] = await Promise.allSettled([
        readChunk(frame + chunkFrameCount),
        files.writeBase64({ path: filePath, position: getEndPosition(), base64 })
      ])
      if (writeResult.status === 'rejected') throw writeResult.reason
      frameCount += getChunkFrameCount(frame)
      if (readResult.status === 'rejected') throw readResult.reason
      base64 = readResult.value
      onProgress?.(frameCount + sourceOffset - startFrame)
    }
    if (hasPeaks) await derivePeaks({ audio, sourceOffset })
  }

  async function finish () {
    await writeHeader()
    if (!hasPeaks) return { filePath, frameCount, channels }
    await scanPeaks(frameCount)
    const overviewPeaks = await peaksWriter.finish(frameCount)
    return createAudioDescriptor({ filePath, frameCount, channels, overviewPeaks })
  }

  async function discard () {
    await files.remove(getPeaksPath(filePath))
    await files.remove(filePath)
  }

  if (existingFrameCount === null) await writeHeader()
  else indexedFrameCount = await peaksWriter.restore(frameCount)

  return {
    filePath,
    channels,
    getFrameCount: () => frameCount,
    appendSamples: (samples) => queue.add(() => appendSamples(samples)),
    appendRange: (range) => queue.add(() => appendRange(range)),
    finish: () => queue.add(finish),
    discard: () => queue.add(discard)
  }
}
