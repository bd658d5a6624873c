// Renders its children for a signed-in user, and otherwise a page that says what is missing.

import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button } from '#src/components/common/Button.jsx'
import { EmptyState } from '#src/components/common/EmptyState.jsx'
import { LoadingState } from '#src/components/common/LoadingState.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { useServices } from '#src/hooks/useServices.js'
import { paths } from '#src/paths.js'
import { selectAccountStatus } from '#src/store/account.js'

import { SharingUnavailablePage } from './SharingUnavailablePage.jsx'

export function AccountGate ({ header, title, message, children }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { backend } = useServices()
  const status = useSelector(selectAccountStatus)

  if (!backend.isConfigured) return <SharingUnavailablePage header={header} />
  if (status === 'signedIn') return children
  if (status === 'restoring') return <Page header={header}><LoadingState label={t('common.loading')} /></Page>
  return (
    <Page header={header}>
      <EmptyState icon={Users} title={title} message={message}>
        <Button variant='primary' label={t('account.signIn.title')} onPress={() => navigate(paths.signIn())} />
      </EmptyState>
    </Page>
  )
}
