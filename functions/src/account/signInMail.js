// The sign-in mail. It is plain text and contains no user input.

import { SIGN_IN_CODE_LIFETIME_MS } from '../../shared/account.js'

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / 60_000

const TEMPLATES = {
  en: code => ({
    subject: `${code} is your Riff Atlas sign-in code`,
    text: `Your Riff Atlas sign-in code is ${code}

Enter it in the app within ${LIFETIME_MINUTES} minutes. It works once.

Didn't ask for this code? You can ignore this email. Nobody can sign in without it.
`
  }),
  ja: code => ({
    subject: `Riff Atlas の確認コード：${code}`,
    text: `Riff Atlas の確認コードは ${code} です。

${LIFETIME_MINUTES}分以内にアプリに入力してください。このコードは1回だけ使えます。

お心当たりがない場合は、このメールを破棄してください。コードがなければサインインされることはありません。
`
  })
}

export function createSignInMail ({ code, language }) {
  return TEMPLATES[language](code)
}
