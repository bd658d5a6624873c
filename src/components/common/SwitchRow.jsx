// A labelled switch. The whole row is the control.

import { ListRow } from './ListRow.jsx'
import { SwitchTrack } from './SwitchTrack.jsx'

export function SwitchRow ({ value, onChange, isDisabled = false, hasDivider = false, ...rowProps }) {
  return (
    <ListRow
      role='switch'
      aria-checked={value}
      onPress={() => onChange(!value)}
      isDisabled={isDisabled}
      hasDivider={hasDivider}
      accessory={<SwitchTrack value={value} isDisabled={isDisabled} />}
      {...rowProps}
    />
  )
}
