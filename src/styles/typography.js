// Font families and text variants. A family name is both the font's PostScript name (iOS)
// and its file name (Android), so a weight is selected by family and never by fontWeight.

export const fontFamilies = {
  regular: 'CommitMono-400Regular',
  bold: 'CommitMono-700Regular',
  display: 'DepartureMono-Regular',
  japaneseRegular: 'MPLUS1Code-Regular',
  japaneseBold: 'MPLUS1Code-Bold'
}

export const MAX_FONT_SCALE = 2
// For text that does not scroll and takes its space from the page's content.
export const MAX_PINNED_FONT_SCALE = 1.5

// CJK punctuation, kana, ideographs and full-width forms.
const JAPANESE_PATTERN = /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef]/

// Large variants have a lower maxFontScale: they are legible already and must fit a 320-point screen.
export const textVariants = {
  title: { fontSize: 17, lineHeight: 22, isBold: true },
  subtitle: { fontSize: 15, lineHeight: 20, isBold: true },
  bodyLarge: { fontSize: 15, lineHeight: 21 },
  body: { fontSize: 14, lineHeight: 20 },
  bodySmall: { fontSize: 13, lineHeight: 18 },
  meta: { fontSize: 12, lineHeight: 16, isMuted: true },
  caption: { fontSize: 11, lineHeight: 15, isMuted: true },
  label: { fontSize: 11, lineHeight: 16, letterSpacing: 0.6, isUppercase: true, isMuted: true },
  button: { fontSize: 13, lineHeight: 18, letterSpacing: 0.5, isUppercase: true, isBold: true },
  buttonSmall: { fontSize: 12, lineHeight: 16, letterSpacing: 0.2, isUppercase: true, isBold: true },
  displayLabel: { fontSize: 13, lineHeight: 18, isDisplay: true, isUppercase: true, maxFontScale: 1.6 },
  displaySmall: { fontSize: 16.5, lineHeight: 22, isDisplay: true, maxFontScale: 1.6 },
  readout: { fontSize: 22, lineHeight: 28, isDisplay: true, maxFontScale: 1.3 },
  headline: { fontSize: 22, lineHeight: 30, isDisplay: true, isUppercase: true, maxFontScale: 1.5 },
  display: { fontSize: 33, lineHeight: 42, isDisplay: true, maxFontScale: 1.2 },
  displayLarge: { fontSize: 44, lineHeight: 56, isDisplay: true, maxFontScale: 1 },
  timer: { fontSize: 66, lineHeight: 84, isDisplay: true, maxFontScale: 1 }
}

export const isJapaneseText = (text) => JAPANESE_PATTERN.test(text)

function getFontFamily ({ text, isDisplay, isBold }) {
  if (isJapaneseText(text)) return isBold || isDisplay ? fontFamilies.japaneseBold : fontFamilies.japaneseRegular
  if (isDisplay) return fontFamilies.display
  return isBold ? fontFamilies.bold : fontFamilies.regular
}

export function getTextStyle ({ variant = 'body', text = '', isBold }) {
  const definition = textVariants[variant]
  if (!definition) throw new RangeError(`variant must be one of ${Object.keys(textVariants).join(', ')}, got ${variant}`)
  return {
    fontFamily: getFontFamily({ text, isDisplay: definition.isDisplay, isBold: isBold ?? definition.isBold }),
    fontSize: definition.fontSize,
    lineHeight: definition.lineHeight,
    letterSpacing: definition.letterSpacing ?? 0,
    textTransform: definition.isUppercase ? 'uppercase' : 'none',
    includeFontPadding: false
  }
}

// Single-line inputs omit lineHeight, which shifts their text off centre on iOS.
export function getInputTextStyle ({ variant, text }) {
  const { fontFamily, fontSize } = getTextStyle({ variant, text })
  return { fontFamily, fontSize, includeFontPadding: false }
}
