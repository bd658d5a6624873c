// Copies clips' audio into a project, for paste, duplicate and move.

import { getWavByteCount } from '#src/audio/wav.js'
import { AppError } from '#src/errors.js'

async function requireSpaceForCopies (platform, clips) {
  const byteCount = clips.reduce((total, clip) => total + getWavByteCount(clip), 0)
  const freeByteCount = await platform.device.getFreeByteCount()
  if (byteCount > freeByteCount) {
    throw new AppError('project.notEnoughSpace', `copy needs ${byteCount} bytes and ${freeByteCount} are free`)
  }
}

/**
 * Calls `storeCopies` with a Map from each clip's id to its copy, which has its
 * own id and file. If copying or `storeCopies` fails, the new files are removed.
 */
export async function copyClipsIntoProject ({ platform, audioFiles, library, sync, generateId }, { clips, projectId, signal, onProgress, storeCopies }) {
  for (const clip of clips) sync.assertAudioAvailable({ projectId: clip.projectId, clipIds: [clip.id] })
  await requireSpaceForCopies(platform, clips)

  const releaseFiles = library.retainFiles(() => clips.map((clip) => clip.filePath))
  const copies = new Map()
  try {
    for (const [index, clip] of clips.entries()) {
      const audio = await audioFiles.copyIntoProject({ audio: clip, projectId, signal, onProgress: (ratio) => onProgress?.((index + ratio) / clips.length) })
      copies.set(clip.id, { ...clip, ...audio, id: generateId(), projectId, remoteKey: null })
    }
    await storeCopies(copies)
    return copies
  } catch (error) {
    await Promise.allSettled([...copies.values()].map((copy) => audioFiles.removeAudio(copy.filePath)))
    throw error
  } finally {
    releaseFiles()
  }
}
