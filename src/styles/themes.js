// The react-native-paper themes: square, flat and monospace, with the app's own roles added.

import { MD3DarkTheme, MD3LightTheme, configureFonts } from 'react-native-paper'
import { darkColors, displayColors, lightColors } from './colorRoles.js'
import { darkClipColors, lightClipColors } from './palette.js'
import { fontFamilies } from './typography.js'

const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 } })

function createTheme ({ baseTheme, colors, clipColors, isDisplay = false }) {
  const { surface } = colors
  return {
    ...baseTheme,
    roundness: 0,
    fonts,
    clipColors,
    isDisplay,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      elevation: { level0: 'transparent', level1: surface, level2: surface, level3: surface, level4: surface, level5: surface }
    }
  }
}

export const lightTheme = createTheme({ baseTheme: MD3LightTheme, colors: lightColors, clipColors: lightClipColors })

export const darkTheme = createTheme({ baseTheme: MD3DarkTheme, colors: darkColors, clipColors: darkClipColors })

export const displayTheme = createTheme({ baseTheme: MD3DarkTheme, colors: displayColors, clipColors: darkClipColors, isDisplay: true })
