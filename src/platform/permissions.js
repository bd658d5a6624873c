// Runtime permissions. Android reports 'blocked' only from a request, never from a check.

// react-native-permissions also has 'unavailable' and 'limited'; neither allows a prompt or capture.
const normalizeStatus = (status) => (status === 'granted' || status === 'denied' ? status : 'blocked')

export function createPermissions ({ os, loadPermissions }) {
  function getMicrophonePermission () {
    const { PERMISSIONS } = loadPermissions()
    return os === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO
  }

  return {
    getMicrophoneStatus: async () => normalizeStatus(await loadPermissions().check(getMicrophonePermission())),
    requestMicrophone: async () => normalizeStatus(await loadPermissions().request(getMicrophonePermission())),
    // Only Android shows a notification, for the recorder's foreground service.
    async requestNotifications () {
      if (os === 'android') await loadPermissions().requestNotifications()
    },
    openSettings: () => loadPermissions().openSettings()
  }
}
