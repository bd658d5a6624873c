// One tool in Settings: a grip that drags it, buttons that move it, and its switch.

import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { Icon } from '#src/components/common/Icon.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { Switch } from '#src/components/common/Switch.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { moveTool } from '#src/editor/toolLayout.js'
import { clamp } from '#src/editor/viewport.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { spacing, TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'

import { TOOL_ICONS } from './toolIcons.js'

// `drag` is shared by the rows: `{ toolId, y, toolIds }`, with the visible tools in their new order, or null.
// A hidden tool's `index` is past the visible ones.
export function ToolLayoutRow ({ toolId, index, visibleToolIds, rowHeight, drag, onMove, onToggle }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const name = t(`editor.tools.${toolId}.name`)
  const visibleCount = visibleToolIds.length
  const isVisible = index < visibleCount

  const pan = usePanGesture({
    testID: `tool-drag-${toolId}`,
    enabled: isVisible,
    activeOffsetY: [-2, 2],
    onUpdate: (event) => {
      'worklet'
      const y = clamp(index * rowHeight + event.translationY, 0, (visibleCount - 1) * rowHeight)
      drag.set({ toolId, y, toolIds: moveTool(visibleToolIds, { toolId, toIndex: Math.round(y / rowHeight) }) })
    },
    onDeactivate: () => {
      'worklet'
      if (drag.get()) scheduleOnRN(onMove, toolId, drag.get().toolIds.indexOf(toolId))
    }
  })

  // Positions are absolute, so a row does not jump when the new order is rendered.
  const animatedStyle = useAnimatedStyle(() => {
    const current = drag.get()
    const isDragged = current?.toolId === toolId
    const shownIndex = current && isVisible ? current.toolIds.indexOf(toolId) : index
    const y = isDragged ? current.y : shownIndex * rowHeight
    return { zIndex: isDragged ? 1 : 0, backgroundColor: isDragged ? colors.surfaceVariant : colors.background, transform: [{ translateY: y }] }
  })

  return (
    <Animated.View style={[styles.row, { height: rowHeight }, animatedStyle]}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} testID={`tool-grip-${toolId}`} style={styles.grip}>
          <Icon icon={GripVertical} size={16} color={isVisible ? 'onSurfaceVariant' : 'transparent'} />
          <Icon icon={TOOL_ICONS[toolId]} size={18} color={isVisible ? 'onSurface' : 'onSurfaceVariant'} />
        </View>
      </GestureDetector>
      <Text variant='bodySmall' color={isVisible ? 'onSurface' : 'onSurfaceVariant'} numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.name}>{name}</Text>
      {isVisible && <IconButton icon={ChevronUp} iconSize={18} label={t('editor.layout.moveUp', { name })} isDisabled={index === 0} onPress={() => onMove(toolId, index - 1)} />}
      {isVisible && <IconButton icon={ChevronDown} iconSize={18} label={t('editor.layout.moveDown', { name })} isDisabled={index === visibleCount - 1} onPress={() => onMove(toolId, index + 1)} />}
      <Switch label={t('editor.layout.show', { name })} value={isVisible} isDisabled={isVisible && visibleCount === 1} onChange={(isShown) => onToggle(toolId, isShown)} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  grip: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', minWidth: TOUCH_TARGET_SIZE, gap: spacing.xs, paddingRight: spacing.sm },
  name: { flex: 1 }
})
