// Range reads of samples and peaks. The cost of a read depends on what is
// returned, never on the length of the file.

import { AppError } from '#src/errors.js'

import { FRAMES_PER_BIN_BY_LEVEL, resamplePeaks, selectPeakLevel } from './peaks.js'
import { openPeaksFile } from './peaksFile.js'
import { viewAsInt16 } from './samples.js'
import { getFrameByteCount, getWavByteCount, parseWavHeader, WAV_HEADER_BYTE_COUNT } from './wav.js'

export function createAudioError ({ status, filePath }) {
  return status === 'missing'
    ? new AppError('editor.audioMissing', `Audio file ${filePath} does not exist`)
    : new AppError('editor.audioDamaged', `Audio file ${filePath} is truncated or has an invalid header`)
}

function clampRange ({ audio, startFrame = 0, frameCount = audio.frameCount }) {
  const firstFrame = Math.max(0, startFrame)
  return { startFrame: firstFrame, frameCount: Math.max(0, Math.min(startFrame + frameCount, audio.frameCount) - firstFrame) }
}

// `rebuildPeaks(filePath)` writes a complete peaks file.
export function createAudioReader ({ files, rebuildPeaks }) {
  const peaksChecksByFilePath = new Map()

  const readHeader = async (filePath) => parseWavHeader(await files.readBytes({ path: filePath, position: 0, byteCount: WAV_HEADER_BYTE_COUNT }))

  // Resolves with the file's size (null if it is missing) and its header (null if it is invalid).
  async function inspectFile (filePath) {
    const byteCount = await files.getByteCount(filePath)
    if (byteCount === null || byteCount < WAV_HEADER_BYTE_COUNT) return { byteCount, header: null }
    return { byteCount, header: await readHeader(filePath) }
  }

  async function checkAudio (audio) {
    const { byteCount, header } = await inspectFile(audio.filePath)
    if (byteCount === null) return 'missing'
    return header?.channels === audio.channels && byteCount >= getWavByteCount(audio) ? 'ok' : 'damaged'
  }

  async function assertAudioIsIntact (audio) {
    const status = await checkAudio(audio)
    if (status !== 'ok') throw createAudioError({ status, filePath: audio.filePath })
  }

  // One native call instead of three, for callers whose range reads detect truncation. The full check names the cause of a failure.
  async function assertHeaderIsValid (audio) {
    const header = await readHeader(audio.filePath).catch(() => null)
    if (header?.channels !== audio.channels) await assertAudioIsIntact(audio)
  }

  async function readBase64 (range) {
    const { filePath, channels } = range.audio
    const { startFrame, frameCount } = clampRange(range)
    const byteCount = frameCount * getFrameByteCount(channels)
    try {
      const base64 = await files.readBase64({ path: filePath, position: getWavByteCount({ frameCount: startFrame, channels }), byteCount })
      const paddingLength = base64.slice(-2).split('=').length - 1
      if (base64.length / 4 * 3 - paddingLength !== byteCount) throw createAudioError({ status: 'damaged', filePath })
      return base64
    } catch (error) {
      await assertAudioIsIntact(range.audio)
      throw error
    }
  }

  const readSamples = async (range) => viewAsInt16(files.decodeBase64(await readBase64(range)))

  // Resolves with the length that the peaks file is laid out for.
  async function verifyPeaks (audio) {
    const { finishedFrameCount } = await openPeaksFile({ files, filePath: audio.filePath }).readHeader()
    if (finishedFrameCount >= audio.frameCount) return finishedFrameCount
    await assertAudioIsIntact(audio)
    return (await rebuildPeaks(audio.filePath)).frameCount
  }

  // A peaks file is verified once, and again after a failure or when its audio has grown, as a take's does.
  function getPeaksFrameCount (audio) {
    const check = peaksChecksByFilePath.get(audio.filePath)
    if (!check || check.frameCount < audio.frameCount) {
      peaksChecksByFilePath.set(audio.filePath, { frameCount: audio.frameCount, verifying: verifyPeaks(audio) })
    }
    return peaksChecksByFilePath.get(audio.filePath).verifying
  }

  // The stored bins of one level that overlap the range.
  async function readLevel ({ audio, level, startFrame, frameCount }) {
    const framesPerBin = FRAMES_PER_BIN_BY_LEVEL[level]
    const binIndex = Math.floor(startFrame / framesPerBin)
    const binCount = Math.ceil((startFrame + frameCount) / framesPerBin) - binIndex
    try {
      return await openPeaksFile({ files, filePath: audio.filePath }).readBins({ frameCount: await getPeaksFrameCount(audio), level, binIndex, binCount })
    } catch (error) {
      peaksChecksByFilePath.delete(audio.filePath)
      await assertAudioIsIntact(audio)
      throw error
    }
  }

  async function readPeaks ({ binCount, ...range }) {
    const { audio } = range
    const { startFrame, frameCount } = clampRange(range)
    const level = selectPeakLevel(frameCount / binCount)
    if (level < 0) {
      const values = await readSamples(range)
      return resamplePeaks({ values, valuesPerElement: audio.channels, framesPerElement: 1, startFrame: 0, frameCount, binCount })
    }
    const framesPerElement = FRAMES_PER_BIN_BY_LEVEL[level]
    const values = await readLevel({ audio, level, startFrame, frameCount })
    return resamplePeaks({ values, valuesPerElement: 2, framesPerElement, startFrame: startFrame % framesPerElement, frameCount, binCount })
  }

  return { inspectFile, checkAudio, assertAudioIsIntact, assertHeaderIsValid, readBase64, readSamples, readLevel, readPeaks }
}
