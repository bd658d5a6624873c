// Sign-in, step 1: the address that receives the code.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { requestSignInCode } from '#src/actions/account.js'
import { Banner } from '#src/components/common/Banner.jsx'
import { Button } from '#src/components/common/Button.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { TextField } from '#src/components/common/TextField.jsx'
import { useBackendMutation } from '#src/hooks/useBackendAction.js'

import { FormIntro } from './FormIntro.jsx'
import { describeSignInError } from './signInErrors.js'

export function EmailStep ({ initialEmail, onCodeSent }) {
  const { t } = useTranslation()
  const [email, setEmail] = useState(initialEmail)
  const request = useBackendMutation(requestSignInCode)
  const { connectionMessage, fieldMessage } = describeSignInError(t, request.error)

  function submitEmail () {
    if (!request.isPending) request.mutate({ email }, { onSuccess: (result) => onCodeSent(result.email) })
  }

  function changeEmail (text) {
    setEmail(text)
    if (fieldMessage) request.reset()
  }

  return (
    <>
      <FormIntro label={t('account.signIn.step', { stepNumber: 1 })} title={t('account.signIn.emailTitle')}>{t('account.signIn.emailMessage')}</FormIntro>
      <TextField
        label={t('account.signIn.email')}
        value={email}
        placeholder='you@example.com'
        error={fieldMessage}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        autoFocus
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='send'
        submitBehavior='submit'
      />
      {connectionMessage ? <Banner message={connectionMessage} /> : null}
      <Button variant='primary' label={connectionMessage ? t('common.retry') : t('account.signIn.sendCode')} isLoading={request.isPending} onPress={submitEmail} />
      <Text variant='meta'>{t('account.signIn.onlyForSharing')}</Text>
    </>
  )
}
