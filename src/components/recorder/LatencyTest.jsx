// Runs the latency test for the output in use, and shows its progress and result.

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { calibrateLatency } from '#src/actions/latency.js'
import { openSystemSettings } from '#src/actions/recording.js'
import { Button } from '#src/components/common/Button.jsx'
import { DisplayPanel } from '#src/components/common/DisplayPanel.jsx'
import { FieldError } from '#src/components/common/FieldError.jsx'
import { SegmentedProgress } from '#src/components/common/SegmentedProgress.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useAnnouncement } from '#src/hooks/useAnnouncement.js'
import { useProgressAction } from '#src/hooks/useProgressAction.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { useStableCallback } from '#src/hooks/useStableCallback.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { spacing } from '#src/styles/metrics.js'

export function LatencyTest ({ outputType, latencyMs }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const { runWithProgress, progressProps: { isVisible: isRunning, progress, onCancel } } = useProgressAction()
  const cancelTest = useStableCallback(onCancel)
  const [result, setResult] = useState(null)
  const error = result?.error?.name === 'AbortError' ? null : result?.error
  const successMessage = result?.isSuccess ? t('recorder.latency.measured', { latencyMs: result.value.latencyMs }) : null
  useAnnouncement(successMessage)

  useEffect(() => cancelTest, [cancelTest])

  async function runTest () {
    setResult(null)
    setResult(await runWithProgress(calibrateLatency, {}, { isErrorShown: false }))
  }

  return (
    <View style={styles.container}>
      <DisplayPanel style={styles.panel}>
        <Text variant='displayLabel'>{isRunning ? t('recorder.latency.listening') : t(`recorder.latency.outputs.${outputType}`)}</Text>
        <View style={styles.value}>
          <Text variant='timer' isGlowing>{isRunning ? '---' : String(latencyMs ?? '---')}</Text>
          <Text variant='readout' color='onSurfaceVariant'>{t('recorder.latency.unit')}</Text>
        </View>
        {isRunning && <SegmentedProgress progress={progress} label={t('recorder.latency.listening')} />}
        <Text variant='bodySmall' color='onSurfaceVariant'>
          {successMessage ?? t(outputType === 'speaker' ? 'recorder.latency.speakerInstruction' : 'recorder.latency.earphonesInstruction')}
        </Text>
      </DisplayPanel>
      {error && <FieldError message={getErrorMessage(t, error)} />}
      {error?.code === 'recorder.microphoneOff' && <Button label={t('common.openSettings')} onPress={() => runAction(openSystemSettings)} />}
      {isRunning
        ? <Button label={t('common.cancel')} onPress={cancelTest} />
        : <Button variant='primary' label={t('recorder.latency.start')} onPress={runTest} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginBottom: spacing.sm },
  panel: { padding: spacing.lg, gap: spacing.md },
  value: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: spacing.sm }
})
