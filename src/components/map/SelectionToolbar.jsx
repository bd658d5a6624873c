// The toolbar in selection mode: what can be done with several clips at once.

import FolderInput from 'lucide-react-native/icons/folder-input'
import Layers from 'lucide-react-native/icons/layers'
import Spline from 'lucide-react-native/icons/spline'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from '#src/components/common/Divider.jsx'
import { ToolButton } from '#src/components/common/ToolButton.jsx'
import { findLayerGroup } from '#src/project/layerGroups.js'
import { MAX_CONTENT_WIDTH, spacing } from '#src/styles/metrics.js'
import { useLayerLock } from './useLayerLock.js'

export function SelectionToolbar ({ projectState, selection, commands, onOpenSheet, onOpenStore }) {
  const { t } = useTranslation()
  const isLayerCountLocked = useLayerLock()
  const { selectedClipIds: clipIds, endSelection } = selection
  const [targetClipId, ...otherClipIds] = clipIds
  const isEmpty = clipIds.length === 0
  const hasSeveralClips = clipIds.length > 1
  const layeredClipIds = findLayerGroup(projectState, targetClipId)?.clipIds ?? []
  const isLayerLocked = hasSeveralClips && isLayerCountLocked(new Set([...layeredClipIds, ...clipIds]).size)

  async function endOnSuccess (command) {
    if (await command) endSelection()
  }

  function handleLayer () {
    if (isLayerLocked) onOpenStore('unlimited_layers')
    else endOnSuccess(commands.layerClips({ targetClipId, clipIds: otherClipIds }))
  }

  return (
    <>
      <Divider />
      <View role='toolbar' style={styles.toolbar}>
        <ToolButton icon={Spline} label={t('map.selection.chain')} isDisabled={!hasSeveralClips} onPress={() => endOnSuccess(commands.chainClipsInOrder(clipIds))} style={styles.tool} />
        <ToolButton icon={Layers} label={t('map.selection.layer')} isDisabled={!hasSeveralClips} isLocked={isLayerLocked} onPress={handleLayer} style={styles.shortTool} />
        <ToolButton
          icon={FolderInput}
          label={t('map.menu.move')}
          accessibilityLabel={t('map.menu.moveToProject')}
          isDisabled={isEmpty}
          onPress={() => onOpenSheet({ type: 'moveToProject' })}
          style={styles.shortTool}
        />
        <ToolButton icon={Trash2} label={t('common.delete')} isDisabled={isEmpty} onPress={() => endOnSuccess(commands.deleteClips(clipIds))} style={styles.shortTool} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, padding: spacing.sm },
  tool: { flexGrow: 1, flexShrink: 1 },
  shortTool: { flexGrow: 1 }
})
