// Asks before an action that cannot be undone.

import { useTranslation } from 'react-i18next'
import { Dialog } from './Dialog.jsx'

export function ConfirmDialog ({ confirmLabel, cancelLabel, isDestructive = false, isLoading = false, onConfirm, onCancel, ...dialogProps }) {
  const { t } = useTranslation()
  const actions = [
    { label: confirmLabel, variant: isDestructive ? 'danger' : 'primary', isLoading, onPress: onConfirm },
    { label: cancelLabel ?? t('common.cancel'), isDisabled: isLoading, onPress: onCancel }
  ]

  return <Dialog onDismiss={isLoading ? undefined : onCancel} actions={actions} {...dialogProps} />
}
