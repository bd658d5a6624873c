// The directory layout of a simulated phone, and its sandbox: no fake accesses a path outside the device directory.
import { mkdirSync } from 'node:fs'
import { join, resolve, sep } from 'node:path'

export function getDeviceDirectories (deviceDirectory) {
  return {
    documents: join(deviceDirectory, 'Documents'),
    caches: join(deviceDirectory, 'Caches'),
    temporary: join(deviceDirectory, 'tmp')
  }
}

export function createDeviceDirectories (deviceDirectory) {
  for (const directory of Object.values(getDeviceDirectories(deviceDirectory))) mkdirSync(directory, { recursive: true })
}

export function resolveDevicePath ({ deviceDirectory, path }) {
  const absolutePath = resolve(path.replace(/^file:\/\//, ''))
  if (!absolutePath.startsWith(resolve(deviceDirectory) + sep)) {
    throw Object.assign(new Error(`EACCES: path "${path}" is outside the device directory`), { code: 'EACCES' })
  }
  return absolutePath
}
