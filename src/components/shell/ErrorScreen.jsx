// Replaces a page that threw while rendering. Any navigation resets the router's error boundary.

import { useTranslation } from 'react-i18next'
import { useLocation, useNavigate } from 'react-router-native'
import { Button } from '#src/components/common/Button.jsx'
import { ErrorState } from '#src/components/common/ErrorState.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { paths } from '#src/paths.js'

export function ErrorScreen () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { pathname, search } = useLocation()

  return (
    <Page>
      <ErrorState message={t('common.crashMessage')} onRetry={() => navigate({ pathname, search }, { replace: true })}>
        {pathname !== paths.home() && <Button label={t('common.goToProjects')} onPress={() => navigate(paths.home(), { replace: true })} />}
      </ErrorState>
    </Page>
  )
}
