// Reads the repository's files and runs its build tools.
import { execFile } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

export const ROOT_DIRECTORY = join(import.meta.dirname, '../../..')

export const getProjectPath = (...segments) => join(ROOT_DIRECTORY, ...segments)
export const readProjectFile = (path) => readFileSync(getProjectPath(path), 'utf8')
export const listFontFileNames = () => readdirSync(getProjectPath('src/assets/fonts')).filter((name) => name.endsWith('.otf')).sort()

// Jest sets NODE_ENV to 'test', which a real build never sees.
export function runProgram (path, args) {
  const { NODE_ENV, ...env } = process.env
  return promisify(execFile)(path, args, { cwd: ROOT_DIRECTORY, env, maxBuffer: 256 * 1024 * 1024 })
}

export const runReactNativeScript = (path, args) => runProgram(process.execPath, [getProjectPath('node_modules/react-native', path), ...args])

// The directory is removed after the calling test file.
export function createOutputDirectory () {
  const directory = mkdtempSync(join(tmpdir(), 'riffatlas-native-'))
  afterAll(() => rmSync(directory, { recursive: true, force: true }))
  return directory
}
