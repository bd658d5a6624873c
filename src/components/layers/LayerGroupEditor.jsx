// The content of the Layers page: a pinned ruler over a scrolling list of lanes, and the group's settings.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { SwitchRow } from '#src/components/common/SwitchRow.jsx'
import { PAGE_MARGIN, spacing } from '#src/styles/metrics.js'
import { AddLayerControls } from './AddLayerControls.jsx'
import { LayerLane } from './LayerLane.jsx'
import { LayerPlayhead } from './LayerPlayhead.jsx'
import { LayerRuler } from './LayerRuler.jsx'
import { LayerSheet } from './LayerSheet.jsx'
import { getGroupFrameCount, getPointsPerFrame } from './layerScale.js'
import { useLayerCommands } from './useLayerCommands.js'

export function LayerGroupEditor ({ projectState, group, layers }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const laneWidth = useWindowDimensions().width - insets.left - insets.right - 2 * PAGE_MARGIN
  const commands = useLayerCommands({ projectState, group })
  const [menuClipId, setMenuClipId] = useState(null)
  const isActive = useSelector((state) => state.playback.source?.groupId === group.id)
  const soloClipIds = useSelector((state) => state.playback.soloClipIds).filter((clipId) => group.clipIds.includes(clipId))
  const pointsPerFrame = getPointsPerFrame({ frameCount: getGroupFrameCount(layers), width: laneWidth })

  return (
    <>
      <View style={styles.ruler}><LayerRuler width={laneWidth} pointsPerFrame={pointsPerFrame} /></View>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          {layers.map((layer) => (
            <LayerLane
              key={layer.clipId}
              layer={layer}
              laneWidth={laneWidth}
              pointsPerFrame={pointsPerFrame}
              soloClipIds={soloClipIds}
              commands={commands}
              onOpenMenu={() => setMenuClipId(layer.clipId)}
            />
          ))}
          {isActive && <LayerPlayhead pointsPerFrame={pointsPerFrame} />}
        </View>
        <AddLayerControls projectState={projectState} group={group} onAdd={(clipId) => commands.add(clipId)} />
        <SwitchRow
          label={t('layers.playWithChain')}
          description={t('layers.playWithChainHint')}
          value={group.playsWithChain}
          onChange={(playsWithChain) => commands.setPlaysWithChain(playsWithChain)}
          hasDivider={false}
          style={styles.switchRow}
        />
      </ScrollView>
      <LayerSheet layer={layers.find(({ clipId }) => clipId === menuClipId)} commands={commands} onDismiss={() => setMenuClipId(null)} />
    </>
  )
}

const styles = StyleSheet.create({
  ruler: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.md },
  switchRow: { marginTop: -spacing.sm },
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: spacing.sm, gap: spacing.md }
})
