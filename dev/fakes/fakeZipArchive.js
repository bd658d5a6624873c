// Fake of the JavaScript layer of react-native-zip-archive, over zipArchiveHost.js.
// Callbacks cannot cross that boundary, so it reports progress at the start and the end only.

const createCancelledError = () => Object.assign(new Error('Operation cancelled'), { name: 'ZipError', code: 'ERR_CANCELLED' })

export function createFakeZipArchive ({ zipArchive }) {
  const listeners = new Set()

  async function zip (directories, filePath, { compressionLevel, signal }) {
    const reportProgress = (progress) => listeners.forEach((listener) => listener({ progress, filePath }))
    if (signal?.aborted) throw createCancelledError()
    reportProgress(0)
    try {
      await zipArchive.zipFiles(directories, filePath, compressionLevel)
    } catch (error) {
      if (!signal?.aborted) throw error
    }
    if (signal?.aborted) throw createCancelledError()
    reportProgress(1)
    return filePath
  }

  function subscribe (listener) {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  }

  return { BEST_SPEED: 1, NO_COMPRESSION: 0, zip, subscribe }
}
