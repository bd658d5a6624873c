// Replaces the Recorder while the microphone is off. Recording starts by itself when the user
// returns from Settings with it on.

import MicOff from 'lucide-react-native/icons/mic-off'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { openSystemSettings, recordIfPermitted, recordTake } from '#src/actions/recording.js'
import { Button } from '#src/components/common/Button.jsx'
import { Card } from '#src/components/common/Card.jsx'
import { Icon } from '#src/components/common/Icon.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { useServices } from '#src/hooks/useServices.js'
import { spacing } from '#src/styles/metrics.js'

export function PermissionCard ({ permission, onDismiss }) {
  const { t } = useTranslation()
  const { appState } = useServices().platform
  const runAction = useRunAction()
  const canPrompt = permission === 'denied'

  useEffect(() => appState.subscribe((state) => state === 'active' && runAction(recordIfPermitted)), [appState, runAction])

  return (
    <Card style={styles.card} contentStyle={styles.content}>
      <Icon icon={MicOff} size={36} />
      <Text variant='headline' style={styles.title}>{t('recorder.permission.title')}</Text>
      <Text color='onSurfaceVariant'>{t('recorder.permission.message')}</Text>
      <View style={styles.actions}>
        {canPrompt && <Button variant='primary' label={t('recorder.permission.allow')} onPress={() => runAction(recordTake)} />}
        <Button variant={canPrompt ? 'outlined' : 'primary'} label={t('common.openSettings')} onPress={() => runAction(openSystemSettings)} />
        <Button label={t('common.notNow')} onPress={() => onDismiss()} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.sm },
  content: { padding: spacing.xl, gap: spacing.sm },
  title: { marginTop: spacing.md },
  actions: { marginTop: spacing.md, gap: spacing.md }
})
