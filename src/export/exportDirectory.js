// Finished exports, each in its own directory of the caches. The receiving app may read
// a file long after the share sheet has closed, so an export is removed only by age.

const EXPORTS_DIRECTORY_NAME = 'exports'

export const EXPORT_LIFETIME_MS = 24 * 60 * 60 * 1000
// The age from which an export gives way to a new one that would not fit otherwise.
export const MIN_EXPORT_LIFETIME_MS = 60 * 60 * 1000

/** The directory's name starts with the time, because a move keeps a file's own dates. */
export function createExportDirectoryPath ({ platform: { files }, clock, generateId }) {
  return files.getCachePath(`${EXPORTS_DIRECTORY_NAME}/${clock.now()}-${generateId()}`)
}

export async function removeOldExports ({ platform: { files }, clock }, { minimumAgeMs }) {
  for (const { name, path } of await files.listDirectory(files.getCachePath(EXPORTS_DIRECTORY_NAME))) {
    // The absolute value also expires what was exported before the clock was set back.
    if (Math.abs(clock.now() - parseInt(name, 10)) >= minimumAgeMs) await files.remove(path)
  }
}
