// A virtualised list of clips for a sheet, with a filter once it is long.
// An item is `{ clip, label?, ...ListRow props }`. `getDescription(clip)` is called only for mounted rows.

import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { TextField } from '#src/components/common/TextField.jsx'
import { WaveformBars } from '#src/components/common/WaveformBars.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { containsTerms, normalizeSearchText, parseSearchTerms } from '#src/search/searchText.js'
import { spacing } from '#src/styles/metrics.js'

const MIN_FILTERED_ITEM_COUNT = 9

export function ClipList ({ items, getDescription, emptyMessage, onSelect }) {
  const { t } = useTranslation()
  const { clipColors } = useAppTheme()
  const [query, setQuery] = useState('')
  const terms = parseSearchTerms(query)
  const matchingItems = terms.length > 0 ? items.filter(({ clip, label = clip.name }) => containsTerms(normalizeSearchText(label), terms)) : items

  const renderItem = ({ item: { clip, label = clip.name, ...rowProps }, index }) => (
    <ListRow
      label={label}
      description={getDescription?.(clip)}
      leading={<WaveformBars thumbnailPeaks={clip.thumbnailPeaks} width={44} height={22} color={clipColors[clip.color]} />}
      hasDivider={index < matchingItems.length - 1}
      onPress={() => onSelect(clip)}
      {...rowProps}
    />
  )

  return (
    <>
      {items.length >= MIN_FILTERED_ITEM_COUNT && (
        <TextField label={t('map.list.filter')} isLabelVisible={false} placeholder={t('map.list.filter')} icon={Search} value={query} onChangeText={setQuery} autoCorrect={false} returnKeyType='search' style={styles.filter} />
      )}
      <FlatList
        data={matchingItems}
        keyExtractor={({ clip }) => clip.id}
        renderItem={renderItem}
        keyboardShouldPersistTaps='handled'
        windowSize={5}
        ListEmptyComponent={<Text color='onSurfaceVariant' style={styles.empty}>{terms.length > 0 ? t('map.list.noMatch') : emptyMessage}</Text>}
      />
    </>
  )
}

const styles = StyleSheet.create({
  filter: { marginBottom: spacing.sm },
  empty: { paddingTop: spacing.sm, paddingBottom: spacing.xl }
})
