// Start-up. Only what capture needs is read before the first screen.

import { requireSupportedFormat } from '#src/library/formatVersion.js'
import { FORMAT_VERSION_KEY } from '#src/library/recordKeys.js'
import { getPathForUrl, paths } from '#src/paths.js'
import { SETTINGS_KEY, settingsChanged, settingsSchema } from '#src/store/settings.js'
import { removeExpiredExports } from './exporting.js'
import { watchPlayback } from './playback.js'
import { quickRecord } from './recording.js'

/** Resolves with `{ initialPath }`. Capture has begun if that is the Recorder's. */
export async function launchApp (services) {
  const { database, store, recorder, audioFiles, platform } = services
  const [records, initialUrl] = await Promise.all([database.getRecords([FORMAT_VERSION_KEY, SETTINGS_KEY]), platform.links.getInitialUrl()])
  store.dispatch(settingsChanged(settingsSchema.parse({ ...records[SETTINGS_KEY] })))
  requireSupportedFormat(records[FORMAT_VERSION_KEY])
  // Temporary files that cannot be removed now are removed by a later launch.
  await Promise.all([recorder.restoreTake(), audioFiles.clearTemporaryDirectory().catch(() => {})])

  const recorderPath = paths.recorder({ autoStart: true })
  const initialPath = getPathForUrl(initialUrl) ?? (store.getState().settings.recordOnLaunch ? recorderPath : paths.home())
  if (initialPath === recorderPath) quickRecord(services)
  return { initialPath }
}

/** Starts whatever the first screen does not wait for. Work that fails here is repeated by the next launch or backgrounding. */
export function startBackgroundServices (services) {
  const { platform, library, auth, sync, purchases } = services
  watchPlayback(services)
  platform.appState.subscribe((appState) => {
    if (appState === 'background') library.writeSnapshots().catch(() => {})
  })
  return Promise.allSettled([purchases.start(), auth.start(), sync.start(), removeExpiredExports(services)])
}
