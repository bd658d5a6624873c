// Exports audio and hands it to the system share sheet.

import { AppError } from '#src/errors.js'
import { EXPORT_LIFETIME_MS, removeOldExports } from '#src/export/exportDirectory.js'
import { EXPORT_PRODUCT_ID, getPlanFormat, PAID_SCOPES, planExport } from '#src/export/exportPlans.js'
import { createProjectDocuments } from '#src/export/projectDocuments.js'
import { writeExport } from '#src/export/writeExport.js'
import { requireEntitlement } from '#src/project/entitlements.js'
import { markAudioUnavailable } from '#src/store/playback.js'

// Unreadable audio is marked, so that the sheet says what a second attempt leaves out.
async function requireReadableAudio ({ audioFiles, store, sync }, { projectId, clips }) {
  sync.assertAudioAvailable({ projectId, clipIds: clips.map(({ id }) => id) })
  const unreadableClips = []
  for (const clip of clips) {
    if (await audioFiles.checkAudio(clip) !== 'ok') unreadableClips.push(clip)
  }
  if (unreadableClips.length === 0) return
  const filePaths = unreadableClips.map(({ filePath }) => filePath)
  store.dispatch(markAudioUnavailable({ filePaths }))
  throw new AppError('transfer.audioUnreadable', `Missing or damaged: ${filePaths.join(', ')}`, { name: unreadableClips[0].name })
}

/**
 * Resolves with the `{ path, mimeType }` that `shareExport` takes. `scope` is "clip", "chain",
 * "layers", "project" or "zip", and `format` is "wav" or "aac".
 */
export async function exportAudio (services, { projectId, scope, format = 'wav', clipId, layerGroupId, onProgress, signal }) {
  const { store, library, i18n: { t }, clock, platform: { keepAwake } } = services
  const projectState = await library.loadProject(projectId)
  const { purchases, settings: { crossfadeMs }, playback: { unavailableFilePaths } } = store.getState()
  if (PAID_SCOPES.includes(scope)) requireEntitlement(purchases.byProductId, EXPORT_PRODUCT_ID)

  const plan = planExport({ scope, projectState, clipId, layerGroupId, crossfadeMs, unavailableFilePaths, t })
  if (!plan?.entries.length) throw new AppError('transfer.nothingToExport', `scope ${scope} has no audible clip`)
  const clips = [...new Set(plan.entries.flatMap(({ timeline }) => Object.keys(timeline.tracks)))].map((id) => projectState.clips[id])
  const documents = scope === 'project' ? createProjectDocuments({ projectState, plan, crossfadeMs, now: clock.now(), t }) : []

  const releaseFiles = library.retainFiles(() => clips.map(({ filePath }) => filePath))
  keepAwake.activate()
  try {
    await requireReadableAudio(services, { projectId, clips })
    return await writeExport(services, { plan, format: getPlanFormat({ scope, format }), documents, onProgress, signal })
  } finally {
    keepAwake.deactivate()
    releaseFiles()
  }
}

/** Resolves with `{ isShared }`, which is false if the user dismisses the share sheet. */
export const shareExport = ({ platform }, { path, mimeType }) => platform.shareSheet.shareFile({ path, mimeType })

/** Runs at launch. It also removes what a killed import or export left in the libraries' own directories. */
export function removeExpiredExports (services) {
  const { picker, transcoder } = services.platform
  return Promise.allSettled([
    removeOldExports(services, { minimumAgeMs: EXPORT_LIFETIME_MS }), transcoder.removeOutputs(), picker.removeCopies(), picker.clearInbox()
  ])
}
