// What Share shows while the account that shares the project is not signed in. That account may
// no longer exist, so the project can also be made local.

import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router-native'

import { detachSharedProject } from '#src/actions/sharedProjects.js'
import { Button } from '#src/components/common/Button.jsx'
import { EmptyState } from '#src/components/common/EmptyState.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { useBackendMutation } from '#src/hooks/useBackendAction.js'
import { paths } from '#src/paths.js'

import { ConfirmedActionDialog } from './ConfirmedActionDialog.jsx'

export function PausedSharingPage ({ header, projectId, isSignedIn }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const [isConfirming, setIsConfirming] = useState(false)
  const detachment = useBackendMutation(detachSharedProject)

  return (
    <Page header={header}>
      <EmptyState icon={Users} title={t('account.share.pausedTitle')} message={t(isSignedIn ? 'account.share.otherAccountMessage' : 'account.share.pausedMessage')}>
        {isSignedIn
          ? <Button label={t('common.openSettings')} onPress={() => navigate(paths.settings())} />
          : <Button variant='primary' label={t('account.signIn.title')} onPress={() => navigate(paths.signIn())} />}
        <Button label={t('account.share.detach')} onPress={() => setIsConfirming(true)} />
      </EmptyState>
      <ConfirmedActionDialog
        isVisible={isConfirming}
        title={t('account.share.detachTitle')}
        message={t('account.share.detachMessage')}
        confirmLabel={t('account.share.detach')}
        mutation={detachment}
        parameters={{ projectId }}
        onClose={() => setIsConfirming(false)}
      />
    </Page>
  )
}
