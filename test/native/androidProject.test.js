import { existsSync, readdirSync } from 'node:fs'

import { XMLParser, XMLValidator } from 'fast-xml-parser'

import { getProjectDirectory } from '#src/audio/audioPaths.js'
import { getPathForUrl } from '#src/paths.js'

import { getProjectPath, readProjectFile } from './support/projectFiles.js'

const MAIN_DIRECTORY = 'android/app/src/main'
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true })
const readXml = (path) => parser.parse(readProjectFile(`${MAIN_DIRECTORY}/${path}`))
const toArray = (value) => [value ?? []].flat()

const { manifest } = readXml('AndroidManifest.xml')
const mainActivity = manifest.application.activity.find(({ name }) => name === '.MainActivity')
const xmlPaths = readdirSync(getProjectPath(MAIN_DIRECTORY), { recursive: true }).filter((path) => path.endsWith('.xml'))
const buildScript = readProjectFile('android/app/build.gradle')

test('the manifest requests exactly the permissions that the app uses', () => {
  const names = manifest['uses-permission'].filter(({ node }) => node !== 'remove').map(({ name }) => name.replace('android.permission.', ''))

  expect(names.sort()).toEqual([
    'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK', 'FOREGROUND_SERVICE_MICROPHONE', 'INTERNET', 'POST_NOTIFICATIONS', 'RECORD_AUDIO'
  ])
})

test('the foreground service can record and play', () => {
  expect(manifest.application.service.foregroundServiceType).toBe('microphone|mediaPlayback')
})

test('the foreground service is a class of the audio library', () => {
  const classPath = manifest.application.service.name.replaceAll('.', '/')

  expect(existsSync(getProjectPath('node_modules/react-native-audio-api/android/src/main/java', `${classPath}.kt`))).toBe(true)
})

test('the main activity opens riffatlas:// links', () => {
  expect(mainActivity['intent-filter']).toContainEqual({
    action: { name: 'android.intent.action.VIEW' },
    category: [{ name: 'android.intent.category.DEFAULT' }, { name: 'android.intent.category.BROWSABLE' }],
    data: { scheme: 'riffatlas' }
  })
})

test('the launcher shortcut opens the Recorder already recording', () => {
  expect(getPathForUrl(readXml('res/xml/shortcuts.xml').shortcuts.shortcut.intent.data)).toBe('/record?autoStart=true')
})

test('the icon is adaptive and has a monochrome layer', () => {
  expect(Object.keys(readXml('res/mipmap-anydpi/ic_launcher.xml')['adaptive-icon'])).toEqual(['background', 'foreground', 'monochrome'])
})

test('a backup includes the projects directory and nothing else', () => {
  const rule = { include: { domain: 'file', path: getProjectDirectory('id').replace('/id', '') } }

  expect(readXml('res/xml/backup_rules.xml')['full-backup-content']).toEqual(rule)
  expect(readXml('res/xml/data_extraction_rules.xml')['data-extraction-rules']).toEqual({ 'cloud-backup': rule, 'device-transfer': rule })
})

test('every translatable string has a Japanese version', () => {
  const listNames = (path) => toArray(readXml(path).resources.string).filter(({ translatable }) => translatable !== 'false').map(({ name }) => name)

  expect(listNames('res/values-ja/strings.xml')).toEqual(listNames('res/values/strings.xml'))
})

test('every XML file is well formed', () => {
  expect(xmlPaths.filter((path) => XMLValidator.validate(readProjectFile(`${MAIN_DIRECTORY}/${path}`)) !== true)).toEqual([])
})

test('every resource that an XML file refers to exists', () => {
  const definedNames = xmlPaths.flatMap((path) => path.startsWith('res/values')
    ? Object.entries(readXml(path).resources).flatMap(([type, entries]) => toArray(entries).map(({ name }) => `@${type}/${name}`))
    : path.replace(/^res\/([a-z]+)[^/]*\/(\w+)\.xml$/, '@$1/$2'))
  const references = xmlPaths.flatMap((path) => readProjectFile(`${MAIN_DIRECTORY}/${path}`).match(/@[a-z]+\/\w+/g) ?? [])

  // Resources with the prefix abc_ come from AppCompat.
  expect(references.filter((name) => !definedNames.includes(name) && !name.includes('/abc_'))).toEqual([])
})

test('the fonts directory is packaged as an asset', () => {
  const [, assetDirectory] = /assets\.srcDir "(.+)"/.exec(buildScript)

  expect(getProjectPath('android/app', assetDirectory, 'fonts')).toBe(getProjectPath('src/assets/fonts'))
})

test('the version is that of package.json', () => {
  expect(buildScript).toContain(`versionName "${JSON.parse(readProjectFile('package.json')).version}"`)
})

test('a release is never signed with the debug key', () => {
  expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.findByName\("release"\)/)
})

test('the FFmpeg of the audio library is disabled', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(/^disableAudioapiFFmpeg=true$/m)
})

test('the activity starts the component that index.js registers', () => {
  const [, componentName] = /registerComponent\('(\w+)'/.exec(readProjectFile('index.js'))

  expect(readProjectFile(`${MAIN_DIRECTORY}/java/app/riffatlas/MainActivity.kt`)).toContain(`getMainComponentName(): String = "${componentName}"`)
})
