// All text of the app. Selects the Japanese font from the content, so a Japanese name is correct in the English interface.

import { Text as NativeText } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { withOpacity } from '#src/styles/colorUtilities.js'
import { MAX_FONT_SCALE, getTextStyle, isJapaneseText, textVariants } from '#src/styles/typography.js'

function getOwnText (children) {
  if (Array.isArray(children)) return children.map(getOwnText).join('')
  return typeof children === 'string' ? children : ''
}

// M PLUS 1 Code draws the Latin middle dot against the next character, so Japanese text gets its own separator.
const localizeSeparators = (children) => typeof children === 'string' && isJapaneseText(children) ? children.replaceAll(' · ', '・') : children

export function Text ({ variant = 'body', color, isBold, isGlowing = false, align, style, children, ...textProps }) {
  const { colors } = useAppTheme()
  const textStyle = getTextStyle({ variant, text: getOwnText(children), isBold })
  const { isMuted, maxFontScale = MAX_FONT_SCALE } = textVariants[variant]
  const colorName = color ?? (isMuted ? 'onSurfaceVariant' : 'onSurface')
  const glowStyle = isGlowing && {
    textShadowColor: withOpacity(colors.primary, 0.55),
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: Math.min(textStyle.fontSize / 2.5, 14)
  }

  return (
    <NativeText
      role={variant === 'headline' ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontScale}
      style={[textStyle, { color: colors[colorName] ?? colorName, textAlign: align }, glowStyle, style]}
      {...textProps}
    >
      {localizeSeparators(children)}
    </NativeText>
  )
}
