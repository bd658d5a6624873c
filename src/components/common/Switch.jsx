// A switch without visible text, for rows that have other controls.

import { StyleSheet } from 'react-native'
import { TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'
import { SwitchTrack } from './SwitchTrack.jsx'
import { Touchable } from './Touchable.jsx'

export function Switch ({ label, value, onChange, isDisabled = false, style, testID }) {
  return (
    <Touchable role='switch' label={label} aria-checked={value} isDisabled={isDisabled} onPress={() => onChange(!value)} testID={testID} style={[styles.target, style]}>
      <SwitchTrack value={value} isDisabled={isDisabled} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'flex-end', justifyContent: 'center' }
})
