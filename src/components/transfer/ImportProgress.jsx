// The progress of a running import, and afterwards the files that it refused, each with its reason.

import FileX from 'lucide-react-native/icons/file-x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Dialog } from '#src/components/common/Dialog.jsx'
import { Divider } from '#src/components/common/Divider.jsx'
import { ProgressDialog } from '#src/components/common/ProgressDialog.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { importCancelled, importReportDismissed } from '#src/store/transfer.js'
import { spacing } from '#src/styles/metrics.js'

function getTaskTitle (t, { isCancelled, fileNumber, fileCount }) {
  if (isCancelled) return t('transfer.import.cancelling')
  return fileCount === 1 ? t('transfer.import.importing') : t('transfer.import.importingNumber', { fileNumber, fileCount })
}

function ImportTaskDialog () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const task = useSelector((state) => state.transfer.importTask)

  return (
    <ProgressDialog
      isVisible={task !== null}
      title={task ? getTaskTitle(t, task) : ''}
      message={task?.fileName}
      progress={task?.progress}
      onCancel={() => dispatch(importCancelled())}
    />
  )
}

function ImportReportDialog () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const report = useSelector((state) => state.transfer.importReport)
  const { importedCount = 0, failures = [] } = report ?? {}
  const dismissReport = () => dispatch(importReportDismissed())

  return (
    <Dialog
      isVisible={report !== null}
      icon={FileX}
      title={t('transfer.import.failed', { count: failures.length })}
      message={importedCount > 0 ? t('transfer.import.othersImported', { count: importedCount }) : undefined}
      actions={[{ label: t('common.ok'), variant: 'primary', onPress: dismissReport }]}
      onDismiss={dismissReport}
    >
      {failures.map(({ fileName, messageKey, values }, index) => (
        <View key={index} accessible style={styles.failure}>
          <Divider style={styles.divider} />
          <Text isBold numberOfLines={3}>{fileName || t('transfer.fileNames.untitled')}</Text>
          <Text variant='bodySmall' color='onSurfaceVariant'>{t([messageKey, 'common.errors.unexpected'], values)}</Text>
        </View>
      ))}
    </Dialog>
  )
}

export function ImportProgress () {
  return (
    <>
      <ImportTaskDialog />
      <ImportReportDialog />
    </>
  )
}

const styles = StyleSheet.create({
  failure: { gap: spacing.xs },
  divider: { marginBottom: spacing.sm }
})
