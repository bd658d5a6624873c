// The lines that follow a drag: the moving nodes' edges and frames, or the edge
// being drawn from a handle. They are drawn in canvas coordinates, on the UI thread.

import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { createEdgeCurve, createForwardCurve, getHandlePoint } from '../geometry/edgeCurves.js'
import { expandRectangle } from '../geometry/rectangles.js'
import { filterByAttachment, getFrameRectangle } from '../geometry/scene.js'
import { createArrowPath, createCurvePath, createRectanglePath } from '../geometry/svgPaths.js'
import { findHoveredNode } from './dragState.js'
import { getLineStyles } from './lineStyles.js'
import { useEdgeScroll } from './useEdgeScroll.js'
import { readViewport } from './useViewport.js'

const AnimatedPath = Animated.createAnimatedComponent(Path)
const EMPTY_PATH = 'M0 0'
const HOVER_OUTLINE_MARGIN = 4

/** `paths` is a shared value `{ curves, arrows, frames }`. */
function AnimatedLines ({ paths, edgeStyle, frameStyle }) {
  const curveProps = useAnimatedProps(() => ({ d: paths.get().curves || EMPTY_PATH }))
  const arrowProps = useAnimatedProps(() => ({ d: paths.get().arrows || EMPTY_PATH }))
  const frameProps = useAnimatedProps(() => ({ d: paths.get().frames || EMPTY_PATH }))
  return (
    <>
      <AnimatedPath animatedProps={frameProps} {...frameStyle} />
      <AnimatedPath animatedProps={curveProps} {...edgeStyle} />
      <AnimatedPath animatedProps={arrowProps} fill={edgeStyle.stroke} />
    </>
  )
}

function getAttachedShapes ({ scene, clips, session }) {
  const { edges, frames } = filterByAttachment({ scene, clipIdSet: new Set(session.previewClips.map(({ id }) => id)), isAttached: true })
  const movingClipsById = new Map(session.clips.map((clip) => [clip.id, clip]))
  function getAnchor (clipId) {
    const movingClip = movingClipsById.get(clipId)
    const { x, y } = movingClip ?? clips[clipId]
    return { x, y, isMoving: Boolean(movingClip) }
  }
  return {
    edges: edges.map(({ edge }) => ({ source: getAnchor(edge.fromClipId), target: getAnchor(edge.toClipId) })),
    frames: frames.map(({ members, hasChainStart }) => ({ members: members.map(({ id }) => getAnchor(id)), hasChainStart }))
  }
}

function MoveLines ({ scene, clips, session, viewportValues, drag, lineStyles }) {
  const shapes = useMemo(() => getAttachedShapes({ scene, clips, session }), [scene, clips, session])
  const paths = useDerivedValue(() => {
    const viewport = readViewport(viewportValues)
    const { offset } = drag.motion.get()
    const moveAnchor = (anchor) => anchor.isMoving ? { x: anchor.x + offset.x, y: anchor.y + offset.y } : anchor
    const curves = shapes.edges.map(({ source, target }) => createEdgeCurve(moveAnchor(source), moveAnchor(target)))
    const frames = shapes.frames.map(({ members, hasChainStart }) => getFrameRectangle({ members: members.map(moveAnchor), hasChainStart }))
    return {
      curves: curves.map((curve) => createCurvePath(viewport, curve)).join(''),
      arrows: curves.map((curve) => createArrowPath(viewport, curve)).join(''),
      frames: frames.map((frame) => createRectanglePath(viewport, frame)).join('')
    }
  })
  return <AnimatedLines paths={paths} edgeStyle={lineStyles.edge} frameStyle={lineStyles.frame} />
}

function ChainLines ({ sourceClip: { id, x, y }, viewportValues, drag }) {
  const { colors } = useAppTheme()
  const paths = useDerivedValue(() => {
    const viewport = readViewport(viewportValues)
    const hoveredNode = findHoveredNode(drag)
    const hasTarget = hoveredNode !== null && hoveredNode.id !== id
    const curve = hasTarget
      ? createEdgeCurve({ x, y }, { x: hoveredNode.left, y: hoveredNode.top })
      : createForwardCurve(getHandlePoint({ x, y }), drag.motion.get().mapPoint)
    return {
      curves: createCurvePath(viewport, curve),
      arrows: createArrowPath(viewport, curve),
      frames: hasTarget ? createRectanglePath(viewport, expandRectangle(hoveredNode, HOVER_OUTLINE_MARGIN)) : ''
    }
  })
  const lineStyle = { fill: 'none', stroke: colors.selected, strokeWidth: 2 }
  return <AnimatedLines paths={paths} edgeStyle={lineStyle} frameStyle={lineStyle} />
}

export function DragOverlay ({ session, scene, clips, viewportValues, drag, size, tileScale }) {
  const { colors } = useAppTheme()
  useEdgeScroll({ viewportValues, drag, size })
  const lineStyles = getLineStyles({ colors, scale: tileScale })
  return (
    <View style={styles.overlay} aria-hidden>
      <Svg width={size.width} height={size.height}>
        {session.type === 'chain'
          ? <ChainLines sourceClip={session.clips[0]} viewportValues={viewportValues} drag={drag} />
          : <MoveLines scene={scene} clips={clips} session={session} viewportValues={viewportValues} drag={drag} lineStyles={lineStyles} />}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
})
