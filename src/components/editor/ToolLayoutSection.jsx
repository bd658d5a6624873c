// The Settings section for the order and visibility of the Editor's tools.

import { useCallback, useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { updateSettings } from '#src/actions/settings.js'
import { Button } from '#src/components/common/Button.jsx'
import { FramedSection } from '#src/components/common/FramedSection.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { getHiddenToolIds, getVisibleToolIds, moveTool } from '#src/editor/toolLayout.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { spacing } from '#src/styles/metrics.js'

import { ToolLayoutRow } from './ToolLayoutRow.jsx'

const ROW_HEIGHT = 48

export function ToolLayoutSection () {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const toolLayout = useSelector((state) => state.settings.toolLayout)
  const visibleToolIds = useMemo(() => getVisibleToolIds(toolLayout), [toolLayout])
  const toolIds = [...visibleToolIds, ...getHiddenToolIds(visibleToolIds)]
  const drag = useSharedValue(null)

  // A dragged row holds its position until the new order is rendered, or fails to be saved.
  useEffect(() => drag.set(null), [drag, toolLayout])
  const saveLayout = useCallback(async (nextLayout) => {
    const { isSuccess } = await runAction(updateSettings, { toolLayout: nextLayout })
    if (!isSuccess) drag.set(null)
  }, [runAction, drag])

  const handleMove = useCallback((toolId, toIndex) => { saveLayout(moveTool(visibleToolIds, { toolId, toIndex })) }, [saveLayout, visibleToolIds])
  const handleToggle = (toolId, isShown) => saveLayout(isShown ? [...visibleToolIds, toolId] : visibleToolIds.filter((id) => id !== toolId))

  return (
    <FramedSection label={t('editor.layout.title')} contentStyle={styles.content}>
      <Text variant='meta'>{t('editor.layout.description')}</Text>
      <View style={{ height: toolIds.length * ROW_HEIGHT }}>
        {toolIds.map((toolId, index) => (
          <ToolLayoutRow key={toolId} {...{ toolId, index, visibleToolIds, drag }} rowHeight={ROW_HEIGHT} onMove={handleMove} onToggle={handleToggle} />
        ))}
      </View>
      <Button label={t('editor.layout.reset')} isCompact isDisabled={toolLayout === null} onPress={() => saveLayout(null)} />
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm }
})
