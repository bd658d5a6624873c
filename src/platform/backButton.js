// Android's back button. Listeners run from the latest to the earliest until one returns true.

export function createBackButton ({ loadBackHandler }) {
  return {
    subscribe (listener) {
      const subscription = loadBackHandler().addEventListener('hardwareBackPress', listener)
      return () => subscription.remove()
    }
  }
}
