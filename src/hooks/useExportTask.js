import { useEffect, useState } from 'react'

import { exportAudio, shareExport } from '#src/actions/exporting.js'
import { useProgressAction } from './useProgressAction.js'
import { useRunAction } from './useRunAction.js'
import { useStableCallback } from './useStableCallback.js'

/** Exports and then opens the share sheet. The export is cancelled when `isEnabled` turns false or the page unmounts. */
export function useExportTask ({ isEnabled, onShared }) {
  const runAction = useRunAction()
  const { runWithProgress, progressProps } = useProgressAction()
  const [error, setError] = useState(null)
  const [isSharing, setIsSharing] = useState(false)
  const cancelExport = useStableCallback(progressProps.onCancel)

  useEffect(() => {
    if (!isEnabled) return
    return () => {
      cancelExport()
      setError(null)
      setIsSharing(false)
    }
  }, [isEnabled, cancelExport])

  async function shareFile (file) {
    setIsSharing(true)
    const result = await runAction(shareExport, file, { isErrorShown: false })
    setIsSharing(false)
    if (result.value?.isShared) onShared()
    return result
  }

  async function startExport (parameters) {
    setError(null)
    const exportResult = await runWithProgress(exportAudio, parameters, { isErrorShown: false })
    const { error } = exportResult.isSuccess ? await shareFile(exportResult.value) : exportResult
    if (error?.name !== 'AbortError') setError(error)
  }

  return { isExporting: progressProps.isVisible, progress: progressProps.progress, isSharing, error, clearError: () => setError(null), startExport, cancelExport }
}
