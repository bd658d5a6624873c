import { millisecondsInDay } from 'date-fns/constants'
import Trash from 'lucide-react-native/icons/trash'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { stopPlayback } from '#src/actions/playback.js'
import { loadRecentlyDeleted, playDeletedAudio, removeDeletedAudio, restoreDeletedAudio } from '#src/actions/recentlyDeleted.js'
import { Button } from '#src/components/common/Button.jsx'
import { ConfirmDialog } from '#src/components/common/ConfirmDialog.jsx'
import { EmptyState } from '#src/components/common/EmptyState.jsx'
import { LoadedContent } from '#src/components/common/LoadedContent.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { DeletedAudioRow } from '#src/components/settings/DeletedAudioRow.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useLoad } from '#src/hooks/useLoad.js'
import { useStopPlaybackOnUnmount } from '#src/hooks/usePlayback.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { useServices } from '#src/hooks/useServices.js'
import { useShowNotice } from '#src/hooks/useShowNotice.js'
import { paths } from '#src/paths.js'
import { listRestorableRecords, RETENTION_DAY_COUNT } from '#src/project/deletedAudio.js'
import { centeredContent } from '#src/styles/layout.js'
import { PAGE_MARGIN } from '#src/styles/metrics.js'

/** Lists what can be restored in the loaded projects, newest first. */
function useRestorableRecords () {
  const { clock } = useServices()
  const projectStates = useSelector((state) => state.projects.byId)

  return useMemo(() => {
    const now = clock.now()
    return Object.values(projectStates)
      .flatMap((projectState) => listRestorableRecords(projectState, now).map((record) =>
        ({ ...record, project: projectState.project, remainingDayCount: Math.ceil((record.expiresAt - now) / millisecondsInDay) })))
      .sort((first, second) => second.expiresAt - first.expiresAt)
  }, [clock, projectStates])
}

export function RecentlyDeletedPage () {
  const { t } = useTranslation()
  const goBack = useGoBack(paths.settings())
  const runAction = useRunAction()
  const showNotice = useShowNotice()
  const query = useLoad('recentlyDeleted', loadRecentlyDeleted)
  const records = useRestorableRecords()
  const [recordsToRemove, setRecordsToRemove] = useState([])
  const retention = t('settings.deleted.retention', { dayCount: RETENTION_DAY_COUNT })
  const playingEntityId = useSelector(({ playback }) => playback.status === 'playing' ? playback.currentClipId : null)
  useStopPlaybackOnUnmount()

  async function restoreAudio ({ entity }) {
    // The row leaves the list, and its Stop button with it.
    if (entity.id === playingEntityId) runAction(stopPlayback)
    const { isSuccess, value: clipId } = await runAction(restoreDeletedAudio, { entity })
    const action = { labelKey: 'settings.deleted.show', path: paths.map({ projectId: entity.projectId, focusClipId: clipId }) }
    if (isSuccess) showNotice({ messageKey: 'settings.deleted.restored', values: { name: entity.name }, action })
  }

  function confirmRemoval () {
    runAction(removeDeletedAudio, { entities: recordsToRemove.map((record) => record.entity) })
    setRecordsToRemove([])
  }

  const renderRecord = ({ item: record }) => (
    <DeletedAudioRow
      record={record}
      isPlaying={record.entity.id === playingEntityId}
      onPlay={() => runAction(playDeletedAudio, { entity: record.entity })}
      onStop={() => runAction(stopPlayback)}
      onRestore={() => restoreAudio(record)}
      onRemove={() => setRecordsToRemove([record])}
    />
  )

  const list = (
    <FlatList
      data={records}
      keyExtractor={(record) => record.entity.id}
      renderItem={renderRecord}
      ListHeaderComponent={<Text variant='meta' style={styles.introduction}>{retention}</Text>}
      ListFooterComponent={<Button variant='danger' label={t('settings.deleted.removeAll')} onPress={() => setRecordsToRemove(records)} style={styles.removeAll} />}
      contentContainerStyle={centeredContent}
    />
  )

  return (
    <Page header={<PageHeader title={t('settings.deleted.title')} onBack={goBack} />}>
      <LoadedContent query={query}>
        {records.length > 0 ? list : <EmptyState icon={Trash} title={t('settings.deleted.emptyTitle')} message={retention} />}
      </LoadedContent>
      <ConfirmDialog
        isVisible={recordsToRemove.length > 0}
        title={t('settings.deleted.removeTitle', { count: recordsToRemove.length })}
        message={t('settings.deleted.removeMessage')}
        confirmLabel={t('common.remove')}
        isDestructive
        onConfirm={confirmRemoval}
        onCancel={() => setRecordsToRemove([])}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: PAGE_MARGIN, paddingTop: PAGE_MARGIN },
  removeAll: { margin: PAGE_MARGIN }
})
