// Start-up. Only what capture needs is read before the first screen.

import { requireSupportedFormat } from '#src/library/formatVersion.js'
import { FORMAT_VERSION_KEY } from '#src/library/recordKeys.js'
import { getPathForUrl, paths } from '#src/paths.js'
import { SETTINGS_KEY, settingsChanged, settingsSchema } from '#src/store/settings.js'
import { removeExpiredExports } from './exporting.js'
import { watchPlayback } from './playback.js'
import { quickRecord } from './recording.js'

/** Resolves with the first screen's `{ initialPath }`. Capture has begun if that screen records. */
export async function openFirstScreen (services) {
  const linkedPath = getPathForUrl(await services.platform.links.getInitialUrl())
  const { settings, recorder } = services.store.getState()
  if (recorder.take) return { initialPath: paths.recorder() }

  const quickRecordPath = paths.recorder({ autoStart: true })
  const initialPath = linkedPath ?? (settings.recordOnLaunch ? quickRecordPath : paths.home())
  if (initialPath === quickRecordPath) quickRecord(services)
  return { initialPath }
}

/** Runs once in a process, or again after a failure, and resolves like `openFirstScreen`. */
export async function launchApp (services) {
  const { database, store, recorder, audioFiles } = services
  const records = await database.getRecords([FORMAT_VERSION_KEY, SETTINGS_KEY])
  store.dispatch(settingsChanged(settingsSchema.parse({ ...records[SETTINGS_KEY] })))
  requireSupportedFormat(records[FORMAT_VERSION_KEY])
  // Temporary files that cannot be removed now are removed by a later launch.
  await Promise.all([recorder.restoreTake(), audioFiles.clearTemporaryDirectory().catch(() => {})])
  return openFirstScreen(services)
}

/** Starts whatever the first screen does not wait for. Work that fails here is repeated by the next launch or backgrounding. */
export function startBackgroundServices (services) {
  const { platform, library, auth, sync, purchases } = services
  watchPlayback(services)
  platform.appState.subscribe((appState) => {
    if (appState === 'background') library.writeSnapshots()
  })
  return Promise.allSettled([purchases.start(), auth.start(), sync.start(), removeExpiredExports(services)])
}
