// The pinned end of the Export sheet: the main button, or the progress of a running export.

import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Banner } from '#src/components/common/Banner.jsx'
import { Button } from '#src/components/common/Button.jsx'
import { DisplayPanel } from '#src/components/common/DisplayPanel.jsx'
import { SegmentedProgress } from '#src/components/common/SegmentedProgress.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { formatPercent } from '#src/formatting/quantities.js'
import { useAnnouncement } from '#src/hooks/useAnnouncement.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { spacing } from '#src/styles/metrics.js'
import { MAX_PINNED_FONT_SCALE } from '#src/styles/typography.js'

function ExportProgress ({ task: { progress, cancelExport } }) {
  const { t } = useTranslation()
  const label = t('transfer.export.exporting')
  useAnnouncement(label)

  return (
    <>
      <DisplayPanel style={styles.panel}>
        <View aria-hidden style={styles.readout}>
          <Text variant='displayLabel' maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} style={styles.label}>{label}</Text>
          <Text variant='readout' maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} isGlowing>{formatPercent(progress)}</Text>
        </View>
        <SegmentedProgress label={label} progress={progress} />
      </DisplayPanel>
      <Button label={t('common.cancel')} onPress={cancelExport} />
    </>
  )
}

export function ExportFooter ({ option, task, onExport }) {
  const { t } = useTranslation()
  const errorMessage = task.error && getErrorMessage(t, task.error)
  const skippedClipCount = option?.plan.skippedClipIds.length ?? 0
  useAnnouncement(errorMessage)

  if (task.isExporting) return <View style={styles.footer}><ExportProgress task={task} /></View>
  return (
    <View style={styles.footer}>
      {errorMessage && <Banner tone='error' message={errorMessage} />}
      {!errorMessage && skippedClipCount > 0 && <Banner message={t('transfer.export.skippedClips', { count: skippedClipCount })} />}
      <Button variant='primary' icon={Share} label={t('transfer.export.submit')} isLoading={task.isSharing} isDisabled={!option} onPress={onExport} />
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  panel: { padding: spacing.md, gap: spacing.sm },
  readout: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 }
})
