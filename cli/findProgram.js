// Looks programs up on PATH.
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

// Returns the path of the first of names that is installed, or undefined.
export function findProgram (...names) {
  const directories = process.env.PATH.split(delimiter)
  return names.flatMap((name) => directories.map((directory) => join(directory, name))).find((path) => existsSync(path))
}

export const findChromium = () => process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome')
