// Sign-in, step 2: the mailed code. The sixth digit submits it.

import { SIGN_IN_CODE_LENGTH } from '@riffatlas/functions/shared/account.js'
import { useState } from 'react'
import { Trans, useTranslation } from 'react-i18next'

import { requestSignInCode, verifySignInCode } from '#src/actions/account.js'
import { Banner } from '#src/components/common/Banner.jsx'
import { Button } from '#src/components/common/Button.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useBackendMutation } from '#src/hooks/useBackendAction.js'

import { ButtonColumn } from './ButtonColumn.jsx'
import { CodeField } from './CodeField.jsx'
import { FormIntro } from './FormIntro.jsx'
import { describeSignInError } from './signInErrors.js'

const UNUSABLE_CODE_ERRORS = ['account.codeExpired', 'account.codeLocked']

export function CodeStep ({ email, onSignedIn }) {
  const { t } = useTranslation()
  const [code, setCode] = useState('')
  const verification = useBackendMutation(verifySignInCode)
  const resending = useBackendMutation(requestSignInCode)
  const { connectionMessage, fieldMessage } = describeSignInError(t, verification.error ?? resending.error)
  const isBusy = verification.isPending || resending.isPending
  const needsNewCode = UNUSABLE_CODE_ERRORS.includes(verification.error?.code)

  function submitCode (submittedCode) {
    if (isBusy) return
    resending.reset()
    verification.mutate({ email, code: submittedCode }, { onSuccess: (user) => onSignedIn(user) })
  }

  function changeCode (nextCode) {
    if (nextCode === code || verification.isPending) return
    setCode(nextCode)
    verification.reset()
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode)
  }

  function resendCode () {
    verification.reset()
    resending.mutate({ email }, { onSuccess: () => setCode('') })
  }

  return (
    <>
      <FormIntro label={t('account.signIn.step', { stepNumber: 2 })} title={t('account.signIn.codeTitle')}>
        <Trans i18nKey='account.signIn.codeMessage' values={{ email }} components={{ address: <Text variant='bodyLarge' /> }} />
      </FormIntro>
      <CodeField label={t('account.signIn.code')} value={code} error={fieldMessage} onChange={changeCode} onSubmit={() => submitCode(code)} />
      {connectionMessage ? <Banner message={connectionMessage} /> : null}
      {resending.isSuccess && <Banner tone='info' message={t('account.signIn.codeResent')} />}
      <ButtonColumn>
        <Button
          variant='primary'
          label={connectionMessage && verification.error ? t('common.retry') : t('account.signIn.title')}
          isLoading={verification.isPending}
          isDisabled={needsNewCode || resending.isPending}
          onPress={() => submitCode(code)}
        />
        <Button
          variant={needsNewCode ? 'primary' : 'outlined'}
          label={t('account.signIn.resendCode')}
          isLoading={resending.isPending}
          isDisabled={verification.isPending}
          onPress={resendCode}
        />
      </ButtonColumn>
      <Text variant='meta'>{t('account.signIn.onlyForSharing')}</Text>
    </>
  )
}
