import { AppError } from '#src/errors.js'

export const FORMAT_VERSION = 1

/** Throws for data that a newer release wrote, before anything can overwrite it. */
export function requireSupportedFormat (formatVersion) {
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError('project.newerFormat', `formatVersion ${formatVersion} is newer than ${FORMAT_VERSION}`)
  }
}
