// Fakes of the libraries that only read or write one value of the device state.
import { subscribeToValue } from './deviceState.js'

// react-native-device-info
export function createFakeDeviceInfo ({ deviceState }) {
  return {
    getFreeDiskStorage: async () => deviceState.get().freeByteCount,
    getVersion: () => '1.0.0',
    getBuildNumber: () => '1'
  }
}

// react-native-localize
export function createFakeLocalize ({ deviceState }) {
  return {
    getLocales () {
      const languageTag = deviceState.get().locale
      const [languageCode, countryCode] = languageTag.split('-')
      return [{ languageCode, countryCode, languageTag, isRTL: false }]
    }
  }
}

// @react-native-clipboard/clipboard
export function createFakeClipboard ({ deviceState }) {
  return {
    default: {
      setString: (clipboardText) => deviceState.set({ clipboardText }),
      getString: async () => deviceState.get().clipboardText
    }
  }
}

// react-native-haptic-feedback
export function createFakeHapticFeedback ({ deviceState }) {
  return {
    trigger: (type) => deviceState.set({ hapticTypes: [...deviceState.get().hapticTypes, type] })
  }
}

// @sayem314/react-native-keep-awake
export function createFakeKeepAwake ({ deviceState }) {
  return {
    activateKeepAwake: () => deviceState.set({ isKeptAwake: true }),
    deactivateKeepAwake: () => deviceState.set({ isKeptAwake: false })
  }
}

// @react-native-community/netinfo
export function createFakeNetInfo ({ deviceState }) {
  function getState () {
    const { isOnline } = deviceState.get()
    return { type: isOnline ? 'wifi' : 'none', isConnected: isOnline, isInternetReachable: isOnline }
  }

  return {
    fetch: async () => getState(),
    addEventListener (listener) {
      listener(getState())
      return subscribeToValue({ deviceState, key: 'isOnline', listener: () => listener(getState()) })
    }
  }
}
