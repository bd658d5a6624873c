// Cancellation of long file operations. React Native's AbortSignal has no
// `throwIfAborted` and no `reason`.

export function createAbortError () {
  return Object.assign(new Error('The operation was aborted'), { name: 'AbortError' })
}

export function throwIfAborted (signal) {
  if (signal?.aborted) throw createAbortError()
}
