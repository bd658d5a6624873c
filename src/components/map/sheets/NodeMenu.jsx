// The menu of one node. `clip` is undefined once the clip has been deleted.

import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Banner } from '#src/components/common/Banner.jsx'
import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { Divider } from '#src/components/common/Divider.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { formatDuration } from '#src/formatting/durations.js'
import { useFormatters } from '#src/hooks/useFormatters.js'
import { findLayerGroup } from '#src/project/layerGroups.js'
import { PAGE_MARGIN, spacing } from '#src/styles/metrics.js'
import { selectAudioStatus } from '../clipStatus.js'
import { ColorPicker } from './ColorPicker.jsx'
import { NodeMenuRows } from './NodeMenuRows.jsx'
import { NodeMenuTools } from './NodeMenuTools.jsx'

function NodeMenuContent ({ projectState, clip, commands, sheets, onSelect, onOpenStore }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const audioStatus = useSelector((state) => selectAudioStatus(state, clip))
  const hasAudio = audioStatus === 'available'
  const layerGroup = findLayerGroup(projectState, clip.id)

  // Each of these returns a press handler that also closes the menu.
  const menu = {
    run: sheets.dismissAndRun,
    openPage: (path) => menu.run(() => navigate(path)),
    openStore: (productId) => () => onOpenStore(productId),
    openSheet: (type) => () => sheets.openSheet({ type, clipId: clip.id })
  }

  return (
    <>
      {!hasAudio && <Banner tone={audioStatus === 'downloading' ? 'info' : 'error'} message={t(`map.audioStatusDetails.${audioStatus}`)} style={styles.banner} />}
      <ColorPicker value={clip.color} onChange={(color) => commands.updateClip(clip.id, { color })} />
      <Divider />
      <NodeMenuTools clip={clip} isLayered={Boolean(layerGroup)} hasAudio={hasAudio} commands={commands} menu={menu} onSelect={onSelect} />
      <Divider />
      <NodeMenuRows projectState={projectState} clip={clip} layerGroup={layerGroup} hasAudio={hasAudio} commands={commands} menu={menu} />
    </>
  )
}

export function NodeMenu ({ isVisible, ...contentProps }) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const { clip, sheets: { openSheet, dismissSheet } } = contentProps
  const details = clip ? [formatDuration(clip.frameCount), clip.tempo && t('map.menu.tempo', clip.tempo), formatDateTime(clip.createdAt)] : []

  return (
    <BottomSheet
      isVisible={isVisible}
      onDismiss={dismissSheet}
      title={clip?.name}
      subtitle={details.filter(Boolean).join(' · ')}
      headerAction={<IconButton icon={Pencil} label={t('common.rename')} onPress={() => openSheet({ type: 'rename', clipId: clip.id })} />}
    >
      <NodeMenuContent {...contentProps} />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: -PAGE_MARGIN, marginBottom: spacing.sm }
})
