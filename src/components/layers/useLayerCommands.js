// What the Layers page can do to its group. Solo is not stored in the project: it ends with the page.

import { useEffect } from 'react'
import { useDispatch, useStore } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { playLayerGroup, previewCommand, togglePause } from '#src/actions/playback.js'
import { useCommit } from '#src/hooks/useCommit.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { useShowNotice } from '#src/hooks/useShowNotice.js'
import { paths } from '#src/paths.js'
import { layerClips, removeLayer, setPlaysWithChain, updateLayer } from '#src/project/commands/layers.js'
import { nudgeLayer } from '#src/project/commands/nudgeLayer.js'
import { hasEntitlement } from '#src/project/entitlements.js'
import { soloClipIdsChanged } from '#src/store/playback.js'

export function useLayerCommands ({ projectState, group }) {
  const { id: layerGroupId, projectId } = group
  const store = useStore()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const runAction = useRunAction()
  const commit = useCommit(projectId)
  const showNotice = useShowNotice()

  useEffect(() => () => { dispatch(soloClipIdsChanged([])) }, [dispatch])

  async function update (clipId, fields) {
    await commit(updateLayer, { layerGroupId, clipId, fields })
    await runAction(previewCommand, { projectId })
  }

  async function remove (clipId) {
    const { name } = projectState.clips[clipId]
    const { isSuccess } = await commit(removeLayer, { clipId })
    if (isSuccess) showNotice({ messageKey: 'layers.removed', values: { name }, action: { labelKey: 'common.undo', undoProjectId: projectId } })
  }

  function toggleSolo (clipId) {
    const { soloClipIds } = store.getState().playback
    dispatch(soloClipIdsChanged(soloClipIds.includes(clipId) ? soloClipIds.filter((id) => id !== clipId) : [...soloClipIds, clipId]))
  }

  function togglePlayback () {
    const isActive = store.getState().playback.source?.groupId === layerGroupId
    return runAction(isActive ? togglePause : playLayerGroup, { projectId, groupId: layerGroupId })
  }

  function openEffects (clipId) {
    const isOwned = hasEntitlement(store.getState().purchases.byProductId, 'effects')
    navigate(isOwned ? paths.effects({ projectId, clipId }) : paths.store({ productId: 'effects' }))
  }

  return {
    update,
    remove,
    toggleSolo,
    togglePlayback,
    openEffects,
    preview: (clipId, fields) => runAction(previewCommand, { projectId, command: updateLayer, parameters: { layerGroupId, clipId, fields } }),
    nudge: (clipId, frameCount) => commit(nudgeLayer, { layerGroupId, clipId, frameCount }),
    add: (clipId) => commit(layerClips, { targetClipId: group.clipIds[0], clipIds: [clipId] }),
    setPlaysWithChain: (playsWithChain) => commit(setPlaysWithChain, { layerGroupId, playsWithChain })
  }
}
