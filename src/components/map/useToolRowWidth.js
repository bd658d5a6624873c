// The screen's width relative to the size of tool labels, for laying tools out so that no word breaks.

import { useWindowDimensions } from 'react-native'

// A ToolButton's label grows no further than this.
const MAX_LABEL_SCALE = 1.3

export function useToolRowWidth () {
  const { width, fontScale } = useWindowDimensions()
  return width / Math.min(fontScale, MAX_LABEL_SCALE)
}
