// Prevents the screen from locking.

export function createKeepAwake ({ loadKeepAwake }) {
  return {
    activate: () => loadKeepAwake().activateKeepAwake(),
    deactivate: () => loadKeepAwake().deactivateKeepAwake()
  }
}
