import { MAX_NAME_LENGTH } from '@riffatlas/functions/shared/entities.js'

/** The Inbox is named in the current language until the user renames it. */
export const getProjectName = (project, t) => project.hasDefaultName ? t('project.inbox') : project.name

const truncateText = (text, characterCount) => [...text].slice(0, characterCount).join('').trim()

export const toValidName = (text, fallback) => truncateText(text.trim(), MAX_NAME_LENGTH) || fallback

/** Returns `formatName(name)`, with `name` shortened so that the result is a valid name. */
export function decorateName (name, formatName) {
  return formatName(truncateText(name, MAX_NAME_LENGTH - [...formatName('')].length))
}

/** Deleted clips count too, so that a restored take does not meet another with its number. */
export function getNextTakeNumber ({ clips, tombstones }) {
  return Object.keys(clips).length + Object.keys(tombstones).filter((key) => key.startsWith('clip/')).length + 1
}
