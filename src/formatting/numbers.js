// Reads a number as people type it: with spaces, in full-width characters, or with a decimal comma.

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/

/** Returns null when `text` is not a decimal number. */
export function parseNumber (text) {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/^[−ー]/, '-')
    .replace(/,(?=\d{3}(\D|$))/g, '')
    .replace(/[,。]/, '.')
  return NUMBER_PATTERN.test(normalizedText) ? Number(normalizedText) : null
}
