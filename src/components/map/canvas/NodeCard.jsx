// A node's appearance, without behaviour: the card's style, its outlines, handle and START tag.
// A zoomed-out map mounts over 100 nodes, so the caller's own view is the card.

import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '#src/components/common/Icon.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { NODE_HEIGHT, NODE_WIDTH } from '#src/project/placement.js'
import { BORDER_WIDTH } from '#src/styles/metrics.js'
import { HANDLE_SIZE } from '../geometry/edgeCurves.js'
import { START_TAG_HEIGHT } from '../geometry/scene.js'
import { CompactNodeFace, FACE_PADDING, NodeFace } from './NodeFace.jsx'

const OUTLINE_MARGIN = 5

export function getNodeFrameStyle ({ x, y }) {
  return { position: 'absolute', left: x, top: y, width: NODE_WIDTH, height: NODE_HEIGHT }
}

export function getNodeCardStyle ({ clip, colors }) {
  return [styles.card, getNodeFrameStyle(clip), { backgroundColor: colors.surface, borderColor: colors.outline }]
}

/** `parentBorderWidth` compensates for absolute offsets, which start inside the parent's border. */
export function SelectionOutline ({ parentBorderWidth = 0 }) {
  const { colors } = useAppTheme()
  return <View style={[styles.outline, { inset: -OUTLINE_MARGIN - parentBorderWidth, borderColor: colors.selected }]} />
}

function StartTag () {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  return (
    <View style={[styles.startTag, { backgroundColor: colors.selected }]}>
      <Icon icon={Play} size={8} color='onSelected' isFilled />
      <Text variant='label' color='onSelected' isBold maxFontSizeMultiplier={1}>{t('map.startTag')}</Text>
    </View>
  )
}

export function NodeCardContent ({ clip, audioStatus, isCompact, isChainStart, isSounding, selectionNumber = 0, isOutlined }) {
  const { colors } = useAppTheme()
  const Face = isCompact ? CompactNodeFace : NodeFace
  return (
    <>
      {(selectionNumber > 0 || isOutlined) && <SelectionOutline parentBorderWidth={BORDER_WIDTH} />}
      <Face clip={clip} audioStatus={audioStatus} isSounding={isSounding} />
      {isSounding && <View style={[styles.outline, { inset: -BORDER_WIDTH, borderColor: colors.primary }]} />}
      {isChainStart && <StartTag />}
      {selectionNumber > 0 && (
        <View style={[styles.selectionTag, { backgroundColor: colors.selected }]}>
          <Text variant='meta' color='onSelected' isBold maxFontSizeMultiplier={1}>{selectionNumber}</Text>
        </View>
      )}
      {!isCompact && <View testID={`handle-${clip.id}`} style={[styles.handle, { backgroundColor: colors.surface, borderColor: colors.onSurface }]} />}
    </>
  )
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', paddingHorizontal: FACE_PADDING, paddingVertical: 6, borderWidth: BORDER_WIDTH },
  outline: { position: 'absolute', borderWidth: 2 },
  selectionTag: {
    position: 'absolute',
    right: -OUTLINE_MARGIN - BORDER_WIDTH,
    bottom: -OUTLINE_MARGIN - BORDER_WIDTH,
    minWidth: 24,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4
  },
  startTag: {
    position: 'absolute',
    left: -BORDER_WIDTH,
    top: -START_TAG_HEIGHT - BORDER_WIDTH,
    height: START_TAG_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 6
  },
  handle: {
    position: 'absolute',
    left: NODE_WIDTH - HANDLE_SIZE / 2 - BORDER_WIDTH,
    top: (NODE_HEIGHT - HANDLE_SIZE) / 2 - BORDER_WIDTH,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: BORDER_WIDTH
  }
})
