// The state of the display name form, which sign-in and Settings both show.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { setDisplayName } from '#src/actions/account.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { selectUser } from '#src/store/account.js'

import { useBackendMutation } from './useBackendAction.js'

export function useDisplayNameForm ({ onSaved }) {
  const { t } = useTranslation()
  const user = useSelector(selectUser)
  const [name, setName] = useState(user?.displayName ?? '')
  const saving = useBackendMutation(setDisplayName)

  function submitName () {
    if (!saving.isPending) saving.mutate({ displayName: name }, { onSuccess: () => onSaved() })
  }

  const fieldProps = {
    label: t('account.displayName'),
    value: name,
    error: saving.error && getErrorMessage(t, saving.error),
    onChangeText: setName,
    onSubmitEditing: submitName,
    autoFocus: true,
    autoComplete: 'nickname',
    returnKeyType: 'done',
    submitBehavior: 'submit'
  }
  return { fieldProps, submitName, isSaving: saving.isPending }
}
