import { readdirSync } from 'node:fs'
import { basename, join } from 'node:path'

import { createOutputDirectory, getProjectPath, readProjectFile, runReactNativeScript } from './support/projectFiles.js'

const outputDirectory = createOutputDirectory()
const readPackage = (name) => JSON.parse(readProjectFile(`node_modules/${name}/package.json`))
const nativePackageNames = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
  .filter((name) => name !== 'react-native' && readdirSync(getProjectPath('node_modules', name)).some((file) => file.endsWith('.podspec')))

let config

beforeAll(async () => {
  config = JSON.parse((await runReactNativeScript('cli.js', ['config'])).stdout)
})

test('the CLI finds both native projects', () => {
  expect(config.project).toMatchObject({
    ios: { xcodeProject: { name: 'RiffAtlas.xcodeproj' } },
    android: { applicationId: 'app.riffatlas', mainActivity: '.MainActivity' }
  })
})

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('every dependency with native code is autolinked', () => {
    const linkedNames = Object.values(config.dependencies).filter(({ platforms }) => platforms[platform]).map(({ name }) => name)

    expect(linkedNames.sort()).toEqual([...nativePackageNames].sort())
  })

  test('codegen generates the interface of every library that has a specification', async () => {
    const directory = join(outputDirectory, platform)
    const specificationNames = nativePackageNames.map((name) => readPackage(name).codegenConfig)
      .filter((codegenConfig) => codegenConfig && !codegenConfig.includesGeneratedCode)
      .map(({ name }) => name)

    await runReactNativeScript('scripts/generate-codegen-artifacts.js', ['-p', '.', '-t', platform, '-o', directory])

    const generatedNames = readdirSync(directory, { recursive: true }).map((path) => basename(path, '.h'))
    expect(specificationNames).toContain('rnreanimated')
    expect(specificationNames.filter((name) => !generatedNames.includes(name))).toEqual([])
  })
})
