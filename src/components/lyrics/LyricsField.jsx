// A text input that fills the page and scrolls by itself, so the cursor stays above the keyboard.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FieldError } from '#src/components/common/FieldError.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { ThemedTextInput } from '#src/components/common/ThemedTextInput.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, MAX_CONTENT_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'
import { getTextStyle, MAX_FONT_SCALE, MAX_PINNED_FONT_SCALE } from '#src/styles/typography.js'

export function LyricsField ({ value, error, ...inputProps }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const label = t('map.lyrics.label')
  const placeholder = t('map.lyrics.placeholder')
  const colorStyle = { color: colors.onSurface, backgroundColor: colors.surface, borderColor: error ? colors.error : colors.outline }

  return (
    <View style={styles.field}>
      <Text variant='label' maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>{label}</Text>
      <ThemedTextInput
        label={label}
        error={error}
        value={value}
        placeholder={placeholder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        multiline
        autoCorrect={false}
        textAlignVertical='top'
        style={[getTextStyle({ variant: 'bodyLarge', text: value || placeholder }), styles.input, colorStyle]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, padding: PAGE_MARGIN, gap: spacing.sm },
  input: { flex: 1, padding: spacing.md, borderWidth: BORDER_WIDTH, outlineStyle: 'solid', outlineWidth: 0 }
})
