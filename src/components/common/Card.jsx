// A flat surface with a hairline border.

import { StyleSheet, View } from 'react-native'
import { Card as PaperCard } from 'react-native-paper'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, spacing } from '#src/styles/metrics.js'

// Paper adds layout props to its direct children; this component keeps them from the caller's children.
function CardBody ({ style, children }) {
  return <View style={[styles.body, style]}>{children}</View>
}

export function Card ({ children, contentStyle, style, testID }) {
  const { colors } = useAppTheme()

  return (
    <PaperCard mode='contained' testID={testID} style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}>
      <CardBody style={contentStyle}>{children}</CardBody>
    </PaperCard>
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: BORDER_WIDTH },
  body: { padding: spacing.lg }
})
