// A number that can be typed or stepped. Holding a button repeats the step.

import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { parseNumber } from '#src/formatting/numbers.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useStableCallback } from '#src/hooks/useStableCallback.js'
import { TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'
import { getInputTextStyle, textVariants } from '#src/styles/typography.js'
import { assertLabel } from './controlAccessibility.js'
import { IconButton } from './IconButton.jsx'
import { Text } from './Text.jsx'

const REPEAT_INTERVAL_MS = 80
const { maxFontScale } = textVariants.readout

export function Stepper ({ label, value, minimum, maximum, step = 1, unit, onChange, isDisabled = false, style, testID }) {
  assertLabel('Stepper', label)
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const [draftText, setDraftText] = useState(null)
  const [repeatDirection, setRepeatDirection] = useState(0)
  const text = draftText ?? String(value)
  const currentValue = parseNumber(text) ?? value

  function changeValue (nextValue) {
    const snappedValue = Number((Math.round(nextValue / step) * step).toFixed(6))
    const clampedValue = Math.min(maximum, Math.max(minimum, snappedValue))
    setDraftText(null)
    if (clampedValue !== value) onChange(clampedValue)
    if (clampedValue === minimum || clampedValue === maximum) setRepeatDirection(0)
  }

  // On a phone, pressing another control does not blur the field, and an unmounted field receives no blur event.
  const commitDraft = useStableCallback(() => {
    if (draftText !== null && !isDisabled) changeValue(currentValue)
  })
  useEffect(() => commitDraft, [commitDraft])
  useEffect(() => setDraftText(null), [value])

  const repeatStep = useStableCallback(() => changeValue(currentValue + repeatDirection * step))

  useEffect(() => {
    if (repeatDirection === 0 || isDisabled) return
    const interval = setInterval(repeatStep, REPEAT_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [repeatDirection, isDisabled, repeatStep])

  const getButtonProps = (direction) => ({
    iconSize: 20,
    onPress: () => changeValue(currentValue + direction * step),
    onLongPress: () => setRepeatDirection(direction),
    onPressOut: () => setRepeatDirection(0)
  })

  return (
    <View testID={testID} style={[styles.stepper, style]}>
      <IconButton icon={Minus} label={t('common.decrease', { name: label })} isDisabled={isDisabled || value <= minimum} {...getButtonProps(-1)} />
      <View>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={setDraftText}
          onBlur={commitDraft}
          onSubmitEditing={commitDraft}
          readOnly={isDisabled}
          inputMode={Number.isInteger(step) ? 'numeric' : 'decimal'}
          returnKeyType='done'
          selectTextOnFocus
          maxLength={8}
          maxFontSizeMultiplier={maxFontScale}
          selectionColor={colors.primary}
          style={[
            getInputTextStyle({ variant: 'readout', text }),
            styles.input,
            { color: isDisabled ? colors.onSurfaceDisabled : colors.onSurface, paddingBottom: unit ? 14 : 0 }
          ]}
        />
        {unit ? <Text variant='label' align='center' maxFontSizeMultiplier={maxFontScale} style={styles.unit}>{unit}</Text> : null}
      </View>
      <IconButton icon={Plus} label={t('common.increase', { name: label })} isDisabled={isDisabled || value >= maximum} {...getButtonProps(1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { width: 58, minHeight: TOUCH_TARGET_SIZE, padding: 0, textAlign: 'center' },
  unit: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' }
})
