// The sync state of a shared project, with transfer progress and a retry. It renders nothing for a local project.

import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { retrySync } from '#src/actions/sharedProjects.js'
import { Button } from '#src/components/common/Button.jsx'
import { DisplayPanel } from '#src/components/common/DisplayPanel.jsx'
import { SegmentedProgress } from '#src/components/common/SegmentedProgress.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { formatPercent } from '#src/formatting/quantities.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { selectSyncStatus } from '#src/store/sync.js'
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

function getMessage (t, { syncState, waitingReason, error, upload, download, pendingOpCount }) {
  const pendingText = pendingOpCount > 0 ? t('sync.pendingChanges', { count: pendingOpCount }) : null
  if (waitingReason) return [pendingText, t(`sync.waiting.${waitingReason}`)].filter(Boolean).join('\n')
  if (error) return t([error.code.replace('.', '.errors.'), 'sync.errors.failed'], error.details)
  if (upload) return t('sync.uploading', { name: upload.name, percent: formatPercent(upload.ratio) })
  if (download) return t('sync.downloading', { name: download.name, percent: formatPercent(download.ratio) })
  return pendingText ?? t(syncState === 'synced' ? 'sync.allChangesSent' : 'sync.checking')
}

function getProgress ({ syncState, waitingReason }, transfer) {
  if (transfer) return transfer.ratio
  if (waitingReason || syncState === 'error') return 0
  return syncState === 'synced' ? 1 : null
}

function StatusContent ({ projectId, status }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const runAction = useRunAction()
  const transfer = status.upload ?? status.download
  const canRetry = status.waitingReason === null && (status.syncState === 'error' || status.isRetrying)
  return (
    <View style={styles.content}>
      <View style={styles.heading}>
        <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
        <Text variant='displayLabel' style={styles.state} aria-live='polite'>{t(`sync.states.${status.waitingReason ?? status.syncState}`)}</Text>
        {transfer && <Text variant='displayLabel'>{t('sync.transferCount', transfer)}</Text>}
      </View>
      <SegmentedProgress progress={getProgress(status, transfer)} label={t('sync.progressLabel')} />
      <Text variant='bodySmall'>{getMessage(t, status)}</Text>
      {canRetry && <Button label={t('common.retry')} icon={RefreshCw} isCompact onPress={() => runAction(retrySync, { projectId })} />}
    </View>
  )
}

export function SyncStatusCard ({ projectId }) {
  const status = useSelector((state) => selectSyncStatus(state, projectId))
  return status && <DisplayPanel><StatusContent projectId={projectId} status={status} /></DisplayPanel>
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: PAGE_MARGIN, gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  indicator: { width: 8, height: 8, borderRadius: 4 },
  state: { flex: 1 }
})
