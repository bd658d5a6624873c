// One option of a vertical list of exclusive choices.

import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { ListRow } from './ListRow.jsx'

export function RadioRow ({ isSelected, isDisabled = false, ...rowProps }) {
  const { colors } = useAppTheme()
  const color = isDisabled ? colors.onSurfaceDisabled : colors.onSurface
  const indicator = (
    <View style={[styles.box, { borderColor: color }]}>
      {isSelected && <View style={[styles.mark, { backgroundColor: color }]} />}
    </View>
  )

  return <ListRow role='radio' aria-checked={isSelected} isBold={isSelected} isDisabled={isDisabled} leading={indicator} {...rowProps} />
}

const styles = StyleSheet.create({
  box: { width: 18, height: 18, padding: 3, borderWidth: 1 },
  mark: { flex: 1 }
})
