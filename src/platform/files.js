// Files on the device. A path is relative to the documents directory, whose
// location changes with each iOS update; an absolute path or file URL from
// another library is used as it is.

import { createFileTransfers } from './fileTransfers.js'

const FILE_URL_PREFIX = 'file://'
// iOS refuses writes before its reported free space reaches 0.
const FULL_DISK_BYTE_COUNT = 20e6

export function createFiles ({ loadFileSystem, loadBase64 }) {
  function getAbsolutePath (path) {
    if (path.split('/').includes('..')) throw new RangeError(`path must not contain a ".." segment, got ${path}`)
    if (path.startsWith(FILE_URL_PREFIX)) return decodeURIComponent(path.slice(FILE_URL_PREFIX.length))
    return path.startsWith('/') ? path : `${loadFileSystem().DocumentDirectoryPath}/${path}`
  }

  const getCachePath = (name) => getAbsolutePath(`${loadFileSystem().CachesDirectoryPath}/${name}`)

  const encodeBase64 = (view) => loadBase64().fromByteArray(new Uint8Array(view.buffer, view.byteOffset, view.byteLength))
  const decodeBase64 = (base64) => loadBase64().toByteArray(base64)

  const exists = async (path) => loadFileSystem().exists(getAbsolutePath(path))

  async function getByteCount (path) {
    if (!await exists(path)) return null
    return (await loadFileSystem().stat(getAbsolutePath(path))).size
  }

  async function listDirectory (path) {
    if (!await exists(path)) return []
    const entries = await loadFileSystem().readDir(getAbsolutePath(path))
    return entries.map((entry) => ({
      name: entry.name,
      path: `${path}/${entry.name}`,
      byteCount: entry.size,
      isDirectory: entry.isDirectory(),
      modifiedAt: entry.mtime?.getTime() ?? null
    }))
  }

  async function makeDirectory (path, { isExcludedFromBackup = false } = {}) {
    await loadFileSystem().mkdir(getAbsolutePath(path), isExcludedFromBackup ? { NSURLIsExcludedFromBackupKey: true } : {})
  }

  const makeParentDirectory = async (path) => makeDirectory(getAbsolutePath(path).replace(/\/[^/]*$/, ''))

  // On iOS a length of 0 would read to the end of the file.
  const readBase64 = async ({ path, position, byteCount }) => (
    byteCount === 0 ? '' : loadFileSystem().read(getAbsolutePath(path), byteCount, position, 'base64')
  )

  // On iOS the library reports every failed write as ENOENT, so a full disk is recognised by its free space.
  async function throwWriteError (error) {
    const isDiskFull = error.code === 'ENOENT' && (await loadFileSystem().getFSInfo()).freeSpace < FULL_DISK_BYTE_COUNT
    throw isDiskFull ? Object.assign(new Error(`ENOSPC: the disk is full (${error.message})`), { code: 'ENOSPC' }) : error
  }

  const writeBase64 = async ({ path, position, base64 }) => loadFileSystem().write(getAbsolutePath(path), base64, position, 'base64').catch(throwWriteError)

  async function remove (path) {
    if (await exists(path)) await loadFileSystem().unlink(getAbsolutePath(path))
  }

  async function move ({ fromPath, toPath }) {
    await makeParentDirectory(toPath)
    // iOS refuses an existing destination.
    await remove(toPath)
    await loadFileSystem().moveFile(getAbsolutePath(fromPath), getAbsolutePath(toPath))
  }

  return {
    getAbsolutePath,
    getCachePath,
    encodeBase64,
    decodeBase64,
    exists,
    getByteCount,
    listDirectory,
    makeDirectory,
    makeParentDirectory,
    readBase64,
    readBytes: async (range) => decodeBase64(await readBase64(range)),
    writeBase64,
    writeBytes: ({ path, position, bytes }) => writeBase64({ path, position, base64: encodeBase64(bytes) }),
    readText: async (path) => loadFileSystem().readFile(getAbsolutePath(path), 'utf8'),
    writeText: async ({ path, text }) => loadFileSystem().writeFile(getAbsolutePath(path), text, 'utf8').catch(throwWriteError),
    move,
    remove,
    hashMd5: async (path) => loadFileSystem().hash(getAbsolutePath(path), 'md5'),
    ...createFileTransfers({ loadFileSystem, getAbsolutePath })
  }
}
