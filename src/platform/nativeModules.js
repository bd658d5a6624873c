// The only module that imports non-UI native libraries. Importing one initialises it,
// so each is behind a loader that an adapter calls on first use.
import { AppState, BackHandler, Linking, Platform } from 'react-native'

export const nativeModules = {
  os: Platform.OS,
  loadAppState: () => AppState,
  loadAsyncStorage: () => require('@react-native-async-storage/async-storage'),
  loadAudioApi: () => require('react-native-audio-api'),
  loadBackHandler: () => BackHandler,
  loadBase64: () => require('react-native-quick-base64'),
  loadClipboard: () => require('@react-native-clipboard/clipboard'),
  loadDeviceInfo: () => require('react-native-device-info'),
  loadDocumentPicker: () => require('@react-native-documents/picker'),
  loadFileSystem: () => require('@dr.pogodin/react-native-fs'),
  loadFirebase: () => ({
    app: require('firebase/app'),
    auth: require('firebase/auth'),
    firestore: require('firebase/firestore/lite'),
    functions: require('firebase/functions')
  }),
  loadHapticFeedback: () => require('react-native-haptic-feedback'),
  loadIap: () => require('react-native-iap'),
  loadKeepAwake: () => require('@sayem314/react-native-keep-awake'),
  loadLinking: () => Linking,
  loadLocalize: () => require('react-native-localize'),
  loadNetInfo: () => require('@react-native-community/netinfo'),
  loadPermissions: () => require('react-native-permissions'),
  loadSensitiveInfo: () => require('react-native-sensitive-info'),
  loadShare: () => require('react-native-share'),
  loadVideoTrim: () => require('react-native-video-trim'),
  loadZipArchive: () => require('react-native-zip-archive')
}
