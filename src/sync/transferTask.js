// Transfers audio one clip at a time, with progress. A refused transfer is reported and not
// repeated until `requestNow`; any other failure is retried with backoff, after the other clips.

import { isRetryableError } from '#src/auth/backendErrors.js'
import { AppError } from '#src/errors.js'

import { createRetryingTask, isRefusal } from './retryingTask.js'

const PROJECT_REFUSAL_CODES = ['sync.notMember', 'sync.projectDeleted', 'account.deleted']

export const isRemovalError = (error) => PROJECT_REFUSAL_CODES.includes(error.code)

/** `listItems()` returns what is still to be transferred, as `{ remoteKey, name }`. */
export function createTransferTask ({ clock, canRun, listItems, transferItem, onChange, onRefused }) {
  const refusalsByKey = new Map()
  let progress = null
  let abortController = null

  function setProgress (nextProgress) {
    progress = nextProgress
    onChange()
  }

  async function transferItems () {
    const failuresByKey = new Map()
    let completedCount = 0
    while (canRun()) {
      const items = listItems().filter(({ remoteKey }) => !refusalsByKey.has(remoteKey) && !failuresByKey.has(remoteKey))
      if (items.length === 0) break
      const [item] = items
      const onProgress = (ratio) => setProgress({ name: item.name, number: completedCount + 1, count: completedCount + items.length, ratio })
      onProgress(0)
      abortController = new AbortController()
      try {
        await transferItem(item, { onProgress, signal: abortController.signal })
        completedCount += 1
      } catch (error) {
        const errorsByKey = isRefusal(error) ? refusalsByKey : failuresByKey
        if (!isRemovalError(error)) errorsByKey.set(item.remoteKey, error)
        if (isRefusal(error)) onRefused()
        if (isRetryableError(error) || isRemovalError(error) || error.name === 'AbortError') throw error
      }
    }
    if (failuresByKey.size > 0) throw [...failuresByKey.values()][0]
  }

  const task = createRetryingTask({ clock, canRun, run: transferItems, onSettled: () => setProgress(null) })

  return {
    ...task,
    requestNow () {
      refusalsByKey.clear()
      return task.requestNow()
    },
    abort: () => abortController?.abort(),
    getRefusal: (remoteKey) => refusalsByKey.get(remoteKey),
    getProgress: () => progress,
    getError () {
      const refusedItem = refusalsByKey.size > 0 && listItems().find(({ remoteKey }) => refusalsByKey.has(remoteKey))
      if (!refusedItem) return task.getError()
      const { code, message, details } = refusalsByKey.get(refusedItem.remoteKey)
      return new AppError(code, message, { ...details, name: refusedItem.name })
    }
  }
}
