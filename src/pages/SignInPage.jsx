// Sign-in by mailed code, then a display name for a new account. It ends on the previous screen.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CodeStep } from '#src/components/account/CodeStep.jsx'
import { EmailStep } from '#src/components/account/EmailStep.jsx'
import { FormPage } from '#src/components/account/FormPage.jsx'
import { NameStep } from '#src/components/account/NameStep.jsx'
import { SharingUnavailablePage } from '#src/components/account/SharingUnavailablePage.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useServices } from '#src/hooks/useServices.js'

export function SignInPage () {
  const { t } = useTranslation()
  const goBack = useGoBack()
  const { backend } = useServices()
  const [step, setStep] = useState('email')
  const [email, setEmail] = useState('')
  const title = t('account.signIn.title')

  const leaveStep = step === 'code' ? () => setStep('email') : goBack

  function showCodeStep (normalizedEmail) {
    setEmail(normalizedEmail)
    setStep('code')
  }

  if (!backend.isConfigured) return <SharingUnavailablePage header={<PageHeader title={title} onBack={goBack} />} />
  return (
    <FormPage title={title} onBack={leaveStep}>
      {step === 'email' && <EmailStep initialEmail={email} onCodeSent={showCodeStep} />}
      {step === 'code' && <CodeStep email={email} onSignedIn={(user) => user.displayName ? goBack() : setStep('name')} />}
      {step === 'name' && <NameStep onDone={() => goBack()} />}
    </FormPage>
  )
}
