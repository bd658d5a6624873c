// A clock that moves only when a test advances it.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

export function createManualClock ({ startMs = Date.UTC(2026, 0, 15, 12) } = {}) {
  const timers = new Map()
  let nowMs = startMs
  let nextTimerId = 1

  function findNextTimer (endMs) {
    return [...timers.values()].filter(({ dueMs }) => dueMs <= endMs).sort((left, right) => left.dueMs - right.dueMs)[0]
  }

  return {
    now: () => nowMs,
    setTimeout (callback, delayMs = 0) {
      const id = nextTimerId++
      timers.set(id, { id, callback, dueMs: nowMs + delayMs })
      return id
    },
    clearTimeout (id) {
      timers.delete(id)
    },
    // Runs the due timers in order. Promise callbacks run between them; file I/O may still be pending afterwards.
    async advance (durationMs) {
      const endMs = nowMs + durationMs
      await yieldToEventLoop()
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer.id)
        nowMs = timer.dueMs
        timer.callback()
        await yieldToEventLoop()
      }
      nowMs = endMs
    }
  }
}
