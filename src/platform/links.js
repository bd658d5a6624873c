// Incoming riffatlas:// URLs, and URLs opened in other apps.

export function createLinks ({ loadLinking }) {
  return {
    getInitialUrl: () => loadLinking().getInitialURL(),
    openUrl: (url) => loadLinking().openURL(url),
    subscribe (listener) {
      const subscription = loadLinking().addEventListener('url', ({ url }) => listener(url))
      return () => subscription.remove()
    }
  }
}
