// Lets an editor leave a shared project. The project's route returns to Home once it is gone.

import LogOut from 'lucide-react-native/icons/log-out'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { deleteSharedProject } from '#src/actions/sharedProjects.js'
import { Button } from '#src/components/common/Button.jsx'
import { useBackendMutation } from '#src/hooks/useBackendAction.js'

import { ConfirmedActionDialog } from './ConfirmedActionDialog.jsx'

export function LeaveProjectButton ({ projectId, projectName }) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const leaving = useBackendMutation(deleteSharedProject)

  return (
    <>
      <Button variant='danger' icon={LogOut} label={t('account.share.leave')} onPress={() => setIsConfirming(true)} />
      <ConfirmedActionDialog
        isVisible={isConfirming}
        title={t('account.share.leaveTitle', { projectName })}
        message={t('account.share.leaveMessage')}
        confirmLabel={t('account.share.leaveConfirm')}
        mutation={leaving}
        parameters={{ projectId }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
