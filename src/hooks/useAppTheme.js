// The theme at this point of the tree: the page's theme, or the display theme inside a DisplayPanel.

import { useTheme } from 'react-native-paper'

export function useAppTheme () {
  return useTheme()
}
