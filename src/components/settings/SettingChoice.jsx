import { useSelector } from 'react-redux'

import { updateSettings } from '#src/actions/settings.js'
import { SegmentedControl } from '#src/components/common/SegmentedControl.jsx'
import { useRunAction } from '#src/hooks/useRunAction.js'

/** A segmented control for the setting `name`, with one segment for each of `values`. */
export function SettingChoice ({ name, label, values, getLabel }) {
  const runAction = useRunAction()
  const value = useSelector((state) => state.settings[name])
  const options = values.map((optionValue) => ({ value: optionValue, label: getLabel(optionValue) }))

  return <SegmentedControl label={label} isLabelVisible options={options} value={value} onChange={(nextValue) => runAction(updateSettings, { [name]: nextValue })} />
}
