// Strings in the iOS Keychain or the Android Keystore, with the interface that Firebase Auth persists to.

// The library's default access control asks for biometry on every read.
const OPTIONS = { service: 'app.riffatlas', accessControl: 'none' }

export function createSecureStorage ({ loadSensitiveInfo }) {
  return {
    getItem: async (key) => (await loadSensitiveInfo().getItem(key, OPTIONS))?.value ?? null,
    setItem: (key, value) => loadSensitiveInfo().setItem(key, value, OPTIONS),
    removeItem: (key) => loadSensitiveInfo().deleteItem(key, OPTIONS)
  }
}
