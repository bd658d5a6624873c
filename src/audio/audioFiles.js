// The audio file repository. Audio is written outside the project's directory
// and enters it, complete, by a rename. Each WAV file has a peaks file, which
// is rebuilt when it is missing.

import { pickAudio } from './audioDescriptor.js'
import { getPeaksPath, getProjectDirectory, PROJECTS_DIRECTORY, TEMPORARY_DIRECTORY } from './audioPaths.js'
import { createAudioError, createAudioReader } from './audioReader.js'
import { openAudioWriter } from './audioWriter.js'
import { getFrameByteCount, WAV_HEADER_BYTE_COUNT } from './wav.js'

export function createAudioFiles ({ platform: { files }, generateId }) {
  const reader = createAudioReader({ files, rebuildPeaks: describeAudio })

  const createProjectFilePath = (projectId) => `${getProjectDirectory(projectId)}/${generateId()}.wav`

  async function createTemporaryPath (extension = 'wav') {
    await files.makeDirectory(TEMPORARY_DIRECTORY, { isExcludedFromBackup: true })
    return `${TEMPORARY_DIRECTORY}/${generateId()}.${extension}`
  }

  async function createWriter ({ channels, filePath, hasPeaks }) {
    if (filePath) await files.makeParentDirectory(filePath)
    return openAudioWriter({ files, reader, filePath: filePath ?? await createTemporaryPath(), channels, existingFrameCount: null, hasPeaks })
  }

  // The file's size decides its length, because the header is written only by `finish`.
  async function reopenWriter ({ filePath, channels: knownChannels }) {
    const { byteCount, header } = await reader.inspectFile(filePath)
    const channels = header?.channels ?? knownChannels
    if (!channels) throw createAudioError({ status: byteCount === null ? 'missing' : 'damaged', filePath })
    if (byteCount === null || byteCount < WAV_HEADER_BYTE_COUNT) return createWriter({ channels, filePath })
    const existingFrameCount = Math.floor((byteCount - WAV_HEADER_BYTE_COUNT) / getFrameByteCount(channels))
    return openAudioWriter({ files, reader, filePath, channels, existingFrameCount })
  }

  async function describeAudio (filePath) {
    const writer = await reopenWriter({ filePath })
    return writer.finish()
  }

  // Can be repeated with the same `toPath` after an interruption.
  async function moveAudio ({ audio, toPath }) {
    const fromPath = audio.filePath
    if (fromPath === toPath) return pickAudio(audio)
    if (await files.exists(fromPath)) await files.move({ fromPath, toPath })
    else if (!await files.exists(toPath)) throw createAudioError({ status: 'missing', filePath: fromPath })
    if (await files.exists(getPeaksPath(fromPath))) await files.move({ fromPath: getPeaksPath(fromPath), toPath: getPeaksPath(toPath) })
    return pickAudio({ ...audio, filePath: toPath })
  }

  const moveIntoProject = ({ audio, projectId, filePath = createProjectFilePath(projectId) }) => moveAudio({ audio, toPath: filePath })

  // The library's own copy would hold its one queue, and so playback, for the whole file.
  async function copyIntoProject ({ audio, projectId, filePath, onProgress, signal }) {
    const writer = await createWriter({ channels: audio.channels })
    try {
      await writer.appendRange({
        audio,
        startFrame: 0,
        frameCount: audio.frameCount,
        onProgress: (copiedFrameCount) => onProgress?.(copiedFrameCount / audio.frameCount),
        signal
      })
      return await moveIntoProject({ audio: await writer.finish(), projectId, filePath })
    } catch (error) {
      await writer.discard()
      throw error
    }
  }

  async function removeAudio (filePath) {
    await files.remove(getPeaksPath(filePath))
    await files.remove(filePath)
  }

  async function listProjectAudio (projectId) {
    const entries = await files.listDirectory(getProjectDirectory(projectId))
    return entries.filter(({ name }) => name.endsWith('.wav')).map(({ path, byteCount }) => ({ filePath: path, byteCount }))
  }

  async function listProjectIds () {
    const entries = await files.listDirectory(PROJECTS_DIRECTORY)
    return entries.filter(({ isDirectory }) => isDirectory).map(({ name }) => name)
  }

  return {
    readBase64: reader.readBase64,
    readSamples: reader.readSamples,
    readPeaks: reader.readPeaks,
    readLevel: reader.readLevel,
    checkAudio: reader.checkAudio,
    assertAudioIsIntact: reader.assertAudioIsIntact,
    assertHeaderIsValid: reader.assertHeaderIsValid,
    createProjectFilePath,
    createTemporaryPath,
    createWriter,
    reopenWriter,
    describeAudio,
    moveAudio,
    moveIntoProject,
    copyIntoProject,
    removeAudio,
    listProjectAudio,
    listProjectIds,
    removeProjectDirectory: (projectId) => files.remove(getProjectDirectory(projectId)),
    clearTemporaryDirectory: () => files.remove(TEMPORARY_DIRECTORY)
  }
}
