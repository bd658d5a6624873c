// Plays the clip in a loop while its effects are adjusted. A tap on the waveform plays from there.

import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler'
import { useDispatch, useSelector } from 'react-redux'

import { playClip, toggleClip } from '#src/actions/playback.js'
import { Button } from '#src/components/common/Button.jsx'
import { RoundButton } from '#src/components/common/RoundButton.jsx'
import { WaveformBars } from '#src/components/common/WaveformBars.jsx'
import { getAdjustableProps } from '#src/components/editor/adjustableProps.js'
import { ProgressMask } from '#src/components/player/ProgressMask.jsx'
import { clamp } from '#src/editor/viewport.js'
import { usePositionClock } from '#src/hooks/usePlayback.js'
import { useClipProgress } from '#src/hooks/usePlayhead.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { bypassedClipChanged } from '#src/store/playback.js'
import { PAGE_MARGIN, TOUCH_TARGET_SIZE, spacing } from '#src/styles/metrics.js'

const WAVEFORM_HEIGHT = 26
const ACCESSIBILITY_STEP_RATIO = 0.1

function PreviewWaveform ({ clip: { id, thumbnailPeaks, frameCount }, onSeek }) {
  const { t } = useTranslation()
  const [width, setWidth] = useState(0)
  const progress = useClipProgress(id)
  const positionFrame = usePositionClock()
  const seekToFrame = (frame) => onSeek(clamp(Math.round(frame), 0, frameCount - 1))
  const tap = useTapGesture({ disableReanimated: true, onActivate: ({ x }) => seekToFrame(x / width * frameCount) })
  const adjustableProps = getAdjustableProps({
    label: t('player.position'),
    frame: positionFrame,
    totalFrameCount: frameCount,
    onNudge: (direction) => seekToFrame(positionFrame + direction * ACCESSIBILITY_STEP_RATIO * frameCount)
  })
  const renderBars = (color) => <WaveformBars thumbnailPeaks={thumbnailPeaks} width={width} height={WAVEFORM_HEIGHT} color={color} />

  return (
    <GestureDetector gesture={tap}>
      <View {...adjustableProps} collapsable={false} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.waveform}>
        <View style={styles.bars}>
          {renderBars('primaryMuted')}
          <ProgressMask progress={progress} width={width}>{renderBars('primary')}</ProgressMask>
        </View>
      </View>
    </GestureDetector>
  )
}

export const EffectsPreview = memo(function EffectsPreview ({ clip, isBypassed }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const runAction = useRunAction()
  const isPlaying = useSelector(({ playback }) => playback.status === 'playing' && playback.source?.clipId === clip.id)
  const playParameters = { projectId: clip.projectId, clipId: clip.id, isLooping: true }

  return (
    <View style={styles.row}>
      <RoundButton
        variant='outlined'
        size={TOUCH_TARGET_SIZE}
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'common.pause' : 'common.play')}
        onPress={() => runAction(toggleClip, playParameters)}
      />
      <PreviewWaveform clip={clip} onSeek={(startFrame) => runAction(playClip, { ...playParameters, startFrame })} />
      <Button isCompact label={t('effects.bypass')} isSelected={isBypassed} onPress={() => dispatch(bypassedClipChanged(isBypassed ? null : clip.id))} />
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.md },
  waveform: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center', overflow: 'hidden' },
  bars: { pointerEvents: 'none' }
})
