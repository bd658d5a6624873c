import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { FramedSection } from '#src/components/common/FramedSection.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useServices } from '#src/hooks/useServices.js'
import { paths } from '#src/paths.js'
import { spacing } from '#src/styles/metrics.js'

const PRIVACY_TOPICS = ['recordings', 'sharing', 'purchases', 'tracking']

export function AboutPage () {
  const { t } = useTranslation()
  const { device } = useServices().platform
  const navigate = useNavigate()
  const goBack = useGoBack(paths.settings())

  return (
    <Page isScrollable header={<PageHeader title={t('settings.about.title')} onBack={goBack} />}>
      <View style={styles.identity}>
        <Text variant='display'>RIFF ATLAS</Text>
        <Text variant='meta'>{t('settings.about.version', { version: device.getAppVersion(), buildNumber: device.getBuildNumber() })}</Text>
      </View>
      <FramedSection label={t('settings.about.privacy')} contentStyle={styles.topics}>
        {PRIVACY_TOPICS.map((topic) => (
          <View key={topic} style={styles.topic}>
            <Text isBold role='heading'>{t(`settings.about.topics.${topic}.title`)}</Text>
            <Text variant='bodySmall' color='onSurfaceVariant'>{t(`settings.about.topics.${topic}.text`)}</Text>
          </View>
        ))}
      </FramedSection>
      <ListRow label={t('settings.about.licenses')} hasChevron hasDivider={false} onPress={() => navigate(paths.licenses())} />
    </Page>
  )
}

const styles = StyleSheet.create({
  identity: { gap: spacing.sm, paddingVertical: spacing.sm },
  topics: { gap: spacing.lg },
  topic: { gap: spacing.xs }
})
