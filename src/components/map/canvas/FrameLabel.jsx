// The controls on a layer group frame's top border: its label, which opens the
// Layers page, and the switch that makes the group play with the chain.

import Link2 from 'lucide-react-native/icons/link-2'
import Link2Off from 'lucide-react-native/icons/link-2-off'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Icon } from '#src/components/common/Icon.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { Touchable } from '#src/components/common/Touchable.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { getLayerLimit } from '#src/project/entitlements.js'
import { BORDER_WIDTH, TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'
import { FRAME_LABEL_OFFSET } from '../geometry/dragTargets.js'

const TOGGLE_SIZE = 20

export const FrameLabel = memo(function FrameLabel ({ frame: { layerGroup, members, bounds }, isMoving, onOpen, onTogglePlaysWithChain }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const layerLimit = useSelector((state) => getLayerLimit(state.purchases.byProductId))
  const { playsWithChain } = layerGroup
  const label = t('map.frame.label', { layerCount: members.length, layerLimit: Math.max(layerLimit, members.length) })
  const name = members[0].name

  return (
    <View style={[styles.row, { left: bounds.left, top: bounds.top - FRAME_LABEL_OFFSET, opacity: isMoving ? 0 : 1 }]}>
      <Touchable label={t('map.frame.open', { label, name })} isDisabled={isMoving} onPress={() => onOpen(layerGroup.id)} style={styles.target}>
        <Text variant='label' numberOfLines={1} maxFontSizeMultiplier={1} style={[styles.label, { backgroundColor: colors.background }]}>{label}</Text>
      </Touchable>
      <Touchable
        role='switch'
        aria-checked={playsWithChain}
        label={t('map.frame.playWithChain', { name })}
        isDisabled={isMoving}
        onPress={() => onTogglePlaysWithChain(layerGroup)}
        style={[styles.target, styles.toggleTarget]}
      >
        <View style={[styles.toggle, { backgroundColor: playsWithChain ? colors.selected : colors.background, borderColor: playsWithChain ? colors.selected : colors.outline }]}>
          <Icon icon={playsWithChain ? Link2 : Link2Off} size={13} color={playsWithChain ? 'onSelected' : 'onSurfaceVariant'} />
        </View>
      </Touchable>
    </View>
  )
})

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row', paddingLeft: 7, pointerEvents: 'box-none' },
  target: { height: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingTop: 2 * FRAME_LABEL_OFFSET - TOUCH_TARGET_SIZE },
  label: { paddingHorizontal: 4 },
  toggleTarget: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
  toggle: { width: TOGGLE_SIZE, height: TOGGLE_SIZE, alignItems: 'center', justifyContent: 'center', borderWidth: BORDER_WIDTH }
})
