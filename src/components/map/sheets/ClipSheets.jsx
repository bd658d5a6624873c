// The node menu and the sheets that it opens.

import CopyPlus from 'lucide-react-native/icons/copy-plus'
import Layers from 'lucide-react-native/icons/layers'
import { useTranslation } from 'react-i18next'
import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { NameDialog } from '#src/components/common/NameDialog.jsx'
import { findLayerGroup } from '#src/project/layerGroups.js'
import { useLayerLock } from '../useLayerLock.js'
import { ChainTargetPicker, LayerTargetPicker } from './ClipPickers.jsx'
import { NodeMenu } from './NodeMenu.jsx'
import { RepeatPicker } from './RepeatPicker.jsx'

export function ClipSheets ({ sheets, projectState, commands, onSelect, onOpenStore }) {
  const { type, clipId, dismissSheet, dismissAndRun } = sheets
  const { t } = useTranslation()
  const clip = projectState.clips[clipId]
  const name = clip?.name
  const isLayerCountLocked = useLayerLock()
  const isGroupCopyLocked = isLayerCountLocked(findLayerGroup(projectState, clipId)?.clipIds.length ?? 1)
  const duplicateGroup = dismissAndRun(() => commands.duplicateClip({ clipId, withLayers: true }))

  async function handleRename (nextName) {
    const { isSuccess } = await commands.updateClip(clipId, { name: nextName })
    if (isSuccess) dismissSheet()
  }

  return (
    <>
      <NodeMenu isVisible={type === 'node'} projectState={projectState} clip={clip} commands={commands} sheets={sheets} onSelect={onSelect} onOpenStore={onOpenStore} />
      <NameDialog isVisible={type === 'rename'} title={t('map.menu.renameTitle')} initialName={name} onSubmit={handleRename} onCancel={dismissSheet} />
      <BottomSheet isVisible={type === 'chainTo'} title={t('map.menu.chainTo')} subtitle={t('map.list.chainHint', { name })} isScrollable={false} onDismiss={dismissSheet}>
        <ChainTargetPicker projectState={projectState} clipId={clipId} onSelect={dismissAndRun((target) => commands.chainClips({ fromClipId: clipId, toClipId: target.id }))} />
      </BottomSheet>
      <BottomSheet isVisible={type === 'addToLayerGroup'} title={t('map.menu.addToLayerGroup')} subtitle={t('map.list.layerHint', { name })} isScrollable={false} onDismiss={dismissSheet}>
        <LayerTargetPicker
          projectState={projectState}
          clipId={clipId}
          onSelect={dismissAndRun((target) => commands.layerClips({ targetClipId: target.id, clipIds: [clipId] }))}
          onOpenStore={onOpenStore}
        />
      </BottomSheet>
      <BottomSheet isVisible={type === 'repeat'} title={t('map.repeat.title')} subtitle={t('map.repeat.hint', { name })} onDismiss={dismissSheet}>
        <RepeatPicker value={clip?.repeatCount} onChange={dismissAndRun((repeatCount) => commands.updateClip(clipId, { repeatCount }))} />
      </BottomSheet>
      <BottomSheet isVisible={type === 'duplicate'} title={t('common.duplicate')} subtitle={name} onDismiss={dismissSheet}>
        <ListRow icon={CopyPlus} label={t('map.duplicate.clipOnly')} onPress={dismissAndRun(() => commands.duplicateClip({ clipId }))} />
        <ListRow
          icon={Layers}
          label={t('map.duplicate.withLayers')}
          hasDivider={false}
          isLocked={isGroupCopyLocked}
          onPress={isGroupCopyLocked ? () => onOpenStore('unlimited_layers') : duplicateGroup}
        />
      </BottomSheet>
    </>
  )
}
