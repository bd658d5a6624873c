// One layer: its name, start and level, mute and solo, and its waveform on the shared time axis.

import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { Button } from '#src/components/common/Button.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { selectAudioStatus } from '#src/components/map/clipStatus.js'
import { formatDecibels } from '#src/formatting/quantities.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useMirroredValue } from '#src/hooks/useMirroredValue.js'
import { BORDER_WIDTH, spacing } from '#src/styles/metrics.js'
import { LayerClip } from './LayerClip.jsx'
import { formatOffsetSeconds } from './layerScale.js'

// With large text, the buttons wrap below the name instead of narrowing it to less than this.
const MIN_TEXT_WIDTH = 128

// Its own component, so that a drag renders only this line.
function LayerDetail ({ layer, draggedOffset }) {
  const { t } = useTranslation()
  const offsetFrame = useMirroredValue(draggedOffset) ?? layer.offsetFrame
  // A no-break space keeps the unit with its number when the line wraps.
  const level = formatDecibels(layer.gainDb).replace(' ', '\u00a0')
  return <Text variant='caption'>{`${t('layers.startsAt', { seconds: formatOffsetSeconds(offsetFrame) })} · ${level}`}</Text>
}

export function LayerLane ({ layer, laneWidth, pointsPerFrame, soloClipIds, commands, onOpenMenu }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { fontScale } = useWindowDimensions()
  const { clip, clipId, isMuted } = layer
  const { name } = clip
  const audioStatus = useSelector((state) => selectAudioStatus(state, clip))
  const draggedOffset = useSharedValue(null)
  const isAvailable = audioStatus === 'available'
  const isSolo = soloClipIds.includes(clipId)

  return (
    <View style={[styles.lane, { borderBottomColor: colors.divider }]}>
      <View style={styles.header}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant='bodySmall' isBold numberOfLines={1}>{name}</Text>
          {isAvailable
            ? <LayerDetail layer={layer} draggedOffset={draggedOffset} />
            : <Text variant='caption' color={audioStatus === 'unavailable' ? 'error' : undefined}>{t(`map.audioStatus.${audioStatus}`)}</Text>}
        </View>
        <View style={styles.buttons}>
          <Button isCompact label='M' accessibilityLabel={t('layers.mute', { name })} isSelected={isMuted} onPress={() => commands.update(clipId, { isMuted: !isMuted })} />
          <Button isCompact label='S' accessibilityLabel={t('layers.solo', { name })} isSelected={isSolo} onPress={() => commands.toggleSolo(clipId)} />
          <IconButton icon={Ellipsis} label={t('common.menuFor', { name })} onPress={onOpenMenu} style={styles.menuButton} />
        </View>
      </View>
      <LayerClip
        layer={layer}
        draggedOffset={draggedOffset}
        laneWidth={laneWidth}
        pointsPerFrame={pointsPerFrame}
        isAvailable={isAvailable}
        isAudible={isAvailable && (soloClipIds.length > 0 ? isSolo : !isMuted)}
        onMove={(offsetFrame) => commands.update(clipId, { offsetFrame })}
        onNudge={(frameCount) => commands.nudge(clipId, frameCount)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  lane: { paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.xs, borderBottomWidth: BORDER_WIDTH },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  menuButton: { marginRight: -spacing.sm }
})
