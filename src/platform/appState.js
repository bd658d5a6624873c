// Foreground and background transitions: 'active', 'inactive' (iOS only) or 'background'.

export function createAppState ({ loadAppState }) {
  return {
    isActive: () => loadAppState().currentState === 'active',
    subscribe (listener) {
      const subscription = loadAppState().addEventListener('change', listener)
      return () => subscription.remove()
    }
  }
}
