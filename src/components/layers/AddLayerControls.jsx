// The buttons that enlarge a group, with its limit, and the sheet that lists the clips to add.

import Mic from 'lucide-react-native/icons/mic'
import Plus from 'lucide-react-native/icons/plus'
import { MAX_LAYER_COUNT } from '@riffatlas/functions/shared/entities.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useNavigate } from 'react-router-native'

import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { Button } from '#src/components/common/Button.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { ClipList } from '#src/components/map/sheets/ClipList.jsx'
import { useLayerLock } from '#src/components/map/useLayerLock.js'
import { formatDuration } from '#src/formatting/durations.js'
import { paths } from '#src/paths.js'
import { FREE_LAYER_COUNT } from '#src/project/entitlements.js'
import { findLayerGroup } from '#src/project/layerGroups.js'
import { spacing } from '#src/styles/metrics.js'

const MIN_BUTTON_WIDTH = 136

function AddableClipList ({ projectState, group, onSelect }) {
  const { t } = useTranslation()
  const describeClip = (clip) => [formatDuration(clip.frameCount), findLayerGroup(projectState, clip.id) && t('layers.inOtherGroup')].filter(Boolean).join(' · ')
  const items = Object.values(projectState.clips)
    .filter(({ id }) => !group.clipIds.includes(id))
    .sort((first, second) => second.createdAt - first.createdAt)
    .map((clip) => ({ clip, description: describeClip(clip) }))
  return <ClipList items={items} emptyMessage={t('layers.noOtherClips')} onSelect={onSelect} />
}

export function AddLayerControls ({ projectState, group, onAdd }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { fontScale } = useWindowDimensions()
  const [isPickerVisible, setIsPickerVisible] = useState(false)
  const isFull = group.clipIds.length >= MAX_LAYER_COUNT
  const isLayerCountLocked = useLayerLock()
  const isLocked = !isFull && isLayerCountLocked(group.clipIds.length + 1)
  const limits = { freeLimit: FREE_LAYER_COUNT, limit: MAX_LAYER_COUNT }
  const hint = [t('layers.dragHint'), isLocked && t('layers.lockedHint', limits), isFull && t('project.errors.layerLimit', limits)]
  const buttonProps = { isLocked, isDisabled: isFull, style: [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }] }

  const openStore = () => navigate(paths.store({ productId: 'unlimited_layers' }))
  const openRecorder = () => navigate(paths.recorder({ projectId: group.projectId, layerClipId: group.clipIds[0] }))

  function addClip (clip) {
    setIsPickerVisible(false)
    onAdd(clip.id)
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button {...buttonProps} icon={Plus} label={t('layers.addClip')} onPress={isLocked ? openStore : () => setIsPickerVisible(true)} />
        <Button {...buttonProps} icon={Mic} label={t('common.record')} onPress={isLocked ? openStore : openRecorder} />
      </View>
      <Text variant='meta'>{hint.filter(Boolean).join(' ')}</Text>
      <BottomSheet isVisible={isPickerVisible} title={t('layers.addClip')} isScrollable={false} onDismiss={() => setIsPickerVisible(false)}>
        <AddableClipList projectState={projectState} group={group} onSelect={addClip} />
      </BottomSheet>
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1 }
})
