// Incoming riffatlas:// URLs.

export function createLinks ({ loadLinking }) {
  return {
    getInitialUrl: () => loadLinking().getInitialURL(),
    subscribe (listener) {
      const subscription = loadLinking().addEventListener('url', ({ url }) => listener(url))
      return () => subscription.remove()
    }
  }
}
