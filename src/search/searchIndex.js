// The searchable text of every clip. It is read when a search begins, without
// loading the projects, and normalised once, so a keystroke only compares strings.

import { ENTITY_SCHEMAS } from '@riffatlas/functions/shared/entities.js'

import { readClipRecords } from '#src/library/projectRecords.js'
import { containsTerms, normalizeSearchText } from './searchText.js'

const searchedClipSchema = ENTITY_SCHEMAS.clip.pick({
  id: true, projectId: true, name: true, color: true, lyricsText: true, isFavorite: true, frameCount: true, deletedAt: true
})

function createEntry (clip) {
  const nameText = normalizeSearchText(clip.name)
  return { clip, nameText, fullText: `${nameText}\n${normalizeSearchText(clip.lyricsText)}` }
}

export function createSearchIndex ({ store, database }) {
  // A summary is replaced whenever its project changes, which drops the project's entries.
  const entriesBySummary = new WeakMap()

  /** Resolves with the entries of the projects that `summaries` describe, in their order. */
  async function readEntries (summaries) {
    const { byId } = store.getState().projects
    const staleSummaries = summaries.filter((summary) => !entriesBySummary.has(summary))
    const unloadedProjectIds = staleSummaries.map(({ id }) => id).filter((projectId) => !byId[projectId])
    const recordsByProjectId = unloadedProjectIds.length > 0 ? await readClipRecords(database, unloadedProjectIds) : new Map()

    for (const summary of staleSummaries) {
      const clips = recordsByProjectId.get(summary.id)?.map((record) => searchedClipSchema.safeParse(record).data) ?? Object.values(byId[summary.id].clips)
      entriesBySummary.set(summary, clips.filter((clip) => clip?.deletedAt === null).map(createEntry))
    }
    return summaries.flatMap((summary) => entriesBySummary.get(summary))
  }

  return { readEntries }
}

/** Returns the matching clips: those whose name matches, then those whose lyrics do. */
export function searchClips ({ entries, terms, isFavoritesOnly }) {
  const nameMatches = []
  const lyricsMatches = []
  for (const { clip, nameText, fullText } of entries) {
    if ((isFavoritesOnly && !clip.isFavorite) || !containsTerms(fullText, terms)) continue
    if (containsTerms(nameText, terms)) nameMatches.push(clip)
    else lyricsMatches.push(clip)
  }
  return nameMatches.concat(lyricsMatches)
}
