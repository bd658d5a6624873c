// Takes the toolbar's position while a gain is adjusted, so that the waveform
// and the preview show its effect before it is applied.

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { setPendingGain } from '#src/actions/editorPreview.js'
import { applyTool, measureSelectionPeak } from '#src/actions/editorTools.js'
import { dbToGain } from '#src/audio/constants.js'
import { Button } from '#src/components/common/Button.jsx'
import { Slider } from '#src/components/common/Slider.jsx'
import { MAX_GAIN_DB, MIN_GAIN_DB } from '#src/editor/editSession.js'
import { formatDecibels } from '#src/formatting/quantities.js'
import { useBackHandler } from '#src/hooks/useBackHandler.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

export function GainControls ({ session: { editDocument, selection, pendingGainDb } }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const [peakAmplitude, setPeakAmplitude] = useState(0)
  const cancel = () => { runAction(setPendingGain, { gainDb: null }) }
  useBackHandler(cancel)

  useEffect(() => {
    let isLatest = true
    runAction(measureSelectionPeak).then(({ isSuccess, value }) => isLatest && isSuccess && setPeakAmplitude(value))
    return () => { isLatest = false }
  }, [runAction, editDocument, selection])

  const isClipping = pendingGainDb > 0 && peakAmplitude * dbToGain(pendingGainDb) > 1
  return (
    <View style={styles.controls}>
      <Slider
        label={t(isClipping ? 'editor.gainClips' : 'editor.tools.gain.name')}
        value={pendingGainDb}
        minimum={MIN_GAIN_DB}
        maximum={MAX_GAIN_DB}
        origin={0}
        step={0.5}
        formatValue={formatDecibels}
        onChange={(gainDb) => runAction(setPendingGain, { gainDb })}
      />
      <View style={styles.buttons}>
        <Button label={t('common.cancel')} accessibilityLabel={t('editor.cancelGain')} isCompact onPress={cancel} style={styles.button} />
        <Button label={t('editor.apply')} variant='primary' isCompact isDisabled={pendingGainDb === 0} onPress={() => runAction(applyTool, { toolId: 'gain' })} style={styles.button} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: PAGE_MARGIN, paddingTop: PAGE_MARGIN, paddingBottom: spacing.sm, gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1 }
})
