// The native layer of the fake file library, over real files in one device
// directory. It rejects every use on which iOS and Android disagree. Calls
// complete in order, as on the library's serial queue.

import { createHash } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { setImmediate } from 'node:timers/promises'

import { getDeviceDirectories, resolveDevicePath } from './devicePaths.js'
import { createFileTransferHost } from './fileTransferHost.js'

const MAX_READ_POSITION = 2 ** 31 - 1

const createError = (code, message) => Object.assign(new Error(`${code}: ${message}`), { code })

function withFile (path, flags, operation) {
  const descriptor = fs.openSync(path, flags)
  try {
    return operation(descriptor)
  } finally {
    fs.closeSync(descriptor)
  }
}

function describeEntry (path) {
  const stats = fs.statSync(path)
  return { path, size: stats.size, mtime: stats.mtimeMs, type: stats.isDirectory() ? 'directory' : 'file' }
}

export function createFileSystemHost ({ deviceDirectory, deviceState }) {
  const { documents, caches, temporary } = getDeviceDirectories(deviceDirectory)
  const resolvePath = (path) => resolveDevicePath({ deviceDirectory, path })
  let buffer = Buffer.alloc(0)

  // Calls never overlap, so they share one buffer, which keeps the fake out of memory measurements.
  function getBuffer (byteCount) {
    if (buffer.length < byteCount) buffer = Buffer.allocUnsafe(byteCount)
    return buffer
  }

  function assertFreeSpace (byteCount) {
    if (byteCount > deviceState.get().freeByteCount) throw createError('ENOSPC', 'No space left on device')
  }

  function resolveNewPath (path) {
    if (fs.existsSync(resolvePath(path))) throw createError('EEXIST', `iOS refuses the existing destination ${path}`)
    return resolvePath(path)
  }

  function read (path, length, position, encoding) {
    if (length <= 0) throw createError('EINVAL', 'iOS reads to the end of the file when length is 0')
    if (position > MAX_READ_POSITION) throw createError('EINVAL', `Android narrows position ${position} to 32 bits`)
    const byteCount = withFile(resolvePath(path), 'r', (descriptor) => fs.readSync(descriptor, getBuffer(length), 0, length, position))
    if (byteCount === 0) throw createError('EUNSPECIFIED', `Android cannot read at the end of ${path}`)
    return buffer.toString(encoding, 0, byteCount)
  }

  function write (path, contents, position, encoding) {
    const absolutePath = resolvePath(path)
    const size = fs.statSync(absolutePath, { throwIfNoEntry: false })?.size
    if (size === undefined && position > 0) throw createError('ENOENT', `iOS ignores position when it creates ${path}`)
    const byteCount = getBuffer(Buffer.byteLength(contents, encoding)).write(contents, encoding)
    const offset = position < 0 ? size ?? 0 : position
    assertFreeSpace(offset + byteCount - (size ?? 0))
    withFile(absolutePath, size === undefined ? 'w' : 'r+', (descriptor) => fs.writeSync(descriptor, buffer, 0, byteCount, offset))
  }

  function writeFile (path, contents, encoding) {
    assertFreeSpace(Buffer.byteLength(contents, encoding))
    fs.writeFileSync(resolvePath(path), contents, encoding)
  }

  function copyFile (fromPath, toPath) {
    assertFreeSpace(fs.statSync(resolvePath(fromPath)).size)
    fs.copyFileSync(resolvePath(fromPath), resolveNewPath(toPath))
  }

  const operations = {
    read,
    write,
    writeFile,
    copyFile,
    readFile: (path, encoding) => fs.readFileSync(resolvePath(path), encoding),
    exists: (path) => fs.existsSync(resolvePath(path)),
    stat: (path) => describeEntry(resolvePath(path)),
    readDir: (path) => fs.readdirSync(resolvePath(path)).map((name) => ({ name, ...describeEntry(join(resolvePath(path), name)) })),
    mkdir: (path) => { fs.mkdirSync(resolvePath(path), { recursive: true }) },
    moveFile: (fromPath, toPath) => fs.renameSync(resolvePath(fromPath), resolveNewPath(toPath)),
    unlink: (path) => fs.rmSync(resolvePath(path), { recursive: true }),
    hash: (path, algorithm) => createHash(algorithm).update(fs.readFileSync(resolvePath(path))).digest('hex')
  }

  // A native call settles in a later task, never in the caller's.
  const defer = (operation) => async (...parameters) => {
    try {
      return operation(...parameters)
    } finally {
      await setImmediate()
    }
  }

  return {
    DocumentDirectoryPath: documents,
    CachesDirectoryPath: caches,
    TemporaryDirectoryPath: temporary,
    ...Object.fromEntries(Object.entries(operations).map(([name, operation]) => [name, defer(operation)])),
    ...createFileTransferHost({ resolvePath, deviceState })
  }
}
