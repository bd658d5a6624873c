// Names a clip after its file.

import { toValidName } from '#src/project/names.js'

// Only media extensions are removed, so that "Demo v1.2" and "Mr.Big" stay whole.
const EXTENSIONS_PATTERN = /(\s*\.(wav|wave|bwf|rf64|aac|adts|m4[abrv]|mp[34]|mov|qt|3gp)\s*)+$/i
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g

/** iOS reports names decomposed, so "ガ" arrives as two code points; NFC makes it the typed one. */
export function getClipName ({ fileName, fallbackName }) {
  const text = fileName.normalize('NFC').replace(INVISIBLE_PATTERN, '').replace(/\p{Cc}+/gu, ' ')
  return toValidName(text.replace(EXTENSIONS_PATTERN, ''), fallbackName)
}
