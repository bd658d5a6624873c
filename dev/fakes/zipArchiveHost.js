// The native layer of the fake zip library. It streams, so that its memory does not depend on file sizes.

import { closeSync, createReadStream, existsSync, openSync, readdirSync, writeSync } from 'node:fs'
import { join, relative } from 'node:path'

import { Zip, ZipDeflate, ZipPassThrough } from 'fflate'

import { resolveDevicePath } from './devicePaths.js'

const listFilePaths = (directory) => readdirSync(directory, { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isFile())
  .map((entry) => join(entry.parentPath, entry.name))
  .sort()

async function addDirectory ({ archive, directory, compressionLevel }) {
  for (const path of listFilePaths(directory)) {
    const name = relative(directory, path)
    const entry = compressionLevel === 0 ? new ZipPassThrough(name) : new ZipDeflate(name, { level: compressionLevel })
    archive.add(entry)
    for await (const chunk of createReadStream(path)) entry.push(chunk)
    entry.push(new Uint8Array(0), true)
  }
}

export function createZipArchiveHost ({ deviceDirectory }) {
  const resolvePath = (path) => resolveDevicePath({ deviceDirectory, path })

  // A directory's contents are at the root of the archive.
  async function zipFiles (directories, toPath, compressionLevel) {
    if (existsSync(resolvePath(toPath))) throw new Error(`Android would add to the existing archive ${toPath}`)
    const descriptor = openSync(resolvePath(toPath), 'w')
    try {
      const archive = new Zip((error, bytes) => {
        if (error) throw error
        writeSync(descriptor, bytes)
      })
      for (const directory of directories) await addDirectory({ archive, directory: resolvePath(directory), compressionLevel })
      archive.end()
    } finally {
      closeSync(descriptor)
    }
    return toPath
  }

  return { zipFiles }
}
