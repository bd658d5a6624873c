// The light or dark theme that the settings and the system select.

import { useColorScheme } from 'react-native'
import { useSelector } from 'react-redux'
import { darkTheme, lightTheme } from '#src/styles/themes.js'

export function usePageTheme () {
  const themeSetting = useSelector((state) => state.settings.theme)
  const systemScheme = useColorScheme()
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting
  return scheme === 'dark' ? darkTheme : lightTheme
}
