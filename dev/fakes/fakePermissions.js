// Fake of react-native-permissions.

// The other platform's table is empty.
const PERMISSIONS_BY_OS = {
  ios: { IOS: { MICROPHONE: 'ios.permission.MICROPHONE' }, ANDROID: {} },
  android: { IOS: {}, ANDROID: { RECORD_AUDIO: 'android.permission.RECORD_AUDIO' } }
}

export function createFakePermissions ({ deviceState }) {
  const isAvailable = (permission) => permission.startsWith(`${deviceState.get().os}.`)

  return {
    PERMISSIONS: PERMISSIONS_BY_OS[deviceState.get().os],
    async check (permission) {
      if (!isAvailable(permission)) return 'unavailable'
      const { os, microphonePermission } = deviceState.get()
      // Android cannot tell a blocked permission from a denied one without a request.
      return os === 'android' && microphonePermission === 'blocked' ? 'denied' : microphonePermission
    },
    async request (permission) {
      if (!isAvailable(permission)) return 'unavailable'
      const { microphonePermission, permissionPromptAnswer } = deviceState.get()
      if (microphonePermission === 'denied') deviceState.set({ microphonePermission: permissionPromptAnswer })
      return deviceState.get().microphonePermission
    },
    requestNotifications: async () => ({ status: deviceState.get().permissionPromptAnswer, settings: {} }),
    openSettings: async () => deviceState.set({ settingsOpenCount: deviceState.get().settingsOpenCount + 1 })
  }
}
