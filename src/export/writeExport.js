// Writes a plan as one file. It is assembled in the temporary directory, which each launch
// clears, and is moved to the exports only when it is complete.

import { throwIfAborted } from '#src/audio/abort.js'
import { requireFreeSpace } from '#src/audio/freeSpace.js'
import { splitProgress } from '#src/audio/progress.js'
import { AppError } from '#src/errors.js'
import { createExportDirectoryPath, EXPORT_LIFETIME_MS, MIN_EXPORT_LIFETIME_MS, removeOldExports } from './exportDirectory.js'
import { getPlanByteCount } from './exportPlans.js'
import { AUDIO_FORMATS, getAudioByteCount, ZIP_FORMAT } from './formats.js'
import { getEntryPath, renderEntries } from './renderEntries.js'

// Android's file positions, and many programs' WAV readers, have 32 signed bits.
const MAX_WAV_BYTE_COUNT = 2 ** 31 - 1

async function requireCapacity (services, { plan, format }) {
  const largestWavByteCount = plan.entries.reduce((largest, { timeline }) => Math.max(largest, getAudioByteCount({ timeline, format: 'wav' })), 0)
  if (largestWavByteCount > MAX_WAV_BYTE_COUNT) {
    throw new AppError('transfer.exportTooLong', `A WAV file must have at most ${MAX_WAV_BYTE_COUNT} bytes, got ${largestWavByteCount}`)
  }
  // An archive exists beside its entries, and an AAC file beside the WAV file that it is encoded from.
  const byteCount = getPlanByteCount(plan, format) * (plan.isArchive ? 2 : 1) + (format === 'aac' ? largestWavByteCount : 0)
  await removeOldExports(services, { minimumAgeMs: EXPORT_LIFETIME_MS })
  await requireFreeSpace(services.platform, byteCount).catch(async () => {
    await removeOldExports(services, { minimumAgeMs: MIN_EXPORT_LIFETIME_MS })
    await requireFreeSpace(services.platform, byteCount)
  })
}

// Resolves with the path of the file to share.
async function assembleFile (services, { plan, format, documents, workingDirectory, onProgress, signal }) {
  const { files, zip } = services.platform
  const directory = `${workingDirectory}/entries`
  const [onRenderProgress, onZipProgress] = splitProgress(onProgress, [3, plan.isArchive ? 1 : 0])
  await renderEntries(services, { entries: plan.entries, format, directory, onProgress: onRenderProgress, signal })
  if (!plan.isArchive) return getEntryPath({ directory, entry: plan.entries[0], format })

  for (const { path, text } of documents) await files.writeText({ path: `${directory}/${path}`, text })
  const toPath = `${workingDirectory}/archive.zip`
  // Compression is slow and gains little on audio, except on stems, which are mostly silence.
  await zip.zipDirectory({ directory, toPath, isCompressed: plan.entries.some(({ role }) => role === 'stem'), onProgress: onZipProgress, signal })
  return toPath
}

/** Resolves with `{ path, mimeType }`. `documents` are text files for the root of an archive. */
export async function writeExport (services, { plan, format, documents, onProgress, signal }) {
  const { audioFiles, platform: { files } } = services
  await requireCapacity(services, { plan, format })

  const { extension, mimeType } = plan.isArchive ? ZIP_FORMAT : AUDIO_FORMATS[format]
  const workingDirectory = await audioFiles.createTemporaryPath('export')
  try {
    const fromPath = await assembleFile(services, { plan, format, documents, workingDirectory, onProgress, signal })
    throwIfAborted(signal)
    const path = `${createExportDirectoryPath(services)}/${plan.name}.${extension}`
    await files.move({ fromPath, toPath: path })
    return { path, mimeType }
  } catch (error) {
    // The zip library reports an abort with an error of its own.
    throwIfAborted(signal)
    throw error
  } finally {
    await files.remove(workingDirectory).catch(() => {})
  }
}
