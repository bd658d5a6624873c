// A screen's title bar. The system's back action does what its back button does.

import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { backPriorities, useBackHandler } from '#src/hooks/useBackHandler.js'
import { BORDER_WIDTH, TOUCH_TARGET_SIZE, spacing } from '#src/styles/metrics.js'
import { IconButton } from './IconButton.jsx'
import { Text } from './Text.jsx'
import { Touchable } from './Touchable.jsx'

// The title shares one row with up to four buttons.
const MAX_TITLE_SCALE = 1.4

export function PageHeader ({ title, subtitle, onBack, backIcon = 'back', backLabel, onTitlePress, titleLabel = title, isBrand = false, children, style, testID }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const isClose = backIcon === 'close'
  useBackHandler(onBack, Boolean(onBack), backPriorities.header)

  const titles = (
    <>
      <Text role='heading' variant={isBrand ? 'headline' : 'title'} numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_SCALE}>{title}</Text>
      {subtitle ? <Text variant='caption' numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_SCALE}>{subtitle}</Text> : null}
    </>
  )

  return (
    <View testID={testID} style={[styles.header, { borderBottomColor: isBrand ? 'transparent' : colors.divider }, style]}>
      {onBack
        ? <IconButton icon={isClose ? X : ChevronLeft} label={backLabel ?? t(isClose ? 'common.close' : 'common.back')} onPress={() => onBack()} />
        : <View style={styles.titleIndent} />}
      {onTitlePress
        ? <Touchable label={titleLabel} onPress={onTitlePress} style={styles.titles}>{titles}</Touchable>
        : <View style={styles.titles}>{titles}</View>}
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 53, paddingVertical: spacing.xs, paddingHorizontal: 6, borderBottomWidth: BORDER_WIDTH },
  titleIndent: { width: 10 },
  titles: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', marginRight: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center' }
})
