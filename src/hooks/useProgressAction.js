import { useCallback, useState } from 'react'

import { useRunAction } from './useRunAction.js'

/**
 * Runs an action that takes `signal` and `onProgress`. `runWithProgress` is used
 * like `runAction`, and `progressProps` are for a ProgressDialog.
 */
export function useProgressAction () {
  const runAction = useRunAction()
  const [task, setTask] = useState(null)

  const runWithProgress = useCallback(async (action, parameters, options) => {
    const controller = new AbortController()
    // Whole percents, so that a long copy causes at most 100 renders.
    const onProgress = (ratio) => setTask((task) => {
      const progress = Math.floor(ratio * 100) / 100
      return task && task.progress !== progress ? { controller, progress } : task
    })
    setTask({ controller, progress: 0 })
    const result = await runAction(action, { ...parameters, signal: controller.signal, onProgress }, options)
    setTask(null)
    return result
  }, [runAction])

  return { runWithProgress, progressProps: { isVisible: task !== null, progress: task?.progress ?? null, onCancel: () => task?.controller.abort() } }
}
