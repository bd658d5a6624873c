// Connectivity. An unknown state (isConnected is null) counts as online, so that a request is attempted.

const isOnlineState = ({ isConnected }) => isConnected !== false

export function createNetwork ({ loadNetInfo }) {
  return {
    isOnline: async () => isOnlineState(await loadNetInfo().fetch()),
    // The listener is also called once with the current value.
    subscribe: (listener) => loadNetInfo().addEventListener((state) => listener(isOnlineState(state)))
  }
}
