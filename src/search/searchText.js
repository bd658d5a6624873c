// Text matching that ignores case, accents, character width and hiragana versus katakana.

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60

/** Voicing marks are recomposed, so that か does not match が. */
export function normalizeSearchText (text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\u2018\u2019]/g, '\'')
    .replace(/[\u30a1-\u30f6]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
}

export const parseSearchTerms = (query) => normalizeSearchText(query).split(/\s+/).filter(Boolean)

export const containsTerms = (normalizedText, terms) => terms.every((term) => normalizedText.includes(term))

/** Returns the first line of `text` that contains one of `terms`. */
export function findMatchingLine (text, terms) {
  return text.split('\n').find((line) => terms.some((term) => normalizeSearchText(line).includes(term)))?.trim()
}
