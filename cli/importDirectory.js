import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'

// Imports each .js file of directory, in name order. Resolves with [{ fileName, path, exports }].
export async function importDirectory (directory) {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.js')).sort()
  return Promise.all(fileNames.map(async (fileName) => {
    const path = join(directory, fileName)
    return { fileName, path, exports: await import(pathToFileURL(path)) }
  }))
}
