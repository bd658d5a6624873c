// The Editor for an open session, of a clip or of the unsaved take.

import Redo2 from 'lucide-react-native/icons/redo-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { closeEditor, saveEdits } from '#src/actions/editor.js'
import { redoEdit, undoEdit } from '#src/actions/editorTools.js'
import { Button } from '#src/components/common/Button.jsx'
import { ConfirmDialog } from '#src/components/common/ConfirmDialog.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { ProgressDialog } from '#src/components/common/ProgressDialog.jsx'
import { getSessionFrameCount, isSessionEdited } from '#src/editor/editSession.js'
import { formatTime } from '#src/editor/timeText.js'
import { useLeaveConfirmation } from '#src/hooks/useLeaveConfirmation.js'
import { useStopPlaybackOnUnmount } from '#src/hooks/usePlayback.js'
import { useProgressAction } from '#src/hooks/useProgressAction.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { paths } from '#src/paths.js'
import { spacing } from '#src/styles/metrics.js'

import { EditorPanel } from './EditorPanel.jsx'
import { EditorToolbar } from './EditorToolbar.jsx'
import { GainControls } from './GainControls.jsx'

const MAX_COMPACT_HEIGHT = 660

function getSubtitle ({ t, session }) {
  const { tempo, splitFrames } = session.editDocument
  const status = splitFrames.length > 0 ? t('editor.partCount', { count: splitFrames.length + 1 }) : isSessionEdited(session) && t('editor.edited')
  return [formatTime(getSessionFrameCount(session), 2), status || (tempo && t('editor.tempo', { bpm: tempo.bpm }))].filter(Boolean).join(' · ')
}

export function Editor ({ session, onLeave }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_HEIGHT
  const { runWithProgress, progressProps } = useProgressAction()
  const hasChanges = isSessionEdited(session) || Boolean(session.pendingGainDb)
  useStopPlaybackOnUnmount()

  // The session outlives a visit to the pages that a tool opens.
  const { isConfirming, confirmLeave, cancelLeave, allowLeave } = useLeaveConfirmation(({ nextLocation }) => (
    hasChanges && ![paths.store(), paths.effects(session.source)].includes(nextLocation.pathname)
  ))

  function handleCancel () {
    if (session.isSaving) return
    if (!hasChanges) runAction(closeEditor)
    onLeave()
  }

  // A link can ask to leave while Save is running.
  function handleDiscard () {
    progressProps.onCancel()
    runAction(closeEditor)
    confirmLeave()
  }

  async function handleSave () {
    const { isSuccess } = await runWithProgress(saveEdits)
    if (!isSuccess) return
    allowLeave()
    onLeave()
  }

  const header = (
    <PageHeader title={session.name} subtitle={getSubtitle({ t, session })} backIcon='close' backLabel={t('common.cancel')} onBack={handleCancel}>
      <IconButton icon={Undo2} label={t('common.undo')} isDisabled={session.undoSteps.length === 0} onPress={() => runAction(undoEdit)} />
      <IconButton icon={Redo2} label={t('common.redo')} isDisabled={session.redoSteps.length === 0} onPress={() => runAction(redoEdit)} />
      <Button label={t('common.save')} variant='primary' isCompact isDisabled={session.isSaving} onPress={handleSave} style={styles.saveButton} />
    </PageHeader>
  )
  const footer = session.pendingGainDb === null ? <EditorToolbar session={session} isCompact={isCompact} /> : <GainControls session={session} />

  return (
    <Page header={header} footer={footer}>
      <EditorPanel session={session} isCompact={isCompact} />
      <ProgressDialog title={t('editor.saving')} message={t('editor.savingMessage')} {...progressProps} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('editor.discardTitle')}
        message={t(session.source.type === 'take' ? 'editor.discardTakeMessage' : 'editor.discardClipMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('editor.keepEditing')}
        isDestructive
        onConfirm={handleDiscard}
        onCancel={cancelLeave}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  saveButton: { marginLeft: spacing.xs, marginRight: 10 }
})
