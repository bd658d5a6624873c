// A horizontal hairline.

import { View } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH } from '#src/styles/metrics.js'

export function Divider ({ style }) {
  const { colors } = useAppTheme()
  return <View style={[{ height: BORDER_WIDTH, backgroundColor: colors.divider }, style]} />
}
