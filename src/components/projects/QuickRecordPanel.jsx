// The whole panel is the button, and capture begins before the Recorder renders.

import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { quickRecord } from '#src/actions/recording.js'
import { DisplayPanel } from '#src/components/common/DisplayPanel.jsx'
import { RoundButton } from '#src/components/common/RoundButton.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { Touchable } from '#src/components/common/Touchable.jsx'
import { useServices } from '#src/hooks/useServices.js'
import { paths } from '#src/paths.js'
import { centeredContent } from '#src/styles/layout.js'
import { PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

const MAX_TEXT_SCALE = 1.3
const MIN_ROOMY_WINDOW_HEIGHT = 700

export function QuickRecordPanel () {
  const { t } = useTranslation()
  const services = useServices()
  const navigate = useNavigate()
  const isRoomy = useWindowDimensions().height >= MIN_ROOMY_WINDOW_HEIGHT

  function startRecording () {
    quickRecord(services)
    navigate(paths.recorder({ autoStart: true }))
  }

  return (
    <DisplayPanel hasBottomInset>
      <Touchable label={t('home.quickRecord')} accessibilityHint={t('home.quickRecordHint')} onPress={startRecording} style={[centeredContent, styles.button]}>
        <RoundButton variant='record' size={isRoomy ? 84 : 64} />
        <View style={styles.texts}>
          <Text variant='headline' role='none' isGlowing maxFontSizeMultiplier={MAX_TEXT_SCALE}>{t('home.quickRecord')}</Text>
          <Text variant='meta' maxFontSizeMultiplier={MAX_TEXT_SCALE}>{t('home.quickRecordHint')}</Text>
        </View>
      </Touchable>
    </DisplayPanel>
  )
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 18, paddingHorizontal: PAGE_MARGIN, paddingTop: 20, paddingBottom: spacing.md },
  texts: { flex: 1, gap: spacing.xs }
})
