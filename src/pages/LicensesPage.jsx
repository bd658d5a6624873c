import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import licenses from '#src/assets/licenses.json'
import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { paths } from '#src/paths.js'
import { centeredContent } from '#src/styles/layout.js'
import { PAGE_MARGIN } from '#src/styles/metrics.js'

export function LicensesPage () {
  const { t } = useTranslation()
  const goBack = useGoBack(paths.about())
  const [openEntry, setOpenEntry] = useState(null)

  return (
    <Page header={<PageHeader title={t('settings.about.licenses')} onBack={goBack} />}>
      <FlatList
        data={licenses}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item }) => <ListRow label={item.name} description={item.license} hasChevron={item.text !== ''} onPress={item.text ? () => setOpenEntry(item) : undefined} />}
        contentContainerStyle={[centeredContent, styles.content]}
        initialNumToRender={16}
      />
      <BottomSheet isVisible={openEntry !== null} onDismiss={() => setOpenEntry(null)} title={openEntry?.name} subtitle={openEntry?.license}>
        <Text variant='caption' selectable>{openEntry?.text}</Text>
      </BottomSheet>
    </Page>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN }
})
