import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { ErrorState } from './ErrorState.jsx'
import { LoadingState } from './LoadingState.jsx'

/** Shows the loading or error state of a `useLoad` query, and `children` once it has succeeded. */
export function LoadedContent ({ query, children }) {
  const { t } = useTranslation()
  if (query.error) return <ErrorState title={t('home.loadFailed')} message={getErrorMessage(t, query.error)} onRetry={() => query.refetch()} />
  return query.isPending ? <LoadingState /> : children
}
