// Confirms a destructive action and runs it. A failure is shown in the dialog, which stays open for a retry.

import { useTranslation } from 'react-i18next'

import { Dialog } from '#src/components/common/Dialog.jsx'
import { FieldError } from '#src/components/common/FieldError.jsx'
import { getErrorMessage } from '#src/i18n/errorMessages.js'

/** `mutation` comes from useBackendMutation. */
export function ConfirmedActionDialog ({ isVisible, title, message, confirmLabel, mutation, parameters, onClose }) {
  const { t } = useTranslation()

  function closeDialog () {
    onClose()
    mutation.reset()
  }

  const actions = [
    { label: confirmLabel, variant: 'danger', isLoading: mutation.isPending, onPress: () => mutation.mutate(parameters, { onSuccess: () => onClose() }) },
    { label: t('common.cancel'), isDisabled: mutation.isPending, onPress: closeDialog }
  ]

  return (
    <Dialog isVisible={isVisible} title={title} message={message} actions={actions} onDismiss={mutation.isPending ? undefined : closeDialog}>
      {mutation.error ? <FieldError message={getErrorMessage(t, mutation.error)} /> : null}
    </Dialog>
  )
}
