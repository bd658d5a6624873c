import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '#src/components/common/Button.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { WaveformBars } from '#src/components/common/WaveformBars.jsx'
import { formatDuration } from '#src/formatting/durations.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { getProjectName } from '#src/project/names.js'
import { BORDER_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

export function DeletedAudioRow ({ record: { entityType, entity, project, remainingDayCount }, isPlaying, onPlay, onStop, onRestore, onRemove }) {
  const { t } = useTranslation()
  const { colors, clipColors } = useAppTheme()
  const { name } = entity

  return (
    <View style={[styles.row, { borderBottomColor: colors.divider }]}>
      <Text variant='subtitle'>{name}</Text>
      <Text variant='meta'>{`${getProjectName(project, t)} · ${formatDuration(entity.frameCount)}`}</Text>
      <Text variant='meta'>{`${t(`settings.deleted.kinds.${entityType}`)} · ${t('settings.deleted.daysLeft', { count: remainingDayCount })}`}</Text>
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? Square : Play}
          iconSize={18}
          variant='outlined'
          color={isPlaying ? 'primaryText' : 'onSurface'}
          label={t(isPlaying ? 'settings.deleted.stopNamed' : 'settings.deleted.playNamed', { name })}
          onPress={isPlaying ? onStop : onPlay}
        />
        <View style={styles.waveform}>
          <WaveformBars thumbnailPeaks={entity.thumbnailPeaks} height={28} color={isPlaying ? colors.primary : clipColors[entity.color ?? 'gray']} />
        </View>
        <Button isCompact label={t('settings.deleted.restore')} accessibilityLabel={t('settings.deleted.restoreNamed', { name })} onPress={onRestore} />
        <IconButton icon={Trash} iconSize={18} color='error' label={t('settings.deleted.removeNamed', { name })} onPress={onRemove} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { marginHorizontal: PAGE_MARGIN, paddingVertical: spacing.md, gap: 2, borderBottomWidth: BORDER_WIDTH },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  waveform: { flex: 1, overflow: 'hidden' }
})
