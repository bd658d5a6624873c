// After a first sign-in: the name that collaborators see.

import { useTranslation } from 'react-i18next'

import { Button } from '#src/components/common/Button.jsx'
import { TextField } from '#src/components/common/TextField.jsx'
import { useDisplayNameForm } from '#src/hooks/useDisplayNameForm.js'

import { ButtonColumn } from './ButtonColumn.jsx'
import { FormIntro } from './FormIntro.jsx'

export function NameStep ({ onDone }) {
  const { t } = useTranslation()
  const { fieldProps, submitName, isSaving } = useDisplayNameForm({ onSaved: onDone })

  return (
    <>
      <FormIntro label={t('account.signIn.signedIn')} title={t('account.signIn.nameTitle')}>{t('account.signIn.nameMessage')}</FormIntro>
      <TextField {...fieldProps} />
      <ButtonColumn>
        <Button variant='primary' label={t('common.save')} isLoading={isSaving} onPress={submitName} />
        <Button variant='text' label={t('common.notNow')} onPress={onDone} />
      </ButtonColumn>
    </>
  )
}
