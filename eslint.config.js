import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

const NATIVE_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-audio-api',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-iap',
  'react-native-localize',
  'react-native-permissions',
  'react-native-quick-base64',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-video-trim',
  'react-native-zip-archive'
]

const noNativeModules = { group: NATIVE_MODULES, message: 'Load native modules in src/platform/nativeModules.js.' }
const noDevelopmentCode = { regex: '^(#|(\\.\\./)+)(dev|test|cli)/', message: 'Release code cannot import development code.' }
const noNodeModules = { regex: '^(node:|firebase-admin|firebase-functions)', message: 'This module runs on the phone.' }
const noIconBarrel = { regex: '^lucide-react-native$', message: 'Import one icon: lucide-react-native/icons/<name>.' }
const noReact = { regex: '^react(-native|-redux)?$', message: 'Actions, services and pure modules run without React.' }
const noLayers = (...layers) => ({
  regex: `^(#src/|(\\.\\./)+)(${layers.join('|')})/`,
  message: 'Imports point one way: pages, components, hooks, actions, store and services, pure modules.'
})

const restrictImports = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [noNativeModules, noDevelopmentCode, noNodeModules, noIconBarrel, ...patterns] }]
  }
})

const UNAVAILABLE_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'Buffer', 'TextDecoder', 'structuredClone', 'crypto', 'WebAssembly']
const UNAVAILABLE_INTL_CLASSES = ['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames', 'DurationFormat', 'Locale']
const UNAVAILABLE_PROPERTIES = [
  ...UNAVAILABLE_INTL_CLASSES.map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' }
]

export default [
  { ignores: ['.dev-data/', 'android/', 'ios/', 'screenshots/'] },
  ...neostandard(),
  {
    files: ['**/*.{js,jsx}'],
    languageOptions: { globals: { __DEV__: 'readonly', requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' } },
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['dev/**', 'cli/**', 'test/e2e/**'], languageOptions: { globals: globals.browser } },
  restrictImports(['src/**', 'index.js', 'functions/shared/**']),
  restrictImports(['src/components/**'], noLayers('pages')),
  restrictImports(['src/hooks/**'], noLayers('pages', 'components')),
  restrictImports(['src/actions/**'], noReact, noLayers('pages', 'components', 'hooks')),
  restrictImports(['src/{store,library,search,editor,player,recorder,import,export,auth,sync,billing}/**'], noReact, noLayers('pages', 'components', 'hooks', 'actions')),
  restrictImports(['src/{project,audio}/**'], noReact, noLayers('pages', 'components', 'hooks', 'actions', 'store', 'library')),
  { files: ['src/platform/nativeModules.js'], rules: { 'no-restricted-imports': ['error', { patterns: [noDevelopmentCode] }] } },
  {
    files: ['src/**', 'functions/shared/**'],
    rules: {
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS.map((name) => ({ name, message: 'Not available on the phone.' }))],
      'no-restricted-properties': ['error', ...UNAVAILABLE_PROPERTIES.map((entry) => ({ ...entry, message: 'Not available on the phone.' }))]
    }
  },
  {
    files: ['src/**'],
    ignores: ['src/styles/**', 'src/platform/nativeModules.js'],
    rules: {
      'no-restricted-syntax': ['error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Read colours from the theme.' },
        { selector: 'CallExpression[callee.name="require"]', message: 'Load native modules in src/platform/nativeModules.js.' }
      ]
    }
  }
]
