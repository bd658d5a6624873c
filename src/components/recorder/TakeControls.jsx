// Redo take, Record or Pause, and Trim.

import Pause from 'lucide-react-native/icons/pause'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Scissors from 'lucide-react-native/icons/scissors'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'

import { pauseTake, recordTake, redoTake } from '#src/actions/recording.js'
import { ConfirmDialog } from '#src/components/common/ConfirmDialog.jsx'
import { RoundButton } from '#src/components/common/RoundButton.jsx'
import { ToolButton } from '#src/components/common/ToolButton.jsx'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { useServices } from '#src/hooks/useServices.js'
import { REDO_CONFIRMATION_FRAME_COUNT } from '#src/recorder/takeLimits.js'
import { isCapturing } from '#src/store/recorder.js'
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

const SHORT_WINDOW_HEIGHT = 700

export function TakeControls ({ take, onTrim }) {
  const { t } = useTranslation()
  const { recorder } = useServices()
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT
  const runAction = useRunAction()
  const [isConfirmingRedo, setIsConfirmingRedo] = useState(false)
  const isSaving = take.status === 'saving'
  const isToolDisabled = !take.hasAudio || isSaving

  function confirmRedo () {
    setIsConfirmingRedo(false)
    runAction(redoTake)
  }

  function handleRedo () {
    if (recorder.getSession().getInput().frameCount > REDO_CONFIRMATION_FRAME_COUNT) setIsConfirmingRedo(true)
    else confirmRedo()
  }

  function handleRecord () {
    // Blurring the BPM field applies a value that was typed but not submitted.
    Keyboard.dismiss()
    runAction(recordTake)
  }

  const mainButtonProps = isCapturing(take)
    ? { icon: Pause, label: t('common.pause'), onPress: () => runAction(pauseTake) }
    : { variant: 'record', label: t('common.record'), onPress: handleRecord }

  return (
    <View style={[styles.row, { paddingVertical: isShort ? spacing.sm : 18 }]}>
      <ToolButton icon={RotateCcw} label={t('recorder.redoTake')} isDisabled={isToolDisabled} onPress={handleRedo} style={styles.tool} />
      <RoundButton size={isShort ? 64 : 84} isDisabled={isSaving} {...mainButtonProps} />
      <ToolButton icon={Scissors} label={t('recorder.trim')} isDisabled={isToolDisabled} onPress={onTrim} style={styles.tool} />
      <ConfirmDialog
        isVisible={isConfirmingRedo}
        isDestructive
        title={t('recorder.redo.title')}
        message={t('recorder.redo.message')}
        confirmLabel={t('recorder.redo.confirm')}
        onConfirm={confirmRedo}
        onCancel={() => setIsConfirmingRedo(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: spacing.sm, paddingHorizontal: PAGE_MARGIN },
  tool: { flex: 1 }
})
