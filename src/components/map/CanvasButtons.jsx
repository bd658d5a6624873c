// The buttons that float in the canvas's lower left corner.

import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Maximize from 'lucide-react-native/icons/maximize'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { spacing } from '#src/styles/metrics.js'

export function CanvasButtons ({ onZoomToFit, onOpenTools }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const buttonStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant }
  return (
    <View style={styles.row}>
      <IconButton variant='outlined' icon={Maximize} iconSize={18} label={t('map.tools.zoomToFit')} onPress={onZoomToFit} style={buttonStyle} />
      <IconButton variant='outlined' icon={Ellipsis} iconSize={18} label={t('map.tools.title')} onPress={onOpenTools} style={buttonStyle} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: spacing.md, bottom: spacing.md, flexDirection: 'row', gap: spacing.sm }
})
