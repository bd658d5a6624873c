// What the sharing screens show in a build that has no backend configuration.

import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '#src/components/common/EmptyState.jsx'
import { Page } from '#src/components/common/Page.jsx'

export function SharingUnavailablePage ({ header }) {
  const { t } = useTranslation()

  return (
    <Page header={header}>
      <EmptyState icon={CloudOff} title={t('account.unavailableTitle')} message={t('account.errors.notConfigured')} />
    </Page>
  )
}
