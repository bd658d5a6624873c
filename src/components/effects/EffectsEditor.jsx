// The Effects page for an existing clip. Without the add-on it is read-only: the clip plays with whatever
// effects it has, and the lock opens the Store.

import isEqual from 'fast-deep-equal'
import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Banner } from '#src/components/common/Banner.jsx'
import { Button } from '#src/components/common/Button.jsx'
import { DisplayPanel } from '#src/components/common/DisplayPanel.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { clamp } from '#src/editor/viewport.js'
import { useShowNotice } from '#src/hooks/useShowNotice.js'
import { paths } from '#src/paths.js'
import { hasEntitlement } from '#src/project/entitlements.js'
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'
import { EffectsControls } from './EffectsControls.jsx'
import { EffectsPreview } from './EffectsPreview.jsx'
import { ResponseCurve } from './ResponseCurve.jsx'
import { NEUTRAL_SETTINGS, useEffectSettings, withBand } from './useEffectSettings.js'

// The graph takes the height that the controls leave, within these bounds.
const CONTROLS_HEIGHT = 684
const MIN_GRAPH_HEIGHT = 120
const MAX_GRAPH_HEIGHT = 360

function LockBanner ({ hasEffects }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const isPending = useSelector((state) => state.purchases.byProductId.effects?.status === 'pending')
  const lockedMessage = t(hasEffects ? 'effects.readOnly' : 'effects.locked')
  return (
    <Banner
      tone='info'
      icon={Lock}
      message={isPending ? t('effects.pending') : lockedMessage}
      actionLabel={t('effects.openStore')}
      onAction={() => navigate(paths.store({ productId: 'effects' }))}
      style={styles.banner}
    />
  )
}

export function EffectsEditor ({ clip, onBack }) {
  const { t } = useTranslation()
  const showNotice = useShowNotice()
  const windowSize = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const [bandIndex, setBandIndex] = useState(0)
  const isLocked = useSelector((state) => !hasEntitlement(state.purchases.byProductId, 'effects'))
  const { settings, isBypassed, changeSettings, commitSettings } = useEffectSettings(clip)
  const isNeutral = isEqual(settings, NEUTRAL_SETTINGS)

  async function resetSettings () {
    const { isSuccess } = await commitSettings({ ...NEUTRAL_SETTINGS })
    if (isSuccess) showNotice({ messageKey: 'effects.wasReset', action: { labelKey: 'common.undo', undoProjectId: clip.projectId } })
  }

  const header = (
    <PageHeader title={t('effects.title')} subtitle={clip.name} onBack={onBack}>
      <Button variant='text' label={t('common.reset')} isDisabled={isLocked || isNeutral} onPress={resetSettings} style={styles.reset} />
    </PageHeader>
  )

  return (
    <Page header={header} hasFooterInset={false}>
      <DisplayPanel>
        <ResponseCurve
          effects={settings.effects}
          width={windowSize.width - insets.left - insets.right}
          height={clamp(windowSize.height - CONTROLS_HEIGHT, MIN_GRAPH_HEIGHT, MAX_GRAPH_HEIGHT)}
          selectedIndex={bandIndex}
          isBypassed={isBypassed}
          isDisabled={isLocked}
          onSelectBand={setBandIndex}
          onChangeBand={(index, fields) => changeSettings(withBand(settings, index, fields))}
          onCommitBand={(index, fields) => commitSettings(withBand(settings, index, fields))}
        />
        <EffectsPreview clip={clip} isBypassed={isBypassed} />
      </DisplayPanel>
      <ScrollView contentContainerStyle={[styles.controls, { paddingBottom: Math.max(insets.bottom, PAGE_MARGIN) }]}>
        {isLocked && <LockBanner hasEffects={!isNeutral} />}
        <EffectsControls settings={settings} bandIndex={bandIndex} isDisabled={isLocked} onSelectBand={setBandIndex} onChange={changeSettings} onCommit={commitSettings} />
      </ScrollView>
    </Page>
  )
}

const styles = StyleSheet.create({
  reset: { marginRight: 2 },
  banner: { marginBottom: spacing.xs },
  controls: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.md, gap: spacing.md }
})
