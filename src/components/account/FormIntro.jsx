// The label, headline and explanation above a form.

import { StyleSheet, View } from 'react-native'

import { Text } from '#src/components/common/Text.jsx'
import { spacing } from '#src/styles/metrics.js'

export function FormIntro ({ label, title, children }) {
  return (
    <View style={styles.intro}>
      <Text variant='label'>{label}</Text>
      <Text variant='headline'>{title}</Text>
      <Text variant='bodyLarge' color='onSurfaceVariant'>{children}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md }
})
