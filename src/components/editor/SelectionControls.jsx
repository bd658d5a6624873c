// The selection's start, length and end, with the controls that set them exactly.

import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Magnet from 'lucide-react-native/icons/magnet'
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { selectRange, setSnapping } from '#src/actions/editorPreview.js'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { Touchable } from '#src/components/common/Touchable.jsx'
import { formatTime, getFractionDigitCount } from '#src/editor/timeText.js'
import { useMirroredValue } from '#src/hooks/useMirroredValue.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { MAX_CONTENT_WIDTH, spacing, TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'

const READOUT_FONT_SIZE = 22
const CHARACTER_WIDTH_RATIO = 0.64
const ICON_SIZE = 18

function Readout ({ label, text, fontSize }) {
  return (
    <>
      <Text variant='label' align='center' maxFontSizeMultiplier={1.3}>{label}</Text>
      <Text variant='readout' align='center' isGlowing numberOfLines={1} maxFontSizeMultiplier={1} style={{ fontSize }}>{text}</Text>
    </>
  )
}

export function SelectionControls ({ session, draggedSelection, totalFrameCount, nudgeFrameCount, width, onNudgeEdge, onTypeEdge }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const selection = useMirroredValue(draggedSelection) ?? session.selection
  const digitCount = Math.max(2, getFractionDigitCount(nudgeFrameCount))
  const columnWidth = (Math.min(width, MAX_CONTENT_WIDTH) - 2 * spacing.sm) / 3 - spacing.lg
  const fontSize = Math.min(READOUT_FONT_SIZE, columnWidth / (formatTime(totalFrameCount, digitCount).length * CHARACTER_WIDTH_RATIO))
  const lengthText = formatTime(selection.endFrame - selection.startFrame, digitCount)

  function renderEdge (edge) {
    const text = formatTime(selection[edge], digitCount)
    return (
      <View style={styles.column}>
        <Touchable label={t(`editor.edges.${edge}.type`, { time: text })} onPress={() => onTypeEdge(edge)} style={styles.readout}>
          <Readout label={t(`editor.edges.${edge}.label`)} text={text} fontSize={fontSize} />
        </Touchable>
        <View style={styles.buttons}>
          <IconButton icon={ChevronLeft} iconSize={ICON_SIZE} label={t(`editor.edges.${edge}.earlier`)} isDisabled={selection[edge] === 0} onPress={() => onNudgeEdge(edge, -1)} />
          <IconButton icon={ChevronRight} iconSize={ICON_SIZE} label={t(`editor.edges.${edge}.later`)} isDisabled={selection[edge] === totalFrameCount} onPress={() => onNudgeEdge(edge, 1)} />
        </View>
      </View>
    )
  }

  return (
    <View style={styles.row}>
      {renderEdge('startFrame')}
      <View style={styles.column}>
        <View accessible aria-label={t('editor.selectionLength', { time: lengthText })} style={styles.readout}>
          <Readout label={t('editor.length')} text={lengthText} fontSize={fontSize} />
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon={MoveHorizontal}
            iconSize={ICON_SIZE}
            label={t('editor.selectAll')}
            isDisabled={selection.endFrame - selection.startFrame === totalFrameCount}
            onPress={() => runAction(selectRange, { startFrame: 0, endFrame: totalFrameCount })}
          />
          {session.editDocument.tempo && (
            <IconButton
              icon={Magnet}
              iconSize={ICON_SIZE}
              label={t('editor.snapToBeats')}
              isSelected={session.isSnapEnabled}
              onPress={() => runAction(setSnapping, { isSnapEnabled: !session.isSnapEnabled })}
            />
          )}
        </View>
      </View>
      {renderEdge('endFrame')}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: spacing.sm },
  column: { flex: 1 },
  readout: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'center' }
})
