// A summary of the metronome's options, which opens the sheet that sets them.

import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'

import { setMetronome } from '#src/actions/recording.js'
import { updateSettings } from '#src/actions/settings.js'
import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { Button } from '#src/components/common/Button.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { SegmentedControl } from '#src/components/common/SegmentedControl.jsx'
import { Stepper } from '#src/components/common/Stepper.jsx'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { MAX_BEATS_PER_BAR } from '#src/recorder/beatGrid.js'
import { spacing } from '#src/styles/metrics.js'

const COUNT_IN_BAR_COUNTS = [0, 1, 2]
const OUTPUTS = ['earphones', 'speaker']
// The width that the summary and the button beside it need, at the default font scale.
const LABELLED_ROW_WIDTH = 300

export function MetronomeOptions ({ metronome, style }) {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const runAction = useRunAction()
  const { countInBarCount, metronomeOutput } = useSelector((state) => state.settings)
  const [isVisible, setIsVisible] = useState(false)
  const meter = t('recorder.metronome.beatCount', { count: metronome.beatsPerBar })
  const summary = countInBarCount > 0 ? t('recorder.metronome.withCountIn', { meter }) : meter
  const label = t('recorder.metronome.options')
  const showSheet = () => setIsVisible(true)

  return (
    <>
      {width >= LABELLED_ROW_WIDTH * fontScale
        ? <Button variant='text' icon={SlidersHorizontal} label={summary} accessibilityLabel={label} onPress={showSheet} style={style} />
        : <IconButton icon={SlidersHorizontal} label={label} onPress={showSheet} />}
      <BottomSheet isVisible={isVisible} onDismiss={() => setIsVisible(false)} title={t('recorder.metronome.title')}>
        <View style={styles.options}>
          <ListRow
            label={t('recorder.metronome.beatsPerBar')}
            description={t('recorder.metronome.accentHint')}
            trailing={
              <Stepper
                label={t('recorder.metronome.beatsPerBar')}
                value={metronome.beatsPerBar}
                minimum={1}
                maximum={MAX_BEATS_PER_BAR}
                onChange={(beatsPerBar) => runAction(setMetronome, { beatsPerBar })}
              />
            }
          />
          <SegmentedControl
            isLabelVisible
            label={t('recorder.metronome.countIn')}
            options={COUNT_IN_BAR_COUNTS.map((count) => ({ value: count, label: count === 0 ? t('recorder.metronome.off') : t('recorder.metronome.barCount', { count }) }))}
            value={countInBarCount}
            onChange={(count) => runAction(updateSettings, { countInBarCount: count })}
          />
          <SegmentedControl
            isLabelVisible
            label={t('recorder.metronome.output')}
            options={OUTPUTS.map((output) => ({ value: output, label: t(`recorder.metronome.outputs.${output}`) }))}
            value={metronomeOutput}
            onChange={(output) => runAction(updateSettings, { metronomeOutput: output })}
          />
        </View>
      </BottomSheet>
    </>
  )
}

const styles = StyleSheet.create({
  options: { gap: spacing.lg, paddingBottom: spacing.lg }
})
