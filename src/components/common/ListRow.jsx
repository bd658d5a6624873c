// A row of a menu or a list. `accessory` is part of the pressable area; `trailing` is a separate control beside it.

import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, CONTROL_HEIGHT, spacing } from '#src/styles/metrics.js'
import { getAccessibleName } from './controlAccessibility.js'
import { Icon } from './Icon.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

export function ListRow ({
  label, description, icon, leading, value, accessory, trailing, onPress, isLocked = false, isDanger = false, isDisabled = false,
  isBold = false, hasChevron = false, hasDivider = true, accessibilityLabel = label, style, testID, ...touchableProps
}) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const enabledColor = isDanger ? 'error' : 'onSurface'
  const color = isDisabled ? 'onSurfaceDisabled' : enabledColor

  const content = (
    <>
      {leading}
      {icon ? <Icon icon={icon} size={18} color={color} /> : null}
      <View style={styles.texts}>
        <Text color={color} isBold={isBold}>{label}</Text>
        {description ? <Text variant='meta'>{description}</Text> : null}
      </View>
      {value ? <Text variant='meta' align='right' numberOfLines={2} style={styles.value}>{value}</Text> : null}
      {accessory}
      {isLocked && <Icon icon={Lock} size={16} />}
      {hasChevron && <Icon icon={ChevronRight} size={18} color='onSurfaceVariant' />}
    </>
  )

  return (
    <View testID={testID} style={[styles.row, hasDivider && { borderBottomWidth: BORDER_WIDTH, borderBottomColor: colors.divider }, style]}>
      {onPress
        ? (
          <Touchable
            label={getAccessibleName({ t, label: accessibilityLabel, isLocked })}
            accessibilityHint={[description, value].filter(Boolean).join(', ') || undefined}
            onPress={onPress}
            isDisabled={isDisabled}
            style={styles.content}
            pressedOverlayStyle={styles.pressedOverlay}
            {...touchableProps}
          >
            {content}
          </Touchable>
          )
        : <View style={styles.content}>{content}</View>}
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: CONTROL_HEIGHT - BORDER_WIDTH, paddingVertical: 10 },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
  pressedOverlay: { left: -spacing.sm, right: -spacing.sm }
})
