// A layer's fine controls: nudges of its start, its level, its effects and its removal.

import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Ungroup from 'lucide-react-native/icons/ungroup'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { msToFrames } from '#src/audio/constants.js'
import { EFFECT_RANGES } from '#src/audio/effects.js'
import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { Button } from '#src/components/common/Button.jsx'
import { FramedSection } from '#src/components/common/FramedSection.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { Slider } from '#src/components/common/Slider.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { formatDecibels } from '#src/formatting/quantities.js'
import { hasEntitlement } from '#src/project/entitlements.js'
import { spacing } from '#src/styles/metrics.js'
import { formatOffsetSeconds } from './layerScale.js'

const NUDGE_DURATIONS_MS = [100, 10, 1]

function NudgeRow ({ direction, onNudge }) {
  const { t } = useTranslation()
  const isEarlier = direction < 0
  return (
    <View style={styles.nudgeRow}>
      {NUDGE_DURATIONS_MS.map((durationMs) => (
        <Button
          key={durationMs}
          isCompact
          label={`${isEarlier ? '−' : '+'}${durationMs}`}
          accessibilityLabel={t(isEarlier ? 'layers.nudgeEarlier' : 'layers.nudgeLater', { durationMs })}
          onPress={() => onNudge(direction * msToFrames(durationMs))}
          style={styles.nudgeButton}
        />
      ))}
    </View>
  )
}

function LayerControls ({ layer: { clipId, offsetFrame, gainDb }, commands, onDismiss }) {
  const { t } = useTranslation()
  const areEffectsLocked = useSelector((state) => !hasEntitlement(state.purchases.byProductId, 'effects'))
  const nudge = (frameCount) => commands.nudge(clipId, frameCount)

  function removeLayer () {
    onDismiss()
    commands.remove(clipId)
  }

  return (
    <>
      <FramedSection label={t('layers.nudge')} contentStyle={styles.nudgeSection} style={styles.section}>
        <Text variant='bodySmall' isBold aria-live='polite'>{t('layers.startsAt', { seconds: formatOffsetSeconds(offsetFrame) })}</Text>
        <NudgeRow direction={-1} onNudge={nudge} />
        <NudgeRow direction={1} onNudge={nudge} />
        {offsetFrame === 0 && <Text variant='caption'>{t('layers.nudgeAtStartHint')}</Text>}
      </FramedSection>
      <Slider
        {...EFFECT_RANGES.volumeDb}
        label={t('layers.level')}
        value={gainDb}
        step={0.5}
        origin={0}
        formatValue={formatDecibels}
        onChange={(nextGainDb) => commands.preview(clipId, { gainDb: nextGainDb })}
        onCommit={(nextGainDb) => commands.update(clipId, { gainDb: nextGainDb })}
        style={styles.level}
      />
      <ListRow icon={SlidersHorizontal} label={t('effects.title')} isLocked={areEffectsLocked} onPress={() => commands.openEffects(clipId)} />
      <ListRow icon={Ungroup} label={t('layers.remove')} description={t('layers.removeHint')} hasDivider={false} onPress={removeLayer} />
    </>
  )
}

/** layer is undefined while the sheet is closed. The sheet covers the transport, so it has its own play button. */
export function LayerSheet ({ layer, commands, onDismiss }) {
  const { t } = useTranslation()
  const isPlaying = useSelector((state) => state.playback.status === 'playing')
  const playButton = <IconButton icon={isPlaying ? Pause : Play} label={t(isPlaying ? 'common.pause' : 'player.playLayerGroup')} onPress={() => commands.togglePlayback()} />

  return (
    <BottomSheet isVisible={Boolean(layer)} title={layer?.clip.name} headerAction={playButton} onDismiss={onDismiss}>
      {layer && <LayerControls layer={layer} commands={commands} onDismiss={onDismiss} />}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  nudgeSection: { gap: spacing.sm },
  nudgeRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  nudgeButton: { flexGrow: 1, flexBasis: 0, minWidth: 72 },
  level: { marginTop: spacing.lg, marginBottom: spacing.xs }
})
