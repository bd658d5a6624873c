// A task that runs one attempt at a time, once more for requests made meanwhile, and after a
// failure again with exponential backoff.

import { isRetryableError } from '#src/auth/backendErrors.js'
import { AppError } from '#src/errors.js'

const MIN_BACKOFF_MS = 2000
const MAX_BACKOFF_MS = 60_000
const REPORTED_FAILURE_COUNT = 5

/** Whether repeating the attempt unchanged would get the same answer. */
export const isRefusal = (error) => error instanceof AppError && !isRetryableError(error) && error.code !== 'account.signInRequired'

export function createRetryingTask ({ clock, canRun, run, onSettled }) {
  let completion = null
  let isRequested = false
  let timerId = null
  let failureCount = 0
  let lastError = null

  function cancelBackoff () {
    if (timerId !== null) clock.clearTimeout(timerId)
    timerId = null
  }

  function retryLater () {
    cancelBackoff()
    timerId = clock.setTimeout(() => {
      timerId = null
      request()
    }, Math.min(MIN_BACKOFF_MS * 2 ** Math.max(failureCount - 1, 0), MAX_BACKOFF_MS))
  }

  function handleFailure (error) {
    isRequested = true
    // An attempt that ended because the task was paused is not a failure.
    if (!canRun() || error.name === 'AbortError') return
    lastError = error
    failureCount += 1
    retryLater()
  }

  const isDue = () => isRequested && timerId === null && canRun()

  function clearFailures () {
    failureCount = 0
    lastError = null
  }

  async function runAttempts () {
    while (isDue()) {
      isRequested = false
      // Starts after the caller has returned, so that `run` can make requests of its own.
      await Promise.resolve().then(run).then(clearFailures, handleFailure)
    }
    completion = null
    onSettled?.()
  }

  /** Resolves when no attempt is running any more, and never rejects. */
  function request () {
    isRequested = true
    if (completion === null && isDue()) completion = runAttempts()
    return completion
  }

  return {
    request,
    requestNow () {
      cancelBackoff()
      clearFailures()
      return request()
    },
    retryLater,
    cancelBackoff,
    /** Null when no attempt is running. */
    getCompletion: () => completion,
    hasFailed: () => failureCount > 0,
    getError: () => failureCount >= REPORTED_FAILURE_COUNT || isRefusal(lastError) ? lastError : null
  }
}
