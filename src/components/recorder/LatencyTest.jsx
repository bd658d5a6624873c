// Runs the latency test for the output in use, and shows its progress and result.

import { useEffect, useRef, useState } from 'react'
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
import { useRunAction } from '#src/hooks/useRunAction.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { spacing } from '#src/styles/metrics.js'

export function LatencyTest ({ outputType, latencyMs }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const controllerRef = useRef(null)
  const [progress, setProgress] = useState(null)
  const [result, setResult] = useState(null)
  const isRunning = progress !== null
  const error = result?.error?.name === 'AbortError' ? null : result?.error
  const successMessage = result?.isSuccess ? t('recorder.latency.measured', { latencyMs: result.value.latencyMs }) : null
  useAnnouncement(successMessage)

  useEffect(() => () => controllerRef.current?.abort(), [])

  async function runTest () {
    const { signal } = controllerRef.current = new AbortController()
    let isSettled = false
    setResult(null)
    setProgress(0)
    setResult(await runAction(calibrateLatency, { signal, onProgress: (value) => isSettled || setProgress(value) }, { isErrorShown: false }))
    isSettled = true
    setProgress(null)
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
        ? <Button label={t('common.cancel')} onPress={() => controllerRef.current.abort()} />
        : <Button variant='primary' label={t('recorder.latency.start')} onPress={runTest} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginBottom: spacing.sm },
  panel: { padding: spacing.lg, gap: spacing.md },
  value: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: spacing.sm }
})
