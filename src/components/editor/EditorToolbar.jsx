// The tools, in the order set in Settings. They take up to two rows (one on a
// short screen), and scroll sideways when they do not fit.

import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { setPendingGain } from '#src/actions/editorPreview.js'
import { applyTool } from '#src/actions/editorTools.js'
import { ToolButton } from '#src/components/common/ToolButton.jsx'
import { canApplyTool } from '#src/editor/editSession.js'
import { getVisibleToolIds } from '#src/editor/toolLayout.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { paths } from '#src/paths.js'
import { hasEntitlement } from '#src/project/entitlements.js'
import { selectClipboardSegments } from '#src/store/editor.js'
import { spacing } from '#src/styles/metrics.js'

import { TOOL_ICONS } from './toolIcons.js'

const MIN_COLUMN_WIDTH = 62
const MAX_COLUMN_WIDTH = 104
const MAX_SINGLE_ROW_TOOL_COUNT = 6
const MAX_LABEL_SCALE = 1.3

// When the tools overflow, half a column shows at the edge as the cue to scroll.
function getGrid ({ toolCount, maxRowCount, width, minColumnWidth }) {
  const fittingColumnCount = Math.floor(width / minColumnWidth)
  const columnCount = Math.ceil(toolCount / (toolCount > Math.min(fittingColumnCount, MAX_SINGLE_ROW_TOOL_COUNT) ? maxRowCount : 1))
  const visibleColumnCount = columnCount <= fittingColumnCount ? columnCount : Math.floor(width / minColumnWidth - 0.5) + 0.5
  return { columnCount, columnWidth: Math.floor(Math.min(MAX_COLUMN_WIDTH, width / visibleColumnCount)) }
}

export function EditorToolbar ({ session, isCompact }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const runAction = useRunAction()
  const { width, fontScale } = useWindowDimensions()
  const toolLayout = useSelector((state) => state.settings.toolLayout)
  const clipboardSegments = useSelector(selectClipboardSegments)
  const hasEffects = useSelector((state) => hasEntitlement(state.purchases.byProductId, 'effects'))

  const toolIds = getVisibleToolIds(toolLayout)
  const { columnCount, columnWidth } = getGrid({
    toolCount: toolIds.length,
    maxRowCount: isCompact ? 1 : 2,
    width,
    minColumnWidth: MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE)
  })

  function handlePress (toolId) {
    if (toolId === 'effects') navigate(hasEffects ? paths.effects(session.source) : paths.store({ productId: 'effects' }))
    else if (toolId === 'gain') runAction(setPendingGain, { gainDb: 0 })
    else runAction(applyTool, { toolId })
  }

  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
      <View role='toolbar' aria-label={t('editor.toolbar')} style={[styles.grid, { width: columnCount * columnWidth }, !isCompact && styles.spaciousGrid]}>
        {toolIds.map((toolId) => (
          <ToolButton
            key={toolId}
            icon={TOOL_ICONS[toolId]}
            label={t(`editor.tools.${toolId}.label`)}
            accessibilityLabel={t(`editor.tools.${toolId}.name`)}
            isLocked={toolId === 'effects' && !hasEffects}
            isDisabled={!canApplyTool({ session, clipboardSegments, toolId })}
            onPress={() => handlePress(toolId)}
            style={{ width: columnWidth }}
          />
        ))}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: spacing.xs },
  spaciousGrid: { paddingTop: spacing.md, rowGap: spacing.xs }
})
