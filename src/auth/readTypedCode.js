// Decides what the sign-in code field holds after a keystroke, a paste or an autofill.

import { SIGN_IN_CODE_LENGTH } from '@riffatlas/functions/shared/account.js'

const WHOLE_CODE_PATTERN = new RegExp(`(?:^|\\D)(\\d{${SIGN_IN_CODE_LENGTH}})(?!\\d)`)

const extractDigits = (text) => text.normalize('NFKC').replace(/\D/g, '')

/** A pasted code replaces the field's content, and so does typing into a full field. */
export function readTypedCode ({ previousCode, text }) {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text
  const insertedDigits = WHOLE_CODE_PATTERN.exec(insertedText.normalize('NFKC'))?.[1] ?? extractDigits(insertedText)
  const isReplacement = insertedDigits.length >= SIGN_IN_CODE_LENGTH || (previousCode.length === SIGN_IN_CODE_LENGTH && insertedDigits !== '')
  return (isReplacement ? insertedDigits : extractDigits(text)).slice(0, SIGN_IN_CODE_LENGTH)
}
