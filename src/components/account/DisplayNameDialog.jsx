// Changes the name that collaborators see.

import { useTranslation } from 'react-i18next'

import { Dialog } from '#src/components/common/Dialog.jsx'
import { DialogActions } from '#src/components/common/DialogActions.jsx'
import { TextField } from '#src/components/common/TextField.jsx'
import { useDisplayNameForm } from '#src/hooks/useDisplayNameForm.js'

function DisplayNameForm ({ onClose }) {
  const { t } = useTranslation()
  const { fieldProps, submitName, isSaving } = useDisplayNameForm({ onSaved: onClose })

  return (
    <>
      <TextField {...fieldProps} isLabelVisible={false} hint={t('account.signIn.nameMessage')} selectTextOnFocus />
      <DialogActions actions={[{ label: t('common.save'), isLoading: isSaving, onPress: submitName }, { label: t('common.cancel'), onPress: onClose }]} />
    </>
  )
}

export function DisplayNameDialog ({ isVisible, onClose }) {
  const { t } = useTranslation()

  return (
    <Dialog isVisible={isVisible} title={t('account.displayName')} onDismiss={onClose} isScrimDismissable={false}>
      <DisplayNameForm onClose={onClose} />
    </Dialog>
  )
}
