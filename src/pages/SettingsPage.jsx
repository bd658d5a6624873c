import HardDrive from 'lucide-react-native/icons/hard-drive'
import Info from 'lucide-react-native/icons/info'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { AccountSection } from '#src/components/account/AccountSection.jsx'
import { FramedSection } from '#src/components/common/FramedSection.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { ToolLayoutSection } from '#src/components/editor/ToolLayoutSection.jsx'
import { RecordingSection } from '#src/components/settings/RecordingSection.jsx'
import { SettingChoice } from '#src/components/settings/SettingChoice.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { paths } from '#src/paths.js'
import { spacing } from '#src/styles/metrics.js'

export function SettingsPage () {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const goBack = useGoBack()

  return (
    <Page isScrollable header={<PageHeader title={t('settings.title')} onBack={goBack} />}>
      <FramedSection label={t('settings.display')} contentStyle={styles.choices}>
        <SettingChoice name='language' label={t('settings.language')} values={['system', 'ja', 'en']} getLabel={(value) => t(`settings.languages.${value}`)} />
        <SettingChoice name='theme' label={t('settings.theme')} values={['system', 'light', 'dark']} getLabel={(value) => t(`settings.themes.${value}`)} />
      </FramedSection>
      <RecordingSection />
      <ToolLayoutSection />
      <AccountSection />
      <FramedSection label={t('settings.thisPhone')} contentStyle={styles.links}>
        <ListRow icon={Trash} label={t('settings.deleted.title')} hasChevron onPress={() => navigate(paths.recentlyDeleted())} />
        <ListRow icon={HardDrive} label={t('settings.storage.title')} hasChevron onPress={() => navigate(paths.storage())} />
        <ListRow icon={Info} label={t('settings.about.title')} hasChevron hasDivider={false} onPress={() => navigate(paths.about())} />
      </FramedSection>
    </Page>
  )
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
  links: { paddingVertical: spacing.xs }
})
