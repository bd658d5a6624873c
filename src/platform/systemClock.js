// Wall-clock time and timers. Services receive a clock as a parameter, so that a test can pass a manual one.

export const systemClock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timerId) => clearTimeout(timerId)
}
