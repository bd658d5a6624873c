// The choice between WAV and AAC, with the size that each gives.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SegmentedControl } from '#src/components/common/SegmentedControl.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { getPlanByteCount, getPlanFormat } from '#src/export/exportPlans.js'
import { AUDIO_FORMATS } from '#src/export/formats.js'
import { formatByteCount } from '#src/formatting/quantities.js'
import { spacing } from '#src/styles/metrics.js'

export function ExportFormatControl ({ option: { scope, plan }, format, isDisabled, onChange }) {
  const { t } = useTranslation()
  const formatOptions = Object.keys(AUDIO_FORMATS).map((value) => {
    const isAvailable = getPlanFormat({ scope, format: value }) === value
    const name = value.toUpperCase()
    return { value, label: isAvailable ? `${name} · ${formatByteCount(getPlanByteCount(plan, value))}` : name, isDisabled: !isAvailable }
  })

  return (
    <View style={styles.control}>
      <Text aria-hidden variant='label'>{t('transfer.export.format')}</Text>
      <SegmentedControl label={t('transfer.export.format')} options={formatOptions} value={getPlanFormat({ scope, format })} isDisabled={isDisabled} onChange={onChange} />
      {plan.isArchive && <Text variant='meta'>{t(`transfer.export.formatNotes.${scope}`)}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  control: { paddingTop: spacing.lg, gap: spacing.sm }
})
