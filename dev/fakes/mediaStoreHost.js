// The Node side of the fake MediaStore. Its directory is beside the device directories, so the
// simulated phones of one test run or one dev server see the same files.

import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { copyFile, mkdir, rename, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { resolveDevicePath } from './devicePaths.js'

export function createMediaStoreHost ({ deviceDirectory }) {
  const mediaDirectory = join(dirname(deviceDirectory), '.riffatlas-media')
  const getObjectPath = (key) => join(mediaDirectory, `${encodeURIComponent(key)}.wav`)

  return {
    findUrl: async (key) => existsSync(getObjectPath(key)) ? pathToFileURL(getObjectPath(key)).href : null,
    async storeFile (key, path) {
      const temporaryPath = getObjectPath(randomUUID())
      await mkdir(mediaDirectory, { recursive: true })
      await copyFile(resolveDevicePath({ deviceDirectory, path }), temporaryPath)
      await rename(temporaryPath, getObjectPath(key))
    },
    retrieveFile: (key, path) => copyFile(getObjectPath(key), resolveDevicePath({ deviceDirectory, path })),
    removeFile: (key) => rm(getObjectPath(key), { force: true })
  }
}
