// The playback strip of the Map and the Layers page. It shows whatever is playing in the project, and otherwise
// offers the chain, or the layer group if groupId is given.

import ListVideo from 'lucide-react-native/icons/list-video'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Repeat from 'lucide-react-native/icons/repeat'
import Square from 'lucide-react-native/icons/square'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'

import { checkProjectAudio, playChain, playLayerGroup, seekPlayback, setLoop, stopPlayback, togglePause } from '#src/actions/playback.js'
import { DisplayPanel } from '#src/components/common/DisplayPanel.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { RoundButton } from '#src/components/common/RoundButton.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { usePositionClock } from '#src/hooks/usePlayback.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { selectSourceTimeline } from '#src/store/playbackTimelines.js'
import { selectProjectPreferences } from '#src/store/projectPreferences.js'
import { selectProjectState } from '#src/store/projects.js'
import { PAGE_MARGIN, spacing } from '#src/styles/metrics.js'
import { MAX_PINNED_FONT_SCALE } from '#src/styles/typography.js'
import { SeekBar } from './SeekBar.jsx'
import { describeTransport } from './transportText.js'

const LYRICS_HEIGHT_RATIO = 0.14
const PLAY_LABEL_KEYS = { chain: 'player.playChain', layers: 'player.playLayerGroup', clip: 'common.play' }

export function Transport ({ projectId, groupId, hasBottomInset = false }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const { height: windowHeight } = useWindowDimensions()
  const clockFrame = usePositionClock()
  const playback = useSelector((state) => state.playback)
  const projectState = useSelector((state) => selectProjectState(state, projectId))
  const isLoopEnabled = useSelector((state) => selectProjectPreferences(state, projectId).isLoopEnabled)

  const offeredSource = groupId ? { type: 'layers', projectId, groupId } : { type: 'chain', projectId, clipId: null }
  const isActive = playback.source?.projectId === projectId
  const source = isActive ? playback.source : offeredSource
  const offeredTimeline = useSelector((state) => selectSourceTimeline(state, offeredSource))
  const timeline = useSelector((state) => selectSourceTimeline(state, source))

  useEffect(() => {
    runAction(checkProjectAudio, { projectId }, { isErrorShown: false })
  }, [runAction, projectId])

  const playOfferedSource = (startFrame) => runAction(groupId ? playLayerGroup : playChain, { projectId, groupId, startFrame })
  const seek = (positionFrame) => isActive ? runAction(seekPlayback, { positionFrame }) : playOfferedSource(positionFrame)

  const isPlaying = isActive && playback.status === 'playing'
  const canSwitchSource = isActive && timeline !== offeredTimeline && offeredTimeline.regions.length > 0
  const { title, detail, clips } = describeTransport(t, { projectState, source, timeline, isActive, clockFrame, segmentFrame: isActive ? playback.segmentFrame : 0 })
  // In a chain, the lyrics may be on a layer that the current clip brings in.
  const soundingClips = playback.soundingClipIds.map((clipId) => projectState.clips[clipId])
  const lyricsText = isActive && [...clips, ...soundingClips].map((clip) => clip?.lyricsText).find(Boolean)

  return (
    <DisplayPanel hasBottomInset={hasBottomInset} style={styles.panel}>
      {lyricsText
        ? (
          <ScrollView key={lyricsText} persistentScrollbar indicatorStyle='white' style={[styles.lyrics, { maxHeight: windowHeight * LYRICS_HEIGHT_RATIO }]}>
            <Text maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>{lyricsText}</Text>
          </ScrollView>
          )
        : null}
      <View style={styles.controls}>
        <RoundButton
          variant='outlined'
          size={48}
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'common.pause' : PLAY_LABEL_KEYS[source.type])}
          isDisabled={timeline.regions.length === 0}
          onPress={() => isActive ? runAction(togglePause) : playOfferedSource()}
        />
        <View style={styles.texts}>
          <Text variant='displaySmall' isGlowing={isActive} numberOfLines={1} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>{title}</Text>
          <Text variant='label' numberOfLines={2} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} style={styles.detail}>{detail}</Text>
        </View>
        {canSwitchSource && <IconButton icon={ListVideo} label={t(PLAY_LABEL_KEYS[offeredSource.type])} onPress={() => playOfferedSource()} />}
        {isActive && !isPlaying && !canSwitchSource && <IconButton icon={Square} iconSize={18} label={t('common.stop')} onPress={() => runAction(stopPlayback)} />}
        <IconButton
          variant='outlined'
          icon={Repeat}
          color='onSurfaceVariant'
          label={t('common.loop')}
          isSelected={isLoopEnabled}
          onPress={() => runAction(setLoop, { projectId, isLooping: !isLoopEnabled })}
        />
      </View>
      <SeekBar timeline={timeline} positionFrame={isActive ? clockFrame : 0} onSeek={seek} style={styles.seekBar} />
    </DisplayPanel>
  )
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.md },
  lyrics: { flexGrow: 0, marginBottom: spacing.md },
  // The seek bar's touch target extends under this row, whose buttons stay on top of it.
  controls: { flexDirection: 'row', alignItems: 'center', zIndex: 1, pointerEvents: 'box-none' },
  seekBar: { marginTop: -18 },
  texts: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs, gap: 1, pointerEvents: 'none' },
  detail: { letterSpacing: 0 }
})
