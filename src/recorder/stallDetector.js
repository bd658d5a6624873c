// Detects a microphone that delivers no buffers. Neither system reports it: iOS only logs an engine
// that fails to restart, and Android drops input that does not fit the library's buffers.

export const STALL_CHECK_INTERVAL_MS = 4000

/** Calls `onStall(count)` after each interval in which `getBufferCount()` stays the same; `count` is consecutive. Returns `stop`. */
export function startStallDetector ({ clock, getBufferCount, onStall }) {
  let previousBufferCount = getBufferCount()
  let stallCount = 0
  let timerId = clock.setTimeout(checkProgress, STALL_CHECK_INTERVAL_MS)

  function checkProgress () {
    const bufferCount = getBufferCount()
    stallCount = bufferCount === previousBufferCount ? stallCount + 1 : 0
    previousBufferCount = bufferCount
    timerId = clock.setTimeout(checkProgress, STALL_CHECK_INTERVAL_MS)
    if (stallCount > 0) onStall(stallCount)
  }

  return () => clock.clearTimeout(timerId)
}
