import { MAX_BPM, MIN_BPM } from '@riffatlas/functions/shared/entities.js'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { updateSettings } from '#src/actions/settings.js'
import { FramedSection } from '#src/components/common/FramedSection.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { Slider } from '#src/components/common/Slider.jsx'
import { Stepper } from '#src/components/common/Stepper.jsx'
import { SwitchRow } from '#src/components/common/SwitchRow.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { paths } from '#src/paths.js'
import { MAX_CROSSFADE_MS } from '#src/store/settings.js'
import { spacing } from '#src/styles/metrics.js'
import { SettingChoice } from './SettingChoice.jsx'

export function RecordingSection () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const runAction = useRunAction()
  const settings = useSelector((state) => state.settings)
  const saveSetting = (name) => (value) => runAction(updateSettings, { [name]: value })

  return (
    <FramedSection label={t('settings.recording')} contentStyle={styles.content}>
      <SettingChoice name='metronomeOutput' label={t('settings.metronomeOutput')} values={['speaker', 'earphones']} getLabel={(value) => t(`settings.outputs.${value}`)} />
      <SettingChoice name='countInBarCount' label={t('settings.countIn')} values={[0, 1, 2]} getLabel={(count) => count === 0 ? t('settings.off') : t('settings.barCount', { count })} />
      <View>
        <View style={styles.tempo}>
          <Text variant='bodySmall'>{t('settings.defaultBpm')}</Text>
          <Stepper label={t('settings.defaultBpm')} value={settings.defaultBpm} minimum={MIN_BPM} maximum={MAX_BPM} onChange={saveSetting('defaultBpm')} />
        </View>
        <Slider label={t('settings.crossfade')} value={settings.crossfadeMs} minimum={0} maximum={MAX_CROSSFADE_MS} step={5} formatValue={(durationMs) => `${durationMs} ms`} onCommit={saveSetting('crossfadeMs')} />
        <SwitchRow label={t('settings.recordOnLaunch')} description={t('settings.recordOnLaunchHint')} value={settings.recordOnLaunch} onChange={saveSetting('recordOnLaunch')} hasDivider />
        <ListRow label={t('settings.latency')} description={t('settings.latencyHint')} hasChevron hasDivider={false} onPress={() => navigate(paths.latency())} />
      </View>
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.xs },
  tempo: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', marginBottom: spacing.md }
})
