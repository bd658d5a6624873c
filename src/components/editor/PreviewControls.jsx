// The Editor's transport: zoom, markers, jumps, play and loop.

import Flag from 'lucide-react-native/icons/flag'
import FlagOff from 'lucide-react-native/icons/flag-off'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Repeat from 'lucide-react-native/icons/repeat'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { jumpToAdjacentStop, pausePreview, playPreview, setPreviewLoop } from '#src/actions/editorPreview.js'
import { toggleMarker } from '#src/actions/editorTools.js'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { RoundButton } from '#src/components/common/RoundButton.jsx'
import { canToggleMarker } from '#src/editor/editSession.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { spacing } from '#src/styles/metrics.js'

const ICON_SIZE = 20
const ZOOM_FACTOR = 2
const MAX_WIDTH = 420

export function PreviewControls ({ session, totalFrameCount, isPlaying, zoom, playButtonSize, onZoom, onMovePlayhead }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const { cursorFrame, isLooping, editDocument: { markerFrames } } = session
  const isOnMarker = !isPlaying && markerFrames.includes(cursorFrame)

  return (
    <View style={styles.row}>
      <IconButton icon={ZoomOut} iconSize={ICON_SIZE} label={t('editor.zoomOut')} isDisabled={!zoom.canZoomOut} onPress={() => onZoom(1 / ZOOM_FACTOR)} />
      <IconButton
        icon={isOnMarker ? FlagOff : Flag}
        iconSize={ICON_SIZE}
        label={t(isOnMarker ? 'editor.removeMarker' : 'editor.addMarker')}
        isDisabled={!canToggleMarker(session)}
        onPress={() => runAction(toggleMarker)}
      />
      <IconButton
        icon={SkipBack}
        iconSize={ICON_SIZE}
        label={t('editor.jumpBack')}
        isDisabled={!isPlaying && cursorFrame === 0}
        onPress={() => onMovePlayhead(jumpToAdjacentStop, { direction: -1 })}
      />
      <RoundButton
        variant='outlined'
        size={playButtonSize}
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'common.pause' : 'common.play')}
        onPress={() => runAction(isPlaying ? pausePreview : playPreview)}
      />
      <IconButton
        icon={SkipForward}
        iconSize={ICON_SIZE}
        label={t('editor.jumpForward')}
        isDisabled={!isPlaying && cursorFrame === totalFrameCount}
        onPress={() => onMovePlayhead(jumpToAdjacentStop, { direction: 1 })}
      />
      <IconButton icon={Repeat} iconSize={ICON_SIZE} label={t('common.loop')} isSelected={isLooping} onPress={() => runAction(setPreviewLoop, { isLooping: !isLooping })} />
      <IconButton icon={ZoomIn} iconSize={ICON_SIZE} label={t('editor.zoomIn')} isDisabled={!zoom.canZoomIn} onPress={() => onZoom(ZOOM_FACTOR)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH, marginTop: spacing.xs }
})
