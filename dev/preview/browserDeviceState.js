// The device state of a preview page. The panel's settings outlive a reload, as a phone's outlive the app.
import { createDeviceState, subscribeToValue } from '#dev/fakes/deviceState.js'

const PERSISTED_KEYS = ['microphonePermission', 'microphoneSource', 'earphones', 'freeByteCount', 'isOnline', 'billingResult']

export function createBrowserDeviceState ({ deviceName, initialValues }) {
  const storageKey = `deviceState/${deviceName}`
  const deviceState = createDeviceState({
    microphoneSource: 'browser',
    locale: navigator.language,
    ...initialValues,
    ...JSON.parse(sessionStorage.getItem(storageKey))
  })

  deviceState.subscribe((values) => sessionStorage.setItem(storageKey, JSON.stringify(values, PERSISTED_KEYS)))
  // The browser may refuse the write; the fake clipboard still holds the text.
  subscribeToValue({ deviceState, key: 'clipboardText', listener: (text) => navigator.clipboard.writeText(text).catch(() => {}) })
  document.addEventListener('visibilitychange', () => deviceState.set({ appState: document.hidden ? 'background' : 'active' }))
  return deviceState
}
