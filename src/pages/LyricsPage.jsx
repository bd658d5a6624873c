// Edits a clip's lyrics and chords. Leaving with unsaved text asks first.

import { MAX_LYRICS_LENGTH } from '@riffatlas/functions/shared/entities.js'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'
import { toggleClip } from '#src/actions/playback.js'
import { Banner } from '#src/components/common/Banner.jsx'
import { Button } from '#src/components/common/Button.jsx'
import { Dialog } from '#src/components/common/Dialog.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { LyricsField } from '#src/components/lyrics/LyricsField.jsx'
import { useCommit } from '#src/hooks/useCommit.js'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useLeaveConfirmation } from '#src/hooks/useLeaveConfirmation.js'
import { useStopPlaybackOnUnmount } from '#src/hooks/usePlayback.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { paths } from '#src/paths.js'
import { updateClip } from '#src/project/commands/clips.js'
import { getEntity } from '#src/project/projectState.js'
import { selectProjectState } from '#src/store/projects.js'
import { spacing } from '#src/styles/metrics.js'

export function LyricsPage () {
  const { t } = useTranslation()
  const { projectId, clipId } = useParams()
  const commit = useCommit(projectId)
  const runAction = useRunAction()
  const goBack = useGoBack(paths.map({ projectId }))
  // A clip that a collaborator deletes is still found, so the text stays on screen to be copied.
  const clip = useSelector((state) => getEntity(selectProjectState(state, projectId), 'clip', clipId))
  const isPlaying = useSelector((state) => state.playback.status === 'playing')
  const [draftText, setDraftText] = useState(null)
  const [isSaving, setIsSaving] = useState(false)
  useStopPlaybackOnUnmount()

  const isDeleted = !clip || clip.deletedAt !== null
  const savedText = clip?.lyricsText ?? ''
  const text = draftText ?? savedText
  const excessCount = text.length - MAX_LYRICS_LENGTH
  const canSave = !isDeleted && !isSaving && excessCount <= 0
  const { isConfirming, confirmLeave, cancelLeave, allowLeave } = useLeaveConfirmation(text !== savedText)

  async function saveText () {
    setIsSaving(true)
    const { isSuccess } = await commit(updateClip, { clipId, fields: { lyricsText: text } })
    if (!isSuccess) setIsSaving(false)
    return isSuccess
  }

  async function handleSave () {
    if (!await saveText()) return
    allowLeave()
    goBack()
  }

  async function handleSaveAndLeave () {
    if (await saveText()) confirmLeave()
    else cancelLeave()
  }

  const header = (
    <PageHeader title={t('map.lyrics.title')} subtitle={clip?.name} onBack={goBack}>
      <IconButton icon={isPlaying ? Pause : Play} label={t(isPlaying ? 'common.pause' : 'common.play')} isDisabled={isDeleted} onPress={() => runAction(toggleClip, { projectId, clipId })} />
      <Button variant='primary' isCompact label={t('common.save')} isDisabled={!canSave} onPress={handleSave} style={styles.saveButton} />
    </PageHeader>
  )

  return (
    <Page header={header}>
      {isDeleted && <Banner tone='error' message={t('map.lyrics.clipDeleted')} />}
      <LyricsField
        value={text}
        onChangeText={setDraftText}
        error={excessCount > 0 ? t('map.lyrics.tooLong', { count: excessCount }) : undefined}
        autoFocus={savedText === ''}
      />
      <Dialog
        isVisible={isConfirming}
        onDismiss={cancelLeave}
        title={t('map.lyrics.leaveTitle')}
        message={t('map.lyrics.leaveMessage')}
        actions={[
          { label: t('map.lyrics.saveAndLeave'), variant: 'primary', isDisabled: !canSave, onPress: handleSaveAndLeave },
          { label: t('common.discard'), variant: 'danger', onPress: confirmLeave },
          { label: t('map.lyrics.keepEditing'), variant: 'text', onPress: cancelLeave }
        ]}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  saveButton: { marginLeft: spacing.sm, marginRight: 10 }
})
