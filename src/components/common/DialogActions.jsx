// A dialog's buttons, stacked at full width. The first is the main action unless it names a variant.

import { StyleSheet, View } from 'react-native'
import { spacing } from '#src/styles/metrics.js'
import { Button } from './Button.jsx'

export function DialogActions ({ actions }) {
  return (
    <View style={styles.actions}>
      {actions.map(({ onPress, ...buttonProps }, index) => (
        <Button key={index} variant={index === 0 ? 'primary' : 'outlined'} onPress={() => onPress()} {...buttonProps} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.md, gap: spacing.md }
})
