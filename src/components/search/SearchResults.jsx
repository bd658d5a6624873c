import SearchX from 'lucide-react-native/icons/search-x'
import Star from 'lucide-react-native/icons/star'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet } from 'react-native'

import { EmptyState } from '#src/components/common/EmptyState.jsx'
import { ErrorState } from '#src/components/common/ErrorState.jsx'
import { LoadingState } from '#src/components/common/LoadingState.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { ProjectRow } from '#src/components/projects/ProjectRow.jsx'
import { useStopPlaybackOnUnmount } from '#src/hooks/usePlayback.js'
import { useSearch } from '#src/hooks/useSearch.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { centeredContent } from '#src/styles/layout.js'
import { PAGE_MARGIN, spacing } from '#src/styles/metrics.js'
import { ClipResultRow } from './ClipResultRow.jsx'

export function SearchResults ({ query, isFavoritesOnly, onOpenMenu }) {
  const { t } = useTranslation()
  const { terms, projects, clips, error, retry } = useSearch({ query, isFavoritesOnly })
  useStopPlaybackOnUnmount()

  if (error) return <ErrorState title={t('home.loadFailed')} message={getErrorMessage(t, error)} onRetry={retry} />
  if (!clips) return <LoadingState />

  const sections = [
    { key: 'projects', title: t('home.projectCount', { count: projects.length }), data: projects, renderItem: ({ item }) => <ProjectRow summary={item} onOpenMenu={onOpenMenu} /> },
    { key: 'clips', title: t('home.clipCount', { count: clips.length }), data: clips, renderItem: ({ item }) => <ClipResultRow clip={item} terms={terms} /> }
  ].filter((section) => section.data.length > 0)

  if (sections.length === 0) {
    return terms.length === 0
      ? <EmptyState icon={Star} title={t('home.noFavoritesTitle')} message={t('home.noFavoritesMessage')} />
      : <EmptyState icon={SearchX} title={t('home.noResultsTitle')} message={t('home.noResultsMessage')} />
  }

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => <Text variant='label' role='heading' style={styles.heading}>{section.title}</Text>}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={centeredContent}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      windowSize={5}
    />
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.lg, paddingBottom: spacing.xs }
})
