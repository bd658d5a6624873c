// The native layer of the fake picker. Android returns content:// URIs, which `keepLocalCopy`
// copies. iOS copies picked files to the app's inbox, from which `keepLocalCopy` moves them.

import { randomUUID } from 'node:crypto'
import { copyFile, mkdir, rename, stat } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

import { getDeviceDirectories, resolveDevicePath } from './devicePaths.js'

const CONTENT_URI_PREFIX = 'content://documents/'

export function createDocumentPickerHost ({ deviceDirectory, deviceState }) {
  const { documents, caches, temporary } = getDeviceDirectories(deviceDirectory)
  const resolvePath = (path) => resolveDevicePath({ deviceDirectory, path })

  async function describeFile ({ path, name }) {
    const { size } = await stat(resolvePath(path))
    if (deviceState.get().os === 'android') return { uri: CONTENT_URI_PREFIX + encodeURIComponent(path), name, size }
    const directory = join(temporary, 'app.riffatlas-Inbox', randomUUID())
    await mkdir(directory, { recursive: true })
    await copyFile(resolvePath(path), join(directory, basename(name)))
    return { uri: pathToFileURL(join(directory, basename(name))).href, name, size }
  }

  async function storeFile ({ uri, toPath }) {
    if (!uri.startsWith(CONTENT_URI_PREFIX)) return rename(resolvePath(fileURLToPath(uri)), toPath)
    const fromPath = resolvePath(decodeURIComponent(uri.slice(CONTENT_URI_PREFIX.length)))
    const { size } = await stat(fromPath)
    if (size > deviceState.get().freeByteCount) throw new Error('write failed: ENOSPC (No space left on device)')
    await copyFile(fromPath, toPath)
    if (size === 0) throw new Error('No data was copied to the destination file')
  }

  // A failed copy is a result, not a rejection, and its directory stays.
  async function keepLocalCopy ({ files, destination }) {
    const directory = join(destination === 'cachesDirectory' ? caches : documents, randomUUID())
    await mkdir(directory)
    return Promise.all(files.map(({ uri, fileName }) => storeFile({ uri, toPath: resolvePath(join(directory, fileName)) }).then(
      () => ({ status: 'success', sourceUri: uri, localUri: pathToFileURL(join(directory, fileName)).href }),
      (error) => ({ status: 'error', sourceUri: uri, copyError: error.message })
    )))
  }

  return { pick: (pickedFiles) => Promise.all(pickedFiles.map(describeFile)), keepLocalCopy }
}
