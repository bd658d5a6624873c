// The sliders of the selected EQ band, and of volume, high-pass, reverb and pan.

import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { EFFECT_RANGES, hasHighPass } from '#src/audio/effects.js'
import { FramedSection } from '#src/components/common/FramedSection.jsx'
import { SegmentedControl } from '#src/components/common/SegmentedControl.jsx'
import { Slider } from '#src/components/common/Slider.jsx'
import { formatDecibels, formatFrequency, formatPercent } from '#src/formatting/quantities.js'
import { spacing } from '#src/styles/metrics.js'
import { GAIN_STEP_DB } from './curveScale.js'
import { withBand, withEffects } from './useEffectSettings.js'

function formatPan (t, pan) {
  if (pan === 0) return t('effects.panCenter')
  return t(pan < 0 ? 'effects.panLeft' : 'effects.panRight', { amount: Math.round(Math.abs(pan) * 100) })
}

export function EffectsControls ({ settings, bandIndex, isDisabled, onSelectBand, onChange, onCommit }) {
  const { t } = useTranslation()
  const { effects } = settings
  const bandOptions = [t('effects.low'), t('effects.mid'), t('effects.high')].map((name, index) => ({ value: index, label: `${index + 1} ${name}` }))

  const bindSlider = ({ name, value, getSettings }) => ({
    ...EFFECT_RANGES[name],
    value,
    isDisabled,
    onChange: (nextValue) => onChange(getSettings(nextValue)),
    onCommit: (nextValue) => onCommit(getSettings(nextValue))
  })
  const bindBand = (name) => bindSlider({ name, value: effects.eq[bandIndex][name], getSettings: (value) => withBand(settings, bandIndex, { [name]: value }) })
  const bindEffect = (name) => bindSlider({ name, value: effects[name], getSettings: (value) => withEffects(settings, { [name]: value }) })
  const volumeProps = bindSlider({ name: 'volumeDb', value: settings.gainDb, getSettings: (gainDb) => ({ ...settings, gainDb }) })
  const formatCutoff = (hpfHz) => hasHighPass({ hpfHz }) ? formatFrequency(hpfHz) : t('effects.off')

  return (
    <>
      <FramedSection label={t('effects.eq')} contentStyle={styles.section}>
        <SegmentedControl label={t('effects.band')} options={bandOptions} value={bandIndex} onChange={onSelectBand} style={styles.bands} />
        <Slider {...bindBand('freqHz')} label={t('effects.frequency')} scale='log' step={1} formatValue={formatFrequency} />
        <Slider {...bindBand('gainDb')} label={t('effects.gain')} step={GAIN_STEP_DB} origin={0} formatValue={formatDecibels} />
        <Slider {...bindBand('q')} label={t('effects.q')} scale='log' step={0.1} formatValue={(q) => q.toFixed(1)} />
      </FramedSection>
      <FramedSection label={t('effects.toneAndSpace')} contentStyle={styles.section}>
        <Slider {...volumeProps} label={t('effects.volume')} step={GAIN_STEP_DB} origin={0} formatValue={formatDecibels} />
        <Slider {...bindEffect('hpfHz')} label={t('effects.highPass')} scale='log' step={1} formatValue={formatCutoff} />
        <Slider {...bindEffect('reverbMix')} label={t('effects.reverb')} step={0.02} formatValue={formatPercent} />
        <Slider {...bindEffect('pan')} label={t('effects.pan')} step={0.05} origin={0} formatValue={(pan) => formatPan(t, pan)} />
      </FramedSection>
    </>
  )
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.xs },
  bands: { marginBottom: spacing.sm }
})
