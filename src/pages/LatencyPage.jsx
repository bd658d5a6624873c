// The round-trip latency of each output, measured or typed. It aligns a recorded layer with its backing.

import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { setLatency } from '#src/actions/latency.js'
import { Divider } from '#src/components/common/Divider.jsx'
import { FramedSection } from '#src/components/common/FramedSection.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { Stepper } from '#src/components/common/Stepper.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { LatencyTest } from '#src/components/recorder/LatencyTest.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useOutputType } from '#src/hooks/useOutputType.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { paths } from '#src/paths.js'
import { MAX_LATENCY_MS } from '#src/recorder/latencyAnalysis.js'
import { spacing } from '#src/styles/metrics.js'

const OUTPUT_TYPES = ['speaker', 'wired', 'bluetooth']

export function LatencyPage () {
  const { t } = useTranslation()
  const goBack = useGoBack(paths.settings())
  const runAction = useRunAction()
  const currentOutputType = useOutputType()
  const latencyMsByOutputType = useSelector((state) => state.settings.roundTripLatencyMsByRoute)

  function renderRow (outputType, index) {
    const name = t(`recorder.latency.outputs.${outputType}`)
    const latencyMs = latencyMsByOutputType[outputType]
    const notes = [outputType === currentOutputType && t('recorder.latency.inUse'), latencyMs === undefined && t('recorder.latency.notSet')].filter(Boolean)
    return (
      <Fragment key={outputType}>
        {index > 0 && <Divider />}
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text>{name}</Text>
            {notes.map((note) => <Text key={note} variant='meta'>{note}</Text>)}
          </View>
          <Stepper
            label={t('recorder.latency.valueLabel', { name })}
            unit={t('recorder.latency.unit')}
            value={latencyMs ?? 0}
            minimum={0}
            maximum={MAX_LATENCY_MS}
            onChange={(value) => runAction(setLatency, { outputType, latencyMs: value })}
            style={styles.stepper}
          />
        </View>
      </Fragment>
    )
  }

  return (
    <Page isScrollable header={<PageHeader title={t('recorder.latency.title')} onBack={goBack} />}>
      <Text color='onSurfaceVariant'>{t('recorder.latency.introduction')}</Text>
      {currentOutputType && <LatencyTest key={currentOutputType} outputType={currentOutputType} latencyMs={latencyMsByOutputType[currentOutputType]} />}
      <FramedSection label={t('recorder.latency.manual')} contentStyle={styles.rows}>{OUTPUT_TYPES.map(renderRow)}</FramedSection>
      <Text variant='meta'>{t('recorder.latency.manualHint')}</Text>
    </Page>
  )
}

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.sm },
  // With large text, the stepper wraps below the name.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: spacing.sm },
  texts: { flexGrow: 1, maxWidth: '100%' },
  stepper: { marginLeft: 'auto', marginRight: -spacing.md }
})
