// The Recorder's display panel: the live input while recording, and the whole take while paused.

import Flag from 'lucide-react-native/icons/flag'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'

import { pausePlayback } from '#src/actions/playback.js'
import { addTakeMarker } from '#src/actions/recording.js'
import { Button } from '#src/components/common/Button.jsx'
import { DisplayPanel } from '#src/components/common/DisplayPanel.jsx'
import { Slider } from '#src/components/common/Slider.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { formatPosition } from '#src/formatting/durations.js'
import { useListenBack } from '#src/hooks/useListenBack.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { useMetronomeBeat, useTakeInput } from '#src/hooks/useTakeInput.js'
import { getBackingLayers } from '#src/recorder/takeTimelines.js'
import { selectProjectState } from '#src/store/projects.js'
import { PAGE_MARGIN, spacing } from '#src/styles/metrics.js'

import { LevelMeter } from './LevelMeter.jsx'
import { LiveWaveform } from './LiveWaveform.jsx'
import { MetronomeOptions } from './MetronomeOptions.jsx'
import { TakeOverview } from './TakeOverview.jsx'
import { TakeStatus } from './TakeStatus.jsx'
import { TakeTimer } from './TakeTimer.jsx'

// Four lines. The lyrics also take a share of any free height.
const LYRICS_HEIGHT = 84

// The lyrics of the clip that is being recorded again or played along to, or else of a layer in its group.
function selectLyrics (state, { projectId, layerClipId, replaceClipId }) {
  const projectState = selectProjectState(state, projectId)
  const clipId = layerClipId ?? replaceClipId
  if (!projectState?.clips[clipId]) return ''
  const clipIds = [clipId, ...getBackingLayers(projectState, clipId).map((layer) => layer.clipId)]
  return clipIds.map((id) => projectState.clips[id]?.lyricsText).find(Boolean) ?? ''
}

// Large enough to follow from a music stand, and the only count there is when the click is muted.
function CountInNumber () {
  const count = useMetronomeBeat()?.remainingCountInBeatCount
  return count > 0 && <Text variant='displayLarge' color='playhead' isGlowing>{String(count)}</Text>
}

function LiveInput ({ take, lyrics }) {
  const input = useTakeInput()
  const { fontScale } = useWindowDimensions()
  const isLive = take.status === 'recording' || take.status === 'countingIn'

  return (
    <>
      <TakeTimer frameCount={input.frameCount} isCompact={lyrics !== ''} />
      <LiveWaveform input={input} tempo={take.tempo} markerFrames={take.markerFrames}>
        {take.status === 'countingIn' && <CountInNumber />}
      </LiveWaveform>
      {lyrics !== '' && (
        <ScrollView nestedScrollEnabled style={[styles.lyrics, { height: LYRICS_HEIGHT * fontScale }]}><Text variant='bodyLarge'>{lyrics}</Text></ScrollView>
      )}
      <LevelMeter {...(isLive ? input : {})} style={styles.meter} />
    </>
  )
}

function MarkerButton ({ take }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const markerCount = take.markerFrames.length

  return (
    <Button
      isCompact
      icon={Flag}
      label={markerCount > 0 ? t('recorder.markerCount', { count: markerCount }) : t('recorder.marker')}
      accessibilityLabel={t('recorder.addMarker')}
      isDisabled={take.status !== 'recording'}
      onPress={() => runAction(addTakeMarker)}
    />
  )
}

function Actions ({ take, children }) {
  return (
    <View style={styles.actions}>
      <MetronomeOptions metronome={take.metronome} style={styles.options} />
      {children}
    </View>
  )
}

function PausedTake ({ take }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const { frameCount } = take.audio
  const { isPlaying, positionFrame, play, seek } = useListenBack({ frameCount })

  return (
    <>
      <TakeStatus status={isPlaying ? 'playing' : take.status} />
      <TakeTimer frameCount={positionFrame ?? frameCount} />
      <TakeOverview audio={take.audio} markerFrames={take.markerFrames} positionFrame={positionFrame} />
      <Slider
        label={t('recorder.position')}
        value={positionFrame ?? 0}
        minimum={0}
        maximum={frameCount}
        formatValue={formatPosition}
        onCommit={seek}
        style={styles.position}
      />
      <Actions take={take}>
        <Button
          isCompact
          isIconFilled
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'common.pause' : 'recorder.listen')}
          accessibilityLabel={t(isPlaying ? 'recorder.pauseListening' : 'recorder.listen')}
          isDisabled={take.status === 'saving'}
          onPress={isPlaying ? () => runAction(pausePlayback) : play}
        />
      </Actions>
    </>
  )
}

export function TakeDisplay ({ take }) {
  const lyrics = useSelector((state) => selectLyrics(state, take))

  return (
    <DisplayPanel style={styles.panel}>
      {take.audio
        ? <PausedTake take={take} />
        : (
          <>
            <TakeStatus status={take.status} />
            <LiveInput take={take} lyrics={lyrics} />
            <Actions take={take}><MarkerButton take={take} /></Actions>
          </>
          )}
    </DisplayPanel>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  lyrics: { flexGrow: 3, marginHorizontal: PAGE_MARGIN, marginTop: spacing.sm },
  meter: { marginHorizontal: PAGE_MARGIN, marginVertical: spacing.md },
  position: { marginHorizontal: PAGE_MARGIN, marginTop: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm, paddingLeft: spacing.sm, paddingRight: PAGE_MARGIN, paddingBottom: spacing.md },
  options: { flexShrink: 1 }
})
