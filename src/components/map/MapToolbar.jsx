// The toolbar under the transport: the ways to add a clip, and Play layer group.

import Circle from 'lucide-react-native/icons/circle'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import FileInput from 'lucide-react-native/icons/file-input'
import Layers from 'lucide-react-native/icons/layers'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Button } from '#src/components/common/Button.jsx'
import { RoundButton } from '#src/components/common/RoundButton.jsx'
import { ToolButton } from '#src/components/common/ToolButton.jsx'
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, PAGE_MARGIN, spacing } from '#src/styles/metrics.js'
import { selectCanPaste } from './clipStatus.js'
import { useToolRowWidth } from './useToolRowWidth.js'

const MIN_LABELLED_WIDTH = 316

export function MapToolbar ({ onImport, onPlayLayers, onPaste, onRecord }) {
  const { t } = useTranslation()
  const canPaste = useSelector(selectCanPaste)
  const hasRoomForRecordLabel = useToolRowWidth() >= MIN_LABELLED_WIDTH
  return (
    <View role='toolbar' style={styles.toolbar}>
      <ToolButton icon={FileInput} label={t('map.toolbar.import')} accessibilityLabel={t('map.importFile')} onPress={onImport} style={styles.tool} />
      <ToolButton icon={Layers} label={t('map.toolbar.playLayers')} accessibilityLabel={t('map.playLayerGroup')} onPress={onPlayLayers} style={styles.tool} />
      <ToolButton icon={ClipboardPaste} label={t('common.paste')} isDisabled={!canPaste} onPress={onPaste} style={styles.tool} />
      {hasRoomForRecordLabel
        ? <Button variant='primary' icon={Circle} isIconFilled label={t('common.record')} onPress={onRecord} style={styles.record} />
        : <RoundButton size={CONTROL_HEIGHT} label={t('common.record')} onPress={onRecord} style={styles.record} />}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: PAGE_MARGIN
  },
  tool: { flexGrow: 1, flexShrink: 1 },
  record: { marginLeft: spacing.sm }
})
