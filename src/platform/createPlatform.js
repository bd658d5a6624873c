// One adapter per device capability, over the real native modules or their fakes.
// Creating an adapter loads no module.
import { createAppState } from './appState.js'
import { createAudioSession } from './audioSession.js'
import { createBackButton } from './backButton.js'
import { createClipboard } from './clipboard.js'
import { createDevice } from './device.js'
import { createFiles } from './files.js'
import { createHaptics } from './haptics.js'
import { createKeepAwake } from './keepAwake.js'
import { createLinks } from './links.js'
import { createMicrophone } from './microphone.js'
import { createNetwork } from './network.js'
import { createPermissions } from './permissions.js'
import { createStorage } from './storage.js'

export function createPlatform (modules) {
  return {
    os: modules.os,
    appState: createAppState(modules),
    audioSession: createAudioSession(modules),
    backButton: createBackButton(modules),
    clipboard: createClipboard(modules),
    device: createDevice(modules),
    files: createFiles(modules),
    haptics: createHaptics(modules),
    keepAwake: createKeepAwake(modules),
    links: createLinks(modules),
    microphone: createMicrophone(modules),
    network: createNetwork(modules),
    permissions: createPermissions(modules),
    storage: createStorage(modules)
  }
}
