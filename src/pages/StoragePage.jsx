import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { measureStorage } from '#src/actions/projectFiles.js'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { LoadedContent } from '#src/components/common/LoadedContent.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { ProjectThumbnail } from '#src/components/projects/ProjectThumbnail.jsx'
import { formatByteCount } from '#src/formatting/quantities.js'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useLoad } from '#src/hooks/useLoad.js'
import { paths } from '#src/paths.js'
import { getProjectName } from '#src/project/names.js'
import { centeredContent } from '#src/styles/layout.js'
import { PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

function StorageList ({ projects, freeByteCount }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const usedByteCount = projects.reduce((total, project) => total + project.byteCount, 0)

  const header = (
    <View style={styles.total}>
      <Text variant='label'>{t('settings.storage.used')}</Text>
      <Text variant='display'>{formatByteCount(usedByteCount)}</Text>
      <Text variant='meta'>{t('settings.storage.explanation', { freeSize: formatByteCount(freeByteCount) })}</Text>
    </View>
  )

  const renderProject = ({ item: { summary, byteCount } }) => (
    <ListRow
      leading={<ProjectThumbnail thumbnail={summary.thumbnail} />}
      label={getProjectName(summary, t)}
      isBold
      description={t('common.clipCount', { count: summary.clipCount })}
      value={formatByteCount(byteCount)}
      onPress={() => navigate(paths.map({ projectId: summary.id }))}
    />
  )

  return (
    <FlatList
      data={projects}
      keyExtractor={(project) => project.summary.id}
      renderItem={renderProject}
      ListHeaderComponent={header}
      ListFooterComponent={<ListRow label={t('settings.deleted.title')} hasChevron hasDivider={false} onPress={() => navigate(paths.recentlyDeleted())} />}
      contentContainerStyle={[centeredContent, styles.content]}
    />
  )
}

export function StoragePage () {
  const { t } = useTranslation()
  const goBack = useGoBack(paths.settings())
  const query = useLoad('storage', measureStorage)

  return (
    <Page header={<PageHeader title={t('settings.storage.title')} onBack={goBack} />}>
      <LoadedContent query={query}><StorageList {...query.data} /></LoadedContent>
    </Page>
  )
}

const styles = StyleSheet.create({
  content: { padding: PAGE_MARGIN },
  total: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.lg }
})
