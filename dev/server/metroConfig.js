// The release's Metro configuration plus the preview's 'web' platform, which selects
// the UI libraries' web builds and replaces no other module.
import { mergeConfig } from '@react-native/metro-config'

import releaseConfig from '../../metro.config.cjs'

function resolveRequest (context, moduleName, platform) {
  if (platform !== 'web') return context.resolveRequest(context, moduleName, platform)
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser']
  }
  return context.resolveRequest(webContext, moduleName === 'react-native' ? 'react-native-web' : moduleName, platform)
}

export function createMetroConfig ({ port }) {
  return mergeConfig(releaseConfig, {
    watchFolders: [releaseConfig.projectRoot],
    resolver: { platforms: ['android', 'ios', 'web'], resolveRequest },
    server: {
      port,
      // A debug build requests the release entry and receives the development entry.
      rewriteRequestUrl: (url) => url.replace(/^((?:https?:\/\/[^/]+)?)\/index\.(bundle|map)/, '$1/dev/index.$2')
    },
    reporter: {
      update (event) {
        if (event.type === 'bundling_error') console.error(event.error.message)
        if (event.type === 'client_log') console.log(...event.data)
      }
    }
  })
}
