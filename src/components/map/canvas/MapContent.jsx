// Everything that moves with the viewport, culled to the render window.

import { memo, useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { indexEdges } from '#src/project/chain.js'
import { createDragTargets } from '../geometry/dragTargets.js'
import { intersectsRectangle } from '../geometry/rectangles.js'
import { filterByAttachment } from '../geometry/scene.js'
import { ClipNode, listNudgeActions } from './ClipNode.jsx'
import { FocusOutline } from './FocusOutline.jsx'
import { FrameLabel } from './FrameLabel.jsx'
import { MovingNodes } from './MovingNodes.jsx'
import { SoundingMarkers } from './SoundingMarkers.jsx'
import { TileLayer } from './TileLayer.jsx'

const NO_ITEMS = []

/** The edge by which playback reached the current clip. */
function selectActiveEdgeId ({ playback }, outgoingByClipId) {
  const edge = outgoingByClipId.get(playback.previousClipId)
  return edge && edge.toClipId === playback.currentClipId ? edge.id : null
}

/** The view that holds a drag's touch stays mounted, and in order, when edge scrolling takes it out of the window. */
function selectMountedShapes ({ shapes, renderWindow, dragTargetId }) {
  return shapes.filter(({ id, bounds }) => id === dragTargetId || intersectsRectangle(bounds, renderWindow))
}

export const MapContent = memo(function MapContent ({
  projectState: { clips, edges }, scene, renderWindow, drag, session, selectedClipIds, outlinedClipId, focus, commands, onPressClip, onOpenMenu
}) {
  const { t } = useTranslation()
  const nudgeActions = useMemo(() => listNudgeActions(t), [t])
  const { openLayers, togglePlaysWithChain, nudgeClip } = commands
  const { outgoingByClipId } = indexEdges(edges)
  const activeEdgeId = useSelector((state) => selectActiveEdgeId(state, outgoingByClipId))
  const isOverview = renderWindow.detailLevel === 'overview'
  const isCompact = renderWindow.detailLevel !== 'full'
  const isSelecting = selectedClipIds !== null
  const movingClipIds = useMemo(() => new Set(session?.type === 'move' ? session.clips.map(({ id }) => id) : NO_ITEMS), [session])

  const selectedNodes = useMemo(() => {
    const selectedIdSet = new Set(selectedClipIds)
    return isOverview ? scene.nodes.filter(({ id }) => selectedIdSet.has(id)) : NO_ITEMS
  }, [scene, selectedClipIds, isOverview])
  const tileShapes = useMemo(() => {
    const lines = movingClipIds.size > 0 ? filterByAttachment({ scene, clipIdSet: movingClipIds, isAttached: false }) : scene
    return { edges: lines.edges, frames: lines.frames, nodes: isOverview ? scene.nodes : NO_ITEMS, selectedNodes }
  }, [scene, movingClipIds, isOverview, selectedNodes])
  const dragTargetId = session?.targetId
  const nodes = useMemo(
    () => isOverview ? NO_ITEMS : selectMountedShapes({ shapes: scene.nodes, renderWindow, dragTargetId }),
    [scene, renderWindow, dragTargetId, isOverview]
  )
  const frames = useMemo(
    () => isCompact || isSelecting ? NO_ITEMS : selectMountedShapes({ shapes: scene.frames, renderWindow, dragTargetId }),
    [scene, renderWindow, dragTargetId, isCompact, isSelecting]
  )

  useEffect(() => {
    drag.targets.set(createDragTargets({ nodes, frames, hasHandles: !isCompact && !isSelecting }))
  }, [drag, nodes, frames, isCompact, isSelecting])

  return (
    <>
      <TileLayer shapes={tileShapes} renderWindow={renderWindow} activeEdgeId={activeEdgeId} />
      {frames.map((frame) => (
        <FrameLabel
          key={frame.id}
          frame={frame}
          isMoving={frame.layerGroup.clipIds.some((clipId) => movingClipIds.has(clipId))}
          onOpen={openLayers}
          onTogglePlaysWithChain={togglePlaysWithChain}
        />
      ))}
      {nodes.map(({ clip }) => (
        <ClipNode
          key={clip.id}
          clip={clip}
          nextClipName={clips[outgoingByClipId.get(clip.id)?.toClipId]?.name}
          isCompact={isCompact}
          isChainStart={clip.id === scene.chainStartId}
          isSelecting={isSelecting}
          selectionNumber={isSelecting ? selectedClipIds.indexOf(clip.id) + 1 : 0}
          isOutlined={clip.id === outlinedClipId}
          isMoving={movingClipIds.has(clip.id)}
          isDragTarget={clip.id === dragTargetId}
          nudgeActions={nudgeActions}
          t={t}
          onPress={onPressClip}
          onOpenMenu={onOpenMenu}
          onNudge={nudgeClip}
        />
      ))}
      {isOverview && <SoundingMarkers clips={clips} tileScale={renderWindow.tileScale} />}
      {clips[focus.clipId] && <FocusOutline key={focus.requestCount} clip={clips[focus.clipId]} />}
      {session?.type === 'move' && <MovingNodes clips={session.previewClips} chainStartId={scene.chainStartId} isCompact={isCompact} motion={drag.motion} />}
    </>
  )
})
