const { join } = require('node:path')

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const defaultConfig = getDefaultConfig(__dirname)

// Generated directories, which would otherwise be crawled and watched.
const blockList = ['.dev-data', '.git', 'screenshots', 'android', 'ios']
  .map((name) => new RegExp(`^${join(__dirname, name).replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}([/\\\\]|$)`))

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList },
  // The default is an absolute path, which would give each checkout its own transform cache.
  transformer: { asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire' }
})
