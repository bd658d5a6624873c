import { importFiles } from '#src/actions/importing.js'
import { useRunAction } from './useRunAction.js'
import { useStableCallback } from './useStableCallback.js'

/** Returns the handler of "Import file". The page renders `ImportProgress`, and `onImported({ clipIds })` is called if any clip was added. */
export function useImportFiles ({ projectId, onImported }) {
  const runAction = useRunAction()
  const notifyImported = useStableCallback(onImported)

  return useStableCallback(async () => {
    const { value } = await runAction(importFiles, { projectId })
    if (value?.clipIds.length > 0) notifyImported({ clipIds: value.clipIds })
  })
}
