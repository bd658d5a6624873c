// Accessibility rules that the base controls share.

export function assertLabel (componentName, label) {
  if (!label) throw new TypeError(`${componentName} requires a non-empty label, got ${JSON.stringify(label)}`)
}

export function getAccessibleName ({ t, label, isLocked }) {
  return isLocked ? t('common.lockedName', { name: label }) : label
}

// React Native reads aria-selected on a button; browsers read aria-pressed.
export function getToggleProps (isSelected) {
  return isSelected === undefined ? {} : { 'aria-selected': isSelected, 'aria-pressed': isSelected }
}
