import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getProjectName } from '#src/project/names.js'
import { searchClips } from '#src/search/searchIndex.js'
import { containsTerms, normalizeSearchText, parseSearchTerms } from '#src/search/searchText.js'
import { selectProjectSummaries } from '#src/store/projects.js'
import { useServices } from './useServices.js'

/** Returns the matching `projects` and `clips`. `clips` is null until the index is read, or if that failed with `error`. */
export function useSearch ({ query, isFavoritesOnly }) {
  const { t } = useTranslation()
  const { searchIndex } = useServices()
  const summaries = useSelector(selectProjectSummaries)
  const [{ entries, error }, setIndex] = useState({})
  const [attemptCount, setAttemptCount] = useState(0)

  useEffect(() => {
    let isCurrent = true
    searchIndex.readEntries(summaries)
      .then((entries) => ({ entries }), (error) => ({ error }))
      .then((index) => isCurrent && setIndex(index))
    return () => { isCurrent = false }
  }, [searchIndex, summaries, attemptCount])

  return useMemo(() => {
    const terms = parseSearchTerms(query)
    const projects = isFavoritesOnly ? [] : summaries.filter((summary) => containsTerms(normalizeSearchText(getProjectName(summary, t)), terms))
    const retry = () => setAttemptCount((count) => count + 1)
    return { terms, projects, error, retry, clips: entries ? searchClips({ entries, terms, isFavoritesOnly }) : null }
  }, [entries, error, isFavoritesOnly, query, summaries, t])
}
