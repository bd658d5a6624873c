// Shows the progress of work that outlasts a short delay, and lets the user cancel it.

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatPercent } from '#src/formatting/quantities.js'
import { spacing } from '#src/styles/metrics.js'
import { Dialog } from './Dialog.jsx'
import { DisplayPanel } from './DisplayPanel.jsx'
import { SegmentedProgress } from './SegmentedProgress.jsx'
import { Text } from './Text.jsx'

const REVEAL_DELAY_MS = 300

export function ProgressDialog ({ isVisible, title, progress = null, onCancel, ...dialogProps }) {
  const { t } = useTranslation()
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false)

  useEffect(() => {
    if (!isVisible) return
    const timeout = setTimeout(() => setHasDelayElapsed(true), REVEAL_DELAY_MS)
    return () => {
      clearTimeout(timeout)
      setHasDelayElapsed(false)
    }
  }, [isVisible])

  return (
    <Dialog
      isVisible={isVisible && hasDelayElapsed}
      title={title}
      onDismiss={onCancel}
      isScrimDismissable={false}
      actions={onCancel ? [{ label: t('common.cancel'), variant: 'outlined', onPress: onCancel }] : []}
      {...dialogProps}
    >
      <DisplayPanel style={styles.panel}>
        {progress !== null && <Text aria-hidden variant='readout' isGlowing>{formatPercent(progress)}</Text>}
        <SegmentedProgress label={title} progress={progress} segmentCount={28} />
      </DisplayPanel>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, gap: spacing.sm }
})
