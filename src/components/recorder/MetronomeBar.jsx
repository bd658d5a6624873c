// The metronome's toggle and tempo: a field, steppers and tap tempo.

import { MAX_BPM, MIN_BPM } from '@riffatlas/functions/shared/entities.js'
import Metronome from 'lucide-react-native/icons/metronome'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { setMetronome } from '#src/actions/recording.js'
import { Button } from '#src/components/common/Button.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { Stepper } from '#src/components/common/Stepper.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { useServices } from '#src/hooks/useServices.js'
import { addTap } from '#src/recorder/tapTempo.js'
import { BORDER_WIDTH, MAX_CONTENT_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

// The width that the row needs for the toggle's label, at the default font scale.
const LABELLED_ROW_WIDTH = 375

export function MetronomeBar ({ take }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { clock, recorder } = useServices()
  const { width, fontScale } = useWindowDimensions()
  const runAction = useRunAction()
  const tapTimesRef = useRef([])
  const { isEnabled, bpm } = take.metronome
  const isDisabled = take.status === 'saving'

  function handleTap () {
    const { tapTimesMs, bpm: tappedBpm } = addTap({ tapTimesMs: tapTimesRef.current, nowMs: clock.now() })
    tapTimesRef.current = tapTimesMs
    if (tappedBpm !== null) runAction(setMetronome, { bpm: tappedBpm })
  }

  // The stepper also commits its text when the page unmounts, which can be after the take has closed.
  function changeBpm (nextBpm) {
    if (recorder.getSession()) runAction(setMetronome, { bpm: nextBpm })
  }

  const toggleProps = {
    icon: Metronome,
    label: t('recorder.metronome.title'),
    isSelected: isEnabled,
    isDisabled,
    onPress: () => runAction(setMetronome, { isEnabled: !isEnabled })
  }

  return (
    <View style={[styles.bar, { borderBottomColor: colors.divider }]}>
      <View style={styles.row}>
        {width >= LABELLED_ROW_WIDTH * fontScale ? <Button isCompact {...toggleProps} /> : <IconButton variant='outlined' {...toggleProps} />}
        <Stepper
          label={t('recorder.metronome.bpm')}
          unit={t('recorder.metronome.bpm')}
          value={bpm}
          minimum={MIN_BPM}
          maximum={MAX_BPM}
          isDisabled={isDisabled}
          onChange={changeBpm}
          style={styles.stepper}
        />
        <Button isCompact label={t('recorder.metronome.tap')} accessibilityLabel={t('recorder.metronome.tapTempo')} isDisabled={isDisabled} onPress={handleTap} style={styles.tap} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: BORDER_WIDTH },
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: PAGE_MARGIN, paddingVertical: 10 },
  stepper: { marginLeft: 'auto', paddingLeft: spacing.xs },
  tap: { flexShrink: 1 }
})
