// One adapter per device capability, over the real native modules or their fakes.
// Creating an adapter loads no module.
import { createAppState } from './appState.js'
import { createAppStore } from './appStore.js'
import { createAudioOutput } from './audioOutput.js'
import { createAudioSession } from './audioSession.js'
import { createBackButton } from './backButton.js'
import { createClipboard } from './clipboard.js'
import { createDevice } from './device.js'
import { createFiles } from './files.js'
import { createFirebase } from './firebase.js'
import { createHaptics } from './haptics.js'
import { createKeepAwake } from './keepAwake.js'
import { createLinks } from './links.js'
import { createMicrophone } from './microphone.js'
import { createNetwork } from './network.js'
import { createPermissions } from './permissions.js'
import { createPicker } from './picker.js'
import { createSecureStorage } from './secureStorage.js'
import { createShareSheet } from './shareSheet.js'
import { createStorage } from './storage.js'
import { createTranscoder } from './transcoder.js'
import { createZip } from './zip.js'

export function createPlatform (modules) {
  const files = createFiles(modules)
  return {
    os: modules.os,
    appState: createAppState(modules),
    appStore: createAppStore(modules),
    audioOutput: createAudioOutput(modules),
    audioSession: createAudioSession(modules),
    backButton: createBackButton(modules),
    clipboard: createClipboard(modules),
    device: createDevice(modules),
    files,
    firebase: createFirebase({ ...modules, secureStorage: createSecureStorage(modules) }),
    haptics: createHaptics(modules),
    keepAwake: createKeepAwake(modules),
    links: createLinks(modules),
    microphone: createMicrophone(modules),
    network: createNetwork(modules),
    permissions: createPermissions(modules),
    picker: createPicker({ ...modules, files }),
    shareSheet: createShareSheet(modules),
    storage: createStorage(modules),
    transcoder: createTranscoder({ ...modules, files }),
    zip: createZip({ ...modules, files })
  }
}
