// A clip that a search found: the button plays it here, and the row opens the map on it.

import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Star from 'lucide-react-native/icons/star'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { toggleClip } from '#src/actions/playback.js'
import { Icon } from '#src/components/common/Icon.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { formatDuration } from '#src/formatting/durations.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { paths } from '#src/paths.js'
import { getProjectName } from '#src/project/names.js'
import { findMatchingLine } from '#src/search/searchText.js'
import { PAGE_MARGIN } from '#src/styles/metrics.js'

export function ClipResultRow ({ clip, terms }) {
  const { t } = useTranslation()
  const { clipColors } = useAppTheme()
  const navigate = useNavigate()
  const runAction = useRunAction()
  const { id: clipId, projectId, name } = clip
  const summary = useSelector((state) => state.projects.summaries[projectId])
  const isPlaying = useSelector(({ playback }) => playback.status === 'playing' && playback.source?.clipId === clipId)
  if (!summary) return null

  const details = `${getProjectName(summary, t)} · ${formatDuration(clip.frameCount)}`
  const lyricsLine = findMatchingLine(clip.lyricsText, terms)

  return (
    <ListRow
      label={name}
      isBold
      description={lyricsLine ? `${details}\n${t('home.quotedLyrics', { text: lyricsLine })}` : details}
      leading={<View style={[styles.swatch, { backgroundColor: clipColors[clip.color] }]} />}
      accessory={clip.isFavorite && <Icon icon={Star} size={14} isFilled color='onSurfaceVariant' />}
      onPress={() => navigate(paths.map({ projectId, focusClipId: clipId }))}
      trailing={(
        <IconButton
          icon={isPlaying ? Pause : Play}
          color={isPlaying ? 'primaryText' : 'onSurface'}
          label={t(isPlaying ? 'home.pauseClip' : 'home.playClip', { name })}
          onPress={() => runAction(toggleClip, { projectId, clipId })}
        />
      )}
      style={styles.row}
    />
  )
}

const styles = StyleSheet.create({
  row: { marginLeft: PAGE_MARGIN, marginRight: 6 },
  swatch: { width: 18, height: 8 }
})
