// A node's appearance, without behaviour: the card, its outlines, handle and START tag.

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
import { CompactNodeFace, NodeFace } from './NodeFace.jsx'

export function getNodeFrameStyle ({ x, y }) {
  return { position: 'absolute', left: x, top: y, width: NODE_WIDTH, height: NODE_HEIGHT }
}

export function SelectionOutline () {
  const { colors } = useAppTheme()
  return <View style={[styles.selectionOutline, { borderColor: colors.selected }]} />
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

export function NodeCard ({ clip, audioStatus, isCompact, isChainStart, isSounding, selectionNumber = 0, isOutlined }) {
  const { colors } = useAppTheme()
  const Face = isCompact ? CompactNodeFace : NodeFace
  return (
    <View style={styles.container} aria-hidden>
      {(selectionNumber > 0 || isOutlined) && <SelectionOutline />}
      <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
        <Face clip={clip} audioStatus={audioStatus} isSounding={isSounding} />
      </View>
      {isSounding && <View style={[styles.soundingOutline, { borderColor: colors.primary }]} />}
      {isChainStart && <StartTag />}
      {selectionNumber > 0 && (
        <View style={[styles.selectionTag, { backgroundColor: colors.selected }]}>
          <Text variant='meta' color='onSelected' isBold maxFontSizeMultiplier={1}>{selectionNumber}</Text>
        </View>
      )}
      {!isCompact && <View style={[styles.handle, { backgroundColor: colors.surface, borderColor: colors.onSurface }]} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  card: { flex: 1, borderWidth: BORDER_WIDTH },
  soundingOutline: { ...StyleSheet.absoluteFill, borderWidth: 2 },
  selectionOutline: { position: 'absolute', inset: -5, borderWidth: 2, pointerEvents: 'none' },
  selectionTag: { position: 'absolute', right: -5, bottom: -5, minWidth: 24, height: 22, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4 },
  startTag: {
    position: 'absolute',
    left: 0,
    top: -START_TAG_HEIGHT,
    height: START_TAG_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 6
  },
  handle: {
    position: 'absolute',
    left: NODE_WIDTH - HANDLE_SIZE / 2,
    top: (NODE_HEIGHT - HANDLE_SIZE) / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: BORDER_WIDTH
  }
})
