import Search from 'lucide-react-native/icons/search'
import Star from 'lucide-react-native/icons/star'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { IconButton } from '#src/components/common/IconButton.jsx'
import { TextField } from '#src/components/common/TextField.jsx'
import { centeredContent } from '#src/styles/layout.js'
import { PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

const MAX_QUERY_LENGTH = 200
const MIN_FULL_PLACEHOLDER_WIDTH = 360

export function SearchField ({ query, isFavoritesOnly, onChange }) {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()

  return (
    <View style={[centeredContent, styles.row]}>
      <TextField
        label={t('home.search')}
        isLabelVisible={false}
        placeholder={t(width / fontScale >= MIN_FULL_PLACEHOLDER_WIDTH ? 'home.search' : 'home.searchShort')}
        variant='body'
        icon={Search}
        role='searchbox'
        returnKeyType='search'
        autoCapitalize='none'
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={(text) => onChange({ query: text, isFavoritesOnly })}
        trailing={query ? <IconButton icon={X} iconSize={18} label={t('home.clearSearch')} onPress={() => onChange({ query: '', isFavoritesOnly })} /> : null}
        style={styles.field}
      />
      <IconButton
        icon={Star}
        iconSize={18}
        variant='outlined'
        label={t('home.favoritesOnly')}
        isSelected={isFavoritesOnly}
        onPress={() => onChange({ query, isFavoritesOnly: !isFavoritesOnly })}
        style={styles.filter}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  field: { flex: 1 },
  filter: { height: 'auto', alignSelf: 'stretch' }
})
