// Asks for the name of a project or a clip. A tap on the scrim does not close it, so typed text is not lost.

import { MAX_NAME_LENGTH, nameSchema } from '@riffatlas/functions/shared/entities.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from './Dialog.jsx'
import { DialogActions } from './DialogActions.jsx'
import { TextField } from './TextField.jsx'

function getNameError ({ t, name }) {
  if (nameSchema.safeParse(name).success) return null
  return name.trim() === '' ? t('common.nameRequired') : t('common.nameTooLong', { maximum: MAX_NAME_LENGTH })
}

// The text is state of this component, inside the portal: a value passed through the portal arrives
// one render late, which interrupts Japanese input composition.
function NameForm ({ label, initialName = '', placeholder, confirmLabel, onSubmit, onCancel }) {
  const { t } = useTranslation()
  const [name, setName] = useState(initialName)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const [isSubmitting, setIsSubmitting] = useState(false)
  const error = getNameError({ t, name })

  async function submitName () {
    setHasSubmitted(true)
    if (error || isSubmitting) return
    setIsSubmitting(true)
    try {
      await onSubmit(nameSchema.parse(name))
    } finally {
      setIsSubmitting(false)
    }
  }

  return (
    <>
      <TextField
        label={label ?? t('common.name')}
        value={name}
        placeholder={placeholder}
        onChangeText={setName}
        onSubmitEditing={submitName}
        error={hasSubmitted || name.trim() !== '' ? error : null}
        autoFocus
        selectTextOnFocus
        returnKeyType='done'
        submitBehavior='submit'
      />
      <DialogActions
        actions={[
          { label: confirmLabel ?? t('common.save'), isLoading: isSubmitting, onPress: submitName },
          { label: t('common.cancel'), onPress: onCancel }
        ]}
      />
    </>
  )
}

export function NameDialog ({ isVisible, title, onCancel, testID, ...formProps }) {
  return (
    <Dialog isVisible={isVisible} title={title} onDismiss={onCancel} isScrimDismissable={false} testID={testID}>
      <NameForm onCancel={onCancel} {...formProps} />
    </Dialog>
  )
}
