// Replaces the router when the stored data cannot be opened.

import { useTranslation } from 'react-i18next'
import { ErrorState } from '#src/components/common/ErrorState.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { AppError } from '#src/errors.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'

export function LaunchErrorScreen ({ error, onRetry }) {
  const { t } = useTranslation()
  const message = error instanceof AppError ? getErrorMessage(t, error) : t('common.launchErrorMessage')

  return (
    <Page>
      <ErrorState title={t('common.launchErrorTitle')} message={message} onRetry={error.code === 'project.newerFormat' ? undefined : onRetry} />
    </Page>
  )
}
