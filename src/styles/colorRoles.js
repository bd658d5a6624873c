// The colour roles of the light theme, the dark theme and the display panel. All three have the same keys.

import { withOpacity } from './colorUtilities.js'
import { ACCENT, ON_ACCENT, SHADOW, darkPalette, displayPalette, lightPalette } from './palette.js'

function createColorRoles (palette) {
  return {
    ...palette,
    primary: ACCENT,
    onPrimary: ON_ACCENT,
    primaryContainer: withOpacity(ACCENT, 0.12),
    primaryMuted: withOpacity(ACCENT, 0.35),
    pressed: withOpacity(palette.onSurface, 0.12),
    shadow: withOpacity(SHADOW, 0.22)
  }
}

export const lightColors = createColorRoles(lightPalette)

export const darkColors = createColorRoles(darkPalette)

export const displayColors = createColorRoles({
  background: displayPalette.gradientMiddle,
  surface: displayPalette.gradientCenter,
  surfaceVariant: displayPalette.gradientEdge,
  onSurface: ACCENT,
  onSurfaceVariant: displayPalette.secondaryText,
  onSurfaceDisabled: withOpacity(ACCENT, 0.35),
  outline: withOpacity(ACCENT, 0.55),
  outlineVariant: withOpacity(ACCENT, 0.25),
  divider: withOpacity(ACCENT, 0.16),
  primaryText: ACCENT,
  selected: withOpacity(ACCENT, 0.12),
  onSelected: ACCENT,
  error: ACCENT,
  errorContainer: displayPalette.gradientCenter,
  warning: ACCENT,
  warningContainer: displayPalette.gradientCenter,
  success: ACCENT,
  playhead: displayPalette.playhead,
  backdrop: darkPalette.backdrop
})
