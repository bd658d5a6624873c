// Draws a lucide icon in a theme role. Icons are decorative: the enclosing control has the accessible name.

import { View } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'

const STROKE_WIDTH = 1.5

export function Icon ({ icon: Glyph, size = 20, color = 'onSurface', isFilled = false, style, testID }) {
  const { colors } = useAppTheme()
  const resolvedColor = colors[color] ?? color

  return (
    <View aria-hidden testID={testID} style={[{ width: size, height: size, pointerEvents: 'none' }, style]}>
      <Glyph size={size} color={resolvedColor} fill={isFilled ? resolvedColor : 'none'} strokeWidth={STROKE_WIDTH} />
    </View>
  )
}
