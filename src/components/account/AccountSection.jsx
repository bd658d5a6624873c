// The account's part of Settings: sign in, or the display name, sign out and delete.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { deleteAccount, signOut } from '#src/actions/account.js'
import { FramedSection } from '#src/components/common/FramedSection.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { useBackendMutation } from '#src/hooks/useBackendAction.js'
import { useServices } from '#src/hooks/useServices.js'
import { paths } from '#src/paths.js'
import { selectUser } from '#src/store/account.js'
import { spacing } from '#src/styles/metrics.js'

import { ConfirmedActionDialog } from './ConfirmedActionDialog.jsx'
import { DisplayNameDialog } from './DisplayNameDialog.jsx'

function SignedInRows ({ user }) {
  const { t } = useTranslation()
  const [visibleDialog, setVisibleDialog] = useState(null)
  const signingOut = useBackendMutation(signOut)
  const deletion = useBackendMutation(deleteAccount)
  const closeDialog = () => setVisibleDialog(null)

  return (
    <>
      <ListRow label={t('account.signIn.email')} description={user.email} />
      <ListRow label={t('account.displayName')} description={user.displayName ?? t('account.settings.nameNotSet')} hasChevron onPress={() => setVisibleDialog('name')} />
      <ListRow label={t('account.settings.signOut')} onPress={() => setVisibleDialog('signOut')} />
      <ListRow label={t('account.settings.delete')} isDanger hasDivider={false} onPress={() => setVisibleDialog('delete')} />
      <DisplayNameDialog isVisible={visibleDialog === 'name'} onClose={closeDialog} />
      <ConfirmedActionDialog
        isVisible={visibleDialog === 'signOut'}
        title={t('account.settings.signOutTitle')}
        message={t('account.settings.signOutMessage')}
        confirmLabel={t('account.settings.signOut')}
        mutation={signingOut}
        onClose={closeDialog}
      />
      <ConfirmedActionDialog
        isVisible={visibleDialog === 'delete'}
        title={t('account.settings.deleteTitle')}
        message={t('account.settings.deleteMessage')}
        confirmLabel={t('account.settings.delete')}
        mutation={deletion}
        onClose={closeDialog}
      />
    </>
  )
}

export function AccountSection () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { backend } = useServices()
  const user = useSelector(selectUser)

  function renderRows () {
    if (!backend.isConfigured) return <ListRow label={t('account.unavailableTitle')} description={t('account.errors.notConfigured')} hasDivider={false} />
    if (user) return <SignedInRows user={user} />
    return <ListRow label={t('account.signIn.title')} description={t('account.signIn.onlyForSharing')} hasChevron hasDivider={false} onPress={() => navigate(paths.signIn())} />
  }

  return <FramedSection label={t('account.settings.title')} contentStyle={styles.content}>{renderRows()}</FramedSection>
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs }
})
