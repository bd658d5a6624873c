// The node menu's grid of tools: what can be done with the clip itself.

import AudioWaveform from 'lucide-react-native/icons/audio-waveform'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import Copy from 'lucide-react-native/icons/copy'
import CopyPlus from 'lucide-react-native/icons/copy-plus'
import FolderInput from 'lucide-react-native/icons/folder-input'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Share from 'lucide-react-native/icons/share'
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer'
import Star from 'lucide-react-native/icons/star'
import TextQuote from 'lucide-react-native/icons/text-quote'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { ToolButton } from '#src/components/common/ToolButton.jsx'
import { paths } from '#src/paths.js'
import { spacing } from '#src/styles/metrics.js'
import { selectCanPaste } from '../clipStatus.js'
import { useToolRowWidth } from '../useToolRowWidth.js'

const MIN_TOOL_WIDTH = 64
const MAX_COLUMN_COUNT = 5

export function NodeMenuTools ({ clip, isLayered, hasAudio, commands, menu, onSelect }) {
  const { t } = useTranslation()
  const canPaste = useSelector(selectCanPaste)
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(useToolRowWidth() / MIN_TOOL_WIDTH))
  const { id: clipId, projectId } = clip
  const handleDuplicate = isLayered ? menu.openSheet('duplicate') : menu.run(() => commands.duplicateClip({ clipId }))

  const tools = [
    { icon: AudioWaveform, label: t('common.edit'), isDisabled: !hasAudio, onPress: menu.openPage(paths.editor({ projectId, clipId })) },
    { icon: Copy, label: t('common.copy'), isDisabled: !hasAudio, onPress: menu.run(() => commands.copyClip(clip)) },
    { icon: ClipboardPaste, label: t('common.paste'), isDisabled: !canPaste, onPress: menu.run(commands.pasteClip) },
    { icon: CopyPlus, label: t('common.duplicate'), isDisabled: !hasAudio, onPress: handleDuplicate },
    { icon: Share, label: t('common.export'), isDisabled: !hasAudio, onPress: menu.openSheet('export') },
    { icon: TextQuote, label: t('map.lyrics.title'), onPress: menu.openPage(paths.lyrics({ projectId, clipId })) },
    { icon: Star, label: t('map.menu.favorite'), isSelected: clip.isFavorite, onPress: () => commands.updateClip(clipId, { isFavorite: !clip.isFavorite }) },
    { icon: RotateCcw, label: t('map.menu.rerecord'), onPress: menu.openPage(paths.recorder({ projectId, replaceClipId: clipId })) },
    { icon: SquareDashedMousePointer, label: t('map.menu.select'), onPress: menu.run(() => onSelect([clipId])) },
    { icon: FolderInput, label: t('map.menu.move'), accessibilityLabel: t('map.menu.moveToProject'), isDisabled: !hasAudio, onPress: menu.openSheet('moveToProject') }
  ]

  return (
    <View style={styles.grid}>
      {tools.map((tool) => <ToolButton key={tool.label} {...tool} style={{ width: `${Math.floor(100 / columnCount)}%` }} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.xs, marginHorizontal: -spacing.sm }
})
