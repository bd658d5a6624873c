// What the map's gestures, menus and toolbars do. The returned functions are
// stable and read the store when called, so memoised nodes can hold them.

import { useMemo } from 'react'
import { useNavigate } from 'react-router-native'
import { copyClip, duplicateClip, moveClipsToProject, pasteClip } from '#src/actions/clips.js'
import { playChain, playLayerGroup, toggleClip } from '#src/actions/playback.js'
import { useCommit } from '#src/hooks/useCommit.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { useServices } from '#src/hooks/useServices.js'
import { useShowNotice } from '#src/hooks/useShowNotice.js'
import { paths } from '#src/paths.js'
import { chainClips, chainClipsInOrder, removeEdge, setChainStart, unchainClip } from '#src/project/commands/chain.js'
import { deleteClips, moveClips, updateClip } from '#src/project/commands/clips.js'
import { layerClips, setPlaysWithChain } from '#src/project/commands/layers.js'
import { layoutChains } from '#src/project/commands/layout.js'
import { selectProjectPreferences } from '#src/store/projectPreferences.js'
import { selectProjectState } from '#src/store/projects.js'

function createArrangeCommands ({ projectId, services, commit, commitWithUndoNotice, focusClip, zoomToFit }) {
  const { store, platform } = services
  const getClipName = (clipId) => selectProjectState(store.getState(), projectId).clips[clipId]?.name

  async function commitWithHaptics (command, parameters) {
    const { isSuccess } = await commit(command, parameters)
    platform.haptics.trigger(isSuccess ? 'connect' : 'refusal')
    return isSuccess
  }

  return {
    updateClip: (clipId, fields) => commit(updateClip, { clipId, fields }),
    moveClips: (positions) => commit(moveClips, { positions }),
    async nudgeClip ({ clip, offset }) {
      await commit(moveClips, { positions: [{ clipId: clip.id, x: clip.x + offset.x, y: clip.y + offset.y }] })
      focusClip(clip.id)
    },
    deleteClips: (clipIds) => clipIds.length === 1
      ? commitWithUndoNotice(deleteClips, { clipIds }, { messageKey: 'map.notices.clipDeleted', values: { name: getClipName(clipIds[0]) } })
      : commitWithUndoNotice(deleteClips, { clipIds }, { messageKey: 'map.notices.clipsDeleted', values: { count: clipIds.length } }),
    chainClips ({ fromClipId, toClipId }) {
      const { isLoopEnabled } = selectProjectPreferences(store.getState(), projectId)
      return commitWithHaptics(chainClips, { fromClipId, toClipId, isLoopEnabled })
    },
    chainClipsInOrder: (clipIds) => commitWithHaptics(chainClipsInOrder, { clipIds }),
    removeEdge: (edge) => commitWithUndoNotice(removeEdge, { edgeId: edge.id }, {
      messageKey: 'map.notices.edgeRemoved',
      values: { fromName: getClipName(edge.fromClipId), toName: getClipName(edge.toClipId) }
    }),
    unchainClip: (clipId) => commitWithUndoNotice(unchainClip, { clipId }, { messageKey: 'map.notices.unchained', values: { name: getClipName(clipId) } }),
    setChainStart: (clipId) => commit(setChainStart, { clipId }),
    async layerClips ({ targetClipId, clipIds }) {
      const isSuccess = await commitWithHaptics(layerClips, { targetClipId, clipIds })
      if (isSuccess) focusClip(clipIds.at(-1))
      return isSuccess
    },
    async togglePlaysWithChain ({ id: layerGroupId, playsWithChain }) {
      const messageKey = playsWithChain ? 'map.notices.playsWithChainOff' : 'map.notices.playsWithChainOn'
      await commitWithUndoNotice(setPlaysWithChain, { layerGroupId, playsWithChain: !playsWithChain }, { messageKey })
    },
    async tidyMap () {
      if (await commitWithUndoNotice(layoutChains, {}, { messageKey: 'map.notices.tidied' })) zoomToFit()
    }
  }
}

function createCopyCommands ({ projectId, runAction, runWithProgress, showNotice, focusClip }) {
  async function addCopy (action, parameters) {
    const { isSuccess, value: clipId } = await runWithProgress(action, { projectId, ...parameters })
    if (isSuccess) focusClip(clipId)
  }

  return {
    async copyClip (clip) {
      const { isSuccess } = await runAction(copyClip, { projectId, clipId: clip.id })
      if (isSuccess) showNotice({ messageKey: 'map.notices.copied', values: { name: clip.name } })
    },
    pasteClip: () => addCopy(pasteClip),
    duplicateClip: ({ clipId, withLayers }) => addCopy(duplicateClip, { clipId, withLayers }),
    async moveClipsToProject ({ clipIds, targetProjectId }) {
      const { isSuccess, value: movedClipIds } = await runWithProgress(moveClipsToProject, { projectId, clipIds, targetProjectId })
      if (!isSuccess) return false
      const action = { labelKey: 'map.notices.openProject', path: paths.map({ projectId: targetProjectId, focusClipId: movedClipIds[0] }) }
      showNotice({ messageKey: 'map.notices.moved', values: { count: clipIds.length }, action })
      return true
    }
  }
}

export function useMapCommands ({ projectId, runWithProgress, focusClip, zoomToFit }) {
  const services = useServices()
  const commit = useCommit(projectId)
  const runAction = useRunAction()
  const showNotice = useShowNotice()
  const navigate = useNavigate()

  return useMemo(() => {
    /** A command that changed nothing made no undo step, so it offers none. */
    async function commitWithUndoNotice (command, parameters, notice) {
      const { isSuccess, value: changes } = await commit(command, parameters)
      if (isSuccess && changes.length > 0) showNotice({ ...notice, action: { labelKey: 'common.undo', undoProjectId: projectId } })
      return isSuccess
    }

    return {
      ...createArrangeCommands({ projectId, services, commit, commitWithUndoNotice, focusClip, zoomToFit }),
      ...createCopyCommands({ projectId, runAction, runWithProgress, showNotice, focusClip }),
      toggleClip: (clipId) => runAction(toggleClip, { projectId, clipId }),
      playChainFrom: (fromClipId) => runAction(playChain, { projectId, fromClipId }),
      playLayerGroup: (groupId) => runAction(playLayerGroup, { projectId, groupId }),
      openLayers: (layerGroupId) => navigate(paths.layers({ projectId, layerGroupId }))
    }
  }, [projectId, services, commit, runAction, runWithProgress, showNotice, navigate, focusClip, zoomToFit])
}
