// The node menu's rows: the clip's part in the chain and its layer group, its effects, and Delete.

import Flag from 'lucide-react-native/icons/flag'
import Layers from 'lucide-react-native/icons/layers'
import ListVideo from 'lucide-react-native/icons/list-video'
import Mic from 'lucide-react-native/icons/mic'
import Repeat2 from 'lucide-react-native/icons/repeat-2'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Spline from 'lucide-react-native/icons/spline'
import Trash2 from 'lucide-react-native/icons/trash-2'
import Unlink from 'lucide-react-native/icons/unlink'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { paths } from '#src/paths.js'
import { getChainStartId, indexEdges, isClipChained } from '#src/project/chain.js'
import { hasEntitlement } from '#src/project/entitlements.js'
import { useLayerLock } from '../useLayerLock.js'

function ChainRows ({ projectState, clip, commands, menu }) {
  const { t } = useTranslation()
  const { clips, edges } = projectState
  const nextClip = clips[indexEdges(edges).outgoingByClipId.get(clip.id)?.toClipId]
  const isChained = isClipChained(edges, clip.id)
  const isChainStart = getChainStartId(projectState) === clip.id
  return (
    <>
      {isChained && <ListRow icon={ListVideo} label={t('player.playChainFromHere')} onPress={menu.run(() => commands.playChainFrom(clip.id))} />}
      <ListRow icon={Flag} label={t('map.menu.setChainStart')} value={isChainStart ? t('map.menu.currentStart') : undefined} onPress={menu.run(() => commands.setChainStart(clip.id))} />
      <ListRow icon={Spline} label={t('map.menu.chainTo')} value={nextClip?.name} onPress={menu.openSheet('chainTo')} />
      {(isChained || isChainStart || clip.repeatCount > 1) && (
        <ListRow icon={Repeat2} label={t('map.repeat.title')} value={clip.repeatCount > 1 ? `×${clip.repeatCount}` : t('map.repeat.off')} onPress={menu.openSheet('repeat')} />
      )}
      {isChained && <ListRow icon={Unlink} label={t('map.menu.unchain')} onPress={menu.run(() => commands.unchainClip(clip.id))} />}
    </>
  )
}

export function NodeMenuRows ({ projectState, clip, layerGroup, hasAudio, commands, menu }) {
  const { t } = useTranslation()
  const { id: clipId, projectId } = clip
  const areEffectsLocked = useSelector((state) => !hasEntitlement(state.purchases.byProductId, 'effects'))
  const isLayerCountLocked = useLayerLock()
  const isLayerLocked = isLayerCountLocked((layerGroup?.clipIds.length ?? 1) + 1)
  const handleEffects = areEffectsLocked ? menu.openStore('effects') : menu.openPage(paths.effects({ projectId, clipId }))
  const handleRecordLayer = isLayerLocked ? menu.openStore('unlimited_layers') : menu.openPage(paths.recorder({ projectId, layerClipId: clipId }))

  return (
    <>
      <ChainRows projectState={projectState} clip={clip} commands={commands} menu={menu} />
      {layerGroup
        ? <ListRow icon={Layers} label={t('map.menu.openLayers')} value={t('common.clipCount', { count: layerGroup.clipIds.length })} onPress={menu.run(() => commands.openLayers(layerGroup.id))} />
        : <ListRow icon={Layers} label={t('map.menu.addToLayerGroup')} onPress={menu.openSheet('addToLayerGroup')} />}
      <ListRow icon={Mic} label={t('map.menu.recordLayer')} isLocked={isLayerLocked} isDisabled={!hasAudio} onPress={handleRecordLayer} />
      <ListRow
        icon={SlidersHorizontal}
        label={t('map.menu.effects')}
        value={clip.effects ? t('map.menu.effectsOn') : undefined}
        isLocked={areEffectsLocked}
        isDisabled={!hasAudio}
        onPress={handleEffects}
      />
      <ListRow icon={Trash2} label={t('common.delete')} isDanger hasDivider={false} onPress={menu.run(() => commands.deleteClips([clipId]))} />
    </>
  )
}
