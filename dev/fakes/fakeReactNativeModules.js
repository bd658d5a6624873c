// Fakes of React Native's AppState, Linking and BackHandler.
import { subscribeToValue } from './deviceState.js'

export function createFakeAppState ({ deviceState }) {
  return {
    get currentState () {
      return deviceState.get().appState
    },
    addEventListener: (type, listener) => ({ remove: subscribeToValue({ deviceState, key: 'appState', listener }) })
  }
}

export function createFakeLinking ({ deviceState }) {
  return {
    getInitialURL: async () => deviceState.get().initialUrl,
    addEventListener: (type, listener) => ({ remove: deviceState.on('url', (url) => listener({ url })) })
  }
}

export function createFakeBackHandler ({ deviceState }) {
  let listeners = []

  // As on Android, a press that no listener handles moves the app to the background.
  deviceState.on('backPress', () => {
    if (!listeners.some((listener) => listener())) deviceState.set({ appState: 'background' })
  })

  return {
    addEventListener (type, listener) {
      listeners = [listener, ...listeners]
      return {
        remove () {
          listeners = listeners.filter((candidate) => candidate !== listener)
        }
      }
    }
  }
}
