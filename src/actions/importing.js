// Imports the files that the user picks, one at a time. A file that fails does not stop the others.

import { getErrorNotice } from '#src/i18n/errorMessages.js'
import { importFile } from '#src/import/importFile.js'
import { showNotice } from '#src/store/notices.js'
import { importEnded, importProgressed } from '#src/store/transfer.js'

const selectImportTask = (store) => store.getState().transfer.importTask

async function importEachFile (services, { projectId, pickedFiles, signal }) {
  const { store } = services
  const clipIds = []
  const failures = []
  for (const [index, pickedFile] of pickedFiles.entries()) {
    if (signal.aborted) break
    // Whole percents, so that a long file causes at most 100 renders.
    const getProgress = (ratio) => Math.floor(100 * (index + ratio) / pickedFiles.length) / 100
    const onProgress = (ratio) => {
      if (getProgress(ratio) !== selectImportTask(store).progress) store.dispatch(importProgressed({ progress: getProgress(ratio) }))
    }
    // Copying from a provider reports no progress.
    store.dispatch(importProgressed({ fileName: pickedFile.name, fileNumber: index + 1, fileCount: pickedFiles.length, progress: index === 0 ? null : getProgress(0) }))
    try {
      clipIds.push(await importFile(services, { projectId, pickedFile, onProgress, signal }))
    } catch (error) {
      if (!signal.aborted) failures.push({ fileName: pickedFile.name, ...getErrorNotice(error) })
    }
  }
  return { clipIds, failures }
}

/** Opens the picker, and resolves with `{ clipIds, failures }`. The store's `importCancelled` ends it and keeps the clips so far. */
export async function importFiles (services, { projectId }) {
  const { platform: { picker, keepAwake }, store } = services
  const pickedFiles = selectImportTask(store) ? [] : await picker.pickFiles()
  if (pickedFiles.length === 0) return { clipIds: [], failures: [] }

  const controller = new AbortController()
  const unsubscribe = store.subscribe(() => {
    if (selectImportTask(store)?.isCancelled) controller.abort()
  })
  keepAwake.activate()
  const { clipIds, failures } = await importEachFile(services, { projectId, pickedFiles, signal: controller.signal })
  // An inbox that cannot be cleared now is cleared by the next import or launch.
  await picker.clearInbox().catch(() => {})
  keepAwake.deactivate()
  unsubscribe()

  store.dispatch(importEnded({ importedCount: clipIds.length, failures }))
  if (clipIds.length > 0 && failures.length === 0) store.dispatch(showNotice({ messageKey: 'transfer.import.imported', values: { count: clipIds.length } }))
  return { clipIds, failures }
}
