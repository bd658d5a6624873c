// Builds each platform's release bundle as Gradle and Xcode do: from index.js, with no configuration argument.
import { readFileSync } from 'node:fs'
import { join, relative } from 'node:path'

import { createOutputDirectory, getProjectPath, ROOT_DIRECTORY, runProgram, runReactNativeScript } from './support/projectFiles.js'

const BUILD_TIMEOUT_MS = 600000
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f'
const HERMESC_PATHS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

const outputDirectory = createOutputDirectory()

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  const bundlePath = join(outputDirectory, `${platform}.bundle`)
  let sourcePaths

  beforeAll(async () => {
    await runReactNativeScript('cli.js', [
      'bundle', '--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js',
      '--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`
    ])
    sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources.map((path) => relative(ROOT_DIRECTORY, path))
  }, BUILD_TIMEOUT_MS)

  test('compiles to Hermes bytecode', async () => {
    const hermescPath = getProjectPath('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform])

    await runProgram(hermescPath, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath])

    expect(readFileSync(`${bundlePath}.hbc`).toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC)
  }, BUILD_TIMEOUT_MS)

  test('contains the app and the real native modules', () => {
    expect(sourcePaths).toEqual(expect.arrayContaining(['src/createApp.jsx', 'src/platform/nativeModules.js']))
  })

  test('contains nothing from dev/, test/, cli/ or the server', () => {
    expect(sourcePaths.filter((path) => /^(dev|test|cli|functions\/src)\//.test(path))).toEqual([])
  })

  test('contains no browser or test library', () => {
    expect(sourcePaths.filter((path) => /node_modules\/(react-native-web|react-dom|node-web-audio-api|firebase-admin)\//.test(path))).toEqual([])
  })

  test('uses the React Native build of Firebase Authentication', () => {
    expect(sourcePaths).toContain('node_modules/@firebase/auth/dist/rn/index.js')
  })
})
