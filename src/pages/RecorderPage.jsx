// The Recorder: one take, from Record to Save.

import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { Navigate, useNavigate } from 'react-router-native'

import { discardTake, prepareTakeForEditing, saveTake } from '#src/actions/recording.js'
import { Button } from '#src/components/common/Button.jsx'
import { Dialog } from '#src/components/common/Dialog.jsx'
import { ErrorState } from '#src/components/common/ErrorState.jsx'
import { LoadingState } from '#src/components/common/LoadingState.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { MetronomeBar } from '#src/components/recorder/MetronomeBar.jsx'
import { PermissionCard } from '#src/components/recorder/PermissionCard.jsx'
import { TakeBanners } from '#src/components/recorder/TakeBanners.jsx'
import { TakeControls } from '#src/components/recorder/TakeControls.jsx'
import { TakeDisplay } from '#src/components/recorder/TakeDisplay.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useLeaveConfirmation } from '#src/hooks/useLeaveConfirmation.js'
import { useOpenTake } from '#src/hooks/useOpenTake.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { paths } from '#src/paths.js'
import { getProjectName } from '#src/project/names.js'
import { selectProjectState } from '#src/store/projects.js'
import { isCapturing } from '#src/store/recorder.js'

function useSubtitle ({ projectId, replaceClipId, layerClipId }) {
  const { t } = useTranslation()
  return useSelector((state) => {
    const projectState = selectProjectState(state, projectId)
    if (!projectState) return t('project.inbox')
    const projectName = getProjectName(projectState.project, t)
    if (projectState.clips[layerClipId]) return t('recorder.layerSubtitle', { name: projectState.clips[layerClipId].name })
    return projectState.clips[replaceClipId] ? t('recorder.replaceSubtitle', { name: projectName }) : projectName
  })
}

function Recorder ({ take }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const goBack = useGoBack()
  const runAction = useRunAction()
  const subtitle = useSubtitle(take)
  const { isConfirming, confirmLeave, cancelLeave, allowLeave } = useLeaveConfirmation(take.hasAudio)
  const isSaving = take.status === 'saving'
  const lacksPermission = take.permission === 'denied' || take.permission === 'blocked'

  async function handleSave () {
    cancelLeave()
    const { value: saved } = await runAction(saveTake)
    if (!saved) return
    allowLeave()
    navigate(paths.map({ projectId: saved.projectId, focusClipId: saved.clipId }), { replace: true })
  }

  async function handleTrim () {
    const { isSuccess } = await runAction(prepareTakeForEditing)
    if (!isSuccess) return
    allowLeave()
    navigate(paths.takeEditor())
  }

  function handleDiscard () {
    runAction(discardTake)
    confirmLeave()
  }

  const header = (
    <PageHeader title={take.name ?? t('recorder.newTake')} subtitle={subtitle} backIcon='close' onBack={() => isSaving || goBack()}>
      {(take.hasAudio || !lacksPermission) && (
        <Button variant='primary' isCompact label={t('common.save')} isDisabled={!take.hasAudio} isLoading={isSaving} onPress={handleSave} style={styles.save} />
      )}
    </PageHeader>
  )

  const leaveDialog = (
    <Dialog
      isVisible={isConfirming}
      onDismiss={cancelLeave}
      title={t('recorder.leave.title')}
      message={t(isCapturing(take) ? 'recorder.leave.recordingMessage' : 'recorder.leave.message')}
      actions={[
        { label: t('recorder.saveTake'), variant: 'primary', onPress: handleSave },
        { label: t('common.discard'), variant: 'danger', onPress: handleDiscard },
        { label: t('common.cancel'), variant: 'outlined', onPress: cancelLeave }
      ]}
    />
  )

  if (lacksPermission) {
    return (
      <Page header={header} isScrollable background='surfaceVariant' contentStyle={styles.permission}>
        <PermissionCard permission={take.permission} onDismiss={goBack} />
        {leaveDialog}
      </Page>
    )
  }

  return (
    <Page header={header} footer={<><MetronomeBar take={take} /><TakeControls take={take} onTrim={handleTrim} /></>}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false} keyboardDismissMode='on-drag'>
        <TakeBanners take={take} />
        <TakeDisplay take={take} />
      </ScrollView>
      {leaveDialog}
    </Page>
  )
}

export function RecorderPage () {
  const { t } = useTranslation()
  const goBack = useGoBack()
  const { take, error } = useOpenTake()

  if (take) return <Recorder take={take} />
  if (error?.code === 'project.entitlementRequired') return <Navigate replace to={paths.store({ productId: error.details.productId })} />
  return (
    <Page header={<PageHeader title={t('recorder.newTake')} backIcon='close' onBack={goBack} />}>
      {error
        ? (
          <ErrorState title={t('recorder.cannotRecord')} message={getErrorMessage(t, error)}>
            <Button label={t('common.back')} onPress={() => goBack()} />
          </ErrorState>
          )
        : <LoadingState label={t('common.loading')} />}
    </Page>
  )
}

const styles = StyleSheet.create({
  save: { marginRight: 10 },
  content: { flexGrow: 1 },
  permission: { justifyContent: 'center' }
})
