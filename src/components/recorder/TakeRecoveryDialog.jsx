// Offers each take that was never saved, one at a time. "Not now" keeps it for the next visit to Home.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { discardRecoveredTake, saveRecoveredTake } from '#src/actions/recording.js'
import { Dialog } from '#src/components/common/Dialog.jsx'
import { FieldError } from '#src/components/common/FieldError.jsx'
import { formatDuration } from '#src/formatting/durations.js'
import { useFormatters } from '#src/hooks/useFormatters.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { paths } from '#src/paths.js'
import { getProjectName } from '#src/project/names.js'
import { selectRecoveredTakes } from '#src/store/recorder.js'

export function TakeRecoveryDialog () {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const navigate = useNavigate()
  const runAction = useRunAction()
  const takes = useSelector(selectRecoveredTakes)
  const take = takes[0]
  const project = useSelector((state) => state.projects.summaries[take?.projectId])
  // 'offering', 'confirmingDiscard', 'busy' or 'dismissed'.
  const [step, setStep] = useState('offering')
  const [error, setError] = useState(null)

  async function settleTake (action) {
    setStep('busy')
    const result = await runAction(action, { id: take.id }, { isErrorShown: false })
    setError(result.error)
    setStep('offering')
    return result.value
  }

  async function handleSave () {
    const saved = await settleTake(saveRecoveredTake)
    if (saved && takes.length === 1) navigate(paths.map({ projectId: saved.projectId, focusClipId: saved.clipId }))
  }

  const isBusy = step === 'busy'
  const dismiss = () => setStep('dismissed')
  const values = take && {
    duration: formatDuration(take.frameCount),
    date: formatDateTime(take.createdAt),
    project: project ? getProjectName(project, t) : t('project.inbox')
  }
  const content = step === 'confirmingDiscard'
    ? {
        title: t('recorder.recovery.discardTitle'),
        message: t('recorder.recovery.discardMessage', values),
        actions: [
          { label: t('common.delete'), variant: 'danger', onPress: () => settleTake(discardRecoveredTake) },
          { label: t('common.cancel'), variant: 'outlined', onPress: () => setStep('offering') }
        ]
      }
    : {
        title: t('recorder.recovery.title', { count: takes.length }),
        message: take && t(take.replaceClipId ? 'recorder.recovery.replaceMessage' : 'recorder.recovery.message', values),
        actions: [
          { label: t('recorder.saveTake'), variant: 'primary', isLoading: isBusy, onPress: handleSave },
          { label: t('common.discard'), variant: 'danger', isDisabled: isBusy, onPress: () => setStep('confirmingDiscard') },
          { label: t('common.notNow'), variant: 'outlined', isDisabled: isBusy, onPress: dismiss }
        ]
      }

  return (
    <Dialog isVisible={Boolean(take) && step !== 'dismissed'} onDismiss={isBusy ? undefined : dismiss} {...content}>
      {error && <FieldError message={getErrorMessage(t, error)} />}
    </Dialog>
  )
}
