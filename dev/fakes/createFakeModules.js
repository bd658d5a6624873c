// The fake counterpart of src/platform/nativeModules.js, for one launch of the app. It runs in
// Node and in the browser: `host` and `hostModules` supply everything that differs between them.
import { createFakeAudioApi } from './fakeAudioApi.js'
import { createFakeBase64 } from './fakeBase64.js'
import {
  createFakeClipboard, createFakeDeviceInfo, createFakeHapticFeedback, createFakeKeepAwake, createFakeLocalize, createFakeNetInfo
} from './fakeDeviceLibraries.js'
import { createFakeDocumentPicker } from './fakeDocumentPicker.js'
import { createFakeFileSystem } from './fakeFileSystem.js'
import { createFakeFirebase } from './fakeFirebase.js'
import { createFakeIap } from './fakeIap.js'
import { createFakePermissions } from './fakePermissions.js'
import { createFakeAppState, createFakeBackHandler, createFakeLinking } from './fakeReactNativeModules.js'
import { createFakeShare } from './fakeShare.js'
import { createFakeZipArchive } from './fakeZipArchive.js'

export function createFakeModules ({ deviceState, host, hostModules }) {
  function createLoader (createFake) {
    let fake
    return () => (fake ??= createFake({ deviceState, host, ...hostModules }))
  }

  return {
    os: deviceState.get().os,
    loadAppState: createLoader(createFakeAppState),
    loadAsyncStorage: createLoader(({ asyncStorage }) => ({ createAsyncStorage: () => asyncStorage })),
    loadAudioApi: createLoader(createFakeAudioApi),
    loadBackHandler: createLoader(createFakeBackHandler),
    loadBase64: createLoader(createFakeBase64),
    loadClipboard: createLoader(createFakeClipboard),
    loadDeviceInfo: createLoader(createFakeDeviceInfo),
    loadDocumentPicker: createLoader(createFakeDocumentPicker),
    loadFileSystem: createLoader(createFakeFileSystem),
    loadFirebase: createLoader(createFakeFirebase),
    loadHapticFeedback: createLoader(createFakeHapticFeedback),
    loadIap: createLoader(createFakeIap),
    loadKeepAwake: createLoader(createFakeKeepAwake),
    loadLinking: createLoader(createFakeLinking),
    loadLocalize: createLoader(createFakeLocalize),
    loadNetInfo: createLoader(createFakeNetInfo),
    loadPermissions: createLoader(createFakePermissions),
    loadSensitiveInfo: () => hostModules.sensitiveInfo,
    loadShare: createLoader(createFakeShare),
    loadVideoTrim: () => hostModules.videoTrim,
    loadZipArchive: createLoader(createFakeZipArchive)
  }
}
