// A clip on the map: its card, with the touch targets for playing it and opening its menu.

import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { Text } from '#src/components/common/Text.jsx'
import { Touchable } from '#src/components/common/Touchable.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { NODE_HEIGHT, NODE_WIDTH } from '#src/project/placement.js'
import { selectIsClipSounding } from '#src/store/playback.js'
import { TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'
import { describeClip, selectAudioStatus } from '../clipStatus.js'
import { getNodeCardStyle, NodeCardContent } from './NodeCard.jsx'

const NUDGE_DISTANCE = 88
const NUDGE_OFFSETS = {
  moveLeft: { x: -NUDGE_DISTANCE, y: 0 },
  moveRight: { x: NUDGE_DISTANCE, y: 0 },
  moveUp: { x: 0, y: -NUDGE_DISTANCE },
  moveDown: { x: 0, y: NUDGE_DISTANCE }
}

export const listNudgeActions = (t) => Object.keys(NUDGE_OFFSETS).map((name) => ({ name, label: t(`map.nudge.${name}`) }))

/**
 * `selectionNumber` counts from 1 in the order of selection, and is 0 when unselected.
 * `isMoving` hides the node while its copy is dragged; it stays mounted, because it holds the touch.
 * `t` is a prop, so that a pan does not add an i18next subscription for each node that it mounts.
 */
export const ClipNode = memo(function ClipNode ({
  clip, nextClipName, isCompact, isChainStart, isSelecting, selectionNumber, isOutlined, isMoving, isDragTarget, nudgeActions, t, onPress, onOpenMenu, onNudge
}) {
  const { colors } = useAppTheme()
  const audioStatus = useSelector((state) => selectAudioStatus(state, clip))
  const isSounding = useSelector((state) => selectIsClipSounding(state, clip.id))
  const description = describeClip(t, { clip, audioStatus, isChainStart, nextClipName, isSounding })
  const handleOpenMenu = () => onOpenMenu(clip.id)

  return (
    <>
      <Touchable
        testID={`node-${clip.id}`}
        label={[clip.name, ...description].join(', ')}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? selectionNumber > 0 : undefined}
        isDisabled={isDragTarget}
        onPress={() => onPress(clip.id)}
        onLongPress={isSelecting ? undefined : handleOpenMenu}
        accessibilityActions={nudgeActions}
        onAccessibilityAction={({ nativeEvent }) => onNudge({ clip, offset: NUDGE_OFFSETS[nativeEvent.actionName] })}
        style={[getNodeCardStyle({ clip, colors }), styles.card, isMoving && styles.hidden]}
      >
        <NodeCardContent
          clip={clip}
          audioStatus={audioStatus}
          isCompact={isCompact}
          isChainStart={isChainStart}
          isSounding={isSounding}
          selectionNumber={selectionNumber}
          isOutlined={isOutlined}
        />
      </Touchable>
      {!isCompact && !isSelecting && (
        <Touchable
          label={t('common.menuFor', { name: clip.name })}
          isDisabled={isDragTarget}
          onPress={handleOpenMenu}
          style={[styles.menuButton, { left: clip.x + NODE_WIDTH - TOUCH_TARGET_SIZE, top: clip.y + NODE_HEIGHT - TOUCH_TARGET_SIZE }, isMoving && styles.hidden]}
        >
          <Text color='onSurfaceVariant' maxFontSizeMultiplier={1} style={styles.menuGlyph}>…</Text>
        </Touchable>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  // The handle and tags extend outside the card and must not take its taps.
  card: { pointerEvents: 'box-only' },
  hidden: { opacity: 0 },
  menuButton: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: 10,
    paddingBottom: 8
  },
  // A glyph instead of an icon, because each Svg is a bitmap on Android.
  menuGlyph: { fontSize: 20, lineHeight: 24 }
})
