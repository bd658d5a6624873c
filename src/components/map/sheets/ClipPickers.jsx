// The lists that stand in for pointing at a node. They reach every clip, on screen or not.

import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { useTranslation } from 'react-i18next'
import { Icon } from '#src/components/common/Icon.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { getChainClipIds, getChainStartId, indexEdges } from '#src/project/chain.js'
import { findLayerGroup } from '#src/project/layerGroups.js'
import { describeClip } from '../clipStatus.js'
import { useLayerLock } from '../useLayerLock.js'
import { ClipList } from './ClipList.jsx'

/** The main chain in playing order, then the other clips from the newest. */
function createClipItems (projectState) {
  const chainClips = getChainClipIds(projectState).map((clipId) => projectState.clips[clipId]).filter(Boolean)
  const newestFirstClips = Object.values(projectState.clips).sort((first, second) => second.createdAt - first.createdAt)
  return [...new Set([...chainClips, ...newestFirstClips])].map((clip) => ({ clip }))
}

function createClipDescriber (t, projectState) {
  const chainStartId = getChainStartId(projectState)
  const { outgoingByClipId } = indexEdges(projectState.edges)
  return (clip) => {
    const nextClipName = projectState.clips[outgoingByClipId.get(clip.id)?.toClipId]?.name
    return describeClip(t, { clip, isChainStart: clip.id === chainStartId, nextClipName }).join(' · ')
  }
}

function createGroupItems (t, { clips, layerGroups }) {
  return Object.values(layerGroups).flatMap(({ clipIds }) => {
    const [clip, ...otherClips] = clipIds.map((clipId) => clips[clipId]).filter(Boolean)
    if (!clip) return []
    return [{ clip, label: `${clip.name} +${otherClips.length}`, description: t('map.list.layerGroup', { layerCount: clipIds.length }) }]
  })
}

export function AllClipsPicker ({ projectState, selectedClipIds, onSelect, onOpenMenu }) {
  const { t } = useTranslation()
  const selectedIdSet = new Set(selectedClipIds)
  const items = createClipItems(projectState).map((item) => {
    if (!selectedClipIds) {
      return { ...item, trailing: <IconButton icon={Ellipsis} label={t('common.menuFor', { name: item.clip.name })} onPress={() => onOpenMenu(item.clip)} /> }
    }
    const isSelected = selectedIdSet.has(item.clip.id)
    return { ...item, role: 'checkbox', 'aria-checked': isSelected, accessory: <Icon icon={isSelected ? SquareCheck : Square} /> }
  })
  return <ClipList items={items} getDescription={createClipDescriber(t, projectState)} onSelect={onSelect} />
}

export function ChainTargetPicker ({ projectState, clipId, onSelect }) {
  const { t } = useTranslation()
  const items = createClipItems(projectState).filter(({ clip }) => clip.id !== clipId)
  return <ClipList items={items} getDescription={createClipDescriber(t, projectState)} emptyMessage={t('map.list.noOtherClips')} onSelect={onSelect} />
}

/** Offers each layer group, and each ungrouped clip as the start of a new group. */
export function LayerTargetPicker ({ projectState, clipId, onSelect, onOpenStore }) {
  const { t } = useTranslation()
  const isLayerCountLocked = useLayerLock()
  const groupItems = createGroupItems(t, projectState).map((item) => {
    const isLocked = isLayerCountLocked(findLayerGroup(projectState, item.clip.id).clipIds.length + 1)
    return isLocked ? { ...item, isLocked, onPress: () => onOpenStore('unlimited_layers') } : item
  })
  const clipItems = createClipItems(projectState).filter(({ clip }) => clip.id !== clipId && !findLayerGroup(projectState, clip.id))
  return <ClipList items={[...groupItems, ...clipItems]} getDescription={createClipDescriber(t, projectState)} emptyMessage={t('map.list.noOtherClips')} onSelect={onSelect} />
}

export function LayerGroupPicker ({ projectState, onSelect }) {
  const { t } = useTranslation()
  return <ClipList items={createGroupItems(t, projectState)} emptyMessage={t('map.list.noLayerGroups')} onSelect={(clip) => onSelect(findLayerGroup(projectState, clip.id))} />
}
