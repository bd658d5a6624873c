// The pannable, zoomable canvas: joins the gestures, the ground and the map's content.

import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useStableCallback } from '#src/hooks/useStableCallback.js'
import { findMenuNode } from '../geometry/dragTargets.js'
import { findEdgeAtPoint } from '../geometry/scene.js'
import { getDetailLevel, toMapPoint } from '../geometry/viewport.js'
import { DottedGround } from './DottedGround.jsx'
import { DragOverlay } from './DragOverlay.jsx'
import { MapContent } from './MapContent.jsx'
import { useCanvasGestures } from './useCanvasGestures.js'
import { useDrag } from './useDrag.js'

const EDGE_TAP_DISTANCE = 16
const EDGE_TAP_DISTANCE_BESIDE_MENU = 4
const OVERVIEW_TAP_SCALE = 0.75

export function MapCanvas ({ projectState, scene, viewport, commands, selectedClipIds, outlinedClipId, focus, onPressClip, onOpenMenu }) {
  const { values: viewportValues, size, renderWindow, controls } = viewport
  const { drag, session } = useDrag({ projectState, selectedClipIds, renderWindow, onMove: commands.moveClips, onChain: commands.chainClips })
  const isSelecting = selectedClipIds !== null

  function pressTargetAt ({ point, scale }) {
    const menuNode = getDetailLevel(scale) === 'full' && findMenuNode({ nodes: scene.nodes, point, scale })
    const edge = findEdgeAtPoint({ scene, point, maxDistance: (menuNode ? EDGE_TAP_DISTANCE_BESIDE_MENU : EDGE_TAP_DISTANCE) / scale })
    if (edge) commands.removeEdge(edge)
    else if (menuNode) onOpenMenu(menuNode.id)
  }

  const handleGroundTap = useStableCallback(({ point, viewport: tappedViewport }) => {
    const { scale } = tappedViewport
    if (getDetailLevel(scale) === 'overview') controls.zoomBy(OVERVIEW_TAP_SCALE / scale, point)
    else if (!isSelecting) pressTargetAt({ point: toMapPoint(tappedViewport, point), scale })
  })

  const { canvasGesture, groundGesture } = useCanvasGestures({ viewportValues, drag, onViewportSettle: viewport.saveViewport, onGroundTap: handleGroundTap })
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: viewportValues.x.get() }, { translateY: viewportValues.y.get() }, { scale: viewportValues.scale.get() }]
  }))

  // Moving edges stay under the nodes, like those at rest. A new edge is drawn over them.
  const dragOverlay = (
    <DragOverlay session={session} scene={scene} clips={projectState.clips} viewportValues={viewportValues} drag={drag} size={size} tileScale={renderWindow.tileScale} />
  )

  return (
    <GestureDetector gesture={canvasGesture}>
      <View testID='map-canvas' collapsable={false} onLayout={viewport.handleLayout} style={styles.canvas}>
        <GestureDetector gesture={groundGesture}>
          <View collapsable={false} style={styles.ground}>
            <DottedGround viewportValues={viewportValues} size={size} />
          </View>
        </GestureDetector>
        {session?.type === 'move' && dragOverlay}
        <Animated.View pointerEvents='box-none' style={[styles.content, contentStyle]}>
          <MapContent
            projectState={projectState}
            scene={scene}
            renderWindow={renderWindow}
            drag={drag}
            session={session}
            selectedClipIds={selectedClipIds}
            outlinedClipId={outlinedClipId}
            focus={focus}
            commands={commands}
            onPressClip={onPressClip}
            onOpenMenu={onOpenMenu}
          />
        </Animated.View>
        {session?.type === 'chain' && dragOverlay}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  ground: { flex: 1 },
  content: { ...StyleSheet.absoluteFill, transformOrigin: 'left top' }
})
