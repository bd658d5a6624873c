// Stops the backend if the global set-up started it.

export default async function tearDownBackend () {
  await globalThis.stopBackend?.()
}
