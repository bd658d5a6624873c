// A grid of repeat counts, so that any count is one tap and one undo step.

import { MAX_REPEAT_COUNT } from '@riffatlas/functions/shared/entities.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '#src/components/common/Button.jsx'
import { spacing } from '#src/styles/metrics.js'

const REPEAT_COUNTS = Array.from({ length: MAX_REPEAT_COUNT }, (_, index) => index + 1)

export function RepeatPicker ({ value, onChange }) {
  const { t } = useTranslation()
  return (
    <View style={styles.grid}>
      {REPEAT_COUNTS.map((count) => (
        <View key={count} style={styles.cell}>
          <Button isCompact label={`×${count}`} accessibilityLabel={t('map.repeat.option', { count })} isSelected={count === value} onPress={() => onChange(count)} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs, paddingBottom: spacing.sm },
  cell: { width: '25%', padding: spacing.xs }
})
