// The top line of the Recorder's display: what the take is doing, and the metronome's bar and beat.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Text } from '#src/components/common/Text.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useMetronomeBeat } from '#src/hooks/useTakeInput.js'
import { BORDER_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

function formatBeat (t, { barNumber, beatNumber, remainingCountInBeatCount }) {
  if (remainingCountInBeatCount > 0) return t('recorder.countInBeats', { count: remainingCountInBeatCount })
  return t('recorder.barAndBeat', { barNumber: Math.max(0, barNumber), beatNumber })
}

export function TakeStatus ({ status }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const beat = useMetronomeBeat()
  const isRecording = status === 'recording'

  return (
    <View style={styles.row}>
      <View style={[styles.light, { borderColor: colors.primary }, isRecording && { backgroundColor: colors.primary, boxShadow: `0 0 8px ${colors.primary}` }]} />
      <Text variant='displayLabel' isGlowing={isRecording} style={styles.status}>{t(`recorder.statuses.${status}`)}</Text>
      {beat && <Text variant='displayLabel' color='onSurfaceVariant'>{formatBeat(t, beat)}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.lg },
  light: { width: 8, height: 8, borderRadius: 4, borderWidth: BORDER_WIDTH },
  status: { flex: 1 }
})
