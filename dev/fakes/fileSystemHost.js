// The native layer of the fake file library, over real files in one device
// directory. It rejects every use on which iOS and Android disagree. Calls
// complete in order, as on the library's serial queue.

import { createHash } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { setImmediate } from 'node:timers/promises'
import { promisify } from 'node:util'

import { getDeviceDirectories, resolveDevicePath } from './devicePaths.js'
import { createFileTransferHost } from './fileTransferHost.js'

const MAX_READ_POSITION = 2 ** 31 - 1
// The library writes off the JavaScript thread. A smaller write takes less time than the change of thread.
const MIN_THREADED_WRITE_BYTE_COUNT = 256 * 1024

const writeInThreadPool = promisify(fs.write)

const createError = (code, message) => Object.assign(new Error(`${code}: ${message}`), { code })

async function withFile (path, flags, operation) {
  const descriptor = fs.openSync(path, flags)
  try {
    return await operation(descriptor)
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
  const idleBuffers = []
  let lastCall = Promise.resolve()

  // Runs `operation` after all earlier ones. It settles in a later task, never in the caller's.
  const enqueue = (operation) => async (...parameters) => {
    const call = lastCall.then(() => operation(...parameters))
    lastCall = call.catch(() => {})
    try {
      return await call
    } finally {
      await setImmediate()
    }
  }

  // Reused buffers keep the fake out of memory measurements.
  async function withBuffer (byteCount, operation) {
    const idleBuffer = idleBuffers.pop()
    const buffer = idleBuffer?.length >= byteCount ? idleBuffer : Buffer.allocUnsafe(byteCount)
    try {
      return await operation(buffer)
    } finally {
      idleBuffers.push(buffer)
    }
  }

  function assertFreeSpace (byteCount) {
    const { os, freeByteCount } = deviceState.get()
    if (byteCount <= freeByteCount) return
    throw os === 'ios' ? createError('ENOENT', 'error writing file') : createError('ENOSPC', 'No space left on device')
  }

  function resolveNewPath (path) {
    if (fs.existsSync(resolvePath(path))) throw createError('EEXIST', `iOS refuses the existing destination ${path}`)
    return resolvePath(path)
  }

  const readIntoBuffer = enqueue(async ({ path, length, position, buffer }) => {
    if (length <= 0) throw createError('EINVAL', 'iOS reads to the end of the file when length is 0')
    if (position > MAX_READ_POSITION) throw createError('EINVAL', `Android narrows position ${position} to 32 bits`)
    const byteCount = await withFile(resolvePath(path), 'r', (descriptor) => fs.readSync(descriptor, buffer, 0, length, position))
    if (byteCount === 0) throw createError('EUNSPECIFIED', `Android cannot read at the end of ${path}`)
    return byteCount
  })

  // The JavaScript thread creates the string, while the queue goes on to the next call.
  const read = (path, length, position, encoding) => withBuffer(length, async (buffer) => (
    buffer.toString(encoding, 0, await readIntoBuffer({ path, length, position, buffer }))
  ))

  const write = (path, contents, position, encoding) => withBuffer(Buffer.byteLength(contents, encoding), (buffer) => {
    const absolutePath = resolvePath(path)
    const size = fs.statSync(absolutePath, { throwIfNoEntry: false })?.size
    if (size === undefined && position > 0) throw createError('ENOENT', `iOS ignores position when it creates ${path}`)
    const byteCount = buffer.write(contents, encoding)
    const offset = position < 0 ? size ?? 0 : position
    assertFreeSpace(offset + byteCount - (size ?? 0))
    const writeBuffer = byteCount < MIN_THREADED_WRITE_BYTE_COUNT ? fs.writeSync : writeInThreadPool
    return withFile(absolutePath, size === undefined ? 'w' : 'r+', async (descriptor) => { await writeBuffer(descriptor, buffer, 0, byteCount, offset) })
  })

  function writeFile (path, contents, encoding) {
    assertFreeSpace(Buffer.byteLength(contents, encoding))
    fs.writeFileSync(resolvePath(path), contents, encoding)
  }

  const operations = {
    write,
    writeFile,
    readFile: (path, encoding) => fs.readFileSync(resolvePath(path), encoding),
    getFSInfo: () => ({ freeSpace: deviceState.get().freeByteCount }),
    exists: (path) => fs.existsSync(resolvePath(path)),
    stat: (path) => describeEntry(resolvePath(path)),
    readDir: (path) => fs.readdirSync(resolvePath(path)).map((name) => ({ name, ...describeEntry(join(resolvePath(path), name)) })),
    mkdir: (path) => { fs.mkdirSync(resolvePath(path), { recursive: true }) },
    moveFile: (fromPath, toPath) => fs.renameSync(resolvePath(fromPath), resolveNewPath(toPath)),
    unlink: (path) => fs.rmSync(resolvePath(path), { recursive: true }),
    hash: (path, algorithm) => createHash(algorithm).update(fs.readFileSync(resolvePath(path))).digest('hex')
  }

  return {
    DocumentDirectoryPath: documents,
    CachesDirectoryPath: caches,
    TemporaryDirectoryPath: temporary,
    read,
    ...Object.fromEntries(Object.entries(operations).map(([name, operation]) => [name, enqueue(operation)])),
    ...createFileTransferHost({ resolvePath, deviceState })
  }
}
