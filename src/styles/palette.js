// Every colour literal of the app. Components read them as roles through the theme.

export const ACCENT = '#ff492f'
export const ON_ACCENT = '#120a06'
export const SHADOW = '#000000'

export const lightPalette = {
  background: '#f7f7f4',
  surface: '#fbfaf7',
  surfaceVariant: '#eee2d5',
  onSurface: '#23211d',
  onSurfaceVariant: '#6b6661',
  onSurfaceDisabled: '#b0aca4',
  outline: '#8f877b',
  outlineVariant: '#d6cfc3',
  divider: '#e7e2d9',
  primaryText: '#c92c12',
  selected: '#4a3520',
  onSelected: '#fbfaf7',
  error: '#b92f26',
  errorContainer: '#f9e4df',
  warning: '#7a5400',
  warningContainer: '#f6ebcf',
  success: '#247542',
  playhead: ACCENT,
  backdrop: '#17141166'
}

export const darkPalette = {
  background: '#171411',
  surface: '#221e1a',
  surfaceVariant: '#0f0d0b',
  onSurface: '#f1ece3',
  onSurfaceVariant: '#a8a095',
  onSurfaceDisabled: '#655e55',
  outline: '#7a7064',
  outlineVariant: '#3d372f',
  divider: '#322d27',
  primaryText: '#ff6a52',
  selected: '#eee2d5',
  onSelected: '#23211d',
  error: '#ff8f85',
  errorContainer: '#3a1b17',
  warning: '#e8c063',
  warningContainer: '#33280f',
  success: '#74c992',
  playhead: ACCENT,
  backdrop: '#000000a6'
}

export const displayPalette = {
  gradientCenter: '#1c0f09',
  gradientMiddle: '#120a06',
  gradientEdge: '#0a0604',
  secondaryText: '#e0664f',
  playhead: '#ffd9cf'
}

export const lightClipColors = {
  orange: '#b4532a',
  yellow: '#9a7410',
  green: '#5f7f2e',
  teal: '#21807a',
  blue: '#34689f',
  purple: '#7157a3',
  pink: '#a8456f',
  gray: '#6b6661'
}

export const darkClipColors = {
  orange: '#e58a5f',
  yellow: '#d6b04a',
  green: '#9dbd66',
  teal: '#5cc0b8',
  blue: '#77a9e0',
  purple: '#ad96dd',
  pink: '#e286ae',
  gray: '#a8a095'
}
