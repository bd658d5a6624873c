import Plus from 'lucide-react-native/icons/plus'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'

import { Button } from '#src/components/common/Button.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { centeredContent } from '#src/styles/layout.js'
import { PAGE_MARGIN, spacing } from '#src/styles/metrics.js'
import { ProjectRow } from './ProjectRow.jsx'

export function ProjectList ({ summaries, onCreateProject, onJoinProject, onOpenMenu }) {
  const { t } = useTranslation()

  const header = (
    <View style={styles.header}>
      <Text variant='label' role='heading' style={styles.count}>{t('home.projectCount', { count: summaries.length })}</Text>
      <Button variant='text' isCompact icon={UserPlus} label={t('home.join')} accessibilityLabel={t('home.joinWithCode')} onPress={onJoinProject} />
      <Button variant='text' isCompact icon={Plus} label={t('home.newProject')} onPress={onCreateProject} />
    </View>
  )

  return (
    <FlatList
      data={summaries}
      renderItem={({ item }) => <ProjectRow summary={item} onOpenMenu={onOpenMenu} />}
      ListHeaderComponent={header}
      contentContainerStyle={centeredContent}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
    />
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', paddingLeft: PAGE_MARGIN, paddingRight: spacing.xs },
  count: { flexGrow: 1 }
})
