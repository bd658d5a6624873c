// The screen's width relative to the size of tool labels, for laying tools out so that no word breaks.

import { useWindowDimensions } from 'react-native'
import { MAX_LABEL_SCALE } from '#src/components/common/ToolButton.jsx'

export function useToolRowWidth () {
  const { width, fontScale } = useWindowDimensions()
  return width / Math.min(fontScale, MAX_LABEL_SCALE)
}
