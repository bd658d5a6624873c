// Polls a condition in real time, for tests that wait on file I/O, audio or a server.
import { setTimeout as delay } from 'node:timers/promises'

const POLL_INTERVAL_MS = 5

// Resolves with the first truthy result of getResult. A call that throws counts as a falsy result.
export async function waitUntil (getResult, { timeoutMs = 15000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs
  const timeoutError = new Error(`Condition not met within ${timeoutMs} ms: ${getResult}`)
  do {
    try {
      const result = await getResult()
      if (result) return result
    } catch (error) {
      timeoutError.cause = error
    }
    await delay(POLL_INTERVAL_MS)
  } while (performance.now() < deadlineMs)
  throw timeoutError
}
