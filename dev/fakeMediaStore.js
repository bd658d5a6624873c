// A MediaStore without a server. Its files are in a temporary directory that all simulated phones
// share; dev/fakes/mediaStoreHost.js does the copying.

import { AppError } from '#src/errors.js'

export function createFakeMediaStore ({ platform: { files }, hostModules: { mediaStore: host }, deviceState }) {
  function requireConnection () {
    if (!deviceState.get().isOnline) throw new AppError('account.unreachable', 'The device is offline')
  }

  async function getUrl (key) {
    requireConnection()
    const url = await host.findUrl(key)
    if (url === null) throw new AppError('sync.mediaMissing', `Key ${key} is not stored`)
    return url
  }

  return {
    getUrl,
    async put (key, localPath, { onProgress } = {}) {
      requireConnection()
      if (await host.findUrl(key) !== null) return
      if (!await files.exists(localPath)) throw new AppError('sync.audioNotOnDevice', `File ${localPath} does not exist`)
      await host.storeFile(key, files.getAbsolutePath(localPath))
      onProgress?.(1)
    },
    async download (key, localPath, { onProgress } = {}) {
      await getUrl(key)
      await host.retrieveFile(key, files.getAbsolutePath(localPath))
      onProgress?.(1)
    },
    async remove (key) {
      requireConnection()
      await host.removeFile(key)
    }
  }
}
