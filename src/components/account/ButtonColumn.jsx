// Full-width buttons, one above the other.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#src/styles/metrics.js'

export function ButtonColumn ({ children }) {
  return <View style={styles.column}>{children}</View>
}

const styles = StyleSheet.create({
  column: { gap: spacing.md }
})
