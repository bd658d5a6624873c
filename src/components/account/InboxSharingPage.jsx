// What Share shows for the Inbox: why it is private, and a way to share its clips anyway.

import Inbox from 'lucide-react-native/icons/inbox'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { convertInboxToProject } from '#src/actions/sharedProjects.js'
import { Button } from '#src/components/common/Button.jsx'
import { EmptyState } from '#src/components/common/EmptyState.jsx'
import { NameDialog } from '#src/components/common/NameDialog.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { useRunAction } from '#src/hooks/useRunAction.js'

export function InboxSharingPage ({ header, projectId, onBack }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const [isNaming, setIsNaming] = useState(false)

  return (
    <Page header={header}>
      <EmptyState icon={Inbox} title={t('account.share.inboxTitle')} message={t('account.share.inboxMessage')}>
        <Button variant='primary' label={t('account.share.convertInbox')} onPress={() => setIsNaming(true)} />
        <Button label={t('account.share.backToMap')} onPress={onBack} />
      </EmptyState>
      <NameDialog
        isVisible={isNaming}
        title={t('account.share.convertInboxTitle')}
        onSubmit={(name) => runAction(convertInboxToProject, { projectId, name })}
        onCancel={() => setIsNaming(false)}
      />
    </Page>
  )
}
