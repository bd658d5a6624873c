// Takes an invite code, an invite link or a whole pasted message.

import { inviteCodeSchema } from '@riffatlas/functions/shared/account.js'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '#src/components/common/Button.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { TextField } from '#src/components/common/TextField.jsx'
import { useServices } from '#src/hooks/useServices.js'

import { FormIntro } from './FormIntro.jsx'

export function InviteCodeForm ({ initialText = '', initialError = null, onSubmit }) {
  const { t } = useTranslation()
  const { platform } = useServices()
  const [text, setText] = useState(initialText)
  const [error, setError] = useState(initialError)

  function changeText (nextText) {
    setText(nextText)
    setError(null)
  }

  function submitText (submittedText) {
    const { data: code } = inviteCodeSchema.safeParse(submittedText)
    if (code) onSubmit(code)
    else setError(t('account.join.codeInvalid'))
  }

  async function pasteText () {
    const clipboardText = await platform.clipboard.getText()
    if (inviteCodeSchema.safeParse(clipboardText).success) submitText(clipboardText)
    else setError(t('account.join.clipboardInvalid'))
  }

  return (
    <>
      <FormIntro label={t('account.invite.title')} title={t('account.join.formTitle')}>{t('account.join.formMessage')}</FormIntro>
      <TextField
        label={t('account.join.code')}
        value={text}
        error={error}
        trailing={<IconButton icon={ClipboardPaste} label={t('common.paste')} onPress={pasteText} />}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
        autoFocus
        autoCapitalize='characters'
        autoComplete='off'
        autoCorrect={false}
        keyboardType='ascii-capable'
        returnKeyType='go'
        submitBehavior='submit'
      />
      <Button variant='primary' label={t('account.join.continue')} onPress={() => submitText(text)} />
    </>
  )
}
