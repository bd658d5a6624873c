// One Jest project per suite. Only tests with a .jsx extension load React Native;
// every other test runs in plain Node, which starts several times faster.
import reactNativePreset from '@react-native/jest-preset/jest-preset.js'

const ES_MODULE_PACKAGES = [
  '@standard-schema', 'fast-check', 'jose', 'mediabunny', 'p-queue', 'p-timeout', 'plist', 'pure-rand', 'uuid'
]
const REACT_NATIVE_PACKAGES = [
  'react-native[^/]*', '@react-native[^/]*', '@dr.pogodin', '@reduxjs', '@sayem314', 'immer',
  'lucide-react-native', 'react-redux', 'react-router-native'
]
// Slow to load, and unused by most tests.
const LAZY_MODULES = ['firebase/app', 'firebase/auth', 'firebase/firestore/lite', 'firebase/functions', 'fflate', 'mediabunny']
const COMMON_JS_PLUGIN = './test/support/jest/babelPluginCommonJs.cjs'

const ignorePackagesExcept = (packageNames) => [`/node_modules/(?!(${packageNames.join('|')})/)`]

const commonOptions = {
  roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev', '<rootDir>/functions'],
  testEnvironment: '<rootDir>/test/support/jest/environment.cjs',
  // A global lookup in Jest's sandbox is slow enough to dominate a loop over samples.
  sandboxInjectedGlobals: ['Math']
}

const createNodeProject = (name, options) => ({
  ...commonOptions,
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
  transform: {
    '\\.m?js$': ['babel-jest', {
      configFile: false,
      plugins: [
        COMMON_JS_PLUGIN,
        '@babel/plugin-transform-export-namespace-from',
        ['@babel/plugin-transform-modules-commonjs', { lazy: LAZY_MODULES }]
      ]
    }]
  },
  transformIgnorePatterns: ignorePackagesExcept(ES_MODULE_PACKAGES),
  ...options
})

const createReactNativeProject = (name, options) => ({
  ...reactNativePreset,
  ...commonOptions,
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.jsx`],
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native', 'node'] },
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: { '\\.(m?js|jsx|ts|tsx)$': ['babel-jest', { plugins: [COMMON_JS_PLUGIN] }], ...reactNativePreset.transform },
  transformIgnorePatterns: ignorePackagesExcept([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  ...options
})

export default {
  testTimeout: 120000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('integration'),
    createReactNativeProject('integration', {
      setupFiles: [...reactNativePreset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpScreens.js']
    }),
    createNodeProject('backend', {
      globalSetup: '<rootDir>/test/backend/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/backend/support/globalTeardown.js'
    }),
    createNodeProject('e2e', {
      globalSetup: '<rootDir>/test/e2e/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/e2e/support/globalTeardown.js'
    }),
    createNodeProject('native'),
    ...['ios', 'android'].map((defaultPlatform) => createReactNativeProject('native', {
      haste: { ...reactNativePreset.haste, defaultPlatform },
      // Metro selects this build; Jest would select Node's.
      moduleNameMapper: { ...reactNativePreset.moduleNameMapper, '^@firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js' }
    }))
  ]
}
