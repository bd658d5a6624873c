// The controllable state of a simulated phone. Fakes read it; tests and the preview's panel write it.
import mitt from 'mitt'

const DEFAULT_VALUES = {
  os: 'ios',
  // 'granted', 'denied' (not requested yet) or 'blocked'.
  microphonePermission: 'granted',
  // The status after the system prompt: 'granted' or 'blocked'.
  permissionPromptAnswer: 'granted',
  // 'melody' or 'browser'.
  microphoneSource: 'melody',
  // 'none', 'wired' or 'bluetooth'.
  earphones: 'none',
  isInterrupted: false,
  freeByteCount: 32e9,
  isOnline: true,
  appState: 'active',
  locale: 'en-US',
  // 'owned', 'pending' or 'cancelled'.
  billingResult: 'owned',
  // The add-ons that the app store account has bought.
  restorableProductIds: [],
  // The store account's purchases, as the fake react-native-iap keeps them.
  iapPurchases: [],
  initialUrl: null,

  // Written by the fakes.
  clipboardText: '',
  isKeptAwake: false,
  hapticTypes: [],
  settingsOpenCount: 0
}

export function createDeviceState (initialValues = {}) {
  const emitter = mitt()
  let values = { ...DEFAULT_VALUES, ...initialValues }

  function on (type, listener) {
    emitter.on(type, listener)
    return () => emitter.off(type, listener)
  }

  return {
    get: () => values,
    set (changedValues) {
      const previousValues = values
      values = { ...values, ...changedValues }
      emitter.emit('change', [values, previousValues])
    },
    subscribe: (listener) => on('change', (change) => listener(...change)),
    emit: emitter.emit,
    on
  }
}

// Calls listener with the new value whenever the value of key changes. Returns the unsubscribe function.
export function subscribeToValue ({ deviceState, key, listener }) {
  return deviceState.subscribe((values, previousValues) => {
    if (values[key] !== previousValues[key]) listener(values[key])
  })
}
