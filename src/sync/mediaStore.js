// The MediaStore: audio streams natively between a file and a short-lived signed URL from our
// functions, and is verified by length and MD5 in both directions. A key is `<remoteId>/<remoteKey>`.
// Options are `{ userId, onProgress, signal }`.

import { AppError } from '#src/errors.js'

import { createFileHasher } from './fileHasher.js'
import { parseMediaKey } from './mediaKeys.js'

// Signing may first have to reclaim the owner's unused audio.
const SIGNING_TIMEOUT_MS = 60_000

const isSuccessStatus = (statusCode) => statusCode >= 200 && statusCode < 300

export function createMediaStore ({ backend, platform: { files }, store }) {
  const hashFile = createFileHasher({ files, store })
  // Audio files are immutable, so a retry does not hash a file again.
  const digestsByPath = new Map()

  function callFunction (name, key, { userId, timeoutMs, ...input } = {}) {
    const { remoteId, remoteKey } = parseMediaKey(key)
    return backend.call(name, { projectId: remoteId, key: remoteKey, ...input }, { userId, timeoutMs })
  }

  const confirmUpload = async (key, userId) => (await callFunction('confirmMediaUpload', key, { userId })).isStored

  async function put (key, localPath, { userId, onProgress, signal } = {}) {
    if (await confirmUpload(key, userId)) return
    const byteCount = await files.getByteCount(localPath)
    if (byteCount === null) throw new AppError('sync.audioNotOnDevice', `File ${localPath} does not exist`)
    if (!digestsByPath.has(localPath)) digestsByPath.set(localPath, await hashFile({ path: localPath, byteCount, signal }))

    const md5 = digestsByPath.get(localPath)
    const { url, headers } = await callFunction('createMediaUpload', key, { userId, timeoutMs: SIGNING_TIMEOUT_MS, byteCount, md5 })
    const { statusCode } = await files.upload({ path: localPath, url, contentType: 'audio/wav', headers, onProgress, signal })
    if (!isSuccessStatus(statusCode)) throw new Error(`The upload of key ${key} failed with status ${statusCode}`)
    if (!await confirmUpload(key, userId)) throw new Error(`Key ${key} is not stored after its upload`)
    digestsByPath.delete(localPath)
  }

  async function download (key, localPath, { userId, onProgress, signal } = {}) {
    const { url, byteCount, md5 } = await callFunction('createMediaDownload', key, { userId })
    const { statusCode } = await files.download({ url, path: localPath, onProgress, signal })
    if (!isSuccessStatus(statusCode)) throw new Error(`The download of key ${key} failed with status ${statusCode}`)
    if (await files.getByteCount(localPath) !== byteCount || await hashFile({ path: localPath, byteCount, signal }) !== md5) {
      await files.remove(localPath)
      throw new Error(`The download of key ${key} does not match byteCount ${byteCount} and md5 ${md5}`)
    }
  }

  return {
    put,
    download,
    getUrl: async (key, { userId } = {}) => (await callFunction('createMediaDownload', key, { userId })).url,
    async remove (key, { userId } = {}) {
      await callFunction('removeMedia', key, { userId })
    }
  }
}
