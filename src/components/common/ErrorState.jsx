// Fills an area whose content failed to load, and offers a retry.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { Button } from './Button.jsx'
import { EmptyState } from './EmptyState.jsx'

export function ErrorState ({ title, icon = TriangleAlert, onRetry, children, ...stateProps }) {
  const { t } = useTranslation()

  return (
    <EmptyState title={title ?? t('common.errorTitle')} icon={icon} {...stateProps}>
      {onRetry ? <Button variant='primary' label={t('common.retry')} onPress={() => onRetry()} /> : null}
      {children}
    </EmptyState>
  )
}
